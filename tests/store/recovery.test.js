import fc from 'fast-check';
import { deleteRecord, recoverSaved } from '../../src/store/savedSlice';
import moreV1 from '../fixtures/stored-v1-more.json';
import storedV1 from '../fixtures/stored-v1.json';
import storedV2 from '../fixtures/stored-v2.json';
import { halfFullPipe, launch } from '../support/calculator';

const LIST = 'hydraulic-calculator/v1/calculations';
const BACKUP = `${LIST}/backup/1799300000000`;
const EARLIER_LEDGER = 'hydraulic-calculator/v1/recovered';

const SAMPLES = [storedV1, moreV1, storedV2].flatMap((stored) => stored[LIST]);
const TYPED = [
  '24" CMP',
  '}]',
  '{',
  '\\',
  '"},{"id":"',
  '水\n',
  JSON.stringify(storedV1[LIST][2]),
  '"id',
  'id',
];

const recordsOf = (count) =>
  Array.from({ length: count }, (_, index) => ({
    ...SAMPLES[index % SAMPLES.length],
    id: `record-${index}`,
    name: TYPED[index % TYPED.length],
    notes: TYPED[(index + 4) % TYPED.length],
  }));

const RECORDS = recordsOf(SAMPLES.length);
const WHOLE = JSON.stringify(RECORDS);

const saved = (store) => store.getState().saved;
const splice = (text, { at, length, put }) => text.slice(0, at) + put + text.slice(at + length);

async function recovered() {
  const store = await launch();
  const { records, recoverableCount } = saved(store);
  if (recoverableCount > 0) await store.dispatch(recoverSaved()).unwrap();
  expect(saved(store).records).toHaveLength(records.length + recoverableCount);
  return saved(store).records;
}

function recoveredFrom(text) {
  resetDevice();
  device.storage.set(LIST, text);
  return recovered();
}

beforeEach(async () => {
  await launch();
  resetDevice();
});

test('after damage at random places, every record whose text is whole comes back, and no invented one', async () => {
  const damage = fc.record({
    at: fc.noBias(fc.nat(WHOLE.length - 1)),
    length: fc.oneof(fc.constantFrom(0, 1), fc.noBias(fc.nat(900))),
    put: fc.constantFrom('', '"', '\\', '{', '}', '[', ']', ',', ':', '\0', '\ufffd'),
  });
  const property = fc.asyncProperty(fc.array(damage, { minLength: 1, maxLength: 3 }), async (damages) => {
    const text = damages.reduce(splice, WHOLE);
    const records = await recoveredFrom(text);
    const whole = RECORDS.filter((record) => text.includes(JSON.stringify(record)));
    expect(records).toEqual(expect.arrayContaining(whole));
    // The one that the notes spell out.
    expect(records.map(({ id }) => id)).not.toContain('draft');
  });
  await fc.assert(property, { seed: 20, numRuns: 300 });
});

test('no quote, when lost, hides a record but its own', async () => {
  const [before, damaged, ...after] = RECORDS.slice(3, 8);
  const text = JSON.stringify([before, damaged, ...after]);
  const start = text.indexOf(JSON.stringify(damaged));
  for (const { index } of JSON.stringify(damaged).matchAll(/"/g)) {
    const records = await recoveredFrom(splice(text, { at: start + index, length: 1, put: '' }));
    expect(records.filter(({ id }) => id !== damaged.id)).toEqual([before, ...after]);
  }
});

test('a long list gives up all but its damaged records', async () => {
  const records = recordsOf(1500);
  const isDamaged = (record, index) => index % 100 === 7;
  const texts = records.map((record, index) =>
    JSON.stringify(record).slice(0, isDamaged(record, index) ? -1 : undefined),
  );
  expect(await recoveredFrom(`[${texts}]`)).toEqual(
    records.filter((record, index) => !isDamaged(record, index)),
  );
});

test('a record that this release saved can be recovered', async () => {
  const { record } = await halfFullPipe().save('Outfall');
  expect(await recoveredFrom(device.storage.get(LIST).replace('[', '?'))).toEqual([record]);
});

describe('damage that leaves valid JSON', () => {
  const [first, second, third] = [storedV2[LIST][1], ...storedV1[LIST]];
  const [a, b, c] = [first, second, third].map((record) => JSON.stringify(record));

  test.each([
    ['joins two records', `[${a.slice(0, -1)},${b.slice(1)},${c}]`, [second, third]],
    [
      'gives one record another’s numbers',
      `[${a.slice(0, -1)},${b.slice(b.indexOf('"inputs"'))},${c}]`,
      [third],
    ],
    ['puts one record inside another', `[${a.slice(0, -1)},"x":${b}},${c}]`, [second, third]],
    ['leaves no list', `{"x":[${a},${b}]}`, [first, second]],
  ])('and %s is noticed and backed up', async (what, text, whole) => {
    expect(() => JSON.parse(text)).not.toThrow();
    expect(await recoveredFrom(text)).toEqual(whole);
    expect([...device.storage.values()]).toContain(text);
  });

  test('is not read into spaces, nor into an id inside a later release’s field', async () => {
    const records = [{ ...first, project: { id: 'north' } }, second];
    device.storage.set(LIST, JSON.stringify(records, null, 2));
    expect(saved(await launch())).toMatchObject({ records, fault: null, recoverableCount: 0 });
  });
});

describe('a backup that an earlier release recovered up to the damage', () => {
  const records = RECORDS.slice(0, 5);
  const text = JSON.stringify(records);

  function leaveAsThatRelease(backup, kept) {
    device.storage.set(BACKUP, backup);
    device.storage.set(EARLIER_LEDGER, JSON.stringify([BACKUP]));
    device.storage.set(LIST, JSON.stringify(kept));
  }

  test('offers the later records once, and not an earlier one that was deleted since', async () => {
    leaveAsThatRelease(text.replace('"record-2"', '?record-2"'), [records[1]]);
    expect(await recovered()).toEqual([records[3], records[4], records[1]]);
    await (await launch()).dispatch(deleteRecord(records[3])).unwrap();
    expect(await recovered()).toEqual([records[4], records[1]]);
  });

  test('offers nothing where that release read past the damage', async () => {
    leaveAsThatRelease(text.replace('"id":"record-2"', '"id"?"record-2"'), []);
    expect(await recovered()).toEqual([]);
  });
});

test('a record that was recovered once is offered again after new damage', async () => {
  await recoveredFrom(WHOLE.slice(1));
  device.storage.set(LIST, device.storage.get(LIST).slice(0, -1));
  expect(await recovered()).toEqual(RECORDS);
});
