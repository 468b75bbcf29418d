import fc from 'fast-check';
import { describeFailure, describeSizes, solve } from '../../src/hydraulics';
import { between, SEEDED, VARIANTS } from '../support/arbitraries';
import { siToUS } from '../support/conversions';
import { unknownsOf } from '../support/examples';
import { byHand } from '../support/handFormulas';
import { solvedCalculation } from '../support/solving';

const storm = { flow: 12, slope: 0.005, n: 0.013 };
const solved = (structureType, solveFor, inputs, choices) =>
  solvedCalculation({ structureType, choices, solveFor, inputs });

describe('sizes', () => {
  const listed = (calculation) =>
    describeSizes(calculation, 3).rows.map(({ text, isMarked, cells }) =>
      [
        text + (isMarked ? '*' : ''),
        ...cells.filter(Boolean).map((cell) => cell.text + (cell.isMissed ? '!' : '')),
      ].join(' '),
    );

  test.each([
    ['diameter', storm],
    ['depth', { ...storm, diameter: 2 }],
  ])('after %s, the pipe stands between its neighbours', (solveFor, inputs) => {
    expect(listed(solved('circularPipe', solveFor, inputs))).toEqual([
      '21 107.1! 91.3 5.212',
      '24* 75.0 64.6 5.588',
      '27 54.8 52.8 5.634',
    ]);
  });

  const names = (calculation) => listed(calculation).map((row) => row.split(' ')[0]);

  test.each([
    [4, ['42', '48*', '54']],
    [1.75, ['18', '21*', '24']],
    [22 / 12, ['21', '22*', '24']],
    [13, ['144', '156*']],
  ])('a typed pipe of %s ft is always in its list', (diameter, expected) => {
    expect(names(solved('circularPipe', 'depth', { ...storm, diameter }))).toEqual(expected);
  });

  test('a pipe sized for a shallow depth lists sizes round the solved diameter, not the least that carries the flow', () => {
    // Half full, 12 cfs needs 1.796 × 2^(3/8) = 2.329 ft.
    expect(names(solved('circularPipe', 'diameter', { ...storm, depthRatio: 0.5 }))).toEqual([
      '27',
      '30*',
      '33',
    ]);
  });

  test('one above its peak flow has no depth', () => {
    // 21 in carries 11.204 cfs when full.
    expect(listed(solved('circularPipe', 'diameter', { ...storm, flow: 14 }))[0]).toBe('21 125.0!');
  });

  test('an ellipse is a true ellipse on the nominal axes, laid as typed', () => {
    const { fullFlow } = byHand('ellipticalPipe', 'US', { ...storm, rise: 19 / 12, span: 30 / 12, depth: 1 });
    const chosen = (rise, span) => listed(solved('ellipticalPipe', 'depth', { ...storm, rise, span }))[1];
    expect(chosen(19 / 12, 30 / 12)).toContain(`19 × 30* ${(1200 / fullFlow).toFixed(1)}`);
    expect(chosen(30 / 12, 19 / 12)).toContain(`30 × 19* ${(1200 / fullFlow).toFixed(1)}`);
  });

  test('the list has ends, and says which system it is from', () => {
    const sized = (flow) => solved('circularPipe', 'diameter', { ...storm, flow });
    expect(listed(sized(0.01)).map((row) => row.split(' ')[0])).toEqual(['4*', '6']);
    expect(describeSizes(sized(9000), 3).remark).toBe('No standard size is large enough.');
    expect(describeSizes({ ...sized(12), unitSystem: 'SI' }, 3).heading).toBe('Size (US list)');
  });
});

describe('a failure', () => {
  const labels = (calculation) => describeFailure(calculation, 3).fixes.map(({ label }) => label);

  test('of a pipe offers the standard size and the slope that carry the flow when full', () => {
    expect(labels(solved('circularPipe', 'depth', { ...storm, diameter: 1.5 }))).toEqual([
      'Use 24 in',
      'Use a slope of 0.0131 ft/ft',
    ]);
  });

  test('of a part-full slot offers a width', () => {
    // 1 / (0.6 × 0.25 × √(32.174 × 0.25)) = 2.3507.
    expect(labels(solved('orificeRect', 'height', { flow: 1, width: 1, depth: 0.25 }))).toEqual([
      'Use a width of 2.36 ft',
    ]);
  });

  test('offers nothing that is out of range', () => {
    expect(
      labels(solved('circularPipe', 'depth', { flow: 50, diameter: 1, slope: 0.001, n: 0.013 })),
    ).toEqual(['Use 54 in']);
  });

  const CAPACITIES = VARIANTS.filter(({ structureType }) => /Pipe|rectChannel/.test(structureType));

  test.each(CAPACITIES)(
    '$structureType $choices: every fix solves, and a slightly smaller one does not do',
    (variant) => {
      const { structureType, choices } = variant;
      const capacityOf = (values) =>
        byHand(
          structureType,
          'US',
          { ...values, depth: values.diameter ?? values.rise ?? values.height },
          choices,
        ).flow;
      let offered = 0;
      fc.assert(
        fc.property(variant.known, between(1.6, 20), (known, excess) => {
          const section = structureType === 'rectChannel' ? { height: known.depth, ...known } : known;
          const flow = excess * capacityOf(section);
          fc.pre(flow < 1e6);
          const calculation = solved(structureType, 'depth', { ...section, flow }, choices);
          for (const { key, values, isStandardSize } of describeFailure(calculation, 3).fixes) {
            const fixed = { ...section, ...siToUS(structureType, values) };
            expect(solve({ ...calculation, inputs: { ...calculation.inputs, ...values } }).status).toBe(
              'solved',
            );
            expect(capacityOf(fixed)).toBeGreaterThan(flow * (1 - 1e-7));
            expect(isStandardSize || capacityOf({ ...fixed, [key]: fixed[key] * 0.989 }) < flow).toBe(true);
            offered++;
          }
        }),
        { ...SEEDED, numRuns: 60 },
      );
      expect(offered).toBeGreaterThan(60);
    },
  );

  test.each([
    [
      'trapChannel',
      'width',
      { ...storm, depth: 2, leftSlope: 3, rightSlope: 3 },
      'raise the flow, or lower the normal depth',
    ],
    ['weirVNotch', 'angle', { flow: 50, head: 1 }, 'lower the flow, or raise the head'],
    [
      'gutterUniform',
      'crossSlope',
      { flow: 0.01, depth: 0.2, roadSlope: 0.01, n: 0.016 },
      'lower the depth at curb',
    ],
    ['circularPipe', 'slope', { velocity: 200, depthRatio: 1, diameter: 1, n: 0.013 }, 'lower the velocity'],
  ])('of %s for %s says what to change, and which way', (structureType, solveFor, inputs, advice) => {
    expect(describeFailure(solved(structureType, solveFor, inputs), 3).advice).toContain(advice);
  });

  test('names no input that cannot mend it alone', () => {
    // At a slope of 100% this pipe's peak is 38.3 cfs, whatever the depth.
    const { advice } = describeFailure(
      solved('circularPipe', 'slope', { flow: 50, depthRatio: 1, diameter: 1, n: 0.013 }),
      3,
    );
    expect(advice).toBe('To solve it, lower the flow, or raise the diameter.');
  });

  test.each(VARIANTS)('$structureType $choices: none is a dead end', ({ structureType, choices, known }) => {
    fc.assert(
      fc.property(
        known,
        fc.constantFrom(...unknownsOf(structureType)),
        fc.constantFrom(1e-25, 1e-4, 3e7),
        (inputs, solveFor, flow) => {
          const calculation = solved(structureType, solveFor, { ...inputs, flow }, choices);
          fc.pre(calculation.result.status === 'failed');
          const { detail, advice, fixes } = describeFailure(calculation, 3);
          expect(fixes[0]?.label ?? advice).toMatch(/^(To solve it, (raise|lower) the|Use) /);
          expect(detail).not.toMatch(/undefined|NaN|\de[-+]/);
        },
      ),
      { ...SEEDED, numRuns: 20 },
    );
  });
});
