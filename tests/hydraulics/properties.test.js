import fc from 'fast-check';
import { FAMILIES, solve, STRUCTURES } from '../../src/hydraulics';
import { between, KNOWN, SEEDED } from '../support/arbitraries';
import { siToUS } from '../support/conversions';
import { ALL_CALCULATIONS, hide, STRUCTURE_TYPES, unknownsOf } from '../support/examples';
import { byHand } from '../support/handFormulas';
import { relativeError, solveIn } from '../support/solving';

const check = (...property) => fc.assert(fc.property(...property), SEEDED);
const unitSystem = fc.constantFrom('US', 'SI');

function expectOutputs(actual, expected, tolerance) {
  const misses = Object.keys(expected).filter(
    (key) => !(relativeError(actual[key], expected[key]) < tolerance),
  );
  expect(misses).toEqual([]);
}

test('there are 8 families, 14 structures and 48 calculations', () => {
  expect([FAMILIES.length, STRUCTURES.length, ALL_CALCULATIONS.length]).toEqual([8, 14, 48]);
  for (const { type, unknowns } of STRUCTURES) expect(Object.keys(unknowns)).toEqual(unknownsOf(type));
});

test.each(ALL_CALCULATIONS)(
  '$structureType: a hidden $solveFor comes back',
  ({ structureType, solveFor }) => {
    check(KNOWN[structureType], unitSystem, (known, system) => {
      const { flow, ...geometry } = byHand(structureType, system, known);
      fc.pre(flow < 1e6);
      const { inputs, answer } = hide(structureType, solveFor, { ...known, flow });
      const { outputs } = solveIn(system, structureType, solveFor, inputs);
      expect(relativeError(outputs[solveFor], answer)).toBeLessThan(1e-7);
      expectOutputs(outputs, geometry, 1e-6);
    });
  },
);

test.each(['circularPipe', 'ellipticalPipe', 'trapChannel', 'vChannel'])(
  '%s: at critical depth Q²·T = g·A³',
  (structureType) => {
    check(KNOWN[structureType], (known) => {
      const { outputs } = solveIn('SI', structureType, 'flow', known);
      fc.pre(outputs && outputs.criticalDepth < 0.99 * (known.diameter ?? known.rise ?? Infinity));
      const { area, topWidth } = byHand(structureType, 'SI', { ...known, depth: outputs.criticalDepth });
      expect(relativeError(outputs.flow ** 2 * topWidth, 9.81 * area ** 3)).toBeLessThan(1e-6);
    });
  },
);

test('an ellipse with equal axes is the circle', () => {
  check(KNOWN.circularPipe, between(0.001, 0.9999), ({ diameter, ...rest }, fill) => {
    const shared = { ...rest, depth: fill * diameter };
    const circle = solveIn('SI', 'circularPipe', 'flow', { ...shared, diameter });
    const ellipse = solveIn('SI', 'ellipticalPipe', 'flow', { ...shared, span: diameter, rise: diameter });
    expectOutputs(ellipse.outputs, circle.outputs, 1e-7);
  });
});

test('a composite gutter with Sw = Sx is the uniform one', () => {
  check(KNOWN.gutterComposite, unitSystem, (known, system) => {
    const composite = solveIn(system, 'gutterComposite', 'flow', { ...known, gutterSlope: known.crossSlope });
    expectOutputs(composite.outputs, solveIn(system, 'gutterUniform', 'flow', known).outputs, 1e-12);
  });
});

// The US constant restated in metres, over the SI one.
const MANNING_GAP = 1.486 * 0.3048 ** (1 / 3);
const GUTTER_GAP = (0.56 * 0.3048 ** (1 / 3)) / 0.376;
const GRAVITY_GAP = Math.sqrt((32.174 * 0.3048) / 9.81);
const gapOf = (structureType) =>
  ({ weirRect: 1, weirGeneric: 1, weirCipolletti: (3.367 * 0.3048 ** 0.5) / 1.859 })[structureType] ??
  (/Pipe|Channel/.test(structureType)
    ? MANNING_GAP
    : /gutter/.test(structureType)
      ? GUTTER_GAP
      : GRAVITY_GAP);

test.each(STRUCTURE_TYPES)('%s: the two systems differ by just their constants', (structureType) => {
  check(KNOWN[structureType], (known) => {
    const si = solveIn('SI', structureType, 'flow', known).outputs?.flow;
    fc.pre(si < 9e5);
    const us = solveIn('US', structureType, 'flow', siToUS(structureType, known)).outputs.flow * 0.3048 ** 3;
    expect(relativeError(us / si, gapOf(structureType))).toBeLessThan(1e-9);
  });
});

const numbersIn = (value) =>
  typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(numbersIn)
    : [value].filter((leaf) => typeof leaf === 'number');

test.each(STRUCTURES)(
  '$type: no input throws or gives a number that is not finite',
  ({ type, variables }) => {
    const extreme = ({ min, max }) =>
      fc.oneof(
        { weight: 6, arbitrary: between(min || 1e-12, max) },
        { weight: 4, arbitrary: fc.constantFrom(max, min || Number.MIN_VALUE, min || 1e-160) },
        { weight: 1, arbitrary: fc.oneof(fc.double(), fc.anything()) },
      );
    const inputs = fc.record(
      Object.fromEntries(variables.map((variable) => [variable.key, extreme(variable)])),
    );
    const request = fc.record({ solveFor: fc.constantFrom(...unknownsOf(type)), unitSystem, inputs });
    fc.assert(
      fc.property(request, (rest) => {
        expect(numbersIn(solve({ structureType: type, ...rest })).every(Number.isFinite)).toBe(true);
      }),
      { ...SEEDED, numRuns: 600 },
    );
  },
);
