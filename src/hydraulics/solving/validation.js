import { CONSTANTS_IN_SI } from '../quantities/constants.js';
import { rangeProblem } from '../quantities/variables.js';

/** A field cut down to what is checked. Objects of one shape are several times quicker to read than a definition's. */
export const checklistFor = (fields) =>
  fields.map(({ key, role, quantities }) => ({
    key,
    isRequired: role === 'required',
    assumed: quantities.find((quantity) => quantity.default),
    ranges: quantities.map(({ key: quantity, min, max, includesMin = false }) => ({
      key: quantity,
      min,
      max,
      includesMin,
    })),
  }));

/** Velocity can stand in either of two rows, and the first takes it. */
function firstGiven(ranges, inputs, taken) {
  for (const range of ranges) {
    const value = inputs[range.key];
    if (value !== undefined && value !== null && (range === ranges[0] || !(range.key in taken))) return range;
  }
  return undefined;
}

/**
 * Picks what a calculation works from: for each field the first of its quantities that is given, or else its default.
 * Gives those `values` and, unless it can be solved, its `problems` by quantity.
 */
export function checkInputs({ structure, solveFor, checklist }, unitSystem, inputs) {
  const values = {};
  let problems;

  for (const { key, isRequired, assumed, ranges } of checklist) {
    const given = firstGiven(ranges, inputs, values);
    if (given) {
      const value = inputs[given.key];
      values[given.key] = value;
      const problem = rangeProblem(given, value);
      if (problem) problems = { ...problems, [given.key]: problem };
    } else if (isRequired) problems = { ...problems, [key]: { code: 'missing' } };
    else if (assumed) values[assumed.key] = assumed.default(CONSTANTS_IN_SI[unitSystem], inputs);
  }

  let inRange = values;
  for (const key in problems) inRange = { ...inRange, [key]: undefined };
  for (const rule of structure.rules) {
    if (!rule.isBroken(inRange, solveFor)) continue;
    for (const key of rule.keys) problems = { ...problems, [key]: { code: rule.code } };
  }
  return { values, problems };
}
