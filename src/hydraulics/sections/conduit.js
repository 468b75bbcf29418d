import { findRoot } from '../solving/rootFinder.js';
import { reachesCrown } from './box.js';

const SLICES = 200;
const DRAWN_SEGMENTS = 72;

/**
 * A closed section with x = (span/2)·sin φ and y = (rise/2)·(1 − cos φ).
 * `measure(span, rise, φ)` gives the area and perimeter from the invert up to φ on both sides.
 */
function conduit(span, rise, measure, knownPeak) {
  const airAbove = (depth) => (reachesCrown(depth, rise) ? 0 : rise - depth);
  // Unlike acos(1 − 2y/rise), this keeps its digits at both invert and crown.
  const angleAt = (depth) => 2 * Math.atan(Math.sqrt(depth / airAbove(depth)));

  function at(depth) {
    const { area, wettedPerimeter } = measure(span, rise, angleAt(depth));
    return { area, wettedPerimeter, topWidth: ((2 * span) / rise) * Math.sqrt(depth * airAbove(depth)) };
  }

  // Manning flow goes as A^(5/3)/P^(2/3), so it peaks where 2·(dP/dy)/P has risen to 5·T/A.
  function frictionOverGain(air) {
    const depth = rise - air;
    const { area, wettedPerimeter, topWidth } = at(depth);
    const wallLean = ((span / rise) ** 2 * (rise - 2 * depth)) / topWidth;
    const perimeterPerDepth = 2 * Math.sqrt(1 + wallLean ** 2);
    return (2 * perimeterPerDepth * area) / (5 * topWidth * wettedPerimeter);
  }

  let peak = knownPeak;
  const peakDepth = () => (peak ??= rise - findRoot(frictionOverGain, 1, rise / 100, rise / 4));

  function bed(depth) {
    const edge = angleAt(depth);
    return Array.from({ length: DRAWN_SEGMENTS + 1 }, (_, index) => {
      const angle = edge * ((2 * index) / DRAWN_SEGMENTS - 1);
      return [(span / 2) * Math.sin(angle), rise * Math.sin(angle / 2) ** 2];
    });
  }

  return { crown: rise, highestSurface: rise, at, bed, peakDepth };
}

// The subtraction cancels at small angles, where its series is exact to rounding.
function angleLessSine(angle) {
  if (angle >= 0.01) return angle - Math.sin(angle);
  const square = angle * angle;
  return ((angle * square) / 6) * (1 - square / 20 + (square * square) / 840);
}

const measureCircle = (diameter, rise, angle) => ({
  area: ((diameter * diameter) / 8) * angleLessSine(2 * angle),
  wettedPerimeter: diameter * angle,
});

const CIRCLE_PEAK = conduit(1, 1, measureCircle).peakDepth();

export const circle = (diameter) => conduit(diameter, diameter, measureCircle, CIRCLE_PEAK * diameter);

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

export const ellipse = (span, rise) => conduit(span, rise, measureEllipse);
