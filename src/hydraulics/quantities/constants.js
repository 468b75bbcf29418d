import { FOOT, POUND_FORCE } from './units.js';

// Each system's constant as its manual prints it. The pairs are not exact conversions of each other.
// `usUnit` is the unit of the US figure, in SI.
export const CONSTANTS = {
  manning: { symbol: 'k', name: 'Manning unit constant', US: 1.486, SI: 1, usUnit: FOOT ** (1 / 3) },
  gutter: { symbol: 'Ku', name: 'Gutter unit constant', US: 0.56, SI: 0.376, usUnit: FOOT ** (1 / 3) },
  weir: { symbol: 'Cw', name: 'Weir coefficient', US: 3.33, SI: 1.84, usUnit: FOOT ** (1 / 2) },
  broadWeir: { symbol: 'Cw', name: 'Broad crest coefficient', US: 2.63, SI: 1.45, usUnit: FOOT ** (1 / 2) },
  // The two terms of a sharp crest's coefficient from its height, which its formula prints.
  crestBase: { US: 3.27, SI: 1.81, usUnit: FOOT ** (1 / 2) },
  crestGain: { US: 0.4, SI: 0.22, usUnit: FOOT ** (1 / 2) },
  cipolletti: { symbol: 'C', name: 'Cipolletti coefficient', US: 3.367, SI: 1.859, usUnit: FOOT ** (1 / 2) },
  gravity: {
    symbol: 'g',
    name: 'Gravity',
    US: 32.174,
    SI: 9.81,
    usUnit: FOOT,
    unitLabel: { US: 'ft/s²', SI: 'm/s²' },
  },
  unitWeight: {
    symbol: 'γ',
    name: 'Unit weight of water',
    US: 62.4,
    SI: 9810,
    usUnit: POUND_FORCE / FOOT ** 3,
    unitLabel: { US: 'lb/ft³', SI: 'N/m³' },
  },
};

const restated = (valueOf) =>
  Object.fromEntries(Object.entries(CONSTANTS).map(([key, constant]) => [key, valueOf(constant)]));

/** Each system's constants restated in SI, so that one SI formula gives either system's hand result. */
export const CONSTANTS_IN_SI = {
  US: restated(({ US, usUnit }) => US * usUnit),
  SI: restated(({ SI }) => SI),
};
