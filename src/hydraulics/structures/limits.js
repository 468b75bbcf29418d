// A limit is an optional variable that states a design rule. solving/judge.js checks it. It also has:
//   bounds       the key of the input or output that it limits
//   side         whether it is the 'most' or the 'least' that that may be
//   after        the words after that value in a verdict: "3.33 ft/s full"
//   lead         the words before the limit, where "at most" or "at least" would not do
//   isCapacity   a larger size or a higher wall mends it, so it may pick one
import { FOOT, INCH } from '../quantities/units.js';
import { length, share, speed, stress, usually } from '../quantities/variables.js';
import { notAbove } from './rules.js';

const limit = (side) => (bounds, after, variable, more) => ({
  ...variable,
  optional: true,
  group: 'limit',
  side,
  bounds,
  after,
  ...more,
});
const most = limit('most');
const least = limit('least');

const CAPACITY = { isCapacity: true };

const maxDepthRatio = share(
  'maxDepthRatio',
  'Greatest percent full',
  '',
  'The most that the depth may be, as a percentage of the inside height. A size is solved to leave this room.',
  { usual: [0.2, 1], mistakenFor: (number) => [{ value: number }] },
);

const sizedDepthRatio = share('sizedDepthRatio', 'Sized for percent full', '', '');

const minDiameter = length(
  'minDiameter',
  'Least diameter',
  '',
  'The smallest pipe that may be laid. The standard size is never less.',
  { usual: [3 * INCH, 4 * FOOT] },
);

const minFullVelocity = speed(
  'minFullVelocity',
  'Least velocity full',
  '',
  'The least velocity when flowing full, whatever the flow: the usual rule for a pipe that must clean itself.',
);

const minVelocity = speed('minVelocity', 'Least velocity', '', 'The least mean velocity at this flow.');
const maxVelocity = speed('maxVelocity', 'Greatest velocity', '', 'The greatest mean velocity at this flow.');

const minFreeboard = length(
  'minFreeboard',
  'Least freeboard',
  '',
  'The least room between the water and the top of the wall or bank. With no height given, the result says what height is needed.',
  { includesMin: true, usual: [0.07, 1.2] },
);

const allowedShear = stress(
  'allowedShear',
  'Permissible shear',
  '',
  'The most that the lining can take. The greatest shear, γ·y·S, is checked against it.',
);

const maxSpread = length('maxSpread', 'Greatest spread', '', 'How far the water may reach from the curb.');
const maxDepth = length('maxDepth', 'Greatest curb depth', '', 'How deep the water may stand at the curb.');

const VELOCITY_LIMITS = [least('velocity', '', minVelocity), most('velocity', '', maxVelocity)];

export const velocitiesInOrder = notAbove('minVelocity', 'maxVelocity');

export const CLOSED_LIMITS = [
  // Always checked and never typed: its limit is an output.
  { key: 'fullFlow', side: 'most', bounds: 'flow', ...CAPACITY },
  most('depthRatio', 'full', maxDepthRatio, CAPACITY),
  least('fullVelocity', 'full', minFullVelocity),
  ...VELOCITY_LIMITS,
];

export const SIZED_PIPE_LIMITS = [
  least('diameter', 'diameter', minDiameter, CAPACITY),
  ...CLOSED_LIMITS,
  // The percent full that was typed to size the pipe, which goes on judging it. It has no row of its own.
  most('depthRatio', 'full', sizedDepthRatio, { ...CAPACITY, group: 'implied', lead: 'sized for' }),
];

export const OPEN_LIMITS = [
  least('freeboard', 'freeboard', minFreeboard, CAPACITY),
  most('maxShear', 'shear', allowedShear),
  ...VELOCITY_LIMITS,
];

export const GUTTER_LIMITS = [
  most('spread', 'spread', usually(maxSpread, 0.5, 15)),
  most('depth', 'at curb', usually(maxDepth, 0.04, 0.5)),
];

const LIMIT_KEYS = new Set([...SIZED_PIPE_LIMITS, ...OPEN_LIMITS, ...GUTTER_LIMITS].map(({ key }) => key));

/** Of any structure under any choice. */
export const isLimitKey = (key) => LIMIT_KEYS.has(key);
