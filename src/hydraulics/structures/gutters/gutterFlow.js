import { exceeds } from '../../numerics/rootFinder.js';
import { gutter } from '../../sections/gutter.js';

export const isOverCrown = ({ spread, crown }) => exceeds(spread, crown);

/** HEC-22 eq. 5.2, for a triangle of water against a curb. */
const triangleFlow = (crossSlope, spread, { n, roadSlope }, constants) =>
  (constants.gutter / n) * (crossSlope * spread) ** (5 / 3) * spread * Math.sqrt(roadSlope);

/** The part of it within `width` of the deep side: the whole, less the smaller triangle that lies beyond. */
function flowWithin(width, crossSlope, spread, values, constants) {
  const whole = triangleFlow(crossSlope, spread, values, constants);
  return width < spread ? whole * -Math.expm1((8 / 3) * Math.log1p(-width / spread)) : whole;
}

export const uniformGutterFlow = (values, constants) =>
  flowWithin(values.crown, values.crossSlope, values.spread, values, constants);

/** HEC-22 eqs. 5.6 to 5.8 in an equal form that holds at T = W and below, where Qs/(1 − Eo) is 0/0. */
export function splitFlow(values, constants) {
  const { crossSlope, gutterSlope, spread, crown } = values;
  const { pan, pavement, edgeDepth } = gutter(values).across(spread);
  return {
    overPan: flowWithin(pan, gutterSlope, pan + edgeDepth / gutterSlope, values, constants),
    overPavement: flowWithin(crown - pan, crossSlope, pavement, values, constants),
  };
}
