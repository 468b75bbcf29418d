import { calculatorEvents as events } from '../../src/store/calculator/slice';
import { deleteRecord, recoverSaved, selectNewestFirst } from '../../src/store/savedSlice';
import { changeSettings, selectSettings } from '../../src/store/settingsSlice';
import storedV1 from '../fixtures/stored-v1.json';
import { calculatorOf, halfFullPipe, launch, openCalculator } from '../support/calculator';
import { ALL_CALCULATIONS } from '../support/examples';

const LIST = 'hydraulic-calculator/v1/calculations';
const SETTINGS = 'hydraulic-calculator/v1/settings';
const [goodRecord] = storedV1[LIST];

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

test.each(ALL_CALCULATIONS)(
  '$structureType $solveFor reopens identical',
  async ({ structureType, solveFor, inputs }) => {
    const calculator = openCalculator(structureType, solveFor).fill(inputs);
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

test('a name and notes last through a visit Home, until the first edit after it', async () => {
  const pipe = halfFullPipe();
  await pipe.save('Outfall', { notes: 'North' });
  openCalculator('circularPipe', undefined, pipe.store).units('SI').at('depth').press('next calc');
  expect(pipe.calculation().record).toMatchObject({ name: 'Outfall', notes: 'North' });
  expect(pipe.fill({ diameter: 3 }).calculation().record).toBeNull();
});

test('a name that was typed and dismissed does not outlive Clear', () => {
  const pipe = halfFullPipe().act('saveDismissed', { name: 'Outfall', notes: '' });
  expect(pipe.fill({ diameter: 3 }).calculation().unsentLabel.name).toBe('Outfall');
  expect(pipe.act('clearPressed').calculation().unsentLabel).toBeNull();
});

test('Save and Delete act only on the record that was shown', async () => {
  const here = halfFullPipe();
  const { record } = await here.save('Outfall');
  await calculatorOf(await launch())
    .act('recordOpened', record)
    .save('Changed there');

  await expect(here.save('Changed here')).rejects.toMatchObject({ code: 'changed' });
  await expect(here.store.dispatch(deleteRecord(record)).unwrap()).rejects.toMatchObject({ code: 'changed' });
  expect([storedNames(), names(here.store)]).toEqual([['Changed there'], ['Changed there']]);
  await here.save('Changed here');
  expect(storedNames()).toEqual(['Changed here']);
});

describe('a list that was cut short', () => {
  const records = ['A', 'B', 'C'].map((name) => ({ ...goodRecord, id: name, name, notes: '}] "quoted" [{' }));
  const whole = JSON.stringify(records);
  const recoverable = (store) => store.getState().saved.recoverableCount;

  test('gives up just the records before the cut, wherever that falls', async () => {
    const lengths = [1, 2, 3].map((count) => JSON.stringify(records.slice(0, count)).length - 1);
    for (let cut = lengths[0] - 3; cut < whole.length; cut++) {
      device.storage.set(LIST, whole.slice(0, cut));
      expect(recoverable(await launch())).toBe(lengths.filter((length) => length <= cut).length);
    }
  });

  test('is recovered from its backup after a later save, and only once', async () => {
    device.storage.set(LIST, whole.slice(0, -20));
    await halfFullPipe(await launch()).save('New');
    const store = await launch();
    await store.dispatch(recoverSaved()).unwrap();
    expect(JSON.parse(device.storage.get(LIST))).toEqual([
      records[0],
      records[1],
      expect.objectContaining({ name: 'New' }),
    ]);
    await store.dispatch(deleteRecord(records[0])).unwrap();
    expect([recoverable(await launch()), backupsOf(LIST)]).toEqual([0, [whole.slice(0, -20)]]);
  });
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
  expect(openCalculator('circularPipe', undefined, pipe.store).row('diameter').text).toBe('3.000');
});

test('quick taps and a second tab lose nothing', async () => {
  const [here, there] = [halfFullPipe(await launch()), halfFullPipe(await launch())];
  const { record } = await here.save('Doomed');
  await Promise.all([
    here.save('A', { asNew: true }),
    there.save('B', { asNew: true }),
    there.store.dispatch(deleteRecord(record)),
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
  { ...goodRecord, outputs: { flow: null } },
  { ...goodRecord, name: {} },
  { ...goodRecord, entries: { head: 1 } },
])('bad record %# stays in the list, and hides no other', async (bad) => {
  const text = JSON.stringify([bad, { ...goodRecord, id: 'other' }]);
  device.storage.set(LIST, text);
  const store = await launch();
  expect([names(store), store.getState().saved.fault]).toEqual([[goodRecord.name], 'unreadable-records']);
  // With no room for anything new, Delete must still work.
  device.failsToWrite = (key) => !device.storage.has(key);
  await store.dispatch(deleteRecord(listed(store)[0])).unwrap();
  expect([...device.storage].filter(([key]) => key.startsWith(LIST))).toEqual([
    [LIST, JSON.stringify([bad])],
  ]);
});

test('a list that would pass 2 MB, counted in bytes, is refused until some is deleted', async () => {
  const bulky = (id) => ({ ...goodRecord, id, notes: '水'.repeat(333_200) });
  const text = JSON.stringify([bulky('a'), bulky('b')]);
  device.storage.set(LIST, text);
  const pipe = halfFullPipe(await launch());
  await expect(pipe.save('New')).rejects.toMatchObject({ code: 'too-large' });
  expect(device.storage.get(LIST) === text).toBe(true);
  await pipe.store.dispatch(deleteRecord(bulky('a')));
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
