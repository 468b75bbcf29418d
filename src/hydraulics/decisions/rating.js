import { quantityOf } from '../quantities/variables.js';
import { findAnswer } from '../solving/answer.js';
import { planOf } from '../solving/plan.js';
import { isComplete, solvedValues } from '../solving/results.js';

/**
 * Flow against water level for a solved geometry: the `quantities` rated, the level `from` which water flows, the `top`
 * where there is one, the result's own `point`, and `pointAt(level)`. A point is { level, flow, velocity } in SI.
 */
export function ratingOf(calculation) {
  if (!isComplete(calculation)) return undefined;
  const { result } = calculation;
  const plan = planOf({ ...calculation, solveFor: 'flow' });
  const { structure } = plan;
  const { levelKey, fromKey, topKey } = structure.rating;
  const values = solvedValues(result);
  if (!(values[levelKey] > 0)) return undefined;
  const from = values[fromKey] ?? 0;

  // A stand-in that was given holds at every level, so a coefficient may follow the head.
  const geometry = Object.fromEntries(
    plan.inputFields
      .filter(({ quantities }) => !quantities.some(({ key }) => key === levelKey))
      .map(({ variable, quantities }) => (quantities.find(({ key }) => key in result.inputs) ?? variable).key)
      .filter((key) => key in values)
      .map((key) => [key, values[key]]),
  );

  function pointAt(level) {
    if (level <= from * (1 + 1e-12)) return { level, flow: 0, velocity: 0 };
    // Not through `solve`, because a rating passes through spreads inside the pan, which could not be typed.
    const { outputs } = findAnswer(plan, result.unitSystem, { ...geometry, [levelKey]: level });
    return outputs && { level, flow: outputs.flow, velocity: outputs.velocity };
  }

  const velocity = structure.outputs.find(({ key }) => key === 'velocity');
  return {
    quantities: { level: quantityOf(structure, levelKey), flow: plan.unknown, ...(velocity && { velocity }) },
    from,
    top: values[topKey],
    point: { level: values[levelKey], flow: values.flow },
    pointAt,
  };
}
