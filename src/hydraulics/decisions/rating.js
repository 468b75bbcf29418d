// A definition's `rating` is { levelKey, topKey }: the depth, spread or head, and the input, if any, that it stops at.
import { quantityOf } from '../quantities/variables.js';
import { planOf } from '../solving/plan.js';
import { isComplete, solvedValues } from '../solving/results.js';
import { solveChecked } from '../solving/solve.js';

/**
 * Flow against water level for a solved geometry: the `quantities` rated, the `top` where there is one, the result's
 * own `point`, and `pointAt(level)`. A point is { level, flow, velocity } in SI.
 */
export function ratingOf(calculation) {
  if (!isComplete(calculation)) return undefined;
  const { result } = calculation;
  const plan = planOf({ ...calculation, solveFor: 'flow' });
  const { structure } = plan;
  const { levelKey, topKey } = structure.rating;
  const values = solvedValues(result);
  if (!(values[levelKey] > 0)) return undefined;

  const geometry = Object.fromEntries(
    plan.inputFields
      .filter(({ quantities }) => !quantities.some(({ key }) => key === levelKey))
      .map(({ key }) => [key, values[key]]),
  );

  function pointAt(level) {
    if (level === 0) return { level, flow: 0, velocity: 0 };
    // Unchecked, because a rating passes through spreads inside the pan, which could not be typed.
    const { outputs } = solveChecked(plan, result.unitSystem, { ...geometry, [levelKey]: level });
    return outputs && { level, flow: outputs.flow, velocity: outputs.velocity };
  }

  const velocity = structure.outputs.find(({ key }) => key === 'velocity');
  return {
    quantities: { level: quantityOf(structure, levelKey), flow: plan.unknown, ...(velocity && { velocity }) },
    top: values[topKey],
    point: { level: values[levelKey], flow: values.flow },
    pointAt,
  };
}
