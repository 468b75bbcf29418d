import { note } from '../notes.js';
import { CONSTANTS_IN_SI } from '../quantities/constants.js';
import { FOOT } from '../quantities/units.js';
import {
  angle,
  dischargeCoefficient,
  flow,
  misplacedPoint,
  number,
  usually,
  weirCoefficient,
} from '../quantities/variables.js';
import { trapezoid } from '../sections/trapezoid.js';
import { byForwardFormula, byPowerLaw, bySearch } from '../solving/inversion.js';
import { rangeProblem } from '../solving/validation.js';
import {
  CREST_EXPONENT,
  crestCoefficientSlips,
  crestFlow,
  crestVariables,
  FREE_FALL,
  headAbove,
  rectangle,
  SHARP_CREST,
  weir,
} from './crests.js';
import { waterMeasurementManual } from './references.js';

const CIPOLLETTI_SIDE_SLOPE = 1 / 4;

const RECTANGLE = ['A = L·H;  P = L + 2·H;  T = L', 'R = A/P;  V = Q/A'];

const suppressed = {
  ...weir(rectangle, 0),
  label: 'None',
  qualifier: 'Full width (suppressed)',
  flow: (values) => crestFlow(values.coefficient, values.length, values.head),
  formulas: ['Q = Cw·L·H^1.5', ...RECTANGLE],
  assumptions: ['The weir spans the channel, with no end contractions.', SHARP_CREST, FREE_FALL],
};

/** Francis's formula. Left alone its flow would fall again at high heads, so half the crest always counts. */
function contracted(count, label, qualifier) {
  const lostLength = ({ head }) => 0.1 * count * head;
  const isAtHalf = ({ values }) => lostLength(values) > values.length / 2;
  return {
    ...weir(rectangle, count),
    label,
    qualifier,
    flow: (values) =>
      crestFlow(
        values.coefficient,
        Math.max(values.length - lostLength(values), values.length / 2),
        values.head,
      ),
    unknowns: { flow: byForwardFormula, length: bySearch, head: bySearch },
    formulas: [
      {
        when: '0.1·N·H ≤ L/2',
        applies: (solved) => !isAtHalf(solved),
        lines: [`Q = Cw·(L − 0.1·N·H)·H^1.5, with N = ${count}`],
      },
      { when: '0.1·N·H > L/2', applies: isAtHalf, lines: [`Q = Cw·(L/2)·H^1.5, with N = ${count}`] },
      ...RECTANGLE,
    ],
    assumptions: [
      'Each contracted end is at least two heads from the channel’s side.',
      SHARP_CREST,
      FREE_FALL,
    ],
  };
}

export const weirRect = {
  type: 'weirRect',
  name: 'Rectangular weir',
  subtype: 'Rectangular',
  choice: {
    key: 'contractions',
    label: 'End contractions',
    help: 'How many ends of the crest stop short of the channel’s side: none for a full-width weir, two for a notch in a plate.',
    options: {
      none: suppressed,
      one: contracted(1, 'One', 'One end contraction'),
      two: contracted(2, 'Two', 'Two end contractions'),
    },
  },
  variables: [
    ...crestVariables,
    weirCoefficient(
      'coefficient',
      'Coefficient',
      'Cw',
      'The weir coefficient, which has units and converts with them. Left empty, it is 3.33 in US units and 1.84 in SI.',
      {
        ...crestCoefficientSlips,
        optional: true,
        default: (constants) => constants.weir,
        exponentOf: () => CREST_EXPONENT,
      },
    ),
  ],
  references: [waterMeasurementManual('weirs, chapter 7')],
  icon: { wall: 'M4 5v22h24V5M4 19h24', water: 'M4 10v9h24v-9z' },
};

const DEGREE = Math.PI / 180;
const notchSlope = (values) => Math.tan((values.angle * DEGREE) / 2);

// Tables print a right-angled notch as Q = 2.5·H^2.5 in feet, or 1.38·H^2.5 in metres.
const notchCoefficientSlips = (typed) => [
  ...[typed * Math.sqrt(FOOT), typed].map((whole) => ({
    value: whole / weirVNotch.flow({ coefficient: 1, angle: 90, head: 1 }, CONSTANTS_IN_SI.US),
    reason: 'looks like the C of Q = C·H^2.5',
  })),
  ...misplacedPoint(typed),
];

export const weirVNotch = {
  ...weir((values) => trapezoid(0, notchSlope(values), notchSlope(values))),
  type: 'weirVNotch',
  name: 'V-notch weir',
  subtype: 'V-notch',
  variables: [
    usually(flow, 5e-5, 0.6),
    angle('angle', 'Notch angle', 'θ', 'The whole angle between the two sides of the notch.', {
      shortLabel: 'Angle',
      min: 20,
      includesMin: true,
      max: 120,
    }),
    headAbove('bottom of the notch', 0.8),
    { ...dischargeCoefficient(0.58), mistakenFor: notchCoefficientSlips },
  ],
  flow: (values, { gravity }) =>
    values.coefficient * (8 / 15) * Math.sqrt(2 * gravity) * notchSlope(values) * values.head ** 2.5,
  unknowns: {
    flow: byForwardFormula,
    // Flow goes as tan(θ/2), which is 1 at 90°.
    angle: () => ({ inverse: (target, flowAt) => (2 * Math.atan(target / flowAt(90))) / DEGREE }),
    head: byPowerLaw(2.5),
  },
  notes: [note('weir-range', ['low-head', 'notch-angle'])],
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
  flow: (values, constants) => crestFlow(constants.cipolletti, values.length, values.head),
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
  ...weir(rectangle, 0),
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
      'The weir coefficient for the units on screen. Its unit depends on the exponent, taken as 1.5 until you enter one. It keeps the number that you typed, in the system that you typed it in.',
      {
        ...crestCoefficientSlips,
        exponentOf: (values) => (rangeProblem(exponent, values.exponent) ? CREST_EXPONENT : values.exponent),
      },
    ),
    exponent,
  ],
  flow: (values) => crestFlow(values.coefficient, values.length, values.head, values.exponent),
  unknowns: { flow: byForwardFormula, length: byPowerLaw(1), head: (values) => ({ power: values.exponent }) },
  outputs: [],
  measure: () => ({}),
  notes: [note('weir-range', ['low-head'])],
  formulas: ['Q = C·L·H^e'],
  assumptions: ['The shape of the opening is not known, so no area or velocity is given.', FREE_FALL],
  references: [waterMeasurementManual('weirs, chapter 7')],
  icon: { wall: 'M2 27h7v-7q0-4 5-4q6 0 9 11h7', water: 'M2 10h11q11 0 15 17h-5q-3-11-9-11q-5 0-5 4v7H2z' },
};
