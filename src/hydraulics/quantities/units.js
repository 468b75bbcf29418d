export const UNIT_SYSTEMS = ['US', 'SI'];

export const FOOT = 0.3048;
export const INCH = 0.0254;
export const POUND_FORCE = 4.4482216152605;
const US_GALLON = 231 * INCH ** 3;

/**
 * `name` is stored with each entry, so it never changes. `size` is one of the unit, in SI. `spellings` are other ways to
 * type it, and `readUpTo` the most, in SI, that anyone would say in it unasked.
 */
const unit = (name, size = 1, more) => ({ name, label: name, size, ...more });
const inBothSystems = (base) => ({ US: { base }, SI: { base } });

const percent = unit('%', 0.01, { readUpTo: Infinity });
const oneIn = unit('1 in', 1, { isReciprocal: true });

// By dimension, system and kind. The formulas take the `base` unit, and a result is read a second time in the `small`.
const UNITS = {
  length: {
    US: {
      base: unit('ft', FOOT, { spellings: ["'", 'feet', 'foot'] }),
      small: unit('in', INCH, { spellings: ['"', 'inch', 'inches'], readUpTo: 1 }),
    },
    SI: { base: unit('m'), small: unit('mm', 1e-3, { readUpTo: 1 }) },
  },
  area: {
    US: { base: unit('ft²', FOOT ** 2), small: unit('in²', INCH ** 2, { readUpTo: 0.1 }) },
    SI: { base: unit('m²'), small: unit('mm²', 1e-6, { readUpTo: 0.1 }) },
  },
  flow: {
    US: {
      base: unit('cfs', FOOT ** 3),
      small: unit('gpm', US_GALLON / 60, { readUpTo: 0.15 }),
      daily: unit('MGD', (1e6 * US_GALLON) / 86400),
    },
    SI: { base: unit('m³/s'), small: unit('L/s', 1e-3, { readUpTo: 1 }) },
  },
  slope: {
    US: { base: unit('ft/ft'), small: percent },
    SI: { base: unit('m/m'), small: percent, reciprocal: oneIn },
  },
  velocity: { US: { base: unit('ft/s', FOOT, { spellings: ['fps'] }) }, SI: { base: unit('m/s') } },
  stress: {
    US: { base: unit('lb/ft²', POUND_FORCE / FOOT ** 2, { spellings: ['psf'] }) },
    SI: { base: unit('Pa') },
  },
  sideSlope: inBothSystems(unit('H : 1V')),
  angle: inBothSystems(unit('deg', 1, { spellings: ['°'] })),
  share: inBothSystems(percent),
  dimensionless: inBothSystems(unit('')),
};

/** C in Q = C·L·H^e has the unit length^(2 − e) per second. */
function weirCoefficientUnit(exponent, unitSystem) {
  const { name, size } = UNITS.length[unitSystem].base;
  const power = Number((2 - exponent).toFixed(6));
  return unit(`${name}^(2-e)/s`, size ** (2 - exponent), { label: `${name}^${power}/s` });
}

/** A quantity's units by kind. `values` matters where the unit rests on another variable. */
export const unitsOf = (quantity, unitSystem, values) =>
  quantity.dimension === 'coefficient'
    ? { base: weirCoefficientUnit(quantity.exponentOf(values), unitSystem) }
    : UNITS[quantity.dimension][unitSystem];

/** The named unit as { unitSystem, kind, unit }. One that both systems have is found in the `likeliest`. */
export function findUnit(quantity, name, values, likeliest = 'US') {
  for (const unitSystem of [likeliest, likeliest === 'US' ? 'SI' : 'US']) {
    const units = unitsOf(quantity, unitSystem, values);
    for (const kind in units) if (units[kind].name === name) return { unitSystem, kind, unit: units[kind] };
  }
  return undefined;
}

/** The named unit, or the nearest thing to it in `unitSystem`: mm for in, L/s for MGD. With no name, the base unit. */
export function counterpartOf(quantity, name, unitSystem, values) {
  const units = unitsOf(quantity, unitSystem, values);
  const kind = (name && findUnit(quantity, name, values, unitSystem)?.kind) || 'base';
  return units[kind] ?? units.small;
}

/** Whether a unit's label stands before its number, as in "1 in 200". */
export const leadsNumber = (label) => label === oneIn.label;

// "1 in 0" must be a number that can be stored, and refused.
const STEEPEST = 1e300;

export function toSI(number, { size, isReciprocal }) {
  const value = isReciprocal ? Math.min(1 / number, STEEPEST) : number * size;
  // Dropping the last binary digit makes 24 in and 2 ft the same number.
  return Number(value.toPrecision(15));
}

export const fromSI = (value, { size, isReciprocal }) => (isReciprocal ? 1 / value : value / size);
