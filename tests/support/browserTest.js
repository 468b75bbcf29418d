import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startApp } from './browser.js';

export const HALF_FULL_PIPE = {
  structureType: 'circularPipe',
  solveFor: 'flow',
  inputs: { depth: 1, diameter: 2, slope: 0.01, n: 0.013 },
};

export const app = {};
before(async () => Object.assign(app, await startApp()));
after(() => app.stop());

/** A test on a fresh install, which also fails on any error in the page or request to another host. */
export function userTest(name, body, options) {
  test(name, async () => {
    const faults = [];
    async function prepare(page) {
      page.on('pageerror', (error) => faults.push(error.message));
      page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
      page.on('request', (request) => request.url().includes(app.url) || faults.push(request.url()));
      await options?.prepare?.(page);
    }
    const user = await app.open({ ...options, prepare });
    await body(user);
    assert.deepEqual(faults, []);
    await user.page.context().close();
  });
}

export function assertNear(text, expected, share) {
  assert.ok(Math.abs(Number(text) / expected - 1) <= share, `${text} is not within ${share} of ${expected}`);
}

/** Waits until an element lies between the selector and the dock. */
export const inView = (user, id) =>
  user.page.waitForFunction((testId) => {
    const box = (name) => document.querySelector(`[data-testid="${name}"]`).getBoundingClientRect();
    return box(testId).top >= box('solve-for-flow').bottom && box(testId).bottom <= box('open-info').top;
  }, id);

export async function saveAs(user, name, notes = '') {
  await user.tap('open-save');
  await user.find('save-name').fill(name);
  await user.find('save-notes').fill(notes);
  await user.tap('save-confirm');
  await user.find('save-name').waitFor({ state: 'detached' });
}
