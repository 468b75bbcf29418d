import { exceeds } from '../../numerics/rootFinder.js';
import { measureSection, SECTION_OUTPUTS } from '../../quantities/outputs.js';
import { length, MAX_LENGTH } from '../../quantities/variables.js';
import { byForwardFormula, byPowerLaw } from '../definition.js';
import { note } from '../notes.js';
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

export function inWall(shape) {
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
