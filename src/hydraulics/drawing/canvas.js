export const CANVASES = {
  whole: { width: 340, height: 172 },
  // For a sketch, in the little room above the pad.
  low: { width: 340, height: 124 },
  // For a drawing that stands beside the outputs.
  narrow: { width: 250, height: 120 },
};

const LEAST_HEIGHT = 36;
const EXAGGERATED_HEIGHT = 84;
const MOST_EXAGGERATION = 1e9;

/** The largest of 1, 2, 5, 10, 20 … that is at most `limit`. */
function roundFactor(limit) {
  const decade = 10 ** Math.floor(Math.log10(limit));
  return decade * ([5, 2].find((step) => step * decade <= limit) ?? 1);
}

/**
 * Scales an outline into a canvas, inside `margins` of points. An open section too flat to read is stretched upward by
 * a round factor.
 */
export function fitToCanvas({ wall, height, poolLevel = 0, isClosed }, canvas, margins) {
  const xs = wall.map(([x]) => x);
  const least = Math.min(...xs);
  const width = Math.max(...xs) - least;
  const tall = Math.max(height, poolLevel);

  const roomAcross = canvas.width - margins.left - margins.right;
  const roomUp = canvas.height - margins.top - margins.bottom;
  const scale = Math.min(roomAcross / width, roomUp / tall);
  const isFlat = !isClosed && tall * scale < LEAST_HEIGHT;
  const exaggeration = isFlat
    ? roundFactor(Math.min(Math.min(EXAGGERATED_HEIGHT, roomUp) / (tall * scale), MOST_EXAGGERATION))
    : 1;

  const drawnWidth = width * scale;
  const drawnHeight = tall * scale * exaggeration;
  const left = margins.left + (roomAcross - drawnWidth) / 2;
  const top = margins.top + (roomUp - drawnHeight) / 2;
  const bottom = top + drawnHeight;
  return {
    exaggeration,
    box: { left, right: left + drawnWidth, top, bottom },
    toCanvas: ([x, y]) => [left + (x - least) * scale, bottom - y * scale * exaggeration],
  };
}

const round = (coordinate) => Math.round(coordinate * 100) / 100;

export const pathThrough = (points, isClosed) =>
  `M${points.map(([x, y]) => `${round(x)} ${round(y)}`).join('L')}${isClosed ? 'Z' : ''}`;
