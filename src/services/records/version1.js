// Format version 1 kept a field's state in several maps, and had no choices.
import { checkInputs, formatNumber, fromSI, planOf, quantityOf, toSI, unitsOf } from '../../hydraulics';

/** A depression was kept beside the gutter slope that it gave. It is now the input, and that slope an output. */
function withDepressionAsInput(record) {
  const { solveFor, status, inputs, outputs, aliasValues } = record;
  const { gutterSlope, ...others } = inputs;
  const depression = aliasValues?.gutterSlope;
  if (depression === undefined || solveFor === 'crossSlope') return record;
  return {
    ...record,
    inputs: { ...others, depression },
    outputs: status === 'solved' ? { ...outputs, gutterSlope } : outputs,
  };
}

function entryFor(quantity, { inputs, typedDigits, unitSystem }) {
  const { key } = quantity;
  const value = inputs[key];
  const typed = typedDigits?.[key];
  const unit = unitsOf(quantity, typed?.unitSystem ?? unitSystem, inputs)[quantity.keyUnit ?? 'base'];
  const digits = { significant: typed?.digits, typedDigits: typed?.digits };
  const text = typed && formatNumber(fromSI(value, unit), 0, digits);
  // Only the count of digits was kept. Where they were typed in another unit, they do not give this value.
  return { quantity: key, unit: unit.name, value, ...(toSI(Number(text), unit) === value && { text }) };
}

function entriesOf(record) {
  const { structure } = planOf(record);
  const quantities = Object.keys(record.inputs)
    .filter((key) => !record.defaulted?.includes(key))
    .flatMap((key) => quantityOf(structure, key) ?? []);
  return Object.fromEntries(
    quantities.map((quantity) => [quantity.standsFor ?? quantity.key, entryFor(quantity, record)]),
  );
}

/** The same record in today's format. Its result does not change. */
export function fromVersion1(stored) {
  const record = withDepressionAsInput(stored);
  // Every orifice was taken to run full, which at a low head is true only of a submerged one.
  const assumedFull = record.resultNotes?.some(({ code }) => code === 'low-orifice-head');
  return {
    ...record,
    entries: entriesOf(record),
    // A failure was kept without the defaults that it used.
    ...(record.status === 'failed' && {
      inputs: checkInputs(planOf(record), record.unitSystem, record.inputs).values,
    }),
    ...(assumedFull && { choices: { opening: 'submerged' } }),
  };
}
