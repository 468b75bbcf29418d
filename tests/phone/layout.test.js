import assert from 'node:assert/strict';
import { HALF_FULL_PIPE } from '../support/acceptance.js';
import { phoneTest } from './rig/phoneTest.js';

const footOf = ({ y, height }) => y + height;
const assertLevel = (a, b) => assert.ok(Math.abs(a - b) <= 1, `${a} is not ${b}`);

phoneTest('the pad’s columns line up, clear of the home bar', async (phone) => {
  await phone.tap('structure-circularPipe');
  for (const column of ['base-unit 7 4 1 0', 'unit 8 5 2', '9 6 3 point', 'backspace hide next calc']) {
    const ids = column.split(' ').map((name) => `key-${name}`);
    for (const id of ids) {
      assertLevel(phone.frame(id).x, phone.frame(ids[0]).x);
      assertLevel(phone.frame(id).width, phone.frame(ids[0]).width);
      assert.ok(phone.isInView(id), id);
    }
  }
});

phoneTest(
  'the focused field is brought into view by the least scroll, and so is the answer',
  async (phone) => {
    await phone.tap('structure-trapChannel');
    const { y } = phone.frame('field-depth');
    await phone.press('1');
    assert.equal(phone.frame('field-depth').y, y);
    assert.ok(!phone.isInView('field-n'));

    await phone.press('next 4 next 2 next 2 next .01 next .013');
    assertLevel(footOf(phone.frame('field-n')), footOf(phone.opening('field-n')));

    await phone.scrollTo('solve-for-flow');
    assert.ok(!phone.isInView('field-n'));
    await phone.press('1');
    assert.ok(phone.isInView('field-n'));

    await phone.tap('field-depth');
    await phone.scrollTo('cross-section');
    await phone.press('2');
    assertLevel(phone.frame('field-depth').y, phone.opening('field-depth').y);

    await phone.scrollTo('solve-for-flow');
    const scrolledByHand = phone.frame('field-depth').y;
    await phone.press('backspace 1');
    assert.equal(phone.frame('field-depth').y, scrolledByHand);

    await phone.scrollTo('cross-section');
    await phone.tap('key-calc');
    assert.ok(phone.isInView('value-flow'));
  },
  { width: 360, height: 640 },
);

phoneTest(
  'a field that is taller than the room left shows its top',
  async (phone) => {
    await phone.tap('structure-circularPipe');
    await phone.press('1');
    const [field, opening] = [phone.frame('field-depth'), phone.opening('field-depth')];
    assert.ok(field.height > opening.height);
    assertLevel(field.y, opening.y);
  },
  { width: 360, height: 370, insets: {} },
);

phoneTest(
  'on a wide screen the drawing keeps its own proportions, with no blank band',
  async (phone) => {
    await phone.solve(HALF_FULL_PIPE);
    const heights = ['cross-section', 'rating-curve'].map((id) => phone.frame(id).height);
    const wider = await phone.relaunch({ width: 600, stored: {} });
    await wider.solve(HALF_FULL_PIPE);
    assertLevel(wider.frame('cross-section').height, heights[0]);
    assertLevel(wider.frame('rating-curve').height, heights[1]);
  },
  { width: 430 },
);
