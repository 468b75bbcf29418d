import { deleteRecord, recoverSaved, selectNewestFirst } from '../../src/store/savedSlice';
import { changeSettings, selectSettings } from '../../src/store/settingsSlice';
import moreV1 from '../fixtures/stored-v1-more.json';
import storedV1 from '../fixtures/stored-v1.json';
import { calculatorOf, halfFullPipe, launch, openCalculator } from '../support/calculator';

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

test('settings that lack a key are not damaged, and those of a later release are kept', async () => {
  device.storage.set(SETTINGS, '{"defaultUnits":"SI","theme":{"dark":true}}');
  const store = await launch();
  expect(store.getState().settings).toMatchObject({
    fault: null,
    values: { defaultUnits: 'SI', decimals: 3 },
  });
  await store.dispatch(changeSettings({ decimals: 5 }));
  expect(JSON.parse(device.storage.get(SETTINGS))).toMatchObject({
    defaultUnits: 'SI',
    decimals: 5,
    theme: { dark: true },
  });
  expect(backupsOf(SETTINGS)).toEqual([]);
});

test.each(['{"decimals', '[]', 'null', '"SI"'])('settings of %j are damaged', async (text) => {
  device.storage.set(SETTINGS, text);
  expect((await launch()).getState().settings).toMatchObject({ fault: 'damaged', values: { decimals: 3 } });
});

describe('saving over a record', () => {
  async function savedOver(record, edit) {
    device.storage.set(LIST, JSON.stringify([record]));
    const calculator = calculatorOf(await launch()).act('recordOpened', record);
    await calculator.fill(edit).save(record.name);
    // A second save starts from the record that the first one left in the store.
    await calculator.save(record.name);
    const stored = JSON.parse(device.storage.get(LIST));
    expect(stored).toHaveLength(1);
    return stored[0];
  }

  test('keeps a later release’s fields, and not those of the failure that it replaces', async () => {
    const failed = storedV1[LIST].find(({ status }) => status === 'failed');
    const stored = await savedOver({ ...failed, project: { code: 'N-4' } }, { diameter: '6 calc' });
    expect(stored).toMatchObject({ status: 'solved', project: { code: 'N-4' } });
    expect(['errorCode', 'limit', 'limitSide'].filter((key) => key in stored)).toEqual([]);
  });

  test('drops version 1’s retired fields', async () => {
    const stored = await savedOver(moreV1[LIST][0], {});
    expect(['defaulted', 'typedDigits', 'aliasValues'].filter((key) => key in stored)).toEqual([]);
  });
});
