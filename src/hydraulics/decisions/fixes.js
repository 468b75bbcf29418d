// Ways on from a failure, each found by asking the solver. A definition's `remedies` are the inputs that add capacity.
import { fromSI, toSI, unitsOf } from '../quantities/units.js';
import { variableOf } from '../quantities/variables.js';
import { planOf, quantitiesGiven } from '../solving/plan.js';
import { exceeds } from '../solving/rootFinder.js';
import { solve } from '../solving/solve.js';
import { firstThat } from './firstThat.js';

const solveWith = (request, changes) => solve({ ...request, inputs: { ...request.inputs, ...changes } });

/** Whether the flow passes a crown, a wall top or what a part-full opening can take. */
const overflows = ({ limitSide, bound }) => limitSide === 'most' && Boolean(bound?.limitKey);

const hasRoom = (result) => !overflows(result) && !exceeds(result.outputs?.flowRatio, 1);

const PER_DECADE = 900;

/** The numbers of three digits in order, with 1.00 as the 0th. */
function threeDigitNumber(index) {
  const decade = Math.floor(index / PER_DECADE);
  return Number(`${100 + index - decade * PER_DECADE}e${decade - 2}`);
}

function leastValueWithRoom(request, variable) {
  const { base } = unitsOf(variable, request.unitSystem);
  const given = request.inputs[variable.key];
  const valueAt = (index) => toSI(threeDigitNumber(index), base);
  const [from, to] = [given, 10 * variable.max].map(
    (value) => PER_DECADE * Math.floor(Math.log10(fromSI(value, base))),
  );
  const index = firstThat(
    (trial) => valueAt(trial) > given && hasRoom(solveWith(request, { [variable.key]: valueAt(trial) })),
    from,
    to,
  );
  return { key: variable.key, values: { [variable.key]: valueAt(index) } };
}

function leastSizeWithRoom(request, { key, listFor }) {
  const list = listFor(request.inputs, request.unitSystem);
  const index = firstThat((trial) => hasRoom(solveWith(request, list[trial].values)), 0, list.length - 1);
  return { key, values: list[index].values, isStandardSize: true };
}

/** The nearest size and slope that work, each as { key, values, isStandardSize }. */
export function fixesFor(request) {
  if (!overflows(solve(request))) return [];
  const { structure } = planOf(request);
  const candidates = [
    ...(structure.sizes ? [leastSizeWithRoom(request, structure.sizes)] : []),
    ...structure.remedies
      .filter((key) => key in request.inputs)
      .map((key) => leastValueWithRoom(request, variableOf(structure, key))),
  ];
  return candidates.filter(({ values }) => {
    const result = solveWith(request, values);
    return result.status === 'solved' && hasRoom(result);
  });
}

const FACTORS = [1.1, 1.5, 2, 4, 16, 256, 1e5, 1e10, 1e20];
const WAYS = { raise: FACTORS, lower: FACTORS.map((factor) => 1 / factor) };

/** The inputs that can each mend a failure alone, as { quantity, way }. */
export function leversFor(request) {
  const { limitSide } = solve(request);
  // A change that fails on the other side has passed through a solution.
  const mends = (result) =>
    result.status === 'solved' || (result.limitSide && result.limitSide !== limitSide);
  return quantitiesGiven(planOf(request), request.inputs).flatMap((quantity) => {
    if (quantity.key === 'flow') return { quantity, way: limitSide === 'least' ? 'raise' : 'lower' };
    const scaled = (factor) => solveWith(request, { [quantity.key]: request.inputs[quantity.key] * factor });
    const way = Object.keys(WAYS).find((name) => WAYS[name].some((factor) => mends(scaled(factor))));
    return way ? { quantity, way } : [];
  });
}
