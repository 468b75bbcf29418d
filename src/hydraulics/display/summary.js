import { CONSTANTS } from '../constants.js';
import { sizeJustMissed } from '../standardSizes.js';
import { structureOf } from '../structures/index.js';
import { variableOf } from '../variables.js';
import { failureDetail, failureHeadline, noteText } from './messages.js';
import { createReader, titleOf, withUnit } from './readings.js';

// A calculation is { structureType, solveFor, unitSystem, inputs, typedDigits, result }, where `unitSystem` is the
// one on screen and `result` is null or what `solve` gave.

const CRITICAL_BAND = 5e-4;

/** Every value of a solved result, given and found. */
export const solvedValues = (result) => ({ ...result.inputs, ...result.outputs });

function regimeOf({ froude, depthRatio }) {
  if (froude === undefined) return depthRatio === 1 ? 'Flowing full' : undefined;
  if (Math.abs(froude - 1) < CRITICAL_BAND) return 'Critical flow';
  return froude < 1 ? 'Subcritical flow' : 'Supercritical flow';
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

/** A solved calculation in words and readings: { answer, regime, highlights, details, notes }. */
export function describeResult(calculation, decimals) {
  const { structureType, solveFor, unitSystem, result } = calculation;
  const structure = structureOf(structureType);
  const reader = resultReader(calculation, decimals);

  function readOutput(output) {
    const reading = reader.read(output, result.outputs[output.key]);
    if (output.dimension !== 'pipeSize') return reading;
    const missed = sizeJustMissed(result.outputs[solveFor], result.unitSystem);
    return {
      ...reading,
      title:
        result.unitSystem === unitSystem ? reading.title : `${reading.title} (${result.unitSystem} list)`,
      second: missed ? `${reader.inWords(output, missed)} is just short` : '',
    };
  }

  const others = structure.outputs.filter(
    ({ key }) => key in result.outputs && key !== solveFor && !(key in result.inputs),
  );
  return {
    answer: readOutput(variableOf(structure, solveFor)),
    regime: regimeOf(result.outputs),
    highlights: others.filter((output) => output.isHighlight).map(readOutput),
    details: others.filter((output) => !output.isHighlight).map(readOutput),
    notes: result.notes.map((note) => noteText(note, reader)),
  };
}

export const describeFailure = ({ solveFor, unitSystem, result }, decimals) => ({
  headline: failureHeadline(result),
  detail: failureDetail(result, solveFor, createReader({ unitSystem, decimals })),
});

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
