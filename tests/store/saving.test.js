import { describeResult, outcomeLine } from '../../src/hydraulics';
import { createStore } from '../../src/store';
import { calculatorEvents as events } from '../../src/store/calculatorSlice';
import { deleteRecord, loadSaved, selectNewestFirst } from '../../src/store/savedSlice';
import { changeSettings, loadSettings, selectSettings } from '../../src/store/settingsSlice';
import { calculationFrom } from '../../src/services/record';
import storedV1 from '../fixtures/stored-v1.json';
import { halfFullPipe, openCalculator } from '../support/calculator';
import { ALL_CALCULATIONS } from '../support/examples';

const LIST = 'hydraulic-calculator/v1/calculations';
const SETTINGS = 'hydraulic-calculator/v1/settings';
const [goodRecord] = storedV1[LIST];

async function launch() {
  const store = createStore();
  await Promise.all([store.dispatch(loadSettings()), store.dispatch(loadSaved())]);
  return store;
}

const listed = (store) => selectNewestFirst(store.getState());
const names = (store) => listed(store).map(({ name }) => name);
const storedNames = () => JSON.parse(device.storage.get(LIST)).map(({ name }) => name);
const backupsOf = (key) =>
  [...device.storage].filter(([name]) => name.startsWith(`${key}/backup/`)).map(([, text]) => text);

beforeEach(async () => {
  // A read waits for the writes that the last test left in the queue.
  await launch();
  resetDevice();
});

test('a stored sample of format 1 opens whole', async () => {
  Object.entries(storedV1).forEach(([key, value]) => device.storage.set(key, JSON.stringify(value)));
  const store = await launch();
  expect(selectSettings(store.getState())).toEqual(storedV1[SETTINGS]);
  expect(listed(store)).toEqual(storedV1[LIST]);
  const calculations = listed(store).map(calculationFrom);
  expect(calculations.map((calculation) => outcomeLine(calculation, 3))).toEqual([
    'Flow Q = 3.680 m³/s',
    'Normal depth y: no solution',
    'Normal depth y: not calculated',
  ]);
  expect(describeResult(calculations[0], 3).notes[0]).toContain('over a third of the crest length');
});

test.each(ALL_CALCULATIONS)(
  '$structureType $solveFor reopens identical',
  async ({ structureType, solveFor, inputs }) => {
    const calculator = openCalculator(structureType, solveFor);
    Object.entries(inputs).forEach(([key, value]) => calculator.at(key).press(String(value)));
    await calculator.press('calc').units('SI').save('A', { notes: 'B' });
    const before = calculator.calculation();

    // A space makes the text new, so it is parsed as after a restart.
    device.storage.set(LIST, `${device.storage.get(LIST)} `);
    calculator.store.dispatch(events.recordOpened(listed(await launch())[0]));
    expect(before.result.status).toBe('solved');
    expect(calculator.calculation()).toEqual(before);
  },
);

test('saving again overwrites, and Save as new copies', async () => {
  const pipe = halfFullPipe();
  await pipe.save('First');
  await pipe.save('Renamed');
  await pipe.save('Copy', { asNew: true });
  await pipe.save('Copy renamed');
  expect(storedNames()).toEqual(['Copy renamed', 'Renamed']);
});

test('a calculation opened from Home never overwrites the record that was open', async () => {
  const pipe = halfFullPipe();
  const { record } = await pipe.save('First');
  await halfFullPipe(pipe.store).save('Second');
  pipe.store.dispatch(events.recordOpened(record));
  await halfFullPipe(pipe.store).save('Third');
  expect(storedNames()).toEqual(['Third', 'Second', 'First']);
});

test('a save that ends after the user has moved on is not tied to the new calculation', async () => {
  const pipe = halfFullPipe();
  const saving = pipe.save('Pipe');
  const ditch = openCalculator('vChannel', 'flow', pipe.store).press('1');
  await saving;
  await ditch.save('Ditch');
  expect(storedNames()).toEqual(['Ditch', 'Pipe']);
});

test('reopening a record leaves the structure’s own entries alone', async () => {
  const pipe = halfFullPipe();
  const { record } = await pipe.save('First');
  pipe.at('diameter').press('3');
  pipe.store.dispatch(events.recordOpened(record));
  expect(openCalculator('circularPipe', undefined, pipe.store).field('diameter').text).toBe('3.000');
});

test('quick taps and a second tab lose nothing', async () => {
  const [here, there] = [halfFullPipe(await launch()), halfFullPipe(await launch())];
  const { record } = await here.save('Doomed');
  await Promise.all([
    here.save('A', { asNew: true }),
    there.save('B', { asNew: true }),
    there.store.dispatch(deleteRecord(record.id)),
    here.save('C', { asNew: true }),
  ]);
  expect(storedNames().sort()).toEqual(['A', 'B', 'C']);
});

test('a failed write keeps the calculation and the list', async () => {
  const pipe = halfFullPipe();
  await pipe.save('Kept');
  const before = pipe.calculation();
  device.failsToWrite = () => true;
  await expect(pipe.save('Lost')).rejects.toMatchObject({ code: 'write-failed' });
  expect([names(pipe.store), storedNames(), pipe.calculation()]).toEqual([['Kept'], ['Kept'], before]);
});

test.each(['{"cut off', '{}', 'null', ''])(
  'unreadable data %j is untouched at launch, then backed up',
  async (text) => {
    device.storage.set(LIST, text);
    const store = await launch();
    expect([store.getState().saved.fault, [...device.storage]]).toEqual(['damaged', [[LIST, text]]]);
    await halfFullPipe(store).save('New');
    expect([backupsOf(LIST), storedNames(), store.getState().saved.fault]).toEqual([[text], ['New'], null]);
  },
);

test('unreadable data is not replaced if its backup fails', async () => {
  device.storage.set(LIST, 'garbled');
  device.failsToWrite = (key) => key.includes('backup');
  await expect(halfFullPipe().save('New')).rejects.toMatchObject({ code: 'write-failed' });
  expect(device.storage.get(LIST)).toBe('garbled');
});

test('after a failed read nothing is written over the list, and it comes back', async () => {
  device.storage.set(LIST, JSON.stringify([goodRecord]));
  device.failsToRead = true;
  const pipe = halfFullPipe(await launch());
  expect(pipe.store.getState().saved.fault).toBe('read-failed');
  await expect(pipe.save('New')).rejects.toMatchObject({ code: 'read-failed' });
  device.failsToRead = false;
  await pipe.save('New');
  expect(storedNames()).toEqual(['New', goodRecord.name]);
});

test.each([
  null,
  7,
  { ...goodRecord, structureType: 'siphon' },
  { ...goodRecord, solveFor: 'toString' },
  { ...goodRecord, inputs: { length: 2 } },
  { ...goodRecord, outputs: { flow: null } },
  { ...goodRecord, name: {} },
  { ...goodRecord, resultNotes: [{ code: 'two-depths' }] },
])('bad record %# hides and loses no other', async (bad) => {
  const text = JSON.stringify([bad, { ...goodRecord, id: 'other' }]);
  device.storage.set(LIST, text);
  const store = await launch();
  expect([names(store), store.getState().saved.fault]).toEqual([[goodRecord.name], 'damaged']);
  await halfFullPipe(store).save('New');
  expect([backupsOf(LIST), storedNames()]).toEqual([[text], ['New', goodRecord.name]]);
});

test('a list that would pass 2 MB, counted in bytes, is refused until some is deleted', async () => {
  const bulky = (id) => ({ ...goodRecord, id, notes: '水'.repeat(333_200) });
  const text = JSON.stringify([bulky('a'), bulky('b')]);
  device.storage.set(LIST, text);
  const pipe = halfFullPipe(await launch());
  await expect(pipe.save('New')).rejects.toMatchObject({ code: 'too-large' });
  expect(device.storage.get(LIST) === text).toBe(true);
  await pipe.store.dispatch(deleteRecord('a'));
  await pipe.save('New');
  expect(storedNames()).toHaveLength(2);
});

test('settings persist, and damaged ones are backed up', async () => {
  device.storage.set(SETTINGS, '{"decimals":99,"defaultUnits":"SI"}');
  const store = await launch();
  expect(openCalculator('vChannel', 'flow', store).calculation().unitSystem).toBe('SI');
  await store.dispatch(changeSettings({ decimals: 5 }));
  expect(selectSettings((await launch()).getState())).toEqual({
    defaultUnits: 'SI',
    lastStructure: 'vChannel',
    decimals: 5,
  });
  expect(backupsOf(SETTINGS)).toEqual(['{"decimals":99,"defaultUnits":"SI"}']);
});
