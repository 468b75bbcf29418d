import assert from 'node:assert/strict';
import { assertNear, HALF_FULL_PIPE, userTest } from '../support/browserTest.js';

/** Taps digits and named keys, as in "11.3 next 1 unit", and counts the taps. */
async function press(user, keys) {
  const ids = keys.split(' ').flatMap((word) => (/^[a-z]/.test(word) ? [word] : [...word]));
  for (const id of ids) await user.tap(`key-${id === '.' ? 'point' : id}`);
  return ids.length;
}

userTest('normal depth takes 15 taps', async (user) => {
  await user.tap('structure-circularPipe');
  assert.equal(await user.focusedKey(), 'depth');
  await user.tap('solve-for-depth');
  assert.equal(1 + (await press(user, '11.3 next 2 next 1 unit .013 calc')), 15);
  assertNear(await user.value('depth'), 1, 0.002);
  assert.equal(await user.find('key-7').count(), 0);
  assert.equal(await user.page.locator('input').count(), 0);
});

userTest('size a storm pipe, then find the depth in it', async (user) => {
  await user.tap('structure-circularPipe');
  await user.tap('solve-for-diameter');
  await press(user, '12 next .5 unit .013 calc');
  await user.sees('21.5 in');
  assert.equal(await user.value('standardDiameter'), '24');
  await user.tap('solve-for-depth');
  await press(user, '24 unit calc');
  assert.equal(Math.round(await user.value('depthRatio')), 65);
});

userTest('check a ditch', async (user) => {
  await user.tap('structure-trapChannel');
  await user.tap('solve-for-depth');
  await press(user, '20 next 2 next 4 next 3 next 2 unit .035 calc');
  assert.equal(await user.value('depth'), '0.933');
  assertNear(await user.find('value-froude').innerText(), 0.95, 0.006);
  await user.sees('Subcritical flow');
});

userTest('check the spread of a gutter depressed 2 in', async (user) => {
  await user.tap('structure-gutterComposite');
  await user.tap('solve-for-spread');
  await press(user, '2 next 2 unit 1 unit 2 next 2 alias .016 calc');
  assertNear(await user.value('spread'), 7.57, 0.001);
  await user.sees('2 in depression');
});

userTest('read a V-notch at 3 in, in gpm and L/s', async (user) => {
  // 0.58 × 8/15 × √(2 × 32.174) × 0.25^2.5 = 0.07754 cfs.
  await user.tap('structure-weirVNotch');
  await press(user, '90 next 3 unit calc');
  await user.sees('34.8 gpm');
  await user.tap('units-SI');
  await user.sees('2.20 L/s');
});

userTest('the first key replaces, backspace edits, and a long press clears', async (user) => {
  await user.solve(HALF_FULL_PIPE);
  await user.tap('field-n');
  assert.equal(await user.value('flow'), '11.311');
  await user.type('<');
  assert.deepEqual(
    [await user.value('n'), await user.value('flow'), await user.value('area')],
    ['0.01', '', ''],
  );
  await user.fill({ diameter: 345 });
  assert.equal(await user.value('diameter'), '345');
  await user.find('key-backspace').click({ delay: 800 });
  assert.equal(await user.value('diameter'), '');
});

userTest('the unit key is named for the field, and is on only after digits', async (user) => {
  const unitKey = async () => [
    await user.find('key-unit').innerText(),
    await user.find('key-unit').isEnabled(),
  ];
  await user.tap('structure-circularPipe');
  assert.deepEqual(await unitKey(), ['in', false]);
  await user.type('6');
  assert.deepEqual(await unitKey(), ['in', true]);
  await user.tap('units-SI');
  assert.deepEqual(await unitKey(), ['mm', false]);
  await user.tap('solve-for-depth');
  assert.deepEqual(await unitKey(), ['L/s', false]);
});

userTest('a red field says what is allowed, once it cannot become valid', async (user) => {
  await user.tap('structure-circularPipe');
  await user.fill({ n: '0.0' });
  assert.equal(await user.role('n'), 'required');
  await user.fill({ slope: 2 });
  assert.deepEqual([await user.role('n'), await user.role('slope')], ['invalid', 'invalid']);
  await user.sees('press the % key');
  await user.fill({ depth: 3, diameter: 2.5 });
  await user.sees('Must not exceed the diameter, 2.5 ft');
  await user.tap('units-SI');
  await user.sees('Must not exceed the diameter, 0.762 m');
});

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

async function thumbsOf(user) {
  const devtools = await user.page.context().newCDPSession(user.page);
  return {
    touch: (type, ...touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints }),
    async thumbOn(name, id = Number(name)) {
      const { x, y } = await user.find(`key-${name}`).boundingBox();
      return { id, x: x + 20, y: y + 20 };
    },
  };
}

userTest(
  'Calc answers as the finger lands, but never before a digit under the other thumb',
  async (user) => {
    await user.tap('structure-circularPipe');
    await user.fill({ ...HALF_FULL_PIPE.inputs, n: 0.01 });
    const { touch, thumbOn } = await thumbsOf(user);
    const [three, calc] = [await thumbOn(3), await thumbOn('calc', 10)];
    await touch('touchStart', three);
    await touch('touchStart', three, calc);
    await touch('touchEnd', calc);
    await touch('touchEnd');
    assert.equal(await user.value('flow'), '11.311');

    await user.fill({ depth: 2 });
    await touch('touchStart', calc);
    assertNear(await user.value('flow'), 2 * 11.311, 1e-4);
  },
  { hasTouch: true },
);

userTest(
  'each touch is one key, even when two thumbs overlap or one slides off',
  async (user) => {
    await user.tap('structure-circularPipe');
    const { touch, thumbOn } = await thumbsOf(user);
    const [one, three] = [await thumbOn(1), await thumbOn(3)];
    await user.find('key-7').tap();
    await touch('touchStart', one);
    await touch('touchStart', one, three);
    await touch('touchEnd', one);
    await touch('touchEnd');
    await touch('touchStart', one);
    await touch('touchMove', { ...one, y: one.y - 150 });
    await touch('touchEnd');
    await user.find('key-5').tap();
    assert.equal(await user.value('depth'), '7135');
  },
  { hasTouch: true },
);

userTest('a keyboard’s space presses no button, and a fraction is refused', async (user) => {
  await user.solve(HALF_FULL_PIPE);
  await user.tap('clear-entries');
  for (const text of ['3/4', '24 in', '0.5 %', '.013']) {
    await user.page.keyboard.type(text);
    await user.page.keyboard.press('Tab');
  }
  const shown = await Promise.all(['depth', 'diameter', 'slope', 'n'].map(user.value));
  assert.deepEqual([shown, await user.role('depth')], [['3/4', '2.000', '0.005', '0.013'], 'invalid']);
  await user.page.keyboard.type('1\n');
  // 11.311 cfs at 1%, times √0.5.
  assert.equal(await user.value('flow'), '7.998');
});

userTest('a keyboard works the pad, and only the pad', async (user) => {
  await user.tap('structure-circularPipe');
  await user.tap('solve-for-depth');
  for (const key of [...'11,39', 'Backspace', 'Tab', '2', 'Enter', ...'1%.013', 'Enter']) {
    await user.page.keyboard.press(key);
  }
  assertNear(await user.value('depth'), 1, 0.002);

  await user.tap('field-flow');
  await user.tap('open-roughness');
  await user.find('roughness-search').pressSequentially('3.1');
  assert.equal(await user.find('roughness-search').inputValue(), '3.1');
  await user.back();
  assert.equal(await user.value('flow'), '11.300');
});
