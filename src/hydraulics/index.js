// Runs in plain Node too, so imports here name their extensions. The materials are JSON and load from materials/.
export {
  counterpartOf,
  findUnit,
  fromSI,
  leadsNumber,
  toSI,
  UNIT_SYSTEMS,
  unitsOf,
} from './quantities/units.js';
export { quantityOf, variableOf } from './quantities/variables.js';
export { FAMILIES, STRUCTURES, structureOf } from './structures/index.js';
export { isLimitKey } from './structures/limits.js';

export { failureMessage } from './solving/answer.js';
export { planOf, quantitiesGiven } from './solving/plan.js';
export { solvedValues } from './solving/results.js';
export { judgeResult } from './solving/sizing.js';
export { solve } from './solving/solve.js';
export { checkInputs } from './solving/validation.js';

export { ratingOf } from './decisions/rating.js';
export { sizesFor } from './decisions/sizes.js';

export { CANVASES } from './drawing/canvas.js';
export { drawResult, drawSketch } from './drawing/drawing.js';

export { describeCapacity, describeFailure, describeFixes } from './wording/failures.js';
export {
  describeConstants,
  describeFormulas,
  formulasUsed,
  fullNameOf,
  UNIT_SYSTEM_NAMES,
} from './wording/methods.js';
export { formatBrief, formatNumber } from './wording/numbers.js';
export { problemText, rangeText } from './wording/problems.js';
export { amountOf, createReader, nameOf, titleOf, withUnit } from './wording/readings.js';
export {
  describeAnswer,
  describeNotes,
  describeOutputs,
  describeSolvedPipe,
  isSizedForDepth,
  outcomeLine,
  resultReader,
} from './wording/results.js';
export { describeSizes } from './wording/sizes.js';
export { describeChecks, describeLimits, describeUnchecked, describeVerdict } from './wording/verdict.js';
