import { outputsNamed } from '../../quantities/outputs.js';
import { bedSlope, flow, normalDepth, pipeSize, roughness, usually } from '../../quantities/variables.js';
import { circle, ellipse } from '../../sections/conduit.js';
import { byForwardFormula } from '../definition.js';
import { SIZED_PIPE_LIMITS } from '../limits.js';
import { note } from '../notes.js';
import { hec22 } from '../references.js';
import { criticalDepthInCircle, normalDepthInCircle, otherDepthInCircle } from './circleDepths.js';
import { manningFlow, measureUniformFlow, otherDepthOf } from './manning.js';
import { belowPeak, CLOSED_OUTPUTS, closedFlow, SLOPE_AND_ROUGHNESS } from './shared.js';
import { ellipticalSizes, INCH_SIZES, METRIC_SIZES, precastSizeOf } from './standardSizes.js';

// Nobody knows the depth in a pipe that has no size yet.
const pipeDepth = { ...usually(normalDepth, 0.015, 2.2), optional: 'diameter' };

/** `sizes` are the variables of its size, with its inside height last. */
function pipe(sectionOf, otherDepthAt, sizes, geometry) {
  const top = sizes[sizes.length - 1];
  return {
    ...closedFlow(sectionOf, geometry, top, {
      note: note('two-depths', otherDepthAt),
      assumption: 'Just under full, two depths carry the same flow. A solved depth is the lower one.',
    }),
    variables: [usually(flow, 5e-4, 15), pipeDepth, ...sizes, bedSlope, roughness],
    remedies: ['slope'],
    references: [hec22('Manning’s formula, eq. 6.5; Froude number, eq. 6.4; pipes, chapter 9')],
  };
}

const round = pipe(
  ({ diameter }) => circle(diameter),
  otherDepthInCircle,
  [pipeSize('diameter', 'Diameter', 'D', 'The inside diameter of the pipe.', [0.09, 2.2])],
  ['θ = 2·acos(1 − 2·y/D), the wetted angle in radians', 'A = D²·(θ − sin θ)/8;  P = D·θ/2;  T = D·sin(θ/2)'],
);

const inSeries = (label, metricSizes) => ({
  label,
  sizes: {
    key: 'diameter',
    heading: 'Size',
    choiceKey: 'series',
    listFor: (values, unitSystem) => (unitSystem === 'SI' ? metricSizes : INCH_SIZES),
  },
});

export const circularPipe = {
  ...round,
  type: 'circularPipe',
  name: 'Circular pipe',
  unknowns: {
    flow: byForwardFormula,
    depth: normalDepthInCircle,
    diameter: ({ depth, depthRatio }) =>
      depthRatio ? { power: 8 / 3 } : { lowest: depth, limitKey: 'depth' },
    ...SLOPE_AND_ROUGHNESS,
  },
  measure: (values, constants) =>
    measureUniformFlow(circle(values.diameter), values, constants, criticalDepthInCircle),
  limits: SIZED_PIPE_LIMITS,
  choice: {
    key: 'series',
    label: 'Metric series',
    help: 'In SI, the heading of the size list picks pipe that is sold in steps of 75 mm or of 100 mm, and solves again.',
    options: { by75: inSeries('By 75', METRIC_SIZES.by75), by100: inSeries('By 100', METRIC_SIZES.by100) },
  },
  sketch: { diameter: 1, depth: 0.6 },
  outline: ({ diameter, depth }) => ({
    section: circle(diameter),
    height: diameter,
    depth,
    isClosed: true,
    dimensions: { left: ['depth', 0, depth], right: ['diameter', 0, diameter] },
  }),
  icon: { wall: 'M4 16a12 12 0 1 0 24 0a12 12 0 1 0-24 0', water: 'M4 16a12 12 0 0 0 24 0z' },
};

const ellipseOf = ({ span, rise }) => ellipse(span, rise);

const oval = pipe(
  ellipseOf,
  (values) => otherDepthOf(ellipseOf(values), values.depth),
  [
    pipeSize('span', 'Span', 'B', 'The inside width of the pipe.', [0.25, 4.6]),
    pipeSize('rise', 'Rise', 'D', 'The inside height of the pipe.', [0.25, 3.3]),
  ],
  [
    'φ = acos(1 − 2·y/D), in radians;  T = B·sin φ',
    'A = (B·D/2)·∫ sin²t dt;  P = ∫ √(B²·cos²t + D²·sin²t) dt',
    't runs from 0 to φ in 200 slices, by Simpson’s rule',
  ],
);

export const ellipticalPipe = {
  ...oval,
  type: 'ellipticalPipe',
  name: 'Elliptical pipe',
  unknowns: { flow: byForwardFormula, depth: belowPeak(ellipseOf, 'rise'), ...SLOPE_AND_ROUGHNESS },
  sizes: { key: 'rise', heading: 'Rise × span', listFor: ellipticalSizes },
  outputs: outputsNamed([...CLOSED_OUTPUTS, 'precastFullFlow']),
  measure(values, constants) {
    const outputs = oval.measure(values, constants);
    const precast = precastSizeOf(values);
    if (precast) outputs.precastFullFlow = manningFlow(precast.wetted, values, constants);
    return outputs;
  },
  assumptions: [
    ...oval.assumptions,
    'The section is a true ellipse. Precast pipe of the same nominal size carries 0 to 8% more, and its full flow is also given.',
  ],
  references: [...oval.references, 'Precast sizes: ASTM C507, as tabulated in EPA SWMM 5.2.'],
  sketch: { span: 1.55, rise: 1, depth: 0.6 },
  outline: ({ span, rise, depth }) => ({
    section: ellipse(span, rise),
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
