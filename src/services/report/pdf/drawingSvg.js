import { DRAWING_LABEL_SIZE, drawingPaint } from '../../../styles/drawing';
import { lightTheme } from '../../../styles/themes';
import { markup } from './markup';

const PAINT = drawingPaint(lightTheme);

const kebabCase = (name) => name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

const attributes = (paint) =>
  Object.entries(paint).map(([name, value]) => markup` ${kebabCase(name)}="${value}"`);

/** The cross-section with its water fully risen, as inline SVG. */
export function drawingSvg({ width, height, behind, waterAt, inFront, labels }, fontFamily) {
  const shapes = [...behind, ...waterAt(1), ...inFront].map(
    ({ part, path }) => markup`<path d="${path}"${attributes(PAINT[part])}/>`,
  );
  const texts = labels.map(
    ({ text, x, y, anchor }) => markup`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`,
  );
  return markup`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${shapes}
<g font-family="${fontFamily}" font-size="${DRAWING_LABEL_SIZE}" fill="${lightTheme.ink}">${texts}</g></svg>`;
}
