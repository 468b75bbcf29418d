// What pipes and channels have in common.
import { outputsNamed, SECTION_OUTPUTS } from '../../quantities/outputs.js';
import { share } from '../../quantities/variables.js';
import { byPowerLaw } from '../definition.js';
import { CLOSED_LIMITS, OPEN_LIMITS, velocitiesInOrder } from '../limits.js';
import { note } from '../notes.js';
import { hec22 } from '../references.js';
import { notAbove } from '../rules.js';
import { manningFlow, measureCapacity, measureUniformFlow } from './manning.js';
import { velocityStandIns } from './velocity.js';

const OUTPUTS = [
  ...SECTION_OUTPUTS,
  ...['froude', 'criticalDepth', 'criticalSlope', 'velocityHead', 'specificEnergy', 'shear'],
];

const steepBed = note('steep-slope', ({ slope }) => slope);

/** The last two unknowns of every pipe and channel. */
export const SLOPE_AND_ROUGHNESS = { slope: byPowerLaw(1 / 2), n: byPowerLaw(-1) };

const percentFull = (top) =>
  share(
    'depthRatio',
    'Percent full',
    '',
    `The depth as a percentage of the ${top.label.toLowerCase()}. It holds when the size changes.`,
    {
      standsFor: 'depth',
      resolve: (values) => values.depthRatio * values[top.key],
      relation: `y = (percent full/100)·${top.symbol}`,
      keyUnit: 'base',
      keyWords: 'full',
      fullValue: 1,
      default: (constants, { maxDepthRatio }) => maxDepthRatio ?? 1,
      defaultInWords: ({ maxDepthRatio }) => (maxDepthRatio < 1 ? 'at the limit' : 'flowing full'),
      usual: [0.05, 1],
      mistakenFor: (number) => [{ value: number }],
    },
  );

const manningFormulas = (geometry, more) => [
  'Q = (k/n)·A·R^(2/3)·S^(1/2)',
  ...geometry,
  'R = A/P;  V = Q/A;  Fr = V/(g·A/T)^(1/2)',
  `hv = V²/(2·g);  E = y + hv;  τ = γ·R·S;  ${more}`,
  'yc is the depth at which Q²·T = g·A³;  Sc is the slope at which y = yc',
];

/** `topKey` names the input that the water cannot rise above. */
export const openFlow = (sectionOf, geometry, topKey) => ({
  standIns: velocityStandIns(sectionOf, topKey),
  limits: OPEN_LIMITS,
  rules: [notAbove('depth', topKey), velocitiesInOrder],
  flow: (values, constants) => manningFlow(sectionOf(values).at(values.depth), values, constants),
  outputs: outputsNamed([...OUTPUTS, 'maxShear', 'freeboard', 'depthWithFreeboard']),
  measure: (values, constants) => measureUniformFlow(sectionOf(values), values, constants),
  notes: [steepBed],
  rating: { levelKey: 'depth', topKey },
  formulas: [
    ...manningFormulas(geometry, 'τd = γ·y·S'),
    { when: 'Height known', applies: ({ values }) => values.height !== undefined, lines: ['f = h − y'] },
  ],
  constants: ['manning', 'gravity', 'unitWeight'],
  assumptions: [
    'Steady, uniform flow by Manning’s formula, with one n over the whole section and at every depth.',
    'No inlet control, tailwater or backwater: a culvert may carry less than this.',
  ],
  references: [hec22('Manning’s formula, eq. 6.5; Froude number, eq. 6.4')],
});

export const CLOSED_OUTPUTS = [...OUTPUTS, 'depthRatio', 'flowRatio', 'fullFlow', 'fullVelocity'];

/** A pipe or box, whose inside height is the variable `top`. `nearFull` is its { note, assumption } for high flows. */
export function closedFlow(sectionOf, geometry, top, nearFull) {
  const open = openFlow(sectionOf, geometry, top.key);
  return {
    ...open,
    standIns: [percentFull(top), ...open.standIns],
    limits: CLOSED_LIMITS,
    outputs: outputsNamed(CLOSED_OUTPUTS),
    capacity: (values, constants) => measureCapacity(sectionOf(values), values, constants),
    notes: [nearFull.note, steepBed],
    formulas: manningFormulas(geometry, `Qf and Vf are Q and V at y = ${top.symbol}`),
    assumptions: [...open.assumptions, nearFull.assumption],
  };
}

/** Flow falls again above its peak, so a bracket that ran to the crown would lose the roots near full. */
export const belowPeak = (sectionOf, limitKey) => (values) => ({
  highest: sectionOf(values).peakDepth(),
  limitKey,
});
