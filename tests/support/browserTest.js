import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startApp } from './browser.js';

export { assertNear, HALF_FULL_PIPE } from './acceptance.js';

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

/** Those of these elements that cannot be seen whole, without scrolling. */
const outOfView = (user, ids) =>
  user.page.evaluate(async (testIds) => {
    const shareSeen = (element) =>
      new Promise((resolve) =>
        new IntersectionObserver(([{ intersectionRatio }]) => resolve(intersectionRatio)).observe(element),
      );
    const elements = testIds.map((id) => document.querySelector(`[data-testid="${id}"]`));
    const shares = await Promise.all(elements.map((element) => (element ? shareSeen(element) : 0)));
    return testIds.filter((id, index) => shares[index] < 0.98);
  }, ids);

export const assertInView = async (user, ...ids) => assert.deepEqual(await outOfView(user, ids), []);

/** Raw touches, for gestures and overlapping thumbs. */
export async function fingersOf(user) {
  const devtools = await user.page.context().newCDPSession(user.page);
  const touch = (type, touchPoints = [], timestamp) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });

  /** The events carry their own times, so a busy machine cannot turn quick taps into slow ones. */
  async function quickTaps(...points) {
    await user.page.waitForTimeout(350);
    const start = Date.now() / 1000;
    for (const [index, point] of points.entries()) {
      await touch('touchStart', [point], start + 0.15 * index);
      await touch('touchEnd', [], start + 0.15 * index + 0.05);
      await user.page.waitForTimeout(150);
    }
    await user.page.waitForTimeout(350);
  }

  async function doubleTap(id) {
    const { x, y } = await user.centreOf(user.find(id));
    await quickTaps({ x, y }, { x: x + 4, y: y + 6 });
  }

  async function swipeLeft(id) {
    const { x, y } = await user.centreOf(user.find(id));
    await touch('touchStart', [{ x: x + 100, y }]);
    for (let step = 1; step <= 10; step++) await touch('touchMove', [{ x: x + 100 - 20 * step, y }]);
    await touch('touchEnd');
  }

  return { touch, quickTaps, doubleTap, swipeLeft };
}

export async function saveAs(user, name, notes = '') {
  await user.tap('open-save');
  await user.find('save-name').fill(name);
  await user.find('save-notes').fill(notes);
  await user.tap('save-confirm');
  await user.find('save-name').waitFor({ state: 'detached' });
}
