import { planOf, unitsOf, withUnit } from '../../hydraulics';
import { entryIn, inputsOf, notationOf } from './entries';

/** The quantities that a row may take. Velocity can stand in either of two rows, but not in both. */
function openQuantities(calculation, field) {
  const others = planOf(calculation).inputFields.filter((other) => other !== field);
  return field.quantities.filter(({ key }) =>
    others.every((other) => entryIn(calculation, other)?.quantity !== key),
  );
}

/** Every notation that a row may take, each with its unit's `job`: 'base', 'small' or 'daily'. */
export function notationsFor(calculation, field) {
  const inputs = inputsOf(calculation);
  return openQuantities(calculation, field).flatMap((quantity) =>
    Object.entries(unitsOf(quantity, calculation.unitSystem, inputs)).map(([job, unit]) => ({
      quantity,
      unit,
      job,
    })),
  );
}

const KEY_IDS = { base: 'base-unit', small: 'unit', daily: 'mgd' };

const isWayIn = ({ quantity, job }) => quantity.keyUnit === job;

function keyFor(notation) {
  const { quantity, unit, job } = notation;
  const id = isWayIn(notation) ? `as-${quantity.key}` : KEY_IDS[job];
  return { id, label: withUnit(unit.label, quantity.keyWords), notation };
}

/**
 * A field's unit keys, each { id, label, notation }: those of the quantity that it holds, and one into each other
 * quantity. The one that `isFull` needs no digits.
 */
export function unitKeysFor(calculation, field) {
  const notations = notationsFor(calculation, field);
  if (notations.length === 1) return [];
  const { variable } = field;
  const held = notationOf(calculation, field).quantity;
  const hasOneUnit = notations.filter(({ quantity }) => quantity === held).length === 1;

  return notations.flatMap((notation) => {
    const { quantity, unit, job } = notation;
    if (quantity.fullValue) return [keyFor(notation), { id: 'full', label: 'Full', notation, isFull: true }];
    if (quantity === held || isWayIn(notation)) return keyFor(notation);
    if (quantity !== variable || job !== 'base') return [];
    const label = withUnit(unit.label, variable.shortLabel.toLowerCase());
    return { id: hasOneUnit ? KEY_IDS.base : `as-${variable.key}`, label, notation };
  });
}
