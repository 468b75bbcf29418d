export const TOLERANCE = 1e-8;
export const BRACKET_FLOOR = 1e-9;
const MAX_STEPS = 200;
// Between two points that both miss by less than this, the curve is straight enough to trust its secant.
const NEAR_MISS = 1e-3;

/** Whether `value` is above `limit` by more than the solver's tolerance. */
export const exceeds = (value, limit) => value > limit * (1 + TOLERANCE);

// These curves move with at most about the third power of x, so this is the tolerance of x as seen in them.
const CURVE_TOLERANCE = 3 * TOLERANCE;

/** Whether `target` lies between a curve's values at the two ends of a bracket. */
export const reaches = (target, atLow, atHigh) =>
  target <= Math.max(atLow, atHigh) * (1 + CURVE_TOLERANCE) &&
  target >= Math.min(atLow, atHigh) * (1 - CURVE_TOLERANCE);

/**
 * The x in [low, high] at which a rising or falling curve reaches `target`, or NaN if there is none or it does not
 * converge.
 * It works on log-log axes, where these curves are nearly straight and a trickle gets the same relative accuracy as a
 * river. Each step is a secant through the last two points, or halves the bracket when that would not close in.
 */
export function findRoot(curve, target, low, high, atLow = curve(low), atHigh = curve(high)) {
  if (!reaches(target, atLow, atHigh)) return NaN;
  const isRising = atHigh > atLow;
  if (atLow === target || atLow > target === isRising) return low;
  if (atHigh === target || atHigh < target === isRising) return high;

  let left = Math.log(low);
  let right = Math.log(high);
  let previous = left;
  let previousMiss = Math.log(atLow / target);
  let x = right;
  let miss = Math.log(atHigh / target);
  let lastStride = Infinity;
  let strideBefore = Infinity;

  for (let step = 0; step < MAX_STEPS; step++) {
    const gradient = (miss - previousMiss) / (x - previous);
    const secant = x - miss / gradient;
    const isInside = Number.isFinite(gradient) && secant >= left && secant <= right;
    if (right - left <= TOLERANCE) return Math.exp(isInside ? secant : (left + right) / 2);
    if (isInside && Math.abs(previousMiss) < NEAR_MISS && Math.abs(secant - x) <= TOLERANCE)
      return Math.exp(secant);
    const estimate = isInside && Math.abs(secant - x) < strideBefore / 2 ? secant : (left + right) / 2;

    strideBefore = lastStride;
    lastStride = Math.abs(estimate - x);
    previous = x;
    previousMiss = miss;
    // Keeping clear of the ends makes the last step cross the root, which closes the bracket.
    x = Math.min(Math.max(estimate, left + TOLERANCE / 2), right - TOLERANCE / 2);
    miss = Math.log(curve(Math.exp(x)) / target);
    if (Number.isNaN(miss)) break;
    if (miss === 0) return Math.exp(x);
    if (miss < 0 === isRising) left = x;
    else right = x;
  }
  return NaN;
}
