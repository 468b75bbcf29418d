import { note } from '../notes.js';
import { area, length, pipeSize } from '../../quantities/variables.js';
import { box } from '../../sections/box.js';
import { circle } from '../../sections/conduit.js';
import { byForwardFormula, byPowerLaw } from '../definition.js';
import { openingChoice } from './openings.js';
import { openingOutputs, ORIFICE_FORMULA, orificeFlow, orificeVariables, SLOW_APPROACH } from './shared.js';
import { hec22, waterMeasurementManual } from '../references.js';

const orifice = {
  constants: ['gravity'],
  references: [hec22('orifice, eq. 10.23'), waterMeasurementManual('orifices, chapter 9')],
};

const iconOf = (opening) => ({ wall: `M3 4h26v24H3z${opening}`, water: `M3 9h26v19H3z${opening}` });

export const orificeRect = {
  ...orifice,
  type: 'orificeRect',
  name: 'Rectangular orifice',
  subtype: 'Rectangular',
  choice: openingChoice({
    sizes: [
      length('height', 'Height', 'h', 'The height of the opening, or the other side of a horizontal one.', {
        usual: [0.02, 1.1],
      }),
      length('width', 'Width', 'b', 'The width of the opening.', { usual: [0.05, 3.1] }),
    ],
    sizeKey: 'height',
    planKey: 'width',
    sizePower: 1,
    // Once its top is above the water, a taller opening passes no more.
    sizeAtDepth: (depth) => ({ highest: depth, limitKey: 'depth' }),
    sectionOf: ({ width, height }) => box(width, height),
    wholeOf: ({ width, height }) => Object.assign(box(width, height).at(height), { topWidth: width }),
    centroidDepth: (wetted, depth) => depth / 2,
    formulas: {
      whole: 'A = b·h;  P = 2·(b + h);  T = b',
      wetted: ['Hc = d/2;  A = b·d;  P = b + 2·d;  T = b'],
    },
  }),
  remedies: ['width'],
  sketch: { width: 0.9, height: 0.5, head: 0.9 },
  icon: iconOf('M10 15h12v8H10z'),
};

/** In a sliver at the invert the two terms cancel, and its series takes over. */
function segmentCentroidDepth(wetted, depth, diameter) {
  const fill = depth / diameter;
  if (fill < 2e-4) return depth * (2 / 5 + (6 / 175) * fill);
  return depth - diameter / 2 + (wetted.topWidth * wetted.topWidth * wetted.topWidth) / (12 * wetted.area);
}

export const orificeCircular = {
  ...orifice,
  type: 'orificeCircular',
  name: 'Circular orifice',
  subtype: 'Circular',
  choice: openingChoice({
    sizes: [pipeSize('diameter', 'Diameter', 'D', 'The diameter of the opening.', [0.02, 1.1])],
    sizeKey: 'diameter',
    planKey: 'diameter',
    sizePower: 2,
    sizeAtDepth: () => ({}),
    sectionOf: ({ diameter }) => circle(diameter),
    wholeOf: ({ diameter }) => Object.assign(circle(diameter).at(diameter), { topWidth: NaN }),
    centroidDepth: segmentCentroidDepth,
    formulas: {
      whole: 'A = π·D²/4;  P = π·D',
      wetted: [
        'θ = 2·acos(1 − 2·d/D), in radians;  Hc = H + T³/(12·A)',
        'A = D²·(θ − sin θ)/8;  P = D·θ/2;  T = D·sin(θ/2)',
      ],
    },
  }),
  sketch: { diameter: 0.6, head: 0.9 },
  icon: iconOf('M11 19a5 5 0 1 0 10 0a5 5 0 1 0-10 0'),
};

export const orificeGeneric = {
  ...orifice,
  type: 'orificeGeneric',
  name: 'Generic orifice',
  subtype: 'Generic',
  qualifier: 'Running full',
  isNominal: true,
  variables: orificeVariables(
    [area('area', 'Area', 'A', 'The clear area of the opening, whatever its shape.', { usual: [3e-4, 1.5] })],
    'Head to centre',
    'From the water surface down to the centre of the opening. With a submerged outlet, it is the difference between the two water levels.',
  ),
  flow: (values, constants) => orificeFlow(values, values.area, values.head, constants),
  unknowns: {
    flow: byForwardFormula,
    area: byPowerLaw(1),
    head: byPowerLaw(1 / 2),
    coefficient: byPowerLaw(1),
  },
  outputs: openingOutputs(['velocity', 'area']),
  measure: (values) => ({ area: values.area, velocity: values.flow / values.area }),
  notes: [note('shallow-opening')],
  rating: { levelKey: 'head' },
  formulas: [ORIFICE_FORMULA, 'V = Q/A'],
  assumptions: [
    'The opening runs full. Its shape is not known, so that cannot be checked: at a low head, or for a riser top, use the rectangular or circular orifice.',
    'Tailwater counts only through the head that you enter.',
    SLOW_APPROACH,
  ],
  sketch: { area: 0.3, head: 0.9 },
  outline(values) {
    const side = Math.sqrt(values.area);
    const poolLevel = side / 2 + values.head;
    return {
      section: box(side, side),
      height: side,
      depth: side,
      isClosed: true,
      poolLevel,
      dimensions: { left: ['head', side / 2, poolLevel] },
      namedInCaption: 'area',
    };
  },
  icon: iconOf('M9 20l4-6l8 1l2 6l-7 3z'),
};
