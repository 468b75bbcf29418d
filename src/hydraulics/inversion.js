import { bisect, BRACKET_FLOOR, exceeds, TOLERANCE } from './bisection.js';
import { variableOf } from './variables.js';

// A definition gives each unknown a function from the known values to its method. Flow is the forward formula
// itself, and the others are found from that formula alone:
//   { power }           flow goes as x^power, so x = (Q / Q at x = 1)^(1/power)
//   { inverse }         a closed form of another kind: (flow, flowAt) => x
//   { }                 bisection, as flow rises with x
// `lowest` and `highest` narrow the variable's range, and `limitKey` names the input that they come from. `vary`
// names another variable to solve for, from which `finish` gives the unknown.

// Flow moves with at most the 8/3 power of a bisected value, so this is that value's tolerance seen in flow.
const FLOW_TOLERANCE = 3 * TOLERANCE;

const tooMuch = (limit) => ({ limitSide: 'most', limit });
const tooLittle = (limit) => ({ limitSide: 'least', limit });

function onLimit(value, low, high) {
  if (!exceeds(high, value)) return high;
  return exceeds(value, low) ? value : low;
}

function closedForm(value, flowAt, low, high) {
  if (Number.isNaN(value)) return { value };
  if (exceeds(value, high)) return tooMuch(flowAt(high));
  if (exceeds(low, value)) return tooLittle(flowAt(low));
  return { value: onLimit(value, low, high) };
}

function byBisection(flow, flowAt, low, high) {
  const most = flowAt(high);
  if (flow > most * (1 + FLOW_TOLERANCE)) return tooMuch(most);
  const least = flowAt(low);
  if (flow < least * (1 - FLOW_TOLERANCE)) return tooLittle(least);
  const value = bisect(flowAt, flow, low, high);
  return { value: Number.isNaN(value) ? value : onLimit(value, low, high) };
}

/** An unknown's method, with the `key` that it varies and the range that it may take. */
export function searchFor(structure, solveFor, values) {
  const method = structure.unknowns[solveFor](values);
  const key = method.vary ?? solveFor;
  const { min, max } = variableOf(structure, key);
  const { lowest = min, highest = max } = method;
  return { method, key, lowest, highest };
}

/**
 * Fills the unknown into `values`. Gives { value }, NaN when it did not converge, or else
 * { limitSide, limit }: the most or the least flow that has a solution.
 */
export function findUnknown(structure, solveFor, values, constants) {
  const { method, key, lowest, highest } = searchFor(structure, solveFor, values);
  const flowAt = (value) => {
    values[key] = value;
    return structure.flow(values, constants);
  };

  let found;
  if (key === 'flow') {
    const flow = structure.flow(values, constants);
    found = flow === 0 ? tooLittle(BRACKET_FLOOR) : closedForm(flow, (limit) => limit, lowest, highest);
  } else if (method.power) {
    found = closedForm(
      (values.flow / flowAt(1)) ** (1 / method.power),
      flowAt,
      lowest || BRACKET_FLOOR,
      highest,
    );
  } else if (method.inverse) {
    found = closedForm(method.inverse(values.flow, flowAt), flowAt, lowest, highest);
  } else {
    // A section smaller than the floor still gets a bracket.
    const low = lowest || Math.min(BRACKET_FLOOR, highest * BRACKET_FLOOR);
    found = byBisection(values.flow, flowAt, low, highest);
  }

  values[key] = found.value;
  if (method.finish) values[solveFor] = method.finish(found.value);
  return found;
}

/** For flow itself, and for an unknown that is bisected over its whole range. */
export const fromFormula = () => ({});
export const power = (exponent) => () => ({ power: exponent });
