import { trapezoid } from './trapezoid.js';

// A closed section also has a `crown`, the `highestSurface` at which its water is still free, and the `peakDepth()`
// at which it carries most.

/** Within rounding of the crown a section is full, and must not report a sliver of free surface. */
export const reachesCrown = (depth, crown) => depth > crown * (1 - 1e-14);

/** Water that touches the roof wets all of it at once, so a box carries most just under that. */
export function box(width, height) {
  const open = trapezoid(width, 0, 0);
  const underRoof = height * (1 - 1e-12);
  return {
    crown: height,
    highestSurface: underRoof,
    at: (depth) =>
      reachesCrown(depth, height)
        ? { area: width * height, wettedPerimeter: 2 * (width + height), topWidth: 0 }
        : open.at(depth),
    bed: open.bed,
    peakDepth: () => underRoof,
  };
}
