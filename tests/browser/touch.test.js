// One tap is one action.
import assert from 'node:assert/strict';
import { SMALL_PHONE } from '../support/browser.js';
import { fingersOf, HALF_FULL_PIPE, saveAs, userTest } from '../support/browserTest.js';
import { STRUCTURE_TYPES } from '../support/examples.js';

const onSmallPhone = { viewport: SMALL_PHONE };

userTest('a tap, or two, on a Saved row reaches nothing on the Calculator beneath it', async (user) => {
  await user.solve(HALF_FULL_PIPE);
  await saveAs(user, 'Outfall A');
  await user.back();
  await user.tap('open-saved');
  for (const open of [user.tap, (await fingersOf(user)).doubleTap]) {
    await open('saved-row');
    assert.deepEqual([await user.value('flow'), await user.focusedKey()], ['11.311', undefined]);
    await user.back();
  }
});

userTest(
  'a double tap on any Home tile only opens it',
  async (user) => {
    const { doubleTap } = await fingersOf(user);
    for (const structureType of STRUCTURE_TYPES) {
      await doubleTap(`structure-${structureType}`);
      assert.deepEqual(
        [await user.role('flow'), await user.find('clear-entries').isDisabled()],
        ['result', true],
      );
      await user.back();
    }
  },
  onSmallPhone,
);

userTest(
  'a double tap on Pick, the hide key, a low field, Clear or Back does it once',
  async (user) => {
    const { doubleTap, quickTaps } = await fingersOf(user);
    await user.tap('structure-trapChannel');
    await user.press('2');
    await doubleTap('key-hide');
    assert.equal(await user.find('key-7').count(), 0);
    await doubleTap('field-n');
    assert.deepEqual([await user.focusedKey(), await user.value('n')], ['n', '']);
    await doubleTap('open-roughness');
    assert.equal(await user.find('roughness-search').count(), 1);
    await quickTaps({ x: 22, y: 22 }, { x: 22, y: 22 });
    await doubleTap('clear-entries');
    assert.deepEqual([await user.value('depth'), await user.text('clear-entries')], ['', 'Undo']);
  },
  onSmallPhone,
);

userTest(
  'a repeated digit counts, and so do quick taps on neighbouring keys, but not on a key that was not there',
  async (user) => {
    await user.tap('structure-circularPipe');
    await user.tap('solve-for-slope');
    const { doubleTap, quickTaps } = await fingersOf(user);
    const { x, y } = await user.find('key-2').boundingBox();
    await doubleTap('key-1');
    await quickTaps({ x: x - 9, y: y + 20 }, { x: x + 6, y: y + 20 });
    // Full appears where MGD was.
    await doubleTap('key-mgd');
    assert.deepEqual(await user.values('flow', 'depthRatio'), ['1112', '']);
  },
);

userTest('keys act on lifting, in order, when thumbs overlap; one that slides off does not', async (user) => {
  await user.tap('structure-circularPipe');
  await user.fill({ ...HALF_FULL_PIPE.inputs, n: '.0' });
  const { touch } = await fingersOf(user);
  const thumbOn = async (name, id) => ({ id, ...(await user.centreOf(user.find(`key-${name}`))) });
  const [one, three, calc] = [await thumbOn(1, 1), await thumbOn(3, 2), await thumbOn('calc', 3)];

  await touch('touchStart', [one]);
  await touch('touchMove', [{ ...one, y: one.y - 150 }]);
  await touch('touchEnd');
  await touch('touchStart', [one]);
  await touch('touchStart', [one, three]);
  await touch('touchEnd', [three]);
  await touch('touchEnd');
  await touch('touchStart', [calc]);
  assert.deepEqual(await user.values('n', 'flow'), ['0.013', '']);
  await touch('touchEnd');
  assert.equal(await user.value('flow'), '11.311');
});

userTest('holding backspace clears the field', async (user) => {
  await user.tap('structure-circularPipe');
  await user.press('345');
  const { touch } = await fingersOf(user);
  await touch('touchStart', [await user.centreOf(user.find('key-backspace'))]);
  await user.page.waitForTimeout(1200);
  await touch('touchEnd');
  assert.equal(await user.value('depth'), '');
});

userTest('a double tap on Next skips no empty row, and two slow taps do', async (user) => {
  await user.tap('structure-circularPipe');
  await user.press('1');
  await (await fingersOf(user)).doubleTap('key-next');
  assert.equal(await user.focusedKey(), 'diameter');
  await user.tap('key-next');
  assert.equal(await user.focusedKey(), 'slope');
});
