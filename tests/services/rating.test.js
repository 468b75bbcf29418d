import { buildRating, ratingCsv, shareRating } from '../../src/services/rating';
import { ALL_CALCULATIONS, example } from '../support/examples';
import { byHand } from '../support/handFormulas';
import { solvedCalculation } from '../support/solving';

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
