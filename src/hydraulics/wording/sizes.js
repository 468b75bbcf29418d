import { sizesFor } from '../decisions/sizes.js';
import { fromSI } from '../quantities/units.js';
import { planOf } from '../solving/plan.js';
import { exceeds } from '../solving/rootFinder.js';
import { formatBrief } from './numbers.js';
import { resultReader } from './results.js';

const COLUMNS = { flowRatio: 'of full flow', depthRatio: 'full', velocity: 'velocity' };

/** A standard size as { text, unit }: 24 in, or 19 × 30 in. */
export function readSize(values, reader) {
  const { small } = reader.units({ dimension: 'length' });
  const text = Object.values(values)
    .map((value) => formatBrief(fromSI(value, small)))
    .join(' × ');
  return { text, unit: small.label };
}

/** { heading, isTheAnswer, columns, rows, remark }, or undefined where there are no sizes to list. */
export function describeSizes(calculation, decimals) {
  const sizes = sizesFor(calculation);
  if (sizes.length === 0) return undefined;
  const { unitSystem, result } = calculation;
  const { structure } = planOf(calculation);
  const reader = resultReader(calculation, decimals);
  const columns = Object.keys(COLUMNS).map((column) => structure.outputs.find(({ key }) => key === column));
  const { heading } = structure.sizes;

  return {
    heading: result.unitSystem === unitSystem ? heading : `${heading} (${result.unitSystem} list)`,
    isTheAnswer: calculation.solveFor === structure.sizes.key,
    columns: Object.values(COLUMNS),
    rows: sizes.map((size) => ({
      id: size.id,
      values: size.values,
      isChosen: size.isChosen,
      isOverfull: exceeds(size.flowRatio, 1),
      ...readSize(size.values, reader),
      readings: columns
        .filter(({ key }) => size[key] > 0)
        .map((output) => reader.read(output, size[output.key])),
    })),
    remark: sizes.some(({ isChosen }) => isChosen) ? undefined : 'No standard size is large enough.',
  };
}
