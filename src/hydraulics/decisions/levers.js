import { planOf, quantitiesGiven } from '../solving/plan.js';
import { solveWith } from '../solving/results.js';

const FACTORS = [1.1, 1.5, 2, 4, 16, 256, 1e5, 1e10, 1e20];
const WAYS = { raise: FACTORS, lower: FACTORS.map((factor) => 1 / factor) };
const FLOW_WAYS = { most: 'lower', least: 'raise' };

/** The inputs that can each mend a failure alone, as { quantity, way }. */
export function leversFor(request) {
  const { limitSide } = solveWith(request);
  // A change that fails on the other side has passed through a solution.
  const mends = (result) =>
    result.status === 'solved' ||
    (limitSide in FLOW_WAYS && result.limitSide in FLOW_WAYS && result.limitSide !== limitSide);

  function wayFor({ key }) {
    if (key === 'flow') return FLOW_WAYS[limitSide];
    const scaled = (factor) => solveWith(request, { [key]: request.inputs[key] * factor });
    return Object.keys(WAYS).find((name) => WAYS[name].some((factor) => mends(scaled(factor))));
  }

  return quantitiesGiven(planOf(request), request.inputs)
    .filter(({ bounds }) => !bounds)
    .map((quantity) => ({ quantity, way: wayFor(quantity) }))
    .filter(({ way }) => way);
}
