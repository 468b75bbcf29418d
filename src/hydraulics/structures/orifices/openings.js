// How an orifice is set: in a wall, lying level, or under tailwater. Each takes a shape:
//   { sizes, sizeKey, sizePower, sectionOf, wholeOf, centroidDepth, formulas: { whole, wetted }, planKey }
// where `sizeKey` is the size that may be the unknown, which in a wall is the opening's height.
import { measureSection, SECTION_OUTPUTS } from '../../quantities/outputs.js';
import { usually } from '../../quantities/variables.js';
import { trapezoid } from '../../sections/trapezoid.js';
import { byForwardFormula, byPowerLaw, bySearch } from '../definition.js';
import { note } from '../notes.js';
import { inWall } from './inWall.js';
import {
  faceOutline,
  furtherUnknowns,
  MEANS,
  openingOutputs,
  ORIFICE_FORMULA,
  orificeFlow,
  orificeVariables,
  SLOW_APPROACH,
} from './shared.js';

const DRAWN_TAILWATER = 1.3;
const DRAWN_RISER = 0.8;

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
