// Serves the built app and drives it in Chromium. The browser tests and the benchmark share this.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { chromium } from 'playwright-core';
import { stepsBy } from './steps.js';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 360, height: 640 };
export const LANDSCAPE = { width: 800, height: 336 };

function findChromium() {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    process.env.PATH.split(delimiter).map((folder) => join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

// Hinting would round each glyph's width, which no phone does.
export const launchChromium = () =>
  chromium.launch({ executablePath: findChromium(), args: ['--font-render-hinting=none'] });

const DOUBLE_TAP = { ms: 320, distance: 40 };

const isPadKey = (id) => /^key-(?!calc|hide)/.test(id);

/** What a user does by touch, by test id. Screens beneath the top one stay in the page, so only visible parts count. */
export function userOf(page) {
  const find = (id) => page.getByTestId(id).filter({ visible: true });
  let last = { time: 0 };

  async function centreOf(locator) {
    await locator.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** A script is quicker than a person, so it waits where two separate taps would be one double tap. */
  async function touch(locator, id) {
    const { x, y } = await centreOf(locator);
    const isNear = Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.distance;
    if (isNear && !(isPadKey(id) && isPadKey(last.id)))
      await setTimeout(Math.max(last.time + DOUBLE_TAP.ms - Date.now(), 0));
    await page.touchscreen.tap(x, y);
    last = { id, x, y, time: Date.now() };
  }

  const tap = (id) => touch(find(id), id);

  const value = async (key) => ((await find(`value-${key}`).count()) ? find(`value-${key}`).innerText() : '');

  return {
    page,
    find,
    centreOf,
    touch,
    tap,
    ...stepsBy(tap),
    value,
    values: (...keys) => Promise.all(keys.map(value)),
    text: async (id) => (await find(id).innerText()).replace(/[\s\u200b]+/g, ' ').trim(),
    back: () => touch(page.getByRole('button', { name: 'Go back' })),
    sees: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    role: async (key) => (await find(`field-${key}`).getAttribute('aria-label')).split(', ').pop(),
    focusedKey: () =>
      page.evaluate(() => document.querySelector('[aria-current=true]')?.dataset.testid.slice(6)),
  };
}

export async function startApp() {
  const script = fileURLToPath(new URL('../../bin/serve.js', import.meta.url));
  const server = spawn(process.execPath, [script], { env: { ...process.env, PORT: '0' } });
  const [banner] = await once(server.stdout, 'data');
  const [url] = String(banner).match(/http:\S+/);
  const browser = await launchChromium().catch((error) => {
    server.kill();
    throw error;
  });

  /** A fresh install. `prepare(page)` runs before the app loads. */
  async function open({ prepare, ...options } = {}) {
    const context = await browser.newContext({ viewport: PHONE, hasTouch: true, ...options });
    context.setDefaultTimeout(15_000);
    const page = await context.newPage();
    await prepare?.(page);
    await page.goto(url);
    await page.getByTestId('open-saved').waitFor();
    return userOf(page);
  }

  async function stop() {
    await browser.close();
    server.kill();
  }

  return { url, browser, open, stop };
}
