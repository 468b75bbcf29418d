import { measureSection } from './quantities/outputs.js';
import { exceeds, findRoot } from './solving/rootFinder.js';

function conveyance({ area, wettedPerimeter }) {
  const radius = area / wettedPerimeter;
  return area === 0 ? 0 : area * Math.cbrt(radius * radius);
}

/** HEC-22 eq. 6.5. */
export const manningFlow = (wetted, { n, slope }, constants) =>
  (constants.manning / n) * conveyance(wetted) * Math.sqrt(slope);

/** The flow that would be critical in this wetted shape, so Fr is Q over it: HEC-22 eq. 6.4. */
const criticalFlow = ({ area, topWidth }, { gravity }) => area * Math.sqrt((gravity * area) / topWidth);

function criticalDepthOf(section, depth, flow, constants) {
  const { highestSurface = Infinity } = section;
  const criticalFlowAt = (trial) => criticalFlow(section.at(trial), constants);
  // Critical flow grows faster than depth, so the root lies between any depth and that depth times its Froude number.
  const near = Math.min(depth, 0.9 * highestSurface);
  const atNear = criticalFlowAt(near);
  const far = Math.min((near * flow) / atNear, highestSurface);
  const atFar = criticalFlowAt(far);
  if (far < near) return findRoot(criticalFlowAt, flow, far, near, atFar, atNear);
  return exceeds(flow, atFar) ? undefined : findRoot(criticalFlowAt, flow, near, far, atNear, atFar);
}

/** Every output of uniform flow in an open or a closed section. */
export function measureUniformFlow(section, values, constants) {
  const { flow, depth, slope } = values;
  const { crown } = section;
  const wetted = section.at(depth);
  const outputs = measureSection(wetted, flow);
  outputs.velocityHead = (outputs.velocity * outputs.velocity) / (2 * constants.gravity);
  outputs.specificEnergy = depth + outputs.velocityHead;
  outputs.shear = constants.unitWeight * outputs.hydraulicRadius * slope;
  if (wetted.topWidth > 0) outputs.froude = flow / criticalFlow(wetted, constants);

  const criticalDepth = criticalDepthOf(section, depth, flow, constants);
  if (criticalDepth > 0) {
    outputs.criticalDepth = criticalDepth;
    if (!crown || criticalDepth <= section.peakDepth()) {
      const flowOverNormal = flow / manningFlow(section.at(criticalDepth), values, constants);
      outputs.criticalSlope = slope * flowOverNormal * flowOverNormal;
    }
  }

  if (crown) {
    outputs.depthRatio = wetted.topWidth > 0 ? depth / crown : 1;
    outputs.fullFlow = manningFlow(section.at(crown), values, constants);
    outputs.flowRatio = flow / outputs.fullFlow;
  } else {
    outputs.maxShear = constants.unitWeight * depth * slope;
  }
  return outputs;
}

/** Above its full flow a pipe carries the same flow at two depths, one each side of the peak. */
export function otherDepthOf(section, depth) {
  const conveyanceAt = (trial) => conveyance(section.at(trial));
  const peak = section.peakDepth();
  return depth <= peak
    ? findRoot(conveyanceAt, conveyanceAt(depth), peak, section.crown)
    : findRoot(conveyanceAt, conveyanceAt(depth), section.crown / 2, peak);
}
