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

  test.each(['2 next', '2 unit', '2 unit next', '2 tab'])(
    'after %s, backspace empties the filled row that it landed on',
    (keys) => {
      const pipe = halfFullPipe().at('slope').press(`${keys} <`);
      expect([...pipe.shown('slope', 'n'), pipe.row('n').offer]).toEqual(['2 %', '', 'Use 0.013']);
    },
  );

  test('tapped twice, skips no empty row, though it passes a filled one', () => {
    const pipe = openCalculator('circularPipe').press('1 next nextAgain 2 unit next nextAgain 1');
    expect(pipe.shown('diameter', 'slope')).toEqual(['2 in', '1 ft/ft']);
    expect(halfFullPipe().at('depth').press('next nextAgain').focusedKey()).toBe('slope');
  });

  test('after the last field turns the digit keys off, and leaves backspace to go back', () => {
    const weir = openCalculator('weirCipolletti').press('25 next 6');
    expect(weir.pad().takesDigits).toBe(true);
    expect(weir.press('unit').pad()).toMatchObject({ takesDigits: false, takesBackspace: true });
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
    ['SI', 'slope', '200 one-in', 0.005],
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

  test('of a stand-in are its own, and its variable’s', () => {
    const gutter = openCalculator('gutterUniform').fill({ spread: '3 as-depth' }).at('spread');
    expect(labels(gutter)).toBe('ft spread | in spread | in at curb | ft at curb');
    expect(gutter.press('.2 base-unit').row('spread')).toMatchObject({
      title: 'Depth at curb d',
      text: '0.200',
    });
    expect(gutter.fill({ spread: '8 as-spread' }).row('spread')).toMatchObject({
      title: 'Spread T',
      text: '8.000',
    });
  });

  test('of a row that holds a velocity are still the flow’s', () => {
    const pipe = openCalculator('circularPipe', 'slope').press('2 as-velocity').at('flow');
    expect(labels(pipe)).toBe('cfs | gpm | MGD | ft/s');
    expect(pipe.press('500 unit').shown('flow')).toEqual(['500 gpm']);
  });

  test('light the one that a bare number would be read in', () => {
    const lit = (calculator) =>
      calculator
        .pad()
        .unitKeys.filter(({ isLit }) => isLit)
        .map(({ label }) => label);
    const pipe = openCalculator('circularPipe');
    expect([
      lit(pipe),
      lit(pipe.press('6 unit').at('depth')),
      lit(pipe.press('50 as-depthRatio').at('depth')),
    ]).toEqual([['ft'], ['in'], ['% full']]);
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
    expect(labels(orifice)).toBe('ft head | in head | ft above invert | in above invert');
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
    ['when it is left empty', '<< next', 'in'],
  ])('%s', (name, keys, shown) => expect(pipe().press(keys).shown('depth')).toEqual([shown]));

  test('when it is solved for, and is answered in it', () => {
    const sewer = halfFullPipe().solveFor('depth').press('1.2 mgd').solveFor('flow').press('calc');
    // 11.311 cfs × 0.646317.
    expect(sewer.row('flow')).toMatchObject({ text: '7.311', unit: 'MGD', second: '11.311 cfs' });
    expect(
      sewer.solveFor('slope').press('3 calc').solveFor('depth').fill({ slope: '.08' }).shown('flow', 'slope'),
    ).toEqual(['3 MGD', '0.08 %']);
  });

  test('through a size, and in a failure and its fixes', () => {
    const sized = halfFullPipe()
      .fill({ diameter: '18 unit' })
      .solveFor('diameter')
      .press('5000 unit')
      .act('sizeForFullChosen');
    expect(sized.act('sizeChosen', { diameter: 0.3048 }).shown('diameter')).toEqual(['12 in']);
    const { detail, fixes } = sized.outcome().failure;
    expect([detail, fixes[1].label]).toEqual([
      expect.stringMatching(/ gpm\. .* gpm, .* 0\.938 ft/),
      expect.stringMatching(/ %$/),
    ]);
  });

  test('as 1 in N, which a fix rounds to the steeper side and the toggle makes percent', () => {
    // 300 mm carries 96.70 L/s full at 1 in 100, so 70 L/s needs 1 in 190.8.
    const pipe = openCalculator('circularPipe', 'depth')
      .units('SI')
      .press('70 unit 300 unit 400 one-in .013 calc');
    expect(pipe.outcome().failure.fixes[1].label).toBe('Use a slope of 1 in 190');
    expect([...pipe.units('US').shown('slope'), ...pipe.units('SI').shown('slope')]).toEqual([
      '0.25 %',
      '400 1 in',
    ]);
    expect(pipe.fill({ slope: '0 next' }).row('slope').role).toBe('invalid');
  });

  test('as MGD, which the toggle makes L/s and back', () => {
    const pipe = openCalculator('circularPipe', 'depth').press('1.20 mgd');
    expect([...pipe.units('SI').shown('flow'), ...pipe.units('US').shown('flow')]).toEqual([
      '52.575 L/s',
      '1.20 MGD',
    ]);
  });

  test('for its own variable while a stand-in has the row', () => {
    const gutter = openCalculator('gutterUniform').fill({ spread: '96 unit' }).fill({ spread: '3 as-depth' });
    expect(gutter.fill({ spread: 'clear next' }).row('spread')).toMatchObject({
      title: 'Spread T',
      unit: 'in',
    });
  });

  test('until Clear', () => expect(pipe().act('clearPressed').shown('depth')).toEqual(['ft']));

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
