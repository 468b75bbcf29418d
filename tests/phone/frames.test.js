// Yoga and CSS lay the same styles out differently. On one walk through the app, every test id must be in the same place.
import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { HALF_FULL_PIPE } from '../support/acceptance.js';
import { LANDSCAPE, PHONE, startApp } from '../support/browser.js';
import { phoneTest } from './rig/phoneTest.js';

const TOLERANCE = 3;
const SIDES = ['x', 'y', 'width', 'height'];

/** The steps from each scene to the next. */
const TOUR = {
  home: (user) => user.frames(),
  entering: (user) => user.tap('structure-circularPipe'),
  picker: (user) => user.tap('open-roughness'),
  async info(user) {
    await user.back();
    await user.tap('open-info');
  },
  async solved(user) {
    await user.back();
    await user.fill(HALF_FULL_PIPE.inputs);
    await user.tap('key-calc');
  },
  saving: (user) => user.tap('open-save'),
  async report(user) {
    await user.type('save-name', 'Culvert 7');
    await user.tap('save-confirm');
    await user.tap('open-report');
  },
  async saved(user) {
    await user.back();
    await user.back();
    await user.tap('open-saved');
  },
  deleting: (user) => user.tap('saved-delete'),
  async sized(user) {
    await user.tap('delete-confirm');
    await user.back();
    await user.tap('structure-circularPipe');
    await user.tap('solve-for-diameter');
    await user.fill({ flow: 8 });
    await user.tap('key-calc');
  },
  limits: (user) => user.tap('open-limits'),
  async missed(user) {
    await user.press('18 unit 50 next 9 calc');
    await user.tap('units-SI');
    await user.tap('key-calc');
  },
  async detailed(user) {
    await user.tap('units-US');
    await user.back();
    await user.solve({ structureType: 'weirRect', solveFor: 'flow', inputs: { length: 4, head: 1 } });
    await user.tap('add-tailwater');
    await user.press('.5 calc');
  },
  async failed(user) {
    await user.back();
    await user.solve({
      structureType: 'rectChannel',
      solveFor: 'depth',
      inputs: { flow: 90, width: 2, height: 1, slope: 0.001, n: 0.013 },
    });
  },
};

let browser;
before(async () => (browser = await startApp()));
after(() => browser.stop());

function framesOf(elements) {
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.ownerSVGElement;
  return elements
    .filter(isShown)
    .map((element) => [element.dataset.testid, element.getBoundingClientRect().toJSON()]);
}

async function openBrowser({ width, height }) {
  const user = await browser.open({ viewport: { width, height }, serviceWorkers: 'block' });
  await user.page.evaluate(() => document.fonts.ready);
  return {
    ...user,
    type: (id, text) => user.find(id).fill(text),
    frames: async () => Object.fromEntries(await user.page.locator('[data-testid]').evaluateAll(framesOf)),
  };
}

function differences(onPhone, inBrowser) {
  return Object.keys({ ...inBrowser, ...onPhone }).flatMap((id) => {
    const [phone, web] = [onPhone[id], inBrowser[id]];
    if (!phone || !web) return `${id} is only ${web ? 'in the browser' : 'on the phone'}`;
    return SIDES.filter((side) => !(Math.abs(phone[side] - web[side]) <= TOLERANCE)).map(
      (side) => `${id}: ${side} is ${phone[side].toFixed(1)}, and ${web[side].toFixed(1)} in the browser`,
    );
  });
}

/** The browser runs in real time, so it is given some to come to rest. */
async function lastingDifferences(phone, web) {
  for (let triesLeft = 30; ; triesLeft--) {
    const found = differences(phone.frames(), await web.frames());
    if (found.length === 0 || triesLeft === 0) return found;
    await web.page.waitForTimeout(100);
  }
}

for (const screen of [
  { platform: 'ios', ...PHONE },
  { platform: 'ios', width: 320, height: 568 },
  { platform: 'android', width: 360, height: 740 },
  { platform: 'android', ...LANDSCAPE },
]) {
  phoneTest(
    `at ${screen.width} by ${screen.height}, each screen's frames are the browser's`,
    async (phone) => {
      const web = await openBrowser(screen);
      const faults = [];
      for (const [scene, reach] of Object.entries(TOUR)) {
        await reach(phone);
        await reach(web);
        assert.notDeepEqual(phone.frames(), {});
        faults.push(...(await lastingDifferences(phone, web)).map((fault) => `${scene}: ${fault}`));
      }
      assert.equal(faults.length, 0, faults.join('\n'));
    },
    { ...screen, insets: {} },
  );
}
