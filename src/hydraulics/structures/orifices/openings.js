// How an orifice is set: in a wall, lying level, or under tailwater. Each takes a shape:
//   { sizes, sizeKey, sizePower, sectionOf, wholeOf, centroidDepth, formulas: { whole, wetted }, planKey }
// where `sizeKey` is the size that may be the unknown, which in a wall is the opening's height.
import { note } from '../notes.js';
import { measureSection, outputsNamed, SECTION_OUTPUTS } from '../../quantities/outputs.js';
import { dischargeCoefficient, flow, length, MAX_LENGTH, usually } from '../../quantities/variables.js';
import { trapezoid } from '../../sections/trapezoid.js';
import { byForwardFormula, byPowerLaw, bySearch } from '../definition.js';
import { exceeds } from '../../numerics/rootFinder.js';

const DRAWN_TAILWATER = 1.3;
const DRAWN_RISER = 0.8;

export const ORIFICE_FORMULA = 'Q = Cd·A·√(2·g·H)';
const MEANS = 'R = A/P;  V = Q/A';
export const SLOW_APPROACH = 'Steady flow, with a slow approach and one Cd at every head.';

/** HEC-22 eq. 10.23. */
export const orificeFlow = ({ coefficient }, area, head, { gravity }) =>
  coefficient * area * Math.sqrt(2 * gravity * head);

export const orificeVariables = (sizes, headLabel, headHelp, more) => [
  usually(flow, 1e-4, 6),
  ...sizes,
  length('head', headLabel, 'H', headHelp, { shortLabel: 'Head', usual: [0.03, 6.2], ...more }),
  dischargeCoefficient(0.6),
];

export const openingOutputs = (keys) =>
  outputsNamed(keys, {
    depth: {
      label: 'Depth above invert',
      shortLabel: 'Above invert',
      help: 'The height of the water surface above the bottom of the opening.',
    },
    area: { help: 'The area of the opening, or of its wetted part.' },
    wettedPerimeter: { help: 'The length of the opening’s edge that the water touches.' },
    topWidth: { help: 'The width of a rectangular opening, or of the water in a part-full round one.' },
    velocity: { help: 'The mean velocity over that area, Q/A. The contracted jet is faster.' },
  });

/** The unknowns that follow the head: any other size, and Cd. */
const furtherUnknowns = ({ sizes, sizeKey }, bySize, coefficient = byPowerLaw(1)) => ({
  ...Object.fromEntries(sizes.filter(({ key }) => key !== sizeKey).map(({ key }) => [key, bySize])),
  coefficient,
});

function faceOutline({ sectionOf, sizeKey }, values, level, more) {
  const height = values[sizeKey];
  return {
    section: sectionOf(values),
    height,
    depth: Math.min(more.poolLevel, height),
    isClosed: true,
    dimensions: {
      left: level,
      right: [sizeKey, 0, height],
      bottom: values.width && ['width', 0, values.width],
    },
    ...more,
  };
}

function inWall(shape) {
  const { sizeKey, sectionOf, wholeOf, centroidDepth } = shape;
  const { symbol } = shape.sizes.find(({ key }) => key === sizeKey);
  // A shallow flow would lose its digits on the way through the head, so a depth that is at hand comes first.
  const depthOf = (values) => values.depth ?? values.head + values[sizeKey] / 2;
  const isCovered = (values) => !exceeds(values[sizeKey], depthOf(values));

  const depthAboveInvert = length(
    'depth',
    'Depth above invert',
    'd',
    'From the water surface down to the bottom of the opening, in place of the head. It holds when the opening’s size changes.',
    {
      shortLabel: 'Depth',
      standsFor: 'head',
      resolve: (values) => values.depth - values[sizeKey] / 2,
      relation: `H = d − ${symbol}/2`,
      keyUnit: 'base',
      keyWords: 'above invert',
      usual: [0.03, 6.2],
    },
  );

  return {
    label: 'In a wall',
    qualifier: 'In a wall',
    variables: orificeVariables(
      shape.sizes,
      'Head to centre',
      'From the water surface down to the centre of the opening. It is negative when the water stands below the centre.',
      { min: -MAX_LENGTH / 2 },
    ),
    standIns: [depthAboveInvert],
    rules: [
      {
        code: 'below-invert',
        keys: ['head'],
        isBroken: (values) => values.head + values[sizeKey] / 2 <= 0,
        sentence: (quote) =>
          `The water must be above the invert: below the centre by less than half ${quote(sizeKey, 'most')}.`,
      },
    ],
    flow(values, constants) {
      const depth = Math.max(depthOf(values), 0);
      const height = values[sizeKey];
      const wetted = sectionOf(values).at(Math.min(depth, height));
      const head = depth < height ? centroidDepth(wetted, depth, height) : depth - height / 2;
      return orificeFlow(values, wetted.area, head, constants);
    },
    unknowns: {
      flow: byForwardFormula,
      [sizeKey]: ({ depth, head }) =>
        depth
          ? shape.sizeAtDepth(depth)
          : { origin: Math.max(-2 * head, 0), limitWords: 'the water barely above the invert' },
      head: () => ({ vary: 'depth', finish: (values) => (values.head = depthAboveInvert.resolve(values)) }),
      ...furtherUnknowns(shape, byPowerLaw(1)),
    },
    outputs: openingOutputs([...SECTION_OUTPUTS, 'depth']),
    measure(values) {
      const depth = depthOf(values);
      const outputs = measureSection(
        isCovered(values) ? wholeOf(values) : sectionOf(values).at(depth),
        values.flow,
      );
      outputs.depth = depth;
      return outputs;
    },
    notes: [note('part-full-orifice', isCovered)],
    rating: { levelKey: 'depth' },
    formulas: [
      {
        when: 'Covered',
        applies: ({ values }) => isCovered(values),
        lines: [ORIFICE_FORMULA, shape.formulas.whole],
      },
      {
        when: 'Part full',
        applies: ({ values }) => !isCovered(values),
        lines: [
          'Q = Cd·A·√(2·g·Hc), where Hc is the head over the wetted part’s centroid',
          ...shape.formulas.wetted,
        ],
      },
      `d = H + ${symbol}/2;  ${MEANS}`,
    ],
    assumptions: [
      'An upright opening that discharges freely, with no tailwater above its invert.',
      'Until it is covered, the formula is applied to the wetted part.',
      SLOW_APPROACH,
    ],
    outline(values) {
      const poolLevel = depthOf(values);
      const level = isCovered(values) ? ['head', values[sizeKey] / 2, poolLevel] : ['depth', 0, poolLevel];
      return faceOutline(shape, values, level, { poolLevel });
    },
  };
}

const runningFull = ({ wholeOf }) => ({
  outputs: openingOutputs(SECTION_OUTPUTS),
  measure: (values) => measureSection(wholeOf(values), values.flow),
  rating: { levelKey: 'head' },
});

function horizontal(shape) {
  const { sizeKey, planKey, wholeOf } = shape;
  const asOrifice = (values, constants) => orificeFlow(values, wholeOf(values).area, values.head, constants);
  const asWeir = (values, { weir }) =>
    weir * wholeOf(values).wettedPerimeter * values.head * Math.sqrt(values.head);
  const rimControls = (values, constants) => asWeir(values, constants) < asOrifice(values, constants);

  /** Past the Cd at which the rim takes over, a greater one passes no more. */
  function coefficientBelowRim(values, constants) {
    const atRim = asWeir(values, constants) / asOrifice({ ...values, coefficient: 1 }, constants);
    const narrowed = atRim < 1 && { highest: atRim, limitWords: 'the rim acting as a weir, whatever the Cd' };
    return { power: 1, flow: asOrifice, ...narrowed };
  }

  return {
    ...runningFull(shape),
    label: 'Horizontal',
    qualifier: 'Horizontal (riser top)',
    variables: orificeVariables(
      shape.sizes.map((size) => usually(size, 0.1, 2.2)),
      'Head over rim',
      'From the water surface down to the rim of the opening.',
    ),
    flow: (values, constants) => Math.min(asOrifice(values, constants), asWeir(values, constants)),
    unknowns: {
      flow: byForwardFormula,
      [sizeKey]: bySearch,
      head: bySearch,
      ...furtherUnknowns(shape, bySearch, coefficientBelowRim),
    },
    notes: [note('weir-controls', rimControls)],
    formulas: [
      {
        when: 'The rim passes less, as a weir',
        applies: ({ values, constants }) => rimControls(values, constants),
        lines: ['Q = Cw·P·H^1.5'],
      },
      {
        when: 'The opening passes less, as an orifice',
        applies: ({ values, constants }) => !rimControls(values, constants),
        lines: [ORIFICE_FORMULA],
      },
      shape.formulas.whole,
      MEANS,
    ],
    constants: ['gravity', 'weir'],
    assumptions: [
      'A level opening, such as the top of a riser, that takes water all round its rim, with no grate or trash rack.',
      'The riser and its barrel carry the flow away: check the barrel too.',
      SLOW_APPROACH,
    ],
    outline(values) {
      const across = values[planKey];
      const rim = Math.max(across * DRAWN_RISER, values.head / 2);
      return {
        section: trapezoid(across, 0, 0),
        height: rim,
        depth: rim,
        poolLevel: rim + values.head,
        remark: 'Side view, with a nominal riser height',
        dimensions: { left: ['head', rim, rim + values.head], bottom: [planKey, 0, across] },
      };
    },
  };
}

const submerged = (shape) => ({
  ...runningFull(shape),
  label: 'Submerged',
  qualifier: 'Submerged',
  variables: orificeVariables(
    shape.sizes,
    'Head difference',
    'The difference between the water levels on the two sides of the opening.',
  ),
  flow: (values, constants) => orificeFlow(values, shape.wholeOf(values).area, values.head, constants),
  unknowns: {
    flow: byForwardFormula,
    [shape.sizeKey]: byPowerLaw(shape.sizePower),
    head: byPowerLaw(1 / 2),
    ...furtherUnknowns(shape, byPowerLaw(1)),
  },
  formulas: [ORIFICE_FORMULA, shape.formulas.whole, MEANS],
  assumptions: ['Tailwater covers the whole opening.', SLOW_APPROACH],
  outline(values) {
    const tailLevel = values[shape.sizeKey] * DRAWN_TAILWATER;
    const poolLevel = tailLevel + values.head;
    const remark = 'The darker water is the tailwater, at a nominal level';
    return faceOutline(shape, values, ['head', tailLevel, poolLevel], { poolLevel, tailLevel, remark });
  },
});

export const openingChoice = (shape) => ({
  key: 'opening',
  label: 'Opening',
  help: 'How the opening is set: upright in a wall and discharging freely, lying level like the top of a riser, or covered by tailwater.',
  options: { wall: inWall(shape), horizontal: horizontal(shape), submerged: submerged(shape) },
});
