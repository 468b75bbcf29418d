import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { HALF_FULL_PIPE } from '../support/acceptance.js';
import { phoneTest } from './rig/phoneTest.js';

const VALUES_OF_1_0 = JSON.parse(readFileSync('tests/fixtures/stored-v1.json', 'utf8'));
const STORE_OF_1_0 = Object.fromEntries(
  Object.entries(VALUES_OF_1_0).map(([key, value]) => [key, JSON.stringify(value)]),
);

async function assertListsOldRecords(phone) {
  await phone.tap('open-saved');
  assert.match(phone.text(), /Déversoir 2/);
}

phoneTest('a failed save says so and loses nothing', async (phone) => {
  await phone.solve(HALF_FULL_PIPE);
  await phone.tap('open-save');
  await phone.type('save-name', 'Outfall A');
  phone.conditions.isDiskFull = true;
  await phone.tap('save-confirm');
  assert.match(phone.text(), /Could not save/);
  phone.conditions.isDiskFull = false;
  await phone.tap('save-confirm');
  const later = await phone.relaunch();
  await later.tap('open-saved');
  assert.match(later.text('saved-row'), /Outfall A.*11\.311/);
});

phoneTest('a number is still being typed after the phone ends the app in the background', async (phone) => {
  await phone.solve(HALF_FULL_PIPE);
  await phone.tap('field-diameter');
  await phone.tap('key-1', { waitMs: 0 });
  await phone.toBackground();
  const later = await phone.relaunch();
  await later.tap('structure-circularPipe');
  await later.press('8');
  assert.deepEqual(later.values('depth', 'diameter'), ['1.000', '18']);
});

phoneTest(
  'records come over from the store of release 1.0, which is left as it was',
  async (phone) => {
    await assertListsOldRecords(phone);
    assert.deepEqual(phone.oldStored, STORE_OF_1_0);
    await assertListsOldRecords(await phone.relaunch({ oldStored: {} }));
  },
  { oldStored: STORE_OF_1_0 },
);

phoneTest('records are read from the database that earlier releases wrote to', assertListsOldRecords, {
  stored: STORE_OF_1_0,
});
