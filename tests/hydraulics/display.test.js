import fc from 'fast-check';
import { describeFailure, describeResult, drawResult, drawSketch, formatNumber } from '../../src/hydraulics';
import { formatBrief, formatLimit } from '../../src/hydraulics/display/numbers';
import { searchMaterials } from '../../src/hydraulics/materials';
import { between, KNOWN, SEEDED } from '../support/arbitraries';
import { example, STRUCTURE_TYPES } from '../support/examples';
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
      'The most it can carry is 24.33 cfs, with the normal depth at 1.87 ft.',
    );
    expect(describeFailure(inSI(tooMuch), 3).detail).toBe(
      'The most it can carry is 0.689 m³/s, with the normal depth at 0.571 m.',
    );
  });

  const bed = { slope: 0.01, n: 0.02 };
  test.each([
    ['circularPipe', 'slope', { ...bed, flow: 900, depth: 1, diameter: 2 }, 'the slope at 100 %'],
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
    [{ flow: 12, depthRatio: 0.8 }, 'Sized flowing 80% full'],
    [{ flow: 12, depth: 1 }, 'Sized for the 1.000 ft depth entered'],
    [{ flow: 9000 }, 'Sized flowing full. No standard size is this large'],
  ])('a pipe sized from %j says so', (inputs, basis) => {
    expect(describeResult(pipe('diameter', inputs), 3).basis).toBe(basis);
  });

  test('a result lists what it was calculated from', () => {
    expect(describeResult(pipe('depth', { flow: 5, diameter: 2 }), 2).givens).toEqual([
      'Q = 5.00 cfs',
      'D = 2.00 ft',
      'S = 1 %',
      'n = 0.013',
    ]);
  });

  test('a sized pipe’s full flow names the diameter that it is for', () => {
    const { highlights } = describeResult(pipe('diameter', { flow: 12, slope: 0.005 }), 3);
    expect(highlights[0]).toMatchObject({ key: 'fullFlow', text: '12.000', second: 'at 21.5 in' });
  });

  test('a steep slope is called a slip only when it was typed', () => {
    const note = (...request) => describeResult(pipe(...request), 3).notes[0];
    expect(note('flow', { depth: 1, diameter: 2, slope: 0.5 })).toContain('a grade of 0.5% would be 0.005');
    // (80 / 11.311)² × 1%.
    expect(note('slope', { depth: 1, diameter: 2, flow: 80 })).toBe(
      'This flow needs a slope of 50.0%, which is very steep.',
    );
  });

  test('a valid input that is surely a slip is pointed out', () => {
    expect(describeResult(pipe('diameter', { flow: 12, depthRatio: 0.008 }), 3).notes).toEqual([
      'This is only 0.8% full: for 80%, type 80.',
    ]);
    const inputs = { crossSlope: 1, roadSlope: 0.01, spread: 5, n: 0.016 };
    const gutter = solvedCalculation({ structureType: 'gutterUniform', solveFor: 'flow', inputs });
    expect(describeResult(gutter, 3).notes[0]).toContain('The cross slope is 100%');
  });

  test('a note follows the units on screen', () => {
    const shallow = solvedCalculation({
      structureType: 'weirRect',
      solveFor: 'flow',
      inputs: { length: 2, head: 0.1 },
    });
    expect(describeResult(shallow, 3).notes[0]).toContain('under 0.2 ft');
    expect(describeResult(inSI(shallow), 3).notes[0]).toContain('under 0.0610 m');
  });

  test('a standard size says which list it is from, and when the one below is a near miss', () => {
    const barelyOver = pipe('diameter', { flow: 22.63 });
    expect(describeResult(barelyOver, 3).highlights.at(-1)).toMatchObject({
      text: '27',
      second: '24 in is just short',
    });
    expect(describeResult(inSI(barelyOver), 3).highlights.at(-1).title).toBe('Next standard size (US list)');
  });

  test.each([
    [{ depth: 1 }, 'Supercritical flow'],
    [{ depth: 1, slope: 0.001 }, 'Subcritical flow'],
    // Fr = 1.432 at 1%, and goes as the root of the slope.
    [{ depth: 1, slope: 0.0045 }, 'Subcritical flow, near critical'],
    [{ depth: 2 }, 'Flowing full'],
  ])('%j is %s', (inputs, regime) => {
    expect(describeResult(pipe('flow', { diameter: 2, ...inputs }), 3).regime).toBe(regime);
  });
});

describe('drawings', () => {
  const pointsOf = (path) => path.match(/-?[\d.]+ -?[\d.]+/g).map((pair) => pair.split(' ').map(Number));
  const extent = (points, axis) =>
    Math.max(...points.map((p) => p[axis])) - Math.min(...points.map((p) => p[axis]));
  const shoelace = (points) =>
    Math.abs(points.reduce((sum, [x, y], i) => sum + x * points.at(i - 1)[1] - y * points.at(i - 1)[0], 0)) /
    2;
  const waterOf = (drawing, fraction) => pointsOf(drawing.waterAt(fraction).at(-1).path);

  test.each(STRUCTURE_TYPES.filter((type) => type !== 'weirGeneric'))(
    '%s: the drawn water has the solved area',
    (structureType) => {
      const calculation = solvedCalculation(example(structureType, 'flow'));
      const values = { ...calculation.result.inputs, ...calculation.result.outputs };
      const drawing = drawResult(calculation, 3);
      const water = waterOf(drawing, 1);
      const opening = values.height ?? values.diameter ?? Math.sqrt(values.area);
      const depth = structureType.startsWith('orifice') ? opening : (values.depth ?? values.head);
      const upScale = extent(water, 1) / depth;
      // Reading the stretch from the caption checks that the caption is true.
      const acrossScale = upScale / Number(drawing.caption.match(/×(\d+)/)?.[1] ?? 1);
      expect(relativeError(shoelace(water) / (upScale * acrossScale), values.area)).toBeLessThan(0.005);
      expect(shoelace(waterOf(drawing, 0))).toBe(0);
    },
  );

  test.each(STRUCTURE_TYPES)('%s: any size stays on the canvas', (structureType) => {
    fc.assert(
      fc.property(KNOWN[structureType], (inputs) => {
        const calculation = solvedCalculation({ structureType, solveFor: 'flow', inputs });
        const { width, height, behind, inFront, waterAt } = drawResult(calculation, 3);
        const points = [...behind, ...waterAt(1), ...inFront].flatMap(({ path }) => pointsOf(path));
        expect(points.every(([x, y]) => x >= 0 && x <= width && y >= 0 && y <= height)).toBe(true);
      }),
      { ...SEEDED, numRuns: 40 },
    );
  });

  test('a saved result with a vanishing head still has a drawing', () => {
    const weir = solvedCalculation(example('weirGeneric', 'head'));
    const { waterAt, inFront } = drawResult(
      { ...weir, result: { ...weir.result, outputs: { head: 1e-320 } } },
      3,
    );
    expect(JSON.stringify([waterAt(1), inFront])).not.toMatch(/NaN|Infinity/);
  });

  test('a sketch names its dimensions and holds no number', () => {
    expect(drawSketch('orificeCircular').labels.map(({ text }) => text)).toEqual(['Head H', 'Diameter D']);
  });
});

describe('materials', () => {
  const found = (query) => searchMaterials(query).flatMap(({ materials }) => materials);

  test('all 60 are listed, concrete first', () => {
    expect(found('')).toHaveLength(60);
    expect(found('')[0]).toMatchObject({ name: 'Concrete pipe or culvert', nTypical: 0.013 });
  });

  test.each([
    ['RCP', 0.013],
    ['cmp pipe', 0.024],
  ])('%s is found by its name on plans', (query, n) => expect(found(query)[0].nTypical).toBe(n));

  test('search ignores case and stray spaces', () => {
    expect(found('  EARTH   chan ')[0].nTypical).toBe(0.022);
    expect(found(' pvc ').map(({ nTypical }) => nTypical)).toEqual([0.01]);
    expect(found('(.*')).toEqual([]);
  });
});
