// Every calculation on a real phone's screen, between its notch and its home bar.
import assert from 'node:assert/strict';
import { example, STRUCTURE_TYPES, unknownsOf } from '../support/examples.js';
import { phoneTest } from './rig/phoneTest.js';

const EDGE = 4;
const QUICKLY = { waitMs: 0 };

async function enter(phone, inputs) {
  for (const [key, value] of Object.entries(inputs)) {
    await phone.tap(`field-${key}`);
    for (const digit of String(value)) await phone.tap(`key-${digit === '.' ? 'point' : digit}`, QUICKLY);
    await phone.wait(400);
  }
}

for (const structureType of STRUCTURE_TYPES) {
  phoneTest(
    `${structureType}: the selector is one line, and each result needs no scroll`,
    async (phone) => {
      await phone.tap(`structure-${structureType}`);
      const unknowns = unknownsOf(structureType);
      assert.equal(new Set(unknowns.map((key) => phone.frame(`solve-for-${key}`).y)).size, 1);
      for (const id of ['units-SI', 'open-roughness'].filter(phone.has)) {
        const { x, width } = phone.frame(id);
        assert.ok(x + width < phone.width - EDGE, id);
      }

      // SI's size list is the taller, by its choice of series.
      await phone.tap('units-SI');
      for (const solveFor of unknowns) {
        const { inputs } = example(structureType, solveFor, 'SI');
        await phone.tap(`solve-for-${solveFor}`);
        await enter(phone, inputs);
        await phone.tap('key-calc');
        const wanted = [
          ...[solveFor, ...Object.keys(inputs)].map((key) => `field-${key}`),
          ...(structureType === 'weirGeneric' ? [] : ['value-velocity']),
          ...(phone.platform === 'ios' ? ['cross-section'] : []),
        ];
        assert.deepEqual([solveFor, wanted.filter((id) => !phone.isInView(id))], [solveFor, []]);
        await phone.tap('clear-entries');
      }
    },
    { reducesMotion: true },
  );
}

phoneTest('with four limits set, the next pipe shows its inputs, verdict and size', async (phone) => {
  await phone.tap('structure-circularPipe');
  await phone.tap('solve-for-diameter');
  await phone.press('12 next .5 unit .013');
  await phone.tap('open-limits');
  await phone.press('18 unit 80 next 3 next next 15 calc');
  await phone.fill({ flow: '7 next 1 calc' });
  assert.deepEqual(
    [phone.value('standardDiameter'), phone.label('verdict').split(', ').pop()],
    ['18', 'meets'],
  );
  assert.deepEqual(
    ['field-flow', 'field-n', 'verdict', 'size-18'].filter((id) => !phone.isInView(id)),
    [],
  );

  await phone.tap('open-save');
  await phone.tap('save-confirm');
  await phone.back();
  await phone.tap('open-saved');
  assert.match(phone.text('saved-row'), /size 18 in/);
  await phone.tap('saved-share');
  assert.match(phone.sent.shares[0].files[0].text, /^\ufeffName,.*Manning’s n.*\nCircular pipe /);
});
