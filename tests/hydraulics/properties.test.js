import fc from 'fast-check';
import { FAMILIES, solve, structureOf, STRUCTURES } from '../../src/hydraulics';
import { between, DETAILED, KNOWN, SEEDED, VARIANTS } from '../support/arbitraries';
import { siToUS } from '../support/conversions';
import { ALL_CALCULATIONS, hide, STRUCTURE_TYPES, unknownsOf } from '../support/examples';
import { byHand, criticalByHand } from '../support/handFormulas';
import { relativeError, solveIn } from '../support/solving';

const check = (...property) => fc.assert(fc.property(...property), SEEDED);
const unitSystem = fc.constantFrom('US', 'SI');

function expectOutputs(actual, expected, tolerance) {
  const misses = Object.keys(expected).filter(
    (key) => !(relativeError(actual[key], expected[key]) < tolerance),
  );
  expect(misses).toEqual([]);
}

test('there are 8 families, 14 structures and 62 calculations', () => {
  expect([FAMILIES.length, STRUCTURES.length, ALL_CALCULATIONS.length]).toEqual([8, 14, 62]);
  for (const { type, unknowns } of STRUCTURES) expect(Object.keys(unknowns)).toEqual(unknownsOf(type));
});

const everyUnknown = (variants) =>
  variants.flatMap((variant) =>
    unknownsOf(variant.structureType)
      .filter((solveFor) => solveFor !== 'coefficient' || !/breadth|crestHeight/.test(variant.detail))
      .map((solveFor) => ({ detail: '', ...variant, solveFor })),
  );

const ALL = [...VARIANTS, ...DETAILED];

// A box's height is not found from the depth in it, and has a test of its own.
const isBoxHeight = ({ choices, solveFor }) => choices.top === 'closed' && solveFor === 'height';

/** `restate(values)` swaps variables for stand-ins. */
function expectRecovered({ structureType, choices, known: arbitrary, solveFor }, restate = () => ({})) {
  check(arbitrary, unitSystem, (known, system) => {
    const { flow, ...geometry } = byHand(structureType, system, known, choices);
    fc.pre(flow < 1e6);
    // Where its rim controls, a horizontal opening passes the same flow at any greater Cd.
    const withGreaterCd = () =>
      byHand(structureType, system, { ...known, coefficient: known.coefficient * 1.001 }, choices);
    fc.pre(solveFor !== 'coefficient' || withGreaterCd().flow > flow * 1.0009);
    const { inputs, answer } = hide(structureType, solveFor, { ...known, flow });
    const restated = { ...inputs, ...restate({ ...known, ...geometry }) };
    const { outputs } = solveIn(system, structureType, solveFor, restated, choices);
    const stoodFor = Object.keys(inputs).filter((key) => inputs[key] && restated[key] === undefined);
    expectOutputs(
      outputs,
      { [solveFor]: answer, ...Object.fromEntries(stoodFor.map((key) => [key, inputs[key]])) },
      1e-7,
    );
    expectOutputs(outputs, geometry, 1e-6);
  });
}

test.each(everyUnknown(ALL).filter((variant) => !isBoxHeight(variant)))(
  '$structureType $choices $detail: a hidden $solveFor comes back',
  (variant) => expectRecovered(variant),
);

const isClosed = ({ structureType, choices }) => structureType.endsWith('Pipe') || choices.top === 'closed';
const isManning = ({ structureType, solveFor }) =>
  /Pipe|Channel/.test(structureType) && ['slope', 'n'].includes(solveFor);
const isComposite = ({ structureType }) => structureType === 'gutterComposite';

const percentFull = ({ depthRatio }) => ({ depth: undefined, depthRatio });
const curbDepth = ({ depth }) => ({ spread: undefined, depth });
const velocityForFlow = ({ velocity }) => ({ flow: undefined, velocity });
function depression({ gutterSlope, crossSlope, gutterWidth }) {
  fc.pre(gutterSlope >= crossSlope);
  return { gutterSlope: undefined, depression: (gutterSlope - crossSlope) * gutterWidth };
}

const STAND_INS = [
  ['percent full', isClosed, ['depth', 'height'], [percentFull]],
  ['a depression', isComposite, [], [depression]],
  [
    'the depth at the curb',
    ({ structureType }) => structureType.startsWith('gutter'),
    ['spread'],
    [curbDepth],
  ],
  ['a depression and the depth at the curb', isComposite, ['spread'], [depression, curbDepth]],
  [
    'the depth above the invert',
    ({ structureType, choices }) => /orifice(Rect|Circular)/.test(structureType) && !choices.opening,
    ['head'],
    [({ depth }) => ({ head: undefined, depth })],
  ],
  ['velocity for flow', isManning, [], [velocityForFlow]],
  ['velocity for depth', isManning, [], [({ velocity }) => ({ depth: undefined, velocity })]],
  [
    'velocity and percent full',
    (variant) => isManning(variant) && isClosed(variant),
    [],
    [velocityForFlow, percentFull],
  ],
];

/** A refusal's limit solves, and a flow just beyond it fails on the same side. Where it has none, no flow solves. */
function expectTrueRefusals({ structureType, choices, known: arbitrary, solveFor }, restate = () => ({})) {
  check(arbitrary, between(1e-9, 1e6), between(0.02, 50), (known, flow, haste) => {
    const geometry = byHand(structureType, 'SI', known, choices);
    const inputs = {
      ...known,
      ...restate({ ...known, ...geometry, velocity: Math.min(geometry.velocity * haste, 1e3) }),
    };
    const at = (trial) => solveIn('SI', structureType, solveFor, { ...inputs, flow: trial }, choices);
    const { status, errorCode, limit, limitSide } = at(flow);
    fc.pre(errorCode !== 'invalid-input');
    expect(errorCode ?? status).toMatch(/^(solved|no-solution)$/);
    if (status === 'solved' || limit > 9e5) return;
    if (limitSide === 'neither') {
      const flows = Array.from({ length: 60 }, (_, index) => 10 ** (index / 4 - 9));
      expect(flows.filter((trial) => at(trial).status === 'solved')).toEqual([]);
      return;
    }
    const outward = limitSide === 'most' ? 1.001 : 0.999;
    expect([flow > limit, at(limit).status, at(limit * outward).limitSide]).toEqual([
      limitSide === 'most',
      'solved',
      limitSide,
    ]);
  });
}

describe.each(STAND_INS)('given %s', (name, applies, notFor, swaps) => {
  const variants = everyUnknown(ALL).filter(
    (variant) => applies(variant) && !notFor.includes(variant.solveFor),
  );
  const swapped = (values) => Object.assign({}, ...swaps.map((swap) => swap(values)));

  if (!swaps.includes(velocityForFlow)) {
    test.each(variants.filter(({ solveFor }) => solveFor !== 'flow'))(
      '$structureType $choices $detail: a refusal of $solveFor names its true side and limit',
      (variant) => expectTrueRefusals(variant, swapped),
    );
  }

  test.each(variants)('$structureType $choices $detail: a hidden $solveFor comes back', (variant) =>
    expectRecovered(variant, (values) => {
      // Every slot taller than the water passes the same flow.
      fc.pre(variant.solveFor !== 'height' || values.depth > values.height);
      return swapped(values);
    }),
  );
});

test('a box’s height keeps its freeboard and carries the flow when full, and no lower one does', () => {
  check(KNOWN.rectChannel, fc.oneof(fc.constant(0), between(0.001, 2)), (known, freeboard) => {
    const { flow } = byHand('rectChannel', 'US', known);
    fc.pre(flow < 1e6);
    const { outputs } = solveIn(
      'US',
      'rectChannel',
      'height',
      { ...known, flow, freeboard },
      { top: 'closed' },
    );
    const { height } = outputs;
    const { fullFlow } = byHand('rectChannel', 'US', { ...known, height }, { top: 'closed' });
    expect(Math.min(fullFlow / flow, height / (known.depth + freeboard))).toBeCloseTo(1, 7);
    expect(relativeError(outputs.depth, known.depth)).toBeLessThan(1e-7);
  });
});

test.each(['circularPipe', 'ellipticalPipe', 'trapChannel', 'vChannel'])(
  '%s: critical depth and slope are those found by hand',
  (structureType) => {
    check(KNOWN[structureType], (known) => {
      const { outputs } = solveIn('SI', structureType, 'flow', known);
      const critical = criticalByHand(structureType, 'SI', known);
      const fill = critical.criticalDepth / (known.diameter ?? known.rise ?? Infinity);
      fc.pre(outputs !== undefined && (fill < 0.89 || fill > 0.98));
      expectOutputs(outputs, fill < 0.89 ? critical : { criticalDepth: critical.criticalDepth }, 1e-6);
      expect('criticalSlope' in outputs).toBe(fill < 0.89);
    });
  },
);

test.each(everyUnknown(ALL).filter(({ solveFor }) => solveFor !== 'flow'))(
  '$structureType $choices $detail: a refusal of $solveFor names its true side and limit',
  (variant) => expectTrueRefusals(variant),
);

test.each(everyUnknown(ALL).filter(({ solveFor }) => !['flow', 'height'].includes(solveFor)))(
  '$structureType $choices $detail: flow moves one way with $solveFor',
  ({ structureType, choices, known: arbitrary, solveFor }) => {
    check(arbitrary, between(1.0001, 1.3), (known, factor) => {
      // A pipe's depth is kept under its peak by lowering it. Anything else rises, as far as it may.
      const step = solveFor === 'depth' ? 1 / factor : factor;
      const shift = Math.abs(known[solveFor]) * (step - 1);
      const [before, after] = [0, shift].map(
        (by) =>
          solveIn('SI', structureType, 'flow', { ...known, [solveFor]: known[solveFor] + by }, choices)
            .outputs?.flow,
      );
      fc.pre(before > 0 && after > 0);
      expect((after / before - 1) * (['n', 'depth'].includes(solveFor) ? -1 : 1)).toBeGreaterThan(-1e-12);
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

test.each(VARIANTS)(
  '$structureType $choices: no input throws or gives a number that is not finite',
  ({ structureType: type, choices }) => {
    const { variables, standIns } = structureOf(type, choices);
    const extreme = ({ min, max }) =>
      fc.oneof(
        { weight: 6, arbitrary: between(Math.max(min, 1e-12), max) },
        { weight: 4, arbitrary: fc.constantFrom(max, min || Number.MIN_VALUE, min || 1e-160) },
        { weight: standIns.length, arbitrary: fc.constant(undefined) },
        { weight: 1, arbitrary: fc.oneof(fc.double(), fc.anything()) },
      );
    const inputs = fc.record(
      Object.fromEntries([...variables, ...standIns].map((variable) => [variable.key, extreme(variable)])),
    );
    const request = fc.record({ solveFor: fc.constantFrom(...unknownsOf(type)), unitSystem, inputs });
    fc.assert(
      fc.property(request, (rest) => {
        expect(numbersIn(solve({ structureType: type, choices, ...rest })).every(Number.isFinite)).toBe(true);
      }),
      { ...SEEDED, numRuns: 600 },
    );
  },
);
