import { solve } from '../../src/hydraulics/index.js';
import { siToUS, usToSI } from './conversions.js';

/** Solves a published case and lists each printed value that it misses. Jest and the Hermes check share this. */
export function missesOf({ structureType, choices, solveFor, unitSystem, inputs, expected }) {
  const isUS = unitSystem === 'US';
  const result = solve({
    structureType,
    choices,
    solveFor,
    unitSystem,
    inputs: isUS ? usToSI(structureType, inputs) : inputs,
  });
  if (result.status !== 'solved') return [result.errorCode];
  const outputs = isUS ? siToUS(structureType, result.outputs) : result.outputs;
  return Object.entries(expected)
    .filter(([key, [printed, tolerance]]) => !(Math.abs(outputs[key] - printed) <= tolerance))
    .map(([key, [printed]]) => `${key} is ${outputs[key]}, printed as ${printed}`);
}
