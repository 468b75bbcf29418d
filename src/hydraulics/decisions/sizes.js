import { exceeds } from '../numerics/rootFinder.js';
import { planOf } from '../solving/plan.js';
import { isComplete, solvedValues } from '../solving/results.js';
import { trySize } from '../solving/sizing.js';

const bulkOf = ({ values }) => Object.values(values).reduce((product, axis) => product * axis, 1);

const isSameSize = (a, b) =>
  Object.keys(a.values).every(
    (key) => !exceeds(a.values[key], b.values[key]) && !exceeds(b.values[key], a.values[key]),
  );

/** The pipe that a result is about: the standard size that was found, or the one that was typed. It may have no `id`. */
function pipeOf({ isSizing }, values, list) {
  if (isSizing) return list.find((size) => size.values.diameter === values.standardDiameter);
  const typed = { values: Object.fromEntries(Object.keys(list[0].values).map((key) => [key, values[key]])) };
  return list.find((size) => isSameSize(size, typed)) ?? typed;
}

/**
 * After a pipe's size or depth: that pipe between the standard sizes on either side, each at this flow, as
 * { id, values, isMarked, outputs, checks }. Where no standard size will do, just the largest.
 */
export function sizesFor(calculation) {
  const { solveFor, result } = calculation;
  const plan = planOf(calculation);
  const { sizes } = plan.structure;
  if (!sizes || !(plan.isSizing || solveFor === 'depth') || !isComplete(calculation)) return [];

  const values = solvedValues(result);
  const list = sizes.listFor(values, result.unitSystem);
  const pipe = pipeOf(plan, values, list);
  const others = list.filter((size) => size !== pipe);
  const smaller = pipe ? others.filter((size) => bulkOf(size) < bulkOf(pipe)) : others;
  return [smaller[smaller.length - 1], pipe, others[smaller.length]]
    .filter(Boolean)
    .map((size) => ({
      id: size.id,
      values: size.values,
      isMarked: size === pipe,
      ...trySize(plan, result, size),
    }))
    .filter(({ outputs }) => Number.isFinite(outputs.flowRatio));
}
