// Red fields, hints and the status line.
import { planOf } from '../../src/hydraulics';
import designCases from '../fixtures/design-cases.json';
import detailCases from '../fixtures/detail-cases.json';
import publishedCases from '../fixtures/published-cases.json';
import { halfFullPipe, openCalculator } from '../support/calculator';
import { ALL_CALCULATIONS } from '../support/examples';

beforeEach(resetDevice);

describe('red', () => {
  test.each([
    ['circularPipe', 'n', '0.0'],
    ['circularPipe', 'slope', '0'],
    ['circularPipe', 'slope', '2'],
    ['circularPipe', 'depth', '.'],
    ['weirVNotch', 'angle', '12'],
    ['orificeRect', 'head', '-'],
  ])('waits until a %s %s of "%s" is left', (structureType, key, text) => {
    const calculator = openCalculator(structureType).at(key).press(text);
    expect(calculator.row(key).role).toBe('required');
    expect(calculator.press('next').row(key).role).toBe('invalid');
  });

  test.each([
    ['circularPipe', 'n', '.001', 'Must be from 0.008 to 0.2.'],
    ['weirVNotch', 'angle', '15', 'Must be from 20 deg to 120 deg.'],
    ['vChannel', 'depth', '999999', 'Too large for any real structure.'],
  ])('comes at once for a %s %s of %s, which no key can mend', (structureType, key, text, message) => {
    expect(openCalculator(structureType).at(key).press(text).row(key).message).toBe(message);
  });

  test('waits for a depth on its way to inches, and for a diameter on its way past the depth', () => {
    expect(halfFullPipe().at('depth').press('18').row('depth').role).toBe('required');
    expect(openCalculator('circularPipe').press('5 next 1').row('depth').role).toBe('required');
  });

  test('for a rule between fields holds whichever was edited, in the units on screen', () => {
    const pipe = halfFullPipe().at('diameter').press('.5');
    expect(pipe.row('depth').message).toBe('Must not exceed the diameter, 0.5 ft.');
    expect(pipe.units('SI').row('depth').message).toBe('Must not exceed the diameter, 0.1524 m.');
    expect(pipe.press('calc').calculation().result).toBeNull();
  });

  test('for a trapezoid with no width points to the V', () => {
    expect(openCalculator('trapChannel').fill({ width: '0 next' }).row('width').message).toContain(
      'V-shaped channel',
    );
  });
});

describe('a hint', () => {
  test.each([
    ['US', 'circularPipe', 'diameter', '24', '24 in'],
    ['US', 'circularPipe', 'diameter', '12', '12 in'],
    ['US', 'circularPipe', 'diameter', '96', '96 in'],
    ['SI', 'circularPipe', 'diameter', '600', '600 mm'],
    ['US', 'circularPipe', 'slope', '.2', '0.2 %'],
    ['US', 'circularPipe', 'slope', '2', '2 %'],
    ['US', 'circularPipe', 'n', '.13', '0.013'],
    ['US', 'circularPipe', 'depth', '.8 as-depthRatio', '80 % full'],
    ['US', 'ellipticalPipe', 'span', '30', '30 in'],
    ['US', 'vChannel', 'leftSlope', '.25', '4'],
    ['US', 'gutterComposite', 'gutterWidth', '24', '24 in'],
    ['US', 'gutterComposite', 'gutterSlope', '2', '2 in depression'],
    ['US', 'gutterComposite', 'gutterSlope', '8.33', '8.33 %'],
    ['US', 'gutterUniform', 'crossSlope', '1', '1 %'],
    // 3.33 × √0.3048, 1.84 / √0.3048, and 0.62 × (2/3) × √(2 × 32.174).
    ['SI', 'weirRect', 'coefficient', '3.33', '1.84'],
    ['US', 'weirRect', 'coefficient', '1.84', '3.33'],
    ['US', 'weirRect', 'coefficient', '.62', '3.32'],
    // 2.5 / ((8/15) × √(2 × 32.174)).
    ['US', 'weirVNotch', 'coefficient', '2.5', '0.584'],
    // HEC-22's: 0.41 × √(2 × 32.174), and 0.31 × 15/8.
    ['US', 'weirRect', 'coefficient', '.41', '3.29'],
    ['SI', 'weirRect', 'coefficient', '.41', '1.82'],
    ['US', 'weirVNotch', 'coefficient', '.31', '0.581'],
    ['US', 'weirRect', 'coefficient', '33.3', '3.33'],
    ['US', 'weirRect', 'coefficient', '.333', '3.33'],
    ['US', 'weirVNotch', 'head', '4 base-unit', '4 in'],
    ['US', 'circularPipe', 'minDiameter', '18', '18 in'],
    ['US', 'circularPipe', 'maxDepthRatio', '.8', '80 %'],
    ['US', 'gutterUniform', 'maxDepth', '6', '6 in'],
    ['US', 'gutterUniform', 'crossSlope', '.2', '0.2 %'],
    ['SI', 'weirVNotch', 'head', '102', '102 mm'],
    ['US', 'orificeCircular', 'diameter', '6', '6 in'],
    ['US', 'orificeCircular', 'coefficient', '61', '0.61'],
    ['US', 'orificeGeneric', 'area', '28', '28 in²'],
  ])('in %s, for a %s %s of %s, offers %s', (system, structureType, key, keys, meant) => {
    const calculator = openCalculator(structureType).units(system).at(key).press(`${keys} next`);
    expect(calculator.row(key).hint).toBe(`Use ${meant}`);
    expect(calculator.act('hintTaken', key).row(key)).toMatchObject({ hint: undefined, message: undefined });
    expect(Number(calculator.row(key).text)).toBe(parseFloat(meant));
  });

  test('meets a ratio typed over a row that shows %', () => {
    expect(halfFullPipe().fill({ slope: '.005 next' }).row('slope')).toMatchObject({
      hintLead: '0.005 %.',
      hint: 'Use 0.005 ft/ft',
    });
  });

  test('waits until the field is left, and never blocks Calc', () => {
    const pipe = halfFullPipe().fill({ diameter: 24 });
    expect(pipe.row('diameter').hint).toBeUndefined();
    expect([pipe.press('calc').calculation().result.status, pipe.row('diameter').hint]).toEqual([
      'solved',
      'Use 24 in',
    ]);
  });

  test('goes to the odd row of two that disagree, or else to the refused one', () => {
    const hinted = (calculator) =>
      calculator
        .rows()
        .filter(({ hint }) => hint)
        .map(({ key }) => key);
    expect(hinted(openCalculator('gutterComposite').fill({ spread: 8, gutterWidth: '24 next' }))).toEqual([
      'gutterWidth',
    ]);
    expect(hinted(halfFullPipe().fill({ depth: '6 next' }))).toEqual(['depth']);
  });

  test('is repeated by the status line after Calc', () => {
    expect(halfFullPipe().fill({ n: '.13 calc' }).status()).toMatchObject({
      fieldKey: 'n',
      text: 'Check Manning’s n: it may be a slip',
    });
  });

  test('makes the preview a caution', () => {
    expect(halfFullPipe().fill({ diameter: '24 next' }).status()).toMatchObject({
      tone: 'caution',
      text: expect.stringMatching(/^Check the diameter\. Preview: Q = /),
    });
  });

  test('outlasts the toggle, and can be taken after it', () => {
    const pipe = halfFullPipe().fill({ diameter: '24 next' }).units('SI');
    expect(pipe.row('diameter').hint).toBe('Use 24 in');
    expect(pipe.act('hintTaken', 'diameter').shown('diameter')).toEqual(['609.6 mm']);
  });

  test('reads a coefficient by its crest and its angle', () => {
    // 0.33 × √(2 × 32.174), and 1.43 / ((8/15) × √(2 × 32.174) × tan 30°).
    const broad = openCalculator('weirRect').choose({ crest: 'broad' }).fill({ coefficient: '.33 next' });
    const notch = openCalculator('weirVNotch').fill({ angle: 60, coefficient: '1.43 next' });
    expect([broad, notch].map((weir) => weir.row('coefficient').hint)).toEqual(['Use 2.65', 'Use 0.579']);
  });

  test('reads 200 as 1 in 200', () => {
    expect(halfFullPipe().units('SI').fill({ slope: '200 next' }).row('slope').hint).toBe('Use 1 in 200');
  });

  test('is given for under 3% of the published cases', () => {
    const cases = [...publishedCases, ...designCases, ...detailCases];
    const hinted = cases.filter(({ structureType, choices = {}, solveFor, unitSystem, inputs }) => {
      const calculator = openCalculator(structureType, solveFor).units(unitSystem).choose(choices);
      for (const [key, value] of Object.entries(inputs)) {
        const { key: row } = planOf(calculator.calculation()).inputFields.find(
          ({ quantities }) =>
            quantities.some((quantity) => quantity.key === key) &&
            !calculator.calculation().entries[quantities[0].key],
        );
        const isCurbDepth = structureType.startsWith('gutter') && key === 'depth';
        const digits = Number((value * (/ratio/i.test(key) ? 100 : 1)).toPrecision(6));
        if (isCurbDepth) calculator.fill({ [row]: '1 as-depth' }).fill({ [row]: `${digits} base-unit` });
        else calculator.fill({ [row]: `${digits} ${row === key ? 'next' : `as-${key}`}` });
      }
      expect(calculator.press('calc').calculation().result.status).toBe('solved');
      return calculator.status().text !== '';
    });
    expect(hinted.map(({ id }) => id).slice(Math.floor(0.03 * cases.length))).toEqual([]);
  });

  test('is not given for a gutter’s 40 cfs', () => {
    expect(openCalculator('gutterUniform', 'spread').press('40 next').row('flow').hint).toBeUndefined();
  });

  test.each(ALL_CALCULATIONS)(
    'is not given for an ordinary $structureType $solveFor',
    ({ structureType, solveFor, inputs }) => {
      const rows = openCalculator(structureType, solveFor).fill(inputs).press('calc').rows();
      expect(rows.filter(({ hint }) => hint)).toEqual([]);
    },
  );
});

describe('the status line', () => {
  test('previews the answer, and fills no output', () => {
    const pipe = openCalculator('circularPipe', 'diameter').press('12 next .5 unit .013');
    expect(pipe.status().text).toBe('Preview: D = 1.796 ft, 21.5 in');
    expect([pipe.calculation().result, pipe.row('diameter').text, pipe.outcome()]).toEqual([null, '', {}]);
  });

  test('previews a failure', () => {
    const pipe = openCalculator('circularPipe', 'depth').press('12 next 1 next .5 unit .013');
    expect(pipe.status().text).toBe('Preview: Flow exceeds capacity for this section');
  });

  test('says why Calc is off, a red field before an empty one', () => {
    const weir = openCalculator('weirVNotch');
    expect(weir.status()).toMatchObject({ fieldKey: 'angle', text: 'Calc needs the notch angle' });
    expect(weir.fill({ coefficient: '2 next' }).status()).toMatchObject({
      fieldKey: 'coefficient',
      text: 'Coefficient Cd: Must be more than 0 and at most 1.',
    });
  });
});
