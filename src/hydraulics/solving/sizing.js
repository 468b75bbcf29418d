// A pipe of another size at the same flow, and the standard size that follows.
import { exceeds } from '../numerics/rootFinder.js';
import { CONSTANTS_IN_SI } from '../quantities/constants.js';
import { findAnswer } from './answer.js';
import { judge, passesCapacity } from './judge.js';
import { planFor } from './plan.js';

function inputsIn(size, { criteria }, inputs) {
  const pipe = { flow: inputs.flow, slope: inputs.slope, n: inputs.n };
  for (const { key } of criteria) if (inputs[key] !== undefined) pipe[key] = inputs[key];
  return Object.assign(pipe, size.values);
}

function judged(plan, unitSystem, inputs, found) {
  const outputs = found ?? plan.structure.capacity(inputs, CONSTANTS_IN_SI[unitSystem]);
  return { outputs, checks: judge(plan, inputs, outputs) };
}

/** The { outputs, checks } of a size at its own normal depth. One above its peak flow has only its capacity. */
export function trySize(plan, { unitSystem, inputs }, size) {
  const pipe = inputsIn(size, plan, inputs);
  return judged(
    plan,
    unitSystem,
    pipe,
    findAnswer(planFor(plan.structure, 'depth'), unitSystem, pipe).outputs,
  );
}

/** Finding a depth costs more than the sizing itself, and only a limit that was given can need it. */
function checksOf(plan, result, size) {
  const hasLimits = plan.criteria.some(({ key }) => result.inputs[key] !== undefined);
  if (hasLimits) return trySize(plan, result, size).checks;
  return judged(plan, result.unitSystem, inputsIn(size, plan, result.inputs)).checks;
}

/**
 * Gives a solved result its checks. A sized pipe also gets the smallest standard size that is as large and passes for
 * capacity, and the checks are of that, since it is what will be laid. A saved result never gets a smaller one.
 */
export function judgeResult(plan, result) {
  const { structure, solveFor, isSizing } = plan;
  const { unitSystem, inputs, outputs } = result;
  if (isSizing) {
    const least = outputs.standardDiameter ?? outputs[solveFor] ?? Infinity;
    for (const size of structure.sizes.listFor(inputs, unitSystem)) {
      if (exceeds(least, size.values.diameter)) continue;
      result.checks = checksOf(plan, result, size);
      if (!passesCapacity(structure, result.checks)) continue;
      outputs.standardDiameter = size.values.diameter;
      return result;
    }
  }
  result.checks = judge(plan, inputs, outputs);
  return result;
}
