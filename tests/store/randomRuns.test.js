// What a row shows is what is solved, and no number changes unseen.
import fc from 'fast-check';
import { structureOf } from '../../src/hydraulics';
import { SEEDED } from '../support/arbitraries';
import { openCalculator } from '../support/calculator';
import { example, STRUCTURE_TYPES, unknownsOf } from '../support/examples';
import { byHand } from '../support/handFormulas';

// One of each unit, in its system's base unit. A US gallon is 231 in³.
const IN_BASE_UNITS = { in: 1 / 12, mm: 1e-3, 'in²': 1 / 144, 'mm²': 1e-6, '%': 0.01, 'L/s': 1e-3 };
Object.assign(IN_BASE_UNITS, { gpm: 231 / 1728 / 60, MGD: 231e6 / 1728 / 86400 });

/** A row as a reviewer reads it: its quantity, its value, and how far rounding may have moved that. */
function read({ key, valueKey = key, text, unit, placeholder }) {
  if (text === 'Full' || placeholder === 'flowing full') return { key: 'depthRatio', value: 1, rounding: 0 };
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
    const open = byHand(structureType, unitSystem, { ...v, depth: v.height - v.freeboard });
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
  const readings = calculator.rows().map(read).filter(Boolean);
  const shown = Object.fromEntries(readings.map(({ key, value }) => [key, value]));
  const missWith = (changes) => Math.log(flowRatioByHand(calculator.calculation(), { ...shown, ...changes }));
  const effectOf = ({ key, value, rounding }) =>
    Math.max(
      ...[-rounding, rounding].map((shift) => Math.abs(missWith({ [key]: value + shift }) - missWith()) || 0),
    );
  const slack = readings.reduce((sum, reading) => sum + effectOf(reading), 1e-6);
  expect(Math.abs(missWith())).toBeLessThan(slack);
}

const NUMBERS = ['1', '2', '6', '18', '.5', '.02', '1.5', '0'];
const KEYS = ['next', 'next', '<', 'clear', '.', '-', 'hide', 'down', 'tab'];

function stepsFor(structureType) {
  const { choice, variables } = structureOf(structureType);
  const options = Object.keys(choice?.options ?? {}).map((value) => ['choose', { [choice.key]: value }]);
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
  if (action !== 'take') return calculator[action](payload);
  return calculator.rows().forEach((row) => row[payload] && calculator.act(`${payload}Taken`, row.key));
}

const keepsCalcOff = ({ role, text }) => role === 'invalid' || (role === 'required' && !text);

const typedIn = ({ entries }, skipped) =>
  Object.entries(entries)
    .filter(([key]) => !skipped.includes(key))
    .map(([key, { quantity, text, unit }]) => [key, quantity, text, unit]);

beforeEach(resetDevice);

test.each(STRUCTURE_TYPES)('%s: random keys, toggles, unknowns and Calc', (structureType) => {
  let solvedCount = 0;
  fc.assert(
    fc.property(fc.constantFrom('US', 'SI'), stepsFor(structureType), (system, steps) => {
      const calculator = openCalculator(structureType)
        .units(system)
        .fill(example(structureType, 'flow').inputs)
        .press('calc');
      for (const step of steps) {
        const [before, focusBefore] = [calculator.calculation(), calculator.focusedKey()];
        take(calculator, step);
        const after = calculator.calculation();
        const hasSolved = step[1] === 'calc' && after.result?.status === 'solved';

        // Calc drops the unused entry for what it has solved.
        const dropped = hasSolved ? Object.keys(after.answers).filter((key) => !after.entries[key]) : [];
        const mayChange = [focusBefore, calculator.focusedKey(), ...dropped];
        if (step[0] !== 'take') expect(typedIn(after, mayChange)).toEqual(typedIn(before, mayChange));
        expect(JSON.stringify([calculator.rows(), calculator.status()])).not.toMatch(
          /NaN|Infinity|undefined/,
        );
        if (step[1] === 'calc')
          expect(after.result === null).toBe(
            calculator.rows().some(keepsCalcOff) || calculator.status().tone === 'soft',
          );
        if (hasSolved) {
          expectSolvedAsShown(calculator);
          solvedCount++;
        }
      }
    }),
    { ...SEEDED, numRuns: 30 },
  );
  expect(solvedCount).toBeGreaterThan(20);
});
