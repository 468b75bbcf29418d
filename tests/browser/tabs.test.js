import assert from 'node:assert/strict';
import storedV2 from '../fixtures/stored-v2.json' with { type: 'json' };
import { userOf } from '../support/browser.js';
import { app, HALF_FULL_PIPE, saveAs, userTest } from '../support/browserTest.js';

const LIST = 'hydraulic-calculator/v1/calculations';
const STORED = 1500;
const ROUNDS = 12;

const storedNames = (user) =>
  user.page.evaluate((key) => JSON.parse(localStorage.getItem(key)).map(({ name }) => name), LIST);

async function openTab(context) {
  const user = userOf(await context.newPage());
  await user.page.goto(app.url);
  await user.find('open-saved').waitFor();
  return user;
}

/** Each tab saves a new record, at the same reading of the clock. */
async function saveTogether(users, names) {
  for (const [index, user] of users.entries()) {
    await user.page.bringToFront();
    await user.tap('open-save');
    await user.find('save-name').fill(names[index]);
  }
  const moment = Date.now() + 400;
  await Promise.all(
    users.map(async (user) => {
      await user.page.evaluate((time) => {
        setTimeout(() => document.querySelector('[data-testid=save-confirm]').click(), time - Date.now());
      }, moment);
      await user.find('save-name').waitFor({ state: 'detached' });
    }),
  );
}

userTest('two tabs that save at the same moment into a long list lose nothing', async (first) => {
  const pipe = storedV2[LIST].find(({ name }) => name === 'Least slope');
  const records = Array.from({ length: STORED }, (_, index) => ({ ...pipe, id: `id${index}` }));
  await first.page.evaluate(
    ([key, text]) => localStorage.setItem(key, text),
    [LIST, JSON.stringify(records)],
  );
  const users = [first, await openTab(first.page.context())];
  for (const user of users) {
    await user.page.bringToFront();
    await user.solve(HALF_FULL_PIPE);
    await saveAs(user, 'Start');
  }

  const rounds = Array.from({ length: ROUNDS }, (_, round) => [`A${round}`, `B${round}`]);
  for (const names of rounds) await saveTogether(users, names);

  const names = await storedNames(await openTab(first.page.context()));
  const lost = rounds.flat().filter((name) => !names.includes(name));
  assert.deepEqual(lost, []);
  assert.equal(names.length, STORED + 2 + 2 * ROUNDS);
});

const countRequestsToPersist = (page) =>
  page.addInitScript(() => {
    window.requestsToPersist = 0;
    // Firefox leaves the request open until the user answers it.
    navigator.storage.persist = () => new Promise(() => window.requestsToPersist++);
  });

userTest(
  'the first save asks for persistent storage, and does not wait for the answer',
  async (user) => {
    const requests = () => user.page.evaluate(() => window.requestsToPersist);
    await user.solve(HALF_FULL_PIPE);
    assert.equal(await requests(), 0);
    await saveAs(user, 'Outfall');
    await saveAs(user, 'Outfall');
    assert.equal(await requests(), 1);
  },
  { prepare: countRequestsToPersist },
);

const asOnPlainHttp = (page) =>
  page.addInitScript(() => {
    delete Navigator.prototype.locks;
    delete Navigator.prototype.storage;
  });

userTest(
  'saving works without the features that need a secure address',
  async (user) => {
    await user.solve(HALF_FULL_PIPE);
    await saveAs(user, 'Outfall');
    assert.deepEqual(await storedNames(user), ['Outfall']);
  },
  { prepare: asOnPlainHttp },
);
