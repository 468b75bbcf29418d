import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { SMALL_PHONE } from '../support/browser.js';
import { assertInView, HALF_FULL_PIPE, saveAs, userTest } from '../support/browserTest.js';

userTest(
  'a pipe is sized and checked in 12 taps, and the next in 5',
  async (user) => {
    await user.tap('structure-circularPipe');
    await user.tap('solve-for-diameter');
    assert.equal(1 + (await user.press('12 next .5 unit .013 calc')), 12);
    assert.equal(await user.text('size-24'), '24 in 75.0 % 64.6 % 5.588 ft/s');
    await assertInView(user, 'size-21', 'size-24', 'size-27');

    await user.tap('field-flow');
    assert.equal(1 + (await user.press('7 next 1 calc')), 5);
    // 15 in carries 6.46 cfs at 1%, and 18 in 10.5.
    assert.equal(await user.value('standardDiameter'), '18');
    await user.tap('size-18');
    assert.deepEqual([await user.role('depth'), await user.value('diameter')], ['result', '1.500']);
  },
  { viewport: SMALL_PHONE },
);

userTest('a pipe sized for a depth left over is sized full in one tap', async (user) => {
  await user.solve(HALF_FULL_PIPE);
  await user.tap('solve-for-diameter');
  await user.press('12 next .005 calc');
  await user.sees('Sized for a depth of 1.000 ft');
  await user.tap('size-for-full');
  assert.equal(await user.value('diameter'), '1.796');
});

userTest('a pipe that is too small offers a size and a slope', async (user) => {
  await user.solve({
    ...HALF_FULL_PIPE,
    solveFor: 'depth',
    inputs: { flow: 12, diameter: '18 unit', slope: '.5 unit', n: 0.013 },
  });
  assert.deepEqual(
    [await user.text('fix-diameter'), await user.text('fix-slope')],
    ['Use 24 in', 'Use a slope of 1.31 %'],
  );
  await user.tap('fix-diameter');
  assert.deepEqual(await user.values('diameter', 'depth', 'velocity'), ['24', '1.292', '5.588']);
});

userTest('a ditch has the outputs that reviewers ask for, and a rating that downloads', async (user) => {
  await user.tap('structure-trapChannel');
  await user.tap('solve-for-depth');
  await user.press('20 next 2 next 4 next 3 next 2 unit .035 calc');
  const [download] = await Promise.all([user.page.waitForEvent('download'), user.tap('rating-share')]);
  assert.deepEqual(
    await user.values('shear', 'maxShear', 'velocityHead', 'specificEnergy', 'criticalSlope'),
    ['0.697', '1.164', '0.258', '1.191', '0.0225'],
  );
  assert.equal(download.suggestedFilename(), 'Trapezoidal-channel-rating.csv');
  assert.match(
    readFileSync(await download.path(), 'utf8'),
    /^Normal depth y \(ft\),Flow Q \(cfs\),Velocity V \(ft\/s\)\n0\.000,0\.000,/,
  );
});

userTest('the title line, Info and the saved row follow a choice', async (user) => {
  const inputs = { diameter: 1.74, head: 0.33 };
  await user.solve({
    structureType: 'orificeCircular',
    choices: { opening: 'horizontal' },
    solveFor: 'flow',
    inputs,
  });
  await user.sees('Horizontal (riser top)');
  await user.tap('open-info');
  await user.sees('Q = Cw·P·H^1.5');
  await user.back();
  await saveAs(user, 'Riser');
  await user.back();
  await user.tap('open-saved');
  assert.match(await user.text('saved-row'), /3\.451 cfs Circular orifice, horizontal/);
});

userTest(
  'with four limits set, the next pipe takes 5 taps and shows its inputs, verdict and size',
  async (user) => {
    await user.tap('structure-circularPipe');
    await user.tap('solve-for-diameter');
    await user.press('12 next .5 unit .013');
    assert.equal(await user.find('verdict').count(), 0);
    await user.tap('open-limits');
    await user.press('18 unit 80 next 3 next');
    await user.fill({ maxVelocity: '15 calc' });
    await user.tap('field-flow');
    assert.equal(1 + (await user.press('3 next 1 calc')), 5);
    assert.equal(await user.value('standardDiameter'), '18');
    assert.match(
      await user.find('verdict').getAttribute('aria-label'),
      /^18 in diameter \(at least 18\).*, meets$/,
    );
    await assertInView(user, 'field-flow', 'field-n', 'verdict', 'size-18');

    await user.tap('size-15');
    assert.match(
      await user.find('verdict').getAttribute('aria-label'),
      /^Misses: 15 in diameter \(at least 18\).*, misses$/,
    );
    await saveAs(user, 'P-2');
    await user.tap('fix-diameter');
    assert.match(await user.text('verdict'), /^✓/);
    await user.back();
    await user.tap('open-saved');
    assert.match(await user.text('saved-row'), /Misses: 15 in diameter \(at least 18\).* 20\d\d, \d\d:\d\d/);
    const [download] = await Promise.all([user.page.waitForEvent('download'), user.tap('saved-share')]);
    assert.match(readFileSync(await download.path(), 'utf8'), /^\ufeffName,Notes,Saved,.*\nP-2,/);
  },
  { viewport: SMALL_PHONE },
);

userTest('in SI the size list’s heading changes the series, and solves again', async (user) => {
  await user.tap('structure-circularPipe');
  await user.tap('units-SI');
  await user.tap('solve-for-diameter');
  await user.press('124 unit 200 one-in .01333 calc');
  assert.deepEqual(
    [await user.value('standardDiameter'), await user.text('field-slope')],
    ['450', 'Slope S 1 in 200'],
  );
  await user.tap('choice-series-by100');
  assert.equal(await user.value('standardDiameter'), '400');
});

userTest('a spillway takes its details from the line under the rows', async (user) => {
  await user.tap('structure-weirRect');
  await user.sees('Sharp crest');
  await user.tap('choice-crest-broad');
  await user.press('20 next 1');
  await user.tap('add-breadth');
  await user.press('10');
  await user.tap('add-sideSlope');
  await user.press('4 calc');
  assert.deepEqual(await user.values('flow', 'breadth', 'coefficient'), ['62.176', '10.000', '2.680']);
});
