// From text to an entry, while it is typed and once its field is left.
import { formatNumber, fromSI, toSI } from '../../hydraulics';
import { namedEntry, namesOf, notationFor, notationOf } from './entries';
import { asShown, isPlain, plainNumberIn } from './numberText';
import { readPrinted } from './printedNumbers';
import { notationsFor } from './unitKeys';

const WORKED_OUT_DIGITS = { significant: 6 };

/** What text means in a field: see `readPrinted`. */
export function readingOf(calculation, field, text) {
  const held = notationOf(calculation, field);
  if (!isPlain(text)) return readPrinted(text, held, notationsFor(calculation, field));
  const number = plainNumberIn(text);
  return number === undefined
    ? {}
    : { quantity: held.quantity, value: toSI(number, held.unit), number, digits: text };
}

/** The row stays in its unit for now, since 1 ft may go on to be 1 ft 6 in, or be erased. */
export function typedEntry(calculation, field, text) {
  const { quantity, value } = readingOf(calculation, field, text);
  const notation = quantity ? notationFor(calculation, quantity) : notationOf(calculation, field);
  return { ...namesOf(notation), text, ...(value !== undefined && { value }) };
}

/** "2," is kept as "2", and "2 1/2" as "2.5". */
export const digitsOf = ({ digits = '', number }) =>
  plainNumberIn(digits) === undefined
    ? formatNumber(number, 0, WORKED_OUT_DIGITS)
    : asShown(digits)
        .replace(/^(-?)\./, '$10.')
        .replace(/\.$/, '');

/** An entry as it is kept once its field is left: one number, in one unit. Text that is no number stays as it is. */
export function finishedEntry(calculation, field, entry) {
  if (entry.value === undefined) return entry;
  const reading = readingOf(calculation, field, entry.text);
  if (reading.named) return namedEntry(reading.named, digitsOf(reading), reading.number);
  if (reading.digits) return { ...entry, text: digitsOf(reading) };
  // Feet and inches, or a ratio, say what they mean in no one unit, so the row keeps its own.
  const number = fromSI(entry.value, notationOf(calculation, field).unit);
  return { ...entry, text: Number.isFinite(number) ? digitsOf({ number }) : entry.text, isUnitNamed: true };
}
