import { note } from '../notes.js';
import {
  bedSlope,
  flow,
  length,
  MAX_LENGTH,
  normalDepth,
  roughness,
  sideSlopes,
  usually,
} from '../quantities/variables.js';
import { box, reachesCrown } from '../sections/box.js';
import { trapezoid } from '../sections/trapezoid.js';
import { byForwardFormula, byPowerLaw, bySearch } from '../solving/inversion.js';
import { BRACKET_FLOOR, findRoot } from '../solving/rootFinder.js';
import { atMost } from './rules.js';
import { belowPeak, closedFlow, openFlow } from './uniformFlow.js';

const DRAWN_BANK = 1.25;
const USUAL_WIDTH = [0.15, 30];

const sectionOf = ({ width = 0, leftSlope = 0, rightSlope = 0 }) => trapezoid(width, leftSlope, rightSlope);

const channelVariables = (...shape) => [
  usually(flow, 1e-3, 150),
  { ...usually(normalDepth, 0.015, 3.3), notFor: 'height' },
  ...shape,
  bedSlope,
  usually(roughness, 0.008, 0.12),
];

function outline(values) {
  const { depth, height, width, leftSlope } = values;
  return {
    section: sectionOf(values),
    height: height ?? depth * DRAWN_BANK,
    depth,
    dimensions: {
      left: ['depth', 0, depth],
      right: height && ['height', 0, height],
      bottom: width && ['width', 0, width],
    },
    callouts: leftSlope === undefined ? {} : { topLeft: 'leftSlope', topRight: 'rightSlope' },
  };
}

const rectangleVariables = (height) =>
  channelVariables(
    usually(height, 0.15, 4),
    length('freeboard', 'Freeboard', 'f', 'When solving for height, the room to leave above the water.', {
      onlyFor: 'height',
      optional: true,
      default: () => 0,
      includesMin: true,
      usual: [0.06, 1.2],
    }),
    length('width', 'Width', 'b', 'The width between the walls.', { usual: USUAL_WIDTH }),
  );

const RECTANGLE = 'A = b·y;  P = b + 2·y;  T = b';

const whenSolvingHeight = (line) => ({
  when: 'Solving for height',
  applies: ({ solveFor }) => solveFor === 'height',
  lines: [line],
});

const depthPlusFreeboard = ({ freeboard }) => ({
  vary: 'depth',
  highest: Math.max(MAX_LENGTH - freeboard, BRACKET_FLOOR),
  finish: (values) => (values.height = values.depth + freeboard),
});

const openTop = {
  ...openFlow(sectionOf, [RECTANGLE, whenSolvingHeight('h = y + f')], 'height'),
  variables: rectangleVariables(
    length(
      'height',
      'Wall height',
      'h',
      'The height of the open channel’s walls. When given, it limits the depth. As the unknown, it is normal depth plus freeboard.',
      { shortLabel: 'Height', optional: true },
    ),
  ),
  unknowns: {
    flow: byForwardFormula,
    depth: ({ height }) => ({ highest: height, limitKey: 'height' }),
    height: depthPlusFreeboard,
    width: bySearch,
    slope: byPowerLaw(1 / 2),
  },
  outline,
};

const boxOf = ({ width, height }) => box(width, height);

const boxHeight = length(
  'height',
  'Height',
  'h',
  'The inside height of the box. As the unknown, it is normal depth plus freeboard, and never less than the height that carries the flow when full.',
);

/** A box must both keep its freeboard and carry the flow when full, so its height is found on the lesser flow. */
function leastBoxHeight(known) {
  const open = depthPlusFreeboard(known);
  return {
    ...open,
    flow(values, constants) {
      const { width, slope, n } = values;
      const height = values.depth + values.freeboard;
      const fullFlow = closedTop.flow({ width, slope, n, height, depth: height }, constants);
      return Math.min(openTop.flow(values, constants), fullFlow);
    },
    finish(values, constants) {
      open.finish(values);
      const { width, slope, n, depth: room } = values;
      const flowAt = (depth) => openTop.flow({ width, slope, n, depth }, constants);
      values.depth = findRoot(flowAt, values.flow, room / 2, room);
    },
  };
}

const isFull = ({ values }) => reachesCrown(values.depth, values.height);

const closedTop = {
  ...closedFlow(
    boxOf,
    [
      { when: 'Below the roof', applies: (solved) => !isFull(solved), lines: [RECTANGLE] },
      { when: 'Flowing full', applies: isFull, lines: ['A = b·h;  P = 2·(b + h)'] },
      whenSolvingHeight('h is the greater of y + f and the height at which Qf = Q'),
    ],
    boxHeight,
    {
      note: note('above-full-flow'),
      assumption:
        'The corners are square. Flowing full, the roof is wetted too, so the box carries less than it does just under the roof.',
    },
  ),
  variables: rectangleVariables(boxHeight),
  unknowns: { ...openTop.unknowns, depth: belowPeak(boxOf, 'height'), height: leastBoxHeight },
  outline: (values) => ({ ...outline(values), isClosed: true }),
};

export const rectChannel = {
  type: 'rectChannel',
  name: 'Rectangular channel',
  choice: {
    key: 'top',
    label: 'Top',
    help: 'Whether the channel is open, or a closed box such as a culvert barrel.',
    options: {
      open: { ...openTop, label: 'Open', qualifier: 'Open top' },
      closed: { ...closedTop, label: 'Closed box', qualifier: 'Closed box' },
    },
  },
  rules: [atMost('depth', 'height')],
  remedies: ['height', 'width', 'slope'],
  sketch: { width: 1.6, depth: 0.7, height: 1 },
  icon: { wall: 'M5 6v20h22V6', water: 'M5 14v12h22V14z' },
};

export const trapChannel = {
  ...openFlow(sectionOf, [
    'A = b·y + (zL + zR)·y²/2;  T = b + (zL + zR)·y',
    'P = b + y·[√(1 + zL²) + √(1 + zR²)]',
  ]),
  type: 'trapChannel',
  name: 'Trapezoidal channel',
  variables: channelVariables(
    length('width', 'Bottom width', 'b', 'The width of the flat bed, between the toes of the banks.', {
      shortLabel: 'Width',
      usual: USUAL_WIDTH,
      whenZero: 'For no bottom width, use the V-shaped channel.',
    }),
    ...sideSlopes,
  ),
  unknowns: { flow: byForwardFormula, depth: bySearch, width: bySearch, slope: byPowerLaw(1 / 2) },
  sketch: { width: 1.2, depth: 0.8, leftSlope: 1, rightSlope: 1 },
  outline,
  icon: { wall: 'M2 8l8 17h12l8-17', water: 'M5 14l5 11h12l5-11z' },
};

const oneSideSlopes = {
  code: 'no-sloping-side',
  keys: ['leftSlope', 'rightSlope'],
  isBroken: ({ leftSlope, rightSlope }) => leftSlope === 0 && rightSlope === 0,
  sentence: () => 'At least one side slope must be more than 0.',
};

export const vChannel = {
  ...openFlow(sectionOf, ['A = (zL + zR)·y²/2;  T = (zL + zR)·y', 'P = y·[√(1 + zL²) + √(1 + zR²)]']),
  type: 'vChannel',
  name: 'V-shaped channel',
  variables: channelVariables(...sideSlopes),
  rules: [oneSideSlopes],
  unknowns: { flow: byForwardFormula, depth: byPowerLaw(8 / 3), slope: byPowerLaw(1 / 2) },
  sketch: { depth: 0.8, leftSlope: 1.4, rightSlope: 1.4 },
  outline,
  icon: { wall: 'M2 8l14 18L30 8', water: 'M7 14l9 12l9-12z' },
};
