import { quantityOf } from '../quantities/variables.js';
import { planOf } from '../solving/plan.js';
import { isComplete, solvedValues } from '../solving/results.js';
import { withUnit } from '../wording/readings.js';
import { dimensionMarks, keptOnCanvas, layOutCallouts } from './annotations.js';
import { CANVAS, fitToCanvas, pathThrough } from './canvas.js';

// A definition's outline(values) is in metres, with y up from the lowest point:
//   section       whose `bed(depth)` is drawn
//   height, depth of the section and of its water
//   isClosed      for a pipe, a box or an opening
//   contractions  for a weir: how many ends of its notch the plate stands beside
//   poolLevel, tailLevel   the water behind an opening, and in front of it
//   dimensions    { left, right, top, bottom }, each [key, from, to]
//   callouts      { topLeft, topRight, bottomLeft, bottomRight }, each a key
//   remark        what the caption must say

const GROUND = 7;
const PLATE = 16;
const CONTRACTION = 26;
const POOL = 20;

/** How far the earth, plate or tank reaches beyond a section. */
function borderOf({ poolLevel, isClosed, contractions }) {
  if (poolLevel !== undefined)
    return { left: POOL + GROUND, right: POOL + GROUND, top: GROUND, bottom: 2 * GROUND };
  if (contractions !== undefined) {
    const [left, right] = [1, 2].map((count) => (contractions >= count ? CONTRACTION : 0));
    return { left, right, top: 0, bottom: PLATE };
  }
  const earth = isClosed ? 0 : GROUND;
  return { left: earth, right: earth, top: 0, bottom: earth };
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

function scaleRemark({ isNominal }, { remark }, exaggeration) {
  const stretch = exaggeration > 1 && `Vertical scale exaggerated ×${exaggeration}`;
  return [isNominal && 'Nominal shape', remark, stretch].filter(Boolean).join('. ') || 'To scale';
}

function draw(structure, values, reader) {
  const outline = structure.outline(values);
  const { poolLevel, tailLevel, contractions, isClosed } = outline;
  const border = borderOf(outline);
  const { toCanvas, box, exaggeration } = fitToCanvas(outline, border);
  const edge = outline.section.bed(outline.height).map(toCanvas);
  const surround = { ...grown(box, border), middle: toCanvas([0, outline.height / 2])[1] };
  const hasPool = poolLevel !== undefined;

  function name(key) {
    const quantity = quantityOf(structure, key);
    return {
      title: withUnit(quantity.shortLabel, quantity.symbol),
      value: reader?.inWords(quantity, values[key]),
    };
  }

  const outside = corners(surround, surround.top);
  const marks = dimensionMarks(outline.dimensions, toCanvas, surround, name);
  const tank = grown(box, { left: POOL, right: POOL, top: 0, bottom: GROUND });
  const tankUpTo = (part, level) => ({
    part,
    path: pathThrough(corners(tank, toCanvas([0, level])[1]), true),
  });

  /** The water when it has risen by a fraction from 0 to 1. */
  function waterAt(fraction) {
    const level = fraction * Math.max(outline.depth, poolLevel ?? 0);
    return [
      hasPool && tankUpTo('pool', Math.min(level, poolLevel)),
      tailLevel && tankUpTo('tailwater', Math.min(level, tailLevel)),
      {
        part: 'water',
        path: pathThrough(outline.section.bed(Math.min(level, outline.depth)).map(toCanvas), true),
      },
    ].filter(Boolean);
  }

  return {
    ...CANVAS,
    caption: scaleRemark(structure, outline, exaggeration),
    behind:
      isClosed && !hasPool
        ? []
        : [{ part: 'body', path: pathThrough(hasPool ? outside : [...edge, ...outside], true) }],
    waterAt,
    inFront: [
      contractions !== undefined && { part: 'channel', path: pathThrough(outside) },
      { part: 'wall', path: pathThrough(edge, isClosed) },
      { part: 'guide', path: marks.guides },
      { part: 'dimension', path: marks.lines },
    ].filter(Boolean),
    labels: [...marks.labels, ...layOutCallouts(outline.callouts ?? {}, name)].map(keptOnCanvas),
  };
}

/** A dry, typical section that names the dimensions, for use before there is a result. */
export const drawSketch = (structure) => ({
  ...draw(structure, structure.sketch),
  waterAt: () => [],
  caption: 'Sketch, not to scale',
});

/**
 * A solved calculation as paths and labels on a canvas, for the screen and the report alike. With a `reader`, each
 * label also has its value.
 */
export function drawResult(calculation, reader) {
  const { structure } = planOf(calculation);
  return isComplete(calculation)
    ? draw(structure, solvedValues(calculation.result), reader)
    : drawSketch(structure);
}
