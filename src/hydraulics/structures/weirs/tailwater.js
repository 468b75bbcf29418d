// A way of drowning is { factor(values), formula, reference }: what tailwater multiplies the free flow by.
import { interpolate } from '../../numerics/interpolation.js';
import { length } from '../../quantities/variables.js';
import { hec22 } from '../references.js';

export const tailwater = length(
  'tailwater',
  'Tailwater',
  'Ht',
  'The height of the water downstream, above the crest. It drowns the weir and cuts its flow. Left out, the flow falls free.',
  { includesMin: true, usual: [0.015, 1.6] },
);

export const tailwaterUnderHead = {
  code: 'drowned',
  keys: ['tailwater'],
  isBroken: (values) => values.tailwater >= values.head,
  sentence: (quote) => `Must be less than ${quote('head', 'most')}, or no water flows this way.`,
};

/** Villemonte's, where `exponentOf(values)` is the weir's own exponent of head. */
export const thinPlateDrowning = (exponentOf, exponentInPrint) => ({
  factor: (values) =>
    (-Math.expm1(exponentOf(values) * Math.log1p((values.tailwater - values.head) / values.head))) ** 0.385,
  formula: `Q is that free flow times [1 − (Ht/H)^${exponentInPrint}]^0.385`,
  reference: hec22('tailwater, eq. 10.34'),
});

// FHWA's curve for a paved road, as EPA SWMM tabulates it. The last point is ours, so that level water does not flow.
const SUBMERGENCES = [0.8, 0.85, 0.9, 0.93, 0.95, 0.97, 0.98, 0.99, 1];
const FACTORS = [1, 0.98, 0.92, 0.85, 0.8, 0.7, 0.6, 0.5, 0];

export const broadCrestDrowning = {
  factor: (values) => interpolate(SUBMERGENCES, values.tailwater / values.head, (index) => FACTORS[index]),
  formula: `Q is that free flow times a factor, linear in Ht/H: ${SUBMERGENCES.map((ratio, index) => `${FACTORS[index]} at ${ratio}`).join(', ')}`,
  reference: 'FHWA/RD-86/108, Figure 10: a drowned roadway, as tabulated in EPA SWMM.',
};
