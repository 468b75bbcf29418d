// The stored form of a calculation. docs/architecture.md describes it, and when a change needs a new format version.
import { findProblems, inputsOf, isNote, outcomeLine, structureOf, UNIT_SYSTEMS } from '../hydraulics';

export const NAME_LENGTH = 60;
export const NOTES_LENGTH = 500;

const pick = (map, keys) =>
  Object.fromEntries(keys.filter((key) => key in map).map((key) => [key, map[key]]));

const inputKeys = ({ structureType, solveFor }) =>
  inputsOf(structureOf(structureType), solveFor).map(({ key }) => key);

const enteredIn = ({ inputs, defaulted = [] }) =>
  pick(
    inputs,
    Object.keys(inputs).filter((key) => !defaulted.includes(key)),
  );

const fingerprint = (calculation, inputs) =>
  JSON.stringify([calculation.solveFor, pick(inputs, inputKeys(calculation))]);

/** What a calculation remembers of the record that it was saved as. */
export function linkTo(record) {
  const { id, name, notes = '', createdAt } = record;
  return { id, name, notes, createdAt, entries: fingerprint(record, enteredIn(record)) };
}

export const isEdited = (calculation) =>
  Boolean(calculation.record) && calculation.record.entries !== fingerprint(calculation, calculation.inputs);

export function recordFrom(calculation, identity) {
  const { structureType, solveFor, unitSystem, inputs, typedDigits, aliasValues, result } = calculation;
  const keys = inputKeys(calculation);
  const frozen = result?.inputs ?? {};
  return {
    ...identity,
    structureType,
    solveFor,
    unitSystem,
    inputs: { ...pick(inputs, keys), ...frozen },
    defaulted: Object.keys(frozen).filter((key) => !(key in inputs)),
    typedDigits: pick(typedDigits, keys),
    aliasValues: pick(aliasValues, keys),
    status: result?.status ?? 'draft',
    outputs: result?.outputs ?? {},
    solvedIn: result?.unitSystem,
    resultNotes: result?.notes,
    errorCode: result?.errorCode,
    limit: result?.limit,
    limitSide: result?.limitSide,
  };
}

function resultFrom({
  status,
  inputs,
  outputs,
  unitSystem,
  solvedIn,
  resultNotes,
  errorCode,
  limit,
  limitSide,
}) {
  if (status === 'draft') return null;
  if (status === 'failed') return { status, errorCode, limit, limitSide };
  return { status, unitSystem: solvedIn ?? unitSystem, inputs, outputs, notes: resultNotes ?? [] };
}

/** The calculation exactly as it was saved. Nothing is solved again. */
export function calculationFrom(record) {
  const { structureType, solveFor, unitSystem, typedDigits = {}, aliasValues = {} } = record;
  return {
    structureType,
    solveFor,
    unitSystem,
    inputs: enteredIn(record),
    typedDigits,
    aliasValues,
    result: resultFrom(record),
    record: linkTo(record),
  };
}

export const outcomeOf = (record, decimals) => outcomeLine(calculationFrom(record), decimals);

const isText = (value) => typeof value === 'string';
const isTime = (value) => Number.isFinite(value) && !Number.isNaN(new Date(value).getTime());
const isSystem = (value) => UNIT_SYSTEMS.includes(value);
const optional = (isValid) => (value) => value === undefined || isValid(value);
const listOf = (isValid) => (value) => Array.isArray(value) && value.every(isValid);
const mapOf = (isValid) => (value) =>
  typeof value === 'object' && value !== null && Object.values(value).every(isValid);

const FIELDS = Object.entries({
  id: isText,
  name: isText,
  notes: optional(isText),
  createdAt: isTime,
  updatedAt: isTime,
  structureType: structureOf,
  unitSystem: isSystem,
  inputs: mapOf(Number.isFinite),
  defaulted: optional(listOf(isText)),
  typedDigits: optional(mapOf((typed) => typed?.digits >= 1 && typed.digits <= 17)),
  aliasValues: optional(mapOf(Number.isFinite)),
  status: (status) => ['draft', 'solved', 'failed'].includes(status),
  outputs: mapOf(Number.isFinite),
  solvedIn: optional(isSystem),
  resultNotes: optional(listOf(isNote)),
  limit: optional(Number.isFinite),
});

/** Whether a parsed value is a record that every screen can show. */
export function isRecord(record) {
  if (!record || !FIELDS.every(([key, isValid]) => isValid(record[key]))) return false;
  const { structureType, solveFor, status, inputs, outputs } = record;
  const structure = structureOf(structureType);
  if (!Object.keys(structure.unknowns).includes(solveFor)) return false;
  if (status !== 'solved') return true;
  const problems = Object.values(findProblems(structure, solveFor, inputs));
  return solveFor in outputs && problems.every(({ code }) => code !== 'missing');
}
