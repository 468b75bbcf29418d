// Velocity as a stand-in for the flow or for the depth.
import { BRACKET_FLOOR, exceeds, findRoot } from '../../numerics/rootFinder.js';
import { MAX_LENGTH, speed } from '../../quantities/variables.js';

const velocity = speed(
  'velocity',
  'Velocity',
  'V',
  'When slope or n is the unknown, the mean velocity may be given in place of the flow or of the depth.',
  { onlyFor: ['slope', 'n'], relation: 'Q = V·A', keyUnit: 'base' },
);

const radiusOf = ({ area, wettedPerimeter }) => area / wettedPerimeter;

/** `topKey` names the input, if any, that the water cannot rise above. */
export function velocityStandIns(sectionOf, topKey) {
  const topOf = (values) => values[topKey] ?? MAX_LENGTH;
  const leastDepthOf = (values) => topOf(values) * BRACKET_FLOOR ** 3;
  const flowAt = (values, depth) => values.velocity * sectionOf(values).at(depth).area;

  function depthFor(values) {
    const top = topOf(values);
    if (!exceeds(flowAt(values, top), values.flow)) return top;
    return findRoot((depth) => flowAt(values, depth), values.flow, leastDepthOf(values), top);
  }

  /**
   * A refusal's limit is the flow at this depth, but here another flow has another depth. Velocity goes as R^(2/3), so
   * the true limit is at the nearest depth with the hydraulic radius that this velocity needs.
   */
  function atThisVelocity({ limit, bound }, values) {
    const { depth, flow } = values;
    const section = sectionOf(values);
    const radiusAt = (trial) => radiusOf(section.at(trial));
    const radius = radiusAt(depth) * (flow / limit) ** 1.5;
    const fastest = section.fastestDepth?.() ?? topOf(values);
    const [from, to] = flow > limit && depth > fastest ? [fastest, depth] : [leastDepthOf(values), fastest];
    const nearest = findRoot(radiusAt, radius, from, to);
    if (Number.isNaN(nearest)) return { limitSide: 'neither', bound };
    return { limitSide: nearest > depth ? 'least' : 'most', limit: flowAt(values, nearest), bound };
  }

  function findUnknownWith(values, findUnknown) {
    const most = flowAt(values, topOf(values));
    const overflows = exceeds(values.flow, most);
    if (overflows) values.flow = most;
    const refusal = findUnknown();
    if (refusal) {
      if (overflows) refusal.bound.needed = undefined;
      return atThisVelocity(refusal, values);
    }
    const bound = { key: 'depth', value: topOf(values), limitKey: values[topKey] && topKey };
    return overflows ? { limitSide: 'most', limit: most, bound } : undefined;
  }

  return [
    { ...velocity, standsFor: 'flow', resolve: (values) => flowAt(values, values.depth) },
    { ...velocity, standsFor: 'depth', resolve: depthFor, findUnknownWith },
  ];
}
