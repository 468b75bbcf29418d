import { outputsNamed } from '../../quantities/outputs.js';
import { dischargeCoefficient, flow, length, usually } from '../../quantities/variables.js';
import { byPowerLaw } from '../definition.js';

export const ORIFICE_FORMULA = 'Q = Cd·A·√(2·g·H)';
export const MEANS = 'R = A/P;  V = Q/A';
export const SLOW_APPROACH = 'Steady flow, with a slow approach and one Cd at every head.';

/** HEC-22 eq. 10.23. */
export const orificeFlow = ({ coefficient }, area, head, { gravity }) =>
  coefficient * area * Math.sqrt(2 * gravity * head);

export const orificeVariables = (sizes, headLabel, headHelp, more) => [
  usually(flow, 1e-4, 6),
  ...sizes,
  length('head', headLabel, 'H', headHelp, { shortLabel: 'Head', usual: [0.03, 6.2], ...more }),
  dischargeCoefficient(0.6),
];

export const openingOutputs = (keys) =>
  outputsNamed(keys, {
    depth: {
      label: 'Depth above invert',
      shortLabel: 'Above invert',
      help: 'The height of the water surface above the bottom of the opening.',
    },
    area: { help: 'The area of the opening, or of its wetted part.' },
    wettedPerimeter: { help: 'The length of the opening’s edge that the water touches.' },
    topWidth: { help: 'The width of a rectangular opening, or of the water in a part-full round one.' },
    velocity: { help: 'The mean velocity over that area, Q/A. The contracted jet is faster.' },
  });

/** The unknowns that follow the head: any other size, and Cd. */
export const furtherUnknowns = ({ sizes, sizeKey }, bySize, coefficient = byPowerLaw(1)) => ({
  ...Object.fromEntries(sizes.filter(({ key }) => key !== sizeKey).map(({ key }) => [key, bySize])),
  coefficient,
});

export function faceOutline({ sectionOf, sizeKey }, values, level, more) {
  const height = values[sizeKey];
  return {
    section: sectionOf(values),
    height,
    depth: Math.min(more.poolLevel, height),
    isClosed: true,
    dimensions: {
      left: level,
      right: [sizeKey, 0, height],
      bottom: values.width && ['width', 0, values.width],
    },
    ...more,
  };
}
