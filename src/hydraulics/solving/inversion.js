// Finds an unknown by the Method that its definition gives: structures/definition.js.
import { BRACKET_FLOOR, exceeds, findRoot, reaches } from '../numerics/rootFinder.js';
import { quantityOf } from '../quantities/variables.js';

function onLimit(value, low, high) {
  if (exceeds(high, value)) return exceeds(value, low) ? value : low;
  return Number.isNaN(value) ? value : high;
}

// Each way of solving gives { value }, or the { end } of the range that the value would have to pass. A closed form
// also knows the value that would be `needed`.

function within(value, low, high) {
  if (exceeds(value, high)) return { end: high, needed: value };
  if (exceeds(low, value)) return { end: low, needed: value };
  return { value: onLimit(value, low, high) };
}

function search(flow, flowAt, low, high) {
  const atLow = flowAt(low);
  const atHigh = flowAt(high);
  if (reaches(flow, atLow, atHigh))
    return { value: onLimit(findRoot(flowAt, flow, low, high, atLow, atHigh), low, high) };
  return { end: flow > atLow === atHigh >= atLow ? high : low };
}

function invert({ power, inverse }, flow, flowAt, low, high) {
  if (power) return within((flow / flowAt(1)) ** (1 / power), low, high);
  return inverse ? within(inverse(flow, flowAt), low, high) : search(flow, flowAt, low, high);
}

function findFlow({ structure, unknown }, values, constants) {
  values.flow = structure.flow(values, constants);
  if (values.flow === 0) return { limitSide: 'least', limit: BRACKET_FLOOR };
  return exceeds(values.flow, unknown.max) ? { limitSide: 'most', limit: unknown.max } : undefined;
}

/** A range that does not include its least value starts just above it, even in a section smaller than the floor. */
function lowEndOf({ lowest, origin = 0 }, { min, includesMin }, high) {
  if (lowest) return lowest;
  return includesMin ? min : BRACKET_FLOOR * Math.max(Math.min(1, high), origin);
}

/**
 * Fills the unknown into `values`, as NaN if it did not converge. Where there is no solution it gives
 * { limitSide, limit, bound }: the most or the least flow that has one, and where the unknown stands at that flow.
 */
export function findUnknown(plan, standIns, values, constants) {
  const { structure, solveFor } = plan;
  if (solveFor === 'flow') return findFlow(plan, values, constants);

  const method = structure.unknowns[solveFor](values, constants);
  const { vary: key = solveFor, flow = structure.flow, origin = 0 } = method;
  const range = key === solveFor ? plan.unknown : quantityOf(structure, key);
  const high = (method.highest ?? range.max) - origin;
  const low = lowEndOf(method, range, high);

  function assume(value) {
    values[key] = origin + value;
    for (const standIn of standIns) values[standIn.standsFor] = standIn.resolve(values, constants);
  }

  function flowAt(value) {
    assume(value);
    return flow(values, constants);
  }

  const { value, end, needed } = invert(method, values.flow, flowAt, low, high);
  if (end === undefined) {
    assume(value);
    method.finish?.(values, constants);
    return undefined;
  }

  const limit = flowAt(end);
  const isNarrowed = end === low ? Boolean(method.lowest || origin) : method.highest !== undefined;
  const isAtFloor = end === low && !isNarrowed && !range.includesMin;
  const bound = isNarrowed
    ? { key, value: origin + end, limitKey: method.limitKey, words: method.limitWords }
    : { key, value: isAtFloor ? 0 : origin + end, needed: Number.isFinite(needed) ? needed : undefined };
  return { limitSide: values.flow > limit ? 'most' : 'least', limit, bound };
}
