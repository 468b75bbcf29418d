export const CANVAS = { width: 340, height: 176 };

// Room is left around the section for its dimensions and their labels.
const MARGIN = { side: 81, bare: 13, top: 32, bottom: 40 };
const LEAST_HEIGHT = 36;
const EXAGGERATED_HEIGHT = 84;
const MOST_EXAGGERATION = 1e9;

/** The largest of 1, 2, 5, 10, 20 … that is at most `limit`. */
function roundFactor(limit) {
  const decade = 10 ** Math.floor(Math.log10(limit));
  return decade * ([5, 2].find((step) => step * decade <= limit) ?? 1);
}

/**
 * Scales an outline into the canvas, inside a `border` of earth, plate or tank. An open section too flat to read is
 * stretched upward by a round factor.
 */
export function fitToCanvas({ section, height, poolLevel = 0, isClosed, dimensions, callouts }, border) {
  const xs = section.bed(height).map(([x]) => x);
  const least = Math.min(...xs);
  const width = Math.max(...xs) - least;
  const tall = Math.max(height, poolLevel);

  const leftmost = MARGIN.side + border.left;
  const roomAcross = CANVAS.width - leftmost - border.right - (dimensions.right ? MARGIN.side : MARGIN.bare);
  const roomUp = CANVAS.height - MARGIN.top - MARGIN.bottom;
  // A dimension and a callout below the section need two lines.
  const mostUp = callouts?.bottomLeft ? EXAGGERATED_HEIGHT : roomUp;
  const scale = Math.min(roomAcross / width, mostUp / tall);
  const isFlat = !isClosed && tall * scale < LEAST_HEIGHT;
  const exaggeration = isFlat
    ? roundFactor(Math.min(EXAGGERATED_HEIGHT / (tall * scale), MOST_EXAGGERATION))
    : 1;

  const drawnWidth = width * scale;
  const drawnHeight = tall * scale * exaggeration;
  const centred = (CANVAS.width - drawnWidth) / 2;
  const left = Math.max(centred, leftmost);
  const top = MARGIN.top + (roomUp - drawnHeight) / 2;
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
