import fc from 'fast-check';
import { findRoot } from '../../src/hydraulics/numerics/rootFinder';
import { between, SEEDED } from '../support/arbitraries';
import { relativeError } from '../support/solving';

// Each is 1 where x is 1.
test.each([
  ['a power', (x) => x ** 2.5, 6],
  ['a falling power', (x) => 1 / x, 6],
  ['a sum of powers', (x) => (x + x ** 3) / 2, 16],
  ['a sharp bend', (x) => Math.min(x ** 9, x ** 0.01), 200],
  ['a step', (x) => (x < 1 ? 1 - 1e-6 : 1e6), 200],
  ['a curve that starts from 0', (x) => Math.max(2 * x - 1, 0), 200],
])('%s is solved to 1e-8', (name, shape, mostSteps) => {
  fc.assert(
    fc.property(between(1e-8, 1e3), (root) => {
      const curve = jest.fn((x) => shape(x / root));
      expect(relativeError(findRoot(curve, 1, 1e-9, 1e4), root)).toBeLessThan(1.01e-8);
      expect(curve.mock.calls.length).toBeLessThanOrEqual(mostSteps);
    }),
    SEEDED,
  );
});

test('a curve with no value inside the bracket does not converge', () => {
  expect(findRoot((x) => (x === 1 || x === 9 ? x : NaN), 3, 1, 9)).toBeNaN();
});

test.each([0.5, 10])('a target of %s, which the bracket does not hold, has no root', (target) => {
  expect([findRoot((x) => x, target, 1, 9), findRoot((x) => 9 / x, target, 1, 9)]).toEqual([NaN, NaN]);
});
