// What is wrong with a field, and when to say so.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { checkInputs, planOf, problemText, toSI, UNIT_SYSTEMS } from '../../hydraulics';
import { entryIn, fieldOf, inputsOf, isFilled, namesOf, notationOf, quantityIn, withEntry } from './entries';
import { isAmbiguous, isPlain, plainNumberIn, spansWithinReach } from './numberText';
import { couldBecomeReadable } from './printedNumbers';
import { readingOf } from './typedEntries';
import { notationsFor } from './unitKeys';

export const isMissing = (calculation, field) =>
  field.role === 'required' && !isFilled(entryIn(calculation, field));

/** The inputs with their defaults, as `values`, and any `problems` by quantity. */
export const checkedInputsOf = weakMapMemoize((calculation) =>
  checkInputs(planOf(calculation), calculation.unitSystem, inputsOf(calculation)),
);

/** The problem with each filled field that has one, by the field's key. */
export function problemsOf(calculation) {
  const { problems } = checkedInputsOf(calculation);
  const found = {};
  for (const field of problems ? planOf(calculation).inputFields : []) {
    const entry = entryIn(calculation, field);
    if (isFilled(entry) && problems[entry.quantity]) found[field.key] = problems[entry.quantity];
  }
  return found;
}

/** Whether a field would be red with this entry. */
export const wouldRefuse = (calculation, key, entry) => key in problemsOf(withEntry(calculation, key, entry));

/** The first field that keeps Calc off. */
export function firstUnready(calculation) {
  const problems = problemsOf(calculation);
  return planOf(calculation).inputFields.find(
    (field) => problems[field.key] || isMissing(calculation, field),
  );
}

/** The least and the greatest entries, within range, that more digits and a unit key could make of a number. */
function entriesWithinReach(text, notations) {
  const spans = spansWithinReach(text);
  return notations.flatMap((notation) =>
    spans.flatMap((span) => {
      const ends = span.map((number) => toSI(number, notation.unit));
      const least = Math.max(Math.min(...ends), notation.quantity.min);
      const most = Math.min(Math.max(...ends), notation.quantity.max);
      return least <= most ? [least, most].map((value) => ({ ...namesOf(notation), value })) : [];
    }),
  );
}

/** For each red field's key, whether more keys in the one being typed could mend it. */
function mendableBy(calculation, typingKey) {
  const { text } = calculation.entries[typingKey];
  const field = fieldOf(calculation, typingKey);
  const notations = notationsFor(calculation, field);
  if (plainNumberIn(text) === undefined) {
    const isUnfinished =
      isPlain(text) ||
      (!isAmbiguous(text) && couldBecomeReadable(text, notationOf(calculation, field), notations));
    return (key) => key === typingKey && isUnfinished;
  }
  const reachable = entriesWithinReach(text, notations);
  return (key) =>
    reachable.some(
      (entry) =>
        !problemsOf({ ...calculation, entries: { ...calculation.entries, [typingKey]: entry } })[key],
    );
}

/** The problems that turn a field red. While `typingKey` is being typed, one that more keys could mend waits. */
export function problemsToShow(calculation, typingKey) {
  const problems = problemsOf(calculation);
  if (!typingKey || Object.keys(problems).length === 0) return problems;
  const isMendable = mendableBy(calculation, typingKey);
  return Object.fromEntries(Object.entries(problems).filter(([key]) => !isMendable(key)));
}

/** Why a field is refused. */
export function problemMessage(calculation, field, problem, reader) {
  const { quantity, value, text = '' } = entryIn(calculation, field);
  if (value !== undefined) {
    const { structure } = planOf(calculation);
    return problemText(structure, quantityIn(field, quantity), problem, inputsOf(calculation), reader);
  }
  const [a, b] = readingOf(calculation, field, text).eitherWay ?? [];
  if (a) return `This could mean ${a}H:${b}V or ${a}V:${b}H. Type the one you mean.`;
  const other = UNIT_SYSTEMS.find((system) => system !== calculation.unitSystem);
  if (readingOf({ ...calculation, unitSystem: other }, field, text).named)
    return `That unit is ${other}. Switch to ${other} at the top, then type it again.`;
  return isAmbiguous(text)
    ? `This could mean ${text.replace(',', '').trim()} or ${text.replace(',', '.').trim()}. Type the one you mean.`
    : 'This is not a number that the row can read. Use digits, with one of its units if you like.';
}
