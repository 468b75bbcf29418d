import { inputsOf, roleOf } from './variables.js';

// Unit conversions may differ in the last binary digits, which must not put a pipe over its own crown.
const ROUNDING = 1e-12;

export function rangeProblem({ min, includesMin, max }, value) {
  if (!Number.isFinite(value)) return { code: 'not-a-number' };
  if (value < min || (value === min && !includesMin)) return { code: 'too-small' };
  if (value > max) return { code: 'too-large' };
  return undefined;
}

// A rule between fields is { keys, isBroken, problem }. It marks `keys`, and reads only values that are in range.

export const atMost = (key, limitKey) => ({
  keys: [key],
  isBroken: (values) => values[key] > values[limitKey] * (1 + ROUNDING),
  problem: { code: 'above-other', limitKey },
});

export const moreThan = (key, limitKey) => ({
  keys: [key],
  isBroken: (values) => values[key] <= values[limitKey],
  problem: { code: 'not-above-other', limitKey },
});

export const oneSideSlopes = {
  keys: ['leftSlope', 'rightSlope'],
  isBroken: ({ leftSlope, rightSlope }) => leftSlope === 0 && rightSlope === 0,
  problem: { code: 'no-sloping-side' },
};

/** What is wrong with a calculation's values, by key. It is empty when the calculation can be solved. */
export function findProblems(structure, solveFor, values) {
  const problems = {};
  const inRange = {};
  for (const variable of inputsOf(structure, solveFor)) {
    const { key } = variable;
    if (values[key] === undefined) {
      if (roleOf(variable, solveFor) === 'required') problems[key] = { code: 'missing' };
      continue;
    }
    const problem = rangeProblem(variable, values[key]);
    if (problem) problems[key] = problem;
    else inRange[key] = values[key];
  }
  for (const { keys, isBroken, problem } of structure.rules) {
    if (isBroken(inRange)) keys.forEach((key) => (problems[key] = problem));
  }
  return problems;
}
