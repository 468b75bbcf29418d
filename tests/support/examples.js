import { byHand } from './handFormulas.js';

const bed = { slope: 0.005, n: 0.013 };
const banks = { leftSlope: 4, rightSlope: 3 };
const road = { crossSlope: 0.02, roadSlope: 0.01, spread: 8, n: 0.016 };

/** Each structure's unknowns, and one ordinary case, in feet or in metres, with its coefficient at the default. */
const CASES = {
  circularPipe: [['flow', 'depth', 'diameter', 'slope'], { depth: 1.2, diameter: 2, ...bed }],
  ellipticalPipe: [['flow', 'depth', 'slope'], { depth: 1.2, span: 3.2, rise: 2, ...bed }],
  rectChannel: [['flow', 'depth', 'height', 'width', 'slope'], { depth: 1.5, width: 4, ...bed }],
  trapChannel: [['flow', 'depth', 'width', 'slope'], { depth: 1.5, width: 4, ...banks, ...bed }],
  vChannel: [['flow', 'depth', 'slope'], { depth: 1.5, ...banks, ...bed }],
  gutterUniform: [['flow', 'crossSlope', 'roadSlope', 'spread'], road],
  gutterComposite: [
    ['flow', 'crossSlope', 'roadSlope', 'spread'],
    { ...road, gutterWidth: 2, gutterSlope: 0.1 },
  ],
  weirRect: [['flow', 'length', 'head'], { length: 4, head: 0.8 }],
  weirVNotch: [['flow', 'angle', 'head'], { angle: 60, head: 0.8 }],
  weirCipolletti: [['flow', 'length', 'head'], { length: 4, head: 0.8 }],
  weirGeneric: [['flow', 'length', 'head'], { length: 4, head: 0.8, coefficient: 2.7, exponent: 1.6 }],
  orificeRect: [['flow', 'height', 'head'], { height: 0.5, width: 1.2, head: 2 }],
  orificeCircular: [['flow', 'diameter', 'head'], { diameter: 0.75, head: 2 }],
  orificeGeneric: [['flow', 'area', 'head'], { area: 0.4, head: 2 }],
};

export const STRUCTURE_TYPES = Object.keys(CASES);

export const unknownsOf = (structureType) => CASES[structureType][0];

/** Hides one variable of a fully known case: { inputs, answer }. With no freeboard, a channel's height is its depth. */
export function hide(structureType, solveFor, known) {
  const hidden = structureType === 'rectChannel' && solveFor === 'height' ? 'depth' : solveFor;
  const { [hidden]: answer, ...inputs } = known;
  return { inputs, answer };
}

export function example(structureType, solveFor, unitSystem = 'US') {
  const [, known] = CASES[structureType];
  const flow = Number(byHand(structureType, unitSystem, known).flow.toPrecision(7));
  return { structureType, solveFor, known, ...hide(structureType, solveFor, { flow, ...known }) };
}

export const ALL_CALCULATIONS = STRUCTURE_TYPES.flatMap((structureType) =>
  unknownsOf(structureType).map((solveFor) => example(structureType, solveFor)),
);
