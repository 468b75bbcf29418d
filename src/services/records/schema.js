// Stored data is judged by its shape alone, so a later change to a structure's definition cannot make it unreadable.
import * as v from 'valibot';
import { planOf, UNIT_SYSTEMS } from '../../hydraulics';

const number = v.pipe(v.number(), v.finite());
const time = v.pipe(v.number(), v.minValue(-8.64e15), v.maxValue(8.64e15));
const unitSystem = v.picklist(UNIT_SYSTEMS);
const mapOf = (value) => v.record(v.string(), value);

const notation = { quantity: v.string(), unit: v.string() };

const entries = mapOf(
  v.object({
    ...notation,
    value: v.optional(number),
    text: v.optional(v.pipe(v.string(), v.maxLength(40))),
    readsAs: v.optional(v.object(notation)),
    material: v.optional(v.string()),
  }),
);

const calculation = {
  structureType: v.string(),
  choices: v.optional(mapOf(v.string())),
  solveFor: v.string(),
  unitSystem,
};

const draft = v.object({ ...calculation, entries });

const record = v.object({
  ...calculation,
  id: v.string(),
  name: v.string(),
  notes: v.optional(v.string()),
  createdAt: time,
  updatedAt: time,
  status: v.picklist(['draft', 'solved', 'failed']),
  inputs: mapOf(number),
  outputs: mapOf(number),
  solvedIn: v.optional(unitSystem),
  resultNotes: v.optional(v.array(v.object({ code: v.string() }))),
  errorCode: v.optional(v.string()),
  limit: v.optional(number),
  limitSide: v.optional(v.string()),
  entries: v.optional(entries),
  // Format version 1 has these in place of `entries`.
  defaulted: v.optional(v.array(v.string())),
  typedDigits: v.optional(
    mapOf(v.object({ unitSystem, digits: v.pipe(number, v.minValue(1), v.maxValue(17)) })),
  ),
  aliasValues: v.optional(mapOf(number)),
});

// One for a structure or an unknown that this release lacks cannot be shown.
const isShowable = (schema) => (value) => v.is(schema, value) && Boolean(planOf(value));

export const isRecord = isShowable(record);
export const isDraft = isShowable(draft);

/** The fields that no format version up to this release's has. */
export const unknownFieldsOf = (stored) =>
  Object.fromEntries(Object.entries(stored).filter(([key]) => !Object.hasOwn(record.entries, key)));
