import { csvFormatRows } from 'd3-dsv';
import { scaleLinear } from 'd3-scale';
import { fromSI, ratingOf, resultReader, titleOf, toSI } from '../hydraulics';
import { fileNameFor } from './report/fileName';
import { shareCsv } from './report/handOff';
import { titleFor } from './report/reportModel';

const PAST_RESULT = 1.25;
const CURVE_SEGMENTS = 48;
// Asked for this many, a scale gives from 9 to 22.
const TABLE_STEPS = 14;

/** Round levels from 0, which end at the `top` if there is one, and otherwise somewhat past the result. */
function tableLevels(level, top) {
  if (!top)
    return scaleLinear()
      .domain([0, level * PAST_RESULT])
      .nice(TABLE_STEPS)
      .ticks(TABLE_STEPS);
  const steps = scaleLinear().domain([0, top]).ticks(TABLE_STEPS);
  return [...steps.filter((step) => step < top * 0.999), top];
}

/**
 * A solved calculation's rating in the units on screen, if it has one: `headings` and `rows` of text for level, flow
 * and velocity, and its `curve` and the result's `point` as [level, flow].
 */
export function buildRating(calculation, decimals) {
  const rating = ratingOf(calculation);
  if (!rating) return undefined;
  const reader = resultReader(calculation, decimals);
  const columns = Object.entries(rating.quantities);
  const unitOf = (column) => reader.units(rating.quantities[column]).base;
  const plotted = ({ level, flow }) => [fromSI(level, unitOf('level')), fromSI(flow, unitOf('flow'))];
  const pointsAt = (levels) => levels.flatMap((level) => rating.pointAt(toSI(level, unitOf('level'))) ?? []);

  const point = plotted(rating.point);
  const levels = tableLevels(point[0], rating.top && fromSI(rating.top, unitOf('level')));
  const top = levels[levels.length - 1];
  const evenLevels = Array.from({ length: CURVE_SEGMENTS }, (_, index) => (top * index) / CURVE_SEGMENTS);

  return {
    headings: columns.map(([column, quantity]) => `${titleOf(quantity)} (${unitOf(column).label})`),
    rows: pointsAt(levels).map((row) =>
      columns.map(([column, quantity]) => reader.read(quantity, row[column]).text),
    ),
    // The level just under the top shows how a box's flow drops as its roof is wetted.
    curve: pointsAt([...evenLevels, top * 0.999, top]).map(plotted),
    point,
  };
}

/** ASCII, with m3/s for m³/s, because a spreadsheet may not read the file as UTF-8. */
export const ratingCsv = ({ headings, rows }) => `${csvFormatRows([headings, ...rows]).normalize('NFKC')}\n`;

export const shareRating = (calculation, rating) =>
  shareCsv(ratingCsv(rating), fileNameFor(titleFor(calculation), 'rating'), titleFor(calculation));
