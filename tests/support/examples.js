import { byHand } from './handFormulas.js';

const bed = { slope: 0.005, n: 0.013 };
const banks = { leftSlope: 4, rightSlope: 3 };
const road = { crossSlope: 0.02, roadSlope: 0.01, spread: 8, n: 0.016 };

/** Each structure's unknowns, and one ordinary case, in feet or in metres, with its coefficient at the default. */
const CASES = {
  circularPipe: [['flow', 'depth', 'diameter', 'slope', 'n'], { depth: 1.2, diameter: 2, ...bed }],
  ellipticalPipe: [['flow', 'depth', 'slope', 'n'], { depth: 1.2, span: 3.2, rise: 2, ...bed }],
  rectChannel: [['flow', 'depth', 'height', 'width', 'slope', 'n'], { depth: 1.5, width: 4, ...bed }],
  trapChannel: [['flow', 'depth', 'width', 'slope', 'n'], { depth: 1.5, width: 4, ...banks, ...bed }],
  vChannel: [['flow', 'depth', 'slope', 'n'], { depth: 1.5, ...banks, ...bed }],
  gutterUniform: [['flow', 'crossSlope', 'roadSlope', 'spread', 'n'], road],
  gutterComposite: [
    ['flow', 'crossSlope', 'roadSlope', 'spread', 'n'],
    { ...road, gutterWidth: 2, gutterSlope: 0.1 },
  ],
  weirRect: [['flow', 'length', 'head', 'coefficient'], { length: 4, head: 0.8 }],
  weirVNotch: [['flow', 'angle', 'head', 'coefficient'], { angle: 60, head: 0.8 }],
  weirCipolletti: [['flow', 'length', 'head'], { length: 4, head: 0.8 }],
  weirGeneric: [
    ['flow', 'length', 'head', 'coefficient'],
    { length: 4, head: 0.8, coefficient: 2.7, exponent: 1.6 },
  ],
  orificeRect: [['flow', 'height', 'head', 'width', 'coefficient'], { height: 0.5, width: 1.2, head: 2 }],
  orificeCircular: [['flow', 'diameter', 'head', 'coefficient'], { diameter: 0.75, head: 2 }],
  orificeGeneric: [['flow', 'area', 'head', 'coefficient'], { area: 0.4, head: 2 }],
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
  const [, usual] = CASES[structureType];
  const typical = { weirRect: 3.1, weirVNotch: 0.59 }[structureType] ?? 0.62;
  const known = solveFor === 'coefficient' ? { coefficient: typical, ...usual } : usual;
  const flow = Number(byHand(structureType, unitSystem, known).flow.toPrecision(7));
  return { structureType, solveFor, known, ...hide(structureType, solveFor, { flow, ...known }) };
}

export const ALL_CALCULATIONS = STRUCTURE_TYPES.flatMap((structureType) =>
  unknownsOf(structureType).map((solveFor) => example(structureType, solveFor)),
);
