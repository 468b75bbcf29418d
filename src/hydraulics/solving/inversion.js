import { quantityOf } from '../quantities/variables.js';
import { BRACKET_FLOOR, exceeds, findRoot, TOLERANCE } from './rootFinder.js';

// A definition gives each unknown a function from the known values to its method. Flow is the forward formula
// itself, and the others are found from that formula alone:
//   { power }           flow goes as x^power, so x = (Q / Q at x = 1)^(1/power)
//   { inverse }         a closed form of another kind: (flow, flowAt) => x
//   { }                 a search, as flow rises or falls with x
// `lowest` and `highest` narrow the variable's range, and `limitKey` names the input that they come from. `vary`
// names another quantity to solve for, from which `finish(values, constants)` fills in the unknown. `flow` takes the
// place of the forward formula.

export const byForwardFormula = () => ({});
export const bySearch = () => ({});
export const byPowerLaw = (power) => () => ({ power });

// Flow moves with at most the 8/3 power of a value that is searched for, so this is its tolerance seen in flow.
const FLOW_TOLERANCE = 3 * TOLERANCE;

function onLimit(value, low, high) {
  if (exceeds(high, value)) return exceeds(value, low) ? value : low;
  return Number.isNaN(value) ? value : high;
}

// Each way of solving gives { value }, or the { end } of the range that the value would have to pass.

function within(value, low, high) {
  if (exceeds(value, high)) return { end: high };
  if (exceeds(low, value)) return { end: low };
  return { value: onLimit(value, low, high) };
}

function search(flow, flowAt, low, high) {
  const atLow = flowAt(low);
  const atHigh = flowAt(high);
  const isRising = atHigh >= atLow;
  if (flow > Math.max(atLow, atHigh) * (1 + FLOW_TOLERANCE)) return { end: isRising ? high : low };
  if (flow < Math.min(atLow, atHigh) * (1 - FLOW_TOLERANCE)) return { end: isRising ? low : high };
  return { value: onLimit(findRoot(flowAt, flow, low, high, atLow, atHigh), low, high) };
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

/**
 * Fills the unknown into `values`, as NaN if it did not converge. Where there is no solution it gives
 * { limitSide, limit, bound }: the most or the least flow that has one, and where the unknown stands at that flow.
 */
export function findUnknown(plan, standIns, values, constants) {
  const { structure, solveFor } = plan;
  if (solveFor === 'flow') return findFlow(plan, values, constants);

  const method = structure.unknowns[solveFor](values);
  const { vary: key = solveFor, flow = structure.flow } = method;
  const range = quantityOf(structure, key);
  const high = method.highest ?? range.max;
  const lowest = method.lowest ?? range.min;
  // A section smaller than the floor still gets a bracket.
  const low = lowest || Math.min(BRACKET_FLOOR, high * BRACKET_FLOOR);

  function assume(value) {
    values[key] = value;
    for (const standIn of standIns) values[standIn.standsFor] = standIn.resolve(values);
  }

  function flowAt(value) {
    assume(value);
    return flow(values, constants);
  }

  const { value, end } = invert(method, values.flow, flowAt, low, high);
  if (end === undefined) {
    assume(value);
    method.finish?.(values, constants);
    return undefined;
  }
  const limit = flowAt(end);
  const isNarrowed = end === method.lowest || end === method.highest;
  return {
    limitSide: values.flow > limit ? 'most' : 'least',
    limit,
    bound: { key, value: end === low ? lowest : end, limitKey: isNarrowed ? method.limitKey : undefined },
  };
}
