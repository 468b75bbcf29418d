// A standard size is { id, values }: its nominal name, and the variables that it sets, in SI. Lists rise in size.
import { FOOT, INCH, toSI } from '../../quantities/units.js';

const series = (from, to, step) => Array.from({ length: (to - from) / step + 1 }, (_, i) => from + i * step);

const circles = (size, nominals) =>
  nominals.map((nominal) => ({ id: String(nominal), values: { diameter: toSI(nominal, { size }) } }));

export const INCH_SIZES = circles(INCH, [...series(4, 12, 2), ...series(15, 36, 3), ...series(42, 144, 6)]);

export const METRIC_SIZES = {
  by75: circles(1e-3, [100, 150, 200, 225, 250, ...series(300, 1050, 75), ...series(1200, 3600, 150)]),
  by100: circles(1e-3, [
    ...series(100, 300, 50),
    ...series(400, 1200, 100),
    1400,
    1500,
    ...series(1600, 3000, 200),
  ]),
};

// ASTM C507's nominal axes in inches, then the area (ft²) and hydraulic radius (ft) flowing full, as EPA SWMM 5.2
// tabulates them in src/solver/xsect.dat.
const PRECAST_ELLIPSES = [
  [14, 23, 1.8, 0.367],
  [19, 30, 3.3, 0.49],
  [22, 34, 4.1, 0.546],
  [24, 38, 5.1, 0.613],
  [27, 42, 6.3, 0.686],
  [29, 45, 7.4, 0.736],
  [32, 49, 8.8, 0.812],
  [34, 53, 10.2, 0.875],
  [38, 60, 12.9, 0.969],
  [43, 68, 16.6, 1.106],
  [48, 76, 20.5, 1.229],
  [53, 83, 24.8, 1.352],
  [58, 91, 29.5, 1.475],
  [63, 98, 34.6, 1.598],
  [68, 106, 40.1, 1.721],
  [72, 113, 46.1, 1.845],
  [77, 121, 52.4, 1.967],
  [82, 128, 59.2, 2.091],
  [87, 136, 66.4, 2.215],
  [92, 143, 74, 2.34],
  [97, 151, 82, 2.461],
  [106, 166, 99.2, 2.707],
  [116, 180, 118.6, 2.968],
];

const ellipses = (isUpright) =>
  PRECAST_ELLIPSES.map(([minor, major, area, radius]) => ({
    id: `${minor}x${major}`,
    values: {
      rise: toSI(isUpright ? major : minor, { size: INCH }),
      span: toSI(isUpright ? minor : major, { size: INCH }),
    },
    wetted: { area: area * FOOT ** 2, wettedPerimeter: (area / radius) * FOOT },
  }));

const LAID_FLAT = ellipses(false);
const UPRIGHT = ellipses(true);

/** Laid the same way as the given pipe. */
export const ellipticalSizes = ({ span, rise }) => (rise > span ? UPRIGHT : LAID_FLAT);

const isNear = (axis, nominal) => Math.abs(axis / nominal - 1) <= 0.03 + 1e-12;

export const precastSizeOf = (pipe) =>
  ellipticalSizes(pipe).find(
    ({ values }) => isNear(pipe.rise, values.rise) && isNear(pipe.span, values.span),
  );
