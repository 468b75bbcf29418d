import { findRoot } from '../numerics/rootFinder.js';
import { reachesCrown } from './box.js';

const SLICES = 200;
const DRAWN_SEGMENTS = 72;

/**
 * A closed section with x = (span/2)·sin φ and y = (rise/2)·(1 − cos φ).
 * `measure(span, rise, φ, sin 2φ)` gives the area and perimeter from the invert up to φ on both sides.
 */
class Conduit {
  constructor(span, rise, measure, knownPeak) {
    this.span = span;
    this.crown = rise;
    this.highestSurface = rise;
    this.measure = measure;
    this.peak = knownPeak;
  }

  airAbove(depth) {
    return reachesCrown(depth, this.crown) ? 0 : this.crown - depth;
  }

  // Unlike acos(1 − 2y/rise), this keeps its digits at both invert and crown.
  angleAt(depth) {
    return 2 * Math.atan(Math.sqrt(depth / this.airAbove(depth)));
  }

  at(depth) {
    const { span, crown: rise } = this;
    const sine = (2 * Math.sqrt(depth * this.airAbove(depth))) / rise;
    const cosine = 1 - (2 * depth) / rise;
    const { area, wettedPerimeter } = this.measure(span, rise, this.angleAt(depth), 2 * sine * cosine);
    return { area, wettedPerimeter, topWidth: span * sine };
  }

  // Manning flow goes as A^(5/3)/P^(2/3), so it peaks where 2·(dP/dy)/P has risen to 5·T/A.
  frictionOverGain(depth) {
    const { span, crown: rise } = this;
    const { area, wettedPerimeter, topWidth } = this.at(depth);
    const wallLean = ((span / rise) ** 2 * (rise - 2 * depth)) / topWidth;
    const perimeterPerDepth = 2 * Math.sqrt(1 + wallLean ** 2);
    return (2 * perimeterPerDepth * area) / (5 * topWidth * wettedPerimeter);
  }

  depthAtFriction(overGain) {
    const { crown } = this;
    return crown - findRoot((air) => this.frictionOverGain(crown - air), overGain, crown / 100, crown / 2);
  }

  peakDepth() {
    this.peak ??= this.depthAtFriction(1);
    return this.peak;
  }

  // A/P peaks where (dP/dy)/P has risen to T/A.
  fastestDepth() {
    return this.depthAtFriction(2 / 5);
  }

  bed(depth) {
    const edge = this.angleAt(depth);
    return Array.from({ length: DRAWN_SEGMENTS + 1 }, (_, index) => {
      const angle = edge * ((2 * index) / DRAWN_SEGMENTS - 1);
      return [(this.span / 2) * Math.sin(angle), this.crown * Math.sin(angle / 2) ** 2];
    });
  }
}

// The subtraction cancels at small angles, where its series is exact to rounding.
function angleLessSine(angle, sine) {
  if (angle >= 0.01) return angle - sine;
  const square = angle * angle;
  return ((angle * square) / 6) * (1 - square / 20 + (square * square) / 840);
}

const measureCircle = (diameter, rise, angle, sineOfTwice) => ({
  area: ((diameter * diameter) / 8) * angleLessSine(2 * angle, sineOfTwice),
  wettedPerimeter: diameter * angle,
});

const CIRCLE_PEAK = new Conduit(1, 1, measureCircle).peakDepth();

export const circle = (diameter) => new Conduit(diameter, diameter, measureCircle, CIRCLE_PEAK * diameter);

/** Simpson's rule over equal steps of φ. Rotating (sin, cos) by one step saves a sine call for each slice. */
function measureEllipse(span, rise, angle) {
  const step = angle / SLICES;
  const stepSine = Math.sin(step);
  const stepCosine = Math.cos(step);
  let sine = 0;
  let cosine = 1;
  let areaSum = 0;
  let arcSum = 0;
  for (let slice = 0; slice <= SLICES; slice++) {
    const weight = slice === 0 || slice === SLICES ? 1 : 2 + 2 * (slice % 2);
    const across = span * cosine;
    const up = rise * sine;
    areaSum += weight * sine * sine;
    arcSum += weight * Math.sqrt(across * across + up * up);
    const nextSine = sine * stepCosine + cosine * stepSine;
    cosine = cosine * stepCosine - sine * stepSine;
    sine = nextSine;
  }
  return { area: (span * rise * areaSum * step) / 6, wettedPerimeter: (arcSum * step) / 3 };
}

export const ellipse = (span, rise) => new Conduit(span, rise, measureEllipse);
