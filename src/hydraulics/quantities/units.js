export const UNIT_SYSTEMS = ['US', 'SI'];

export const FOOT = 0.3048;
export const INCH = 0.0254;
export const POUND_FORCE = 4.4482216152605;
const US_GALLON = 231 * INCH ** 3;

/**
 * `name` is stored with each entry, so it never changes. `size` is one of the unit, in SI. `mark` is another way to
 * type it, and `readUpTo` the most that anyone would say in it.
 */
const unit = (name, size = 1, more) => ({ name, label: name, size, ...more });
const inBothSystems = (base) => ({ US: { base }, SI: { base } });

const percent = unit('%', 0.01, { readUpTo: Infinity });

// Results are shown in the `base` unit, and read a second time in the `small` one.
const UNITS = {
  length: {
    US: { base: unit('ft', FOOT, { mark: "'" }), small: unit('in', INCH, { mark: '"', readUpTo: 200 }) },
    SI: { base: unit('m'), small: unit('mm', 1e-3, { readUpTo: 5000 }) },
  },
  area: {
    US: { base: unit('ft²', FOOT ** 2), small: unit('in²', INCH ** 2, { readUpTo: 1000 }) },
    SI: { base: unit('m²'), small: unit('mm²', 1e-6, { readUpTo: 1e5 }) },
  },
  flow: {
    US: {
      base: unit('cfs', FOOT ** 3),
      small: unit('gpm', US_GALLON / 60, { readUpTo: 5e4 }),
      daily: unit('MGD', (1e6 * US_GALLON) / 86400),
    },
    SI: { base: unit('m³/s'), small: unit('L/s', 1e-3, { readUpTo: 1e4 }) },
  },
  slope: { US: { base: unit('ft/ft'), small: percent }, SI: { base: unit('m/m'), small: percent } },
  velocity: { US: { base: unit('ft/s', FOOT) }, SI: { base: unit('m/s') } },
  stress: { US: { base: unit('lb/ft²', POUND_FORCE / FOOT ** 2) }, SI: { base: unit('Pa') } },
  sideSlope: inBothSystems(unit('H : 1V')),
  angle: inBothSystems(unit('deg')),
  share: inBothSystems(percent),
  dimensionless: inBothSystems(unit('')),
};

/** C in Q = C·L·H^e has the unit length^(2 − e) per second. */
function weirCoefficientUnit(exponent, unitSystem) {
  const { name, size } = UNITS.length[unitSystem].base;
  const power = Number((2 - exponent).toFixed(6));
  return unit(`${name}^(2-e)/s`, size ** (2 - exponent), { label: `${name}^${power}/s` });
}

/** A quantity's { base, small, daily } units. `values` matters where the unit rests on another variable. */
export const unitsOf = (quantity, unitSystem, values) =>
  quantity.dimension === 'coefficient'
    ? { base: weirCoefficientUnit(quantity.exponentOf(values), unitSystem) }
    : UNITS[quantity.dimension][unitSystem];

const everyUnit = (quantity, values) =>
  UNIT_SYSTEMS.flatMap((system) => Object.entries(unitsOf(quantity, system, values)));

export const unitNamed = (quantity, name, values) =>
  everyUnit(quantity, values).find(([, candidate]) => candidate.name === name)?.[1];

/** The named unit, or what does its job in `unitSystem`: mm for in, L/s for gpm. */
export function counterpartOf(quantity, name, unitSystem, values) {
  const [job] = everyUnit(quantity, values).find(([, candidate]) => candidate.name === name) ?? [];
  const units = unitsOf(quantity, unitSystem, values);
  return units[job] ?? units.base;
}

// Dropping the product's last binary digit makes 24 in and 2 ft the same number.
export const toSI = (number, { size }) => Number((number * size).toPrecision(15));

export const fromSI = (value, { size }) => value / size;
