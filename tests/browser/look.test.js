import assert from 'node:assert/strict';
import axe from 'axe-core';
import { LANDSCAPE, SMALL_PHONE } from '../support/browser.js';
import { assertInView, HALF_FULL_PIPE, saveAs, userTest } from '../support/browserTest.js';
import { example, unknownsOf } from '../support/examples.js';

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
      await user.tap('open-limits');
      await assertAccessible(user);
      await user.fill({ maxVelocity: '1 calc' });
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

// A phone at 200% zoom has half its width and height.
const ZOOMED = { width: 195, height: 422 };

for (const [name, viewport] of Object.entries({
  'on a small phone': SMALL_PHONE,
  'in landscape': LANDSCAPE,
  'at 200% zoom': ZOOMED,
})) {
  userTest(
    `${name} the focused field and the whole pad, and then the answer, are in view`,
    async (user) => {
      await user.tap('structure-gutterComposite');
      await user.tap('solve-for-spread');
      const { inputs } = example('gutterComposite', 'spread');
      for (let field = 0; field < 6; field++) {
        const key = await user.focusedKey();
        await user.press(inputs[key]);
        await assertInView(user, `field-${key}`, 'pad-status', 'open-info', 'open-save', 'key-calc');
        await user.tap('key-next');
      }
      await user.tap('key-calc');
      await assertInView(user, 'value-spread');
    },
    { viewport },
  );

  userTest(
    `${name} a failure and its fixes are in view`,
    async (user) => {
      const inputs = { flow: 200, height: 3, width: 4, slope: 0.005, n: 0.013 };
      await user.solve({
        structureType: 'rectChannel',
        choices: { top: 'closed' },
        solveFor: 'depth',
        inputs,
      });
      await assertInView(user, 'fix-height');
    },
    { viewport },
  );

  userTest(
    `${name} each of six unknowns can be read`,
    async (user) => {
      await user.tap('structure-rectChannel');
      for (const key of unknownsOf('rectChannel')) {
        await user.find(`solve-for-${key}`).scrollIntoViewIfNeeded();
        await assertInView(user, `solve-for-${key}`);
        assert.ok(
          await user
            .find(`solve-for-${key}`)
            .evaluate(
              ({ firstChild: text, clientWidth }) =>
                text.scrollWidth <= clientWidth && text.offsetHeight < 24,
            ),
        );
      }
    },
    { viewport },
  );
}

userTest('no label of a lopsided drawing is clipped, on the screen or in the report', async (user) => {
  const clipped = () =>
    user.find('cross-section').evaluate((figure) => {
      const frame = figure.querySelector('svg').getBoundingClientRect();
      const isOutside = ({ left, right }) => left < frame.left || right > frame.right;
      return [...figure.querySelectorAll('text')].filter((text) => isOutside(text.getBoundingClientRect()))
        .length;
    });
  const inputs = { flow: 50, width: 2, leftSlope: 4, rightSlope: 0, slope: 0.01, n: 0.03 };
  await user.solve({ structureType: 'trapChannel', solveFor: 'depth', inputs });
  await user.sees('To scale');
  assert.equal(await clipped(), 0);
  await user.tap('open-report');
  await user.sees('Width b = 2.000 ft');
  assert.equal(await clipped(), 0);
});

userTest(
  'on a small phone the next empty field is in view after picking a material',
  async (user) => {
    await user.tap('structure-gutterComposite');
    await user.tap('open-roughness');
    await user.tap('material-pvc');
    assert.equal(await user.focusedKey(), 'crossSlope');
    await user.find('field-crossSlope').waitFor();
    await assertInView(user, 'field-crossSlope');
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
  'on a desktop the result stands beside the fields',
  async (user) => {
    await user.solve(HALF_FULL_PIPE);
    const [field, velocity] = [
      await user.find('field-flow').boundingBox(),
      await user.find('value-velocity').boundingBox(),
    ];
    assert.ok(field.width <= 560 && velocity.x > field.x + field.width);
  },
  { viewport: { width: 1440, height: 900 } },
);

userTest(
  'in landscape the Save dialog’s buttons are in view under its warning',
  async (user) => {
    await user.solve(HALF_FULL_PIPE);
    await saveAs(user, 'Outfall A');
    await user.tap('open-save');
    await user.sees('Save overwrites');
    await assertInView(user, 'save-as-new', 'save-confirm');
  },
  { viewport: LANDSCAPE },
);
