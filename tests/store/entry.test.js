import fc from 'fast-check';
import { calculatorEvents as events } from '../../src/store/calculatorSlice';
import { textAfterKey, withoutPadding } from '../../src/store/numberEntry';
import { SEEDED } from '../support/arbitraries';
import { halfFullPipe, openCalculator } from '../support/calculator';
import { example, STRUCTURE_TYPES } from '../support/examples';

beforeEach(resetDevice);

describe('number entry', () => {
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
    expect(['2.000', '100.000', '0.010', '1.205', '10'].map(withoutPadding)).toEqual([
      '2',
      '100',
      '0.01',
      '1.205',
      '10',
    ]);
  });
});

describe('focus', () => {
  test('Next skips optional fields and wraps', () => {
    const channel = openCalculator('rectChannel', 'flow');
    const visited = Array.from({ length: 4 }, () => channel.press('next').focusedKey());
    expect(visited).toEqual(['width', 'slope', 'n', 'depth']);
  });

  test('the first key replaces, backspace edits, and clear empties', () => {
    const pipe = openCalculator('circularPipe').press('1.25 next');
    expect(pipe.at('depth').press('<').field('depth').text).toBe('1.2');
    expect(pipe.at('depth').press('7').field('depth').text).toBe('7');
    expect(pipe.press('clear').calculation().inputs).toEqual({});
  });
});

describe('the unit key', () => {
  test.each([
    ['US', 'diameter', '18', 0.4572],
    ['SI', 'diameter', '450', 0.45],
    ['US', 'slope', '.5', 0.005],
    ['US', 'flow', '60', 0.003785411784],
    ['SI', 'flow', '20', 0.02],
  ])('in %s reads a %s of %s', (system, key, digits, value) => {
    const pipe = openCalculator('circularPipe', 'depth').units(system).at(key).press(`${digits} unit`);
    expect(pipe.calculation().inputs[key]).toBeCloseTo(value, 14);
    expect(pipe.focusedKey()).not.toBe(key);
  });

  test('never converts an old value', () => {
    const pipe = openCalculator('circularPipe').press('18 unit').at('depth');
    expect(pipe.pad().isUnitOn).toBe(false);
    expect(pipe.press('unit').field('depth').text).toBe('1.500');
    expect(pipe.press('<').pad().isUnitOn).toBe(false);
    expect(pipe.press('2').units('SI').pad().isUnitOn).toBe(false);
  });

  test('24 in is 2 ft exactly, so that pipe is full', () => {
    const pipe = openCalculator('circularPipe').press('2 next 24 unit 1 unit .013 calc');
    expect(pipe.calculation().result.outputs.depthRatio).toBe(1);
  });

  test('a gutter’s depression gives Sw = Sx + a/W, once Sx and W are known', () => {
    const gutter = openCalculator('gutterComposite', 'spread').at('gutterSlope').press('2');
    expect(gutter.pad().isAliasOn).toBe(false);
    gutter.at('crossSlope').press('2 unit').at('gutterWidth').press('2 next 2 alias');
    expect(gutter.calculation().inputs.gutterSlope).toBeCloseTo(0.02 + 2 / 12 / 2, 14);
    expect(gutter.field('gutterSlope').second).toBe('10.3 %, 2 in depression');
  });

  test('Sw stops following a depression once Sx is the unknown', () => {
    const gutter = openCalculator('gutterComposite', 'spread').press('2 next 2 unit 1 unit 2 next 2 alias');
    gutter.solveFor('crossSlope').at('gutterWidth').press('3');
    expect(gutter.calculation().inputs.gutterSlope).toBeCloseTo(0.02 + 2 / 12 / 2, 14);
  });

  test('a typed depression holds when Sx or W changes, and a typed Sw does too', async () => {
    const gutter = openCalculator('gutterComposite', 'spread').at('crossSlope').press('2 unit');
    const { record } = await gutter.at('gutterWidth').press('2 next 2 alias').save('Gutter');
    gutter.store.dispatch(events.recordOpened(record));
    expect(gutter.at('crossSlope').press('3').field('gutterSlope').role).toBe('required');
    gutter.press('unit').at('gutterWidth').press('1.5 next');
    expect(gutter.calculation().inputs.gutterSlope).toBeCloseTo(0.03 + 2 / 12 / 1.5, 14);
    gutter.press('.1').at('crossSlope').press('2 unit');
    expect(gutter.calculation().inputs.gutterSlope).toBe(0.1);
  });
});

describe('validation', () => {
  test.each([
    ['circularPipe', 'n', '0.0'],
    ['circularPipe', 'slope', '0'],
    ['circularPipe', 'depth', '.'],
    ['weirVNotch', 'angle', '9'],
  ])('%s %s of "%s" is red only once it is left', (structureType, key, text) => {
    const calculator = openCalculator(structureType).at(key).press(text);
    expect(calculator.field(key).role).toBe('required');
    expect(calculator.press('next').field(key).role).toBe('invalid');
  });

  test('text that no further digit can mend is red at once', () => {
    const pipe = openCalculator('circularPipe');
    expect(pipe.at('n').press('.001').field('n').message).toBe('Must be from 0.008 to 0.2.');
    expect(pipe.at('slope').press('2').field('slope').message).toContain('For 2 %, press the % key.');
    expect(pipe.press('next').field('slope').message).toContain('type 2 and press the % key');
  });

  test('a gutter slope of 2 suggests the depression key first, or says what that key needs', () => {
    const gutter = openCalculator('gutterComposite', 'spread').at('gutterSlope').press('2');
    expect(gutter.field('gutterSlope').message).toContain('The depression key needs Sx and W as inputs.');
    gutter.at('crossSlope').press('2 unit').at('gutterWidth').press('2 next 2');
    expect(gutter.field('gutterSlope').message).toMatch(/press the depression key.*press the % key/);
  });

  test('inches in a feet field keep their hint once left, and a near miss gets none', () => {
    const pipe = openCalculator('circularPipe').press('18 next 24 unit');
    expect(pipe.field('depth').message).toContain('For 18 in, type 18 and press the in key.');
    expect(pipe.at('depth').press('30 unit').field('depth').message).not.toContain('key');
  });

  test('a rule between fields holds whichever was edited, in the units on screen', () => {
    const pipe = halfFullPipe().at('diameter').press('.5');
    expect(pipe.field('depth').message).toBe('Must not exceed the diameter, 0.5 ft.');
    expect(pipe.units('SI').field('depth').message).toBe('Must not exceed the diameter, 0.1524 m.');
    expect(pipe.press('calc').calculation().result).toBeNull();
  });

  test('a diameter on its way past the depth does not redden the depth', () => {
    const pipe = openCalculator('circularPipe').press('5 next 1');
    expect(pipe.field('depth').role).toBe('required');
  });
});

describe('the calculation', () => {
  test('a new unknown keeps the inputs and clears the outputs', () => {
    const pipe = halfFullPipe();
    const { inputs } = pipe.calculation();
    pipe.store.dispatch(events.unknownChosen('slope'));
    expect(pipe.calculation()).toMatchObject({ inputs, result: null });
    expect([pipe.focusedKey(), pipe.field('slope').text]).toEqual(['flow', '']);
  });

  test('an old entry that returns in place of the answer is focused and says so, until it is replaced', () => {
    const pipe = halfFullPipe().solveFor('depth').press('5 calc');
    const answer = pipe.field('depth').text;
    expect(pipe.solveFor('slope').field('depth')).toMatchObject({
      text: '1.000',
      isFocused: true,
      message: `This is your earlier entry. The last result was ${answer} ft.`,
    });
    expect(pipe.press('.6').field('depth').message).toBeUndefined();
  });

  test('an edit returns it to draft, and focus alone does not', () => {
    const pipe = halfFullPipe().at('n').press('next');
    expect(pipe.calculation().result.status).toBe('solved');
    expect(pipe.press('1').calculation().result).toBeNull();
  });

  test('depth and percent full clear each other', () => {
    const pipe = openCalculator('circularPipe', 'diameter');
    const shown = () => [pipe.field('depth').text, pipe.field('depthRatio').text];
    expect(shown()).toEqual(['', '100.000']);
    pipe.at('depth').press('1 next');
    expect(shown()).toEqual(['1.000', '']);
    pipe.at('depthRatio').press('80 next');
    expect(shown()).toEqual(['', '80.000']);
  });

  test('each structure keeps its entries, and Clear can be undone', () => {
    const pipe = halfFullPipe();
    const before = pipe.calculation();
    openCalculator('vChannel', 'flow', pipe.store).press('3');
    openCalculator('circularPipe', undefined, pipe.store);
    expect(pipe.calculation()).toEqual(before);
    pipe.store.dispatch(events.clearPressed());
    expect(pipe.calculation().inputs).toEqual({});
    pipe.store.dispatch(events.clearUndone());
    expect(pipe.calculation()).toEqual(before);
  });
});

describe('units', () => {
  test.each(STRUCTURE_TYPES)('%s: toggles and focus change no stored number', (structureType) => {
    const { inputs } = example(structureType, 'flow');
    const step = fc.constantFrom('US', 'SI', 'next', 'unit', 'alias', 'hide', ...Object.keys(inputs));
    fc.assert(
      fc.property(fc.array(step, { maxLength: 25 }), (steps) => {
        const calculator = openCalculator(structureType);
        Object.entries(inputs).forEach(([key, value]) => calculator.at(key).press(String(value)));
        const before = calculator.press('calc').calculation();
        const shown = calculator.fields();
        for (const name of steps) {
          if (name in inputs) calculator.at(name);
          else if (name === 'US' || name === 'SI') calculator.units(name);
          else calculator.press(name);
        }
        expect(before.result.status).toBe('solved');
        expect(calculator.units('US').press('hide').calculation()).toEqual(before);
        expect(calculator.fields()).toEqual(shown);
      }),
      { ...SEEDED, numRuns: 12 },
    );
  });

  test('typed digits show while their system is on screen, and always where there is no unit', () => {
    const pipe = openCalculator('circularPipe').press('1.23456 next 2.50000 next .012345 next');
    const shown = () => ['depth', 'diameter', 'slope'].map((key) => pipe.field(key).text);
    expect(shown()).toEqual(['1.23456', '2.50000', '0.012345']);
    pipe.units('SI');
    expect(shown()).toEqual(['0.376', '0.762', '0.012345']);
  });

  test('a default is that of the system on screen, until Calc freezes it', () => {
    const weir = openCalculator('weirRect').press('2 next 1');
    expect(weir.units('SI').field('coefficient').text).toBe('1.840');
    expect(weir.units('US').press('calc').field('coefficient').text).toBe('3.330');
    // 3.33 × √0.3048.
    expect(weir.units('SI').field('coefficient').text).toBe('1.838');
  });

  test('editing the exponent never changes the C on screen', () => {
    const weir = openCalculator('weirGeneric').press('2 next 4 next 3 next');
    for (const key of ['9', '9', '<', '<', '2', '.', '5']) {
      expect(weir.press(key).field('coefficient').text).toBe('3.000');
    }
    expect(weir.press('calc').field('flow').text).toBe('192.000');
    // 3 / √0.3048.
    expect(weir.units('SI').field('coefficient')).toMatchObject({ text: '5.434', unit: 'm^-0.5/s' });
  });
});
