import { counterpartOf, fromSI, unitNamed, unitsOf } from '../quantities/units.js';
import {
  countDigits,
  formatBrief,
  formatLimit,
  formatNumber,
  formatShare,
  formatUnpadded,
} from './numbers.js';

const RESTATED_ENTRY_DIGITS = 5;

export const withUnit = (text, unit) => (unit ? `${text} ${unit}` : text);

export const titleOf = ({ label, symbol }) => withUnit(label, symbol);

/** A quantity inside a sentence: "the slope". */
export const nameOf = ({ nameInText, label }) => nameInText ?? `the ${label.toLowerCase()}`;

/** Turns SI values into the text of one unit system. `values` are the calculation's. */
export function createReader({ unitSystem, decimals, values = {}, significant }) {
  const units = (quantity) => unitsOf(quantity, unitSystem, values);

  /** The value in inches, millimetres, gpm or percent, where anyone would say it that way. */
  function secondReading(quantity, value, digits) {
    const { small } = units(quantity);
    const number = small && fromSI(value, small);
    return number && Math.abs(number) <= small.readUpTo
      ? withUnit(formatBrief(number, digits), small.label)
      : '';
  }

  /** { key, title, text, unit, second }, where `text` is the number alone. */
  function read(quantity, value, typedDigits) {
    const { base } = units(quantity);
    const number = fromSI(value, base);
    return {
      key: quantity.key,
      title: titleOf(quantity),
      text:
        quantity.dimension === 'share'
          ? formatShare(number)
          : formatNumber(number, decimals, { significant, typedDigits }),
      unit: base.label,
      second: secondReading(quantity, value),
    };
  }

  /** The same for an entry, in the unit that it was given and with every digit that was typed. */
  function readEntry(quantity, { value, unit: unitName, text }) {
    const unit = counterpartOf(quantity, unitName, unitSystem, values);
    const typed = unit.size === unitNamed(quantity, unitName, values)?.size ? text : undefined;
    const inBaseUnit = read(quantity, value, typed && countDigits(typed));
    if (unit.name !== units(quantity).base.name || quantity.dimension === 'share')
      return {
        ...inBaseUnit,
        text: typed ?? formatUnpadded(fromSI(value, unit), decimals),
        unit: unit.label,
        second: '',
      };
    // A slope is the one number that is as often meant in its other unit.
    const isWorthRestating = text === undefined || quantity.dimension === 'slope';
    return {
      ...inBaseUnit,
      second: isWorthRestating ? secondReading(quantity, value, RESTATED_ENTRY_DIGITS) : '',
    };
  }

  function inWords(quantity, value) {
    const { text, unit } = read(quantity, value);
    return withUnit(text, unit);
  }

  /** The most or the least allowed, with its unit. */
  function limit(quantity, value, limitSide, digits) {
    const { base, small } = units(quantity);
    const unit = quantity.dimension === 'slope' ? small : base;
    return withUnit(formatLimit(fromSI(value, unit), decimals, limitSide, digits), unit.label);
  }

  return { units, read, readEntry, inWords, limit };
}
