import { bisect } from '../bisection.js';

const SLICES = 200;
const DRAWN_SEGMENTS = 72;

/**
 * A closed section with x = (span/2)·sin φ and y = (rise/2)·(1 − cos φ).
 * `measure(φ)` gives the area and perimeter from the invert up to φ on both sides.
 */
function conduit(span, rise, measure) {
  const airAbove = (depth) => Math.max(rise - depth, 0);
  // Unlike acos(1 − 2y/rise), this keeps its digits at both invert and crown.
  const angleAt = (depth) => 2 * Math.atan2(Math.sqrt(depth), Math.sqrt(airAbove(depth)));

  function at(depth) {
    const wetted = measure(angleAt(depth));
    wetted.topWidth = ((2 * span) / rise) * Math.sqrt(depth * airAbove(depth));
    return wetted;
  }

  // Manning flow goes as A^(5/3)/P^(2/3), so it peaks where 2·(dP/dy)/P has risen to 5·T/A.
  function frictionOverGain(depth) {
    const { area, wettedPerimeter, topWidth } = at(depth);
    const wallLean = ((span / rise) ** 2 * (rise - 2 * depth)) / topWidth;
    const perimeterPerDepth = 2 * Math.sqrt(1 + wallLean ** 2);
    return (2 * perimeterPerDepth * area) / (5 * topWidth * wettedPerimeter);
  }

  function bed(depth) {
    const edge = angleAt(depth);
    return Array.from({ length: DRAWN_SEGMENTS + 1 }, (_, index) => {
      const angle = edge * ((2 * index) / DRAWN_SEGMENTS - 1);
      return [(span / 2) * Math.sin(angle), rise * Math.sin(angle / 2) ** 2];
    });
  }

  return { crown: rise, at, bed, peakDepth: () => bisect(frictionOverGain, 1, rise / 2, rise) };
}

// The subtraction cancels at small angles, where its series is exact to rounding.
const angleLessSine = (angle) =>
  angle < 0.01 ? (angle ** 3 / 6) * (1 - angle ** 2 / 20 + angle ** 4 / 840) : angle - Math.sin(angle);

export const circle = (diameter) =>
  conduit(diameter, diameter, (angle) => ({
    area: ((diameter * diameter) / 8) * angleLessSine(2 * angle),
    wettedPerimeter: diameter * angle,
    topWidth: 0,
  }));

/** Simpson's rule over equal steps of φ. Rotating (sin, cos) by one step saves a sine call for each slice. */
export const ellipse = (span, rise) =>
  conduit(span, rise, (angle) => {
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
    return { area: (span * rise * areaSum * step) / 6, wettedPerimeter: (arcSum * step) / 3, topWidth: 0 };
  });
