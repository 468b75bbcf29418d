import { FOOT } from './units.js';

// Each system's constant as its manual prints it. The pairs are not exact conversions of each other.
// `lengthPower` is the power of length in the constant's unit.
export const CONSTANTS = {
  manning: { symbol: 'k', name: 'Manning unit constant', US: 1.486, SI: 1, lengthPower: 1 / 3 },
  gutter: { symbol: 'Ku', name: 'Gutter unit constant', US: 0.56, SI: 0.376, lengthPower: 1 / 3 },
  cipolletti: { symbol: 'C', name: 'Cipolletti coefficient', US: 3.367, SI: 1.859, lengthPower: 1 / 2 },
  gravity: {
    symbol: 'g',
    name: 'Gravity',
    US: 32.174,
    SI: 9.81,
    lengthPower: 1,
    unit: { US: 'ft/s²', SI: 'm/s²' },
  },
};

const inMetres = (unitSystem, length) =>
  Object.fromEntries(
    Object.entries(CONSTANTS).map(([key, constant]) => [
      key,
      constant[unitSystem] * length ** constant.lengthPower,
    ]),
  );

/** Each system's constants restated in metres, so that one SI formula gives either system's hand result. */
export const CONSTANTS_IN_SI = { US: inMetres('US', FOOT), SI: inMetres('SI', 1) };
