// Runs in plain Node too, so imports here name their extensions. The materials are JSON and load from materials.js.
export { solve } from './solve.js';
export { FAMILIES, STRUCTURES, structureOf } from './structures/index.js';
export { fromSI, toSI, UNIT_SYSTEMS, unitsOf } from './units.js';
export { isNote } from './notes.js';
export { findProblems } from './validation.js';
export { inputsOf, roleOf, usedValues, variableOf } from './variables.js';

export { drawResult, drawSketch } from './display/drawing.js';
export { problemText, rangeText } from './display/messages.js';
export { countDigits, formatNumber } from './display/numbers.js';
export { createReader, isAliasOpen, titleOf, withUnit } from './display/readings.js';
export {
  describeConstants,
  describeFailure,
  describeResult,
  fullNameOf,
  outcomeLine,
  resultReader,
  solvedValues,
  UNIT_SYSTEM_NAMES,
} from './display/summary.js';
