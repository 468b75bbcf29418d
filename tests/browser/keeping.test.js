import assert from 'node:assert/strict';
import storedV1 from '../fixtures/stored-v1.json' with { type: 'json' };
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

userTest(
  'the Save dialog keeps its text through Escape and Back, and names what it would overwrite',
  async (user) => {
    await user.solve(HALF_FULL_PIPE);
    await saveAs(user, 'Outfall A');
    await user.fill({ depth: '.5 calc' });
    await user.sees('Edited from Outfall A');
    await user.tap('open-save');
    await user.sees('Save overwrites “Outfall A” (Flow Q = 11.311 cfs)');
    await user.find('save-name').fill('Outfall B');
    await user.page.keyboard.press('Escape');
    await user.tap('open-save');
    await user.page.goBack();
    await user.find('save-name').waitFor({ state: 'detached' });
    await user.tap('open-save');
    assert.equal(await user.find('save-name').inputValue(), 'Outfall B');
    await user.tap('save-cancel');
    await user.tap('open-save');
    assert.equal(await user.find('save-name').inputValue(), 'Outfall A');
  },
);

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
  await user.fill({ depth: 0.5 });
  await user.sees('This work is not being stored');
});

userTest(
  'unreadable data is reported and left alone',
  async (user) => {
    await user.sees('Some saved data could not be read');
    assert.equal(await user.page.evaluate((key) => localStorage.getItem(key), LIST), '[{"id');
  },
  { prepare: (page) => page.addInitScript((key) => localStorage.setItem(key, '[{"id'), LIST) },
);

userTest('a list that was cut short offers its whole records', async (user) => {
  const cut = JSON.stringify(storedV1[LIST]).slice(0, -30);
  await user.page.evaluate(([key, text]) => localStorage.setItem(key, text), [LIST, cut]);
  await user.page.reload();
  await user.tap('open-saved');
  await user.tap('recover-saved');
  await user.sees('Too small');
  assert.equal(await user.find('saved-row').count(), 2);
});

userTest('after a reload in the middle of a number, the calculator is as it was left', async (user) => {
  await user.tap('structure-circularPipe');
  await user.press('full 18 unit .0');
  await user.page.reload();
  await user.tap('structure-circularPipe');
  await user.press('1 next');
  assert.deepEqual(await user.values('depthRatio', 'diameter', 'slope'), ['Full', '18', '0.010']);
});

userTest('going Home finishes a number', async (user) => {
  await user.tap('structure-circularPipe');
  await user.press('1');
  await user.page.goBack();
  await user.page.reload();
  await user.tap('structure-circularPipe');
  assert.deepEqual([await user.value('depth'), await user.focusedKey()], ['1.000', 'diameter']);
});

userTest('edits to a reopened record are kept on going back', async (user) => {
  await user.solve(HALF_FULL_PIPE);
  await saveAs(user, 'Outfall A');
  await user.back();
  await user.tap('open-saved');
  await user.tap('saved-row');
  await user.fill({ diameter: '3 calc' });
  await user.page.goBack();
  await user.sees('Unsaved edits kept');
  await user.tap('saved-row');
  assert.equal(await user.value('diameter'), '2.000');
  await user.tap('restore-entries');
  assert.equal(await user.value('diameter'), '3.000');
  await user.back();
  await user.tap('saved-row');
  await user.tap('discard-edits');
  await user.back();
  assert.doesNotMatch(await user.text('saved-row'), /Unsaved/);
});

userTest('the Save dialog’s main button keeps its place, and never replaces by accident', async (user) => {
  await user.solve(HALF_FULL_PIPE);
  await saveAs(user, 'P-1');
  await user.fill({ depth: '.5 calc' });
  await user.tap('open-save');
  const main = async () => [await user.text('save-confirm'), await user.find('save-confirm').boundingBox()];
  const [[label, place], other] = [await main(), await user.find('save-as-new').boundingBox()];
  await user.find('save-name').fill('P-2');
  assert.deepEqual(
    [label, await main(), await user.text('save-replace')],
    ['Save', ['Save as new', place], 'Replace “P-1”'],
  );
  assert.ok((await user.find('save-replace').boundingBox()).y >= other.y + other.height);
  await user.tap('save-confirm');

  await user.fill({ depth: 0.7 });
  await user.tap('open-save');
  assert.equal(await user.text('save-confirm'), 'Save as new');
  await user.tap('save-replace');
  await user.back();
  await user.tap('open-saved');
  await user.sees('not calculated');
  assert.deepEqual(
    (await user.find('saved-row').allInnerTexts()).map((text) => text.split('\n')[0]),
    ['P-2', 'P-1'],
  );
});

userTest('Delete stops, and shows the record again, if another tab has saved over it', async (first) => {
  await first.solve(HALF_FULL_PIPE);
  await saveAs(first, 'Outfall A');
  const second = userOf(await first.page.context().newPage());
  await second.page.goto(app.url);
  await second.tap('open-saved');
  await second.tap('saved-delete');
  await first.page.bringToFront();
  await first.fill({ depth: 'full calc' });
  await saveAs(first, 'Outfall A');
  await second.page.bringToFront();
  await second.tap('delete-confirm');
  await second.sees('This record has been saved again');
  await second.sees(/^Flow Q = 22\.622 cfs\sSaved/);
});

userTest('the browser’s Back goes back one screen, and Forward finds no stale report', async (user) => {
  await user.solve(HALF_FULL_PIPE);
  await user.tap('open-report');
  await user.sees('Formulas');
  await user.page.goBack();
  await user.fill({ depth: 0.5 });
  await user.page.goForward();
  await user.sees('There is no result to report');
  await user.page.goBack();
  await user.find('field-flow').waitFor();
  await user.page.goBack();
  await user.find('open-saved').waitFor();
});
