// What a row shows is what is solved, and no number changes unseen.
import fc from 'fast-check';
import { isLimitKey, planOf, structureOf } from '../../src/hydraulics';
import { fieldOf, notationFor } from '../../src/store/entry/entries';
import { SEEDED } from '../support/arbitraries';
import { openCalculator, restart } from '../support/calculator';
import { example, STRUCTURE_TYPES, unknownsOf } from '../support/examples';
import { byHand } from '../support/handFormulas';

// One of each unit, in its system's base unit. A US gallon is 231 in³.
const IN_BASE_UNITS = { in: 1 / 12, mm: 1e-3, 'in²': 1 / 144, 'mm²': 1e-6, '%': 0.01, 'L/s': 1e-3 };
Object.assign(IN_BASE_UNITS, { gpm: 231 / 1728 / 60, MGD: 231e6 / 1728 / 86400 });

/** A row as a reviewer reads it: its quantity, its value, and how far rounding may have moved that. */
function read({ key, valueKey = key, text, unit, placeholder }) {
  if (placeholder === 'at the limit') return undefined;
  if (text === 'Full' || placeholder === 'flowing full') return { key: 'depthRatio', value: 1, rounding: 0 };
  if (unit === '1 in' && text)
    return { key, value: 1 / text, rounding: (0.5 * 10 ** -(text.split('.')[1]?.length ?? 3)) / text ** 2 };
  const size = IN_BASE_UNITS[unit] ?? 1;
  return (
    text && {
      key: valueKey,
      value: text * size,
      rounding: (size / 2) * 10 ** -(text.split('.')[1]?.length ?? 3),
    }
  );
}

/** The hand formula's flow over the flow on screen. */
function flowRatioByHand({ structureType, unitSystem, choices, solveFor }, shown) {
  const v = { ...shown };
  const at = (changes) => byHand(structureType, unitSystem, { ...v, ...changes }, choices);
  const top = v.diameter ?? v.rise ?? v.height;
  if (solveFor === 'diameter' && v.maxDepthRatio && !v.depth) v.depthRatio ??= v.maxDepthRatio;
  if (v.depthRatio) v.depth = Math.min(v.depthRatio, 1) * top;
  if ('depression' in v) v.gutterSlope = v.crossSlope + v.depression / v.gutterWidth;

  if (structureType.startsWith('orifice')) return at({ head: v.head ?? v.depth - top / 2 }).flow / v.flow;
  if (structureType.startsWith('gutter')) {
    const { gutterWidth: W = 0, gutterSlope: Sw = 0 } = v;
    v.spread ??= v.depth > W * Sw ? W + (v.depth - W * Sw) / v.crossSlope : v.depth / Sw;
    return (
      (v.spread > W ? at() : byHand('gutterUniform', unitSystem, { ...v, crossSlope: Sw })).flow / v.flow
    );
  }
  if (solveFor === 'height') {
    const open = byHand(structureType, unitSystem, {
      ...v,
      depth: Math.min(v.height - v.freeboard, v.height * (v.maxDepthRatio ?? 1)),
    });
    return Math.min(open.flow, at({ depth: v.height }).flow) / v.flow;
  }
  if (v.velocity && v.flow) {
    let [low, high] = [0, top ?? 1e5];
    for (let step = 0; step < 70; step++) {
      v.depth = (low + high) / 2;
      [low, high] = at().area * v.velocity < v.flow ? [v.depth, high] : [low, v.depth];
    }
  }
  const hand = at({ depth: Math.min(v.depth, top ?? Infinity) });
  return v.velocity ? hand.velocity / v.velocity : hand.flow / v.flow;
}

function expectSolvedAsShown(calculator) {
  // The limits are folded after Calc, and one of them can size a pipe or a box.
  const limit = calculator.calculation().entries.maxDepthRatio?.value;
  const readings = [
    ...calculator.rows().map(read),
    limit &&
      'maxDepthRatio' in calculator.calculation().result.inputs && {
        key: 'maxDepthRatio',
        value: limit,
        rounding: 0,
      },
  ].filter(Boolean);
  const shown = Object.fromEntries(readings.map(({ key, value }) => [key, value]));
  const missWith = (changes) => Math.log(flowRatioByHand(calculator.calculation(), { ...shown, ...changes }));
  const effectOf = ({ key, value, rounding }) =>
    Math.max(
      ...[-rounding, rounding].map((shift) => Math.abs(missWith({ [key]: value + shift }) - missWith()) || 0),
    );
  const slack = readings.reduce((sum, reading) => sum + effectOf(reading), 1e-6);
  expect(Math.abs(missWith())).toBeLessThanOrEqual(slack);
}

const NUMBERS = ['1', '2', '6', '18', '.5', '.02', '1.5', '0'];
const KEYS = ['next', 'next', 'nextAgain', '<', 'clear', '.', '-', 'hide', 'down', 'tab'];

function stepsFor(structureType) {
  const { choicesAsked, variables: all } = structureOf(structureType);
  const variables = all.filter(({ group }) => group !== 'implied');
  const options = choicesAsked.flatMap((choice) =>
    Object.keys(choice.options).map((value) => ['choose', { [choice.key]: value }]),
  );
  const each = (action, payloads) => fc.constantFrom(...payloads.map((payload) => [action, payload]));
  const entry = fc.tuple(
    each(
      'at',
      variables.map(({ key }) => key),
    ),
    each('press', NUMBERS),
    each('unitKey', [0, 1, 2, 3, 4]),
  );
  const single = fc.oneof(
    each('press', NUMBERS),
    each('press', KEYS),
    each('type', ['in', 'm', '%', ',', '/', 'd', 'f']),
    each('units', ['US', 'SI']),
    fc.constantFrom(...unknownsOf(structureType).map((key) => ['solveFor', key]), ...options),
    each('take', ['hint', 'offer']),
    each('tap', ['size', 'fix', 'detail']),
  );
  const calc = fc.constant([
    ['take', 'offer'],
    ['press', 'calc'],
  ]);
  return fc
    .array(fc.oneof(entry, calc, fc.tuple(single), fc.tuple(single)), { minLength: 12, maxLength: 30 })
    .map((runs) => runs.flat());
}

function take(calculator, [action, payload]) {
  if (action === 'unitKey') return calculator.press(calculator.pad().unitKeys[payload]?.id ?? 'next');
  if (action === 'tap') {
    const { solved, failure } = calculator.outcome();
    const [event, given] = {
      size: ['sizeChosen', solved?.sizes?.rows[0].values],
      fix: ['fixChosen', (solved ?? failure)?.fixes[0]?.values],
      detail: ['detailOpened', calculator.extras().details[0]?.key],
    }[payload];
    return given && calculator.act(event, given);
  }
  if (action !== 'take') return calculator[action](payload);
  return calculator.rows().forEach((row) => row[payload] && calculator.act(`${payload}Taken`, row.key));
}

const keepsCalcOff = ({ role, text }) => role === 'invalid' || (role === 'required' && !text);

const typedIn = ({ entries }, skipped) =>
  Object.entries(entries)
    .filter(([key]) => !skipped.includes(key))
    .map(([key, { quantity, text, unit }]) => [key, quantity, text, unit]);

/** The unit that each quantity's row is in, or would be in if it held that quantity. */
function unitsOf(calculator) {
  const calculation = calculator.calculation();
  const { variables, standIns } = planOf(calculation).structure;
  const quantities = [...variables, ...standIns].filter(({ dimension }) => dimension !== 'coefficient');
  return Object.fromEntries(
    quantities.map((quantity) => [quantity.key, notationFor(calculation, quantity).unit.name]),
  );
}

// Letters spell a unit key, which acts when the row is left if it is the base unit's.
const mayChangeUnits = ([action, payload], wasSpelled) =>
  ['unitKey', 'units', 'type', 'choose'].includes(action) || payload === 'hint' || wasSpelled;

/** All that a restart must leave as it was. The focus is lost, unless a number was being typed. */
function asLeft(calculator) {
  // A stand-in that was opened and has no digit yet is only the focus.
  if (calculator.status().text.startsWith('Type')) calculator.press('hide');
  const { solved, failure } = calculator.outcome();
  const isOpened = ({ key, text, isTyping }) =>
    text || isTyping || !fieldOf(calculator.calculation(), key).variable.group;
  const rows = calculator
    .rows()
    .filter((row) => isOpened(row) && !isLimitKey(row.key))
    .map((row) => ({ ...row, isFocused: row.isTyping, unit: row.text && row.unit }));
  const { entries, choices } = calculator.calculation();
  return [
    rows,
    entries,
    choices,
    unitsOf(calculator),
    calculator.status(),
    failure,
    solved?.verdict,
    solved?.outputs,
  ];
}

beforeEach(resetDevice);

test.each(STRUCTURE_TYPES)('%s: random keys, toggles, unknowns, restarts and Calc', async (structureType) => {
  let solvedCount = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('US', 'SI'),
      stepsFor(structureType),
      fc.nat(6),
      async (system, steps, firstRestart) => {
        resetDevice();
        let calculator = openCalculator(structureType)
          .units(system)
          .fill(example(structureType, 'flow').inputs)
          .press('calc');
        for (const [index, step] of steps.entries()) {
          const [before, focusBefore, unitsBefore] = [
            calculator.calculation(),
            calculator.focusedKey(),
            unitsOf(calculator),
          ];
          take(calculator, step);
          const after = calculator.calculation();
          const hasSolved = step[1] === 'calc' && after.result?.status === 'solved';

          // Calc drops the unused entry for what it has solved.
          const dropped = hasSolved
            ? Object.keys(after.result.outputs).filter((key) => !after.entries[key])
            : [];
          const mayChange = [focusBefore, calculator.focusedKey(), ...dropped];
          if (!['take', 'tap', 'type'].includes(step[0]))
            expect(typedIn(after, mayChange)).toEqual(typedIn(before, mayChange));
          if (!mayChangeUnits(step, /[a-z%]/.test(before.entries[focusBefore]?.text ?? '')))
            expect(unitsOf(calculator)).toEqual(unitsBefore);
          expect(JSON.stringify([calculator.rows(), calculator.status()])).not.toMatch(
            /NaN|Infinity|undefined/,
          );
          if (step[1] === 'calc')
            expect(after.result === null).toBe(
              calculator.rows().some(keepsCalcOff) ||
                /Calc needs|: /.test(calculator.status().text.replace(/: it may be.*/, '')),
            );
          if (hasSolved) {
            expectSolvedAsShown(calculator);
            solvedCount++;
          }
          if (index % 7 === firstRestart) {
            const left = asLeft(calculator);
            calculator = openCalculator(structureType, undefined, await restart(calculator));
            expect(asLeft(calculator)).toEqual(left);
          }
        }
      },
    ),
    { ...SEEDED, numRuns: 25, endOnFailure: true },
  );
  expect(solvedCount).toBeGreaterThan(10);
});
