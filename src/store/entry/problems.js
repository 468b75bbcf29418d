// What is wrong with a field, and when to say so.
import { checkInputs, planOf, problemText, toSI } from '../../hydraulics';
import { entryIn, fieldOf, inputsOf, isFilled, namesOf, quantityIn } from './entries';
import { isAmbiguous, isReadable, numberIn, spansWithinReach, spelledUnit } from './numberText';
import { notationsFor } from './unitKeys';

const isMissing = (calculation, field) => field.role === 'required' && !isFilled(entryIn(calculation, field));

/** The problem with each filled field that has one, by the field's key. */
export function problemsOf(calculation) {
  const plan = planOf(calculation);
  const { problems } = checkInputs(plan, calculation.unitSystem, inputsOf(calculation));
  const found = {};
  for (const field of plan.inputFields) {
    const entry = entryIn(calculation, field);
    if (isFilled(entry) && problems[entry.quantity]) found[field.key] = problems[entry.quantity];
  }
  return found;
}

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

/** The problems that turn a field red. While `typingKey` is being typed, one that more keys could mend waits. */
export function problemsToShow(calculation, typingKey) {
  const problems = problemsOf(calculation);
  if (!typingKey || Object.keys(problems).length === 0) return problems;

  const { text } = calculation.entries[typingKey];
  const notations = notationsFor(calculation, fieldOf(calculation, typingKey));
  const digits = notations.map(({ unit }) => spelledUnit(text, unit)).find(Boolean)?.digits ?? text;
  const reachable = numberIn(digits) === undefined ? [] : entriesWithinReach(digits, notations);
  const isBareSign = isReadable(digits) && numberIn(digits) === undefined;

  const mends = (key) => (entry) =>
    !problemsOf({ ...calculation, entries: { ...calculation.entries, [typingKey]: entry } })[key];
  const waits = (key) => (key === typingKey && isBareSign) || reachable.some(mends(key));
  return Object.fromEntries(Object.entries(problems).filter(([key]) => !waits(key)));
}

/** Why a field is refused. */
export function problemMessage(calculation, field, problem, reader) {
  const { quantity, value, text = '' } = entryIn(calculation, field);
  if (value !== undefined) {
    const { structure } = planOf(calculation);
    return problemText(structure, quantityIn(field, quantity), problem, inputsOf(calculation), reader);
  }
  return isAmbiguous(text)
    ? `This could mean ${text.replace(',', '').trim()} or ${text.replace(',', '.').trim()}. Type the one you mean.`
    : 'This is not a plain number. Use only digits and one decimal mark.';
}
