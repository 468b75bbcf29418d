// A calculation to its stored form and back. docs/storage.md describes the format.
import { outcomeLine, planOf } from '../../hydraulics';
import { calculationFromStored, storedResultOf, storedSetupOf } from './calculation';
import { fromVersion1 } from './version1';

export const NAME_LENGTH = 60;
export const NOTES_LENGTH = 500;

const fingerprintsOf = (calculation, keys = Object.keys(calculation.entries)) => [
  JSON.stringify(planOf(calculation).structure.choices),
  ...Object.entries(calculation.entries)
    .filter(([key]) => keys.includes(key))
    .map(([key, { quantity, value, text }]) => `${key} ${quantity} ${value ?? text}`),
];

/** What a calculation remembers of the record that it was saved as. */
export function linkTo(record) {
  const { id, name, notes = '', createdAt, updatedAt, solveFor } = record;
  const inputKeys = planOf(record).inputFields.map(({ key }) => key);
  const fingerprints = { all: fingerprintsOf(record), inUse: fingerprintsOf(record, inputKeys) };
  return { id, name, notes, createdAt, updatedAt, solveFor, fingerprints };
}

/** Browsing the unknowns is no edit until one of them is solved, and nor is Calc's dropping an unused entry. */
export function isEdited(calculation) {
  const { record, result, solveFor } = calculation;
  if (!record) return false;
  const { all, inUse } = record.fingerprints;
  const now = fingerprintsOf(calculation);
  const isSame = now.every((print) => all.includes(print)) && inUse.every((print) => now.includes(print));
  return !isSame || (result !== null && solveFor !== record.solveFor);
}

export const recordFrom = (calculation, identity) => ({
  ...identity,
  ...storedSetupOf(calculation),
  ...storedResultOf(calculation),
});

/** The calculation exactly as it was saved. */
export function calculationFrom(stored) {
  const record = stored.entries ? stored : fromVersion1(stored);
  return { ...calculationFromStored(record), record: linkTo(record) };
}

/** Whether the record that a calculation was saved as is still in the list, as it was then. */
export const isStillSaved = ({ record: link }, records) =>
  records.some(({ id, updatedAt }) => id === link.id && updatedAt === link.updatedAt);

export const outcomeOf = (record, decimals) => outcomeLine(calculationFrom(record), decimals);
