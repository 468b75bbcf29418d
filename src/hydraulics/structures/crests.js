// What the weirs have in common.
import { note } from '../notes.js';
import { CONSTANTS_IN_SI } from '../quantities/constants.js';
import { measureSection, outputsNamed, SECTION_OUTPUTS } from '../quantities/outputs.js';
import { FOOT } from '../quantities/units.js';
import { flow, length, usually } from '../quantities/variables.js';
import { trapezoid } from '../sections/trapezoid.js';
import { byForwardFormula, byPowerLaw } from '../solving/inversion.js';

export const CREST_EXPONENT = 1.5;
const DRAWN_NOTCH = 1.3;

export const crestFlow = (coefficient, crest, head, exponent = CREST_EXPONENT) =>
  coefficient * crest * head ** exponent;

export const headAbove = (datum, mostUsual) =>
  length(
    'head',
    'Head',
    'H',
    `The height of the upstream water surface above the ${datum}, read at least four heads upstream, clear of the drawdown.`,
    { usual: [0.015, mostUsual] },
  );

export const crestVariables = [
  usually(flow, 3e-4, 30),
  length('length', 'Crest length', 'L', 'The length of the crest, across the flow.', {
    shortLabel: 'Length',
    usual: [0.14, 100],
  }),
  headAbove('crest', 1.6),
];

// Manuals print a level crest's coefficient in US units, in SI, or as a Cd with no unit.
export const crestCoefficientSlips = {
  usual: [1.25, 2.3],
  mistakenFor: (typed, { exponent: power = CREST_EXPONENT }) =>
    power === CREST_EXPONENT
      ? [
          { value: typed * Math.sqrt(FOOT), reason: 'looks like a US value' },
          { value: typed, reason: 'looks like an SI value' },
          { value: typed * (2 / 3) * Math.sqrt(2 * CONSTANTS_IN_SI.US.gravity), reason: 'looks like a Cd' },
        ]
      : [],
};

export const FREE_FALL =
  'Steady flow that falls free of the crest: no tailwater over it, and a slow approach.';
export const SHARP_CREST = 'A sharp, thin-plate crest with air under the falling sheet.';

/** `contractions` counts the ends of the notch that the plate stands beside. */
export const weir = (notchOf, contractions = 2) => ({
  unknowns: { flow: byForwardFormula, length: byPowerLaw(1), head: byPowerLaw(CREST_EXPONENT) },
  outputs: outputsNamed(SECTION_OUTPUTS, {
    area: { help: 'The area of the notch up to the head.' },
    velocity: { help: 'The mean velocity over that area, Q/A.' },
  }),
  measure: (values) => measureSection(notchOf(values).at(values.head), values.flow),
  notes: [note('weir-range', ['low-head', 'short-crest'])],
  rating: { levelKey: 'head' },
  sketch: { length: 1.8, head: 0.6 },
  outline: (values) => ({
    section: notchOf(values),
    height: values.head * DRAWN_NOTCH,
    depth: values.head,
    contractions,
    dimensions: { left: ['head', 0, values.head], top: values.length && ['length', 0, values.length] },
    callouts: { topRight: values.angle && 'angle' },
  }),
});

export const rectangle = (values) => trapezoid(values.length, 0, 0);
