// A desktop's mouse and keyboard.
import assert from 'node:assert/strict';
import { assertNear, HALF_FULL_PIPE, saveAs, userTest } from '../support/browserTest.js';

const pageFocus = ({ page }) =>
  page.evaluate(() => document.activeElement.dataset.testid ?? document.activeElement.ariaLabel);

userTest('a keyboard works the pad, and only the pad', async (user) => {
  await user.find('structure-circularPipe').click();
  await user.find('solve-for-slope').click();
  await user.find('solve-for-depth').click();
  await user.find('key-1').click();
  for (const key of [...'1,39', 'Backspace', 'Tab', '2', 'Enter', ...'1%.013', 'Enter'])
    await user.page.keyboard.press(key);
  assertNear(await user.value('depth'), 1, 0.002);

  await user.tap('field-flow');
  await user.tap('open-roughness');
  await user.find('roughness-search').pressSequentially('3.1');
  assert.equal(await user.find('roughness-search').inputValue(), '3.1');
  await user.back();
  assert.equal(await user.value('flow'), '11.300');
});

userTest(
  'Space presses no button, a word is refused, and a full stop after a unit is no number',
  async (user) => {
    await user.solve(HALF_FULL_PIPE);
    await user.tap('clear-entries');
    await user.page.keyboard.type('half\n24 in\n0.5 %\n.013\n');
    assert.deepEqual(await user.values('depth', 'diameter', 'slope', 'n'), ['half', '24', '0.5', '0.013']);
    await user.page.keyboard.type('12 in.\n');
    // 11.311 cfs at 1%, times √0.5.
    assert.equal(await user.value('flow'), '7.998');
  },
);

userTest('the page’s focus follows the field, and Tab goes on to Save and back to Back', async (user) => {
  async function visit(key, count) {
    const visited = [];
    while (visited.length < count) {
      await user.page.keyboard.press(key);
      visited.push(await pageFocus(user));
    }
    return visited;
  }
  await user.tap('structure-weirCipolletti');
  await user.page.keyboard.type('4');
  assert.equal(await pageFocus(user), 'field-length');
  assert.deepEqual(await visit('Tab', 4), ['field-head', 'add-tailwater', 'pad-status', 'open-info']);
  assert.deepEqual([(await visit('Shift+Tab', 3)).at(-1), await user.focusedKey()], ['field-head', 'head']);
  assert.equal((await visit('Shift+Tab', 8)).at(-1), 'Go back');
  await user.page.keyboard.press('Enter');
  await user.find('open-saved').waitFor();
});

userTest('a mouse’s swipe asks to delete, and does not open the row', async (user) => {
  await user.solve(HALF_FULL_PIPE);
  await saveAs(user, 'Outfall A');
  await user.back();
  await user.tap('open-saved');
  const { y } = await user.centreOf(user.find('saved-row'));
  await user.page.mouse.move(300, y);
  await user.page.mouse.down();
  await user.page.mouse.move(100, y, { steps: 12 });
  await user.page.mouse.up();
  await user.find('delete-confirm').waitFor();
  assert.equal(await user.find('field-flow').count(), 0);
});

userTest(
  'a number is pasted as a plan prints it',
  async (user) => {
    await user.tap('structure-circularPipe');
    await user.page.evaluate(() => navigator.clipboard.writeText('1′-6″'));
    await user.page.keyboard.press('Control+V');
    assert.equal(await user.value('depth'), '1.500');
  },
  { permissions: ['clipboard-write'] },
);
