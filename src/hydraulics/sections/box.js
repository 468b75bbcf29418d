import { trapezoid } from './trapezoid.js';

// A closed section also has a `crown`, the `highestSurface` at which its water is still free, the `peakDepth()` at
// which it carries most, and the `fastestDepth()` at which its hydraulic radius is greatest.

/** Within rounding of the crown a section is full, and must not report a sliver of free surface. */
export const reachesCrown = (depth, crown) => depth > crown * (1 - 1e-14);

/** Water that touches the roof wets all of it at once, so a box carries most just under that. */
class Box {
  constructor(width, height) {
    this.open = trapezoid(width, 0, 0);
    this.crown = height;
    this.highestSurface = height * (1 - 1e-12);
  }

  at(depth) {
    if (!reachesCrown(depth, this.crown)) return this.open.at(depth);
    const { area, wettedPerimeter, topWidth: roof } = this.open.at(this.crown);
    return { area, wettedPerimeter: wettedPerimeter + roof, topWidth: 0 };
  }

  peakDepth() {
    return this.highestSurface;
  }

  fastestDepth() {
    return this.highestSurface;
  }

  bed(depth) {
    return this.open.bed(depth);
  }
}

export const box = (width, height) => new Box(width, height);
