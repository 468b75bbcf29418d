import { gutter } from '../../sections/gutter.js';
import { isOverCrown } from './gutterFlow.js';

const DRAWN_CURB = 1.2;

export function outline(values) {
  const { spread, gutterWidth = 0, gutterSlope = 0, crown: toCrown } = values;
  const section = gutter(values);
  const { depth } = section.across(spread);
  const curb = Math.max(depth * DRAWN_CURB, gutterWidth * gutterSlope);
  const reach = toCrown ?? section.spreadAt(curb);
  const road = [0, gutterWidth, reach].map((distance) => section.pointAt(distance));
  return {
    section,
    wall: [[0, curb], ...road],
    height: Math.max(curb, road[2][1]),
    depth,
    dimensions: {
      left: ['depth', 0, depth],
      top: isOverCrown(values) ? ['topWidth', 0, toCrown] : ['spread', 0, spread],
      bottom: toCrown ? ['crown', 0, toCrown] : gutterWidth && ['gutterWidth', 0, gutterWidth],
    },
    callouts: [
      gutterWidth && ['gutterSlope', section.pointAt(gutterWidth / 2), 'beneath'],
      ['crossSlope', section.pointAt(gutterWidth + 0.55 * (reach - gutterWidth)), 'beneath'],
    ],
  };
}
