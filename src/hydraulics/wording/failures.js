import { fixesFor } from '../decisions/fixes.js';
import { leversFor } from '../decisions/levers.js';
import { exceeds } from '../numerics/rootFinder.js';
import { flow, quantityOf } from '../quantities/variables.js';
import { failureMessage } from '../solving/answer.js';
import { planOf } from '../solving/plan.js';
import { requestOf, solveWith } from '../solving/results.js';
import { rangeText } from './problems.js';
import { amountOf, nameOf, readSize } from './readings.js';
import { resultReader } from './results.js';

const MOST_LEVERS = 3;
const MOST_QUOTED = 1e6;
// A coefficient describes the structure, and is not the designer's to change.
const COEFFICIENTS = ['dimensionless', 'coefficient'];

/** Where the unknown stands at the limiting flow. */
function boundText(structure, { inputs, bound: { key, value, limitKey, words } }, reader) {
  const quantity = quantityOf(structure, key);
  if (words) return `with ${words}`;
  if (value === 0) return `with almost no ${quantity.label.toLowerCase()}`;
  if (limitKey && !exceeds(inputs[limitKey], value) && !exceeds(value, inputs[limitKey]))
    return `with ${nameOf(quantity)} equal to ${nameOf(quantityOf(structure, limitKey))} entered`;
  return `with ${nameOf(quantity)} at ${reader.limit(quantity, value, 'most')}`;
}

function limitText({ structure, solveFor }, result, reader) {
  const { limit, limitSide, bound } = result;
  if (limit === undefined || solveFor === 'flow') return undefined;
  const amount = `The ${limitSide} it can carry is ${reader.limit(flow, limit, limitSide)}`;
  return bound ? `${amount}, ${boundText(structure, result, reader)}.` : `${amount}.`;
}

/** A reviewer who solves for n or Cd wants the value, however unlikely. */
function neededText({ unknown }, bound, reader) {
  if (unknown.dimension !== 'dimensionless' || !(bound?.needed < MOST_QUOTED)) return undefined;
  const { symbol } = unknown;
  return `This flow would need ${symbol} = ${reader.brief(bound.needed)}, and ${symbol} must be ${rangeText(unknown, reader)}.`;
}

/** Of a pipe or box whose size, slope and n are known. */
function fullFlowOf(calculation) {
  const request = { ...requestOf(calculation), unitSystem: calculation.result.unitSystem, solveFor: 'flow' };
  return solveWith(request, { depth: undefined, depthRatio: 1 }).outputs?.fullFlow;
}

/** The most that a closed section carries is no flow to design for, so what it carries full comes first. */
function fullFlowText(calculation, reader) {
  const { solveFor, result } = calculation;
  const fullFlow = solveFor === 'depth' && result.limitSide === 'most' && fullFlowOf(calculation);
  return fullFlow ? `Flowing full it carries ${reader.inWords(flow, fullFlow)}.` : undefined;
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

/** What would mend an overflow or a missed check, each as { key, values, isStandardSize, label }. */
export function describeFixes(calculation, decimals) {
  const { structure } = planOf(calculation);
  const reader = resultReader(calculation, decimals);
  function labelOf({ key, values, isStandardSize }) {
    if (isStandardSize) return `Use ${amountOf(readSize(values, reader))}`;
    const variable = quantityOf(structure, key);
    return `Use a ${variable.label.toLowerCase()} of ${reader.inBrief(variable, values[key])}`;
  }
  return fixesFor(requestOf(calculation), reader.unitOf).map((fix) => ({ ...fix, label: labelOf(fix) }));
}

/** A fix for an open channel's overflow fills it to the brim, unless a limit asks for more. */
function freeboardAdvice({ structure }, inputs) {
  const isUnset = structure.limits.some(({ key }) => key === 'minFreeboard') && !('minFreeboard' in inputs);
  return isUnset ? 'These leave no freeboard: set the least under Limits.' : undefined;
}

/** { headline, detail, advice, fixes } */
export function describeFailure(calculation, decimals) {
  const plan = planOf(calculation);
  const reader = resultReader(calculation, decimals);
  const request = requestOf(calculation);
  const fixes = describeFixes(calculation, decimals);
  // A saved failure keeps its limit, but not where the unknown stood.
  const result = { bound: solveWith(request).bound, ...calculation.result };
  const sentences = [
    neededText(plan, result.bound, reader),
    fullFlowText(calculation, reader),
    limitText(plan, result, reader),
  ];
  return {
    headline: failureMessage(result, plan.solveFor),
    detail: sentences.filter(Boolean).join(' '),
    advice: fixes.length > 0 ? freeboardAdvice(plan, result.inputs) : adviceFor(request),
    fixes,
  };
}

/** For a failed pipe or box of known size and slope: readings of its full flow, and of this flow as a share of it. */
export function describeCapacity(calculation, decimals) {
  const fullFlow = fullFlowOf(calculation);
  const values = { fullFlow, flowRatio: calculation.result.inputs.flow / fullFlow };
  const reader = resultReader(calculation, decimals);
  return planOf(calculation)
    .structure.outputs.filter(({ key }) => values[key] > 0)
    .map((output) => reader.read(output, values[output.key]));
}
