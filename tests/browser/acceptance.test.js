// The specification's twelve acceptance checks, by touch.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { assertNear, fingersOf, HALF_FULL_PIPE, saveAs, userTest } from '../support/browserTest.js';

/** Solves the pipe, and gives each depth that its water was drawn at on the way to half full. */
async function risingWater(user) {
  await user.page.evaluate(() => {
    const heightOf = (part) => document.querySelector(`[data-testid="drawn-${part}"]`)?.getBBox().height;
    window.fills = new Set();
    new MutationObserver(
      () => heightOf('water') && window.fills.add(heightOf('water') / heightOf('wall')),
    ).observe(document, { subtree: true, childList: true, attributes: true });
  });
  await user.solve(HALF_FULL_PIPE);
  await user.page.waitForFunction(() => Math.abs([...window.fills].at(-1) - 0.5) < 1e-4);
  return user.page.evaluate(() => [...window.fills]);
}

userTest('1, 2, 5: pipe flow, its water, the unit switch and its diameter', async (user) => {
  const fills = await risingWater(user);
  assert.ok(fills.length > 1 && fills.every((fill) => fill < 0.5001));
  assertNear(await user.value('flow'), 11.3, 0.01);

  await user.tap('units-SI');
  assert.deepEqual([await user.value('flow'), await user.value('diameter')], ['0.320', '0.610']);
  await user.tap('units-US');
  assert.equal(await user.value('diameter'), '2.000');

  await user.tap('solve-for-diameter');
  await user.press('11.3');
  await user.tap('key-calc');
  assertNear(await user.value('diameter'), 2, 0.002);
});

userTest(
  '1: under reduced motion the water stands at once',
  async (user) => {
    assert.equal((await risingWater(user)).length, 1);
  },
  { reducedMotion: 'reduce' },
);

userTest('3: flow beyond capacity', async (user) => {
  await user.solve({
    ...HALF_FULL_PIPE,
    solveFor: 'depth',
    inputs: { flow: 50, diameter: 1, slope: 0.001, n: 0.013 },
  });
  await user.sees('Flow exceeds capacity for this section');
  assert.deepEqual([await user.value('depth'), await user.value('velocity')], ['', '']);
});

userTest('4: colour coding', async (user) => {
  const strongestChannel = async (key) => {
    const colour = await user
      .find(`field-${key}`)
      .evaluate((field) => getComputedStyle(field).backgroundColor);
    const channels = colour.match(/\d+/g).map(Number);
    return ['red', 'green', 'blue'][channels.indexOf(Math.max(...channels))];
  };
  await user.tap('structure-rectChannel');
  await user.tap('solve-for-width');
  assert.deepEqual([await user.role('width'), await strongestChannel('width')], ['result', 'green']);
  assert.equal(await user.role('height'), 'optional');
  for (const [key, value] of Object.entries({ flow: 10, depth: 1, slope: 0.01, n: 0.013 })) {
    assert.deepEqual([await user.role(key), await strongestChannel(key)], ['required', 'blue']);
    assert.ok(await user.find('key-calc').isDisabled());
    await user.fill({ [key]: value });
  }
  assert.ok(await user.find('key-calc').isEnabled());
  await user.fill({ n: 5 });
  assert.deepEqual([await user.role('n'), await strongestChannel('n')], ['invalid', 'red']);
  assert.ok(await user.find('key-calc').isDisabled());
});

userTest('6: uniform gutter spread is 9.35 ft, as its formula gives', async (user) => {
  const inputs = { flow: 2, crossSlope: 0.02, roadSlope: 0.01, n: 0.016 };
  await user.solve({ structureType: 'gutterUniform', solveFor: 'spread', inputs });
  assertNear(await user.value('spread'), 9.35, 0.001);
});

userTest('7: 90° V-notch weir', async (user) => {
  await user.solve({ structureType: 'weirVNotch', solveFor: 'flow', inputs: { angle: 90, head: 0.5 } });
  assertNear(await user.value('flow'), 0.44, 0.03);
});

userTest('8: roughness picker', async (user) => {
  await user.tap('structure-circularPipe');
  await user.tap('open-roughness');
  await user.find('roughness-search').fill('granite');
  await user.sees('No material matches');
  await user.find('roughness-search').fill(' CONCRETE ');
  await user.touch(user.page.getByRole('button', { name: /^Concrete/ }).first());
  assert.match(await user.text('field-n'), /Concrete pipe or culvert/);
  assert.equal(await user.value('n'), '0.013');
  await user.fill({ n: 0.012 });
  assert.doesNotMatch(await user.text('field-n'), /Concrete/);
});

userTest('9, 10: save, reload, reopen, and swipe to delete', async (user) => {
  const shown = () => Promise.all(['flow', 'depth', 'diameter', 'slope', 'n', 'velocity'].map(user.value));
  await user.solve(HALF_FULL_PIPE);
  await user.find('value-velocity').waitFor();
  const before = await shown();
  await saveAs(user, 'Outfall A');

  await user.page.reload();
  await user.tap('open-saved');
  assert.match(await user.find('saved-row').innerText(), /Outfall A\s+Flow Q = 11\.311 cfs\s+Circular pipe/);
  await user.tap('saved-row');
  await user.find('field-flow').waitFor();
  assert.deepEqual(await shown(), before);

  await user.back();
  await (await fingersOf(user)).swipeLeft('saved-row');
  await user.tap('delete-confirm');
  await user.sees('No saved calculations yet. Run one and tap Save.');
});

userTest(
  '11: E-mail without mail gives the notice and a share sheet with the PDF',
  async (user) => {
    await user.solve(HALF_FULL_PIPE);
    await user.tap('open-report');
    await user.tap('report-email');
    await user.sees('No mail account set up');
    assert.equal(await user.page.evaluate(() => window.shared.slice(0, 5).text()), '%PDF-');
  },
  {
    prepare: (page) =>
      page.addInitScript(() => {
        navigator.canShare = () => true;
        navigator.share = async ({ files }) => {
          [window.shared] = files;
          throw new DOMException('The user closed the sheet', 'AbortError');
        };
      }),
  },
);

userTest('11: with no share sheet the PDF downloads', async (user) => {
  await user.solve(HALF_FULL_PIPE);
  await user.tap('open-report');
  const [download] = await Promise.all([user.page.waitForEvent('download'), user.tap('report-share')]);
  assert.equal(download.suggestedFilename(), 'Circular-pipe-report.pdf');
  assert.match(await readFile(await download.path(), 'latin1'), /^%PDF-/);
});

userTest('12: Info on the trapezoidal channel', async (user) => {
  await user.tap('structure-trapChannel');
  await user.tap('open-info');
  for (const text of [
    ...['Flow Q', 'Normal depth y', 'Bottom width b', 'Left side slope zL', 'Right side slope zR', 'Slope S'],
    ...[
      'Manning’s n',
      'Q = (k/n)·A·R^(2/3)·S^(1/2)',
      'US: k = 1.486',
      'SI: k = 1',
      'HEC-22',
      'inlet control',
    ],
    'Unit keys',
  ]) {
    await user.sees(text);
  }
});
