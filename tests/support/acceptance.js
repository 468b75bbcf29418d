import assert from 'node:assert/strict';

/** The specification's first check, which gives 11.3 cfs. */
export const HALF_FULL_PIPE = {
  structureType: 'circularPipe',
  solveFor: 'flow',
  inputs: { depth: 1, diameter: 2, slope: 0.01, n: 0.013 },
};

export function assertNear(text, expected, share) {
  assert.ok(Math.abs(Number(text) / expected - 1) <= share, `${text} is not within ${share} of ${expected}`);
}
