import { fromFormula, power } from '../inversion.js';
import { steepSlope, withinGutter } from '../notes.js';
import { outputsNamed, SECTION_OUTPUTS, withFlow } from '../outputs.js';
import { gutter } from '../sections/gutter.js';
import { moreThan } from '../validation.js';
import { flow, length, roughness, slope } from '../variables.js';
import { hec22 } from './references.js';

const DRAWN_CURB = 1.2;

/** HEC-22 eq. 5.2, for a triangle of water against a curb. */
const triangleFlow = (crossSlope, spread, { n, roadSlope }, constants) =>
  (constants.gutter / n) * crossSlope ** (5 / 3) * Math.sqrt(roadSlope) * spread ** (8 / 3);

/**
 * HEC-22 eqs. 5.6 to 5.8 in an equal form that holds at T = W and below, where Qs/(1 − Eo) is 0/0.
 * The pan carries a whole triangle at Sw, less the share of it that would lie beyond the pan.
 */
function splitFlow(values, constants) {
  const { crossSlope, gutterSlope, spread } = values;
  const { pan, pavement, edgeDepth } = gutter(values).across(spread);
  const triangleWidth = pan + edgeDepth / gutterSlope;
  const panShare = -Math.expm1((8 / 3) * Math.log1p(-pan / triangleWidth));
  return {
    overPan: panShare * triangleFlow(gutterSlope, triangleWidth, values, constants),
    overPavement: triangleFlow(crossSlope, pavement, values, constants),
  };
}

const roadVariables = [
  flow,
  slope(
    'crossSlope',
    'Cross slope',
    'Sx',
    'The pavement’s fall toward the curb divided by its width. 2% is 0.02.',
    { slip: 'percent-as-slope' },
  ),
  slope('roadSlope', 'Road slope', 'SL', 'The grade along the road, in the direction of flow. 1% is 0.01.'),
  length('spread', 'Spread', 'T', 'The width of the water, from the face of the curb out across the road.'),
];

const gutterOutputs = (...more) =>
  outputsNamed([...SECTION_OUTPUTS, 'depth', ...more], {
    depth: {
      label: 'Depth at curb',
      symbol: 'd',
      help: 'The depth of water against the curb.',
      isHighlight: true,
    },
    wettedPerimeter: {
      help: 'The length of road and curb that the water touches. The flow formula does not use it.',
    },
  });

const road = {
  measure: (values) => withFlow(gutter(values).atSpread(values.spread), values.flow),
  constants: ['gutter'],
  assumptions: [
    'Steady, uniform flow on a continuous grade, with no inlet control, ponding or tailwater.',
    'The curb is vertical and high enough to hold the water, and its friction is ignored.',
    'The water does not reach the crown of the road.',
  ],
  outline(values) {
    const { spread, gutterWidth = 0, gutterSlope = 0 } = values;
    const section = gutter(values);
    const { depth } = section.across(spread);
    return {
      bed: section.bed,
      height: Math.max(depth * DRAWN_CURB, gutterWidth * gutterSlope),
      depth,
      dimensions: {
        left: ['depth', 0, depth],
        top: ['spread', 0, spread],
        bottom: gutterWidth && ['gutterWidth', 0, gutterWidth],
      },
      callouts: { bottomLeft: gutterWidth && 'gutterSlope', bottomRight: 'crossSlope' },
    };
  },
};

export const gutterUniform = {
  ...road,
  type: 'gutterUniform',
  name: 'Uniform gutter',
  subtype: 'Uniform',
  variables: [...roadVariables, roughness],
  rules: [],
  flow: (values, constants) => triangleFlow(values.crossSlope, values.spread, values, constants),
  unknowns: { flow: fromFormula, crossSlope: power(5 / 3), roadSlope: power(1 / 2), spread: power(8 / 3) },
  outputs: gutterOutputs(),
  notes: [steepSlope('roadSlope')],
  formulas: [
    'Q = (Ku/n)·Sx^(5/3)·SL^(1/2)·T^(8/3)',
    'd = T·Sx;  A = T·d/2;  P = d + T·√(1 + Sx²)',
    'R = A/P;  V = Q/A',
  ],
  references: [hec22('uniform gutter, eq. 5.2')],
  sketch: { spread: 3, crossSlope: 0.3 },
  icon: { wall: 'M1 8h5v17l25-11', water: 'M6 16v9l20-9z' },
};

// Plans give the pan as a depression at the curb, so Sw can be read and typed that way too.
const depression = {
  name: 'depression',
  dimension: 'length',
  needs: ['crossSlope', 'gutterWidth'],
  from: (gutterSlope, { crossSlope, gutterWidth }) => (gutterSlope - crossSlope) * gutterWidth,
  to: (drop, { crossSlope, gutterWidth }) => crossSlope + drop / gutterWidth,
};

export const gutterComposite = {
  ...road,
  type: 'gutterComposite',
  name: 'Composite gutter',
  subtype: 'Composite',
  variables: [
    ...roadVariables,
    length('gutterWidth', 'Gutter width', 'W', 'The width of the depressed pan, from the face of the curb.', {
      shortLabel: 'Gutter',
    }),
    slope(
      'gutterSlope',
      'Gutter slope',
      'Sw',
      'The pan’s whole slope: Sw = Sx + a/W, where a is the depression at the curb. With Sx and W entered, you can type a and press the depression key. Sw then keeps that depression when Sx or W changes.',
      { alias: depression, slip: 'percent-as-slope' },
    ),
    roughness,
  ],
  rules: [moreThan('spread', 'gutterWidth')],
  flow(values, constants) {
    const { overPan, overPavement } = splitFlow(values, constants);
    return overPan + overPavement;
  },
  unknowns: { flow: fromFormula, crossSlope: fromFormula, roadSlope: power(1 / 2), spread: fromFormula },
  outputs: gutterOutputs('frontalRatio'),
  measure(values, constants) {
    const { overPan, overPavement } = splitFlow(values, constants);
    return { ...road.measure(values), frontalRatio: overPan / (overPan + overPavement) };
  },
  notes: [withinGutter, steepSlope('roadSlope')],
  formulas: [
    'Q = Qs/(1 − Eo), where Qs is the flow beyond the pan',
    'Qs = (Ku/n)·Sx^(5/3)·SL^(1/2)·(T − W)^(8/3)',
    'Eo = 1/{1 + (Sw/Sx)/[(1 + (Sw/Sx)/(T/W − 1))^(8/3) − 1]}',
    'd = T·Sx + W·(Sw − Sx);  A = [T²·Sx + W²·(Sw − Sx)]/2',
    'P = d + W·√(1 + Sw²) + (T − W)·√(1 + Sx²);  R = A/P;  V = Q/A',
    'When T ≤ W: Q = (Ku/n)·Sw^(5/3)·SL^(1/2)·T^(8/3), and T replaces W in d, A and P',
  ],
  references: [hec22('composite gutter, eqs. 5.6 to 5.8')],
  sketch: { spread: 3, crossSlope: 0.18, gutterWidth: 0.9, gutterSlope: 0.6 },
  icon: { wall: 'M1 8h5v18l8-7l17-4', water: 'M6 16v10l8-7l13-3z' },
};
