// A rule between fields is { code, keys, isBroken(values, solveFor), sentence(quote) }. It marks `keys`, and
// reads only values that are in range. `quote(key, limitSide)` names another field with its value.

// Unit conversions may differ in the last binary digits, which must not put a pipe over its own crown.
const ROUNDING = 1e-12;

export const notAbove = (key, limitKey) => ({
  code: 'above-other',
  keys: [key],
  isBroken: (values) => values[key] > values[limitKey] * (1 + ROUNDING),
  sentence: (quote) => `Must not exceed ${quote(limitKey, 'most')}.`,
});

export const moreThan = (key, limitKey) => ({
  code: 'not-above-other',
  keys: [key],
  isBroken: (values) => values[key] <= values[limitKey],
  sentence: (quote) => `Must be more than ${quote(limitKey, 'least')}.`,
});
