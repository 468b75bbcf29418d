import { UNIT_SYSTEMS } from '../quantities/units.js';
import { followChoices } from '../structures/index.js';
import { findAnswer } from './answer.js';
import { planFor } from './plan.js';
import { judgeResult } from './sizing.js';
import { checkInputs } from './validation.js';

const invalid = (errors) => ({ status: 'failed', errorCode: 'invalid-input', errors });
const unknownChoice = (key) => invalid({ [key]: { code: 'unknown-choice' } });

/**
 * Solves one calculation. Values are SI, with angles in degrees and slopes as ratios; `unitSystem` picks the
 * constants and defaults. It never throws, and docs/architecture.md gives the shapes that it returns.
 */
export function solve(request) {
  const { structureType, choices, solveFor, unitSystem, inputs } = request ?? {};
  const { structure, key } = followChoices(structureType, choices);
  if (!structure) return unknownChoice(key);
  const plan = planFor(structure, solveFor);
  if (!plan) return unknownChoice('solveFor');
  if (!UNIT_SYSTEMS.includes(unitSystem)) return unknownChoice('unitSystem');

  const { values, problems } = checkInputs(plan, unitSystem, inputs ?? {});
  if (problems) return invalid(problems);
  const result = findAnswer(plan, unitSystem, values);
  return result.status === 'solved' ? judgeResult(plan, result) : result;
}
