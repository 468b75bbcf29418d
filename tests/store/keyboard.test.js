import fc from 'fast-check';
import { structureOf } from '../../src/hydraulics';
import { SEEDED } from '../support/arbitraries';
import { halfFullPipe, openCalculator } from '../support/calculator';
import { example, STRUCTURE_TYPES } from '../support/examples';

beforeEach(resetDevice);

test.each([
  '3/4',
  "2'6",
  '2\'6"',
  '5e-4',
  '1 1/2',
  '2 6',
  '1,200.5',
  '1,2,3',
  '1.5.2',
  '0.5.013',
  '2yd',
  '2 ft 6',
])('%s is refused, and stays on screen to be mended', (text) => {
  const pipe = halfFullPipe().at('diameter').type(text).press('next calc');
  expect(pipe.field('diameter')).toMatchObject({ text, role: 'invalid', second: '' });
  expect(pipe.field('diameter').message).toContain('not a plain number');
  expect(pipe.calculation().result).toBeNull();
});

test('backspace mends refused text, even after the field was left', () => {
  const pipe = halfFullPipe().at('diameter').type('3/').press('next').at('diameter').press('< calc');
  expect([pipe.field('diameter').text, pipe.calculation().result.status]).toEqual(['3.000', 'solved']);
});

test('refused text in an optional field never falls back to the default', () => {
  const weir = openCalculator('weirRect').press('2 next 1').at('coefficient').type('3/4').press('hide calc');
  expect([weir.field('coefficient').role, weir.calculation().result]).toEqual(['invalid', null]);
});

test('a minus sign is kept, and refused by the range', () => {
  const depth = openCalculator('circularPipe').type('-5').field('depth');
  expect([depth.text, depth.message]).toEqual(['-5', expect.stringContaining('more than 0')]);
});

test.each([
  ['1,5', '1.500'],
  [',013', '0.013'],
  ['0,125', '0.125'],
  ['1,2500', '1.2500'],
  ['2 ', '2.000'],
  [' x2', '2.000'],
  ['2 ft', '2.000'],
  ["2'", '2.000'],
])('"%s" is %s', (text, shown) => {
  expect(openCalculator('circularPipe').type(text).press('next').field('depth').text).toBe(shown);
});

test('a comma that could be a thousands mark is asked about', () => {
  const pipe = openCalculator('circularPipe', 'depth').type('1,200');
  expect(pipe.field('flow').message).toBe('This could mean 1200 or 1.200. Type the one you mean.');
});

test.each([
  ['US', 'diameter', '24in', 0.6096],
  ['US', 'diameter', '24"', 0.6096],
  ['US', 'slope', '0.5 %', 0.005],
  ['SI', 'diameter', '450 MM', 0.45],
  ['SI', 'flow', '2,5l/s', 0.0025],
])('in %s, a %s of %s presses the unit key', (system, key, text, value) => {
  const pipe = openCalculator('circularPipe', 'depth').units(system).at(key).type(text.slice(0, -1));
  expect(pipe.field(key).message ?? '').not.toContain('plain number');
  expect(pipe.type(text.at(-1)).calculation().inputs).toEqual({ [key]: value });
  expect(pipe.focusedKey()).not.toBe(key);
});

test('a field’s own unit may be typed, and m may go on to be mm', () => {
  const pipe = openCalculator('circularPipe', 'diameter').units('SI');
  pipe.type('2 m3/s').at('depthRatio').type('80%').press('next');
  expect(pipe.calculation().inputs).toEqual({ flow: 2, depthRatio: 0.8 });
  expect(pipe.at('depth').type('5m').calculation().inputs.depth).toBe(5);
  expect(pipe.type('m').calculation().inputs.depth).toBe(0.005);
});

test.each(['6 in.', '6in, ', '6 inches'])('"%s" leaves the next field alone', (text) => {
  const pipe = halfFullPipe().at('depth').type(text).press('enter');
  expect([pipe.field('depth').text, pipe.field('diameter').text]).toEqual(['0.500', '2.000']);
});

test('D is the depression key', () => {
  const gutter = openCalculator('gutterComposite').type('2%1%9').press('next').type('2').press('next');
  expect(gutter.type('2d').press('next').focusedKey()).toBe('n');
  expect(gutter.field('gutterSlope').second).toContain('2 in depression');
});

test.each(['12in', '12u'])('Tab after %s skips no field', (text) => {
  const pipe = openCalculator('circularPipe').type(text).press('next');
  expect([pipe.focusedKey(), pipe.press('next').focusedKey()]).toEqual(['diameter', 'slope']);
});

test('a spelled unit never converts an old value', () => {
  const pipe = halfFullPipe().at('slope').type('%');
  expect(pipe.calculation().result.status).toBe('solved');
  expect(pipe.press('<').type('%').field('slope').role).toBe('invalid');
});

test.each(STRUCTURE_TYPES)(
  '%s: after any keys, Calc either solves or some field says why not',
  (structureType) => {
    const step = fc.oneof(
      fc.constantFrom(...'0125.,-/ %ud', 'in', 'm').map((text) => (calculator) => calculator.type(text)),
      fc
        .constantFrom('next', '<', 'unit', 'down', 'enter')
        .map((key) => (calculator) => calculator.press(key)),
      fc
        .constantFrom(...Object.keys(structureOf(structureType).unknowns))
        .map((key) => (calculator) => calculator.solveFor(key)),
    );
    fc.assert(
      fc.property(fc.array(step, { minLength: 10, maxLength: 30 }), (steps) => {
        const calculator = openCalculator(structureType);
        Object.entries(example(structureType, 'flow').inputs).forEach(([key, value]) =>
          calculator.at(key).press(String(value)),
        );
        for (const take of steps)
          expect(JSON.stringify(take(calculator).fields())).not.toMatch(/NaN|Infinity|undefined/);
        const isBlocked = calculator
          .press('hide calc')
          .fields()
          .some(({ role, text }) => role === 'invalid' || (role === 'required' && !text));
        expect(calculator.calculation().result === null).toBe(isBlocked);
      }),
      { ...SEEDED, numRuns: 15 },
    );
  },
);
