import assert from 'node:assert/strict';
import { HALF_FULL_PIPE } from '../support/acceptance.js';
import { phoneTest } from './rig/phoneTest.js';

phoneTest('the result, the focused field and its error are announced', async (phone) => {
  const lastSaid = () => phone.spoken.at(-1).text;
  await phone.solve(HALF_FULL_PIPE);
  assert.ok(phone.spoken.some(({ text }) => /Flow.*11\.311 cfs/.test(text)));
  await phone.tap('field-slope');
  await phone.press('next');
  assert.equal(lastSaid(), 'Manning’s n');
  await phone.press('5');
  assert.match(lastSaid(), /Manning’s n.*0\.008.*0\.2/);
});

phoneTest(
  'announcements wait their turn in VoiceOver',
  async (phone) => {
    await phone.solve(HALF_FULL_PIPE);
    assert.deepEqual(new Set(phone.spoken.map(({ isQueued }) => isQueued)), new Set([true]));
  },
  { platform: 'ios' },
);

phoneTest('a screen reader can explore every key, and press one', async (phone) => {
  await phone.tap('structure-vChannel');
  const keys = Object.keys(phone.frames()).filter((id) => id.startsWith('key-'));
  const isFound = (id) => phone.isExplorable(id) && phone.props(id).accessible && phone.label(id);
  assert.deepEqual(
    keys.filter((id) => !isFound(id)),
    [],
  );
  await phone.activate('key-7');
  await phone.activate('key-7');
  assert.equal(phone.value('depth'), '77');
});
