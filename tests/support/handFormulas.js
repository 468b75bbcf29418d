// The manuals' formulas written out literally, in each system's own units, sharing nothing with the solver.
import broadCrest from '../fixtures/broad-crest.json' with { type: 'json' };

const { PI, sqrt, sin, cos, tan, acos } = Math;

const CONSTANTS = {
  US: {
    k: 1.486,
    Ku: 0.56,
    cipolletti: 3.367,
    Cw: 3.33,
    broad: 2.63,
    crest: [3.27, 0.4],
    foot: 1,
    g: 32.174,
    gamma: 62.4,
  },
  SI: {
    k: 1,
    Ku: 0.376,
    cipolletti: 1.859,
    Cw: 1.84,
    broad: 1.45,
    crest: [1.81, 0.22],
    foot: 0.3048,
    g: 9.81,
    gamma: 9810,
  },
};

function circle({ diameter: D, depth: y }) {
  const theta = 2 * acos(1 - (2 * y) / D);
  return {
    area: (D * D * (theta - sin(theta))) / 8,
    wettedPerimeter: (D * theta) / 2,
    topWidth: D * sin(theta / 2),
  };
}

// The area is exact. The arc is five-point Gauss-Legendre on 40 panels, where the solver uses Simpson's rule.
const GAUSS = [
  [0, 128 / 225],
  ...[1, -1].flatMap((sign) => [
    [(sign * sqrt(5 - 2 * sqrt(10 / 7))) / 3, (322 + 13 * sqrt(70)) / 900],
    [(sign * sqrt(5 + 2 * sqrt(10 / 7))) / 3, (322 - 13 * sqrt(70)) / 900],
  ]),
];

function ellipse({ span, rise, depth }) {
  const [a, b] = [span / 2, rise / 2];
  const phi = acos(1 - depth / b);
  const panel = phi / 40;
  let wettedPerimeter = 0;
  for (let index = 0; index < 40; index++) {
    for (const [node, weight] of GAUSS) {
      const t = panel * (index + (node + 1) / 2);
      wettedPerimeter += panel * weight * Math.hypot(a * cos(t), b * sin(t));
    }
  }
  return { area: a * b * (phi - sin(phi) * cos(phi)), wettedPerimeter, topWidth: span * sin(phi) };
}

const trapezoid = ({ width: b = 0, depth: y, leftSlope: zL = 0, rightSlope: zR = 0 }) => ({
  area: b * y + ((zL + zR) * y * y) / 2,
  wettedPerimeter: b + y * (sqrt(1 + zL * zL) + sqrt(1 + zR * zR)),
  topWidth: b + (zL + zR) * y,
});

const box = (values) =>
  values.depth < values.height
    ? trapezoid(values)
    : { area: values.width * values.height, wettedPerimeter: 2 * (values.width + values.height) };

/** `top` names the inside height of a closed section. */
const manning =
  (shape, top) =>
  (values, { k, g, gamma }) => {
    const { n, slope: S, depth: y } = values;
    const flowIn = ({ area: A, wettedPerimeter: P }) => (k / n) * A * (A / P) ** (2 / 3) * sqrt(S);
    const wetted = shape(values);
    const flow = flowIn(wetted);
    const V = flow / wetted.area;
    const fullFlow = top && flowIn(shape({ ...values, depth: values[top] }));
    return {
      ...wetted,
      flow,
      ...(wetted.topWidth && { froude: V / sqrt((g * wetted.area) / wetted.topWidth) }),
      velocityHead: (V * V) / (2 * g),
      specificEnergy: y + (V * V) / (2 * g),
      shear: (gamma * wetted.area * S) / wetted.wettedPerimeter,
      ...(top
        ? {
            depthRatio: y / values[top],
            fullFlow,
            flowRatio: flow / fullFlow,
            fullVelocity: fullFlow / shape({ ...values, depth: values[top] }).area,
          }
        : { maxShear: gamma * y * S, ...(values.height && { freeboard: values.height - y }) }),
    };
  };

const uniformGutter = ({ n, crossSlope: Sx, roadSlope: SL, spread: T }, { Ku }) => ({
  flow: (Ku / n) * Sx ** (5 / 3) * sqrt(SL) * T ** (8 / 3),
  area: (Sx * T * T) / 2,
  depth: T * Sx,
  wettedPerimeter: T * Sx + T * sqrt(1 + Sx * Sx),
  topWidth: T,
});

function compositeGutter(values, constants) {
  const { crossSlope: Sx, gutterSlope: Sw, gutterWidth: W, spread: T } = values;
  const Eo = 1 / (1 + Sw / Sx / ((1 + Sw / Sx / (T / W - 1)) ** (8 / 3) - 1));
  const Qs = uniformGutter({ ...values, spread: T - W }, constants).flow;
  const a = W * (Sw - Sx);
  return {
    flow: Qs / (1 - Eo),
    frontalRatio: Eo,
    pavementFlow: Qs,
    depth: T * Sx + a,
    area: (Sx * T * T + a * W) / 2,
    wettedPerimeter: T * Sx + a + W * sqrt(1 + Sw * Sw) + (T - W) * sqrt(1 + Sx * Sx),
    topWidth: T,
  };
}

/** Takes off the triangle of water that would lie beyond the crown. */
const toCrown = (gutter) => (values, constants) => {
  const whole = gutter(values, constants);
  if (!(values.spread > values.crown)) return whole;
  const beyond = uniformGutter({ ...values, spread: values.spread - values.crown }, constants);
  const flow = whole.flow - beyond.flow;
  const pavementFlow = whole.pavementFlow - beyond.flow;
  return {
    ...whole,
    flow,
    area: whole.area - beyond.area,
    wettedPerimeter: whole.wettedPerimeter - (beyond.wettedPerimeter - beyond.depth),
    topWidth: values.crown,
    ...(whole.frontalRatio && { pavementFlow, frontalRatio: 1 - pavementFlow / flow }),
  };
};

function linear(xs, ys, x) {
  const held = Math.min(Math.max(x, xs[0]), xs.at(-1));
  const i = Math.max(
    xs.findIndex((point) => point >= held),
    1,
  );
  return ys[i - 1] + ((ys[i] - ys[i - 1]) * (held - xs[i - 1])) / (xs[i] - xs[i - 1]);
}

function tabulated({ head, breadth }, { foot }) {
  const atBreadth = broadCrest.coefficients.map((row) => linear(broadCrest.breadths, row, breadth / foot));
  return linear(broadCrest.heads, atBreadth, head / foot) * sqrt(foot);
}

const villemonte = ({ tailwater: Ht = 0, head: H }, e) => (1 - (Ht / H) ** e) ** 0.385;

const roadway = ({ tailwater: Ht = 0, head: H }) =>
  linear(
    [0.8, 0.85, 0.9, 0.93, 0.95, 0.97, 0.98, 0.99, 1],
    [1, 0.98, 0.92, 0.85, 0.8, 0.7, 0.6, 0.5, 0],
    Ht / H,
  );

function broadWeir(values, constants) {
  const { length: L, head: H, sideSlope: z = 0 } = values;
  const Cw = values.coefficient ?? (values.breadth ? tabulated(values, constants) : constants.broad);
  return {
    flow: Cw * (L + 0.8 * z * H) * H ** 1.5 * roadway(values),
    ...trapezoid({ width: L, depth: H, leftSlope: z, rightSlope: z }),
  };
}

function sharpWeir(values, { Cw, crest }, contractions) {
  const { length: L, head: H, crestHeight: P } = values;
  const C = values.coefficient ?? (P ? crest[0] + (crest[1] * H) / P : Cw);
  const N = ['none', 'one', 'two'].indexOf(contractions);
  return {
    flow: C * Math.max(L - 0.1 * N * H, L / 2) * H ** 1.5 * villemonte(values, 1.5),
    ...trapezoid({ width: L, depth: H }),
  };
}

// Each gives an opening's height, the whole of it, and the part under water `d` deep with that part's centroid.
const slot = ({ width: b, height: h }) => ({
  height: h,
  whole: { area: b * h, wettedPerimeter: 2 * (b + h), topWidth: b },
  under: (d) => [trapezoid({ width: b, depth: d }), d / 2],
});

const hole = ({ diameter: D }) => ({
  height: D,
  whole: { area: (PI * D * D) / 4, wettedPerimeter: PI * D },
  under(d) {
    const theta = 2 * acos(1 - (2 * d) / D);
    const belowCentre = (2 * D * sin(theta / 2) ** 3) / (3 * (theta - sin(theta)));
    return [circle({ diameter: D, depth: d }), D / 2 - belowCentre];
  },
});

const orifice =
  (shape) =>
  (values, { g, Cw }, { opening = 'wall' }) => {
    const { coefficient: Cd = 0.6, head: H } = values;
    const { height, whole, under } = shape(values);
    const full = Cd * whole.area * sqrt(2 * g * H);
    if (opening === 'submerged') return { ...whole, flow: full };
    if (opening === 'horizontal')
      return { ...whole, flow: Math.min(full, Cw * whole.wettedPerimeter * H ** 1.5) };
    const depth = H + height / 2;
    if (depth >= height) return { ...whole, depth, flow: full };
    const [wetted, centroid] = under(depth);
    return { ...wetted, depth, flow: Cd * wetted.area * sqrt(2 * g * (depth - centroid)) };
  };

const FORMULAS = {
  circularPipe: manning(circle, 'diameter'),
  ellipticalPipe: manning(ellipse, 'rise'),
  rectChannel: (values, constants, { top }) =>
    (top === 'closed' ? manning(box, 'height') : manning(trapezoid))(values, constants),
  trapChannel: manning(trapezoid),
  vChannel: manning(trapezoid),
  gutterUniform: toCrown(uniformGutter),
  gutterComposite: toCrown(compositeGutter),
  weirRect: (values, constants, { crest, contractions = 'none' }) =>
    crest === 'broad' ? broadWeir(values, constants) : sharpWeir(values, constants, contractions),
  weirVNotch({ coefficient: Cd = 0.58, angle, head: H, tailwater }, { g }) {
    const z = tan((angle * PI) / 360);
    return {
      flow: Cd * (8 / 15) * sqrt(2 * g) * z * H ** 2.5 * villemonte({ tailwater, head: H }, 2.5),
      ...trapezoid({ depth: H, leftSlope: z, rightSlope: z }),
    };
  },
  weirCipolletti: ({ length: L, head: H, tailwater }, { cipolletti }) => ({
    flow: cipolletti * L * H ** 1.5 * villemonte({ tailwater, head: H }, 1.5),
    ...trapezoid({ width: L, depth: H, leftSlope: 0.25, rightSlope: 0.25 }),
  }),
  weirGeneric: ({ coefficient: C, length: L, head: H, exponent: e, tailwater }) => ({
    flow: C * L * H ** e * villemonte({ tailwater, head: H }, e),
  }),
  orificeRect: orifice(slot),
  orificeCircular: orifice(hole),
  orificeGeneric: ({ coefficient: Cd = 0.6, area, head: H }, { g }) => ({
    area,
    flow: Cd * area * sqrt(2 * g * H),
  }),
};

/** The flow and geometry of a fully known structure, in the units of `unitSystem`. */
export function byHand(structureType, unitSystem, values, choices = {}) {
  const found = FORMULAS[structureType](values, CONSTANTS[unitSystem], choices);
  if (found.area) found.velocity = found.flow / found.area;
  if (found.wettedPerimeter) found.hydraulicRadius = found.area / found.wettedPerimeter;
  return found;
}

/** A pipe's or channel's critical depth and slope, by halving until Q²·T = g·A³. */
export function criticalByHand(structureType, unitSystem, values) {
  const at = (depth) => byHand(structureType, unitSystem, { ...values, depth });
  const { flow: Q } = at(values.depth);
  let [low, high] = [0, values.diameter ?? values.rise ?? 1e3];
  for (let step = 0; step < 60; step++) {
    const { area: A, topWidth: T } = at((low + high) / 2);
    if (Q * Q * T > CONSTANTS[unitSystem].g * A ** 3) low = (low + high) / 2;
    else high = (low + high) / 2;
  }
  return { criticalDepth: low, criticalSlope: values.slope * (Q / at(low).flow) ** 2 };
}
