// A typed number that would be likelier if read another way is probably a slip.
import { findUnit, formatNumber, fromSI, planOf, quantitiesGiven, withUnit } from '../../hydraulics';
import { entryIn, inputsOf, namedEntry, quantityIn } from './entries';
import { wouldRefuse } from './problems';
import { notationsFor } from './unitKeys';

const SUGGESTED_DIGITS = { significant: 3 };
// Nearer units, such as cfs and MGD, cannot be told apart by a number's size.
const LEAST_UNIT_GAP = 10;

const ratioBetween = (a, b) => Math.max(Math.abs(a / b), Math.abs(b / a));

/** By what factor a value lies outside its quantity's usual range: 1 when it is inside. */
function oddnessOf({ usual }, value) {
  if (!usual) return 1;
  const size = Math.abs(value);
  // A head below an opening's centre is rightly as small as it likes.
  return Math.max(1, size / usual[1], value > 0 ? usual[0] / size : 1);
}

// A meaning is { notation, entry }, with a `reason` if it changes the digits.
const meaningOf = (notation, text, reason) => ({ notation, entry: namedEntry(notation, text), reason });

/** Of the `meanings` that score under `bar`, the first that scores least. */
function best(meanings, scoreOf, bar) {
  return meanings
    .map((meaning) => ({ meaning, score: scoreOf(meaning) }))
    .filter(({ score }) => score < bar)
    .reduce((least, next) => (next.score < least.score ? next : least), { score: Infinity }).meaning;
}

/** A bare number that another unit would bring nearer to the row's value in the previous result. */
function nearerToPrevious({ previous }, entry, inOtherUnits) {
  const before = previous?.values[entry.quantity];
  if (!before || entry.isUnitNamed) return undefined;
  const comparable = inOtherUnits.filter(
    ({ notation, entry: { quantity, value } }) =>
      quantity === entry.quantity &&
      ratioBetween(value, entry.value) >= LEAST_UNIT_GAP &&
      oddnessOf(notation.quantity, value) === 1,
  );
  return best(
    comparable,
    (meaning) => ratioBetween(meaning.entry.value, before),
    ratioBetween(entry.value, before),
  );
}

function hasOddInputBeside(calculation, key) {
  const inputs = inputsOf(calculation);
  return quantitiesGiven(planOf(calculation), inputs).some(
    (other) => other.key !== key && oddnessOf(other, inputs[other.key]) > 1,
  );
}

/** Changing the digits is a bolder guess than changing the unit, so it must give a usual value. */
function withOtherDigits(calculation, entry, given) {
  const { quantity, unit } = given;
  return (quantity.mistakenFor?.(Number(entry.text), inputsOf(calculation), unit) ?? [])
    .filter(({ value }) => oddnessOf(quantity, value) === 1)
    .map(({ value, reason }) =>
      meaningOf(given, formatNumber(fromSI(value, unit), 0, SUGGESTED_DIGITS), reason),
    );
}

const inWords = ({ quantity, unit }, text) => withUnit(withUnit(text, unit.label), quantity.keyWords);

/** The likely meaning of a finished entry, if it looks like a slip: { lead, label, entry }. */
export function hintFor(calculation, field, problems) {
  const entry = entryIn(calculation, field);
  if (!Number(entry?.text) || !entry.value) return undefined;
  const quantity = quantityIn(field, entry.quantity);
  // A refused number is offered any reading that is usual, or nearly so, unless another row is the likelier slip.
  const isSuspect = problems[field.key] && !hasOddInputBeside(calculation, entry.quantity);
  const oddness = Math.max(oddnessOf(quantity, entry.value), isSuspect ? 2 : 1);
  if (oddness === 1 && (entry.isUnitNamed || !calculation.previous)) return undefined;

  // It is judged in the system that it was typed in, so the toggle neither removes a hint nor makes one.
  const { unit, unitSystem } =
    findUnit(quantity, entry.unit, inputsOf(calculation), calculation.unitSystem) ?? {};
  if (!unit) return undefined;
  const given = { quantity, unit };
  const isAnother = ({ entry: meant }) =>
    meant.quantity !== entry.quantity || ratioBetween(meant.value, entry.value) > 1.01;
  const isAccepted = (meaning) => meaning && !wouldRefuse(calculation, field.key, meaning.entry);
  const inOtherUnits = notationsFor({ ...calculation, unitSystem }, field)
    .map((notation) => meaningOf(notation, entry.text))
    .filter(isAnother);

  function lessOdd() {
    const meanings = [
      ...inOtherUnits.filter(({ notation }) => notation.quantity === quantity && notation.kind !== 'daily'),
      ...withOtherDigits(calculation, entry, given).filter(isAnother),
      ...inOtherUnits.filter(
        ({ notation }) =>
          notation.quantity !== quantity && !notation.quantity.group && notation.kind !== 'daily',
      ),
    ];
    return best(
      meanings.filter(isAccepted),
      ({ notation, entry: { value } }) => oddnessOf(notation.quantity, value),
      oddness,
    );
  }

  const meant =
    [nearerToPrevious(calculation, entry, inOtherUnits)].find(isAccepted) ?? (oddness > 1 && lessOdd());
  if (!meant) return undefined;
  const {
    notation,
    reason,
    entry: { text },
  } = meant;
  return {
    lead: reason ? `${entry.text} ${reason}.` : `${inWords(given, entry.text)}.`,
    label: `Use ${reason ? text : inWords(notation, text)}`,
    entry: meant.entry,
  };
}
