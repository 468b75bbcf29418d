// Stored data is judged by its shape alone, so a later change to a structure's definition cannot make it unreadable.
import * as v from 'valibot';
import { planOf } from '../../hydraulics';
import { CONTEXT_SHAPES, mapOf, number, RESULT_SHAPES, SETUP_SHAPES, unitSystem } from './calculation';

const time = v.pipe(v.number(), v.minValue(-8.64e15), v.maxValue(8.64e15));

const setup = v.object({ ...SETUP_SHAPES, ...CONTEXT_SHAPES, typingKey: v.nullish(v.string()) });
const draft = v.intersect([
  setup,
  v.union([v.object(RESULT_SHAPES), v.object({ status: v.optional(v.null()) })]),
]);

const record = v.object({
  ...SETUP_SHAPES,
  ...RESULT_SHAPES,
  id: v.string(),
  name: v.string(),
  notes: v.optional(v.string()),
  createdAt: time,
  updatedAt: time,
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
