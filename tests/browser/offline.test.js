import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { build } from 'vite';
import { app, HALF_FULL_PIPE, saveAs, userTest } from '../support/browserTest.js';

const scratch = mkdtempSync(join(tmpdir(), 'hydraulic-calculator-'));
after(() => rmSync(scratch, { recursive: true }));

const FIRST_BUILD = 'dist';
const LATER_BUILD = join(scratch, 'later');
// Hashes in another alphabet give every script and font a new name.
await build({
  logLevel: 'silent',
  build: { outDir: LATER_BUILD, rolldownOptions: { output: { hashCharacters: 'hex' } } },
});

const assetsOf = (folder) => readdirSync(join(folder, 'assets')).sort();

/** A copy of the package on a port of its own, which a test can rebuild or stop. */
async function startSite(t) {
  const root = mkdtempSync(join(scratch, 'site-'));
  for (const part of ['package.json', 'bin', FIRST_BUILD])
    cpSync(part, join(root, part), { recursive: true });
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'), 'junction');
  const server = spawn(process.execPath, [join(root, 'bin/serve.js')], {
    env: { ...process.env, PORT: '0' },
  });
  t.after(() => server.kill());
  const [banner] = await once(server.stdout, 'data');
  return {
    url: String(banner).match(/http:\S+/)[0],
    publish(folder, filter) {
      rmSync(join(root, 'dist'), { recursive: true });
      cpSync(folder, join(root, 'dist'), { recursive: true, filter });
    },
    async stop() {
      server.kill();
      await once(server, 'exit');
    },
  };
}

/** A first visit, which lasts until the app is stored. */
async function visit(t) {
  const site = await startSite(t);
  const user = await app.open();
  t.after(() => user.page.context().close());
  await user.page.goto(site.url);
  await user.page.waitForFunction(() => navigator.serviceWorker.controller);
  return { site, user, page: user.page };
}

/** Looks for a new build, as the browser does after any page load, and gives the state that its worker ends in. */
const fetchUpdate = (page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = registration.installing;
    while (!['activated', 'redundant'].includes(worker.state)) {
      await new Promise((changed) => (worker.onstatechange = changed));
    }
    return worker.state;
  });

async function assertRuns(page, folder) {
  const script = (await page.locator('script[type=module]').getAttribute('src')).split('/').pop();
  assert.ok(assetsOf(folder).includes(script), `${script} is not from ${folder}`);
}

async function assertMakesPdf(user) {
  await user.tap('open-report');
  const [download] = await Promise.all([user.page.waitForEvent('download'), user.tap('report-share')]);
  const text = execFileSync('pdftotext', [await download.path(), '-'], { encoding: 'utf8' });
  // (1.486 / 0.013) · (π / 2) · 0.5^(2/3) · √0.01
  assert.match(text, /11\.311 cfs/);
}

const storedAssets = (page) =>
  page.evaluate(async () => {
    const [name] = await caches.keys();
    const requests = await (await caches.open(name)).keys();
    return requests.flatMap(({ url }) => url.split('/assets/').slice(1)).sort();
  });

test('after one visit, the app starts, solves and makes a PDF with no server', async (t) => {
  const { site, user, page } = await visit(t);
  await site.stop();
  await page.goto('about:blank');
  await page.goto(site.url);
  await user.solve(HALF_FULL_PIPE);
  await assertMakesPdf(user);
});

test('an open page still makes its PDF when the server has only a later build', async (t) => {
  const { site, user } = await visit(t);
  site.publish(LATER_BUILD);
  for (const [folder, status] of [
    [FIRST_BUILD, 404],
    [LATER_BUILD, 200],
  ]) {
    for (const name of assetsOf(folder)) {
      assert.equal((await fetch(`${site.url}assets/${name}`, { method: 'HEAD' })).status, status, name);
    }
  }
  await user.solve(HALF_FULL_PIPE);
  await assertMakesPdf(user);
});

test('a later build leaves an open page working, and is what the next start or reload gets', async (t) => {
  const { site, user, page } = await visit(t);
  await user.solve(HALF_FULL_PIPE);
  await saveAs(user, 'Outfall 7');
  site.publish(LATER_BUILD);
  assert.equal(await fetchUpdate(page), 'activated');
  await site.stop();

  const secondTab = await page.context().newPage();
  await secondTab.goto(site.url);
  await assertRuns(secondTab, LATER_BUILD);

  await page.bringToFront();
  await assertMakesPdf(user);
  await assertRuns(page, FIRST_BUILD);

  await page.reload();
  await assertRuns(page, LATER_BUILD);
  await page.goto(site.url);
  await user.tap('open-saved');
  await user.sees('Outfall 7');
});

test('a reload alone fetches a later build', async (t) => {
  const { site, page } = await visit(t);
  site.publish(LATER_BUILD);
  await page.addInitScript(
    () => (navigator.serviceWorker.oncontrollerchange = () => (window.isUpdated = true)),
  );
  await page.reload();
  await page.waitForFunction(() => window.isUpdated);
  await assertRuns(page, FIRST_BUILD);
  await page.reload();
  await assertRuns(page, LATER_BUILD);
});

test('a later build that arrives in part leaves the stored one whole', async (t) => {
  const { site, user, page } = await visit(t);
  site.publish(LATER_BUILD, (path) => !path.endsWith('.ttf'));
  assert.equal(await fetchUpdate(page), 'redundant');
  await site.stop();
  await page.goto('about:blank');
  await page.goto(site.url);
  await assertRuns(page, FIRST_BUILD);
  await user.solve(HALF_FULL_PIPE);
  await assertMakesPdf(user);
});

test('the earlier build is deleted at a start with no other page open', { timeout: 60_000 }, async (t) => {
  const { site, user, page } = await visit(t);
  site.publish(LATER_BUILD);
  assert.equal(await fetchUpdate(page), 'activated');
  await site.stop();
  await page.goto('about:blank');
  await page.goto(site.url);
  const expected = assetsOf(LATER_BUILD);
  while ((await storedAssets(page)).length > expected.length) await sleep(50);
  assert.deepEqual(await storedAssets(page), expected);
  await user.solve(HALF_FULL_PIPE);
  await assertMakesPdf(user);
});

userTest('the page has the manifest, icons and colour that a home screen needs', async ({ page }) => {
  const linked = (rel) => page.locator(`link[rel=${rel}]`).evaluate((link) => link.href);
  const response = await fetch(await linked('manifest'));
  assert.equal(response.headers.get('content-type'), 'application/manifest+json');
  const manifest = await response.json();
  assert.equal(manifest.name, 'Hydraulic Calculator');
  assert.equal(manifest.display, 'standalone');
  assert.equal(new URL(manifest.start_url, response.url).href, app.url);
  assert.equal(
    await page.locator('meta[name=theme-color]').first().getAttribute('content'),
    manifest.theme_color,
  );

  async function sizeOf(src) {
    const png = Buffer.from(await (await fetch(new URL(src, response.url))).arrayBuffer());
    return `${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`;
  }
  assert.deepEqual(new Set(manifest.icons.map(({ sizes }) => sizes)), new Set(['192x192', '512x512']));
  for (const { src, sizes } of manifest.icons) assert.equal(await sizeOf(src), sizes);
  assert.equal(await sizeOf(await linked('apple-touch-icon')), '180x180');
});
