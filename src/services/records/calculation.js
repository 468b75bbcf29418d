// The parts of a calculation, declared once. Its blank form, its stored forms and their schemas all follow from here.
import * as v from 'valibot';
import { judgeResult, planOf, structureOf, UNIT_SYSTEMS } from '../../hydraulics';

export const number = v.pipe(v.number(), v.finite());
export const unitSystem = v.picklist(UNIT_SYSTEMS);
export const mapOf = (value) => v.record(v.string(), value);

const text = v.string();
const notation = { quantity: text, unit: text };

const entry = v.object({
  ...notation,
  value: v.optional(number),
  text: v.optional(v.pipe(text, v.maxLength(80))),
  readsAs: v.optional(v.object(notation)),
  material: v.optional(text),
});

const link = v.object({
  id: text,
  name: text,
  notes: text,
  createdAt: number,
  updatedAt: number,
  solveFor: text,
  fingerprints: v.object({ all: v.array(text), inUse: v.array(text) }),
});

const part = (shape, blank) => ({ shape: v.nullish(shape), blank });

/** What was set up. A record and a draft both keep these. */
const SETUP = {
  structureType: { shape: text },
  solveFor: { shape: text },
  // The system on screen.
  unitSystem: { shape: unitSystem },
  // The option taken, by choice. One that no longer applies is kept for when it does again.
  choices: part(mapOf(text), {}),
  // What each row holds, by field: store/entry/entries.js.
  entries: part(mapOf(entry), {}),
  // By quantity, the name of the unit that its row is in. With none, the base unit.
  units: part(mapOf(text), {}),
};

/** What only a draft keeps. */
const CONTEXT = {
  // The result before this one: its unknown, and by quantity the values given and solved.
  previous: part(v.object({ solveFor: text, values: mapOf(number) }), null),
  // The record that it was saved as: `linkTo` in record.js.
  record: part(link, null),
  // The text of a Save dialog that was dismissed.
  unsentLabel: part(v.object({ name: text, notes: text }), null),
};

/** The last part is `result`: null, or what `solve` gave. It is stored flat, as these fields. */
export const RESULT_SHAPES = {
  status: v.picklist(['draft', 'solved', 'failed']),
  inputs: mapOf(number),
  outputs: mapOf(number),
  solvedIn: v.optional(unitSystem),
  resultNotes: v.optional(v.array(v.object({ code: text }))),
  errorCode: v.nullish(text),
  limit: v.optional(number),
  limitSide: v.optional(text),
};

const mapParts = (parts, valueOf) =>
  Object.fromEntries(Object.entries(parts).map(([name, declared]) => [name, valueOf(declared, name)]));

export const SETUP_SHAPES = mapParts(SETUP, ({ shape }) => shape);
export const CONTEXT_SHAPES = mapParts(CONTEXT, ({ shape }) => shape);

const partsOf = (parts, source) => mapParts(parts, ({ blank }, name) => source[name] ?? blank);

const setupOf = (calculation) => partsOf(SETUP, calculation);
export const contextOf = (calculation) => partsOf(CONTEXT, calculation);

/** With no result, and whatever parts are not given left blank. */
export function newCalculation(parts) {
  const structure = structureOf(parts.structureType, parts.choices);
  return {
    ...setupOf({ solveFor: Object.keys(structure.unknowns)[0], ...parts }),
    ...contextOf(parts),
    choices: { ...parts.choices, ...structure.choices },
    result: null,
  };
}

const enteredValues = (entries) =>
  Object.fromEntries(
    Object.values(entries)
      .filter(({ value }) => value !== undefined)
      .map(({ quantity, value }) => [quantity, value]),
  );

export const storedResultOf = ({ entries, result }) => ({
  status: result?.status ?? 'draft',
  inputs: result?.inputs ?? enteredValues(entries),
  outputs: result?.outputs ?? {},
  solvedIn: result?.unitSystem,
  resultNotes: result?.notes,
  errorCode: result?.errorCode,
  limit: result?.limit,
  limitSide: result?.limitSide,
});

/** Nothing is solved again. The checks are not stored, since they follow from the numbers that are. */
function resultFrom(stored) {
  const { status, inputs, outputs, resultNotes = [], errorCode, limit, limitSide = 'most' } = stored;
  const shared = { status, unitSystem: stored.solvedIn ?? stored.unitSystem, inputs };
  if (status === 'failed') return { ...shared, errorCode, limit, limitSide };
  if (status !== 'solved') return null;
  return judgeResult(planOf(stored), { ...shared, outputs: { ...outputs }, notes: resultNotes });
}

const unitsIn = (entries) =>
  Object.fromEntries(
    Object.values(entries ?? {})
      .map((each) => each.readsAs ?? each)
      .map(({ quantity, unit }) => [quantity, unit]),
  );

/** An entry names its own unit, so only the units of the other rows are stored. */
export function storedSetupOf(calculation) {
  const named = unitsIn(calculation.entries);
  const others = Object.entries(calculation.units ?? {}).filter(
    ([quantity, unit]) => named[quantity] !== unit,
  );
  return { ...setupOf(calculation), units: others.length > 0 ? Object.fromEntries(others) : undefined };
}

/** A stored record or draft as a calculation. */
export const calculationFromStored = (stored) => ({
  ...newCalculation({ ...stored, units: { ...unitsIn(stored.entries), ...stored.units } }),
  result: resultFrom(stored),
});
