import { fromSI, UNIT_SYSTEMS, unitsOf } from '../units.js';
import { formatBrief, formatLimit, formatNumber } from './numbers.js';

export const withUnit = (text, unit) => (unit ? `${text} ${unit}` : text);

export const titleOf = ({ label, symbol }) => withUnit(label, symbol);

/** An alias is another way to state a variable, open once the variables that it rests on are known. */
export const isAliasOpen = (alias, values) => alias.needs.every((key) => values[key] > 0);

// Second readings that restate the meaning, where a slip would be one of meaning and not of unit.
const MEANINGS = {
  bankAngle: (run) =>
    run === 0 ? 'vertical wall' : `${formatBrief((Math.atan2(1, run) * 180) / Math.PI)}° from level`,
  fraction: (ratio) => `${formatBrief(ratio)} × diameter`,
};

/**
 * Turns SI values into the text of one unit system. `values` are the calculation's, and `typedDigits` holds
 * { unitSystem, digits } for each key that the user typed.
 */
export function createReader({ unitSystem, decimals, values = {}, typedDigits = {}, significant }) {
  const units = (quantity) => unitsOf(quantity, unitSystem, values);

  function digitsTyped(quantity) {
    const typed = typedDigits[quantity.key];
    const [us, si] = UNIT_SYSTEMS.map((system) => unitsOf(quantity, system, values)[0].size);
    return typed && (typed.unitSystem === unitSystem || us === si) ? typed.digits : undefined;
  }

  /** The value in the smaller unit: inches, millimetres, percent. */
  function brief(dimension, value, digits) {
    const unit = units({ dimension }).slice(-1)[0];
    return withUnit(formatBrief(fromSI(value, unit), digits), unit.label);
  }

  function aliasReading({ alias }, value) {
    if (!alias || !isAliasOpen(alias, values)) return undefined;
    const amount = alias.from(value, values);
    return amount < 0
      ? `no ${alias.name}: flatter than the road`
      : `${brief(alias.dimension, amount)} ${alias.name}`;
  }

  function secondReading(quantity, value, digits) {
    const other = units(quantity)[1]
      ? brief(quantity.dimension, value, digits)
      : MEANINGS[quantity.restatedAs]?.(value);
    return [other, aliasReading(quantity, value)].filter(Boolean).join(', ');
  }

  /** { key, title, text, unit, second }, where `text` is the number alone. */
  function read(quantity, value) {
    const [unit] = units(quantity);
    const named = { key: quantity.key, title: titleOf(quantity), unit: unit.label };
    if (value === undefined) return { ...named, text: '', second: '' };
    const digits = digitsTyped(quantity);
    const number = fromSI(value, unit);
    const text =
      quantity.dimension === 'pipeSize'
        ? formatBrief(number)
        : formatNumber(number, decimals, { significant, typedDigits: digits });
    return { ...named, text, second: secondReading(quantity, value, digits) };
  }

  function inWords(quantity, value) {
    const { text, unit } = read(quantity, value);
    return withUnit(text, unit);
  }

  /** The most or the least allowed, with its unit. */
  function limit(quantity, value, limitSide, digits) {
    const [unit] = units(quantity);
    return withUnit(formatLimit(fromSI(value, unit), decimals, limitSide, digits), unit.label);
  }

  return { units, digitsTyped, brief, read, inWords, limit };
}
