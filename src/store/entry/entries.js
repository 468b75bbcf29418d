// An entry is all that a field holds:
//   quantity     the key of the field's variable, or of the stand-in that has its row
//   value        in SI. Text that is no number has none.
//   unit         the name of the unit that it was given in
//   text         the digits typed. An entry that came from a size, a fix, an answer or a material has none.
//   isUnitNamed  the user finished it with a unit key
//   isSigned     it was given for a quantity that may be 0 or less
//   readsAs      on Full: the { quantity, unit } that digits typed over it are read in
//   material     the name of the material that it was picked from
// A notation is how a row reads digits: { quantity, unit }, both as objects.
import { counterpartOf, fromSI, planOf, quantityOf, toSI, unitNamed } from '../../hydraulics';
import { asShown, numberIn, spelledUnit } from './numberText';

export const fieldOf = (calculation, key) => planOf(calculation).fields.find((field) => field.key === key);

export const quantityIn = (field, key) => field.quantities.find((quantity) => quantity.key === key);

/** The field's entry, unless this calculation cannot use it and has set it aside. */
export function entryIn({ entries }, field) {
  const entry = entries[field.key];
  const quantity = field.role !== 'result' && quantityIn(field, entry?.quantity);
  const hasLostItsSign = entry?.isSigned && entry.value <= 0 && quantity?.min >= 0;
  return quantity && !hasLostItsSign ? entry : undefined;
}

/** An entry that was backspaced to nothing holds only its unit, until the field is left. */
export const isFilled = (entry) => entry !== undefined && entry.text !== '';

export const hasEntries = ({ entries }) => Object.values(entries).some(isFilled);

/** What the rows show, as the solver's inputs. */
export function inputsOf(calculation) {
  const inputs = {};
  for (const field of planOf(calculation).inputFields) {
    const entry = entryIn(calculation, field);
    if (isFilled(entry)) inputs[entry.quantity] = entry.value ?? NaN;
  }
  return inputs;
}

export function notationOf(calculation, field) {
  const entry = entryIn(calculation, field);
  const named = entry?.readsAs ?? entry;
  const quantity = quantityIn(field, named?.quantity) ?? field.variable;
  return {
    quantity,
    unit: counterpartOf(quantity, named?.unit, calculation.unitSystem, inputsOf(calculation)),
  };
}

export const namesOf = ({ quantity, unit }) => ({
  quantity: quantity.key,
  unit: unit.name,
  ...(quantity.min < 0 && { isSigned: true }),
});

/** A keyboard may spell the unit after the digits. */
function digitsOf(text, unit) {
  const spelled = spelledUnit(text, unit);
  return spelled?.isComplete ? spelled.digits : text;
}

export function typedEntry(notation, text) {
  const number = numberIn(digitsOf(text, notation.unit));
  return { ...namesOf(notation), text, ...(number !== undefined && { value: toSI(number, notation.unit) }) };
}

/** A typed number as it is kept once its field is left: "2," and "2 ft" are "2". */
export const finishedText = (text, unit) => asShown(digitsOf(text, unit)).replace(/\.$/, '');

/** A value that the app supplies, in the unit that the row already has. */
export const suppliedEntry = (calculation, key, value) => ({
  ...namesOf(notationOf(calculation, fieldOf(calculation, key))),
  value,
});

/** Full leaves the row reading digits as it did, unless that was as a velocity, which is no depth. */
export function fullEntry(calculation, field, notation) {
  const before = notationOf(calculation, field);
  const isDepth = [field.variable, notation.quantity].includes(before.quantity);
  const readsAs = namesOf(isDepth ? before : notationOf({ ...calculation, entries: {} }, field));
  return { ...namesOf(notation), value: notation.quantity.fullValue, readsAs };
}

/** The calculation with one entry replaced or, given none, removed. */
export function withEntry(calculation, key, entry) {
  const entries = { ...calculation.entries, [key]: entry };
  if (!entry) delete entries[key];
  const changed = { ...calculation, entries };

  // An exponent changes its coefficient's unit, and the number that was typed must stay as it was.
  const states = [inputsOf(calculation), inputsOf(changed)];
  for (const [otherKey, other] of Object.entries(entries)) {
    const quantity = quantityOf(planOf(calculation).structure, other.quantity);
    if (otherKey === key || !quantity || other.value === undefined) continue;
    const [before, after] = states.map((inputs) => unitNamed(quantity, other.unit, inputs));
    if (before?.size !== after?.size)
      entries[otherKey] = { ...other, value: toSI(fromSI(other.value, before), after) };
  }
  return changed;
}
