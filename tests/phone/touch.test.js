// One tap is one action, and it is that of the control under the finger.
import assert from 'node:assert/strict';
import { HALF_FULL_PIPE } from '../support/acceptance.js';
import { phoneTest } from './rig/phoneTest.js';

const QUICKLY = { waitMs: 100 };
const MID_TRANSITION_MS = [50, 100, 150, 200, 300, 400, 500];
const centreOfKey = (phone, name) => {
  const { x, y, width, height } = phone.frame(`key-${name}`);
  return { x: x + width / 2, y: y + height / 2 };
};

/** Each leaves the Calculator, and starts to come back to it. */
const RETURNS = {
  async Info(phone, waitMs) {
    await phone.tap('open-info');
    await phone.back({ waitMs });
  },
  async Home(phone, waitMs) {
    await phone.back();
    await phone.tap('structure-vChannel', { waitMs });
  },
};

// Android 10 to 13 scale a screen where the others slide it.
for (const model of [{ platform: 'ios' }, { platform: 'android' }, { platform: 'android', apiLevel: 31 }]) {
  for (const [place, comeBack] of Object.entries(RETURNS)) {
    phoneTest(
      `a key types its own digit as the Calculator moves in from ${place}${model.apiLevel ? ', on Android 12' : ''}`,
      async (phone) => {
        await phone.tap('structure-vChannel');
        for (const ms of MID_TRANSITION_MS) {
          await comeBack(phone, ms);
          // Near a corner, where a small error gives a neighbour.
          const { x, y, width } = phone.frame('key-8');
          const corner = { x: x + width - 4, y: y + 4 };
          const isReachable = phone.isExplorable('key-8') && corner.x < phone.width;
          if (isReachable) await phone.tap(corner);
          await phone.wait(1000);
          assert.equal(parseFloat(phone.value('depth')) || null, isReachable ? 8 : null, `at ${ms} ms`);
          assert.ok(isReachable || ms < 200, `the pad is out of reach at ${ms} ms`);
          if (isReachable) await phone.tap('key-backspace');
        }
      },
      model,
    );
  }
}

phoneTest('two thumbs lose no digit while the Calculator moves back in', async (phone) => {
  await phone.tap('structure-vChannel');
  await RETURNS.Info(phone, 150);
  const left = await phone.land('key-8');
  await phone.wait(50);
  const right = await phone.land('key-3');
  await phone.wait(400);
  await left.lift();
  await right.lift();
  assert.equal(phone.value('depth'), '83');
});

phoneTest('two thumbs lose no digit, whichever lifts first', async (phone) => {
  await phone.tap('structure-vChannel');
  const one = await phone.land('key-1');
  const two = await phone.land('key-2');
  await one.lift();
  const nine = await phone.land('key-9');
  await nine.lift();
  await two.moveBy({ x: 2 });
  const four = await phone.land('key-4');
  await two.lift();
  await four.lift();
  assert.equal(phone.value('depth'), '1294');
});

phoneTest('a thumb still counts when the other thumb’s key has gone from the pad', async (phone) => {
  await phone.tap('structure-circularPipe');
  await phone.tap('solve-for-depth');
  await phone.fill({ flow: 3 });
  const unit = await phone.land('key-mgd');
  const digit = await phone.land('key-2');
  await unit.lift();
  assert.ok(!phone.has('key-mgd'));
  await digit.lift();
  assert.equal(phone.value('diameter'), '2');
});

phoneTest('a thumb counts while the other rests outside the pad', async (phone) => {
  await phone.tap('structure-vChannel');
  await phone.land({ x: phone.width / 2, y: phone.insets.top + 2 });
  await phone.tap('key-6');
  assert.equal(phone.value('depth'), '6');
});

phoneTest(
  'a key or a button dims under the finger, and acts as it lifts unless it has slid off',
  async (phone) => {
    await phone.tap('structure-vChannel');
    for (const [id, before, after] of [
      ['key-5', '', '5'],
      ['clear-entries', '5', ''],
    ]) {
      const straying = await phone.land(id);
      await straying.moveBy({ y: 120 });
      await straying.lift();
      await phone.wait(1000);
      assert.equal(phone.props(id).opacity ?? 1, 1);

      const finger = await phone.land(id);
      await phone.wait(200);
      assert.ok(phone.props(id).opacity < 1);
      assert.equal(phone.value('depth'), before);
      await finger.lift();
      assert.equal(phone.value('depth'), after);
    }
  },
);

phoneTest('a repeated digit counts, and holding backspace empties the field', async (phone) => {
  await phone.tap('structure-vChannel');
  for (const name of ['3', '3', '3', '3', 'backspace']) await phone.tap(`key-${name}`, QUICKLY);
  assert.equal(phone.value('depth'), '333');
  await phone.tap('key-backspace', { holdMs: 800 });
  assert.equal(phone.value('depth'), '');
});

phoneTest('the second half of a double tap does not undo Clear', async (phone) => {
  await phone.solve(HALF_FULL_PIPE);
  await phone.tap('clear-entries', QUICKLY);
  await phone.tap('clear-entries');
  assert.equal(phone.value('diameter'), '');
  await phone.tap('clear-entries');
  assert.equal(phone.value('diameter'), '2.000');
});

phoneTest('a touch on the Save dialog reaches no key beneath it', async (phone) => {
  await phone.tap('structure-vChannel');
  await phone.press('4');
  const key = centreOfKey(phone, 2);
  await phone.tap('open-save');
  await phone.tap(key);
  assert.equal(parseFloat(phone.value('depth')), 4);
});

phoneTest(
  'the swipe back takes no sliding tap from the pad’s left column, and works once the pad is closed',
  async (phone) => {
    const slideOn = (id, distance) => phone.swipe({ x: 12, y: phone.frame(id).y + 20 }, distance);
    await phone.tap('structure-vChannel');
    for (const digit of '7410') await slideOn(`key-${digit}`, 12);
    assert.equal(phone.value('depth'), '7410');
    await phone.tap('key-hide');
    await slideOn('field-depth', 300);
    assert.ok(phone.has('open-saved') && !phone.has('field-depth'));
  },
  { platform: 'ios' },
);

phoneTest(
  'the back button leaves Info, then closes the pad, then leaves the Calculator',
  async (phone) => {
    const shown = () => ['key-7', 'field-depth', 'open-saved'].filter(phone.has);
    await phone.tap('structure-vChannel');
    await phone.tap('open-info');
    for (const expected of [['key-7', 'field-depth'], ['field-depth'], ['open-saved']]) {
      await phone.pressBackButton();
      assert.deepEqual(shown(), expected);
    }
  },
  { platform: 'android' },
);
