// A row remembers its value in the previous result.
import { halfFullPipe, openCalculator } from '../support/calculator';

beforeEach(resetDevice);

const wasOf = (calculator) =>
  Object.fromEntries(
    calculator
      .rows()
      .filter(({ was }) => was)
      .map(({ key, was }) => [key, was]),
  );

test('a row that differs says what it was, beside the new result and until the next edit', () => {
  const pipe = halfFullPipe().fill({ depth: '12 unit', slope: '4 next' });
  expect(wasOf(pipe)).toEqual({ slope: 'was 1 %' });
  expect(wasOf(pipe.press('calc calc'))).toEqual({ flow: 'was 11.311 cfs', slope: 'was 1 %' });
  expect(wasOf(pipe.fill({ depth: '9 next' }))).toEqual({ depth: 'was 12 in' });
});

describe('an empty row offers it', () => {
  test('whether it was given or solved', () => {
    const pipe = halfFullPipe().fill({ diameter: 'clear next' }).solveFor('slope');
    expect(['flow', 'diameter'].map((key) => pipe.row(key).offer)).toEqual([
      'Use 11.311 cfs',
      'Use 2.000 ft',
    ]);
  });

  test('but not from a result before the previous one', () => {
    const pipe = halfFullPipe().solveFor('depth').press('5 calc').fill({ flow: '99 calc' }).solveFor('flow');
    expect(pipe.row('depth')).toMatchObject({ text: '', offer: undefined });
  });

  test('but not if the row would refuse it', () => {
    const pipe = halfFullPipe().solveFor('depth').press('11.3 calc').solveFor('flow');
    expect([pipe.row('depth').offer, pipe.fill({ diameter: '.5 next' }).row('depth').offer]).toEqual([
      'Use 0.999 ft',
      undefined,
    ]);
  });

  test('and a grey row only what was solved for it', () => {
    const given = halfFullPipe().solveFor('diameter').fill({ depth: 'clear next' });
    const solved = halfFullPipe().solveFor('depth').press('11.3 calc').solveFor('diameter');
    expect([given, solved].map((pipe) => pipe.row('depth').offer)).toEqual([undefined, 'Use 0.999 ft']);
    expect(solved.press('calc').row('depth').offer).toBeUndefined();
  });

  test('until Clear', () => {
    expect(
      halfFullPipe()
        .act('clearPressed')
        .rows()
        .filter(({ offer }) => offer),
    ).toEqual([]);
  });
});

describe('a bare number that another unit would bring nearer to it', () => {
  const hintAfter = (system, key, first, second) => {
    const pipe = openCalculator('circularPipe', 'slope')
      .units(system)
      .fill({ flow: 1, depth: 0.2, diameter: 2, n: 0.013 });
    return pipe
      .fill({ [key]: `${first} calc` })
      .fill({ [key]: `${second} next` })
      .row(key).hint;
  };

  test.each([
    ['US', 'depth', '12 unit', '2', 'Use 2 ft'],
    ['US', 'diameter', '18 unit', '3', 'Use 3 ft'],
    ['SI', 'flow', '124 unit', '1.2', 'Use 1.2 m³/s'],
    ['US', 'flow', '500 unit', '18', 'Use 18 cfs'],
    ['US', 'diameter', '18 unit', '21', undefined],
    ['US', 'depth', '12 unit', '2 unit', undefined],
    ['US', 'flow', '3 base-unit', '2', undefined],
  ])('in %s, a %s of %s and then %s: %s', (system, key, first, second, hint) => {
    expect(hintAfter(system, key, first, second)).toBe(hint);
  });

  test('keeps its hint through Calc', () => {
    expect(halfFullPipe().fill({ depth: '12 unit calc' }).fill({ depth: '2 calc' }).row('depth').hint).toBe(
      'Use 2 ft',
    );
  });
});
