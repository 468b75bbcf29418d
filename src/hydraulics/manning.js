import { bisect, exceeds } from './bisection.js';
import { withFlow } from './outputs.js';

// Wider than any variable's range, since critical depth is an output and may lie outside it.
const DEPTH_SEARCH = { low: 1e-30, high: 1e30 };

const conveyance = ({ area, wettedPerimeter }) =>
  area === 0 ? 0 : area * Math.cbrt((area / wettedPerimeter) ** 2);

/** HEC-22 eq. 6.5. */
export const manningFlow = (wetted, { n, slope }, constants) =>
  (constants.manning / n) * conveyance(wetted) * Math.sqrt(slope);

/** The flow that would be critical in this wetted shape, so Fr is Q over it: HEC-22 eq. 6.4. */
const criticalFlow = ({ area, topWidth }, { gravity }) => area * Math.sqrt((gravity * area) / topWidth);

export function measureChannel(section, depth, { flow }, constants) {
  const measured = withFlow(section.at(depth), flow);
  const criticalFlowAt = (trial) => criticalFlow(section.at(trial), constants);
  if (measured.topWidth > 0) measured.froude = flow / criticalFlow(measured, constants);
  if (flow > criticalFlowAt(DEPTH_SEARCH.low)) {
    measured.criticalDepth = bisect(
      criticalFlowAt,
      flow,
      DEPTH_SEARCH.low,
      section.crown ?? DEPTH_SEARCH.high,
    );
  }
  return measured;
}

export function measurePipe(section, depth, values, constants) {
  // Within rounding of the crown the pipe is full, and must not report a sliver of free surface.
  const filled = depth > section.crown * (1 - 1e-14) ? section.crown : depth;
  const measured = measureChannel(section, filled, values, constants);
  measured.depthRatio = filled / section.crown;
  measured.fullFlow = manningFlow(section.at(section.crown), values, constants);
  return measured;
}

/** Above its full flow a pipe carries the same flow at two depths, one each side of the peak. */
export const twoDepths =
  (sectionOf) =>
  (values, { fullFlow, depthRatio }) => {
    if (!exceeds(values.flow, fullFlow)) return undefined;
    const section = sectionOf(values);
    const { crown } = section;
    const peak = section.peakDepth();
    const conveyanceAt = (depth) => conveyance(section.at(depth));
    const flowRatio = values.flow / fullFlow;
    const target = flowRatio * conveyanceAt(crown);
    const otherDepth =
      depthRatio * crown <= peak
        ? bisect((depth) => -conveyanceAt(depth), -target, peak, crown)
        : bisect(conveyanceAt, target, crown / 2, peak);
    return Number.isFinite(flowRatio * otherDepth) && { code: 'two-depths', flowRatio, otherDepth };
  };
