// A typed number far from what is usual, which would be nearer if read another way, is probably a slip.
import { formatNumber, fromSI, planOf, quantitiesGiven, withUnit } from '../../hydraulics';
import { entryIn, inputsOf, notationOf, typedEntry, withEntry } from './entries';
import { problemsOf } from './problems';
import { notationsFor } from './unitKeys';

const SUGGESTED_DIGITS = 3;

/** By what factor a value lies outside its quantity's usual range: 1 when it is inside. */
function oddnessOf({ usual }, value) {
  if (!usual) return 1;
  const size = Math.abs(value);
  // A head below an opening's centre is rightly as small as it likes.
  return Math.max(1, size / usual[1], value > 0 ? usual[0] / size : 1);
}

function otherReadings(calculation, field, entry) {
  const shown = notationOf(calculation, field);
  // MGD is too near cfs for a number's size to tell them apart.
  const notations = notationsFor(calculation, field).filter(({ job }) => job !== 'daily');
  const inOtherUnits = [...notations.filter(({ quantity }) => quantity === shown.quantity), ...notations].map(
    (notation) => ({ notation, text: entry.text }),
  );
  const mistaken = (shown.quantity.mistakenFor?.(Number(entry.text), inputsOf(calculation)) ?? [])
    // Changing the digits is a bolder guess than changing the unit, so it must give a usual value.
    .filter(({ value }) => oddnessOf(shown.quantity, value) === 1)
    .map(({ value, reason }) => ({
      notation: shown,
      text: formatNumber(fromSI(value, shown.unit), 0, { significant: SUGGESTED_DIGITS }),
      reason,
    }));
  // After a toggle the row no longer shows the digits that were typed.
  const mayAskUnit = !entry.isUnitNamed && typedEntry(shown, entry.text).value === entry.value;
  return mayAskUnit ? [...inOtherUnits, ...mistaken] : mistaken;
}

function hasOddInputBeside(calculation, key) {
  const inputs = inputsOf(calculation);
  return quantitiesGiven(planOf(calculation), inputs).some(
    (other) => other.key !== key && oddnessOf(other, inputs[other.key]) > 1,
  );
}

const inWords = ({ quantity, unit }, text) => withUnit(withUnit(text, unit.label), quantity.keyWords);

/** The likely meaning of a finished entry, if it looks like a slip: { lead, label, entry }. */
export function hintFor(calculation, field, problems) {
  const entry = entryIn(calculation, field);
  if (!entry?.text || !entry.value) return undefined;
  const shown = notationOf(calculation, field);
  // A refused number is offered any reading that is usual, or nearly so, unless another row is the likelier slip.
  const isSuspect = problems[field.key] && !hasOddInputBeside(calculation, entry.quantity);
  let leastOddness = Math.max(oddnessOf(shown.quantity, entry.value), isSuspect ? 2 : 1);
  if (leastOddness === 1) return undefined;

  let hint;
  for (const { notation, text, reason } of otherReadings(calculation, field, entry)) {
    const meant = { ...typedEntry(notation, text), isUnitNamed: true };
    const oddness = oddnessOf(notation.quantity, meant.value);
    if (oddness >= leastOddness || problemsOf(withEntry(calculation, field.key, meant))[field.key]) continue;
    if (meant.quantity === entry.quantity && Math.abs(meant.value / entry.value - 1) < 0.01) continue;
    leastOddness = oddness;
    const lead = reason ? `${entry.text} ${reason}.` : `${inWords(shown, entry.text)}.`;
    hint = { lead, label: `Use ${reason ? text : inWords(notation, text)}`, entry: meant };
  }
  return hint;
}
