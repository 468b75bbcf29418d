// Serves the built app and drives it in Chromium. The browser tests and the benchmark share this.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { chromium } from 'playwright-core';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 360, height: 640 };

function findChromium() {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    process.env.PATH.split(delimiter).map((folder) => join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

export const launchChromium = () => chromium.launch({ executablePath: findChromium() });

const KEY_IDS = { '.': 'point', '<': 'backspace' };

/** What a user does, by test id. Screens beneath the top one stay in the page, so only visible parts count. */
export function userOf(page) {
  const find = (id) => page.getByTestId(id).filter({ visible: true });
  const tap = (id) => find(id).click();

  async function type(text) {
    for (const character of String(text)) await tap(`key-${KEY_IDS[character] ?? character}`);
  }

  async function fill(values) {
    for (const [key, value] of Object.entries(values)) {
      await tap(`field-${key}`);
      await type(value);
    }
  }

  async function solve({ structureType, solveFor, inputs }) {
    await tap(`structure-${structureType}`);
    await tap(`solve-for-${solveFor}`);
    await fill(inputs);
    await tap('key-calc');
  }

  return {
    page,
    find,
    tap,
    type,
    fill,
    solve,
    back: () => page.getByRole('button', { name: 'Go back' }).click(),
    sees: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    value: async (key) => ((await find(`value-${key}`).count()) ? find(`value-${key}`).innerText() : ''),
    role: async (key) => (await find(`field-${key}`).getAttribute('aria-label')).split(', ').pop(),
    focusedKey: () => page.evaluate(() => document.querySelector('[aria-current]')?.dataset.testid.slice(6)),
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
    const context = await browser.newContext({ viewport: PHONE, ...options });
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
