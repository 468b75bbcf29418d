import { textAfterKey, withoutPadding } from '../../src/store/entry/numberText';
import { halfFullPipe, openCalculator } from '../support/calculator';

beforeEach(resetDevice);

describe('number text', () => {
  test.each([
    ['a digit appends', '1', '2', '12'],
    ['a leading point gains a zero', '', 'point', '0.'],
    ['a doubled point counts once', '1.', 'point', '1.'],
    ['a leading zero gives way', '0', '7', '7'],
    ['zeros after the point stay', '0.0', '0', '0.00'],
    ['a thirteenth digit is ignored', '123456.789012', '3', '123456.789012'],
    ['backspace on nothing is nothing', '', 'backspace', ''],
    ['the sign comes', '2', 'sign', '-2'],
    ['the sign goes', '-2', 'sign', '2'],
  ])('%s', (name, text, key, expected) => expect(textAfterKey(text, key)).toBe(expected));

  test('only zeros that the display added are padding', () => {
    expect(['2.000', '100.000', '0.010', '1.205', '10'].map(withoutPadding).join()).toBe(
      '2,100,0.01,1.205,10',
    );
  });

  test('the first key replaces, backspace edits, and clear empties', () => {
    const pipe = openCalculator('circularPipe').press('1.25 next');
    expect(pipe.at('depth').press('<').row('depth').text).toBe('1.2');
    expect(pipe.at('depth').press('7').row('depth').text).toBe('7');
    expect(pipe.press('clear next').calculation().entries).toEqual({});
  });
});

describe('Next', () => {
  test('skips optional fields, and after the last goes to the first that is empty or red', () => {
    const channel = openCalculator('rectChannel', 'flow');
    const visited = ['2 next', 'next', '5 next', '.013 next'].map((keys) => channel.press(keys).focusedKey());
    expect(visited).toEqual(['width', 'slope', 'n', 'width']);
    expect(channel.press('4').at('n').press('next').focusedKey()).toBe('slope');
  });

  test('does not move again straight after a unit key', () => {
    const orifice = openCalculator('orificeRect').press('6 unit next 12 unit next 3 calc');
    expect(orifice.shown('height', 'width', 'head')).toEqual(['6 in', '12 in', '3.000 ft']);
  });

  test('leaves no field focused when all are ready, and digits then do nothing', () => {
    const weir = openCalculator('weirCipolletti').press('25 next 6 unit 7 next 8 unit');
    expect([weir.focusedKey(), ...weir.shown('length', 'head')]).toEqual([null, '25.000 ft', '6 in']);
  });

  test('is undone by backspace, which goes back to the number just typed', () => {
    const weir = openCalculator('weirCipolletti').press('25 next 6 unit <');
    expect([weir.focusedKey(), ...weir.shown('length', 'head')]).toEqual(['head', '25.000 ft', '6 in']);
    expect(weir.press('< 2 base-unit').shown('length', 'head')).toEqual(['25.000 ft', '2.000 ft']);
  });

  test('onto a filled row leaves backspace to that row', () => {
    expect(halfFullPipe().at('slope').press('2 next <').shown('slope', 'n')).toEqual(['2 %', '0.01']);
  });
});

describe('unit keys', () => {
  const labels = (calculator) =>
    calculator
      .pad()
      .unitKeys.map(({ label }) => label)
      .join(' | ');

  test.each([
    ['US', 'diameter', '18 unit', 0.4572],
    ['SI', 'diameter', '450 unit', 0.45],
    ['US', 'slope', '.5 unit', 0.005],
    ['US', 'flow', '60 unit', 0.003785411784],
    ['US', 'flow', '8.64 mgd', 0.3785411784],
    ['SI', 'flow', '20 unit', 0.02],
  ])('in %s read a %s of %s', (system, key, keys, value) => {
    const pipe = openCalculator('circularPipe', 'depth').units(system).at(key).press(keys);
    expect(pipe.calculation().entries[key].value).toBeCloseTo(value, 14);
    expect(pipe.focusedKey()).not.toBe(key);
  });

  test.each([
    ['circularPipe', 'flow', 'depth', 'ft | in | % full | Full'],
    ['circularPipe', 'slope', 'flow', 'cfs | gpm | MGD | ft/s'],
    ['rectChannel', 'flow', 'depth', 'ft | in'],
    ['gutterComposite', 'flow', 'gutterSlope', 'ft/ft | % | in depression'],
    ['gutterUniform', 'flow', 'spread', 'ft | in | in at curb'],
    ['orificeRect', 'flow', 'head', 'ft | in | ft above invert'],
    ['vChannel', 'flow', 'n', ''],
  ])('of %s, solving %s, for %s are %s', (structureType, solveFor, key, expected) => {
    expect(labels(openCalculator(structureType, solveFor).at(key))).toBe(expected);
  });

  test('never convert an old value', () => {
    const pipe = openCalculator('circularPipe').press('18 unit').at('depth');
    expect(pipe.pad().unitKeys.map(({ isOn }) => isOn)).toEqual([false, false, false, true]);
    expect(pipe.press('base-unit').shown('depth')).toEqual(['18 in']);
  });

  test('make 24 in exactly 2 ft, so that pipe is full', () => {
    const pipe = openCalculator('circularPipe').press('2 next 24 unit 1 unit .013 calc');
    expect(pipe.row('flow').remark).toBe('Flowing full');
  });

  test('of a stand-in are its own, and one back', () => {
    const gutter = openCalculator('gutterUniform').fill({ spread: '3 as-depth' }).at('spread');
    expect(labels(gutter)).toBe('ft spread | ft at curb | in at curb');
    expect(gutter.press('.2 base-unit').row('spread')).toMatchObject({
      title: 'Depth at curb d',
      text: '0.200',
    });
    expect(gutter.fill({ spread: '8 as-spread' }).row('spread')).toMatchObject({
      title: 'Spread T',
      text: '8.000',
    });
  });

  test('offer velocity to only one row', () => {
    const ditch = openCalculator('vChannel', 'slope').press('2 as-velocity 3 as-velocity');
    expect([ditch.pad().unitKeys.map(({ isOn }) => isOn), ditch.shown('depth')]).toEqual([
      [true, true, false],
      ['3 ft'],
    ]);
  });

  test('into a stand-in keep their place once it holds the row', () => {
    const orifice = openCalculator('orificeCircular').press('6 unit 3 as-depth').at('head');
    expect(labels(orifice)).toBe('ft head | in above invert | ft above invert');
  });

  test('are joined by ± only where a value may be below 0', () => {
    const orifice = openCalculator('orificeCircular');
    expect([orifice.pad().isSigned, orifice.at('head').pad().isSigned]).toEqual([false, true]);
    expect(orifice.choose({ opening: 'submerged' }).at('head').pad().isSigned).toBe(false);
  });
});

describe('a row keeps its unit', () => {
  const pipe = () => openCalculator('circularPipe').press('18 unit').at('depth');

  test.each([
    ['for a number typed over it', '6 next', '6 in'],
    ['after backspacing to nothing', '<< 9 next', '9 in'],
    ['until it is left empty', '<< next', 'ft'],
  ])('%s', (name, keys, shown) => expect(pipe().press(keys).shown('depth')).toEqual([shown]));

  test('through Full', () => {
    const full = pipe().press('full');
    expect(full.shown('depth')).toEqual(['Full']);
    expect(full.at('depth').press('9').shown('depth')).toEqual(['9 in']);
  });

  test('but Full over a velocity makes the row a depth again', () => {
    const sewer = openCalculator('circularPipe', 'slope')
      .press('1 next 2 as-velocity')
      .fill({ depth: 'full' });
    expect(sewer.row('depth').title).toBe('Normal depth y');
    expect(sewer.fill({ flow: '2 as-velocity .5' }).shown('flow', 'depth')).toEqual(['2.000 ft/s', '0.5 ft']);
  });

  test('through the toggle, as its counterpart', () => {
    const sewer = openCalculator('circularPipe', 'depth').press('600 unit 18 unit .5 unit');
    expect(sewer.units('SI').shown('flow', 'diameter', 'slope')).toEqual(['37.854 L/s', '457.2 mm', '0.5 %']);
    expect(sewer.units('US').shown('flow', 'diameter', 'slope')).toEqual(['600 gpm', '18 in', '0.5 %']);
  });

  test('and its typed digits, while their system is on screen or there is no unit', () => {
    const typed = openCalculator('circularPipe').press('1.23456 next 2.50000 next .012345 next');
    expect(typed.shown('depth', 'diameter', 'slope')).toEqual(['1.23456 ft', '2.50000 ft', '0.012345 ft/ft']);
    expect(typed.units('SI').shown('depth', 'diameter', 'slope')).toEqual([
      '0.376 m',
      '0.762 m',
      '0.012345 m/m',
    ]);
  });
});

describe('a weir coefficient', () => {
  test('left empty is the default of the system on screen, until Calc freezes it', () => {
    const weir = openCalculator('weirRect').press('2 next 1');
    expect(weir.units('SI').row('coefficient').text).toBe('1.840');
    expect(weir.units('US').press('calc').row('coefficient').text).toBe('3.330');
    // 3.33 × √0.3048.
    expect(weir.units('SI').row('coefficient').text).toBe('1.838');
  });

  test('keeps its number, in the system that it was typed in, whatever the exponent becomes', () => {
    const weir = openCalculator('weirGeneric').press('1 next 1 next 2.5 next').units('SI');
    weir.press('99 << 2.5 calc').units('US');
    expect(weir.shown('flow', 'coefficient')).toEqual(['2.500 cfs', '2.500 ft^-0.5/s']);
  });
});
