import { solve } from '../../src/hydraulics/index.js';
import { siToUS, usToSI } from './conversions.js';

export const relativeError = (actual, expected) => Math.abs(actual / expected - 1);

/** Matches a number that rounds to this text. */
export const near = (printed) => expect.closeTo(Number(printed), printed.split('.')[1].length);

/** Solves with inputs and outputs in the units of `unitSystem`. */
export function solveIn(unitSystem, structureType, solveFor, inputs, choices) {
  const request = { structureType, choices, solveFor, unitSystem, inputs };
  if (unitSystem === 'SI') return solve(request);
  const result = solve({ ...request, inputs: usToSI(structureType, inputs) });
  if (result.outputs) return { ...result, outputs: siToUS(structureType, result.outputs, inputs) };
  return result.limit ? { ...result, limit: siToUS(structureType, { flow: result.limit }).flow } : result;
}

export const solveUS = (...request) => solveIn('US', ...request);

/** A calculation after Calc, from inputs in US units. It has no entries. */
export function solvedCalculation({ structureType, choices, solveFor, inputs }) {
  const request = {
    structureType,
    choices,
    solveFor,
    unitSystem: 'US',
    inputs: usToSI(structureType, inputs),
  };
  return { ...request, entries: {}, units: {}, result: solve(request), record: null };
}
