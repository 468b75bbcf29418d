import assert from 'node:assert/strict';
import axe from 'axe-core';
import { SMALL_PHONE } from '../support/browser.js';
import { HALF_FULL_PIPE, inView, userTest } from '../support/browserTest.js';
import { example } from '../support/examples.js';

async function assertAccessible({ page }) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  assert.deepEqual(
    violations.map(({ id, nodes }) => [id, nodes[0].html]),
    [],
  );

  const small = await page
    .locator('button, [role=radio], [role=button], input')
    .filter({ visible: true })
    .evaluateAll((targets) =>
      targets
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map((target) => target.outerHTML),
    );
  assert.deepEqual(small, []);
}

for (const colorScheme of ['light', 'dark']) {
  userTest(
    `every screen passes axe-core and has 44-point targets, in ${colorScheme}`,
    async (user) => {
      await assertAccessible(user);
      await user.tap('structure-rectChannel');
      await user.fill({ depth: 1, slope: 2 });
      await user.tap('field-depth');
      await assertAccessible(user);
      await user.back();
      await user.solve({ ...HALF_FULL_PIPE, inputs: { ...HALF_FULL_PIPE.inputs, depth: 1.9 } });
      await assertAccessible(user);
      for (const id of ['open-info', 'open-report', 'open-roughness']) {
        await user.tap(id);
        await assertAccessible(user);
        await user.back();
      }
      await user.tap('open-save');
      await assertAccessible(user);
      await user.tap('save-confirm');
      await user.back();
      await user.tap('open-saved');
      await assertAccessible(user);
    },
    { colorScheme, viewport: SMALL_PHONE },
  );
}

userTest(
  'on a small phone the focused field, then the answer and drawing, are in view',
  async (user) => {
    const { inputs } = example('gutterComposite', 'spread');
    await user.tap('structure-gutterComposite');
    await user.tap('solve-for-spread');
    for (let field = 0; field < 6; field++) {
      const key = await user.focusedKey();
      await user.type(inputs[key]);
      await inView(user, `field-${key}`);
      await user.tap('key-next');
    }
    await inView(user, 'field-flow');
    await user.tap('key-calc');
    await inView(user, 'value-spread');
    await user.sees(/^From Q.*Sw.*0\.016$/);
    await inView(user, 'cross-section');
    await inView(user, 'value-velocity');
  },
  { viewport: SMALL_PHONE },
);

userTest(
  'on a small phone the next empty field is in view after picking a material',
  async (user) => {
    await user.tap('structure-gutterComposite');
    await user.tap('open-roughness');
    await user.tap('material-pvc');
    assert.equal(await user.focusedKey(), 'crossSlope');
    await user.find('field-crossSlope').waitFor();
    await inView(user, 'field-crossSlope');
  },
  { viewport: SMALL_PHONE },
);

userTest(
  'on a small phone five unknowns each fit on one line',
  async (user) => {
    await user.tap('structure-rectChannel');
    const labels = await user.page
      .locator('[data-testid^=solve-for-] > *')
      .evaluateAll((texts) =>
        texts.map((text) => text.scrollWidth <= text.parentElement.clientWidth && text.offsetHeight < 24),
      );
    assert.deepEqual(labels, [true, true, true, true, true]);
  },
  { viewport: SMALL_PHONE },
);

userTest('the answer is the largest text, is announced, and has tabular figures', async (user) => {
  await user.solve(HALF_FULL_PIPE);
  const answer = await user.find('value-flow').evaluate(async (element) => {
    const sizeOf = (node) => parseFloat(getComputedStyle(node).fontSize);
    const font = `40px ${getComputedStyle(element).fontFamily}`;
    const faces = await document.fonts.load(font);
    const context = Object.assign(document.createElement('canvas').getContext('2d'), { font });
    return {
      isLargest: [...document.querySelectorAll('*')].every(
        (node) => node === element || sizeOf(node) < sizeOf(element),
      ),
      isLive: Boolean(element.closest('[aria-live]')),
      bundledFaces: faces.length,
      digitWidths: new Set([...'0123456789'].map((digit) => context.measureText(digit).width)).size,
    };
  });
  assert.deepEqual(answer, { isLargest: true, isLive: true, bundledFaces: 1, digitWidths: 1 });
});

userTest(
  'on a desktop the content keeps its width',
  async (user) => {
    await user.tap('structure-circularPipe');
    const { x, width } = await user.find('field-flow').boundingBox();
    assert.deepEqual([x, width], [440, 560]);
  },
  { viewport: { width: 1440, height: 900 } },
);
