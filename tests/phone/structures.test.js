import assert from 'node:assert/strict';
import { assertNear } from '../support/acceptance.js';
import { example, STRUCTURE_TYPES, unknownsOf } from '../support/examples.js';
import { phoneTest } from './rig/phoneTest.js';

for (const [index, structureType] of STRUCTURE_TYPES.entries()) {
  const unknowns = unknownsOf(structureType);
  const calculation = example(structureType, unknowns[index % unknowns.length]);

  phoneTest(
    `${structureType} solves for ${calculation.solveFor}, and has its Info and report`,
    async (phone) => {
      await phone.solve(calculation);
      const answer = phone.value(calculation.solveFor);
      assertNear(answer, calculation.answer, 0.002);
      await phone.tap('open-info');
      assert.match(phone.text(), /Q = /);
      await phone.back();
      await phone.tap('open-report');
      assert.ok(phone.has('report-share') && phone.text().includes(answer));
    },
  );
}
