export const TOLERANCE = 1e-8;
export const BRACKET_FLOOR = 1e-9;
const MAX_STEPS = 200;

/** Whether `value` is above `limit` by more than the solver's tolerance. */
export const exceeds = (value, limit) => value > limit * (1 + TOLERANCE);

/**
 * The x in [low, high] at which a rising function reaches `target`, or NaN if it does not converge.
 * Halving the ratio of the ends, not their gap, gives a trickle the same relative accuracy as a river.
 */
export function bisect(rising, target, low, high) {
  for (let step = 0; step < MAX_STEPS; step++) {
    const middle = Math.sqrt(low) * Math.sqrt(high);
    if (high - low <= TOLERANCE * low) return middle;
    const value = rising(middle);
    if (Number.isNaN(value)) break;
    if (value < target) low = middle;
    else high = middle;
  }
  return NaN;
}
