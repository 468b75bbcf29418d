import { pathThrough } from './canvas.js';

const GAP = 8;
const TICK = 3;
const LINE_HEIGHT = 14;
const EDGE = 4;
// Generous for the label font, whose widest common characters are its digits.
const CHARACTER_WIDTH = 6.6;

const widthOf = (text = '') => text.length * CHARACTER_WIDTH;

const oneLine = ({ title, value }) => (value ? `${title} = ${value}` : title);

const slash = ([x, y]) => [
  [x - TICK, y + TICK],
  [x + TICK, y - TICK],
];

function upright(side, [from, to], toCanvas, surround, { title, value }) {
  const outward = side === 'left' ? -1 : 1;
  const x = surround[side] + outward * GAP;
  const ends = [from, to].map((height) => [x, toCanvas([0, height])[1]]);
  // The label of a shallow depth must not hang below the section.
  const middle = Math.min((ends[0][1] + ends[1][1]) / 2, surround.bottom - LINE_HEIGHT / 2 - 2);
  const texts = value ? [title, value] : [title];
  return {
    ends,
    guides: ends.map((end) => [end, [(surround.left + surround.right) / 2, end[1]]]),
    labels: texts.map((text, line) => ({
      text,
      x: x + outward * (TICK + 2),
      y: middle + 4 + (line - (texts.length - 1) / 2) * LINE_HEIGHT,
      anchor: side === 'left' ? 'end' : 'start',
    })),
  };
}

function level(side, [from, to], toCanvas, surround, name) {
  const y = surround[side] + (side === 'top' ? -GAP : GAP);
  const ends = [from, to].map((distance) => [toCanvas([distance, 0])[0], y]);
  const reach = side === 'top' ? surround.water : surround.middle;
  return {
    ends,
    guides: ends.map((end) => [end, [end[0], reach]]),
    labels: [
      {
        text: oneLine(name),
        x: (ends[0][0] + ends[1][0]) / 2,
        y: y + (side === 'top' ? -6 : 15),
        anchor: 'middle',
      },
    ],
  };
}

const MARK_FOR = { left: upright, right: upright, top: level, bottom: level };

const asOnePath = (segments) => segments.map((segment) => pathThrough(segment)).join('');

/** Dimension lines with a draughtsman's slashes, the guides that tie them to the section, and their labels. */
export function dimensionMarks(dimensions, toCanvas, surround, name) {
  const marks = Object.entries(dimensions)
    .filter(([, dimension]) => dimension)
    .map(([side, [key, ...extent]]) => MARK_FOR[side](side, extent, toCanvas, surround, name(key)));
  return {
    lines: asOnePath(marks.flatMap(({ ends }) => [ends, ...ends.map(slash)])),
    guides: asOnePath(marks.flatMap(({ guides }) => guides)),
    labels: marks.flatMap(({ labels }) => labels),
  };
}

const MOST_SIDE_ROOM = 92;

/** The room that each side's labels take. */
export function marginsFor({ dimensions, callouts }, name) {
  function beside(dimension) {
    if (!dimension) return EDGE;
    const { title, value } = name(dimension[0]);
    return Math.min(GAP + TICK + EDGE + Math.max(widthOf(title), widthOf(value) * 0.95), MOST_SIDE_ROOM);
  }
  const aboveOrBelow = (dimension) => EDGE + 2 + (dimension ? GAP + LINE_HEIGHT : 0);
  const hasCalloutAbove = callouts.some(([, , place]) => place === 'above');
  return {
    left: beside(dimensions.left),
    right: beside(dimensions.right),
    top: aboveOrBelow(dimensions.top) + (hasCalloutAbove ? LINE_HEIGHT : 0),
    bottom: aboveOrBelow(dimensions.bottom),
  };
}

/** A slope or an angle has no length to measure, so its label stands by its line: above its top, or in the earth beneath. */
export function calloutLabels(callouts, toCanvas, name, canvas) {
  let taken = { right: -Infinity, y: -Infinity };
  return callouts.map(([key, point, place]) => {
    const { symbol, title, value } = name(key);
    const text = value ? `${symbol} = ${value}` : title;
    const [pointX, pointY] = toCanvas(point);
    const width = widthOf(text);
    const [wanted, y] = place === 'above' ? [pointX - width / 2, pointY - 6] : [pointX + 4, pointY + 12];
    const clear = Math.abs(y - taken.y) < LINE_HEIGHT ? taken.right + GAP : 0;
    const x = Math.min(Math.max(wanted, clear, 0), canvas.width - width);
    taken = { right: x + width, y };
    return { text, x: x + width / 2, y, anchor: 'middle' };
  });
}

const SHARE_LEFT_OF_X = { start: 0, middle: 0.5, end: 1 };

/** Slides a label sideways until all of it is on the canvas. */
export function keptOnCanvas(label, canvas) {
  const width = widthOf(label.text);
  const toLeft = width * SHARE_LEFT_OF_X[label.anchor];
  return { ...label, x: Math.min(Math.max(label.x, toLeft), canvas.width - width + toLeft) };
}
