import fc from 'fast-check';
import { drawResult, drawSketch, structureOf } from '../../src/hydraulics';
import { DETAILED, SEEDED, VARIANTS } from '../support/arbitraries';
import { example, STRUCTURE_TYPES } from '../support/examples';
import { relativeError, solvedCalculation } from '../support/solving';

const pointsOf = (path) => path.match(/-?[\d.]+ -?[\d.]+/g).map((pair) => pair.split(' ').map(Number));
const extent = (points, axis) =>
  Math.max(...points.map((p) => p[axis])) - Math.min(...points.map((p) => p[axis]));
const shoelace = (points) =>
  Math.abs(points.reduce((sum, [x, y], i) => sum + x * points.at(i - 1)[1] - y * points.at(i - 1)[0], 0)) / 2;
const waterOf = (drawing, fraction) => pointsOf(drawing.waterAt(fraction).at(-1).path);

test.each(STRUCTURE_TYPES.filter((type) => type !== 'weirGeneric'))(
  '%s: the drawn water has the solved area',
  (structureType) => {
    const calculation = solvedCalculation(example(structureType, 'flow'));
    const values = { ...calculation.result.inputs, ...calculation.result.outputs };
    const drawing = drawResult(calculation, 3);
    const water = waterOf(drawing, 1);
    const opening = values.height ?? values.diameter ?? Math.sqrt(values.area);
    const isOpening = 'poolLevel' in structureOf(structureType).outline(values);
    const depth = isOpening ? opening : (values.depth ?? values.head);
    const upScale = extent(water, 1) / depth;
    // Reading the stretch from the caption checks that the caption is true.
    const acrossScale = upScale / Number(drawing.caption.match(/×(\d+)/)?.[1] ?? 1);
    expect(relativeError(shoelace(water) / (upScale * acrossScale), values.area)).toBeLessThan(0.005);
    expect(shoelace(waterOf(drawing, 0))).toBeCloseTo(0, 9);
  },
);

test.each([...VARIANTS, ...DETAILED])(
  '$structureType $choices: any size stays on the canvas',
  ({ structureType, choices, known }) => {
    fc.assert(
      fc.property(known, (inputs) => {
        const calculation = solvedCalculation({ structureType, choices, solveFor: 'flow', inputs });
        const { width, height, behind, inFront, waterAt } = drawResult(calculation, 3);
        const points = [...behind, ...waterAt(1), ...inFront].flatMap(({ path }) => pointsOf(path));
        expect(points.every(([x, y]) => x >= 0 && x <= width && y >= 0 && y <= height)).toBe(true);
      }),
      { ...SEEDED, numRuns: 40 },
    );
  },
);

test('a saved result with a vanishing head still has a drawing', () => {
  const weir = solvedCalculation(example('weirGeneric', 'head'));
  const { waterAt, inFront } = drawResult(
    { ...weir, result: { ...weir.result, outputs: { head: 1e-320 } } },
    3,
  );
  expect(JSON.stringify([waterAt(1), inFront])).not.toMatch(/NaN|Infinity/);
});

test('a sketch names its dimensions and holds no number', () => {
  expect(drawSketch(structureOf('orificeCircular')).labels.map(({ text }) => text)).toEqual([
    'Head H',
    'Diameter D',
  ]);
});

describe('the drawing follows the choice', () => {
  const drawn = (structureType, choices, inputs) =>
    drawResult(solvedCalculation({ structureType, choices, solveFor: 'flow', inputs }), 3);
  const pathOf = ({ behind, waterAt, inFront }, name) =>
    [...behind, ...waterAt(1), ...inFront].find(({ part }) => part === name)?.path;

  test('a box has a roof', () => {
    const inputs = { width: 4, height: 3, depth: 1, slope: 0.01, n: 0.013 };
    const isRoofed = (top) => pathOf(drawn('rectChannel', { top }, inputs), 'wall').endsWith('Z');
    expect(['open', 'closed'].map(isRoofed)).toEqual([false, true]);
  });

  test('a weir’s plate stands beside each contracted end', () => {
    const endsWithPlate = (contractions) => {
      const drawing = drawn('weirRect', { contractions }, { length: 3, head: 0.5 });
      const [plate, notch] = ['body', 'wall'].map((part) => pointsOf(pathOf(drawing, part)).map(([x]) => x));
      return [Math.min, Math.max].filter((end) => end(...plate) !== end(...notch)).length;
    };
    expect(['none', 'one', 'two'].map(endsWithPlate)).toEqual([0, 1, 2]);
  });

  test('an opening is part full in a wall, open at the top of a riser, and under tailwater when submerged', () => {
    const [wall, riser, drowned] = ['wall', 'horizontal', 'submerged'].map((opening) =>
      drawn('orificeCircular', { opening }, { diameter: 2, head: 0.5 }),
    );
    expect(extent(waterOf(wall, 1), 1) / extent(pointsOf(pathOf(wall, 'wall')), 1)).toBeCloseTo(0.75, 3);
    expect(pointsOf(pathOf(riser, 'wall'))).toHaveLength(4);
    expect([wall, drowned].map((drawing) => Boolean(pathOf(drawing, 'tailwater')))).toEqual([false, true]);
  });
});

test.each([
  [
    'trapChannel',
    {},
    { height: 2 },
    ['Bank h', '2.000 ft', 'Width b = 4.000 ft', 'zL = 4H:1V', 'zR = 3H:1V'],
  ],
  ['gutterUniform', {}, { crown: 6 }, ['Top width = 6.000 ft', 'Crown Tc = 6.000 ft', 'Sx = 0.020 ft/ft']],
  [
    'weirRect',
    { crest: 'broad' },
    { tailwater: 0.5, sideSlope: 3 },
    ['Tailwater Ht', '0.500 ft', 'z = 3H:1V'],
  ],
])('%s %j with %j gives each dimension’s value', (structureType, choices, details, texts) => {
  const inputs = { ...example(structureType, 'flow').inputs, ...details };
  const { labels } = drawResult(solvedCalculation({ structureType, choices, solveFor: 'flow', inputs }), 3);
  expect(labels.map(({ text }) => text)).toEqual(expect.arrayContaining(texts));
});
