import { keyNames } from './keys.js';

/** What a user does with several taps, the same in the browser and on the headless phone. */
export function stepsBy(tap) {
  /** Taps digits and named keys, as in "11.3 next 1 unit", and counts the taps. */
  async function press(keys) {
    const names = keyNames(String(keys));
    for (const name of names) await tap(`key-${name}`);
    return names.length;
  }

  async function fill(values) {
    for (const [key, value] of Object.entries(values)) {
      await tap(`field-${key}`);
      await press(value);
    }
  }

  async function solve({ structureType, choices = {}, solveFor, inputs }) {
    await tap(`structure-${structureType}`);
    for (const choice of Object.entries(choices)) await tap(`choice-${choice.join('-')}`);
    await tap(`solve-for-${solveFor}`);
    await fill(inputs);
    await tap('key-calc');
  }

  return { press, fill, solve };
}
