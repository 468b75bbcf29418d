import { buildRating, ratingCsv, shareRating } from '../../src/services/tables/rating';
import { halfFullPipe, openCalculator } from '../support/calculator';
import { ALL_CALCULATIONS, example } from '../support/examples';
import { byHand } from '../support/handFormulas';
import { solvedCalculation } from '../support/solving';

beforeEach(resetDevice);

const ratingFor = (request) => buildRating(solvedCalculation(request), 5);

function handAt(structureType, known, level) {
  const { diameter, height = diameter, gutterWidth, gutterSlope } = known;
  if (structureType === 'gutterComposite' && level <= gutterWidth)
    return byHand('gutterUniform', 'US', { ...known, crossSlope: gutterSlope, spread: level });
  const head = structureType.startsWith('orifice') && height ? level - height / 2 : level;
  return byHand(structureType, 'US', { ...known, depth: level, spread: level, head });
}

test.each(ALL_CALCULATIONS)(
  '$structureType $solveFor is rated as by hand, from no flow to its result or past it',
  (request) => {
    const { rows, point, curve } = ratingFor(request);
    const [first, ...others] = rows.map((row) => row.map(Number));
    expect([first[0], first[1]]).toEqual([0, 0]);
    expect(others.length).toBeGreaterThanOrEqual(9);
    expect(others.length).toBeLessThanOrEqual(22);
    expect(curve.at(-1)[0]).toBeGreaterThan(point[0] - 1e-12);
    expect(handAt(request.structureType, request.known, point[0]).flow).toBeCloseTo(point[1], 4);
    for (const [level, flow, velocity] of others) {
      const hand = handAt(request.structureType, request.known, level);
      expect([flow, velocity]).toEqual([
        expect.closeTo(hand.flow, 3),
        hand.velocity && expect.closeTo(hand.velocity, 4),
      ]);
    }
  },
);

test('it goes by round steps to the crown', () => {
  const inputs = { depth: 1, diameter: 1.75, slope: 0.01, n: 0.013 };
  const { rows } = ratingFor({ structureType: 'circularPipe', solveFor: 'flow', inputs });
  expect(rows.slice(-3).map(([level]) => Number(level))).toEqual([1.6, 1.7, 1.75]);
});

test('its CSV has one header row with units, in the system on screen', async () => {
  const calculation = { ...solvedCalculation(example('weirVNotch', 'flow')), unitSystem: 'SI' };
  const rating = buildRating(calculation, 3);
  expect(ratingCsv(rating).split('\n').slice(0, 2)).toEqual([
    'Head H (m),Flow Q (m3/s),Velocity V (m/s)',
    '0.000,0.000,0.000',
  ]);
  await shareRating(calculation, rating);
  expect(device.sharedFiles).toEqual([{ name: 'V-notch-weir-rating.csv', text: ratingCsv(rating) }]);
});

test('it is in the rows’ units', () => {
  const notch = openCalculator('weirVNotch', 'head')
    .press('30 unit 90')
    .solveFor('flow')
    .press('3 unit calc');
  const { headings, point } = buildRating(notch.calculation(), 3);
  expect([headings.slice(0, 2), point]).toEqual([
    ['Head H (in)', 'Flow Q (gpm)'],
    [expect.closeTo(3, 9), expect.closeTo(34.8, 1)],
  ]);
});

test('it starts at the tailwater, and its coefficient follows the head', () => {
  const [choices, inputs] = [{ crest: 'broad' }, { length: 20, head: 1.5, breadth: 1, tailwater: 0.55 }];
  const [first, ...others] = ratingFor({ structureType: 'weirRect', choices, solveFor: 'flow', inputs }).rows;
  expect(first.slice(0, 2).map(Number)).toEqual([0.55, 0]);
  for (const [head, flow] of others)
    expect(Number(flow)).toBeCloseTo(
      byHand('weirRect', 'US', { ...inputs, head: Number(head) }, choices).flow,
      4,
    );
});

test('its file takes a record’s name only while it has that record’s numbers', async () => {
  const pipe = halfFullPipe();
  const share = () => shareRating(pipe.calculation(), buildRating(pipe.calculation(), 3));
  await pipe.save('P-1');
  await share();
  pipe.fill({ diameter: '3 calc' });
  await share();
  expect(device.sharedFiles.map(({ name }) => name)).toEqual(['P-1-rating.csv', 'Circular-pipe-rating.csv']);
});
