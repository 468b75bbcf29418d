import { WEIR_LIMITS } from '../notes.js';
import { flow, variableOf } from '../variables.js';
import { formatBrief } from './numbers.js';

// Messages are worded when shown, from SI facts, so they follow the unit toggle.

const LENGTH = { dimension: 'length' };
// With fewer, a field that shows 0.610 m would be quoted as a limit of 0.609 m.
const OTHER_FIELD_DIGITS = 4;

export function rangeText(variable, reader) {
  const most = reader.limit(variable, variable.max, 'most');
  const least = reader.limit(variable, variable.min, 'least');
  return variable.includesMin ? `from ${least} to ${most}` : `more than 0 and at most ${most}`;
}

/** What a red field allows. */
export function problemText(structure, variable, problem, values, reader) {
  const other = variableOf(structure, problem.limitKey);
  const otherIs = (limitSide) =>
    `${other.label.toLowerCase()}, ${reader.limit(other, values[other.key], limitSide, OTHER_FIELD_DIGITS)}`;
  switch (problem.code) {
    case 'above-other':
      return `Must not exceed the ${otherIs('most')}.`;
    case 'not-above-other':
      return `Must be more than the ${otherIs('least')}.`;
    case 'no-sloping-side':
      return 'At least one side slope must be more than 0.';
    default:
      return `Must be ${rangeText(variable, reader)}.`;
  }
}

const WEIR_LIMIT_TEXT = {
  'low-head': (reader) => `the head is under ${reader.limit(LENGTH, WEIR_LIMITS.leastHead, 'least')}`,
  'short-crest': () => 'the head is over a third of the crest length',
  'notch-angle': () => `the notch is outside ${WEIR_LIMITS.leastAngle}° to ${WEIR_LIMITS.mostAngle}°`,
};

export const steepText = (name, slope) =>
  `The ${name} is ${formatBrief(slope * 100)}%, which is very steep: a grade of ${formatBrief(slope)}% would be ${formatBrief(slope / 100)}.`;

const NOTE_TEXT = {
  'two-depths': ({ flowRatio, otherDepth }, reader) =>
    `This is ${formatBrief(flowRatio * 100, 4)}% of full flow, so the pipe also carries it at a depth of ${reader.inWords(LENGTH, otherDepth)}.`,
  'within-gutter': ({ gutterWidth }, reader) =>
    `The flow stays inside the gutter, which is ${reader.inWords(LENGTH, gutterWidth)} wide.`,
  'steep-slope': ({ slope }, reader, answer) =>
    slope === answer
      ? `This flow needs a slope of ${formatBrief(slope * 100)}%, which is very steep.`
      : steepText('slope', slope),
  'weir-range': ({ passed }, reader) =>
    `This is outside the Water Measurement Manual’s range: ${passed.map((limit) => WEIR_LIMIT_TEXT[limit](reader)).join(', and ')}.`,
  'low-orifice-head': () =>
    'The head is under half the opening’s height, so this holds only for a submerged outlet or a horizontal opening.',
};

export const noteText = (note, reader, answer) => NOTE_TEXT[note.code](note, reader, answer);

export function failureHeadline({ errorCode, limitSide }) {
  if (errorCode !== 'no-solution') return 'The calculation did not converge';
  return limitSide === 'least'
    ? 'Flow is too small for this section'
    : 'Flow exceeds capacity for this section';
}

/** Where the unknown stands at the limiting flow. */
function boundText(structure, { method, key, lowest, highest }, limitSide, reader) {
  const variable = variableOf(structure, key);
  const name = variable.label.toLowerCase();
  const bound = limitSide === 'most' ? highest : lowest;
  if (bound === 0) return `with almost no ${name}`;
  const isNarrowed = bound !== variable.min && bound !== variable.max;
  if (isNarrowed && method.limitKey)
    return `with the ${name} equal to the ${variableOf(structure, method.limitKey).label.toLowerCase()} entered`;
  const amount =
    variable.dimension === 'slope' ? reader.brief('slope', bound) : reader.limit(variable, bound, limitSide);
  return `with the ${name} at ${amount}`;
}

/** `search` is the unknown's, from `searchFor`. */
export function failureDetail(structure, { limit, limitSide }, search, reader) {
  if (limit === undefined) return 'Check the inputs for a slip of unit or of scale.';
  const amount = reader.limit(flow, limit, limitSide);
  return search.key === 'flow'
    ? `The ${limitSide} that can be calculated is ${amount}.`
    : `The ${limitSide} it can carry is ${amount}, ${boundText(structure, search, limitSide, reader)}.`;
}
