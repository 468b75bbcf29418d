// The one place that says what is acceptable. The standard size, the size list, the fixes, the verdict and the report
// all ask it.
import { exceeds } from '../numerics/rootFinder.js';

/** Limits cut down to what is judged. Objects of one shape are several times quicker to read than a definition's. */
export const criteriaFor = (limits) =>
  limits.map(({ key, bounds, side, group }) => ({
    key,
    bounds,
    isMost: side === 'most',
    isGiven: Boolean(group),
  }));

/** A { key, limit, value, passes } for each of a plan's limits that is set and can be checked. */
export function judge({ criteria }, inputs, outputs) {
  const checks = [];
  for (const { key, bounds, isMost, isGiven } of criteria) {
    const limit = isGiven ? inputs[key] : outputs[key];
    const value = limit === undefined ? undefined : (inputs[bounds] ?? outputs[bounds]);
    if (value !== undefined)
      checks.push({ key, limit, value, passes: !(isMost ? exceeds(value, limit) : exceeds(limit, value)) });
  }
  return checks;
}

export const limitOf = ({ limits }, key) => limits.find((limit) => limit.key === key);

export const passesCapacity = (structure, checks) =>
  checks.every(({ key, passes }) => passes || !limitOf(structure, key).isCapacity);
