import { CONSTANTS_IN_SI } from '../../quantities/constants.js';
import { FOOT } from '../../quantities/units.js';
import {
  angle,
  dischargeCoefficient,
  flow,
  misplacedPoint,
  number,
  rangeProblem,
  usually,
  weirCoefficient,
} from '../../quantities/variables.js';
import { trapezoid } from '../../sections/trapezoid.js';
import { byForwardFormula, byPowerLaw } from '../definition.js';
import { note } from '../notes.js';
import { waterMeasurementManual } from '../references.js';
import {
  CREST_EXPONENT,
  crestCoefficientSlips,
  crestFlow,
  crestVariables,
  headAbove,
  headBy,
  levelCrest,
  SHARP_CREST,
  SLOW_APPROACH,
  weir,
} from './crests.js';
import { thinPlateDrowning } from './tailwater.js';

const CIPOLLETTI_SIDE_SLOPE = 1 / 4;
const NOTCH_EXPONENT = 2.5;
const NOTCH_CD = 0.58;
const DEGREE = Math.PI / 180;

const notchSlope = (values) => Math.tan((values.angle * DEGREE) / 2);

const notchFlow = (values, { gravity }) =>
  values.coefficient * (8 / 15) * Math.sqrt(2 * gravity) * notchSlope(values) * values.head ** NOTCH_EXPONENT;

/** Tables fold more or less of the formula into their coefficient, in feet or in metres. The likeliest comes first. */
function notchCoefficientSlips(typed, values) {
  const asWhole = (notchAngle, formula) =>
    [typed * Math.sqrt(FOOT), typed].map((whole) => ({
      value: whole / notchFlow({ coefficient: 1, angle: notchAngle, head: 1 }, CONSTANTS_IN_SI.US),
      reason: `looks like the C of ${formula}`,
    }));
  const distance = ({ value }) => Math.abs(value - NOTCH_CD);
  return [
    ...asWhole(values.angle || 90, 'Q = C·H^2.5'),
    ...asWhole(90, 'Q = C·tan(θ/2)·H^2.5'),
    { value: typed * (15 / 8), reason: 'looks like HEC-22’s, which takes in the 8/15' },
    ...misplacedPoint(typed),
  ].sort((a, b) => distance(a) - distance(b));
}

export const weirVNotch = {
  ...weir({
    notchOf: (values) => trapezoid(0, notchSlope(values), notchSlope(values)),
    freeFlow: notchFlow,
    drowning: thinPlateDrowning(() => NOTCH_EXPONENT, NOTCH_EXPONENT),
    formulas: [
      'Q = Cd·(8/15)·√(2·g)·tan(θ/2)·H^2.5',
      'T = 2·H·tan(θ/2);  A = T·H/2;  P = 2·H/cos(θ/2)',
      'R = A/P;  V = Q/A',
    ],
    references: [waterMeasurementManual('V-notch weirs, section 7.7')],
  }),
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
    { ...usually(dischargeCoefficient(NOTCH_CD), 0.5, 0.75), mistakenFor: notchCoefficientSlips },
  ],
  unknowns: {
    flow: byForwardFormula,
    // Flow goes as tan(θ/2), which is 1 at 90°.
    angle: () => ({ inverse: (target, flowAt) => (2 * Math.atan(target / flowAt(90))) / DEGREE }),
    head: headBy(() => NOTCH_EXPONENT),
    coefficient: byPowerLaw(1),
  },
  notes: [note('weir-range', ['low-head', 'notch-angle'])],
  constants: ['gravity'],
  assumptions: [
    'The notch is fully contracted: well clear of the channel’s bed and sides.',
    SHARP_CREST,
    SLOW_APPROACH,
  ],
  sketch: { angle: 90, head: 0.6 },
  icon: { wall: 'M2 7h4l10 14L26 7h4v20H2z', water: 'M9 11l7 10l7-10z' },
};

export const weirCipolletti = {
  ...weir({
    notchOf: (values) => trapezoid(values.length, CIPOLLETTI_SIDE_SLOPE, CIPOLLETTI_SIDE_SLOPE),
    freeFlow: (values, constants) => crestFlow(constants.cipolletti, values.length, values.head),
    formulas: ['Q = C·L·H^1.5', 'A = (L + H/4)·H;  P = L + H·√17/2;  T = L + H/2', 'R = A/P;  V = Q/A'],
    references: [waterMeasurementManual('Cipolletti weirs, section 7.12')],
  }),
  type: 'weirCipolletti',
  name: 'Cipolletti weir',
  subtype: 'Cipolletti',
  variables: crestVariables,
  constants: ['cipolletti'],
  assumptions: [
    'The notch is fully contracted, with sides of 1 horizontal to 4 vertical.',
    SHARP_CREST,
    SLOW_APPROACH,
  ],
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

const generic = weir({
  notchOf: levelCrest,
  contractions: 0,
  isNominal: true,
  freeFlow: (values) => values.coefficient * values.length * values.head ** values.exponent,
  drowning: thinPlateDrowning((values) => values.exponent, 'e'),
  formulas: ['Q = C·L·H^e'],
  references: [waterMeasurementManual('weirs, chapter 7')],
});

export const weirGeneric = {
  ...generic,
  type: 'weirGeneric',
  name: 'Generic weir',
  subtype: 'Generic',
  variables: [
    ...crestVariables,
    weirCoefficient(
      'coefficient',
      'Coefficient',
      'C',
      'The weir coefficient for the units on screen. Its unit depends on the exponent, taken as 1.5 until you enter one. It keeps the number that you typed, in the system that you typed it in.',
      {
        ...crestCoefficientSlips(0.29),
        exponentOf: (values) => (rangeProblem(exponent, values.exponent) ? CREST_EXPONENT : values.exponent),
      },
    ),
    exponent,
  ],
  unknowns: { ...generic.unknowns, head: headBy((values) => values.exponent), coefficient: byPowerLaw(1) },
  notes: [note('weir-range', ['low-head'])],
  assumptions: ['The shape of the opening is not known, so no area or velocity is given.', SLOW_APPROACH],
  icon: { wall: 'M2 27h7v-7q0-4 5-4q6 0 9 11h7', water: 'M2 10h11q11 0 15 17h-5q-3-11-9-11q-5 0-5 4v7H2z' },
};
