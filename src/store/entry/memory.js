// What a row remembers of the previous result. hints.js has the memory's third use.
import { amountOf, createReader, planOf, solvedValues } from '../../hydraulics';
import { suppliedEntry } from './entries';
import { wouldRefuse } from './problems';

const SAME = 1e-7;

export function memoryOf(calculation) {
  const { variables, standIns } = planOf(calculation).structure;
  const values = solvedValues(calculation.result);
  // A percent full that was judging the pipe is still what its row holds.
  if (values.sizedDepthRatio) values.depthRatio = values.sizedDepthRatio;
  const remembered = [...variables, ...standIns].filter(({ key }) => key in values);
  return {
    solveFor: calculation.solveFor,
    values: Object.fromEntries(remembered.map(({ key }) => [key, values[key]])),
  };
}

/** A quantity's previous value as the row would show it now. A coefficient's unit rests on the exponent that it had. */
function previousReading(calculation, quantity, decimals) {
  const { values } = calculation.previous;
  return createReader({ ...calculation, decimals, values }).readEntry(quantity, {
    value: values[quantity.key],
  });
}

/** "was 18 in", for a row whose `value` and `shown` reading now differ from that. */
export function wasText(calculation, quantity, value, shown, decimals) {
  const before = calculation.previous?.values[quantity.key];
  if (before === undefined || value === undefined || Math.abs(value - before) <= SAME * Math.abs(before))
    return undefined;
  const reading = previousReading(calculation, quantity, decimals);
  const readsTheSame = Number(reading.text) === Number(shown.text) && reading.unit === shown.unit;
  return readsTheSame ? undefined : `was ${amountOf(reading)}`;
}

/** The entry that an empty row offers, if any. A result on screen has made the one before it stale. */
export function offeredEntry(calculation, { key, role }) {
  const { previous, result } = calculation;
  const value = previous?.values[key];
  if (result || value === undefined || (role === 'optional' && previous.solveFor !== key)) return undefined;
  const entry = suppliedEntry(calculation, key, value);
  return wouldRefuse(calculation, key, entry) ? undefined : entry;
}

export function offerText(calculation, field, { reader, decimals }) {
  if (!offeredEntry(calculation, field)) return undefined;
  const reading = previousReading(calculation, field.variable, decimals);
  return reading.unit === reader.unitOf(field.variable).label ? `Use ${amountOf(reading)}` : undefined;
}
