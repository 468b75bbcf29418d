// A pipe's definition has `sizes`: { key, heading, listFor(values, unitSystem) }.
import { planOf } from '../solving/plan.js';
import { isComplete, solvedValues } from '../solving/results.js';
import { exceeds } from '../solving/rootFinder.js';
import { solve } from '../solving/solve.js';
import { firstThat } from './firstThat.js';

/**
 * For a pipe's size or depth: the standard size that does the job and its neighbours, each at this flow, as
 * { id, values, isChosen, flowRatio, depthRatio, velocity }. One above its peak flow has no depth or velocity.
 */
export function sizesFor(calculation) {
  const { structureType, solveFor, result } = calculation;
  const { sizes } = planOf(calculation).structure;
  if (!sizes || ![sizes.key, 'depth'].includes(solveFor) || !isComplete(calculation)) return [];

  const { unitSystem } = result;
  const { flow, slope, n, ...pipe } = solvedValues(result);
  const list = sizes.listFor(pipe, unitSystem);
  const outputsIn = ({ values }, unknown) =>
    solve({
      structureType,
      unitSystem,
      solveFor: unknown,
      inputs: { flow, slope, n, depthRatio: 1, ...values },
    }).outputs;
  const flowRatioIn = (size) => flow / outputsIn(size, 'flow')?.flow;

  const solvedSize = solveFor === sizes.key ? pipe[solveFor] : 0;
  const doesTheJob = (index) =>
    !exceeds(solvedSize, list[index].values[sizes.key]) && !exceeds(flowRatioIn(list[index]), 1);
  const chosen = firstThat(doesTheJob, 0, list.length);

  return list
    .slice(Math.max(chosen - 1, 0), chosen + 2)
    .map((size) => {
      const { flowRatio = flowRatioIn(size), depthRatio, velocity } = outputsIn(size, 'depth') ?? {};
      return { ...size, isChosen: size === list[chosen], flowRatio, depthRatio, velocity };
    })
    .filter(({ flowRatio }) => Number.isFinite(flowRatio));
}
