import { counterpartOf, findUnit, fromSI, leadsNumber, unitsOf } from '../quantities/units.js';
import {
  countDigits,
  formatBrief,
  formatLimit,
  formatNumber,
  formatShare,
  formatUnpadded,
} from './numbers.js';

const RESTATED_ENTRY_DIGITS = 5;

export function withUnit(text, unit) {
  if (!unit) return text;
  return leadsNumber(unit) ? `${unit} ${text}` : `${text} ${unit}`;
}

/** A reading's number and unit together. */
export const amountOf = ({ text, unit }) => withUnit(text, unit);

export const titleOf = ({ label, symbol }) => withUnit(label, symbol);

/** A quantity inside a sentence: "the slope". */
export const nameOf = ({ nameInText, label }) => nameInText ?? `the ${label.toLowerCase()}`;

/**
 * Turns SI values into the text of one unit system. `values` are the calculation's, and `units` the names of those that
 * its rows are in. Without them, all is in base units.
 */
export function createReader({ unitSystem, decimals, values = {}, units = {}, significant }) {
  const unitsFor = (quantity) => unitsOf(quantity, unitSystem, values);

  /** The unit of its row. Every flow is in the flow's, so that they can be compared. */
  const unitOf = (quantity) =>
    counterpartOf(quantity, units[quantity.dimension === 'flow' ? 'flow' : quantity.key], unitSystem, values);

  const textIn = (unit, quantity, value, typedDigits) =>
    quantity.dimension === 'share'
      ? formatShare(fromSI(value, unit))
      : formatNumber(fromSI(value, unit), decimals, { significant, typedDigits });

  /** The value in inches, millimetres, gpm or percent, where anyone would say it that way. */
  function inSmallUnit(quantity, value, digits) {
    const { small } = unitsFor(quantity);
    return small && value && Math.abs(value) <= (quantity.readUpTo ?? small.readUpTo)
      ? withUnit(formatBrief(fromSI(value, small), digits), small.label)
      : '';
  }

  /** { key, title, text, unit, second }, where `text` is the number alone. */
  function read(quantity, value) {
    const { base } = unitsFor(quantity);
    const unit = unitOf(quantity);
    return {
      key: quantity.key,
      title: titleOf(quantity),
      text: textIn(unit, quantity, value),
      unit: unit.label,
      second:
        unit.name === base.name
          ? inSmallUnit(quantity, value)
          : withUnit(textIn(base, quantity, value), base.label),
    };
  }

  /** { text, unit, second } of an entry, in the unit that it was given and with every digit that was typed. */
  function readEntry(quantity, { value, unit: unitName = units[quantity.key], text }) {
    const unit = counterpartOf(quantity, unitName, unitSystem, values);
    const typed =
      text !== undefined && unit.size === findUnit(quantity, unitName, values)?.unit.size ? text : undefined;
    const isBase = unit.name === unitsFor(quantity).base.name && quantity.dimension !== 'share';
    // A slope is the one number that is as often meant in percent.
    const isWorthRestating = isBase && (quantity.dimension === 'slope' || text === undefined);
    return {
      text: isBase
        ? textIn(unit, quantity, value, typed && countDigits(typed))
        : (typed ?? formatUnpadded(fromSI(value, unit), quantity.dimension === 'share' ? 1 : decimals)),
      unit: unit.label,
      second: isWorthRestating ? inSmallUnit(quantity, value, RESTATED_ENTRY_DIGITS) : '',
    };
  }

  const inWords = (quantity, value) => amountOf(read(quantity, value));

  /** To three digits, or as many more as `digits` asks. */
  function inBrief(quantity, value, digits) {
    const unit = unitOf(quantity);
    return withUnit(formatBrief(fromSI(value, unit), digits), unit.label);
  }

  /** The most or the least allowed, with its unit. */
  function limit(quantity, value, limitSide, digits) {
    const unit = unitOf(quantity);
    const side = (limitSide === 'most') === Boolean(unit.isReciprocal) ? 'least' : 'most';
    return withUnit(formatLimit(fromSI(value, unit), decimals, side, digits), unit.label);
  }

  return { unitsFor, unitOf, read, readEntry, inWords, inBrief, limit, brief: formatBrief };
}

const SIZE_DIGITS = 4;

/** A pipe's size as { text, unit }: 24 in, or 19 × 30 in. */
export function readSize(values, reader) {
  const { small } = reader.unitsFor({ dimension: 'length' });
  const text = Object.values(values)
    .map((value) => formatBrief(fromSI(value, small), SIZE_DIGITS))
    .join(' × ');
  return { text, unit: small.label };
}
