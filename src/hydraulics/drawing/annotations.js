import { CANVAS, pathThrough } from './canvas.js';

const GAP = 8;
const TICK = 3;
const LINE_HEIGHT = 14;
const INSET = 6;

const oneLine = ({ title, value }) => (value ? `${title} = ${value}` : title);

const slash = ([x, y]) => [
  [x - TICK, y + TICK],
  [x + TICK, y - TICK],
];

function upright(side, [from, to], toCanvas, surround, { title, value }) {
  const outward = side === 'left' ? -1 : 1;
  const x = surround[side] + outward * GAP;
  const ends = [from, to].map((height) => [x, toCanvas([0, height])[1]]);
  const middle = (ends[0][1] + ends[1][1]) / 2;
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
  const reach = side === 'top' ? toCanvas([0, 0])[1] : surround.middle;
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

const AT_LEFT = { x: INSET, anchor: 'start' };
const AT_RIGHT = { x: CANVAS.width - INSET, anchor: 'end' };
const CORNERS = {
  topLeft: { ...AT_LEFT, y: LINE_HEIGHT },
  topRight: { ...AT_RIGHT, y: LINE_HEIGHT },
  bottomLeft: { ...AT_LEFT, y: CANVAS.height - INSET },
  bottomRight: { ...AT_RIGHT, y: CANVAS.height - INSET },
};

/** Slopes, angles and areas have no line to measure, so they are named in the corners. */
export const layOutCallouts = (callouts, name) =>
  Object.entries(callouts)
    .filter(([, key]) => key)
    .map(([corner, key]) => ({ text: oneLine(name(key)), ...CORNERS[corner] }));

// Generous for the label font, whose widest common characters are its digits.
const CHARACTER_WIDTH = 6.6;
const SHARE_LEFT_OF_X = { start: 0, middle: 0.5, end: 1 };

/** Slides a label sideways until all of it is on the canvas. */
export function keptOnCanvas(label) {
  const width = label.text.length * CHARACTER_WIDTH;
  const toLeft = width * SHARE_LEFT_OF_X[label.anchor];
  return { ...label, x: Math.min(Math.max(label.x, toLeft), CANVAS.width - width + toLeft) };
}
