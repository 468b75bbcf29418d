// What any release saved opens whole.
import { buildRating } from '../../src/services/tables/rating';
import { outcomeOf } from '../../src/services/records/record';
import { reportHtml } from '../../src/services/report/pdf/reportHtml';
import { buildReport } from '../../src/services/report/reportModel';
import { selectSettings } from '../../src/store/settingsSlice';
import moreV1 from '../fixtures/stored-v1-more.json';
import storedV1 from '../fixtures/stored-v1.json';
import storedV2 from '../fixtures/stored-v2.json';
import storedV3 from '../fixtures/stored-v3.json';
import { calculatorOf, launch, openCalculator } from '../support/calculator';

const LIST = 'hydraulic-calculator/v1/calculations';

async function launchWith(stored) {
  await launch();
  resetDevice();
  Object.entries(stored).forEach(([key, value]) => device.storage.set(key, JSON.stringify(value)));
  return launch();
}

async function reopen(stored, name) {
  const store = await launchWith(stored);
  const { records, fault } = store.getState().saved;
  expect([records, fault]).toEqual([stored[LIST], null]);
  return calculatorOf(store).act(
    'recordOpened',
    records.find((record) => record.name === name),
  );
}

const allRows = (calculator) => calculator.shown(...calculator.rows().map(({ key }) => key)).join(', ');
const printed = (calculator) => reportHtml(buildReport(calculator.calculation(), 3, 0));

test.each([
  [1, 'Déversoir 2', '3.6800 m³/s, 2.00000 m, 1.0000 m, 1.8400 m^0.5/s', storedV1],
  [1, 'Too small', '50.0000 cfs, ft, 1.0000 ft, 0.0010 ft/ft, 0.0130', storedV1],
  [1, 'Ditch', 'cfs, ft, 4.0000 H : 1V, H : 1V, ft/ft, ', storedV1],
  [1, 'Depressed gutter', '4.000 cfs, 0.020 ft/ft, 0.015 ft/ft, 9.808 ft, 2.000 ft, 2 in, 0.016', moreV1],
  [1, 'Sized at 80%', '12.000 cfs, 80 %, 1.811 ft, 0.005 ft/ft, 0.013', moreV1],
  [1, 'Sized full', '12.000 cfs, , 1.796 ft, 0.005 ft/ft, 0.013', moreV1],
  [1, 'Covered', '4.547 cfs, 0.833 ft, 3.000 ft, 0.600', moreV1],
  [2, 'Least slope', '2.000 ft/s, Full, 8 in, 0.00334 ft/ft, 0.013', storedV2],
  [2, 'Riser', '3.451 cfs, 1.740 ft, 0.330 ft, 0.600', storedV2],
  [2, 'Too small', '12.000 cfs, ft, 18 in, 0.5 %, 0.013', storedV2],
  [2, 'Red Cd', 'cfs, 90.000 deg, ft, 3/5', storedV2],
  [3, 'Sewer', '1.2 MGD, 0.692 ft, 1.000 ft, 0.4 %, 0.013', storedV3],
  [3, 'Spillway', '57.202 cfs, 20.000 ft, 1.000 ft, 10.000 ft, 4.000 H : 1V, 0.900 ft', storedV3],
  [3, 'Too fast', '2.000 cfs, 60.000 ft/s, 1.500 ft, 1.000 ft, ft/ft, 0.013', storedV3],
  // (0.376/0.016) × 0.02^(5/3) × √0.01 × 2.5^(8/3).
  [3, 'Street', '39.868 L/s, 50 1 in, 1 %, 2.500 m, 0.016, 4.000 m', storedV3],
])('version %s: %s opens as %s', async (version, name, rows, stored) => {
  const calculator = await reopen(stored, name);
  expect(allRows(calculator)).toBe(rows);
  if (calculator.calculation().result) expect(printed(calculator)).not.toMatch(/undefined|NaN/);
});

test('version 1 keeps its settings, outcomes and notes', async () => {
  const weir = await reopen(storedV1, 'Déversoir 2');
  expect(selectSettings(weir.store.getState())).toEqual(storedV1['hydraulic-calculator/v1/settings']);
  expect(weir.outcome().solved.notes[0]).toContain('over a third of the crest length');
  expect(storedV1[LIST].map((record) => outcomeOf(record, 3))).toEqual([
    'Flow Q = 3.680 m³/s',
    'Normal depth y: no solution',
    'Normal depth y: not calculated',
  ]);
});

test('a version 1 depression holds when the gutter’s width changes', async () => {
  const gutter = await reopen(moreV1, 'Depressed gutter');
  expect(gutter.fill({ gutterWidth: '3 calc' }).row('spread').text).toBe('9.108');
});

test('a version 1 result gains the newer outputs only at Calc', async () => {
  const pipe = await reopen(moreV1, 'Sized full');
  const hasShear = () => pipe.outcome().solved.outputs.some(({ key }) => key === 'shear');
  expect([hasShear(), Boolean(pipe.press('calc')) && hasShear()]).toEqual([false, true]);
});

test('a version 1 orifice at a low head keeps its number, opens as submerged, and says why', async () => {
  const orifice = await reopen(moreV1, 'Low head');
  expect([orifice.row('flow').text, orifice.calculation().choices]).toEqual([
    '6.575',
    { opening: 'submerged' },
  ]);
  for (const text of [orifice.outcome().solved.notes[0], printed(orifice)])
    expect(text).toMatch(/assumed a full opening.*calculate again/);
  expect((await reopen(moreV1, 'Covered')).calculation().choices).toEqual({ opening: 'wall' });
});

test('a version 2 draft opens, and moves to a key of its own', async () => {
  const ditch = openCalculator('vChannel', undefined, await launchWith(storedV2));
  expect(ditch.shown('depth')).toEqual(['9 in']);
  expect(
    openCalculator('vChannel', undefined, await launch())
      .fill({ depth: 'clear next' })
      .shown('depth'),
  ).toEqual(['in']);
  expect(device.storage.get('hydraulic-calculator/v1/drafts')).toBe('{}');
});

test('a version 2 record’s edits can be restored', async () => {
  const [record] = storedV2[LIST];
  const edits = { ...record, entries: { angle: { quantity: 'angle', unit: 'deg', text: '60', value: 60 } } };
  const { structureType, choices, solveFor, unitSystem, entries } = edits;
  const drafts = { [`record/${record.id}`]: { structureType, choices, solveFor, unitSystem, entries } };
  const notch = await reopen({ ...storedV2, 'hydraulic-calculator/v1/drafts': drafts }, record.name);
  expect(notch.act('editsRestored').shown('angle')).toEqual(['60.000 deg']);
});

test('version 3 keeps its limits, its memory, a number being typed, and a record’s edits', async () => {
  const sewer = await reopen(storedV3, 'Sewer');
  expect(sewer.outcome().solved.verdict.text).toBe(
    'Misses: 69.2 % full (sized for 50). Meets: 2.87 ft/s full (at least 2)',
  );
  const pipe = openCalculator('circularPipe', undefined, sewer.store).press('.5');
  expect(pipe.row('diameter')).toMatchObject({ text: '1.5', was: 'was 1.000 ft' });
  expect((await reopen(storedV3, 'Spillway')).act('editsRestored').shown('head')).toEqual(['2.000 ft']);
});

test('a size saved before 225 mm was listed stays that size until Calc', async () => {
  const pipe = openCalculator('circularPipe', 'diameter').units('SI').press('25 unit .003056 next .012 calc');
  const { record } = await pipe.save('Sewer');
  const marked = () => pipe.outcome().solved.sizes.rows.find(({ isMarked }) => isMarked).id;
  pipe.act('recordOpened', { ...record, outputs: { ...record.outputs, standardDiameter: 0.25 } });
  expect([marked(), pipe.press('calc') && marked()]).toEqual(['250', '225']);
});

test('a record that lacks one of today’s variables, or has a retired note, is not damaged', async () => {
  const [weir] = storedV1[LIST];
  const aged = {
    ...weir,
    inputs: { length: 2, sill: 1 },
    resultNotes: [{ code: 'retired' }, { code: 'two-depths' }],
  };
  const calculator = await reopen({ [LIST]: [aged] }, weir.name);
  expect([calculator.row('flow').text, calculator.outcome().solved.notes]).toEqual(['3.680', []]);
  expect(printed(calculator)).not.toMatch(/undefined|NaN/);
  expect(buildRating(calculator.calculation(), 3)).toBeUndefined();
});
