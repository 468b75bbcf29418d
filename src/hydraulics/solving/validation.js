import { CONSTANTS_IN_SI } from '../quantities/constants.js';

export function rangeProblem({ min, includesMin, max }, value) {
  if (!Number.isFinite(value)) return { code: 'not-a-number' };
  if (value < min || (value === min && !includesMin)) return { code: 'too-small' };
  if (value > max) return { code: 'too-large' };
  return undefined;
}

const isGiven = (value) => value !== undefined && value !== null;

/**
 * Picks what a calculation works from: for each field the first of its quantities that is given, or else its default.
 * Gives { values, problems } by quantity. With no problems it can be solved.
 */
export function checkInputs({ structure, solveFor, inputFields }, unitSystem, inputs) {
  const values = {};
  const problems = {};
  let inRange = values;
  // Velocity can stand in either of two rows, and the first takes it.
  const isFree = ({ key }) => isGiven(inputs[key]) && values[key] === undefined;

  for (const { key, role, quantities } of inputFields) {
    const given = quantities.find(isFree);
    if (given) {
      const value = inputs[given.key];
      values[given.key] = value;
      const problem = rangeProblem(given, value);
      if (problem) problems[given.key] = problem;
    } else if (role === 'required') {
      problems[key] = { code: 'missing' };
    } else {
      const assumed = quantities.find((quantity) => quantity.default);
      if (assumed) values[assumed.key] = assumed.default(CONSTANTS_IN_SI[unitSystem]);
    }
  }

  for (const key in problems) inRange = { ...inRange, [key]: undefined };
  for (const { code, keys, isBroken } of structure.rules) {
    if (isBroken(inRange, solveFor)) keys.forEach((key) => (problems[key] = { code }));
  }
  return { values, problems };
}
