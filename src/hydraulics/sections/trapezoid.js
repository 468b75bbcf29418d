// A section answers `at(depth)` with its wetted area, perimeter and top width, and `bed(depth)` with its wetted
// boundary as [x, y] points from left to right. Lengths are metres, and y is 0 at the lowest point.

/** Side slopes are run per unit rise. A rectangle has none, and a V has no width. */
export function trapezoid(width, leftSlope, rightSlope) {
  const flare = leftSlope + rightSlope;
  const sidesPerDepth = Math.sqrt(1 + leftSlope ** 2) + Math.sqrt(1 + rightSlope ** 2);
  return {
    at: (depth) => ({
      area: (width + (flare * depth) / 2) * depth,
      wettedPerimeter: width + sidesPerDepth * depth,
      topWidth: width + flare * depth,
    }),
    bed: (depth) => [
      [-leftSlope * depth, depth],
      [0, 0],
      [width, 0],
      [width + rightSlope * depth, depth],
    ],
  };
}
