// What happens to entries as the unknown or a choice changes, and when a size or a fix is taken.
import { halfFullPipe, openCalculator } from '../support/calculator';

beforeEach(resetDevice);

const depressedGutter = () =>
  openCalculator('gutterComposite', 'spread').press(
    '4 next 2 unit 1.5 unit 2 next 2 as-depression .016 calc',
  );

test('browsing the unknowns changes no entry', () => {
  const gutter = depressedGutter();
  expect(gutter.row('spread').text).toBe('9.808');
  gutter.solveFor('crossSlope').solveFor('spread').fill({ gutterWidth: '3 calc' });
  expect(gutter.row('spread').text).toBe('9.108');
});

test('a depression holds when the cross slope is the unknown, and can be typed first of all', () => {
  expect(depressedGutter().solveFor('crossSlope').press('8 calc').shown('crossSlope')).toEqual(['2.735 %']);
  const empty = openCalculator('gutterComposite').fill({ gutterSlope: '2 as-depression' });
  expect(empty.row('gutterSlope')).toMatchObject({
    title: 'Depression a',
    text: '2',
    unit: 'in',
    role: 'required',
  });
});

test('Calc drops the entry that its answer replaces, and that row then offers the answer', () => {
  const channel = openCalculator('rectChannel').press('2.5 next 6 next .2 unit .015 calc');
  channel.solveFor('depth').press('150 calc').solveFor('width');
  expect(channel.row('depth')).toMatchObject({ text: '', offer: 'Use 3.953 ft', isFocused: true });
  channel.act('offerTaken', 'depth').press('calc');
  expect(channel.calculation().result.outputs.width / 0.3048).toBeCloseTo(6, 7);
});

test('a stand-in that cannot be used is set aside, and returns', () => {
  const pipe = openCalculator('circularPipe', 'slope').press('2 as-velocity full 8 unit .013 calc');
  expect(pipe.row('slope').text).toBe('0.00334');
  expect(pipe.solveFor('depth').row('flow')).toMatchObject({ title: 'Flow Q', text: '' });
  expect(pipe.press('< next').solveFor('slope').shown('flow', 'depth')).toEqual(['2.000 ft/s', 'Full']);
});

test('a choice is an edit, and sets aside what it cannot use', () => {
  const orifice = openCalculator('orificeCircular').press('6 unit .5 as-depth calc');
  expect(orifice.choose({ opening: 'wall' }).row('flow').text).toBe('0.473');
  expect(orifice.choose({ opening: 'horizontal' }).shown('flow', 'head')).toEqual(['cfs', 'ft']);
  expect(orifice.choose({ opening: 'wall' }).row('head')).toMatchObject({
    title: 'Depth above invert d',
    text: '0.500',
  });
});

test('a head below the centre is set aside, and not offered, where the opening is not in a wall', () => {
  const orifice = openCalculator('orificeCircular', 'head').press('.5 next 10 unit calc').solveFor('flow');
  orifice.act('offerTaken', 'head').choose({ opening: 'submerged' });
  expect([orifice.row('head').text, orifice.row('head').offer]).toEqual(['', undefined]);
  expect(orifice.choose({ opening: 'wall' }).press('calc').shown('head', 'flow')).toEqual([
    '-0.022 ft',
    '0.500 cfs',
  ]);
});

test('an edit returns it to draft, and focus alone does not', () => {
  const pipe = halfFullPipe().at('slope').press('next');
  expect(pipe.calculation().result.status).toBe('solved');
  expect(pipe.press('1').calculation().result).toBeNull();
});

test('each structure keeps its entries, and Clear can be undone', () => {
  const pipe = halfFullPipe();
  const before = pipe.rows();
  openCalculator('vChannel', 'flow', pipe.store).press('3');
  expect(openCalculator('circularPipe', undefined, pipe.store).rows()).toEqual(before);
  expect(pipe.act('clearPressed').shown('flow', 'slope')).toEqual(['cfs', 'ft/ft']);
  expect(pipe.act('clearUndone').rows()).toEqual(before);
});

describe('sizing', () => {
  const take = (pipe, id) =>
    pipe.act('sizeChosen', pipe.outcome().solved.sizes.rows.find((row) => row.id === id).values);

  test('a size solves the depth in that pipe, and keeps a percent full for the next', () => {
    const pipe = openCalculator('circularPipe', 'diameter').press('12 next .5 unit .013');
    take(pipe.fill({ depth: '80 as-depthRatio calc' }), '24');
    // 64.6% of 2 ft.
    expect(pipe.shown('depth', 'diameter')).toEqual(['1.292 ft', '2.000 ft']);
    expect(pipe.solveFor('diameter').shown('depth')).toEqual(['80 %']);
  });

  test('a fix is entered in the row’s own unit, and solves', () => {
    const pipe = openCalculator('circularPipe', 'depth').press('12 next 18 unit .005 next .013 calc');
    const [size, slope] = pipe.outcome().failure.fixes;
    pipe.act('fixChosen', slope.values).act('fixChosen', size.values);
    expect([...pipe.shown('diameter', 'slope'), pipe.calculation().result.status]).toEqual([
      '24 in',
      '0.0131 ft/ft',
      'solved',
    ]);
  });

  test('a depth left from another calculation is named, and one tap drops it', () => {
    const pipe = halfFullPipe().solveFor('diameter').press('12 next .5 calc');
    expect(pipe.row('diameter').remark).toContain('Sized for a depth of 1.000 ft');
    expect(pipe.act('sizeForFullChosen').row('diameter')).toMatchObject({
      text: '1.796',
      remark: 'Sized flowing full',
    });
  });
});
