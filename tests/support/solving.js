import { solve } from '../../src/hydraulics/index.js';
import { siToUS, usToSI } from './conversions.js';

export const relativeError = (actual, expected) => Math.abs(actual / expected - 1);

/** Solves with inputs and outputs in the units of `unitSystem`. */
export function solveIn(unitSystem, structureType, solveFor, inputs) {
  if (unitSystem === 'SI') return solve({ structureType, solveFor, unitSystem, inputs });
  const result = solve({ structureType, solveFor, unitSystem, inputs: usToSI(structureType, inputs) });
  if (result.outputs) return { ...result, outputs: siToUS(structureType, result.outputs, inputs) };
  return result.limit ? { ...result, limit: siToUS(structureType, { flow: result.limit }).flow } : result;
}

export const solveUS = (...request) => solveIn('US', ...request);

/** A calculation as the app holds it after Calc, from inputs in US units. */
export function solvedCalculation({ structureType, solveFor, inputs }) {
  const request = { structureType, solveFor, unitSystem: 'US', inputs: usToSI(structureType, inputs) };
  return { ...request, typedDigits: {}, result: solve(request), record: null };
}
