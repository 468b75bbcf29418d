import { fromFormula, power } from '../inversion.js';
import { manningFlow, measurePipe, twoDepths } from '../manning.js';
import { outputsNamed } from '../outputs.js';
import { circle, ellipse } from '../sections/conduit.js';
import { nextStandardDiameter } from '../standardSizes.js';
import { atMost } from '../validation.js';
import { bedSlope, flow, length, normalDepth, percent, roughness } from '../variables.js';
import { hec22 } from './references.js';
import {
  MANNING_CONSTANTS,
  manningFormulas,
  OPEN_FLOW_OUTPUTS,
  steepBed,
  UNIFORM_FLOW,
} from './uniformFlow.js';

const PIPE_OUTPUTS = [...OPEN_FLOW_OUTPUTS, 'depthRatio', 'fullFlow'];
const TWO_DEPTHS = 'Just under full, two depths carry the same flow. A solved depth is the lower one.';

const pipe = {
  constants: MANNING_CONSTANTS,
  references: [hec22('Manning’s formula, eq. 6.5; Froude number, eq. 6.4; pipes, chapter 9')],
};

// Flow falls again above its peak, so a bracket that ran to the crown would lose the roots near full.
const belowPeak = (sectionOf) => (values) => ({ highest: sectionOf(values).peakDepth() });

const circleOf = ({ diameter }) => circle(diameter);
const depthIn = ({ depth, depthRatio, diameter }) => depth ?? depthRatio * diameter;

export const circularPipe = {
  ...pipe,
  type: 'circularPipe',
  name: 'Circular pipe',
  variables: [
    flow,
    { ...normalDepth, optional: 'diameter' },
    percent(
      'depthRatio',
      'Percent full',
      '',
      'When sizing a pipe, the design depth as a percentage of the diameter. Give this or the depth; with neither, the pipe is sized flowing full.',
      {
        onlyFor: 'diameter',
        optional: true,
        default: () => 1,
        replaces: 'depth',
        restatedAs: 'fraction',
        slip: 'share-as-percent',
      },
    ),
    length('diameter', 'Diameter', 'D', 'The inside diameter of the pipe.'),
    bedSlope,
    roughness,
  ],
  rules: [atMost('depth', 'diameter')],
  flow: (values, constants) => manningFlow(circleOf(values).at(depthIn(values)), values, constants),
  unknowns: {
    flow: fromFormula,
    depth: belowPeak(circleOf),
    diameter: ({ depth }) => (depth === undefined ? { power: 8 / 3 } : { lowest: depth, limitKey: 'depth' }),
    slope: power(1 / 2),
  },
  sizedBy: 'diameter',
  outputs: outputsNamed([...PIPE_OUTPUTS, 'depth', 'standardDiameter']),
  measure(values, constants, { solveFor, unitSystem }) {
    const measured = measurePipe(circleOf(values), depthIn(values), values, constants);
    if (values.depth === undefined) measured.depth = depthIn(values);
    if (solveFor === 'diameter')
      measured.standardDiameter = nextStandardDiameter(values.diameter, unitSystem);
    return measured;
  },
  notes: [twoDepths(circleOf), steepBed],
  formulas: manningFormulas(
    'θ = 2·acos(1 − 2·y/D), the wetted angle in radians',
    'A = D²·(θ − sin θ)/8;  P = D·θ/2;  T = D·sin(θ/2)',
  ),
  assumptions: [...UNIFORM_FLOW, TWO_DEPTHS],
  sketch: { diameter: 1, depth: 0.6 },
  outline: ({ diameter, depth }) => ({
    bed: circle(diameter).bed,
    height: diameter,
    depth,
    isClosed: true,
    dimensions: { left: ['depth', 0, depth], right: ['diameter', 0, diameter] },
  }),
  icon: { wall: 'M4 16a12 12 0 1 0 24 0a12 12 0 1 0-24 0', water: 'M4 16a12 12 0 0 0 24 0z' },
};

const ellipseOf = ({ span, rise }) => ellipse(span, rise);

export const ellipticalPipe = {
  ...pipe,
  type: 'ellipticalPipe',
  name: 'Elliptical pipe',
  variables: [
    flow,
    normalDepth,
    length('span', 'Span', 'B', 'The inside width of the pipe.'),
    length('rise', 'Rise', 'D', 'The inside height of the pipe.'),
    bedSlope,
    roughness,
  ],
  rules: [atMost('depth', 'rise')],
  flow: (values, constants) => manningFlow(ellipseOf(values).at(values.depth), values, constants),
  unknowns: { flow: fromFormula, depth: belowPeak(ellipseOf), slope: power(1 / 2) },
  outputs: outputsNamed(PIPE_OUTPUTS),
  measure: (values, constants) => measurePipe(ellipseOf(values), values.depth, values, constants),
  notes: [twoDepths(ellipseOf), steepBed],
  formulas: manningFormulas(
    'φ = acos(1 − 2·y/D), in radians;  T = B·sin φ',
    'A = (B·D/2)·∫ sin²t dt;  P = ∫ √(B²·cos²t + D²·sin²t) dt',
    't runs from 0 to φ in 200 slices, by Simpson’s rule',
  ),
  assumptions: [
    ...UNIFORM_FLOW,
    TWO_DEPTHS,
    'The section is a true ellipse. Standard precast elliptical pipe carries about 4% more.',
  ],
  sketch: { span: 1.55, rise: 1, depth: 0.6 },
  outline: ({ span, rise, depth }) => ({
    bed: ellipse(span, rise).bed,
    height: rise,
    depth,
    isClosed: true,
    dimensions: {
      left: ['depth', 0, depth],
      right: ['rise', 0, rise],
      bottom: ['span', -span / 2, span / 2],
    },
  }),
  icon: { wall: 'M2 16a14 9 0 1 0 28 0a14 9 0 1 0-28 0', water: 'M2 16a14 9 0 0 0 28 0z' },
};
