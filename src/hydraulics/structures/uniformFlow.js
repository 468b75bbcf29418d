// What pipes and channels have in common.
import { manningFlow, measureUniformFlow } from '../manning.js';
import { note } from '../notes.js';
import { outputsNamed, SECTION_OUTPUTS } from '../quantities/outputs.js';
import { MAX_LENGTH, share, speed } from '../quantities/variables.js';
import { BRACKET_FLOOR, exceeds, findRoot } from '../solving/rootFinder.js';
import { hec22 } from './references.js';

const OUTPUTS = [
  ...SECTION_OUTPUTS,
  ...['froude', 'criticalDepth', 'criticalSlope', 'velocityHead', 'specificEnergy', 'shear'],
];

const steepBed = note('steep-slope', ({ slope }) => slope);

const velocity = speed(
  'velocity',
  'Velocity',
  'V',
  'When slope is the unknown, the mean velocity may be given in place of the flow or of the depth.',
  { onlyFor: 'slope', relation: 'Q = V·A', keyUnit: 'base', usual: [0.3, 6] },
);

/** `topKey` names the input, if any, that the water cannot rise above. */
function velocityStandIns(sectionOf, topKey) {
  const topOf = (values) => values[topKey] ?? MAX_LENGTH;
  const flowAt = (values, depth) => values.velocity * sectionOf(values).at(depth).area;

  function overflow(values) {
    const limit = flowAt(values, topOf(values));
    const bound = { key: 'depth', value: topOf(values), limitKey: values[topKey] && topKey };
    return exceeds(values.flow, limit) && { limitSide: 'most', limit, bound };
  }

  function depthFor(values) {
    const top = topOf(values);
    if (!exceeds(flowAt(values, top), values.flow)) return top;
    return findRoot((depth) => flowAt(values, depth), values.flow, top * BRACKET_FLOOR ** 3, top);
  }

  return [
    { ...velocity, standsFor: 'flow', resolve: (values) => flowAt(values, values.depth) },
    { ...velocity, standsFor: 'depth', resolve: depthFor, overflow },
  ];
}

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
      default: () => 1,
      defaultInWords: 'flowing full',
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

export const openFlow = (sectionOf, geometry, topKey) => ({
  standIns: velocityStandIns(sectionOf, topKey),
  flow: (values, constants) => manningFlow(sectionOf(values).at(values.depth), values, constants),
  outputs: outputsNamed([...OUTPUTS, 'maxShear']),
  measure: (values, constants) => measureUniformFlow(sectionOf(values), values, constants),
  notes: [steepBed],
  rating: { levelKey: 'depth', topKey },
  formulas: manningFormulas(geometry, 'τd = γ·y·S'),
  constants: ['manning', 'gravity', 'unitWeight'],
  assumptions: [
    'Steady, uniform flow by Manning’s formula, with one n over the whole section and at every depth.',
    'No inlet control, tailwater or backwater: a culvert may carry less than this.',
  ],
  references: [hec22('Manning’s formula, eq. 6.5; Froude number, eq. 6.4')],
});

export const CLOSED_OUTPUTS = [...OUTPUTS, 'depthRatio', 'flowRatio', 'fullFlow'];

/** A pipe or box, whose inside height is the variable `top`. `nearFull` is its { note, assumption } for high flows. */
export function closedFlow(sectionOf, geometry, top, nearFull) {
  const open = openFlow(sectionOf, geometry, top.key);
  return {
    ...open,
    standIns: [percentFull(top), ...open.standIns],
    outputs: outputsNamed(CLOSED_OUTPUTS),
    notes: [nearFull.note, steepBed],
    formulas: manningFormulas(geometry, `Qf is Q at y = ${top.symbol}`),
    assumptions: [...open.assumptions, nearFull.assumption],
  };
}

/** Flow falls again above its peak, so a bracket that ran to the crown would lose the roots near full. */
export const belowPeak = (sectionOf, limitKey) => (values) => ({
  highest: sectionOf(values).peakDepth(),
  limitKey,
});
