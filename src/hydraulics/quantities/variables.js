// A variable is { key, label, symbol, dimension, help } and a range in SI: above `min` (or from it, when
// `includesMin`) up to `max`. It may also have:
//   optional        true, or the one unknown for which it may be left empty
//   default         what an empty optional field means: (constants, inputs) => SI value
//   defaultInWords  the same for its row, where a number would not do: (inputs) => text
//   group           'detail' or 'limit' for a row that waits in the line under the others, 'implied' for no row
//   onlyFor         the unknowns for which it is asked
//   notFor          the one unknown for which it is not asked
//   shortLabel      its name in the selector and the drawing
//   nameInText      its name in a sentence
//   remarkOn        what its row must add about a result: values => text, or nothing
//   readUpTo        the most, in SI, that is read a second time in the small unit, in place of that unit's own
//   usual           [low, high] in SI. A number typed outside it may be a slip: see store/entry/hints.js.
//   mistakenFor     what such a number may have meant, beside another unit: (number, values, unit) => [{ value, reason }]
//   fixedUpTo       the input that a fix may not take it above, though it may be typed so
//   whenZero        where to turn if it is 0
//   hasMaterials    the picker can fill it
//
// A stand-in is a variable that may take the row of the one that it `standsFor`. It also has:
//   resolve         that variable's value: (values, constants) => SI value
//   findUnknownWith where that value rests on the flow: (values, findUnknown) => the true refusal, if any
//   relation        `resolve` in print
//   keyUnit, keyWords   its key on the pad: the 'base' or 'small' unit, and the words after it
//   fullValue       what the Full key enters

export const MAX_LENGTH = 1e4;

const ranged = (dimension, range) => (key, label, symbol, help, more) => ({
  key,
  label,
  shortLabel: label,
  symbol,
  help,
  dimension,
  min: 0,
  ...range,
  ...more,
});

// These limits only keep the arithmetic sound, and lie too far from real work to be worth quoting.
const remote = (max) => ({ max, isMaxRemote: true });

export const length = ranged('length', remote(MAX_LENGTH));
export const area = ranged('area', remote(1e6));
export const speed = ranged('velocity', remote(1e4));
export const stress = ranged('stress', remote(1e9));
export const slope = ranged('slope', { max: 1 });
export const share = ranged('share', { max: 1 });
export const angle = ranged('angle', { max: 180 });
export const number = ranged('dimensionless', { max: 1 });

const namedBySymbol = (variable) => ({ ...variable, shortLabel: variable.symbol });

export const weirCoefficient = (...parts) => namedBySymbol(ranged('coefficient', remote(1e6))(...parts));

export function rangeProblem({ min, includesMin, max }, value) {
  if (!Number.isFinite(value)) return { code: 'not-a-number' };
  if (value < min || (value === min && !includesMin)) return { code: 'too-small' };
  if (value > max) return { code: 'too-large' };
  return undefined;
}

export const flow = ranged('flow', remote(1e6))(
  'flow',
  'Flow',
  'Q',
  'The volume of water that passes each second.',
);

export const usually = (variable, low, high) => ({ ...variable, usual: [low, high] });

export const misplacedPoint = (number) =>
  [0.1, 0.01, 0.001, 10].map((factor) => ({ value: number * factor, reason: 'is unusual' }));

export const normalDepth = length(
  'depth',
  'Normal depth',
  'y',
  'The depth of steady, uniform flow, from the lowest point of the section to the water surface.',
  { shortLabel: 'Depth' },
);

export const bedSlope = slope(
  'slope',
  'Slope',
  'S',
  'The fall along the flow divided by the run. A 0.5% grade is 0.005.',
  { usual: [0.0004, 0.099] },
);

export const roughness = number(
  'n',
  'Manning’s',
  'n',
  'The roughness of the surface, the same number in both unit systems. Pick a material or type any value.',
  {
    shortLabel: 'n',
    nameInText: 'Manning’s n',
    min: 0.008,
    includesMin: true,
    max: 0.2,
    hasMaterials: true,
    usual: [0.008, 0.06],
    mistakenFor: misplacedPoint,
  },
);

export const sideSlope = ranged('sideSlope', {
  ...remote(1e4),
  includesMin: true,
  usual: [0.4, 100],
  mistakenFor: (number) => [{ value: 1 / number, reason: 'may be rise over run' }],
});

const bankSlope = (key, side, symbol) =>
  sideSlope(
    key,
    `${side} side slope`,
    symbol,
    `The ${side.toLowerCase()} bank’s horizontal run for each 1 of rise. 4 is a gentle bank and 0 a vertical wall.`,
    { shortLabel: `${side} side` },
  );

export const sideSlopes = [bankSlope('leftSlope', 'Left', 'zL'), bankSlope('rightSlope', 'Right', 'zR')];

/** Pipes are named in inches or millimetres, however large. */
export const pipeSize = (key, label, symbol, help, usual) =>
  length(key, label, symbol, help, { usual, readUpTo: 5 });

export const dischargeCoefficient = (typical) =>
  number(
    'coefficient',
    'Coefficient',
    'Cd',
    `The discharge coefficient: real flow over ideal flow, with no unit. Left empty, it is ${typical}.`,
    {
      shortLabel: 'Cd',
      optional: true,
      default: () => typical,
      usual: [0.4, 1],
      mistakenFor: misplacedPoint,
    },
  );

const withKey = (key) => (quantity) => quantity.key === key;

export const variableOf = (structure, key) => structure.variables.find(withKey(key));

/** A variable, stand-in or output. */
export const quantityOf = (structure, key) =>
  variableOf(structure, key) ?? structure.standIns.find(withKey(key)) ?? structure.outputs.find(withKey(key));
