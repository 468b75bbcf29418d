// The manuals' formulas written out literally, in each system's own units, sharing nothing with the solver.
const { PI, sqrt, sin, cos, tan, acos } = Math;

const CONSTANTS = {
  US: { k: 1.486, Ku: 0.56, cipolletti: 3.367, g: 32.174 },
  SI: { k: 1, Ku: 0.376, cipolletti: 1.859, g: 9.81 },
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

const manning =
  (shape) =>
  (values, { k, g }) => {
    const wetted = shape(values);
    const velocity = (k / values.n) * (wetted.area / wetted.wettedPerimeter) ** (2 / 3) * sqrt(values.slope);
    const froude = velocity / sqrt((g * wetted.area) / wetted.topWidth);
    return { ...wetted, flow: velocity * wetted.area, froude };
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
    depth: T * Sx + a,
    area: (Sx * T * T + a * W) / 2,
    topWidth: T,
  };
}

const orifice =
  (opening) =>
  (values, { g }) => ({
    ...opening(values),
    flow: values.coefficient * opening(values).area * sqrt(2 * g * values.head),
  });

const FORMULAS = {
  circularPipe: manning(circle),
  ellipticalPipe: manning(ellipse),
  rectChannel: manning(trapezoid),
  trapChannel: manning(trapezoid),
  vChannel: manning(trapezoid),
  gutterUniform: uniformGutter,
  gutterComposite: compositeGutter,
  weirRect: ({ coefficient: C, length: L, head: H }) => ({
    flow: C * L * H ** 1.5,
    ...trapezoid({ width: L, depth: H }),
  }),
  weirVNotch({ coefficient: Cd, angle, head: H }, { g }) {
    const z = tan((angle * PI) / 360);
    return {
      flow: Cd * (8 / 15) * sqrt(2 * g) * z * H ** 2.5,
      ...trapezoid({ depth: H, leftSlope: z, rightSlope: z }),
    };
  },
  weirCipolletti: ({ length: L, head: H }, { cipolletti }) => ({
    flow: cipolletti * L * H ** 1.5,
    ...trapezoid({ width: L, depth: H, leftSlope: 0.25, rightSlope: 0.25 }),
  }),
  weirGeneric: ({ coefficient: C, length: L, head: H, exponent: e }) => ({ flow: C * L * H ** e }),
  orificeRect: orifice(({ width: b, height: h }) => ({ area: b * h, wettedPerimeter: 2 * (b + h) })),
  orificeCircular: orifice(({ diameter: D }) => ({ area: (PI * D * D) / 4, wettedPerimeter: PI * D })),
  orificeGeneric: orifice(({ area }) => ({ area })),
};

/** The flow and geometry of a fully known structure, in the units of `unitSystem`. */
export function byHand(structureType, unitSystem, values) {
  const found = FORMULAS[structureType](values, CONSTANTS[unitSystem]);
  if (found.area) found.velocity = found.flow / found.area;
  if (found.wettedPerimeter) found.hydraulicRadius = found.area / found.wettedPerimeter;
  return found;
}
