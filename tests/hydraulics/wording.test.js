import fc from 'fast-check';
import {
  createReader,
  describeAnswer,
  describeFailure,
  describeNotes,
  formatNumber,
  rangeText,
  structureOf,
  variableOf,
} from '../../src/hydraulics';
import { formatBrief, formatLimit } from '../../src/hydraulics/wording/numbers';
import { between, SEEDED } from '../support/arbitraries';
import { relativeError, solvedCalculation } from '../support/solving';

describe('numbers', () => {
  test.each([
    [2, 3, '2.000'],
    [0.013, 3, '0.013'],
    [0.0004, 3, '0.0004'],
    [0.00123, 3, '0.00123'],
    [0.6096, 3, '0.610'],
    [0.6096, 2, '0.61'],
    [0.09996, 2, '0.10'],
    [1e-7, 3, '0.0000001'],
    [0, 3, '0.000'],
    [12345.678, 2, '12345.68'],
  ])('%s at %s places is %s', (number, decimals, text) => expect(formatNumber(number, decimals)).toBe(text));

  test('any value reads back to three digits, in plain figures', () => {
    fc.assert(
      fc.property(between(1e-140, 1e15), fc.integer({ min: 2, max: 5 }), (number, decimals) => {
        const text = formatNumber(number, decimals);
        expect(text).toMatch(/^\d+\.\d+$/);
        expect(relativeError(Number(text), number)).toBeLessThan(0.005);
      }),
      SEEDED,
    );
  });

  test('a brief reading keeps its zeros only when it is rounded', () => {
    expect([24, 24.04, 21.547, 5076.7].map((number) => formatBrief(number))).toEqual([
      '24',
      '24.0',
      '21.5',
      '5077',
    ]);
  });

  test('a limit is rounded toward what is allowed', () => {
    expect(formatLimit(24.3358, 3, 'most')).toBe('24.335');
    expect(formatLimit(24.3352, 3, 'least')).toBe('24.336');
    expect(formatLimit(0.2, 3, 'most')).toBe('0.2');
  });
});

describe('results in words', () => {
  const pipe = (solveFor, inputs) =>
    solvedCalculation({
      structureType: 'circularPipe',
      solveFor,
      inputs: { slope: 0.01, n: 0.013, ...inputs },
    });
  const inSI = (calculation) => ({ ...calculation, unitSystem: 'SI' });

  test('a failure’s limit follows the units on screen', () => {
    // 1.0757 × 22.6224 cfs, at 0.938 × 2 ft.
    const tooMuch = pipe('depth', { diameter: 2, flow: 50 });
    expect(describeFailure(tooMuch, 2).detail).toBe(
      'Flowing full it carries 22.62 cfs. The most it can carry is 24.33 cfs, with the normal depth at 1.87 ft.',
    );
    expect(describeFailure(inSI(tooMuch), 3).detail).toBe(
      'Flowing full it carries 0.641 m³/s. The most it can carry is 0.689 m³/s, with the normal depth at 0.571 m.',
    );
  });

  const bed = { slope: 0.01, n: 0.02 };
  test.each([
    ['circularPipe', 'slope', { ...bed, flow: 900, depth: 1, diameter: 2 }, 'the slope at 1 ft/ft'],
    [
      'circularPipe',
      'diameter',
      { ...bed, flow: 1, depth: 2 },
      'the diameter equal to the normal depth entered',
    ],
    ['rectChannel', 'depth', { ...bed, flow: 500, width: 2, height: 1 }, 'equal to the wall height entered'],
    [
      'trapChannel',
      'width',
      { ...bed, flow: 1, depth: 2, leftSlope: 3, rightSlope: 3 },
      'almost no bottom width',
    ],
    ['weirVNotch', 'angle', { flow: 50, head: 1 }, 'the notch angle at 120 deg'],
    ['weirVNotch', 'angle', { flow: 0.01, head: 1 }, 'the notch angle at 20 deg'],
  ])('a failure of %s for %s names the limit that was reached', (structureType, solveFor, inputs, words) => {
    expect(describeFailure(solvedCalculation({ structureType, solveFor, inputs }), 3).detail).toContain(
      words,
    );
  });

  test.each([
    [{ flow: 12 }, 'Sized flowing full'],
    [{ flow: 12, depthRatio: 0.8 }, 'Sized for 80 % full'],
    [{ flow: 12, depth: 1 }, 'Sized for a depth of 1.000 ft'],
  ])('a pipe sized from %j says so', (inputs, basis) => {
    expect(describeAnswer(pipe('diameter', inputs), 3).remarks[0]).toBe(basis);
  });

  test('a steep slope is called a slip only when it was typed', () => {
    const note = (...request) => describeNotes(pipe(...request), 3)[0];
    expect(note('flow', { depth: 1, diameter: 2, slope: 0.5 })).toContain('a grade of 0.5% would be 0.005');
    // (80 / 11.311)² × 1%.
    expect(note('slope', { depth: 1, diameter: 2, flow: 80 })).toBe(
      'This flow needs a slope of 50.0%, which is very steep.',
    );
  });

  test('a note follows the units on screen', () => {
    const shallow = solvedCalculation({
      structureType: 'weirRect',
      solveFor: 'flow',
      inputs: { length: 2, head: 0.1 },
    });
    expect(describeNotes(shallow, 3)[0]).toContain('under 0.2 ft');
    expect(describeNotes(inSI(shallow), 3)[0]).toContain('under 0.0610 m');
  });

  test('a second reading or a limit that no one would use is left out', () => {
    const reader = createReader({ unitSystem: 'SI', decimals: 3 });
    const [flow, area] = structureOf('orificeGeneric').variables;
    expect([0.002, 8.491359].map((value) => reader.read(area, value).second)).toEqual(['2000 mm²', '']);
    expect(rangeText(flow, reader)).toBe('more than 0');
    const inFeet = createReader({ unitSystem: 'US', decimals: 3 });
    const spread = variableOf(structureOf('gutterUniform'), 'spread');
    expect([inFeet.read(spread, 0.9).second, inFeet.read(flow, 0.943).second]).toEqual(['', '']);
  });

  test.each([
    [{ depth: 1 }, 'Supercritical flow'],
    [{ depth: 1, slope: 0.001 }, 'Subcritical flow'],
    // Fr = 1.432 at 1%, and goes as the root of the slope.
    [{ depth: 1, slope: 0.0045 }, 'Subcritical flow, near critical'],
    [{ depth: 2 }, 'Flowing full'],
  ])('%j is %s', (inputs, regime) => {
    expect(describeAnswer(pipe('flow', { diameter: 2, ...inputs }), 3).remarks).toEqual([regime]);
  });
});
