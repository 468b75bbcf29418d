// A result before it is judged.
import { CONSTANTS_IN_SI } from '../quantities/constants.js';
import { findUnknown } from './inversion.js';

const PUT_BACK_TOLERANCE = 1e-6;

const NO_SOLUTION = {
  most: 'Flow exceeds capacity for this section',
  least: 'Flow is too small for this section',
  neither: 'No flow has this velocity in this section',
};
const NO_REAL_FLOW = {
  most: 'These inputs give more than any real flow',
  least: 'These inputs give no flow',
};

export function failureMessage({ errorCode, limitSide }, solveFor) {
  if (errorCode !== 'no-solution') return 'The calculation did not converge';
  return (solveFor === 'flow' ? NO_REAL_FLOW : NO_SOLUTION)[limitSide];
}

/** Fills in the variables that were stood in for, and then the unknown. Gives the refusal, if there is one. */
function fillIn(plan, values, constants) {
  const standIns = [];
  let wrap;
  for (const standIn of plan.standIns) {
    if (values[standIn.key] === undefined || values[standIn.standsFor] !== undefined) continue;
    values[standIn.standsFor] = standIn.resolve(values, constants);
    standIns.push(standIn);
    wrap ??= standIn.findUnknownWith;
  }
  if (!wrap) return findUnknown(plan, standIns, values, constants);
  return wrap(values, () => findUnknown(plan, standIns, values, constants));
}

/** A closed form that a definition has outgrown would otherwise be solved, and wrong. */
function givesTheFlowAgain({ structure, solveFor }, values, constants) {
  if (!Number.isFinite(values[solveFor])) return false;
  if (solveFor === 'flow') return true;
  return Math.abs(structure.flow(values, constants) / values.flow - 1) <= PUT_BACK_TOLERANCE;
}

function outputsOf({ structure, derivedKeys }, inputs, values, constants) {
  const outputs = structure.measure(values, constants);
  for (const key in outputs) if (!Number.isFinite(outputs[key])) delete outputs[key];
  for (const key of derivedKeys) {
    if (inputs[key] === undefined && Number.isFinite(values[key])) outputs[key] = values[key];
  }
  return outputs;
}

function failed({ solveFor }, unitSystem, inputs, refusal) {
  const hasCause = refusal?.limitSide === 'neither' || Number.isFinite(refusal?.limit);
  const failure = hasCause ? { errorCode: 'no-solution', ...refusal } : { errorCode: 'not-converged' };
  return { status: 'failed', unitSystem, inputs, ...failure, message: failureMessage(failure, solveFor) };
}

/** The `inputs` must be valid, and only those that the plan uses. A solved result's `checks` are left empty. */
export function findAnswer(plan, unitSystem, inputs) {
  const constants = CONSTANTS_IN_SI[unitSystem];
  const values = Object.assign({}, inputs);
  const refusal = fillIn(plan, values, constants);
  if (refusal || !givesTheFlowAgain(plan, values, constants))
    return failed(plan, unitSystem, inputs, refusal);

  const outputs = outputsOf(plan, inputs, values, constants);
  const notes = [];
  for (const findNote of plan.structure.notes) {
    const note = findNote(values, outputs, constants);
    if (note) notes.push(note);
  }
  return { status: 'solved', unitSystem, inputs, outputs, notes, checks: [] };
}
