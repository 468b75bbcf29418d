// What the weirs have in common.
import { CONSTANTS_IN_SI } from '../../quantities/constants.js';
import { measureSection, outputsNamed, SECTION_OUTPUTS } from '../../quantities/outputs.js';
import { FOOT } from '../../quantities/units.js';
import { flow, length, misplacedPoint, usually } from '../../quantities/variables.js';
import { trapezoid } from '../../sections/trapezoid.js';
import { byForwardFormula, byPowerLaw } from '../definition.js';
import { note } from '../notes.js';
import { tailwater, tailwaterUnderHead, thinPlateDrowning } from './tailwater.js';

export const CREST_EXPONENT = 1.5;
const DRAWN_NOTCH = 1.3;

export const crestFlow = (coefficient, crest, head) => coefficient * crest * head * Math.sqrt(head);

export const headAbove = (datum, mostUsual) =>
  length(
    'head',
    'Head',
    'H',
    `The height of the upstream water surface above the ${datum}, read at least four heads upstream, clear of the drawdown.`,
    { usual: [0.015, mostUsual] },
  );

export const crestVariables = [
  usually(flow, 3e-4, 60),
  length('length', 'Crest length', 'L', 'The length of the crest, across the flow.', {
    shortLabel: 'Length',
    usual: [0.14, 100],
  }),
  headAbove('crest', 1.6),
];

const ROOT_2G = Math.sqrt(2 * CONSTANTS_IN_SI.US.gravity);

/**
 * Manuals print a level crest's coefficient in US units, in SI, as a Cd, or, as HEC-22 does, with no unit and to be
 * multiplied by √(2g). That last kind runs from `leastUnitless` to 0.5.
 */
export const crestCoefficientSlips = (leastUnitless) => ({
  usual: [1.25, 2.3],
  mistakenFor(typed, { exponent = CREST_EXPONENT }, unit) {
    if (exponent !== CREST_EXPONENT) return [];
    const unitless =
      typed > 0.5
        ? { value: typed * (2 / 3) * ROOT_2G, reason: 'looks like a Cd' }
        : { value: typed * ROOT_2G, reason: 'looks like HEC-22’s, which is multiplied by √(2g)' };
    return [
      { value: typed * Math.sqrt(FOOT), reason: 'looks like a US value' },
      { value: typed, reason: 'looks like an SI value' },
      ...(typed >= leastUnitless ? [unitless] : []),
      ...misplacedPoint(typed * unit.size),
    ];
  },
});

export const SLOW_APPROACH =
  'Steady flow with a slow approach. With no tailwater given, it falls free of the crest.';
export const SHARP_CREST = 'A sharp, thin-plate crest with air under the falling sheet.';

const ABOVE_TAILWATER = 'the head barely above the tailwater';

/** `powerOf(values)` gives the power of head that the free flow goes as, if there is one. */
export const headBy = (powerOf) => (values) =>
  values.tailwater ? { origin: values.tailwater, limitWords: ABOVE_TAILWATER } : { power: powerOf(values) };

function outlineOf(section, contractions, values) {
  const { head, length: crest, angle, sideSlope } = values;
  const height = head * DRAWN_NOTCH;
  const crestMeasure = ['breadth', 'crestHeight'].find((key) => values[key]);
  return {
    section,
    height,
    depth: head,
    tailLevel: values.tailwater,
    contractions,
    dimensions: {
      left: ['head', 0, head],
      right: values.tailwater && ['tailwater', 0, values.tailwater],
      [sideSlope ? 'bottom' : 'top']: crest && ['length', 0, crest],
    },
    callouts: [
      angle && ['angle', [0, height], 'above'],
      sideSlope && ['sideSlope', [crest + sideSlope * height, height], 'above'],
    ],
    namedInCaption: crestMeasure,
  };
}

/**
 * `freeFlow(values, constants)` is its flow with no tailwater, and `formulas` start with that. `contractions` counts the
 * ends of the notch that the plate stands beside.
 */
export function weir({
  notchOf,
  contractions = 2,
  isNominal,
  freeFlow,
  drowning = thinPlateDrowning(() => CREST_EXPONENT, CREST_EXPONENT),
  formulas: [flowFormulas, ...geometry],
  references,
}) {
  const drowned = {
    when: 'Tailwater given',
    applies: ({ values }) => values.tailwater !== undefined,
    lines: [drowning.formula],
  };
  return {
    isNominal,
    details: [tailwater],
    rules: [tailwaterUnderHead],
    flow: (values, constants) =>
      freeFlow(values, constants) * (values.tailwater ? drowning.factor(values) : 1),
    unknowns: { flow: byForwardFormula, length: byPowerLaw(1), head: headBy(() => CREST_EXPONENT) },
    outputs: outputsNamed([...(isNominal ? [] : SECTION_OUTPUTS), 'drownedFactor'], {
      area: { help: 'The area of the notch up to the head.' },
      velocity: { help: 'The mean velocity over that area, Q/A.' },
    }),
    measure(values) {
      const outputs = isNominal ? {} : measureSection(notchOf(values).at(values.head), values.flow);
      if (values.tailwater !== undefined) outputs.drownedFactor = drowning.factor(values);
      return outputs;
    },
    notes: [note('weir-range', ['low-head', 'short-crest', 'low-crest'])],
    rating: { levelKey: 'head', fromKey: 'tailwater' },
    formulas: [...[flowFormulas].flat(), drowned, ...geometry],
    references: [...references, drowning.reference],
    sketch: { length: 1.8, head: 0.6 },
    outline: (values) => outlineOf(notchOf(values), contractions, values),
  };
}

export const levelCrest = ({ length: crest, sideSlope = 0 }) => trapezoid(crest, sideSlope, sideSlope);
