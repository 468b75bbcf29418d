import { exceeds } from './bisection.js';
import { FOOT } from './units.js';

// A note is (values, outputs) => { code, ...facts in SI } or nothing. display/messages.js words it.

const STEEP_SLOPE = 0.2;
export const WEIR_LIMITS = { leastHead: 0.2 * FOOT, leastAngle: 25, mostAngle: 100 };

export const steepSlope = (key) => (values) =>
  exceeds(values[key], STEEP_SLOPE) && { code: 'steep-slope', slope: values[key] };

export const withinGutter = ({ spread, gutterWidth }, outputs) =>
  'spread' in outputs && !exceeds(spread, gutterWidth) && { code: 'within-gutter', gutterWidth };

export const lowOrificeHead = (heightKey) => (values) =>
  exceeds(values[heightKey] / 2, values.head) && { code: 'low-orifice-head' };

const PASSES_WEIR_LIMIT = {
  'low-head': ({ head }) => exceeds(WEIR_LIMITS.leastHead, head),
  'short-crest': ({ head, length }) => exceeds(head, length / 3),
  'notch-angle': ({ angle }) =>
    exceeds(WEIR_LIMITS.leastAngle, angle) || exceeds(angle, WEIR_LIMITS.mostAngle),
};

export const weirRange =
  (...limits) =>
  (values) => {
    const passed = limits.filter((limit) => PASSES_WEIR_LIMIT[limit](values));
    return passed.length > 0 && { code: 'weir-range', passed };
  };

const NOTE_FACTS = new Map([
  ['two-depths', ({ flowRatio, otherDepth }) => [flowRatio, otherDepth].every(Number.isFinite)],
  ['within-gutter', ({ gutterWidth }) => Number.isFinite(gutterWidth)],
  ['steep-slope', ({ slope }) => Number.isFinite(slope)],
  [
    'weir-range',
    ({ passed }) => Array.isArray(passed) && passed.every((limit) => limit in PASSES_WEIR_LIMIT),
  ],
  ['low-orifice-head', () => true],
]);

/** Whether a stored value is a note with all the facts that its sentence needs. */
export const isNote = (note) => Boolean(NOTE_FACTS.get(note?.code)?.(note));
