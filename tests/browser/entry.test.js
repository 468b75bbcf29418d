import assert from 'node:assert/strict';
import { SMALL_PHONE } from '../support/browser.js';
import { assertInView, assertNear, HALF_FULL_PIPE, userTest } from '../support/browserTest.js';

userTest('normal depth takes 15 taps', async (user) => {
  await user.tap('structure-circularPipe');
  assert.equal(await user.focusedKey(), 'depth');
  await user.tap('solve-for-depth');
  assert.equal(1 + (await user.press('11.3 next 2 next 1 unit .013 calc')), 15);
  assertNear(await user.value('depth'), 1, 0.002);
  assert.equal(await user.find('key-7').count(), 0);
  assert.equal(await user.page.locator('input').count(), 0);
});

userTest('a capacity at 80% full, and the least slope for 2 ft/s', async (user) => {
  await user.tap('structure-circularPipe');
  await user.press('80 as-depthRatio 18 unit 1 unit .013 calc');
  // 0.9775 of its full flow of 10.504 cfs.
  assert.equal(await user.value('flow'), '10.268');
  await user.tap('clear-entries');
  await user.tap('solve-for-slope');
  await user.press('2 as-velocity full 8 unit .013 calc');
  assert.equal(await user.value('slope'), '0.00334');
});

userTest('Next after a unit key skips no field', async (user) => {
  await user.tap('structure-orificeRect');
  await user.press('6 unit next 12 unit next 3 calc');
  // 0.6 × 0.5 × √(2 × 32.174 × 3).
  assert.deepEqual(await user.values('height', 'width', 'head', 'flow'), ['6', '12', '3.000', '4.168']);
});

userTest('after the last field, digits do nothing and backspace goes back to it', async (user) => {
  await user.tap('structure-weirCipolletti');
  await user.press('25 next 6 unit');
  assert.ok(await user.find('key-7').isDisabled());
  await user.press('7 <');
  assert.deepEqual(
    [await user.focusedKey(), ...(await user.values('length', 'head'))],
    ['head', '25.000', '6'],
  );
});

userTest('a gutter’s depression holds through a change of mind', async (user) => {
  await user.tap('structure-gutterComposite');
  await user.tap('solve-for-spread');
  await user.press('4 next 2 unit 1.5 unit 2 next 2 as-depression .016 calc');
  assert.deepEqual(await user.values('spread', 'depression', 'gutterSlope'), ['9.808', '2', '0.103']);
  await user.tap('solve-for-crossSlope');
  await user.tap('solve-for-spread');
  await user.fill({ gutterWidth: '3 calc' });
  assert.equal(await user.value('spread'), '9.108');
});

userTest('an empty row offers the last answer', async (user) => {
  await user.tap('structure-rectChannel');
  await user.press('2.5 next 6 next .2 unit .015 calc');
  await user.tap('solve-for-depth');
  await user.press('150 calc');
  await user.tap('solve-for-width');
  assert.deepEqual(
    [await user.value('depth'), await user.text('offer-depth')],
    ['', 'Last result. Use 3.953 ft'],
  );
  await user.tap('offer-depth');
  await user.press('calc');
  assert.equal(await user.value('width'), '6.000');
});

userTest('a likely slip is mended in one tap, and the preview follows', async (user) => {
  await user.tap('structure-circularPipe');
  await user.press('50 as-depthRatio 24 next 1 unit .013');
  assert.equal(await user.text('hint-diameter'), '24 ft. Use 24 in');
  await user.tap('hint-diameter');
  assert.deepEqual(
    [await user.text('pad-status'), await user.value('flow')],
    ['Preview: Q = 11.311 cfs', ''],
  );
});

userTest('read a V-notch at 3 in, in gpm and L/s', async (user) => {
  // 0.58 × 8/15 × √(2 × 32.174) × 0.25^2.5 = 0.07754 cfs.
  await user.tap('structure-weirVNotch');
  await user.press('90 next 3 unit calc');
  await user.sees('34.8 gpm');
  await user.tap('units-SI');
  await user.sees('2.20 L/s');
});

userTest('a head below an opening’s centre is typed with ±', async (user) => {
  await user.tap('structure-orificeCircular');
  await user.press('10 unit -.022 calc');
  assert.equal(await user.value('flow'), '0.500');
  await user.sees('water 0.395 ft above its invert');
});

userTest(
  'the reason that Calc is off stays in view, and a tap on it goes to the field',
  async (user) => {
    await user.tap('structure-trapChannel');
    await user.tap('solve-for-depth');
    await user.press('0 next 2 next 4 next 3 next 2 unit .035 hide');
    assert.equal(await user.text('pad-status'), 'Flow Q: Must be more than 0.');
    await user.tap('pad-status');
    assert.equal(await user.focusedKey(), 'flow');
    await assertInView(user, 'field-flow');
  },
  { viewport: SMALL_PHONE },
);

userTest('entries stay until Clear, which can be undone', async (user) => {
  await user.solve(HALF_FULL_PIPE);
  await user.back();
  await user.tap('structure-circularPipe');
  assert.equal(await user.value('flow'), '11.311');
  await user.tap('clear-entries');
  assert.deepEqual([await user.value('diameter'), await user.focusedKey()], ['', 'depth']);
  await user.tap('clear-entries');
  assert.equal(await user.value('flow'), '11.311');
});
