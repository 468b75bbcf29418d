const output = (key, label, symbol, dimension, help, shortLabel = label) => ({
  key,
  label,
  shortLabel,
  symbol,
  dimension,
  help,
});

/** Everything that a structure may give beside its variables, in the order shown. */
const OUTPUTS = [
  output('velocity', 'Velocity', 'V', 'velocity', 'The mean velocity, Q/A.'),
  output(
    'froude',
    'Froude number',
    'Fr',
    'dimensionless',
    'Below 1 the flow is subcritical, and above 1 supercritical. A full pipe or box has none.',
  ),
  output('depth', 'Depth', 'd', 'length', 'The depth of water at its deepest point.'),
  output(
    'freeboard',
    'Freeboard',
    'f',
    'length',
    'Given the height of the wall or bank: that, less the depth.',
  ),
  output(
    'depthWithFreeboard',
    'Depth with freeboard',
    '',
    'length',
    'Given a least freeboard and no height: the height that the wall or bank needs.',
    'With freeboard',
  ),
  output('depthRatio', 'Percent full', '', 'share', 'Depth as a share of the inside height.'),
  output(
    'flowRatio',
    'Share of full flow',
    '',
    'share',
    'This flow over the full-flow capacity.',
    'Capacity used',
  ),
  output('fullFlow', 'Full-flow capacity', 'Qf', 'flow', 'What it carries flowing just full.', 'Full flow'),
  output(
    'fullVelocity',
    'Velocity flowing full',
    'Vf',
    'velocity',
    'The full-flow capacity over the whole area.',
    'Velocity full',
  ),
  output(
    'precastFullFlow',
    'Full flow as precast',
    '',
    'flow',
    'Where both axes are within 3% of an ASTM C507 size: the full flow on that size’s tabulated area and hydraulic radius.',
    'Full, as precast',
  ),
  output(
    'frontalRatio',
    'Frontal flow ratio',
    'Eo',
    'dimensionless',
    'The part of the flow that runs over the pan.',
  ),
  output(
    'pavementFlow',
    'Flow beyond the pan',
    'Qs',
    'flow',
    'The flow over the pavement, between the pan and the edge of the water or the crown.',
    'Beyond the pan',
  ),
  output(
    'drownedFactor',
    'Tailwater factor',
    '',
    'dimensionless',
    'Given a tailwater: this flow over the free flow at the same head.',
  ),
  output('area', 'Flow area', 'A', 'area', 'The area of the water’s cross-section.'),
  output('topWidth', 'Top width', 'T', 'length', 'The width across the top of the water.'),
  output('shear', 'Mean shear', 'τ', 'stress', 'The mean drag of the water on the wetted boundary, γ·R·S.'),
  output(
    'maxShear',
    'Greatest shear',
    'τd',
    'stress',
    'The drag where the water is deepest, γ·y·S. A lining’s permissible shear is checked against it.',
  ),
  output(
    'wettedPerimeter',
    'Wetted perimeter',
    'P',
    'length',
    'The length of boundary that the water touches.',
  ),
  output('hydraulicRadius', 'Hydraulic radius', 'R', 'length', 'Flow area over wetted perimeter, A/P.'),
  output(
    'criticalDepth',
    'Critical depth',
    'yc',
    'length',
    'The depth at which this flow has a Froude number of 1. A box has none above its roof.',
  ),
  output(
    'criticalSlope',
    'Critical slope',
    'Sc',
    'slope',
    'The slope at which this flow’s normal depth is critical. There is none when critical depth is above the depth of peak flow.',
  ),
  output('velocityHead', 'Velocity head', 'hv', 'length', 'The energy of motion as a height, V²/2g.'),
  output('specificEnergy', 'Specific energy', 'E', 'length', 'Depth plus velocity head.'),
];

/** The outputs with these keys, in the order shown. `changes` rewords some for one structure. */
export const outputsNamed = (keys, changes = {}) =>
  OUTPUTS.filter(({ key }) => keys.includes(key)).map((entry) => ({ ...entry, ...changes[entry.key] }));

export const SECTION_OUTPUTS = ['velocity', 'area', 'wettedPerimeter', 'hydraulicRadius', 'topWidth'];

/** The outputs that follow from a wetted shape and its flow. */
export const measureSection = ({ area, wettedPerimeter, topWidth }, flow) => ({
  area,
  wettedPerimeter,
  topWidth,
  hydraulicRadius: area / wettedPerimeter,
  velocity: flow / area,
});
