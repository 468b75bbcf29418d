import { exceeds } from '../numerics/rootFinder.js';
import { FOOT } from '../quantities/units.js';

const LENGTH = { dimension: 'length' };
const DEPTH = { key: 'depth', dimension: 'length' };
const FLOW = { dimension: 'flow' };
const SHARE = { dimension: 'share' };
const WEIR_COEFFICIENT = { dimension: 'coefficient', exponentOf: () => 1.5 };

const STEEP_SLOPE = 0.2;
const LEAST_WEIR_HEAD = 0.2 * FOOT;

const WEIR_LIMITS = {
  'low-head': {
    isPassed: ({ head }) => exceeds(LEAST_WEIR_HEAD, head),
    words: (reader) => `the head is under ${reader.limit(LENGTH, LEAST_WEIR_HEAD, 'least')}`,
  },
  'short-crest': {
    isPassed: ({ head, length }) => exceeds(head, length / 3),
    words: () => 'the head is over a third of the crest length',
  },
  'notch-angle': {
    isPassed: ({ angle }) => exceeds(25, angle) || exceeds(angle, 100),
    words: () => 'the notch is outside 25° to 100°',
  },
  'low-crest': {
    isPassed: ({ head, crestHeight }) => exceeds(head, 2 * crestHeight),
    words: () => 'the head is over twice the crest height',
    isOurs: true,
  },
};

// `test(subject, values, outputs, constants)` gives a note's `facts` in SI, or nothing. The subject is whatever the
// structure passed to `note`. The facts are saved, and worded when shown, so that a sentence follows the unit toggle.
const NOTES = new Map(
  Object.entries({
    'two-depths': {
      facts: ['flowRatio', 'otherDepth'],
      test(otherDepthOf, values, { flowRatio }) {
        const otherDepth = exceeds(flowRatio, 1) && otherDepthOf(values);
        return otherDepth > 0 && { flowRatio, otherDepth };
      },
      sentence: ({ flowRatio, otherDepth }, reader) =>
        `At ${reader.inWords(SHARE, flowRatio)} of full flow the pipe can surcharge, and the depth could as well be ${reader.inWords(DEPTH, otherDepth)}.`,
    },

    'above-full-flow': {
      facts: ['fullFlow'],
      test: (subject, values, { flowRatio, fullFlow }) => exceeds(flowRatio, 1) && { fullFlow },
      sentence: ({ fullFlow }, reader) =>
        `Once water touches the roof, this box carries only ${reader.inWords(FLOW, fullFlow)}.`,
    },

    'within-gutter': {
      facts: ['gutterWidth'],
      test: (subject, { gutterWidth }, { spread }) =>
        spread !== undefined && !exceeds(spread, gutterWidth) && { gutterWidth },
      sentence: ({ gutterWidth }, reader) =>
        `The flow stays inside the gutter, which is ${reader.inWords(LENGTH, gutterWidth)} wide.`,
    },

    'over-crown': {
      facts: ['crownDepth'],
      test: (crownDepthOf, values) =>
        exceeds(values.spread, values.crown) && { crownDepth: crownDepthOf(values) },
      sentence: ({ crownDepth }, reader) =>
        `The water stands ${reader.inWords(DEPTH, crownDepth)} deep over the crown, and this flow is one half of the street’s.`,
    },

    'steep-slope': {
      facts: ['slope'],
      test(slopeOf, values, outputs) {
        const slope = slopeOf(values, outputs);
        return slope !== undefined && !exceeds(STEEP_SLOPE, slope) && { slope };
      },
      sentence: ({ slope }, reader, answer) =>
        slope === answer
          ? `This flow needs a slope of ${reader.brief(slope * 100)}%, which is very steep.`
          : `The slope is ${reader.brief(slope * 100)}%, which is very steep: a grade of ${reader.brief(slope)}% would be ${reader.brief(slope / 100)}.`,
    },

    'weir-range': {
      facts: ['passed'],
      test(limits, values) {
        const passed = limits.filter((limit) => WEIR_LIMITS[limit].isPassed(values));
        return passed.length > 0 && { passed };
      },
      sentence({ passed }, reader) {
        const limits = Object.keys(WEIR_LIMITS).filter((limit) => [passed].flat().includes(limit));
        const words = limits.map((limit) => WEIR_LIMITS[limit].words(reader));
        const whose = limits.some((limit) => WEIR_LIMITS[limit].isOurs)
          ? 'formula'
          : 'Water Measurement Manual';
        return `This is outside the ${whose}’s range: ${words.join(', and ')}.`;
      },
    },

    'part-full-orifice': {
      facts: ['depth'],
      test: (isCovered, values, { depth }) => !isCovered(values) && { depth },
      sentence: ({ depth }, reader) =>
        `The opening runs part full, with water ${reader.inWords(DEPTH, depth)} above its invert.`,
    },

    'weir-controls': {
      facts: ['coefficient'],
      test: (rimControls, values, outputs, constants) =>
        rimControls(values, constants) && { coefficient: constants.weir },
      sentence: ({ coefficient }, reader) =>
        `At this head the rim acts as a weir, with Cw = ${reader.inWords(WEIR_COEFFICIENT, coefficient)}.`,
    },

    'shallow-opening': {
      facts: [],
      // The head that just covers a square opening.
      test: (subject, { area, head }) => exceeds(Math.sqrt(area) / 2, head) && {},
      sentence: () =>
        'At this head an opening so large runs full only if it is submerged or a low slot: otherwise use the rectangular or circular orifice.',
    },

    // Only a result saved in format version 1 has this one.
    'low-orifice-head': {
      facts: [],
      sentence: () =>
        'This saved result assumed a full opening, which at this head holds only if it is submerged: if it is not, choose the opening and calculate again.',
    },
  }),
);

/** For a definition's `notes`: (values, outputs, constants) => { code, ...facts }, or nothing. */
export function note(code, subject) {
  const { test } = NOTES.get(code);
  return (values, outputs, constants) => {
    const facts = test(subject, values, outputs, constants);
    return facts && { code, ...facts };
  };
}

/** A result's notes in words. A saved one that this release cannot word is passed over. */
export const noteSentences = (notes, reader, answer) =>
  notes
    .filter((found) => NOTES.get(found.code)?.facts.every((fact) => fact in found))
    .map((found) => NOTES.get(found.code).sentence(found, reader, answer));
