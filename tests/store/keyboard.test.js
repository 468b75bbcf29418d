import { halfFullPipe, openCalculator } from '../support/calculator';

beforeEach(resetDevice);

test.each([
  '3/',
  '1/0',
  '2 6',
  '1,200.5',
  '1,2,3',
  '1.5.2',
  '0.5.013',
  '2yd',
  '1:200',
  'x2',
  'half',
  '2 deep',
  '24 ink',
])('%s is refused, and stays on screen to be mended', (text) => {
  const pipe = halfFullPipe().at('diameter').type(text).press('next calc');
  expect(pipe.row('diameter')).toMatchObject({ text, role: 'invalid' });
  expect(pipe.row('diameter').message).toContain('not a number');
  expect(pipe.calculation().result).toBeNull();
});

test('backspace mends refused text, even after the field was left', () => {
  const pipe = halfFullPipe().at('diameter').type('3/').press('next').at('diameter').press('< calc');
  expect([pipe.row('diameter').text, pipe.calculation().result.status]).toEqual(['3.000', 'solved']);
});

test('refused text in an optional field never falls back to the default', () => {
  const weir = openCalculator('weirRect').press('2 next 1').at('coefficient').type('3//4').press('hide calc');
  expect([weir.row('coefficient').role, weir.calculation().result]).toEqual(['invalid', null]);
});

test('a minus sign is kept, and refused by the range', () => {
  const depth = openCalculator('circularPipe').type('-5').row('depth');
  expect([depth.text, depth.message]).toEqual(['-5', expect.stringContaining('more than 0')]);
});

test.each([
  ['1,5', '1.500'],
  [',013', '0.013'],
  ['0,125', '0.125'],
  ['1,2500', '1.2500'],
  ['2 ', '2.000'],
  [' 2', '2.000'],
  ['1/2', '0.500'],
  ['2 1/2', '2.500'],
  ['2-1/2', '2.500'],
  ['1e-3', '0.001'],
  ['1\'6"', '1.500'],
  ['1 ft 6 in', '1.500'],
  ['1\'-4 1/2"', '1.375'],
  ['2 ft 6', '2.500'],
  ['2 ft', '2.000'],
  ["2'", '2.000'],
])('"%s" is %s', (text, shown) => {
  expect(openCalculator('circularPipe').type(text).press('next').row('depth').text).toBe(shown);
});

test('a minus sign covers both the feet and the inches', () => {
  const orifice = openCalculator('orificeCircular').at('head').act('textPasted', '-1\'6"');
  expect(orifice.calculation().entries.head.value).toBeCloseTo(-0.4572, 9);
});

test('a comma that could be a thousands mark is asked about', () => {
  const pipe = openCalculator('circularPipe', 'depth').type('1,200');
  expect(pipe.row('flow').message).toBe('This could mean 1200 or 1.200. Type the one you mean.');
});

test.each([
  ['US', 'diameter', '24in', 0.6096],
  ['US', 'diameter', '24"', 0.6096],
  ['US', 'slope', '0.5 %', 0.005],
  ['SI', 'diameter', '450 MM', 0.45],
  ['SI', 'flow', '2,5l/s', 0.0025],
])('in %s, a %s of %s presses the unit key', (system, key, text, value) => {
  const pipe = openCalculator('circularPipe', 'depth').units(system).at(key).type(text.slice(0, -1));
  expect(pipe.row(key).message ?? '').not.toContain('not a number');
  expect(pipe.type(text.at(-1)).calculation().entries[key].value).toBe(value);
  expect(pipe.focusedKey()).not.toBe(key);
});

test('a field’s own unit may be typed, and m may go on to be mm', () => {
  const pipe = openCalculator('circularPipe', 'diameter').units('SI');
  expect(pipe.type('2 m3/s').at('depth').type('5m').calculation().entries).toMatchObject({
    flow: { value: 2 },
    depth: { value: 5 },
  });
  expect(pipe.type('m').shown('depth')).toEqual(['5 mm']);
});

test('a stand-in’s unit may be typed, and F is Full', () => {
  const pipe = openCalculator('circularPipe', 'slope').type('2ft/s80%');
  expect(pipe.shown('flow', 'depth')).toEqual(['2.000 ft/s', '80 %']);
  expect(pipe.at('depth').type('f').shown('depth')).toEqual(['Full']);
});

test('"6 inches" leaves the next field alone', () => {
  expect(halfFullPipe().at('depth').type('6 inches').press('enter').shown('depth', 'diameter')).toEqual([
    '6 in',
    '2.000 ft',
  ]);
});

test('D is the depression key', () => {
  const gutter = openCalculator('gutterComposite').type('2%1%9').press('next').type('2').press('next');
  expect(gutter.type('2d').press('next').focusedKey()).toBe('n');
  expect(gutter.row('gutterSlope')).toMatchObject({ title: 'Depression a', text: '2', unit: 'in' });
});

test.each(['12in', '12u'])('Tab after %s skips no field', (text) => {
  const pipe = openCalculator('circularPipe').type(text).press('next');
  expect([pipe.focusedKey(), pipe.press('next').focusedKey()]).toEqual(['diameter', 'slope']);
});

test('a unit with no digits never converts an old value', () => {
  expect(halfFullPipe().at('slope').type('%').row('slope')).toMatchObject({ text: '%', role: 'invalid' });
});

describe.each([
  ['typed', (calculator, text) => calculator.type(text).press('hide')],
  ['pasted', (calculator, text) => calculator.act('textPasted', ` ${text}\n`)],
])('%s as plans print it', (how, give) => {
  const ditch = () => openCalculator('trapChannel').press('9 unit').fill({ slope: '1 unit' });

  test.each([
    ['depth', '1\'6"', '18 in', 0.4572],
    ['depth', '1′ 6″', '18 in', 0.4572],
    ['depth', '2 1/2', '2.5 in', 0.0635],
    ['depth', '2½', '2.5 in', 0.0635],
    ['depth', '1/2 ft', '0.500 ft', 0.1524],
    ['depth', '24 inches', '24 in', 0.6096],
    ['width', '1/3', '0.333333 ft', 0.1016],
    ['slope', '1:200', '0.5 %', 0.005],
    ['slope', '1 in 200', '0.5 %', 0.005],
    ['slope', '1/2', '0.5 %', 0.005],
    ['leftSlope', '3:1', '3.000 H : 1V', 3],
    ['leftSlope', '3H:1V', '3.000 H : 1V', 3],
    ['leftSlope', '1V:3H', '3.000 H : 1V', 3],
    ['leftSlope', '1.5 : 1', '1.500 H : 1V', 1.5],
  ])('a %s of %s is %s', (key, text, shown, value) => {
    const calculator = give(ditch().at(key), text);
    expect([...calculator.shown(key), calculator.calculation().entries[key].value]).toEqual([
      shown,
      expect.closeTo(value, 12),
    ]);
    expect(calculator.rows().filter(({ role }) => role === 'invalid')).toEqual([]);
  });

  test('a bare 1:3 is refused, with the reason', () => {
    expect(give(ditch().at('leftSlope'), '1:3').row('leftSlope').message).toBe(
      'This could mean 1H:3V or 1V:3H. Type the one you mean.',
    );
  });

  test.each(['half', 'five', 'fully'])('%s is not Full', (text) => {
    const pipe = give(halfFullPipe().at('depth'), text);
    expect([pipe.row('depth').role, ...pipe.shown('depth', 'diameter')]).toEqual([
      'invalid',
      text,
      '2.000 ft',
    ]);
  });

  test.each([
    ['full', 'Full'],
    ['80% full', '80 %'],
  ])('%s is %s, and leaves the next row alone', (text, shown) => {
    expect(give(halfFullPipe().at('depth'), text).shown('depth', 'diameter')).toEqual([shown, '2.000 ft']);
  });
});

test.each(['1\t1/2', '1234567890123456789012345678'])('pasted %j is red, and not cut to a number', (text) => {
  expect(halfFullPipe().at('diameter').act('textPasted', text).row('diameter').message).toContain(
    'not a number',
  );
});

test.each([
  ['depth', '1\'6"'],
  ['depth', '1 1/2'],
  ['slope', '1e-3'],
  ['slope', '1:200'],
  ['leftSlope', '1V:3H'],
])('a %s on its way to %s is never red', (key, text) => {
  const ditch = openCalculator('trapChannel').at(key);
  expect([...text].map((character) => ditch.type(character).row(key).role)).not.toContain('invalid');
});

test('Tab runs off either end of the fields, even with some empty', () => {
  const weir = openCalculator('weirCipolletti');
  expect([weir.press('tab').focusedKey(), weir.press('tab').focusedKey()]).toEqual(['head', null]);
  expect(weir.at('length').press('backTab').focusedKey()).toBeNull();
});

test('a unit of the other system is refused, and says so', () => {
  expect(halfFullPipe().at('diameter').type('450mm').press('next').row('diameter').message).toMatch(
    /^That unit is SI/,
  );
});
