const output = (key, label, symbol, dimension, help, more) => ({
  key,
  label,
  shortLabel: label,
  symbol,
  dimension,
  help,
  ...more,
});

const highlight = { isHighlight: true };

/** Everything that a structure may give beside its unknown, in the order shown. */
const OUTPUTS = [
  output('depthRatio', 'Percent full', '', 'percent', 'Depth as a share of the pipe’s height.', highlight),
  output(
    'fullFlow',
    'Full-flow capacity',
    'Qf',
    'flow',
    'What the pipe carries flowing just full.',
    highlight,
  ),
  output(
    'standardDiameter',
    'Next standard size',
    '',
    'pipeSize',
    'The smallest standard pipe that is at least the solved diameter, from the list of the units in use at Calc.',
    highlight,
  ),
  output('velocity', 'Velocity', 'V', 'velocity', 'The mean velocity, Q/A.'),
  output('depth', 'Depth', 'y', 'length', 'The depth of water at its deepest point.'),
  output('area', 'Flow area', 'A', 'area', 'The area of the water’s cross-section.'),
  output(
    'wettedPerimeter',
    'Wetted perimeter',
    'P',
    'length',
    'The length of boundary that the water touches.',
  ),
  output('hydraulicRadius', 'Hydraulic radius', 'R', 'length', 'Flow area over wetted perimeter, A/P.'),
  output('topWidth', 'Top width', 'T', 'length', 'The width across the top of the water.'),
  output(
    'froude',
    'Froude number',
    'Fr',
    'dimensionless',
    'Below 1 the flow is subcritical, and above 1 supercritical. A full pipe has none.',
  ),
  output(
    'criticalDepth',
    'Critical depth',
    'yc',
    'length',
    'The depth at which this flow has a Froude number of 1.',
  ),
  output(
    'frontalRatio',
    'Share in the gutter',
    'Eo',
    'dimensionless',
    'The part of the flow that runs over the pan.',
  ),
];

/** The outputs with these keys, in the order shown. `changes` rewords some for one structure. */
export const outputsNamed = (keys, changes = {}) =>
  OUTPUTS.filter(({ key }) => keys.includes(key)).map((entry) => ({ ...entry, ...changes[entry.key] }));

export const SECTION_OUTPUTS = ['velocity', 'area', 'wettedPerimeter', 'hydraulicRadius', 'topWidth'];

/** Adds what follows from a wetted shape and its flow. */
export function withFlow(wetted, flow) {
  wetted.hydraulicRadius = wetted.area / wetted.wettedPerimeter;
  wetted.velocity = flow / wetted.area;
  return wetted;
}
