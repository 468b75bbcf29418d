import { fromFormula, power } from '../inversion.js';
import { weirRange } from '../notes.js';
import { outputsNamed, SECTION_OUTPUTS, withFlow } from '../outputs.js';
import { trapezoid } from '../sections/trapezoid.js';
import { toSI, weirCoefficientUnit } from '../units.js';
import { rangeProblem } from '../validation.js';
import { angle, dischargeCoefficient, flow, length, number, weirCoefficient } from '../variables.js';
import { waterMeasurementManual } from './references.js';

const CREST_EXPONENT = 1.5;
const RECTANGULAR_COEFFICIENT = { US: 3.33, SI: 1.84 };
const CIPOLLETTI_SIDE_SLOPE = 1 / 4;
const DRAWN_NOTCH = 1.3;

const crestFlow = (coefficient, values, exponent = CREST_EXPONENT) =>
  coefficient * values.length * values.head ** exponent;

const headAbove = (place) =>
  length(
    'head',
    'Head',
    'H',
    `The height of the upstream water surface above the ${place}, read at least four heads upstream, clear of the drawdown.`,
  );

const crestVariables = [
  flow,
  length('length', 'Crest length', 'L', 'The length of the crest, across the flow.', {
    shortLabel: 'Length',
  }),
  headAbove('crest'),
];

const FREE_FALL = 'Steady flow that falls free of the crest: no tailwater over it, and a slow approach.';
const SHARP_CREST = 'A sharp, thin-plate crest with air under the falling sheet.';

const weir = (notchOf) => ({
  rules: [],
  unknowns: { flow: fromFormula, length: power(1), head: power(CREST_EXPONENT) },
  outputs: outputsNamed(SECTION_OUTPUTS, {
    area: { help: 'The area of the notch up to the head.' },
    velocity: { help: 'The mean velocity over that area, Q/A.' },
  }),
  measure: (values) => withFlow(notchOf(values).at(values.head), values.flow),
  notes: [weirRange('low-head', 'short-crest')],
  constants: [],
  sketch: { length: 1.8, head: 0.6 },
  outline: (values) => ({
    bed: notchOf(values).bed,
    height: values.head * DRAWN_NOTCH,
    depth: values.head,
    isPlate: true,
    dimensions: { left: ['head', 0, values.head], top: values.length && ['length', 0, values.length] },
    callouts: { topRight: values.angle && 'angle' },
  }),
});

const rectangle = (values) => trapezoid(values.length, 0, 0);

export const weirRect = {
  ...weir(rectangle),
  type: 'weirRect',
  name: 'Rectangular weir',
  subtype: 'Rectangular',
  qualifier: 'Full width (suppressed)',
  variables: [
    ...crestVariables,
    weirCoefficient(
      'coefficient',
      'Coefficient',
      'Cw',
      'The weir coefficient, which has units and converts with them. Left empty, it is 3.33 in US units and 1.84 in SI.',
      {
        optional: true,
        default: (system) =>
          toSI(RECTANGULAR_COEFFICIENT[system], weirCoefficientUnit(CREST_EXPONENT, system)),
        exponentOf: () => CREST_EXPONENT,
      },
    ),
  ],
  flow: (values) => crestFlow(values.coefficient, values),
  formulas: ['Q = Cw·L·H^1.5', 'A = L·H;  P = L + 2·H;  T = L', 'R = A/P;  V = Q/A'],
  assumptions: [
    'The weir is full width (suppressed): it spans the channel, with no end contractions.',
    SHARP_CREST,
    FREE_FALL,
  ],
  references: [waterMeasurementManual('weirs, chapter 7')],
  icon: { wall: 'M4 5v22h24V5M4 19h24', water: 'M4 10v9h24v-9z' },
};

const DEGREE = Math.PI / 180;
const notchSlope = (values) => Math.tan((values.angle * DEGREE) / 2);

export const weirVNotch = {
  ...weir((values) => trapezoid(0, notchSlope(values), notchSlope(values))),
  type: 'weirVNotch',
  name: 'V-notch weir',
  subtype: 'V-notch',
  variables: [
    flow,
    angle('angle', 'Notch angle', 'θ', 'The whole angle between the two sides of the notch.', {
      shortLabel: 'Angle',
      min: 20,
      includesMin: true,
      max: 120,
    }),
    headAbove('bottom of the notch'),
    dischargeCoefficient(0.58),
  ],
  flow: (values, { gravity }) =>
    values.coefficient * (8 / 15) * Math.sqrt(2 * gravity) * notchSlope(values) * values.head ** 2.5,
  unknowns: {
    flow: fromFormula,
    // Flow goes as tan(θ/2), which is 1 at 90°.
    angle: () => ({ inverse: (target, flowAt) => (2 * Math.atan(target / flowAt(90))) / DEGREE }),
    head: power(2.5),
  },
  notes: [weirRange('low-head', 'notch-angle')],
  formulas: [
    'Q = Cd·(8/15)·√(2·g)·tan(θ/2)·H^2.5',
    'T = 2·H·tan(θ/2);  A = T·H/2;  P = 2·H/cos(θ/2)',
    'R = A/P;  V = Q/A',
  ],
  constants: ['gravity'],
  assumptions: [
    'The notch is fully contracted: well clear of the channel’s bed and sides.',
    SHARP_CREST,
    FREE_FALL,
  ],
  references: [waterMeasurementManual('V-notch weirs, section 7.7')],
  sketch: { angle: 90, head: 0.6 },
  icon: { wall: 'M2 7h4l10 14L26 7h4v20H2z', water: 'M9 11l7 10l7-10z' },
};

export const weirCipolletti = {
  ...weir((values) => trapezoid(values.length, CIPOLLETTI_SIDE_SLOPE, CIPOLLETTI_SIDE_SLOPE)),
  type: 'weirCipolletti',
  name: 'Cipolletti weir',
  subtype: 'Cipolletti',
  variables: crestVariables,
  flow: (values, constants) => crestFlow(constants.cipolletti, values),
  formulas: ['Q = C·L·H^1.5', 'A = (L + H/4)·H;  P = L + H·√17/2;  T = L + H/2', 'R = A/P;  V = Q/A'],
  constants: ['cipolletti'],
  assumptions: [
    'The notch is fully contracted, with sides of 1 horizontal to 4 vertical.',
    SHARP_CREST,
    FREE_FALL,
  ],
  references: [waterMeasurementManual('Cipolletti weirs, section 7.12')],
  icon: { wall: 'M2 7h5l3 13h12l3-13h5v20H2z', water: 'M8 11l2 9h12l2-9z' },
};

const exponent = number(
  'exponent',
  'Exponent',
  'e',
  'The power of the head. It is 1.5 for most level crests.',
  {
    max: 10,
  },
);

export const weirGeneric = {
  ...weir(rectangle),
  type: 'weirGeneric',
  name: 'Generic weir',
  subtype: 'Generic',
  isNominal: true,
  variables: [
    ...crestVariables,
    weirCoefficient(
      'coefficient',
      'Coefficient',
      'C',
      'The weir coefficient for the units on screen. Its unit depends on the exponent, taken as 1.5 until you enter one.',
      {
        exponentOf: (values) => (rangeProblem(exponent, values.exponent) ? CREST_EXPONENT : values.exponent),
      },
    ),
    exponent,
  ],
  flow: (values) => crestFlow(values.coefficient, values, values.exponent),
  unknowns: { flow: fromFormula, length: power(1), head: (values) => ({ power: values.exponent }) },
  outputs: [],
  measure: () => ({}),
  notes: [weirRange('low-head')],
  formulas: ['Q = C·L·H^e'],
  assumptions: ['The shape of the opening is not known, so no area or velocity is given.', FREE_FALL],
  references: [waterMeasurementManual('weirs, chapter 7')],
  icon: { wall: 'M2 27h7v-7q0-4 5-4q6 0 9 11h7', water: 'M2 10h11q11 0 15 17h-5q-3-11-9-11q-5 0-5 4v7H2z' },
};
