// A variable is { key, label, symbol, dimension, help } and a range in SI: above `min` (or from it, when
// `includesMin`) up to `max`. These say when it is an input:
//   optional     true, or the one unknown for which it may be left empty
//   default      what an empty optional field means: unitSystem => SI value
//   onlyFor      the one unknown for which it is asked
//   notFor       the one unknown for which it is not asked
//   replaces     its alternative: entering one clears the other, and given both, the earlier one is used
// `shortLabel` names it in the selector and the drawing. `restatedAs` and `alias` add to its second reading.
// `slip` names the mistake that would make it valid but absurd: see display/slips.js.

export const MAX_LENGTH = 1e4;

const ranged = (dimension, max) => (key, label, symbol, help, more) => ({
  key,
  label,
  shortLabel: label,
  symbol,
  help,
  dimension,
  min: 0,
  max,
  ...more,
});

export const length = ranged('length', MAX_LENGTH);
export const area = ranged('area', 1e6);
export const slope = ranged('slope', 1);
export const percent = ranged('percent', 1);
export const angle = ranged('angle', 180);
export const number = ranged('dimensionless', 1);
export const weirCoefficient = ranged('coefficient', 1e6);

export const flow = ranged('flow', 1e6)('flow', 'Flow', 'Q', 'The volume of water that passes each second.');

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
);

export const roughness = number(
  'n',
  'Manning’s',
  'n',
  'The roughness of the surface, the same number in both unit systems. Pick a material or type any value.',
  { min: 0.008, includesMin: true, max: 0.2, hasMaterials: true },
);

const sideSlope = (key, side, symbol) =>
  ranged('sideSlope', 1e4)(
    key,
    `${side} side slope`,
    symbol,
    `The ${side.toLowerCase()} bank’s horizontal run for each 1 of rise. 4 is a gentle bank and 0 a vertical wall.`,
    { shortLabel: `${side} side`, includesMin: true, restatedAs: 'bankAngle' },
  );

export const sideSlopes = [sideSlope('leftSlope', 'Left', 'zL'), sideSlope('rightSlope', 'Right', 'zR')];

export const dischargeCoefficient = (usual) =>
  number(
    'coefficient',
    'Coefficient',
    'Cd',
    `The discharge coefficient: real flow over ideal flow, with no unit. Left empty, it is ${usual}.`,
    { optional: true, default: () => usual },
  );

/** 'result', 'required' or 'optional', or undefined when the calculation does not ask for the variable. */
export function roleOf(variable, solveFor) {
  if (variable.key === solveFor) return 'result';
  if (variable.notFor === solveFor || (variable.onlyFor && variable.onlyFor !== solveFor)) return undefined;
  return variable.optional === true || variable.optional === solveFor ? 'optional' : 'required';
}

export const variableOf = (structure, key) => structure.variables.find((variable) => variable.key === key);

export const inputsOf = (structure, solveFor) =>
  structure.variables.filter((variable) => variable.key !== solveFor && roleOf(variable, solveFor));

/** The values that a calculation works from: the inputs it asks for, with empty optional ones at their defaults. */
export function usedValues(structure, solveFor, unitSystem, inputs) {
  const values = {};
  for (const variable of inputsOf(structure, solveFor)) {
    const isReplaced = variable.replaces && values[variable.replaces] !== undefined;
    const value = isReplaced ? undefined : (inputs[variable.key] ?? variable.default?.(unitSystem));
    if (value !== undefined) values[variable.key] = value;
  }
  return values;
}
