import { BRACKET_FLOOR } from '../bisection.js';
import { fromFormula, power } from '../inversion.js';
import { manningFlow, measureChannel } from '../manning.js';
import { outputsNamed } from '../outputs.js';
import { trapezoid } from '../sections/trapezoid.js';
import { atMost, oneSideSlopes } from '../validation.js';
import { bedSlope, flow, length, MAX_LENGTH, normalDepth, roughness, sideSlopes } from '../variables.js';
import { hec22 } from './references.js';
import {
  MANNING_CONSTANTS,
  manningFormulas,
  OPEN_FLOW_OUTPUTS,
  steepBed,
  UNIFORM_FLOW,
} from './uniformFlow.js';

const DRAWN_BANK = 1.25;

const sectionOf = ({ width = 0, leftSlope = 0, rightSlope = 0 }) => trapezoid(width, leftSlope, rightSlope);

const channel = {
  rules: [],
  flow: (values, constants) => manningFlow(sectionOf(values).at(values.depth), values, constants),
  outputs: outputsNamed(OPEN_FLOW_OUTPUTS),
  measure: (values, constants) => measureChannel(sectionOf(values), values.depth, values, constants),
  notes: [steepBed],
  constants: MANNING_CONSTANTS,
  assumptions: UNIFORM_FLOW,
  references: [hec22('Manning’s formula, eq. 6.5; Froude number, eq. 6.4')],
  outline(values) {
    const { depth, height, width, leftSlope } = values;
    return {
      bed: sectionOf(values).bed,
      height: height ?? depth * DRAWN_BANK,
      depth,
      dimensions: {
        left: ['depth', 0, depth],
        right: height && ['height', 0, height],
        bottom: width && ['width', 0, width],
      },
      callouts: leftSlope === undefined ? {} : { topLeft: 'leftSlope', topRight: 'rightSlope' },
    };
  },
};

export const rectChannel = {
  ...channel,
  type: 'rectChannel',
  name: 'Rectangular channel',
  variables: [
    flow,
    { ...normalDepth, notFor: 'height' },
    length(
      'height',
      'Wall height',
      'h',
      'The height of the open channel’s walls. When given, it limits the depth. As the unknown, it is normal depth plus freeboard.',
      { shortLabel: 'Height', optional: true },
    ),
    length('freeboard', 'Freeboard', 'f', 'When solving for height, the wall to add above the water.', {
      onlyFor: 'height',
      optional: true,
      default: () => 0,
      includesMin: true,
    }),
    length('width', 'Width', 'b', 'The width between the walls.'),
    bedSlope,
    roughness,
  ],
  rules: [atMost('depth', 'height')],
  unknowns: {
    flow: fromFormula,
    depth: ({ height }) => ({ highest: height, limitKey: height && 'height' }),
    height: ({ freeboard }) => ({
      vary: 'depth',
      highest: Math.max(MAX_LENGTH - freeboard, BRACKET_FLOOR),
      finish: (depth) => depth + freeboard,
    }),
    width: fromFormula,
    slope: power(1 / 2),
  },
  outputs: outputsNamed([...OPEN_FLOW_OUTPUTS, 'depth'], { depth: { label: 'Normal depth' } }),
  measure(values, constants, { solveFor }) {
    const measured = channel.measure(values, constants);
    if (solveFor === 'height') measured.depth = values.depth;
    return measured;
  },
  formulas: manningFormulas('A = b·y;  P = b + 2·y;  T = b', 'h = y + f, when height is the unknown'),
  sketch: { width: 1.6, depth: 0.7, height: 1 },
  icon: { wall: 'M5 6v20h22V6', water: 'M5 14v12h22V14z' },
};

export const trapChannel = {
  ...channel,
  type: 'trapChannel',
  name: 'Trapezoidal channel',
  variables: [
    flow,
    normalDepth,
    length('width', 'Bottom width', 'b', 'The width of the flat bed, between the toes of the banks.', {
      shortLabel: 'Width',
    }),
    ...sideSlopes,
    bedSlope,
    roughness,
  ],
  unknowns: { flow: fromFormula, depth: fromFormula, width: fromFormula, slope: power(1 / 2) },
  formulas: manningFormulas(
    'A = b·y + (zL + zR)·y²/2;  T = b + (zL + zR)·y',
    'P = b + y·[√(1 + zL²) + √(1 + zR²)]',
  ),
  sketch: { width: 1.2, depth: 0.8, leftSlope: 1, rightSlope: 1 },
  icon: { wall: 'M2 8l8 17h12l8-17', water: 'M5 14l5 11h12l5-11z' },
};

export const vChannel = {
  ...channel,
  type: 'vChannel',
  name: 'V-shaped channel',
  variables: [flow, normalDepth, ...sideSlopes, bedSlope, roughness],
  rules: [oneSideSlopes],
  unknowns: { flow: fromFormula, depth: power(8 / 3), slope: power(1 / 2) },
  formulas: manningFormulas('A = (zL + zR)·y²/2;  T = (zL + zR)·y', 'P = y·[√(1 + zL²) + √(1 + zR²)]'),
  sketch: { depth: 0.8, leftSlope: 1.4, rightSlope: 1.4 },
  icon: { wall: 'M2 8l14 18L30 8', water: 'M7 14l9 12l9-12z' },
};
