import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { userOf } from '../support/browser.js';
import { app, HALF_FULL_PIPE, userTest } from '../support/browserTest.js';
import { example } from '../support/examples.js';

const LIST = 'hydraulic-calculator/v1/calculations';

async function saveAs(user, name, notes = '') {
  await user.tap('open-save');
  await user.find('save-name').fill(name);
  await user.find('save-notes').fill(notes);
  await user.tap('save-confirm');
}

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

const REPORTS = [
  [HALF_FULL_PIPE, ['11.311 cfs', 'k = 1.486', 'θ']],
  [example('gutterComposite', 'spread'), ['8.000 ft', 'Ku = 0.56', 'exaggerated']],
  [example('weirVNotch', 'head'), ['0.800 ft', 'g = 32.174', 'Water Measurement Manual']],
];

for (const [calculation, phrases] of REPORTS) {
  userTest(
    `the ${calculation.structureType} PDF is one page of text, with the longest notes`,
    async (user) => {
      await user.solve(calculation);
      await saveAs(user, 'Écluse <b>Łódź</b> (1)', 'WWWWWWWWW\n'.repeat(50));
      await user.tap('units-SI');
      await user.tap('open-report');
      const [download] = await Promise.all([user.page.waitForEvent('download'), user.tap('report-share')]);
      const text = execFileSync('pdftotext', [await download.path(), '-'], { encoding: 'utf8' });
      assert.equal(text.match(/\f/g).length, 1);
      // The reference comes last, and text that fell off the page would not be read back.
      for (const phrase of [...phrases, 'Écluse <b>Łódź</b> (1)', ' ed., ']) {
        assert.ok(text.replace(/\s+/g, ' ').includes(phrase), phrase);
      }
    },
  );
}
