import { CONSTANTS } from '../constants.js';
import { searchFor } from '../inversion.js';
import { structureOf } from '../structures/index.js';
import { usedValues, variableOf } from '../variables.js';
import { failureDetail, failureHeadline, noteText } from './messages.js';
import { createReader, titleOf, withUnit } from './readings.js';
import { sizingBasis, sizingRemarks } from './sizing.js';
import { slipsIn } from './slips.js';

// A calculation is { structureType, solveFor, unitSystem, inputs, typedDigits, result }, where `unitSystem` is the
// one on screen and `result` is null or what `solve` gave.

const CRITICAL_BAND = 5e-4;
const NEAR_CRITICAL_BAND = 0.1;

/** Every value of a solved result, given and found. */
export const solvedValues = (result) => ({ ...result.inputs, ...result.outputs });

function regimeOf({ froude, depthRatio }) {
  if (froude === undefined) return depthRatio === 1 ? 'Flowing full' : undefined;
  if (Math.abs(froude - 1) < CRITICAL_BAND) return 'Critical flow';
  const regime = froude < 1 ? 'Subcritical flow' : 'Supercritical flow';
  return Math.abs(froude - 1) < NEAR_CRITICAL_BAND ? `${regime}, near critical` : regime;
}

/** A reader for a solved calculation. Digits typed for a variable that is now an output no longer apply. */
export function resultReader({ unitSystem, typedDigits, result }, decimals, significant) {
  const typedInputs = Object.entries(typedDigits).filter(([key]) => key in result.inputs);
  return createReader({
    unitSystem,
    decimals,
    significant,
    values: solvedValues(result),
    typedDigits: Object.fromEntries(typedInputs),
  });
}

/** Every input in a few characters, slopes as percentages, for a screen too small to show the fields as well. */
const givensOf = ({ variables }, inputs, reader) =>
  variables
    .filter(({ key, symbol }) => symbol && key in inputs)
    .map((variable) => {
      const value = inputs[variable.key];
      const amount =
        variable.dimension === 'slope'
          ? reader.brief('slope', value, reader.digitsTyped(variable))
          : reader.inWords(variable, value);
      return `${variable.symbol} = ${amount}`;
    });

/** A solved calculation in words and readings: { answer, basis, regime, givens, highlights, details, notes }. */
export function describeResult(calculation, decimals) {
  const { structureType, solveFor, result } = calculation;
  const structure = structureOf(structureType);
  const reader = resultReader(calculation, decimals);

  const isSizing = structure.sizedBy === solveFor;
  const unknown = variableOf(structure, solveFor);
  const readOutput = (output) => ({
    ...reader.read(output, result.outputs[output.key]),
    ...(isSizing && sizingRemarks(output, calculation, reader)),
  });

  const others = structure.outputs.filter(
    ({ key }) => key in result.outputs && key !== solveFor && !(key in result.inputs),
  );
  return {
    answer: readOutput(unknown),
    basis: isSizing ? sizingBasis(result, reader) : undefined,
    // The basis of a pipe sized full has said so already.
    regime: isSizing && result.inputs.depthRatio === 1 ? undefined : regimeOf(result.outputs),
    givens: givensOf(structure, result.inputs, reader),
    highlights: others.filter((output) => output.isHighlight).map(readOutput),
    details: others.filter((output) => !output.isHighlight).map(readOutput),
    notes: [
      ...result.notes.map((note) => noteText(note, reader, result.outputs[solveFor])),
      ...slipsIn(structure, result.inputs),
    ],
  };
}

export function describeFailure({ structureType, solveFor, unitSystem, inputs, result }, decimals) {
  const structure = structureOf(structureType);
  const search = searchFor(structure, solveFor, usedValues(structure, solveFor, unitSystem, inputs));
  return {
    headline: failureHeadline(result),
    detail: failureDetail(structure, result, search, createReader({ unitSystem, decimals })),
  };
}

/** The unknown and what became of it, in one line. */
export function outcomeLine(calculation, decimals) {
  const { structureType, solveFor, result } = calculation;
  const unknown = variableOf(structureOf(structureType), solveFor);
  if (result?.status !== 'solved') return `${titleOf(unknown)}: ${result ? 'no solution' : 'not calculated'}`;
  return `${titleOf(unknown)} = ${resultReader(calculation, decimals).inWords(unknown, result.outputs[solveFor])}`;
}

/** A structure's constants in one system, each as { name, text }: "k = 1.486". */
export const describeConstants = (structure, unitSystem) =>
  structure.constants.map((key) => {
    const { name, symbol, unit, [unitSystem]: value } = CONSTANTS[key];
    return { name, text: withUnit(`${symbol} = ${value}`, unit?.[unitSystem]) };
  });

export const UNIT_SYSTEM_NAMES = { US: 'US customary', SI: 'SI' };

export const fullNameOf = ({ name, qualifier }) => (qualifier ? `${name}, ${qualifier.toLowerCase()}` : name);
