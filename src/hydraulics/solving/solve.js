import { CONSTANTS_IN_SI } from '../quantities/constants.js';
import { UNIT_SYSTEMS } from '../quantities/units.js';
import { structureOf } from '../structures/index.js';
import { findUnknown } from './inversion.js';
import { planOf } from './plan.js';
import { checkInputs } from './validation.js';

const invalid = (errors) => ({ status: 'failed', errorCode: 'invalid-input', errors });
const unknownChoice = (key) => invalid({ [key]: { code: 'unknown-choice' } });

export function failureMessage({ errorCode, limitSide }) {
  if (errorCode !== 'no-solution') return 'The calculation did not converge';
  return limitSide === 'least'
    ? 'Flow is too small for this section'
    : 'Flow exceeds capacity for this section';
}

/** Fills in the variables that were stood in for, and then the unknown. Gives the refusal, if there is one. */
function fillIn(plan, values, constants) {
  const standIns = [];
  for (const standIn of plan.standIns) {
    if (values[standIn.key] === undefined || values[standIn.standsFor] !== undefined) continue;
    const overflow = standIn.overflow?.(values);
    if (overflow) return overflow;
    values[standIn.standsFor] = standIn.resolve(values);
    standIns.push(standIn);
  }
  return findUnknown(plan, standIns, values, constants);
}

function outputsOf({ structure, solveFor }, unitSystem, inputs, values) {
  const outputs = structure.measure(values, CONSTANTS_IN_SI[unitSystem], { solveFor, unitSystem });
  for (const key in outputs) if (!Number.isFinite(outputs[key])) delete outputs[key];
  for (const { key } of structure.variables) {
    if (inputs[key] === undefined && Number.isFinite(values[key])) outputs[key] = values[key];
  }
  return outputs;
}

/** `solve`, for inputs that need no checking. */
export function solveChecked(plan, unitSystem, inputs) {
  const constants = CONSTANTS_IN_SI[unitSystem];
  const values = Object.assign({}, inputs);
  const refusal = fillIn(plan, values, constants);

  if (refusal || !Number.isFinite(values[plan.solveFor])) {
    const failure = Number.isFinite(refusal?.limit)
      ? { errorCode: 'no-solution', ...refusal }
      : { errorCode: 'not-converged' };
    return { status: 'failed', unitSystem, inputs, ...failure, message: failureMessage(failure) };
  }

  const outputs = outputsOf(plan, unitSystem, inputs, values);
  const notes = [];
  for (const findNote of plan.structure.notes) {
    const note = findNote(values, outputs, constants);
    if (note) notes.push(note);
  }
  return { status: 'solved', unitSystem, inputs, outputs, notes };
}

/**
 * Solves one calculation. Values are SI, with angles in degrees and slopes as ratios; `unitSystem` picks the
 * constants and defaults. It never throws, and docs/architecture.md gives the shapes that it returns.
 */
export function solve(request) {
  const { structureType, choices, unitSystem, inputs } = request ?? {};
  const plan = planOf(request ?? {});
  if (!plan) {
    const structure = structureOf(structureType);
    if (!structure) return unknownChoice('structureType');
    return unknownChoice(structureOf(structureType, choices) ? 'solveFor' : structure.choice.key);
  }
  if (!UNIT_SYSTEMS.includes(unitSystem)) return unknownChoice('unitSystem');

  const { values, problems } = checkInputs(plan, unitSystem, inputs ?? {});
  return Object.keys(problems).length > 0 ? invalid(problems) : solveChecked(plan, unitSystem, values);
}
