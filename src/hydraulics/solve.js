import { CONSTANTS_IN_SI } from './constants.js';
import { failureHeadline } from './display/messages.js';
import { findUnknown } from './inversion.js';
import { structureOf } from './structures/index.js';
import { UNIT_SYSTEMS } from './units.js';
import { findProblems } from './validation.js';
import { usedValues } from './variables.js';

const invalid = (errors) => ({ status: 'failed', errorCode: 'invalid-input', errors });
const unknownChoice = (key) => invalid({ [key]: { code: 'unknown-choice' } });
const failed = (failure) => ({ status: 'failed', ...failure, message: failureHeadline(failure) });

/**
 * Solves one calculation. Values are SI, with angles in degrees and slopes as ratios; `unitSystem` picks the
 * constants and defaults. It never throws, and docs/architecture.md gives the shapes that it returns.
 */
export function solve(request) {
  const { structureType, solveFor, unitSystem, inputs } = request ?? {};
  const structure = structureOf(structureType);
  if (!structure) return unknownChoice('structureType');
  if (!Object.keys(structure.unknowns).includes(solveFor)) return unknownChoice('solveFor');
  if (!UNIT_SYSTEMS.includes(unitSystem)) return unknownChoice('unitSystem');

  const used = usedValues(structure, solveFor, unitSystem, inputs ?? {});
  const problems = findProblems(structure, solveFor, used);
  if (Object.keys(problems).length > 0) return invalid(problems);

  const constants = CONSTANTS_IN_SI[unitSystem];
  const values = { ...used };
  const { value, limit, limitSide } = findUnknown(structure, solveFor, values, constants);
  if (Number.isFinite(limit)) return failed({ errorCode: 'no-solution', limit, limitSide });
  if (!Number.isFinite(value)) return failed({ errorCode: 'not-converged' });

  const measured = structure.measure(values, constants, { solveFor, unitSystem });
  const outputs = { [solveFor]: values[solveFor] };
  for (const { key } of structure.outputs) {
    if (key !== solveFor && Number.isFinite(measured[key])) outputs[key] = measured[key];
  }
  const notes = structure.notes.map((note) => note(values, outputs)).filter(Boolean);
  return { status: 'solved', unitSystem, inputs: used, outputs, notes };
}
