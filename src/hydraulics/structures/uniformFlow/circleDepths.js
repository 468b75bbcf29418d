// Every circle is the same shape, so its depths are searched for in one of unit diameter, and scaled.
import { inverseOf } from '../../numerics/inverseOf.js';
import { circle } from '../../sections/conduit.js';
import { conveyance, criticalFlow } from './manning.js';

const UNIT = circle(1);
const PEAK = UNIT.peakDepth();
const PEAK_CONVEYANCE = conveyance(UNIT.at(PEAK));
const UNIT_GRAVITY = { gravity: 1 };

const shareOfPeakAt = (fill) => conveyance(UNIT.at(fill)) / PEAK_CONVEYANCE;

const fillAtShareOfPeak = inverseOf(shareOfPeakAt, PEAK);
const airAtShareOfPeak = inverseOf((air) => shareOfPeakAt(1 - air), 1 - PEAK);
const fillAtCriticalFlow = inverseOf((fill) => criticalFlow(UNIT.at(fill), UNIT_GRAVITY), 1 - 1e-12);

/** The Method for its normal depth. */
export function normalDepthInCircle({ diameter }) {
  const highest = PEAK * diameter;
  const inverse = (flow, flowAt) => diameter * fillAtShareOfPeak(flow / flowAt(highest));
  return { inverse, highest, limitKey: 'diameter' };
}

/** Critical flow goes as √g·D^2.5. */
export const criticalDepthInCircle = ({ crown: diameter }, depth, flow, { gravity }) =>
  diameter * Math.min(fillAtCriticalFlow(flow / (diameter * diameter * Math.sqrt(gravity * diameter))), 1);

export function otherDepthInCircle({ diameter, depth }) {
  const share = shareOfPeakAt(depth / diameter);
  return diameter * (depth <= PEAK * diameter ? 1 - airAtShareOfPeak(share) : fillAtShareOfPeak(share));
}
