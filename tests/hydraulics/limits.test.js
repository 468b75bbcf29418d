// Limits, the verdict and the fixes. Printed figures are the specification's worked examples.
import fc from 'fast-check';
import { describeFailure, describeFixes, describeSizes, describeVerdict } from '../../src/hydraulics';
import { between, SEEDED } from '../support/arbitraries';
import { siToUS } from '../support/conversions';
import { byHand } from '../support/handFormulas';
import { near, solvedCalculation, solveIn, solveUS } from '../support/solving';

const MGD = 1e6 * (231 / 1728 / 86400);
const sewer = { flow: 1.2 * MGD, slope: 0.004, n: 0.013, maxDepthRatio: 0.5 };
const lateral = { flow: 0.35 * MGD, diameter: 8 / 12, slope: 0.003, n: 0.013 };
const storm = { flow: 12, slope: 0.005, n: 0.013 };
const ditch = { flow: 20, width: 2, leftSlope: 4, rightSlope: 3, slope: 0.02, n: 0.035 };
const street = { flow: 2, crossSlope: 0.02, roadSlope: 0.01, n: 0.016 };

const solved = (structureType, solveFor, inputs, choices) =>
  solvedCalculation({ structureType, solveFor, inputs, choices });

test.each([
  ['circularPipe', 'diameter', storm, undefined, undefined, []],
  [
    'circularPipe',
    'diameter',
    { ...sewer, minFullVelocity: 2 },
    'meets',
    '15 in: 47.3 % full (at most 50), 3.33 ft/s full (at least 2)',
    [],
  ],
  [
    'circularPipe',
    'depth',
    { ...sewer, diameter: 1 },
    'misses',
    'Misses: 69.2 % full (at most 50)',
    ['Use 15 in', 'Use a slope of 0.0109 ft/ft'],
  ],
  [
    'circularPipe',
    'depth',
    { ...lateral, minFullVelocity: 2, minVelocity: 2, maxVelocity: 9 },
    'misses',
    'Misses: 1.90 ft/s full (at least 2). Meets: 2.12 ft/s (at least 2, at most 9)',
    ['Use a slope of 0.00334 ft/ft'],
  ],
  // 0.005 × 1.0710².
  [
    'circularPipe',
    'depth',
    { ...storm, diameter: 1.75 },
    'misses',
    'Over capacity: 107.1 % of full flow',
    ['Use 24 in', 'Use a slope of 0.00574 ft/ft'],
  ],
  [
    'circularPipe',
    'depth',
    { ...lateral, minDiameter: 1 },
    'misses',
    'Misses: 0.667 ft diameter (at least 1)',
    ['Use 12 in'],
  ],
  [
    'trapChannel',
    'depth',
    { ...ditch, allowedShear: 1 },
    'misses',
    'Misses: 1.16 lb/ft² shear (at most 1)',
    ['Use a bottom width of 3.47 ft', 'Use a slope of 0.0164 ft/ft'],
  ],
  [
    'trapChannel',
    'depth',
    { ...ditch, minFreeboard: 0.5, allowedShear: 2 },
    'unchecked',
    'Needs a bank of 1.433 ft. Meets: 1.16 lb/ft² shear (at most 2)',
    [],
  ],
  // 0.02 × (9.348/8)^(8/5), and 0.01 × (9.348/8)^(16/3).
  [
    'gutterUniform',
    'spread',
    { ...street, maxSpread: 8 },
    'misses',
    'Misses: 9.35 ft spread (at most 8)',
    ['Use a cross slope of 0.0257 ft/ft', 'Use a road slope of 0.023 ft/ft'],
  ],
  [
    'gutterUniform',
    'flow',
    { ...street, spread: 8.001, maxSpread: 8 },
    'misses',
    'Misses: 8.001 ft spread (at most 8)',
    [],
  ],
  [
    'gutterUniform',
    'flow',
    { ...street, spread: 8, maxSpread: 8, maxDepth: 0.5 },
    'meets',
    '8 ft spread (at most 8), 0.16 ft at curb (at most 0.5)',
    [],
  ],
])('%s for %s from %j %s', (structureType, solveFor, inputs, outcome, text, fixes) => {
  const calculation = solved(structureType, solveFor, inputs);
  const verdict = describeVerdict(calculation, 3);
  expect([verdict?.outcome, verdict?.text, describeFixes(calculation, 3).map(({ label }) => label)]).toEqual([
    outcome,
    text,
    fixes,
  ]);
});

test.each([
  [10.26, 10.26, '10.26 ft spread (at most 10.26)'],
  [12.34, 12.33, 'Misses: 12.34 ft spread (at most 12.33)'],
])('the numbers of a spread of %s against %s bear the verdict out', (spread, maxSpread, text) => {
  expect(describeVerdict(solved('gutterUniform', 'flow', { ...street, spread, maxSpread }), 3).text).toBe(
    text,
  );
});

test('a tick on a pipe that is no standard size says so', () => {
  expect(
    describeVerdict(solved('circularPipe', 'diameter', { ...storm, flow: 9000, minDiameter: 1.5 }), 3).text,
  ).toMatch(/^The solved pipe \(no standard size\): /);
});

test('no fix makes the pavement steeper than the pan', () => {
  const inputs = { ...street, flow: 4, roadSlope: 0.005, gutterWidth: 2, gutterSlope: 0.05, maxSpread: 6 };
  expect(describeFixes(solved('gutterComposite', 'spread', inputs), 3).map(({ key }) => key)).toEqual([
    'roadSlope',
  ]);
});

describe('a solved size leaves the room that is asked for', () => {
  test('a pipe is sized at the limit, and checked as the standard size', () => {
    const { outputs, checks } = solveUS('circularPipe', 'diameter', sewer);
    expect([outputs.diameter, outputs.standardDiameter]).toEqual([near('1.206'), near('1.250')]);
    expect(checks.map(({ key, passes }) => [key, passes])).toEqual([
      ['fullFlow', true],
      ['maxDepthRatio', true],
    ]);
    expect(checks[1].value).toEqual(near('0.473'));
  });

  test('a typed depth still sizes it, but the standard size must meet the limit', () => {
    expect(solveUS('circularPipe', 'diameter', { ...sewer, depthRatio: 1 }).outputs).toMatchObject({
      diameter: near('0.930'),
      standardDiameter: near('1.250'),
    });
  });

  test('only capacity picks a size', () => {
    const { outputs, checks } = solveUS('circularPipe', 'diameter', { ...lateral, minFullVelocity: 2 });
    expect([outputs.standardDiameter * 12, checks[1].passes]).toEqual([near('8.0'), false]);
  });

  test('with no standard size, the checks are of the solved pipe', () => {
    const { outputs, checks } = solveUS('circularPipe', 'diameter', { ...storm, minDiameter: 13 });
    expect([outputs.standardDiameter, checks[0].key, checks[0].passes]).toEqual([
      undefined,
      'minDiameter',
      false,
    ]);
  });

  test.each([
    [0.025, 0.003056, 0.012, 'by75', 0.225],
    [0.124, 0.005, 0.01333, 'by75', 0.45],
    [0.124, 0.005, 0.01333, 'by100', 0.4],
  ])('%s m³/s at %s with n %s, %s, is %s m', (flow, slope, n, series, size) => {
    expect(
      solveIn('SI', 'circularPipe', 'diameter', { flow, slope, n }, { series }).outputs.standardDiameter,
    ).toBe(size);
  });

  const channel = { width: 4, slope: 0.005, n: 0.013 };
  const { flow } = byHand('rectChannel', 'US', { ...channel, depth: 1.5 });

  test.each([
    ['open', { minFreeboard: 0.5 }, 2, true],
    ['open', { minFreeboard: 0.5, freeboard: 0.25 }, 1.75, false],
    ['closed', { maxDepthRatio: 0.3 }, 5, true],
    ['closed', { maxDepthRatio: 0.6, freeboard: 2 }, 3.5, true],
  ])('an %s rectangle with %j is %s ft high', (top, more, height, passes) => {
    const { outputs, checks } = solveUS('rectChannel', 'height', { ...channel, flow, ...more }, { top });
    expect([outputs.height, outputs.depth]).toEqual([expect.closeTo(height, 6), expect.closeTo(1.5, 6)]);
    expect(checks.every((check) => check.passes)).toBe(passes);
  });

  test('a wall’s fix leaves the freeboard', () => {
    const { fixes } = describeFailure(
      solved('rectChannel', 'depth', { ...channel, flow, height: 1, minFreeboard: 0.495 }),
      3,
    );
    expect(fixes[0].label).toBe('Use a wall height of 2 ft');
  });
});

// By Manning's formula this flow keeps to 8 ft/s in a channel up to 1.40 ft wide, or from 7.14 ft.
test.each([
  [6, 7.14],
  [1.5, 1.4],
])('where wider and narrower both slow the flow, the fix for %s ft is the nearer, %s ft', (width, nearer) => {
  const channel = solved('rectChannel', 'depth', { flow: 40, width, slope: 0.01, n: 0.013, maxVelocity: 8 });
  const fix = describeFixes(channel, 3).find(({ key }) => key === 'width');
  expect(fix.values.width / 0.3048).toBeCloseTo(nearer, 9);
});

test('the size list marks whatever each size misses', () => {
  const { rows, columns } = describeSizes(
    solved('circularPipe', 'diameter', { ...sewer, minFullVelocity: 3, minDiameter: 1.25 }),
    3,
  );
  const missed = ({ isMissed, cells }) => [
    isMissed && 'size',
    ...cells.map((cell, index) => cell.isMissed && columns[index].heading),
  ];
  expect(rows.map((row) => missed(row).filter(Boolean))).toEqual([
    ['size', 'Depth', 'Velocity full'],
    [],
    [],
  ]);
});

describe('every fix passes what it must, and the next value back does not', () => {
  const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
  const bed = { flow: between(0.5, 60), slope: between(0.001, 0.08), n: between(0.011, 0.04) };
  const speeds = { minVelocity: maybe(between(1, 4)), maxVelocity: maybe(between(4.1, 15)) };
  const closed = {
    ...bed,
    ...speeds,
    maxDepthRatio: maybe(between(0.4, 0.9)),
    minFullVelocity: maybe(between(2, 6)),
  };
  const open = {
    ...bed,
    ...speeds,
    minFreeboard: maybe(between(0.2, 1)),
    allowedShear: maybe(between(0.2, 3)),
  };
  const [size, side] = [between(0.7, 5), between(1, 5)];
  const road = {
    flow: between(0.5, 9),
    crossSlope: between(0.01, 0.05),
    roadSlope: between(0.003, 0.05),
    n: bed.n,
  };

  /** The limits that are missed, from the hand formulas alone: [those of capacity, the others]. */
  function missedByHand(structureType, choices, values) {
    const level = structureType === 'gutterUniform' ? 'spread' : 'depth';
    const top = values.diameter ?? values.rise ?? values.height;
    const at = (trial) => byHand(structureType, 'US', { ...values, [level]: trial }, choices);
    const isClosed = at(0.1).fullFlow !== undefined;
    let [low, high] = [0, top ? top * (isClosed ? 0.9 : 1) : 1e3];
    if ((isClosed ? at(0.1).fullFlow : at(high).flow) < values.flow * (1 - 1e-7)) return [['overflow'], []];
    for (let step = 0; step < 50; step++)
      [low, high] =
        at((low + high) / 2).flow < values.flow ? [(low + high) / 2, high] : [low, (low + high) / 2];
    const found = { depth: low, [level]: low, diameter: values.diameter, ...at(low) };
    const over = (key, limit) => found[key] > values[limit] * (1 + 1e-7) && limit;
    const under = (key, limit) => found[key] < values[limit] * (1 - 1e-7) && limit;
    return [
      [over('depthRatio', 'maxDepthRatio'), under('freeboard', 'minFreeboard')],
      [
        ...[
          under('velocity', 'minVelocity'),
          over('velocity', 'maxVelocity'),
          under('fullVelocity', 'minFullVelocity'),
        ],
        ...[over('maxShear', 'allowedShear'), over('spread', 'maxSpread'), over('depth', 'maxDepth')],
      ],
    ].map((limits) => limits.filter(Boolean));
  }

  const stepBack = (value, given) => {
    const digit = 10 ** (Math.floor(Math.log10(value * (value > given ? 0.9999 : 1.0001))) - 2);
    return value > given ? Math.max(value - digit, given) : Math.min(value + digit, given);
  };

  const INCHES = [
    4,
    6,
    8,
    10,
    12,
    15,
    18,
    21,
    24,
    27,
    30,
    33,
    ...Array.from({ length: 19 }, (_, index) => 36 + 6 * index),
  ];

  test.each([
    ['circularPipe', {}, { ...closed, diameter: size }],
    ['rectChannel', { top: 'closed' }, { ...closed, width: size, height: size }],
    ['rectChannel', {}, { ...open, width: size, height: maybe(size) }],
    ['trapChannel', {}, { ...open, width: size, leftSlope: side, rightSlope: side, height: maybe(size) }],
    ['vChannel', {}, { ...open, leftSlope: side, rightSlope: side, height: maybe(size) }],
    ['gutterUniform', {}, { ...road, maxSpread: maybe(between(5, 12)), maxDepth: maybe(between(0.15, 0.5)) }],
  ])('%s %j', (structureType, choices, shape) => {
    const ways = new Set();
    fc.assert(
      fc.property(fc.record(shape), (inputs) => {
        const solveFor = structureType === 'gutterUniform' ? 'spread' : 'depth';
        for (const { key, values } of describeFixes(solved(structureType, solveFor, inputs, choices), 3)) {
          const value = siToUS(structureType, values)[key];
          const back =
            key === 'diameter'
              ? (INCHES.findLast((inches) => inches < value * 12 - 0.1) ?? 0.01) / 12
              : stepBack(value, inputs[key]);
          const missedAt = (trial) => {
            const [capacity, others] = missedByHand(structureType, choices, { ...inputs, [key]: trial });
            return ['diameter', 'height'].includes(key) ? capacity : [...capacity, ...others];
          };
          expect(missedAt(value)).toEqual([]);
          expect(missedAt(back)).not.toEqual([]);
          ways.add(value > inputs[key]);
        }
      }),
      SEEDED,
    );
    expect(ways.size).toBe(2);
  });
});
