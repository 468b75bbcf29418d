// For a calculation that has a result. services/records/calculation.js declares a calculation's parts.
import { planOf } from './plan.js';
import { solve } from './solve.js';

/** Every value of a result, given and found. */
export const solvedValues = (result) => ({ ...result.outputs, ...result.inputs });

/** Whether it is solved with a value for each of today's fields, which a result saved long ago need not be. */
export function isComplete(calculation) {
  if (calculation.result?.status !== 'solved') return false;
  const values = solvedValues(calculation.result);
  return planOf(calculation).fields.every(({ key, role }) => role === 'optional' || key in values);
}

/** What to give `solve` to work a result out again, in the units on screen. */
export const requestOf = (calculation) => ({ ...calculation, inputs: calculation.result.inputs });

export const solveWith = (request, changes) =>
  solve({ ...request, inputs: { ...request.inputs, ...changes } });
