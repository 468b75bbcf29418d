import { quantityOf } from '../quantities/variables.js';
import { planOf } from '../solving/plan.js';
import { isComplete, solvedValues } from '../solving/results.js';
import { amountOf, withUnit } from '../wording/readings.js';
import { resultReader } from '../wording/results.js';
import { calloutLabels, dimensionMarks, keptOnCanvas, marginsFor } from './annotations.js';
import { CANVASES, fitToCanvas, pathThrough } from './canvas.js';

// A definition's outline(values) is in metres, with y up from the lowest point:
//   section       whose `bed(depth)` is drawn
//   wall          the points of its solid boundary, where those are not `bed(height)`
//   height, depth of the section and of its water
//   isClosed      for a pipe, a box or an opening
//   contractions  for a weir: how many ends of its notch the plate stands beside
//   poolLevel, tailLevel   the water behind an opening, and downstream of an opening or a weir
//   dimensions    { left, right, top, bottom }, each [key, from, to]
//   callouts      slopes and angles, from left to right, each [key, point, 'above' or 'beneath']
//   namedInCaption  the key of a value that the section cannot show
//   remark        what the caption must say

const GROUND = 7;
const PLATE = 16;
const CONTRACTION = 26;
const POOL = 20;

/** How far the earth, plate or tank reaches beyond a section. */
function borderOf({ poolLevel, isClosed, contractions, callouts }) {
  if (poolLevel !== undefined)
    return { left: POOL + GROUND, right: POOL + GROUND, top: GROUND, bottom: 2 * GROUND };
  if (contractions !== undefined) {
    const [left, right] = [1, 2].map((count) => (contractions >= count ? CONTRACTION : 0));
    return { left, right, top: 0, bottom: PLATE };
  }
  const earth = isClosed ? 0 : GROUND;
  const holdsLabel = callouts.some(([, , place]) => place === 'beneath');
  return { left: earth, right: earth, top: 0, bottom: holdsLabel ? PLATE : earth };
}

const grown = (box, { left, right, top, bottom }) => ({
  left: box.left - left,
  right: box.right + right,
  top: box.top - top,
  bottom: box.bottom + bottom,
});

const corners = ({ left, right, bottom }, top) => [
  [right, top],
  [right, bottom],
  [left, bottom],
  [left, top],
];

function captionOf({ isNominal }, { remark, namedInCaption }, exaggeration, name) {
  const named = namedInCaption && name(namedInCaption);
  const stretch = exaggeration > 1 && `Vertical scale exaggerated ×${exaggeration}`;
  const scale = [isNominal && 'Nominal shape', remark, stretch].filter(Boolean).join('. ') || 'To scale';
  return named ? `${scale}, ${isNominal ? 'with' : 'not showing'} ${named.symbol} = ${named.value}` : scale;
}

function completed(outline) {
  const { section, height, wall = section.bed(height), callouts } = outline;
  return { ...outline, wall, callouts: (callouts || []).filter(Boolean) };
}

function draw(structure, values, canvas, reader) {
  function name(key) {
    const quantity = quantityOf(structure, key);
    const { shortLabel, symbol, dimension } = quantity;
    const title = withUnit(shortLabel, symbol);
    if (!reader) return { title };
    // A callout has little room, and "4H:1V" needs no more.
    const isSide = dimension === 'sideSlope';
    const value = isSide
      ? `${reader.brief(values[key])}H:1V`
      : amountOf(reader.readEntry(quantity, { value: values[key] }));
    return { symbol, title, value };
  }

  const outline = completed(structure.outline(values));
  const { poolLevel, tailLevel, contractions, isClosed } = outline;
  const border = borderOf(outline);
  const room = marginsFor(outline, name);
  const margins = Object.fromEntries(
    Object.entries(room).map(([side, points]) => [side, points + border[side]]),
  );
  const { toCanvas, box, exaggeration } = fitToCanvas(outline, canvas, margins);
  const edge = outline.wall.map(toCanvas);
  const surround = {
    ...grown(box, border),
    middle: toCanvas([0, outline.height / 2])[1],
    water: toCanvas([0, outline.depth])[1],
  };
  const hasPool = poolLevel !== undefined;

  const outside = corners(surround, surround.top);
  // A road's two sides end at different heights.
  const aroundEdge = [
    [surround.right, edge[edge.length - 1][1]],
    ...outside.slice(1, 3),
    [surround.left, edge[0][1]],
  ];
  const marks = dimensionMarks(outline.dimensions, toCanvas, surround, name);
  const tank = grown(box, { left: POOL, right: POOL, top: 0, bottom: GROUND });
  const tankUpTo = (part, level) => ({
    part,
    path: pathThrough(corners(tank, toCanvas([0, level])[1]), true),
  });

  /** The water when it has risen by a fraction from 0 to 1. */
  function waterAt(fraction) {
    const level = fraction * Math.max(outline.depth, poolLevel ?? 0);
    const sectionUpTo = (part, most) => ({
      part,
      path: pathThrough(outline.section.bed(Math.min(level, most)).map(toCanvas), true),
    });
    const water = sectionUpTo('water', outline.depth);
    const shapes = hasPool
      ? [
          tankUpTo('pool', Math.min(level, poolLevel)),
          tailLevel && tankUpTo('tailwater', Math.min(level, tailLevel)),
          water,
        ]
      : [water, tailLevel && sectionUpTo('drowned', tailLevel)];
    return shapes.filter(Boolean);
  }

  return {
    ...canvas,
    caption: captionOf(structure, outline, exaggeration, name),
    behind:
      isClosed && !hasPool
        ? []
        : [{ part: 'body', path: pathThrough(hasPool ? outside : [...edge, ...aroundEdge], true) }],
    waterAt,
    inFront: [
      contractions !== undefined && { part: 'channel', path: pathThrough(outside) },
      { part: 'wall', path: pathThrough(edge, isClosed) },
      { part: 'guide', path: marks.guides },
      { part: 'dimension', path: marks.lines },
    ].filter(Boolean),
    labels: [
      ...marks.labels.map((label) => keptOnCanvas(label, canvas)),
      ...calloutLabels(outline.callouts, toCanvas, name, canvas),
    ],
  };
}

/** A dry, typical section that names the dimensions, for use before there is a result. */
export const drawSketch = (structure, canvas = CANVASES.whole) => ({
  ...draw(structure, structure.sketch, canvas),
  waterAt: () => [],
  caption: 'Sketch, not to scale',
});

/** A solved calculation as paths and labels on one of the `CANVASES`, for the screen and the report alike. */
export function drawResult(calculation, decimals, canvas = CANVASES.whole) {
  const { structure } = planOf(calculation);
  return isComplete(calculation)
    ? draw(structure, solvedValues(calculation.result), canvas, resultReader(calculation, decimals))
    : drawSketch(structure, canvas);
}
