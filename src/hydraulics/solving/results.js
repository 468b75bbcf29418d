// A calculation is { structureType, choices, solveFor, unitSystem, entries, result }, where `unitSystem` is the one on
// screen and `result` is null or what `solve` gave.
import { planOf } from './plan.js';

/** Every value of a result, given and found. */
export const solvedValues = (result) => ({ ...result.outputs, ...result.inputs });

/** Whether it is solved with a value for each of today's fields, which a result saved long ago need not be. */
export function isComplete(calculation) {
  if (calculation.result?.status !== 'solved') return false;
  const values = solvedValues(calculation.result);
  return planOf(calculation).fields.every(({ key, role }) => role === 'optional' || key in values);
}

/** What to give `solve` to work a result out again, in the units on screen. */
export const requestOf = ({ structureType, choices, solveFor, unitSystem, result }) => ({
  structureType,
  choices,
  solveFor,
  unitSystem,
  inputs: result.inputs,
});
