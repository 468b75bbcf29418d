// The specification's twelve acceptance checks, by touch.
import assert from 'node:assert/strict';
import { assertNear, HALF_FULL_PIPE } from '../support/acceptance.js';
import { phoneTest } from './rig/phoneTest.js';

/** The height of a drawn part, whose path is of straight lines. */
function heightOf(phone, part) {
  if (!phone.has(`drawn-${part}`)) return 0;
  const ys = [...phone.props(`drawn-${part}`).d.matchAll(/[ML][-\d.]+[ ,]([-\d.]+)/g)].map(([, y]) =>
    Number(y),
  );
  return ys.length > 0 ? Math.max(...ys) - Math.min(...ys) : 0;
}

/** Solves the pipe, and gives how full it is drawn 0.2, 0.5 and 0.9 s after Calc. */
async function risingWater(phone) {
  await phone.tap('structure-circularPipe');
  await phone.fill(HALF_FULL_PIPE.inputs);
  await phone.tap('key-calc', { waitMs: 0 });
  const fills = [];
  for (const ms of [200, 300, 400]) {
    await phone.wait(ms);
    fills.push(heightOf(phone, 'water') / heightOf(phone, 'wall'));
  }
  return fills;
}

phoneTest('1, 5, 2: pipe flow, its water, the unit switch and its diameter', async (phone) => {
  const [early, later, last] = await risingWater(phone);
  assert.ok(early > 0 && early < later && later < last);
  assertNear(last, 0.5, 0.001);
  assertNear(phone.value('flow'), 11.3, 0.01);

  await phone.tap('units-SI');
  assert.deepEqual(phone.values('flow', 'diameter'), ['0.320', '0.610']);
  await phone.tap('units-US');
  assert.equal(phone.value('diameter'), '2.000');

  await phone.tap('solve-for-diameter');
  await phone.fill({ flow: 11.3 });
  await phone.tap('key-calc');
  assert.equal(phone.role('diameter'), 'result');
  assertNear(phone.value('diameter'), 2, 0.002);
});

phoneTest(
  '1: under reduced motion the water stands at once',
  async (phone) => assertNear((await risingWater(phone))[0], 0.5, 0.001),
  { reducesMotion: true },
);

phoneTest('3: flow beyond capacity', async (phone) => {
  await phone.solve({
    ...HALF_FULL_PIPE,
    solveFor: 'depth',
    inputs: { flow: 50, diameter: 1, slope: 0.001, n: 0.013 },
  });
  assert.match(phone.text(), /Flow exceeds capacity for this section/);
  assert.deepEqual(phone.values('depth', 'velocity'), ['', '']);
});

phoneTest('4: colour coding', async (phone) => {
  function strongestChannel(key) {
    const argb = phone.props(`field-${key}`).backgroundColor;
    const channels = [16, 8, 0].map((shift) => (argb >> shift) & 0xff);
    return ['red', 'green', 'blue'][channels.indexOf(Math.max(...channels))];
  }
  const lookOf = (key) => [phone.role(key), strongestChannel(key)];
  await phone.tap('structure-rectChannel');
  await phone.tap('solve-for-width');
  assert.deepEqual(lookOf('width'), ['result', 'green']);
  for (const [key, value] of Object.entries({ flow: 10, depth: 1, slope: 0.01, n: 0.013 })) {
    assert.deepEqual(lookOf(key), ['required', 'blue']);
    assert.ok(phone.isDisabled('key-calc'));
    await phone.fill({ [key]: value });
  }
  assert.ok(!phone.isDisabled('key-calc'));
  await phone.fill({ n: 5 });
  assert.deepEqual(lookOf('n'), ['invalid', 'red']);
  assert.ok(phone.isDisabled('key-calc'));
});

phoneTest('6: uniform gutter spread is 9.35 ft, as its formula gives', async (phone) => {
  const inputs = { flow: 2, crossSlope: 0.02, roadSlope: 0.01, n: 0.016 };
  await phone.solve({ structureType: 'gutterUniform', solveFor: 'spread', inputs });
  assertNear(phone.value('spread'), 9.35, 0.001);
});

phoneTest('7: 90° V-notch weir', async (phone) => {
  await phone.solve({ structureType: 'weirVNotch', solveFor: 'flow', inputs: { angle: 90, head: 0.5 } });
  assertNear(phone.value('flow'), 0.44, 0.03);
});

phoneTest('8: roughness picker', async (phone) => {
  await phone.tap('structure-circularPipe');
  await phone.tap('open-roughness');
  await phone.type('roughness-search', 'concrete');
  await phone.tap('material-concrete-pipe-or-culvert');
  assert.deepEqual([phone.has('roughness-search'), phone.value('n')], [false, '0.013']);
});

phoneTest('9, 10: save, restart, reopen, and swipe to delete', async (first) => {
  const KEYS = ['flow', 'depth', 'diameter', 'slope', 'n', 'velocity'];
  await first.solve(HALF_FULL_PIPE);
  await first.tap('open-save');
  await first.type('save-name', 'Outfall A');
  await first.tap('save-confirm');

  const phone = await first.relaunch();
  await phone.tap('open-saved');
  assert.match(phone.text('saved-row'), /Outfall A.*11\.311 cfs/);
  assert.equal(phone.text().match(/Outfall A/g).length, 1);
  await phone.tap('saved-row');
  assert.deepEqual(phone.values(...KEYS), first.values(...KEYS));
  assertNear(phone.value('flow'), 11.3, 0.01);

  await phone.back();
  await phone.swipe('saved-row', -150);
  await phone.tap('delete-confirm');
  assert.match(phone.text(), /No saved calculations yet\. Run one and tap Save\./);
  const later = await phone.relaunch();
  await later.tap('open-saved');
  assert.ok(!later.has('saved-row'));
});

phoneTest('11: E-mail without mail gives the notice and a share sheet with the PDF', async (phone) => {
  Object.assign(phone.conditions, { hasMail: false, share: 'cancels' });
  await phone.solve(HALF_FULL_PIPE);
  await phone.tap('open-report');
  await phone.tap('report-email');
  assert.match(phone.text(), /No mail account set up/);
  assert.deepEqual(
    phone.sent.shares.map(({ type, files }) => [type, files]),
    [['application/pdf', phone.sent.pdfs]],
  );
  assert.match(phone.sent.pdfs[0].text, /11\.311/);
});

phoneTest('12: Info on the trapezoidal channel', async (phone) => {
  await phone.tap('structure-trapChannel');
  await phone.tap('open-info');
  const fields = [
    'Flow Q',
    'Normal depth y',
    'Bottom width b',
    'Left side slope zL',
    'Right side slope zR',
    'Slope S',
    'Manning’s n',
  ];
  const expected = [...fields, 'Q = (k/n)·A·R^(2/3)·S^(1/2)', 'HEC-22'];
  assert.ok(!phone.has('field-flow'));
  assert.deepEqual(
    expected.filter((words) => !phone.text().includes(words)),
    [],
  );
});
