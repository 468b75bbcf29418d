// The further unknowns, the broad crest and the details. Printed figures are the specification's worked examples.
import fc from 'fast-check';
import { describeFailure, formulasUsed, planOf } from '../../src/hydraulics';
import { findAnswer } from '../../src/hydraulics/solving/answer';
import { DETAILED, KNOWN, SEEDED } from '../support/arbitraries';
import { near, relativeError, solvedCalculation, solveIn, solveUS } from '../support/solving';

const BROAD = { crest: 'broad' };
const codes = ({ notes }) => notes.map(({ code }) => code);
const street = { crossSlope: 0.02, roadSlope: 0.01, n: 0.016 };
const ditch = { width: 10, leftSlope: 2, rightSlope: 2, slope: 0.03 };

test.each([
  ['US', 'trapChannel', {}, 'n', { ...ditch, flow: 28.6, depth: 0.5 }, '0.029', []],
  ['US', 'weirRect', BROAD, 'flow', { length: 20, head: 1 }, '52.60', []],
  ['SI', 'weirRect', BROAD, 'flow', { length: 20, head: 1 }, '29.00', []],
  ['US', 'weirRect', BROAD, 'flow', { length: 20, head: 1, breadth: 10 }, '53.60', []],
  ['US', 'weirRect', BROAD, 'flow', { length: 20, head: 1, breadth: 10, sideSlope: 4 }, '62.176', []],
  ['US', 'weirRect', BROAD, 'flow', { length: 1, head: 1, coefficient: 3, tailwater: 0.9 }, '2.760', []],
  ['SI', 'weirRect', {}, 'flow', { length: 5, head: 0.9, crestHeight: 0.6 }, '9.136', []],
  ['US', 'weirRect', {}, 'flow', { length: 5, head: 1, crestHeight: 0.4 }, '21.35', ['weir-range']],
  ['US', 'weirRect', {}, 'flow', { length: 4, head: 1, tailwater: 0.5 }, '11.261', []],
  ['US', 'gutterUniform', {}, 'flow', { ...street, depth: 0.5, crown: 12 }, '22.742', ['over-crown']],
  ['US', 'gutterUniform', {}, 'flow', { ...street, depth: 0.5, crown: 25 }, '27.561', []],
  [
    'SI',
    'circularPipe',
    {},
    'slope',
    { diameter: 0.2, flow: 0.0045, n: 0.013, velocity: 0.6 },
    '0.005729',
    [],
  ],
])('in %s, %s %j: %s from %j is %s', (system, structureType, choices, solveFor, inputs, printed, notes) => {
  const result = solveIn(system, structureType, solveFor, inputs, choices);
  expect([result.outputs[solveFor], codes(result)]).toEqual([near(printed), notes]);
});

// HEC-22's gutter formula is Manning's, with k = (8/3)·Ku, summed over strips of width.
test.each(DETAILED.filter(({ detail }) => detail === 'crown'))(
  '$structureType: flow and area up to the crown are the sums of their strips',
  ({ structureType, known }) => {
    fc.assert(
      fc.property(known, (values) => {
        const { spread, crown, crossSlope, gutterWidth = 0, gutterSlope = 0, roadSlope, n } = values;
        const depthAt = (x) =>
          (spread - Math.max(x, gutterWidth)) * crossSlope + Math.max(gutterWidth - x, 0) * gutterSlope;
        const sum = (power, from, to, strips = 2000) =>
          Array.from(
            { length: strips },
            (_, strip) => depthAt(from + ((strip + 0.5) * (to - from)) / strips) ** power,
          ).reduce((total, each) => total + (each * (to - from)) / strips, 0);
        const across = (power) =>
          sum(power, 0, gutterWidth) + sum(power, gutterWidth, Math.min(spread, crown));
        const { flow, area } = solveIn('SI', structureType, 'flow', values).outputs;
        expect(
          relativeError(flow, (((8 / 3) * 0.376) / n) * Math.sqrt(roadSlope) * across(5 / 3)),
        ).toBeLessThan(1e-6);
        expect(relativeError(area, across(1))).toBeLessThan(1e-9);
      }),
      { ...SEEDED, numRuns: 25 },
    );
  },
);

test.each([
  ['gutterUniform', {}, ({ spread }) => [{}, { crown: spread * (1 - 1e-7) }]],
  ['gutterComposite', {}, ({ spread }) => [{}, { crown: spread * (1 - 1e-7) }]],
  ['weirRect', BROAD, ({ head }) => [{}, { tailwater: head * (0.8 + 1e-7) }]],
  ['weirRect', BROAD, () => [{}, { sideSlope: 1e-9 }]],
  ...['weirRect', 'weirVNotch', 'weirCipolletti', 'weirGeneric'].map((type) => [
    type,
    {},
    ({ head }) => [{ tailwater: 0 }, { tailwater: head * 1e-14 }],
  ]),
])('%s %j: flow has no jump where a detail begins to act', (structureType, choices, pairOf) => {
  fc.assert(
    fc.property(KNOWN[structureType], (known) => {
      const [before, after] = pairOf(known).map(
        (detail) => solveIn('SI', structureType, 'flow', { ...known, ...detail }, choices).outputs.flow,
      );
      expect(relativeError(after, before)).toBeLessThan(1e-6);
    }),
    SEEDED,
  );
});

test('a drowned weir says what the tailwater multiplies its flow by', () => {
  const factorOf = (choices) =>
    solveUS('weirRect', 'flow', { length: 4, head: 1, tailwater: 0.9 }, choices).outputs.drownedFactor;
  expect([factorOf({}), factorOf(BROAD)]).toEqual([
    expect.closeTo((1 - 0.9 ** 1.5) ** 0.385, 12),
    near('0.920'),
  ]);
});

test('a closed form that does not give the flow again is not solved', () => {
  const plan = planOf({ structureType: 'weirRect', solveFor: 'head' });
  const outgrown = { ...plan, structure: { ...plan.structure, unknowns: { head: () => ({ power: 1.5 }) } } };
  const inputs = { flow: 2, length: 2, coefficient: 1.84, tailwater: 0.3 };
  expect([findAnswer(plan, 'SI', inputs).status, findAnswer(outgrown, 'SI', inputs).errorCode]).toEqual([
    'solved',
    'not-converged',
  ]);
});

test.each([
  ['weirVNotch', { angle: 90, head: 1, tailwater: 1 }, 'tailwater'],
  ['gutterComposite', { ...street, spread: 8, gutterWidth: 2, gutterSlope: 0.1, crown: 2 }, 'crown'],
  ['trapChannel', { ...ditch, n: 0.03, depth: 1.1, height: 1 }, 'depth'],
  ['vChannel', { ...ditch, n: 0.03, depth: 1.1, height: 1 }, 'depth'],
  ['vChannel', { ...ditch, n: 0.03, depth: 1, minVelocity: 3, maxVelocity: 2 }, 'minVelocity'],
])('%s %j is refused in %s', (structureType, inputs, key) => {
  expect(Object.keys(solveUS(structureType, 'flow', inputs).errors)).toEqual([key]);
});

describe('a failure', () => {
  const failure = (structureType, solveFor, inputs, choices) =>
    describeFailure(solvedCalculation({ structureType, solveFor, inputs, choices }), 3);

  test('of n or Cd says what value the flow would need', () => {
    expect(failure('trapChannel', 'n', { ...ditch, flow: 286, depth: 0.5 }).detail).toContain(
      'need n = 0.00290',
    );
    expect(failure('trapChannel', 'n', { ...ditch, flow: 2.86, depth: 0.5 }).detail).toContain(
      'need n = 0.290',
    );
    // 14 / (0.7854 × √(2 × 32.174 × 2)).
    expect(failure('orificeCircular', 'coefficient', { flow: 14, diameter: 1, head: 2 }).detail).toContain(
      'need Cd = 1.57',
    );
  });

  test('of Cd where the rim controls gives the rim’s flow', () => {
    const { detail } = failure(
      'orificeCircular',
      'coefficient',
      { flow: 4, diameter: 1.74, head: 0.33 },
      { opening: 'horizontal' },
    );
    expect(detail).toMatch(/^The most it can carry is 3\.450 cfs, with the rim/);
  });

  test('with velocity for depth knows that more flow runs faster', () => {
    // 4 ft/s at 100% needs R = (4 × 0.07 / 1.486)^1.5 = 0.08179 ft, so y = 0.08459 ft and A = 0.6982 ft².
    const inputs = { flow: 2, velocity: 4, width: 8, leftSlope: 3, rightSlope: 3, n: 0.07 };
    expect(failure('trapChannel', 'slope', inputs)).toMatchObject({
      headline: 'Flow is too small for this section',
      detail: expect.stringContaining('2.793 cfs'),
      advice: expect.stringContaining('raise the flow'),
    });
  });

  test('of a box leads with what it carries full', () => {
    const inputs = { flow: 200, width: 5, height: 4, slope: 0.004, n: 0.013 };
    expect(failure('rectChannel', 'depth', inputs, { top: 'closed' }).detail).toMatch(
      /^Flowing full it carries 155\.11.* 192\.69/,
    );
  });

  test('of an absurd flow does not speak of capacity', () => {
    expect(failure('weirRect', 'flow', { length: 3e4, head: 3e4 }).headline).toBe(
      'These inputs give more than any real flow',
    );
  });
});

test.each([
  ['weirVNotch', {}, { angle: 90, head: 1 }, { tailwater: 0.5 }, '(Ht/H)^2.5'],
  ['weirRect', BROAD, { length: 9, head: 1 }, { sideSlope: 2 }, '0.8·z·H'],
  ['weirRect', BROAD, { length: 9, head: 1 }, { breadth: 2 }, 'Brater'],
  ['gutterUniform', {}, { ...street, spread: 9 }, { crown: 8 }, '(T − Tc)'],
  ['vChannel', {}, { ...ditch, n: 0.03, depth: 1 }, { height: 2 }, 'f = h − y'],
])(
  '%s %j prints a detail’s formula only when it is given',
  (structureType, choices, inputs, detail, formula) => {
    const prints = (more) =>
      formulasUsed(
        solvedCalculation({ structureType, choices, solveFor: 'flow', inputs: { ...inputs, ...more } }),
      )
        .join()
        .includes(formula);
    expect([prints({}), prints(detail)]).toEqual([false, true]);
  },
);
