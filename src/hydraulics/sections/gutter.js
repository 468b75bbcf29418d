/** A vertical curb at x = 0, a pan of `gutterWidth` at `gutterSlope`, then pavement at `crossSlope`. */
export function gutter({ crossSlope, gutterWidth = 0, gutterSlope = crossSlope }) {
  const panRise = gutterWidth * gutterSlope;

  /** Measured from the spread, which a gutter's formula takes, so that no digit is lost on the way through depth. */
  function across(spread) {
    const pan = Math.min(spread, gutterWidth);
    const pavement = spread - pan;
    const edgeDepth = pavement * crossSlope;
    const depth = edgeDepth + pan * gutterSlope;
    return { pan, pavement, edgeDepth, depth };
  }

  function atSpread(spread) {
    const { pan, pavement, edgeDepth, depth } = across(spread);
    return {
      area: (pan * (depth + edgeDepth) + pavement * edgeDepth) / 2,
      wettedPerimeter: depth + pan * Math.hypot(1, gutterSlope) + pavement * Math.hypot(1, crossSlope),
      topWidth: spread,
      depth,
    };
  }

  function spreadAt(depth) {
    const panDepth = Math.min(depth, panRise);
    return panDepth / gutterSlope + (depth - panDepth) / crossSlope;
  }

  const bed = (depth) => [
    [0, depth],
    ...[0, Math.min(depth, panRise), depth].map((height) => [spreadAt(height), height]),
  ];

  return { across, atSpread, spreadAt, bed };
}
