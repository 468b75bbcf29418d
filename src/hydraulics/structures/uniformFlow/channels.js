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
} from '../../quantities/variables.js';
import { box, reachesCrown } from '../../sections/box.js';
import { trapezoid } from '../../sections/trapezoid.js';
import { byForwardFormula, bySearch } from '../definition.js';
import { BRACKET_FLOOR, findRoot } from '../../numerics/rootFinder.js';
import { belowPeak, closedFlow, openFlow, SLOPE_AND_ROUGHNESS } from './shared.js';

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
  const { depth, height, width = 0, leftSlope, rightSlope } = values;
  const top = height ?? depth * DRAWN_BANK;
  return {
    section: sectionOf(values),
    height: top,
    depth,
    dimensions: {
      left: ['depth', 0, depth],
      right: height && ['height', 0, height],
      bottom: width && ['width', 0, width],
    },
    callouts: leftSlope !== undefined && [
      ['leftSlope', [-leftSlope * top, top], 'above'],
      ['rightSlope', [width + rightSlope * top, top], 'above'],
    ],
  };
}

const USUAL_HEIGHT = [0.15, 4];

const rectangleVariables = (height, usualFreeboard) =>
  channelVariables(
    usually(height, ...USUAL_HEIGHT),
    length('freeboard', 'Freeboard', 'f', 'When solving for height, the room to leave above the water.', {
      onlyFor: ['height'],
      optional: true,
      default: (constants, inputs) => usualFreeboard(inputs),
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

const belowTop =
  (power) =>
  ({ height }) => ({ power, highest: height, limitKey: 'height' });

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
    ({ minFreeboard }) => minFreeboard ?? 0,
  ),
  unknowns: {
    flow: byForwardFormula,
    depth: belowTop(),
    height: depthPlusFreeboard,
    width: bySearch,
    ...SLOPE_AND_ROUGHNESS,
  },
  outline,
};

const boxOf = ({ width, height }) => box(width, height);

const boxHeight = length(
  'height',
  'Height',
  'h',
  'The inside height of the box. As the unknown, it is normal depth plus freeboard, and never less than the height that carries the flow when full, or that keeps a greatest percent full.',
);

/** A box must leave the room asked for and carry the flow when full, so its height is found on the lesser flow. */
function leastBoxHeight({ width, slope, n, freeboard, maxDepthRatio = 1 }) {
  const open = depthPlusFreeboard({ freeboard });
  const openFlowAt = (depth, constants) => openTop.flow({ width, slope, n, depth }, constants);
  const deepestIn = (room) => Math.min(room, maxDepthRatio * (room + freeboard));
  return {
    ...open,
    flow({ depth: room }, constants) {
      const height = room + freeboard;
      const fullFlow = closedTop.flow({ width, slope, n, height, depth: height }, constants);
      return Math.min(openFlowAt(deepestIn(room), constants), fullFlow);
    },
    finish(values, constants) {
      open.finish(values);
      const deepest = deepestIn(values.depth);
      values.depth = findRoot((depth) => openFlowAt(depth, constants), values.flow, deepest / 2, deepest);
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
      whenSolvingHeight(
        'h is the greatest of y + f, the height at which Qf = Q, and y over any greatest percent full',
      ),
    ],
    boxHeight,
    {
      note: note('above-full-flow'),
      assumption:
        'The corners are square. Flowing full, the roof is wetted too, so the box carries less than it does just under the roof.',
    },
  ),
  variables: rectangleVariables(boxHeight, () => 0),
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
  remedies: ['height', 'width', 'slope'],
  sketch: { width: 1.6, depth: 0.7, height: 1 },
  icon: { wall: 'M5 6v20h22V6', water: 'M5 14v12h22V14z' },
};

const bankHeight = length(
  'height',
  'Bank height',
  'h',
  'The height of the lower bank above the bed. It limits the depth, and gives the freeboard.',
  { shortLabel: 'Bank', usual: USUAL_HEIGHT },
);

const ditch = (geometry) => ({ ...openFlow(sectionOf, geometry, 'height'), details: [bankHeight], outline });

export const trapChannel = {
  ...ditch(['A = b·y + (zL + zR)·y²/2;  T = b + (zL + zR)·y', 'P = b + y·[√(1 + zL²) + √(1 + zR²)]']),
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
  unknowns: { flow: byForwardFormula, depth: belowTop(), width: bySearch, ...SLOPE_AND_ROUGHNESS },
  remedies: ['height', 'width', 'slope'],
  sketch: { width: 1.2, depth: 0.8, leftSlope: 1, rightSlope: 1 },
  icon: { wall: 'M2 8l8 17h12l8-17', water: 'M5 14l5 11h12l5-11z' },
};

const oneSideSlopes = {
  code: 'no-sloping-side',
  keys: ['leftSlope', 'rightSlope'],
  isBroken: ({ leftSlope, rightSlope }) => leftSlope === 0 && rightSlope === 0,
  sentence: () => 'At least one side slope must be more than 0.',
};

const vee = ditch(['A = (zL + zR)·y²/2;  T = (zL + zR)·y', 'P = y·[√(1 + zL²) + √(1 + zR²)]']);

export const vChannel = {
  ...vee,
  type: 'vChannel',
  name: 'V-shaped channel',
  variables: channelVariables(...sideSlopes),
  rules: [...vee.rules, oneSideSlopes],
  unknowns: { flow: byForwardFormula, depth: belowTop(8 / 3), ...SLOPE_AND_ROUGHNESS },
  remedies: ['height', 'slope'],
  sketch: { depth: 0.8, leftSlope: 1.4, rightSlope: 1.4 },
  icon: { wall: 'M2 8l14 18L30 8', water: 'M7 14l9 12l9-12z' },
};
