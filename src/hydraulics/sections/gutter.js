/** A vertical curb at x = 0, a pan of `gutterWidth` at `gutterSlope`, then pavement at `crossSlope` up to any `crown`. */
class Gutter {
  constructor({ crossSlope, gutterWidth = 0, gutterSlope = crossSlope, crown = Infinity }) {
    this.crossSlope = crossSlope;
    this.gutterWidth = gutterWidth;
    this.gutterSlope = gutterSlope;
    this.toCrown = crown;
  }

  /** Measured from the spread, which a gutter's formula takes, so that no digit is lost on the way through depth. */
  across(spread) {
    const pan = Math.min(spread, this.gutterWidth);
    const pavement = spread - pan;
    const edgeDepth = pavement * this.crossSlope;
    return { pan, pavement, edgeDepth, depth: edgeDepth + pan * this.gutterSlope };
  }

  atSpread(spread) {
    const { crossSlope, gutterSlope } = this;
    const { pan, edgeDepth, depth } = this.across(spread);
    const topWidth = Math.min(spread, this.toCrown);
    const pavement = topWidth - pan;
    const crownDepth = (spread - topWidth) * crossSlope;
    return {
      area: (pan * (depth + edgeDepth) + pavement * (edgeDepth + crownDepth)) / 2,
      wettedPerimeter:
        depth + pan * Math.sqrt(1 + gutterSlope ** 2) + pavement * Math.sqrt(1 + crossSlope ** 2),
      topWidth,
      depth,
      crownDepth,
    };
  }

  spreadAt(depth) {
    const panDepth = Math.min(depth, this.gutterWidth * this.gutterSlope);
    return panDepth / this.gutterSlope + (depth - panDepth) / this.crossSlope;
  }

  /** The road's surface at a distance from the curb. */
  pointAt(distance) {
    return [distance, this.across(distance).depth];
  }

  bed(depth) {
    const reach = Math.min(this.spreadAt(depth), this.toCrown);
    const road = [0, Math.min(reach, this.gutterWidth), reach].map((distance) => this.pointAt(distance));
    return [[0, depth], ...road, [reach, depth]];
  }
}

export const gutter = (values) => new Gutter(values);
