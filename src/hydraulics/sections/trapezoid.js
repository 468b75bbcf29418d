// A section answers `at(depth)` with its wetted area, perimeter and top width, and `bed(depth)` with its wetted
// boundary as [x, y] points from left to right. Lengths are metres, and y is 0 at the lowest point.
// Sections are classes because a search makes one at every step, where closures would cost more than the formula.

class Trapezoid {
  constructor(width, leftSlope, rightSlope) {
    this.width = width;
    this.leftSlope = leftSlope;
    this.rightSlope = rightSlope;
  }

  at(depth) {
    const { width, leftSlope: left, rightSlope: right } = this;
    const topWidth = width + (left + right) * depth;
    return {
      area: ((width + topWidth) / 2) * depth,
      wettedPerimeter: width + (Math.sqrt(1 + left * left) + Math.sqrt(1 + right * right)) * depth,
      topWidth,
    };
  }

  bed(depth) {
    return [
      [-this.leftSlope * depth, depth],
      [0, 0],
      [this.width, 0],
      [this.width + this.rightSlope * depth, depth],
    ];
  }
}

/** Side slopes are run per unit rise. A rectangle has none, and a V has no width. */
export const trapezoid = (width, leftSlope, rightSlope) => new Trapezoid(width, leftSlope, rightSlope);
