import { quantityOf, variableOf } from '../quantities/variables.js';
import { planOf } from '../solving/plan.js';
import { solvedValues } from '../solving/results.js';
import { noteSentences } from '../structures/notes.js';
import { formatBrief } from './numbers.js';
import { amountOf, createReader, readSize, titleOf } from './readings.js';

const CRITICAL_BAND = 5e-4;
const NEAR_CRITICAL_BAND = 0.1;

// A variable that was stood in for is read next after these.
const LEADING_OUTPUTS = ['velocity', 'froude', 'freeboard', 'depthWithFreeboard', 'drownedFactor'];

export const resultReader = ({ unitSystem, units, result }, decimals, significant) =>
  createReader({ unitSystem, units, decimals, significant, values: solvedValues(result) });

function regimeOf({ froude, depthRatio }) {
  if (froude === undefined) return depthRatio === 1 ? 'Flowing full' : undefined;
  if (Math.abs(froude - 1) < CRITICAL_BAND) return 'Critical flow';
  const regime = froude < 1 ? 'Subcritical' : 'Supercritical';
  return Math.abs(froude - 1) < NEAR_CRITICAL_BAND ? `${regime} flow, near critical` : `${regime} flow`;
}

/** Whether a pipe was sized for a depth, which may be an entry left from another unknown. */
export const isSizedForDepth = (calculation) =>
  planOf(calculation).isSizing && calculation.result?.inputs.depth !== undefined;

function remarksOn(plan, { inputs, outputs }, reader) {
  if (!plan.isSizing) return [regimeOf(outputs), plan.unknown.remarkOn?.({ ...outputs, ...inputs })];
  const { depth, depthRatio = 1 } = inputs;
  if (depth !== undefined)
    return [
      `Sized for a depth of ${reader.inWords(variableOf(plan.structure, 'depth'), depth)}`,
      regimeOf(outputs),
    ];
  return depthRatio === 1
    ? ['Sized flowing full']
    : [`Sized for ${formatBrief(depthRatio * 100)} % full`, regimeOf(outputs)];
}

/** The unknown's reading, with `remarks`: the regime, and what a pipe was sized for. */
export function describeAnswer(calculation, decimals) {
  const { solveFor, result } = calculation;
  const plan = planOf(calculation);
  const reader = resultReader(calculation, decimals);
  return {
    ...reader.read(plan.unknown, result.outputs[solveFor]),
    remarks: remarksOn(plan, result, reader).filter(Boolean),
  };
}

/** A sized pipe's outputs are of the solved diameter and not of the standard size: "D = 1.796 ft". */
export function describeSolvedPipe(calculation, decimals) {
  const { isSizing, unknown } = planOf(calculation);
  const { outputs } = calculation.result;
  return isSizing
    ? `${unknown.symbol} = ${resultReader(calculation, decimals).inWords(unknown, outputs[unknown.key])}`
    : undefined;
}

/** A reading of every output but the answer, the most telling first. */
export function describeOutputs(calculation, decimals) {
  const { solveFor, result } = calculation;
  const { structure } = planOf(calculation);
  const reader = resultReader(calculation, decimals);
  const isShown = ({ key }) => key in result.outputs && key !== solveFor && !(key in result.inputs);

  // Such as the depth in a full pipe, or the top width of a rectangle.
  const repeatsRow = ({ key, dimension }) =>
    Object.entries({
      ...result.inputs,
      [solveFor]: result.outputs[solveFor],
      velocity: result.outputs.velocity,
    }).some(
      ([rowKey, value]) =>
        Math.abs(result.outputs[key] / value - 1) < 1e-7 &&
        quantityOf(structure, rowKey)?.dimension === dimension &&
        !quantityOf(structure, rowKey).bounds,
    );

  function rank(quantity) {
    if (LEADING_OUTPUTS.includes(quantity.key)) return 0;
    if (repeatsRow(quantity) || result.outputs[quantity.key] === 0) return 3;
    return variableOf(structure, quantity.key) ? 1 : 2;
  }

  function labelOf({ key, label, shortLabel, remarkOn }) {
    const remark = remarkOn?.(solvedValues(result));
    if (remark) return `${label}, ${remark.toLowerCase()}`;
    return variableOf(structure, key) ? label : shortLabel;
  }

  const ownOutputs = structure.outputs.filter(({ key }) => !variableOf(structure, key));
  return [...structure.variables, ...ownOutputs]
    .filter(isShown)
    .map((quantity, index) => ({ quantity, index, rank: rank(quantity) }))
    .sort((a, b) => a.rank - b.rank || a.index - b.index)
    .map(({ quantity }) => ({
      ...reader.read(quantity, result.outputs[quantity.key]),
      label: labelOf(quantity),
    }));
}

export function describeNotes(calculation, decimals) {
  const { solveFor, result } = calculation;
  return noteSentences(result.notes, resultReader(calculation, decimals), result.outputs[solveFor]);
}

/** The unknown and what became of it, in one line. */
export function outcomeLine(calculation, decimals) {
  const { solveFor, result } = calculation;
  const { unknown } = planOf(calculation);
  if (result?.status !== 'solved') return `${titleOf(unknown)}: ${result ? 'no solution' : 'not calculated'}`;
  const reader = resultReader(calculation, decimals);
  const { standardDiameter: diameter, [solveFor]: answer } = result.outputs;
  const size = diameter ? `, size ${amountOf(readSize({ diameter }, reader))}` : '';
  return `${titleOf(unknown)} = ${reader.inWords(unknown, answer)}${size}`;
}
