export const UNIT_SYSTEMS = ['US', 'SI'];

export const FOOT = 0.3048;
export const INCH = 0.0254;
const US_GALLON = 231 * INCH ** 3;

/** `size` is one of the unit, in SI. `mark` is another way to type it. */
const unit = (label, size = 1, mark) => ({ label, size, mark });
const inBothSystems = (...units) => ({ US: units, SI: units });

// For each system: the unit that fields use, then the one behind the unit key and the second reading.
const UNITS = {
  length: { US: [unit('ft', FOOT, "'"), unit('in', INCH, '"')], SI: [unit('m'), unit('mm', 1e-3)] },
  area: { US: [unit('ft²', FOOT ** 2), unit('in²', INCH ** 2)], SI: [unit('m²'), unit('mm²', 1e-6)] },
  flow: { US: [unit('cfs', FOOT ** 3), unit('gpm', US_GALLON / 60)], SI: [unit('m³/s'), unit('L/s', 1e-3)] },
  slope: { US: [unit('ft/ft'), unit('%', 0.01)], SI: [unit('m/m'), unit('%', 0.01)] },
  velocity: { US: [unit('ft/s', FOOT)], SI: [unit('m/s')] },
  pipeSize: { US: [unit('in', INCH)], SI: [unit('mm', 1e-3)] },
  sideSlope: inBothSystems(unit('H : 1V')),
  angle: inBothSystems(unit('deg')),
  percent: inBothSystems(unit('%', 0.01)),
  dimensionless: inBothSystems(unit('')),
};

/** C in Q = C·L·H^e has the unit length^(2 − e) per second. */
export function weirCoefficientUnit(exponent, unitSystem) {
  const [length] = UNITS.length[unitSystem];
  const power = Number((2 - exponent).toFixed(6));
  return unit(`${length.label}^${power}/s`, length.size ** (2 - exponent));
}

/** A quantity's main unit and its second one, if any. `values` matters where the unit rests on another variable. */
export function unitsOf(quantity, unitSystem, values) {
  return quantity.dimension === 'coefficient'
    ? [weirCoefficientUnit(quantity.exponentOf(values), unitSystem)]
    : UNITS[quantity.dimension][unitSystem];
}

// Dropping the product's last binary digit makes 24 in and 2 ft the same number.
export const toSI = (number, { size }) => Number((number * size).toPrecision(15));

export const fromSI = (value, { size }) => value / size;
