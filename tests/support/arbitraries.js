import fc from 'fast-check';

export const SEEDED = { seed: 20270106, numRuns: 150 };

/** Spread evenly over the orders of magnitude from `low` to `high`. */
export const between = (low, high) =>
  fc.noBias(fc.integer({ min: 0, max: 1e6 })).map((step) => low * (high / low) ** (step / 1e6));

const size = between(0.05, 30);
const bed = { slope: between(1e-5, 0.5), n: between(0.009, 0.19) };
const banks = { leftSlope: between(0.1, 20), rightSlope: fc.oneof(fc.constant(0), between(0.1, 20)) };
const road = { crossSlope: between(0.005, 0.1), roadSlope: bed.slope, n: bed.n };
const head = between(0.005, 10);
const coefficient = between(0.3, 0.99);
// Up to the peak, past which the solver returns the lower depth. A circle's is at 0.938, and a tall ellipse's above 0.92.
const fillUpTo = (peak) => fc.oneof(between(0.001, 0.8), between(0.8, peak));

const derived = (shape, derive) => fc.record(shape).map(derive);

/** From a trickle over the invert to deep water. */
const inWall = (sizeKey, more) =>
  derived({ [sizeKey]: size, cover: between(0.01, 20), coefficient, ...more }, ({ cover, ...rest }) => ({
    ...rest,
    head: (cover - 0.5) * rest[sizeKey],
  }));

/** Everything but the flow, from a 50 mm pipe a thousandth full to a river. */
export const KNOWN = {
  circularPipe: derived({ diameter: size, fill: fillUpTo(0.938), ...bed }, ({ fill: ratio, ...rest }) => ({
    ...rest,
    depth: ratio * rest.diameter,
  })),
  ellipticalPipe: derived(
    { rise: size, shape: between(0.3, 4), fill: fillUpTo(0.92), ...bed },
    ({ fill: ratio, shape, ...rest }) => ({
      ...rest,
      span: shape * rest.rise,
      depth: ratio * rest.rise,
    }),
  ),
  rectChannel: fc.record({ width: between(0.05, 500), depth: between(0.001, 8), ...bed }),
  trapChannel: fc.record({ width: between(0.05, 500), depth: between(0.001, 8), ...banks, ...bed }),
  vChannel: fc.record({ depth: between(0.001, 8), ...banks, ...bed }),
  gutterUniform: fc.record({ spread: size, ...road }),
  gutterComposite: derived(
    { gutterWidth: between(0.2, 2), reach: between(1.05, 20), gutterSlope: between(0.01, 0.3), ...road },
    ({ reach, ...rest }) => ({ ...rest, spread: reach * rest.gutterWidth }),
  ),
  weirRect: fc.record({ length: size, head, coefficient: between(1, 4) }),
  weirVNotch: fc.record({ angle: between(20, 119.99), head, coefficient }),
  weirCipolletti: fc.record({ length: size, head }),
  weirGeneric: fc.record({ length: size, head, coefficient: between(1, 4), exponent: between(0.5, 3) }),
  orificeRect: inWall('height', { width: size }),
  orificeCircular: inWall('diameter'),
  orificeGeneric: fc.record({ area: size, head, coefficient }),
};

const closedBox = derived(
  { width: size, height: size, fill: between(0.001, 0.999), ...bed },
  ({ fill: ratio, ...rest }) => ({
    ...rest,
    depth: ratio * rest.height,
  }),
);

/** Every structure under every option of its choice: { structureType, choices, known }. */
export const VARIANTS = [
  ...Object.entries(KNOWN).map(([structureType, known]) => [structureType, {}, known]),
  ['rectChannel', { top: 'closed' }, closedBox],
  ...['one', 'two'].map((contractions) => ['weirRect', { contractions }, KNOWN.weirRect]),
  ['weirRect', { crest: 'broad' }, KNOWN.weirRect],
  ...['horizontal', 'submerged'].flatMap((opening) => [
    ['orificeRect', { opening }, fc.record({ width: size, height: size, head, coefficient })],
    ['orificeCircular', { opening }, fc.record({ diameter: size, head, coefficient })],
  ]),
].map(([structureType, choices, known]) => ({ structureType, choices, known }));

const withPart = (variant, detail, arbitrary, derive) => ({
  ...variant,
  detail: [variant.detail, detail].filter(Boolean).join(' and '),
  known: fc.tuple(variant.known, arbitrary).map(([known, drawn]) => ({ ...known, ...derive(known, drawn) })),
});

const ofType = (pattern, variants = VARIANTS) =>
  variants.filter(({ structureType }) => pattern.test(structureType));

const weirsWithParts = ofType(/weirRect/).flatMap((weir) => {
  const isBroad = weir.choices.crest === 'broad';
  const key = isBroad ? 'breadth' : 'crestHeight';
  const sloped = isBroad
    ? [withPart(weir, 'sideSlope', between(0.1, 10), (_, sideSlope) => ({ sideSlope }))]
    : [];
  const measured = (each) =>
    withPart(each, key, between(0.1, 8), (_, value) => ({ coefficient: undefined, [key]: value }));
  return [...sloped, ...[weir, ...sloped].map(measured)];
});

/** The same with each `detail`, alone and together. */
export const DETAILED = [
  ...ofType(/trapChannel|vChannel/).map((ditch) =>
    withPart(ditch, 'height', between(1.01, 5), ({ depth }, room) => ({ height: depth * room })),
  ),
  ...ofType(/gutter/).map((gutter) =>
    withPart(gutter, 'crown', between(0.05, 3), ({ spread, gutterWidth: pan = 0 }, share) => ({
      crown: pan + share * (spread - pan),
    })),
  ),
  ...weirsWithParts,
  ...[...ofType(/weir/), ...weirsWithParts].map((weir) =>
    withPart(weir, 'tailwater', between(0.001, 0.99), ({ head: H }, drop) => ({ tailwater: H * (1 - drop) })),
  ),
];
