// The line under the rows: details and limits.
import { halfFullPipe, openCalculator, restart } from '../support/calculator';

beforeEach(resetDevice);

const keysOf = (calculator) => calculator.rows().map(({ key }) => key);
const waiting = (calculator) => calculator.extras().details.map(({ key }) => key);
const verdictOf = (calculator) => calculator.outcome().solved.verdict?.text;

describe('a detail', () => {
  const weir = () => openCalculator('weirRect').press('4 next 1 calc');

  test('has a row while it has the focus or a value, and Next passes it by', () => {
    const calculator = weir().act('detailOpened', 'tailwater');
    expect([calculator.focusedKey(), waiting(calculator)]).toEqual(['tailwater', ['crestHeight']]);
    expect(keysOf(calculator.press('next'))).not.toContain('tailwater');
    expect(calculator.act('detailOpened', 'tailwater').press('.5 calc').shown('flow', 'tailwater')).toEqual([
      '11.261 cfs',
      '0.500 ft',
    ]);
    expect(calculator.at('head').press('next').focusedKey()).toBeNull();
  });

  test('is red with its cause', () => {
    expect(weir().fill({ tailwater: '1 next' }).row('tailwater').message).toMatch(
      /^Must be less than the head, 1 ft/,
    );
  });

  test('that takes the coefficient’s row changes nothing if it is left empty', () => {
    const calculator = weir().fill({ coefficient: '3.1 calc' });
    const before = calculator.calculation();
    expect(calculator.act('detailOpened', 'crestHeight').row('coefficient')).toMatchObject({
      title: 'Crest height Hc',
      text: '',
      unit: 'ft',
    });
    expect(calculator.press('hide').calculation()).toEqual(before);
    // (3.27 + 0.4 × 1/2) × 4.
    expect(calculator.act('detailOpened', 'crestHeight').press('2 calc').shown('flow')).toEqual([
      '13.880 cfs',
    ]);
  });

  test('that takes the coefficient’s row undoes nothing else, and hides no red', () => {
    const hinted = openCalculator('weirRect').press('4 next 9 next').act('detailOpened', 'crestHeight');
    expect(hinted.act('hintTaken', 'head').press('calc').shown('head', 'flow')).toEqual([
      '9 in',
      '8.652 cfs',
    ]);
    const red = weir().fill({ coefficient: 0 }).act('detailOpened', 'crestHeight');
    expect([red.status().text, red.press('calc').calculation().result]).toEqual([
      'Type the crest height',
      null,
    ]);
  });

  test('of the other crest is set aside, and so are the contractions', () => {
    const calculator = weir().choose({ contractions: 'two' }).act('detailOpened', 'crestHeight').press('2');
    expect(calculator.choose({ crest: 'broad' }).press('calc').shown('flow')).toEqual(['10.520 cfs']);
    // 3.47 × (4 − 0.2).
    expect(calculator.choose({ crest: 'sharp' }).press('calc').shown('flow')).toEqual(['13.186 cfs']);
  });

  test('of a crown has the spread’s row say what it is', () => {
    const gutter = openCalculator('gutterUniform', 'spread')
      .press('22.742 next 2 unit 1 unit .016')
      .fill({ crown: '12 calc' });
    expect(gutter.row('spread')).toMatchObject({ text: '25.000', remark: 'As if there were no crown' });
  });
});

describe('limits', () => {
  const storm = () =>
    openCalculator('circularPipe', 'diameter')
      .press('12 next .5 unit .013')
      .act('limitsOpened')
      .press('18 unit 80 next 3 next next 15');

  test('are run through by Next, and fold on Calc', () => {
    const pipe = storm();
    expect(keysOf(pipe)).toHaveLength(10);
    expect(keysOf(pipe.press('calc'))).toHaveLength(5);
    expect(pipe.extras().limits).toBe(
      'at least 18 in diameter, at most 80 % full, at least 3 ft/s full, at most 15 ft/s',
    );
    expect(pipe.at('n').press('next').focusedKey()).toBeNull();
  });

  test('outlive Clear and a restart, with their units, and belong to one structure', async () => {
    const pipe = storm().act('clearPressed');
    expect(pipe.extras().limits).toMatch(/^at least 18 in diameter, /);
    const store = await restart(pipe);
    expect(openCalculator('ellipticalPipe', undefined, store).extras().limits).toBe('');
    const later = openCalculator('circularPipe', undefined, store).press('1 next 2 unit .013 calc');
    expect(verdictOf(later)).toMatch(/^18 in diameter \(at least 18\), /);
  });

  test('can be removed, and that undone', () => {
    const pipe = storm().act('limitsCleared');
    expect([pipe.extras().limits, ...pipe.shown('flow')]).toEqual(['', '12.000 cfs']);
    expect(pipe.act('clearUndone').extras().limits).toContain('18 in');
  });

  test('are red when the least velocity is above the greatest, and then cannot be folded away', () => {
    const pipe = storm().fill({ minVelocity: 16 }).act('limitsFolded');
    expect(pipe.row('minVelocity')).toMatchObject({
      role: 'invalid',
      isFocused: true,
      message: expect.stringContaining('15 ft/s'),
    });
  });

  test('name the way to size again without a depth', () => {
    const pipe = halfFullPipe().solveFor('diameter').press('12').fill({ maxDepthRatio: '80 calc' });
    expect(pipe.extras().resize).toBe('Size at the limit');
    expect(pipe.act('sizeForFullChosen').row('depth').placeholder).toBe('at the limit');
  });
});

describe('a percent full that sized a pipe', () => {
  const sewer = () =>
    openCalculator('circularPipe', 'diameter')
      .press('1.2 mgd .4 unit .013')
      .fill({ depth: '50 as-depthRatio calc' })
      .act('sizeChosen', { diameter: 0.381 });

  test('goes on judging it through any number of Calcs', () => {
    const pipe = sewer().press('calc');
    expect(verdictOf(pipe)).toBe('47.3 % full (sized for 50)');
    expect(verdictOf(pipe.fill({ diameter: '12 unit calc calc' }))).toBe(
      'Misses: 69.2 % full (sized for 50)',
    );
    expect(pipe.solveFor('diameter').shown('depth')).toEqual(['50 %']);
  });

  test('is dropped by Clear', () => {
    expect(verdictOf(sewer().act('clearPressed').press('1.2 mgd 12 unit .4 unit .013 calc'))).toBeUndefined();
  });

  test('is not one that only gave a flow', () => {
    const pipe = halfFullPipe().fill({ depth: '50 as-depthRatio calc' }).solveFor('depth').press('15 calc');
    expect(verdictOf(pipe)).toBeUndefined();
  });
});
