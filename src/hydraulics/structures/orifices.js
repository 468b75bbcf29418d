import { fromFormula, power } from '../inversion.js';
import { lowOrificeHead } from '../notes.js';
import { outputsNamed, SECTION_OUTPUTS, withFlow } from '../outputs.js';
import { circle } from '../sections/conduit.js';
import { trapezoid } from '../sections/trapezoid.js';
import { area, dischargeCoefficient, flow, length } from '../variables.js';
import { hec22, waterMeasurementManual } from './references.js';

const head = length(
  'head',
  'Head to centre',
  'H',
  'From the water surface down to the centre of the opening. With a submerged outlet, it is the difference between the two water levels.',
  { shortLabel: 'Head' },
);

const orifice = ({ sizes, openingOf, geometry, outputKeys }) => ({
  variables: [flow, ...sizes, head, dischargeCoefficient(0.6)],
  rules: [],
  // HEC-22 eq. 10.23.
  flow: (values, { gravity }) =>
    values.coefficient * openingOf(values).area * Math.sqrt(2 * gravity * values.head),
  outputs: outputsNamed(outputKeys, {
    area: { help: 'The area of the opening.' },
    wettedPerimeter: { help: 'The length around the opening.' },
    topWidth: { help: 'The width of the opening.' },
    velocity: { help: 'The mean velocity over the whole opening, Q/A. The contracted jet is faster.' },
  }),
  measure: (values) => withFlow(openingOf(values), values.flow),
  formulas: ['Q = Cd·A·√(2·g·H)', ...geometry],
  constants: ['gravity'],
  assumptions: [
    'Steady flow through an opening that runs full, with a slow approach.',
    'Tailwater counts only through the head that you enter.',
  ],
  references: [hec22('orifice, eq. 10.23'), waterMeasurementManual('orifices, chapter 9')],
});

const openingOutline = ({ bed }, height, values, dimensions) => ({
  bed,
  height,
  depth: height,
  isClosed: true,
  poolLevel: height / 2 + values.head,
  dimensions: { left: ['head', height / 2, height / 2 + values.head], ...dimensions },
});

const WALL_ICON = 'M3 4h26v24H3z';
const POOL_ICON = 'M3 9h26v19H3z';

export const orificeRect = {
  ...orifice({
    sizes: [
      length('height', 'Height', 'h', 'The height of the opening.'),
      length('width', 'Width', 'b', 'The width of the opening.'),
    ],
    openingOf: ({ width, height }) => ({
      area: width * height,
      wettedPerimeter: 2 * (width + height),
      topWidth: width,
    }),
    geometry: ['A = b·h;  P = 2·(b + h);  T = b', 'R = A/P;  V = Q/A'],
    outputKeys: SECTION_OUTPUTS,
  }),
  type: 'orificeRect',
  name: 'Rectangular orifice',
  subtype: 'Rectangular',
  unknowns: { flow: fromFormula, height: power(1), head: power(1 / 2) },
  notes: [lowOrificeHead('height')],
  sketch: { width: 0.9, height: 0.5, head: 0.9 },
  outline: (values) =>
    openingOutline(trapezoid(values.width, 0, 0), values.height, values, {
      right: ['height', 0, values.height],
      bottom: ['width', 0, values.width],
    }),
  icon: { wall: `${WALL_ICON}M10 15h12v8H10z`, water: `${POOL_ICON}M10 15h12v8H10z` },
};

const ROUND_ICON = 'M11 19a5 5 0 1 0 10 0a5 5 0 1 0-10 0';

export const orificeCircular = {
  ...orifice({
    sizes: [length('diameter', 'Diameter', 'D', 'The diameter of the opening.')],
    openingOf: ({ diameter }) => circle(diameter).at(diameter),
    geometry: ['A = π·D²/4;  P = π·D', 'R = A/P;  V = Q/A'],
    outputKeys: SECTION_OUTPUTS.filter((key) => key !== 'topWidth'),
  }),
  type: 'orificeCircular',
  name: 'Circular orifice',
  subtype: 'Circular',
  unknowns: { flow: fromFormula, diameter: power(2), head: power(1 / 2) },
  notes: [lowOrificeHead('diameter')],
  sketch: { diameter: 0.6, head: 0.9 },
  outline: (values) =>
    openingOutline(circle(values.diameter), values.diameter, values, {
      right: ['diameter', 0, values.diameter],
    }),
  icon: { wall: WALL_ICON + ROUND_ICON, water: POOL_ICON + ROUND_ICON },
};

const IRREGULAR_ICON = 'M9 20l4-6l8 1l2 6l-7 3z';

export const orificeGeneric = {
  ...orifice({
    sizes: [area('area', 'Area', 'A', 'The clear area of the opening, whatever its shape.')],
    openingOf: (values) => ({ area: values.area }),
    geometry: ['V = Q/A'],
    outputKeys: ['velocity', 'area'],
  }),
  type: 'orificeGeneric',
  name: 'Generic orifice',
  subtype: 'Generic',
  isNominal: true,
  unknowns: { flow: fromFormula, area: power(1), head: power(1 / 2) },
  notes: [],
  sketch: { area: 0.3, head: 0.9 },
  outline(values) {
    const side = Math.sqrt(values.area);
    return { ...openingOutline(trapezoid(side, 0, 0), side, values), callouts: { bottomRight: 'area' } };
  },
  icon: { wall: WALL_ICON + IRREGULAR_ICON, water: POOL_ICON + IRREGULAR_ICON },
};
