import { sizesFor } from '../decisions/sizes.js';
import { limitOf } from '../solving/judge.js';
import { planOf } from '../solving/plan.js';
import { formatBrief } from './numbers.js';
import { amountOf, readSize } from './readings.js';
import { resultReader } from './results.js';

// `bounded` is what a check must limit for its miss to be marked in the column.
const COLUMNS = [
  { key: 'flowRatio', heading: 'Capacity used', bounded: 'flow' },
  { key: 'depthRatio', heading: 'Depth', bounded: 'depthRatio' },
  { key: 'velocity', heading: 'Velocity', bounded: 'velocity' },
  { key: 'fullVelocity', heading: 'Velocity full', bounded: 'fullVelocity', onlyWith: 'minFullVelocity' },
];

/** Only capacity picks a size, so one that still misses needs another slope, and that fix is of a depth. */
function remarkOn(rows, isSizeMissing) {
  const marked = rows.find(({ isMarked }) => isMarked);
  if (!marked) return 'No standard size is large enough.';
  return isSizeMissing
    ? `Velocity is a matter of slope: tap ${amountOf(marked)} to find one that works.`
    : undefined;
}

/** { heading, isTheAnswer, choice, columns, rows, remark }, or undefined where there are no sizes to list. */
export function describeSizes(calculation, decimals) {
  const sizes = sizesFor(calculation);
  if (sizes.length === 0) return undefined;
  const { unitSystem, result } = calculation;
  const { structure, isSizing } = planOf(calculation);
  const reader = resultReader(calculation, decimals);
  const columns = COLUMNS.filter(({ onlyWith }) => !onlyWith || onlyWith in result.inputs);
  const { heading, key: sizeKey, choiceKey } = structure.sizes;

  const outputOf = (key) => structure.outputs.find((output) => output.key === key);

  function describe({ id, values, isMarked, outputs, checks }) {
    const missed = checks.filter(({ passes }) => !passes).map(({ key }) => limitOf(structure, key).bounds);
    const name = readSize(values, reader);
    function cellOf({ key, bounded }) {
      if (!(outputs[key] > 0)) return false;
      const reading = reader.read(outputOf(key), outputs[key]);
      const isMissed = missed.includes(bounded);
      // A miss must not read as 100.0 % of the capacity.
      const text = isMissed && reading.text === '100.0' ? formatBrief(100 * outputs[key], 6) : reading.text;
      return { ...reading, text, isMissed };
    }
    return {
      id: id ?? name.text.replace(' × ', 'x'),
      values,
      isMarked,
      outputs,
      ...name,
      isMissed: missed.includes(sizeKey),
      cells: columns.map(cellOf),
    };
  }

  const rows = sizes.map(describe);
  return {
    heading: result.unitSystem === unitSystem ? heading : `${heading} (${result.unitSystem} list)`,
    isTheAnswer: isSizing,
    choice:
      unitSystem === 'SI' && result.unitSystem === 'SI'
        ? structure.choicesAsked.find(({ key }) => key === choiceKey)
        : undefined,
    columns: columns.map((column) => ({
      heading: column.heading,
      unit: reader.unitOf(outputOf(column.key)).label,
    })),
    rows,
    remark: remarkOn(rows, isSizing && result.checks.some(({ passes }) => !passes)),
  };
}
