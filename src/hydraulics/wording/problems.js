import { variableOf } from '../quantities/variables.js';
import { nameOf } from './readings.js';

// With fewer, a field that shows 0.610 m would be quoted as a limit of 0.609 m.
const OTHER_FIELD_DIGITS = 4;

/** What a quantity may be, leaving out a limit that no one would come near. */
export function rangeText(quantity, reader) {
  const { min, max, includesMin, isMaxRemote } = quantity;
  if (min < 0) return 'positive, 0 or negative';
  if (isMaxRemote) return includesMin ? '0 or more' : 'more than 0';
  const most = reader.limit(quantity, max, 'most');
  if (reader.unitOf(quantity).isReciprocal) return `${most} or flatter`;
  return includesMin
    ? `from ${reader.limit(quantity, min, 'least')} to ${most}`
    : `more than 0 and at most ${most}`;
}

/** Why a value is refused. */
export function problemText(structure, quantity, { code }, values, reader) {
  function quote(key, limitSide) {
    const other = variableOf(structure, key);
    return `${nameOf(other)}, ${reader.limit(other, values[key], limitSide, OTHER_FIELD_DIGITS)}`;
  }

  const rule = structure.rules.find(
    (candidate) => candidate.code === code && candidate.keys.includes(quantity.key),
  );
  if (rule) return rule.sentence(quote);
  if (quantity.isMaxRemote && (code === 'too-large' || quantity.min < 0))
    return 'Too large for any real structure.';
  const advice = values[quantity.key] === 0 ? quantity.whenZero : undefined;
  return [`Must be ${rangeText(quantity, reader)}.`, advice].filter(Boolean).join(' ');
}
