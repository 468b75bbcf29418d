import { fixesFor, leversFor } from '../decisions/fixes.js';
import { fromSI } from '../quantities/units.js';
import { flow, quantityOf } from '../quantities/variables.js';
import { planOf } from '../solving/plan.js';
import { requestOf } from '../solving/results.js';
import { exceeds } from '../solving/rootFinder.js';
import { failureMessage, solve } from '../solving/solve.js';
import { formatBrief } from './numbers.js';
import { nameOf, withUnit } from './readings.js';
import { resultReader } from './results.js';
import { readSize } from './sizes.js';

const MOST_LEVERS = 3;
// A coefficient describes the structure, and is not the designer's to change.
const COEFFICIENTS = ['dimensionless', 'coefficient'];

/** Where the unknown stands at the limiting flow. */
function boundText(structure, { inputs, bound: { key, value, limitKey } }, reader) {
  const quantity = quantityOf(structure, key);
  if (value === 0) return `with almost no ${quantity.label.toLowerCase()}`;
  if (limitKey && !exceeds(inputs[limitKey], value))
    return `with ${nameOf(quantity)} equal to ${nameOf(quantityOf(structure, limitKey))} entered`;
  return `with ${nameOf(quantity)} at ${reader.limit(quantity, value, 'most')}`;
}

function limitText(structure, result, reader) {
  const { limit, limitSide, bound } = result;
  if (limit === undefined) return undefined;
  if (limit === flow.max) return 'It would be larger than any real flow.';
  const amount = `The ${limitSide} it can carry is ${reader.limit(flow, limit, limitSide)}`;
  return bound ? `${amount}, ${boundText(structure, result, reader)}.` : `${amount}.`;
}

function fixLabel(structure, { key, values, isStandardSize }, reader) {
  if (isStandardSize) {
    const { text, unit } = readSize(values, reader);
    return `Use ${withUnit(text, unit)}`;
  }
  const variable = quantityOf(structure, key);
  const { base } = reader.units(variable);
  const amount =
    variable.dimension === 'slope'
      ? `${formatBrief(values[key] * 100)}%`
      : withUnit(formatBrief(fromSI(values[key], base)), base.label);
  return `Use a ${variable.label.toLowerCase()} of ${amount}`;
}

function adviceFor(request) {
  const steps = leversFor(request)
    .filter(({ quantity }) => !COEFFICIENTS.includes(quantity.dimension))
    .slice(0, MOST_LEVERS)
    .map(({ quantity, way }) => `${way} ${nameOf(quantity)}`);
  return steps.length > 0
    ? `To solve it, ${steps.join(', or ')}.`
    : 'Check the inputs for a slip of unit or of scale.';
}

/** { headline, detail, advice, fixes }. It has fixes, each { key, values, label }, or else advice. */
export function describeFailure(calculation, decimals) {
  const { structure } = planOf(calculation);
  const reader = resultReader(calculation, decimals);
  const request = requestOf(calculation);
  const fixes = fixesFor(request).map((fix) => ({ ...fix, label: fixLabel(structure, fix, reader) }));
  return {
    headline: failureMessage(calculation.result),
    // A saved failure keeps its limit, but not where the unknown stood.
    detail: limitText(structure, { bound: solve(request).bound, ...calculation.result }, reader),
    advice: fixes.length > 0 ? undefined : adviceFor(request),
    fixes,
  };
}

/** For a failed pipe or box of known size and slope: readings of its full flow, and of this flow as a share of it. */
export function describeCapacity(calculation, decimals) {
  const { structure } = planOf(calculation);
  const request = requestOf(calculation);
  const inputs = { ...request.inputs, depth: undefined, depthRatio: 1 };
  const fullFlow = solve({ ...request, unitSystem: calculation.result.unitSystem, solveFor: 'flow', inputs })
    .outputs?.fullFlow;
  const values = { fullFlow, flowRatio: inputs.flow / fullFlow };
  const reader = resultReader(calculation, decimals);
  return structure.outputs
    .filter(({ key }) => values[key] > 0)
    .map((output) => reader.read(output, values[output.key]));
}
