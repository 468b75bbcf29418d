import { note } from '../notes.js';
import { measureSection, outputsNamed, SECTION_OUTPUTS } from '../../quantities/outputs.js';
import { flow, length, roughness, slope, usually } from '../../quantities/variables.js';
import { gutter } from '../../sections/gutter.js';
import { byForwardFormula, byPowerLaw, bySearch } from '../definition.js';
import { BRACKET_FLOOR, exceeds } from '../../numerics/rootFinder.js';
import { hec22 } from '../references.js';
import { moreThan } from '../rules.js';
import { GUTTER_LIMITS } from '../limits.js';
import { isOverCrown, splitFlow, uniformGutterFlow } from './gutterFlow.js';
import { outline } from './outline.js';

const roadVariables = [
  usually(flow, 5e-4, 4),
  slope(
    'crossSlope',
    'Cross slope',
    'Sx',
    'The pavement’s fall toward the curb divided by its width. 2% is 0.02.',
    { usual: [0.003, 0.13], fixedUpTo: 'gutterSlope' },
  ),
  slope('roadSlope', 'Road slope', 'SL', 'The grade along the road, in the direction of flow. 1% is 0.01.', {
    usual: [0.002, 0.16],
  }),
  length('spread', 'Spread', 'T', 'The width of the water, from the face of the curb out across the road.', {
    usual: [0.3, 15],
    readUpTo: 0,
    remarkOn: (values) => isOverCrown(values) && 'As if there were no crown',
  }),
];

const curbDepth = (relation) =>
  length('depth', 'Depth at curb', 'd', 'The depth of water against the curb, in place of the spread.', {
    shortLabel: 'Depth',
    standsFor: 'spread',
    resolve: (values) => gutter(values).spreadAt(values.depth),
    relation,
    keyUnit: 'small',
    keyWords: 'at curb',
    usual: [0.02, 0.5],
  });

const gutterOutputs = (...more) =>
  outputsNamed([...SECTION_OUTPUTS, 'depth', ...more], {
    depth: {
      label: 'Depth at curb',
      shortLabel: 'Depth at curb',
      help: 'The depth of water against the curb.',
    },
    // Past the crown it is not the spread, whose symbol is T.
    topWidth: { symbol: '', help: 'The width across the top of the water, as far as any crown.' },
    wettedPerimeter: {
      help: 'The length of road and curb that the water touches. The flow formula does not use it.',
    },
  });

const crown = length(
  'crown',
  'Curb to crown',
  'Tc',
  'From the face of the curb to the crown of the road. The water that would lie beyond it is taken off, which leaves one half of a street whose halves flow alike.',
  { shortLabel: 'Crown', usual: [1, 20], readUpTo: 0 },
);

const overCrown = (lines) => ({ when: 'T > Tc', applies: ({ values }) => isOverCrown(values), lines });

const BEYOND_CROWN = 'Qc = (Ku/n)·Sx^(5/3)·SL^(1/2)·(T − Tc)^(8/3)';
const STOPS_AT_CROWN = 'A, P and the top width stop at the crown';

const road = {
  details: [crown],
  limits: GUTTER_LIMITS,
  remedies: ['crossSlope', 'roadSlope'],
  measure(values) {
    const wetted = gutter(values).atSpread(values.spread);
    const outputs = measureSection(wetted, values.flow);
    outputs.depth = wetted.depth;
    return outputs;
  },
  notes: [
    note('over-crown', (values) => gutter(values).atSpread(values.spread).crownDepth),
    note('steep-slope', ({ roadSlope }) => roadSlope),
    note('steep-slope', (values, solved) => solved.crossSlope),
  ],
  rating: { levelKey: 'spread' },
  constants: ['gutter'],
  assumptions: [
    'Steady, uniform flow on a continuous grade, with no inlet control, ponding or tailwater.',
    'The curb is vertical and high enough to hold the water, and its friction is ignored.',
    'With no crown given, the pavement goes on rising.',
  ],
  outline,
};

export const gutterUniform = {
  ...road,
  type: 'gutterUniform',
  name: 'Uniform gutter',
  subtype: 'Uniform',
  variables: [...roadVariables, roughness],
  standIns: [curbDepth('T = d/Sx')],
  flow: uniformGutterFlow,
  unknowns: {
    flow: byForwardFormula,
    // At a fixed depth, a steeper road holds a narrower triangle.
    crossSlope: (values) => (values.depth && values.crown ? {} : { power: values.depth ? -1 : 5 / 3 }),
    roadSlope: byPowerLaw(1 / 2),
    spread: (values) => (values.crown ? {} : { power: 8 / 3 }),
    n: byPowerLaw(-1),
  },
  outputs: gutterOutputs(),
  formulas: [
    'Q = (Ku/n)·Sx^(5/3)·SL^(1/2)·T^(8/3)',
    'd = T·Sx;  A = T·d/2;  P = d + T·√(1 + Sx²)',
    overCrown([`Q is that, less ${BEYOND_CROWN}`, STOPS_AT_CROWN]),
    'R = A/P;  V = Q/A',
  ],
  references: [hec22('uniform gutter, eq. 5.2')],
  sketch: { spread: 3, crossSlope: 0.3 },
  icon: { wall: 'M1 8h5v17l25-11', water: 'M6 16v9l20-9z' },
};

const depression = length(
  'depression',
  'Depression',
  'a',
  'How far the pan drops below the line of the pavement at the curb, in place of the gutter slope. It holds when Sx or W changes.',
  {
    includesMin: true,
    standsFor: 'gutterSlope',
    resolve: (values) => values.crossSlope + values.depression / values.gutterWidth,
    relation: 'Sw = Sx + a/W',
    keyUnit: 'small',
    keyWords: 'depression',
    usual: [0.01, 0.11],
  },
);

const panIsNotTooSteep = {
  code: 'pan-too-steep',
  keys: ['depression'],
  isBroken: ({ crossSlope = BRACKET_FLOOR, depression: drop, gutterWidth }) =>
    depression.resolve({ crossSlope, depression: drop, gutterWidth }) > 1,
  sentence: () => 'Too deep for this gutter width: the gutter slope would be over 100 %.',
};

const depthReachesPavement = {
  code: 'inside-pan',
  keys: ['depth'],
  isBroken: ({ depth, gutterWidth, gutterSlope }, solveFor) =>
    solveFor === 'crossSlope' &&
    depth * gutterWidth * gutterSlope > 0 &&
    !exceeds(depth, gutterWidth * gutterSlope),
  sentence: () => 'This depth stays inside the gutter, where the cross slope has no effect on the flow.',
};

const isInsidePan = ({ values }) => !exceeds(values.spread, values.gutterWidth);

export const gutterComposite = {
  ...road,
  type: 'gutterComposite',
  name: 'Composite gutter',
  subtype: 'Composite',
  variables: [
    ...roadVariables,
    length('gutterWidth', 'Gutter width', 'W', 'The width of the depressed pan, from the face of the curb.', {
      shortLabel: 'Gutter',
      usual: [0.2, 1.6],
    }),
    slope(
      'gutterSlope',
      'Gutter slope',
      'Sw',
      'The pan’s whole slope: Sw = Sx + a/W, where a is the depression at the curb.',
      { usual: [0.035, 0.35] },
    ),
    roughness,
  ],
  standIns: [depression, curbDepth('T = W + (d − W·Sw)/Sx, or d/Sw inside the pan')],
  rules: [
    moreThan('spread', 'gutterWidth'),
    moreThan('crown', 'gutterWidth'),
    panIsNotTooSteep,
    depthReachesPavement,
  ],
  flow(values, constants) {
    const { overPan, overPavement } = splitFlow(values, constants);
    return overPan + overPavement;
  },
  unknowns: {
    flow: byForwardFormula,
    crossSlope: ({ depression: drop = 0, gutterWidth }) => ({ highest: 1 - drop / gutterWidth }),
    roadSlope: byPowerLaw(1 / 2),
    spread: bySearch,
    n: byPowerLaw(-1),
  },
  outputs: gutterOutputs('frontalRatio', 'pavementFlow'),
  measure(values, constants) {
    const { overPan, overPavement } = splitFlow(values, constants);
    const outputs = road.measure(values);
    outputs.frontalRatio = overPan / (overPan + overPavement);
    outputs.pavementFlow = overPavement;
    return outputs;
  },
  notes: [note('within-gutter'), ...road.notes],
  formulas: [
    {
      when: 'T > W',
      applies: (solved) => !isInsidePan(solved),
      lines: [
        'Q = Qs/(1 − Eo), where Qs is the flow beyond the pan',
        'Qs = (Ku/n)·Sx^(5/3)·SL^(1/2)·(T − W)^(8/3)',
        'Eo = 1/{1 + (Sw/Sx)/[(1 + (Sw/Sx)/(T/W − 1))^(8/3) − 1]}',
        'd = T·Sx + W·(Sw − Sx);  A = [T²·Sx + W²·(Sw − Sx)]/2',
        'P = d + W·√(1 + Sw²) + (T − W)·√(1 + Sx²)',
      ],
    },
    {
      when: 'T ≤ W',
      applies: isInsidePan,
      lines: ['Q = (Ku/n)·Sw^(5/3)·SL^(1/2)·T^(8/3)', 'd = T·Sw;  A = T·d/2;  P = d + T·√(1 + Sw²);  Eo = 1'],
    },
    overCrown([`Q and Qs are those, each less ${BEYOND_CROWN}, and Eo is then 1 − Qs/Q`, STOPS_AT_CROWN]),
    'R = A/P;  V = Q/A',
  ],
  references: [hec22('composite gutter, eqs. 5.6 to 5.8')],
  sketch: { spread: 3, crossSlope: 0.18, gutterWidth: 0.9, gutterSlope: 0.6 },
  icon: { wall: 'M1 8h5v18l8-7l17-4', water: 'M6 16v10l8-7l13-3z' },
};
