import { scaleLinear } from 'd3-scale';
import { fromSI, planOf, ratingOf, resultReader, titleOf, toSI } from '../../hydraulics';
import { isEdited } from '../records/record';
import { fileNameFor } from '../report/fileName';
import { shareCsv } from '../report/handOff';
import { toCsv } from './csv';

const PAST_RESULT = 1.25;
const CURVE_SEGMENTS = 48;
// Asked for this many, a scale gives from 9 to 22.
const TABLE_STEPS = 14;

/** Round levels above `from`, which end at the `top` if there is one, and otherwise somewhat past the result. */
function tableLevels(from, level, top) {
  const scale = scaleLinear().domain([from, top ?? from + (level - from) * PAST_RESULT]);
  const end = top ?? scale.nice(TABLE_STEPS).domain()[1];
  const margin = (end - from) / 1000;
  return [
    from,
    ...scale.ticks(TABLE_STEPS).filter((step) => step > from + margin && step < end - margin),
    end,
  ];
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
  const unitOf = (column) => reader.unitOf(rating.quantities[column]);
  const plotted = ({ level, flow }) => [fromSI(level, unitOf('level')), fromSI(flow, unitOf('flow'))];
  const pointsAt = (levels) => levels.flatMap((level) => rating.pointAt(toSI(level, unitOf('level'))) ?? []);

  const point = plotted(rating.point);
  const from = fromSI(rating.from, unitOf('level'));
  const levels = tableLevels(from, point[0], rating.top && fromSI(rating.top, unitOf('level')));
  const top = levels[levels.length - 1];
  const evenLevels = Array.from(
    { length: CURVE_SEGMENTS },
    (_, index) => from + ((top - from) * index) / CURVE_SEGMENTS,
  );

  return {
    headings: columns.map(([column, quantity]) => `${titleOf(quantity)} (${unitOf(column).label})`),
    rows: pointsAt(levels).map((row) =>
      columns.map(([column, quantity]) => reader.read(quantity, row[column]).text),
    ),
    // The level just under the top shows how a box's flow drops as its roof is wetted.
    curve: pointsAt([...evenLevels, top - (top - from) / 1000, top]).map(plotted),
    point,
  };
}

/** ASCII, with m3/s for m³/s, because a spreadsheet may not read the file as UTF-8. */
export const ratingCsv = ({ headings, rows }) => toCsv([headings, ...rows]).normalize('NFKC');

/** The file cannot say that its numbers have changed since they were saved, so it then takes no record's name. */
export function shareRating(calculation, rating) {
  const { record } = calculation;
  const title = record && !isEdited(calculation) ? record.name : planOf(calculation).structure.name;
  return shareCsv(ratingCsv(rating), fileNameFor(title, 'rating'), title);
}
