// A calculation to its stored form and back. docs/storage.md describes the format.
import { outcomeLine, planOf } from '../../hydraulics';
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

const enteredValues = (entries) =>
  Object.fromEntries(
    Object.values(entries)
      .filter(({ value }) => value !== undefined)
      .map(({ quantity, value }) => [quantity, value]),
  );

export const recordFrom = ({ structureType, choices, solveFor, unitSystem, entries, result }, identity) => ({
  ...identity,
  structureType,
  choices,
  solveFor,
  unitSystem,
  entries,
  status: result?.status ?? 'draft',
  inputs: result?.inputs ?? enteredValues(entries),
  outputs: result?.outputs ?? {},
  solvedIn: result?.unitSystem,
  resultNotes: result?.notes,
  errorCode: result?.errorCode,
  limit: result?.limit,
  limitSide: result?.limitSide,
});

function resultFrom(record) {
  const { status, inputs, outputs, resultNotes = [], errorCode, limit, limitSide = 'most' } = record;
  if (status === 'draft') return null;
  const outcome = status === 'failed' ? { errorCode, limit, limitSide } : { outputs, notes: resultNotes };
  return { status, unitSystem: record.solvedIn ?? record.unitSystem, inputs, ...outcome };
}

/** The calculation exactly as it was saved. Nothing is solved again. */
export function calculationFrom(stored) {
  const record = stored.entries ? stored : fromVersion1(stored);
  const { structureType, solveFor, unitSystem, entries } = record;
  const { choices } = planOf(record).structure;
  return {
    structureType,
    choices,
    solveFor,
    unitSystem,
    entries,
    result: resultFrom(record),
    record: linkTo(record),
  };
}

export const outcomeOf = (record, decimals) => outcomeLine(calculationFrom(record), decimals);
