import { exceeds } from './bisection.js';
import { INCH, toSI } from './units.js';

const series = (from, to, step) => Array.from({ length: (to - from) / step + 1 }, (_, i) => from + i * step);
const inMetres = (sizes, size) => sizes.map((nominal) => toSI(nominal, { size }));

const SIZES = {
  US: inMetres([...series(4, 12, 2), ...series(15, 36, 3), ...series(42, 144, 6)], INCH),
  SI: inMetres([...series(100, 300, 50), ...series(375, 900, 75), ...series(1050, 3600, 150)], 1e-3),
};

export const nextStandardDiameter = (diameter, unitSystem) =>
  SIZES[unitSystem].find((size) => !exceeds(diameter, size));

const NEAR_MISS = 0.005;

/** A size so little under the diameter that the two read alike, which would make the next size look wrong. */
export const sizeJustMissed = (diameter, unitSystem) =>
  SIZES[unitSystem].find((size) => exceeds(diameter, size) && diameter < size * (1 + NEAR_MISS));
