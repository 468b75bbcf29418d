import { findRoot, reaches } from './rootFinder.js';

const STEPS = 512;
const NEXT_TO_NOTHING = 1e-30;

/**
 * The inverse of a curve that rises from 0 up to `high` and is searched again and again. A table of it gives
 * each search a narrow bracket to start from, which saves most of its steps. Past either end it gives 0 or Infinity.
 */
export function inverseOf(curve, high) {
  const xs = Float64Array.from(
    { length: STEPS + 1 },
    (_, step) => high * ((step / STEPS) ** 2 || NEXT_TO_NOTHING),
  );
  const ys = xs.map((x) => curve(x));
  return (target) => {
    if (!reaches(target, ys[0], ys[STEPS])) return target < ys[0] ? 0 : Infinity;
    let below = 0;
    for (let stride = STEPS / 2; stride >= 1; stride /= 2) if (ys[below + stride] <= target) below += stride;
    return findRoot(curve, target, xs[below], xs[below + 1], ys[below], ys[below + 1]);
  };
}
