import { structureOf } from '../structures/index.js';
import { variableOf } from '../variables.js';
import { dimensionMarks, layOutCallouts } from './annotations.js';
import { CANVAS, fitToCanvas, pathThrough } from './canvas.js';
import { withUnit } from './readings.js';
import { resultReader, solvedValues } from './summary.js';

// A definition's outline(values) is in metres, with y up from the lowest point:
//   bed(depth)    the wetted boundary at a depth, as [x, y] points
//   height, depth of the section and of its water
//   isClosed, isPlate, poolLevel   a pipe or an opening; a weir plate; the water level behind an opening
//   dimensions    { left, right, top, bottom }, each [key, from, to]
//   callouts      { topLeft, topRight, bottomLeft, bottomRight }, each a key

const GROUND = 7;
const PLATE = 16;
const POOL = 20;

const grown = ({ left, right, top, bottom }, sides, below, above = 0) => ({
  left: left - sides,
  right: right + sides,
  top: top - above,
  bottom: bottom + below,
});

/** The box of the earth, plate or tank around a section. */
function surroundOf({ poolLevel, isClosed, isPlate }, box) {
  if (poolLevel !== undefined) return grown(box, POOL + GROUND, 2 * GROUND, GROUND);
  return isClosed ? box : grown(box, GROUND, isPlate ? PLATE : GROUND);
}

const corners = ({ left, right, bottom }, top) => [
  [right, top],
  [right, bottom],
  [left, bottom],
  [left, top],
];

function captionOf(structure, isSolved, exaggeration) {
  const parts = [
    structure.qualifier,
    structure.isNominal && 'Nominal shape',
    !isSolved && 'Sketch, not to scale',
    isSolved && exaggeration > 1 && `Vertical scale exaggerated ×${exaggeration}`,
    isSolved && exaggeration === 1 && !structure.isNominal && 'To scale',
  ];
  return parts.filter(Boolean).join('. ');
}

function draw(structure, values, readKey) {
  const outline = structure.outline(values);
  const { place, box, exaggeration } = fitToCanvas(outline);
  const edge = outline.bed(outline.height).map(place);
  const surround = { ...surroundOf(outline, box), middle: place([0, outline.height / 2])[1] };
  const hasPool = outline.poolLevel !== undefined;

  function name(key) {
    const quantity = variableOf(structure, key) ?? structure.outputs.find((output) => output.key === key);
    return { title: withUnit(quantity.shortLabel, quantity.symbol), value: readKey?.(quantity) };
  }

  const body = hasPool ? corners(surround, surround.top) : [...edge, ...corners(surround, surround.top)];
  const marks = dimensionMarks(outline.dimensions, place, surround, name);

  /** The water when it has risen by a fraction from 0 to 1. */
  function waterAt(fraction) {
    const level = fraction * Math.max(outline.depth, outline.poolLevel ?? 0);
    const water = outline.bed(Math.min(level, outline.depth)).map(place);
    const shapes = [{ part: 'water', path: pathThrough(water, true) }];
    if (!hasPool) return shapes;
    const [, surface] = place([0, Math.min(level, outline.poolLevel)]);
    return [{ part: 'pool', path: pathThrough(corners(grown(box, POOL, GROUND), surface), true) }, ...shapes];
  }

  return {
    ...CANVAS,
    caption: captionOf(structure, Boolean(readKey), exaggeration),
    behind: outline.isClosed && !hasPool ? [] : [{ part: 'body', path: pathThrough(body, true) }],
    waterAt: readKey && waterAt,
    inFront: [
      { part: 'wall', path: pathThrough(edge, outline.isClosed) },
      { part: 'guide', path: marks.guides },
      { part: 'dimension', path: marks.lines },
    ],
    labels: [...marks.labels, ...layOutCallouts(outline.callouts ?? {}, name)],
  };
}

/** A dry, typical section that names the dimensions, for use before there is a result. */
export function drawSketch(structureType) {
  const structure = structureOf(structureType);
  return draw(structure, structure.sketch);
}

/** A solved calculation as paths and labels on a canvas, for the screen and the report alike. */
export function drawResult(calculation, decimals) {
  const values = solvedValues(calculation.result);
  const reader = resultReader(calculation, decimals);
  const readKey = (quantity) => reader.inWords(quantity, values[quantity.key]);
  return draw(structureOf(calculation.structureType), values, readKey);
}
