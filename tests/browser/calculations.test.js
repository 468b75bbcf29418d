import { assertNear, userTest } from '../support/browserTest.js';
import { example, STRUCTURE_TYPES, unknownsOf } from '../support/examples.js';

for (const structureType of STRUCTURE_TYPES) {
  userTest(`${structureType} solves for ${unknownsOf(structureType).join(', ')}`, async (user) => {
    await user.tap(`structure-${structureType}`);
    for (const solveFor of unknownsOf(structureType)) {
      const { inputs, answer } = example(structureType, solveFor);
      await user.tap(`solve-for-${solveFor}`);
      await user.fill(inputs);
      await user.tap('key-calc');
      assertNear(await user.value(solveFor), answer, 0.001);
      await user.tap('clear-entries');
    }
  });
}
