// An entry is all that a field holds:
//   quantity     the key of the field's variable, or of the stand-in that has its row
//   value        in SI. Text that is no number has none.
//   unit         the name of the unit that its row was in when it was given
//   text         the digits typed. An entry that came from a size, a fix, an offer or a material has none.
//   isUnitNamed  the user said what unit it is in
//   isSigned     it was given for a quantity that may be 0 or less
//   readsAs      on Full: the { quantity, unit } that digits typed over it are read in
//   hasSized     on a percent full: a pipe was sized for it
//   material     the name of the material that it was picked from
// A notation is how a row reads digits: { quantity, unit }, both as objects.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { counterpartOf, findUnit, fromSI, planOf, quantityOf, toSI } from '../../hydraulics';

export const fieldOf = (calculation, key) => planOf(calculation).fields.find((field) => field.key === key);

export const quantityIn = (field, key) => field.quantities.find((quantity) => quantity.key === key);

export const isLimit = ({ variable }) => variable.group === 'limit';

/** The field's entry, unless this calculation cannot use it and has set it aside. */
export function entryIn({ entries }, field) {
  const entry = entries[field.key];
  const quantity = entry && field.role !== 'result' && quantityIn(field, entry.quantity);
  const hasLostItsSign = quantity && entry.isSigned && entry.value <= 0 && quantity.min >= 0;
  return quantity && !hasLostItsSign ? entry : undefined;
}

/** An entry that was backspaced to nothing holds only its quantity, until the field is left. */
export const isFilled = (entry) => entry !== undefined && entry.text !== '';

export const hasEntries = ({ entries }) => Object.values(entries).some(isFilled);

/** A percent full that sizes a pipe goes on judging it while its depth is the unknown. */
function sizingRuleOf({ entries: { depth }, solveFor }, { isSizing }) {
  const isRule = depth?.quantity === 'depthRatio' && depth.value > 0 && depth.value < 1;
  return isRule && (isSizing || (solveFor === 'depth' && depth.hasSized)) ? depth.value : undefined;
}

/** What the rows show, as the solver's inputs. */
export const inputsOf = weakMapMemoize((calculation) => {
  const plan = planOf(calculation);
  const inputs = {};
  for (const field of plan.inputFields) {
    const entry = entryIn(calculation, field);
    if (isFilled(entry)) inputs[entry.quantity] = entry.value ?? NaN;
  }
  const sizedDepthRatio = sizingRuleOf(calculation, plan);
  return sizedDepthRatio ? { ...inputs, sizedDepthRatio } : inputs;
});

/** A quantity in the unit that its row has for it. */
export const notationFor = (calculation, quantity) => ({
  quantity,
  unit: counterpartOf(
    quantity,
    calculation.units[quantity.key],
    calculation.unitSystem,
    inputsOf(calculation),
  ),
});

/** How a bare number typed in the field would be read. */
export function notationOf(calculation, field) {
  const entry = entryIn(calculation, field);
  return notationFor(calculation, quantityIn(field, (entry?.readsAs ?? entry)?.quantity) ?? field.variable);
}

export const namesOf = ({ quantity, unit }) => ({
  quantity: quantity.key,
  unit: unit.name,
  ...(quantity.min < 0 && { isSigned: true }),
});

/** Finished digits whose unit the user has named. */
export const namedEntry = (notation, text, number = Number(text)) => ({
  ...namesOf(notation),
  text,
  value: toSI(number, notation.unit),
  isUnitNamed: true,
});

/** A value that the app supplies for a field's own variable, in the unit that its row has. */
export const suppliedEntry = (calculation, key, value) => ({
  ...namesOf(notationFor(calculation, fieldOf(calculation, key).variable)),
  value,
});

/** Full leaves the row reading digits as it did, unless that was as a velocity, which is no depth. */
export function fullEntry(calculation, field, notation) {
  const before = notationOf(calculation, field);
  const isDepth = [field.variable, notation.quantity].includes(before.quantity);
  const readsAs = namesOf(isDepth ? before : notationFor(calculation, field.variable));
  return { ...namesOf(notation), value: notation.quantity.fullValue, readsAs };
}

/** An exponent changes its coefficient's unit, and the number that was typed must stay as it was. */
function withNumbersKept(before, after, changedKey) {
  const { structure } = planOf(after);
  const kept = Object.entries(after.entries).flatMap(([key, entry]) => {
    const quantity = quantityOf(structure, entry.quantity);
    if (key === changedKey || !quantity?.exponentOf || entry.value === undefined) return [];
    const [from, to] = [before, after].map((state) => findUnit(quantity, entry.unit, inputsOf(state))?.unit);
    return from?.size === to?.size ? [] : [[key, { ...entry, value: toSI(fromSI(entry.value, from), to) }]];
  });
  return kept.length > 0 ? { ...after, entries: { ...after.entries, ...Object.fromEntries(kept) } } : after;
}

/** The calculation with one entry replaced or, given none, removed. The row is then in the entry's unit. */
export function withEntry(calculation, key, entry) {
  const entries = { ...calculation.entries, [key]: entry };
  if (!entry) delete entries[key];
  const units = entry ? { ...calculation.units, [entry.quantity]: entry.unit } : calculation.units;
  return withNumbersKept(calculation, { ...calculation, entries, units }, key);
}
