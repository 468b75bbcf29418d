import { planOf, unitsOf } from '../../hydraulics';
import { entryIn, inputsOf, notationOf } from './entries';

const isWayIn = ({ quantity, kind }) => quantity.keyUnit === kind;

/** Each also has its unit's `kind`. Velocity `isTaken` once it stands in the other of its rows. */
function everyNotation(calculation, field) {
  const inputs = inputsOf(calculation);
  const others = planOf(calculation).inputFields.filter((other) => other !== field);
  return field.quantities.flatMap((quantity) => {
    const isTaken = others.some((other) => entryIn(calculation, other)?.quantity === quantity.key);
    // The key into a stand-in comes first, so that it keeps its place once the stand-in's other unit joins it.
    return Object.entries(unitsOf(quantity, calculation.unitSystem, inputs))
      .map(([kind, unit]) => ({ quantity, unit, kind, isTaken }))
      .sort((a, b) => isWayIn(b) - isWayIn(a));
  });
}

/** Every notation that a row may take. */
export const notationsFor = (calculation, field) =>
  everyNotation(calculation, field).filter(({ isTaken }) => !isTaken);

const KEY_IDS = { base: 'base-unit', small: 'unit', daily: 'mgd', reciprocal: 'one-in' };

/**
 * A field's unit keys, each { id, label, notation, isLit }: its variable's, those of the quantity that it holds, and one
 * into each other quantity. The one that `isFull` needs no digits.
 */
export function unitKeysFor(calculation, field) {
  const { variable } = field;
  const held = notationOf(calculation, field);
  const notations = everyNotation(calculation, field).filter(
    (notation) => notation.quantity === variable || notation.quantity === held.quantity || isWayIn(notation),
  );
  if (notations.length === 1) return [];
  // A stand-in's second unit takes the id of its kind.
  const second = notations.find((notation) => notation.quantity !== variable && !isWayIn(notation));

  function idOf(notation) {
    const { quantity, kind } = notation;
    if (isWayIn(notation)) return `as-${quantity.key}`;
    if (notation === second || !second) return KEY_IDS[kind];
    return kind === 'base' ? `as-${variable.key}` : `as-${variable.key}-${KEY_IDS[kind]}`;
  }

  function labelOf({ quantity, unit }) {
    const sharesUnits = quantity !== held.quantity && quantity.dimension === held.quantity.dimension;
    const words = quantity.keyWords ?? (sharesUnits && variable.shortLabel.toLowerCase());
    return [unit.label, words].filter(Boolean).join(' ');
  }

  return notations.flatMap((notation) => {
    const isLit = notation.quantity === held.quantity && notation.unit.name === held.unit.name;
    const key = { id: idOf(notation), label: labelOf(notation), notation, isLit };
    return notation.quantity.fullValue ? [key, { id: 'full', label: 'Full', notation, isFull: true }] : key;
  });
}
