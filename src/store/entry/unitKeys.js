import { planOf, unitsOf, withUnit } from '../../hydraulics';
import { entryIn, inputsOf, notationOf } from './entries';

/** Each has its unit's `job`: 'base', 'small' or 'daily'. Velocity `isTaken` once it stands in the other of its rows. */
function everyNotation(calculation, field) {
  const inputs = inputsOf(calculation);
  const others = planOf(calculation).inputFields.filter((other) => other !== field);
  return field.quantities.flatMap((quantity) => {
    const isTaken = others.some((other) => entryIn(calculation, other)?.quantity === quantity.key);
    const units = Object.entries(unitsOf(quantity, calculation.unitSystem, inputs));
    // The key into a stand-in comes last, so that it keeps its place once the stand-in's other unit joins it.
    if (quantity.keyUnit === 'base') units.reverse();
    return units.map(([job, unit]) => ({ quantity, unit, job, isTaken }));
  });
}

/** Every notation that a row may take. */
export const notationsFor = (calculation, field) =>
  everyNotation(calculation, field).filter(({ isTaken }) => !isTaken);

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
  const notations = everyNotation(calculation, field);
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
