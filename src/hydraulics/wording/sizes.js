import { sizesFor } from '../decisions/sizes.js';
import { limitOf } from '../solving/judge.js';
import { planOf } from '../solving/plan.js';
import { readSize } from './readings.js';
import { resultReader } from './results.js';

// `bounded` is what a check must limit for its miss to be marked in the column.
const COLUMNS = [
  { key: 'flowRatio', heading: 'Capacity used', bounded: 'flow' },
  { key: 'depthRatio', heading: 'Depth', bounded: 'depthRatio' },
  { key: 'velocity', heading: 'Velocity', bounded: 'velocity' },
  { key: 'fullVelocity', heading: 'Velocity full', bounded: 'fullVelocity', onlyWith: 'minFullVelocity' },
];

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
    const cellOf = ({ key, bounded }) =>
      outputs[key] > 0 && {
        ...reader.read(outputOf(key), outputs[key]),
        isMissed: missed.includes(bounded),
      };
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
    rows: sizes.map(describe),
    remark: sizes.some(({ isMarked }) => isMarked) ? undefined : 'No standard size is large enough.',
  };
}
