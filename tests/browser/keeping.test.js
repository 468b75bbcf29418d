import assert from 'node:assert/strict';
import { userOf } from '../support/browser.js';
import { app, HALF_FULL_PIPE, saveAs, userTest } from '../support/browserTest.js';

const LIST = 'hydraulic-calculator/v1/calculations';

userTest('units, decimals and the last structure persist', async (user) => {
  await user.tap('decimals-5');
  await user.tap('structure-weirRect');
  await user.tap('units-SI');
  await user.page.reload();
  assert.match(await user.find('structure-weirRect').innerText(), /Last used/);
  await user.tap('structure-weirRect');
  assert.equal(await user.value('coefficient'), '1.84000');
});

userTest('two tabs lose nothing', async (first) => {
  const second = userOf(await first.page.context().newPage());
  await second.page.goto(app.url);
  for (const [name, user] of Object.entries({ First: first, Second: second })) {
    await user.page.bringToFront();
    await user.solve(HALF_FULL_PIPE);
    await saveAs(user, name);
    await user.back();
  }
  await first.page.bringToFront();
  await first.tap('open-saved');
  await first.sees('Second');
  assert.equal(await first.find('saved-row').count(), 2);
});

userTest('the Save dialog keeps its text through Escape, and names what it would overwrite', async (user) => {
  await user.solve(HALF_FULL_PIPE);
  await saveAs(user, 'Outfall A');
  await user.fill({ depth: 0.5 });
  await user.sees('Edited from Outfall A');
  await user.tap('open-save');
  await user.sees('Save overwrites “Outfall A” (Flow Q = 11.311 cfs)');
  await user.find('save-name').fill('Outfall B');
  await user.page.keyboard.press('Escape');
  await user.tap('open-save');
  assert.equal(await user.find('save-name').inputValue(), 'Outfall B');
  await user.tap('save-cancel');
  await user.tap('open-save');
  assert.equal(await user.find('save-name').inputValue(), 'Outfall A');
});

userTest('a blank name and a failed write are each explained', async (user) => {
  await user.solve(HALF_FULL_PIPE);
  await user.tap('open-save');
  await user.find('save-name').fill('  ');
  await user.sees('Enter a name of 1 to 60 characters');
  assert.ok(await user.find('save-confirm').isDisabled());
  await user.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await user.find('save-name').fill('Outfall A');
  await user.tap('save-confirm');
  await user.sees('Could not save');
  await user.tap('save-cancel');
  assert.equal(await user.value('flow'), '11.311');
});

userTest(
  'unreadable data is reported and left alone',
  async (user) => {
    await user.sees('Some saved data could not be read');
    assert.equal(await user.page.evaluate((key) => localStorage.getItem(key), LIST), '[{"id');
  },
  { prepare: (page) => page.addInitScript((key) => localStorage.setItem(key, '[{"id'), LIST) },
);
