import { manningFlow } from '../manning.js';
import { note } from '../notes.js';
import { outputsNamed } from '../quantities/outputs.js';
import { bedSlope, flow, length, normalDepth, roughness, usually } from '../quantities/variables.js';
import { circle, ellipse } from '../sections/conduit.js';
import { byForwardFormula, byPowerLaw } from '../solving/inversion.js';
import { exceeds } from '../solving/rootFinder.js';
import { hec22 } from './references.js';
import { atMost } from './rules.js';
import { CIRCULAR_SIZES, ellipticalSizes, precastSizeOf } from './standardSizes.js';
import { belowPeak, CLOSED_OUTPUTS, closedFlow } from './uniformFlow.js';

// Nobody knows the depth in a pipe that has no size yet.
const pipeDepth = { ...usually(normalDepth, 0.015, 2.2), optional: 'diameter' };

/** `sizes` are the variables of its size, with its inside height last. */
function pipe(sectionOf, sizes, geometry) {
  const top = sizes[sizes.length - 1];
  return {
    ...closedFlow(sectionOf, geometry, top, {
      note: note('two-depths', sectionOf),
      assumption: 'Just under full, two depths carry the same flow. A solved depth is the lower one.',
    }),
    variables: [usually(flow, 5e-4, 15), pipeDepth, ...sizes, bedSlope, roughness],
    rules: [atMost('depth', top.key)],
    unknowns: { flow: byForwardFormula, depth: belowPeak(sectionOf, top.key) },
    remedies: ['slope'],
    references: [hec22('Manning’s formula, eq. 6.5; Froude number, eq. 6.4; pipes, chapter 9')],
  };
}

const round = pipe(
  ({ diameter }) => circle(diameter),
  [length('diameter', 'Diameter', 'D', 'The inside diameter of the pipe.', { usual: [0.09, 2.2] })],
  ['θ = 2·acos(1 − 2·y/D), the wetted angle in radians', 'A = D²·(θ − sin θ)/8;  P = D·θ/2;  T = D·sin(θ/2)'],
);

/** A pipe sized for a depth near its crown can be above its full flow, so being as large is not enough. */
const standardDiameterFor = (pipeValues, constants, unitSystem) =>
  CIRCULAR_SIZES[unitSystem].find(
    ({ values: { diameter } }) =>
      !exceeds(pipeValues.diameter, diameter) &&
      !exceeds(pipeValues.flow, manningFlow(circle(diameter).at(diameter), pipeValues, constants)),
  )?.values.diameter;

export const circularPipe = {
  ...round,
  type: 'circularPipe',
  name: 'Circular pipe',
  unknowns: {
    ...round.unknowns,
    diameter: ({ depth, depthRatio }) =>
      depthRatio ? { power: 8 / 3 } : { lowest: depth, limitKey: 'depth' },
    slope: byPowerLaw(1 / 2),
  },
  sizes: { key: 'diameter', heading: 'Size', listFor: (values, unitSystem) => CIRCULAR_SIZES[unitSystem] },
  measure(values, constants, { solveFor, unitSystem }) {
    const outputs = round.measure(values, constants);
    if (solveFor === 'diameter')
      outputs.standardDiameter = standardDiameterFor(values, constants, unitSystem);
    return outputs;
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

const oval = pipe(
  ({ span, rise }) => ellipse(span, rise),
  [
    length('span', 'Span', 'B', 'The inside width of the pipe.', { usual: [0.25, 3.3] }),
    length('rise', 'Rise', 'D', 'The inside height of the pipe.', { usual: [0.25, 3.3] }),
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
  unknowns: { ...oval.unknowns, slope: byPowerLaw(1 / 2) },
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
