import { length, sideSlope, weirCoefficient } from '../../quantities/variables.js';
import { byForwardFormula, byPowerLaw } from '../definition.js';
import { hec22, waterMeasurementManual } from '../references.js';
import { broadCrestCoefficient } from './broadCrestTable.js';
import {
  CREST_EXPONENT,
  crestCoefficientSlips,
  crestFlow,
  crestVariables,
  headBy,
  levelCrest,
  SHARP_CREST,
  SLOW_APPROACH,
  weir,
} from './crests.js';
import { broadCrestDrowning, tailwater } from './tailwater.js';

const MEANS = 'R = A/P;  V = Q/A';

const variablesWith = (constantKey, defaults, leastUnitless) => [
  ...crestVariables,
  weirCoefficient(
    'coefficient',
    'Coefficient',
    'Cw',
    `The weir coefficient, which has units and converts with them. Left empty, it is ${defaults}.`,
    {
      ...crestCoefficientSlips(leastUnitless),
      optional: true,
      default: (constants) => constants[constantKey],
      exponentOf: () => CREST_EXPONENT,
    },
  ),
];

const inPlaceOfCoefficient = { standsFor: 'coefficient', keyUnit: 'base', group: 'detail' };

/** A power law holds only while the ends, and for head the coefficient too, add nothing that varies. */
const unknownsWith = (hasPlainEnds) => ({
  flow: byForwardFormula,
  length: (values) => (hasPlainEnds(values) ? { power: 1 } : {}),
  head: headBy((values) =>
    hasPlainEnds(values) && !values.crestHeight && !values.breadth ? CREST_EXPONENT : undefined,
  ),
  coefficient: byPowerLaw(1),
});

/** Francis's formula. Left alone its flow would fall again at high heads, so half the crest always counts. */
function thinPlate(count, label, qualifier) {
  const lostLength = ({ head }) => 0.1 * count * head;
  const isAtHalf = ({ values }) => lostLength(values) > values.length / 2;
  const francis = [
    {
      when: '0.1·N·H ≤ L/2',
      applies: (solved) => !isAtHalf(solved),
      lines: [`Q = Cw·(L − 0.1·N·H)·H^1.5, with N = ${count}`],
    },
    { when: '0.1·N·H > L/2', applies: isAtHalf, lines: [`Q = Cw·(L/2)·H^1.5, with N = ${count}`] },
  ];
  return {
    ...weir({
      notchOf: levelCrest,
      contractions: count,
      freeFlow: (values) =>
        crestFlow(
          values.coefficient,
          Math.max(values.length - lostLength(values), values.length / 2),
          values.head,
        ),
      formulas: [count ? francis : 'Q = Cw·L·H^1.5', 'A = L·H;  P = L + 2·H;  T = L', MEANS],
      references: [
        waterMeasurementManual('weirs, chapter 7'),
        'Washington State Department of Ecology’s stormwater manual, 2014, volume III, Figure 3.2.13: crest height.',
      ],
    }),
    label,
    qualifier: `Sharp crest, ${qualifier}`,
    unknowns: unknownsWith(() => count === 0),
    assumptions: [
      count
        ? 'Each contracted end is at least two heads from the channel’s side.'
        : 'The weir spans the channel, with no end contractions.',
      SHARP_CREST,
      SLOW_APPROACH,
    ],
  };
}

const sharp = {
  label: 'Sharp',
  variables: variablesWith('weir', '3.33 in US units and 1.84 in SI', 0.35),
  standIns: [
    length(
      'crestHeight',
      'Crest height',
      'Hc',
      'The height of the crest above the upstream bed, in place of the coefficient. It allows for the speed of the approach.',
      {
        ...inPlaceOfCoefficient,
        resolve: ({ head, crestHeight }, { crestBase, crestGain }) =>
          crestBase + (crestGain * head) / crestHeight,
        relation: 'Cw = 3.27 + 0.4·H/Hc in US units, or 1.81 + 0.22·H/Hc in SI',
        keyWords: 'crest height',
        usual: [0.09, 3.5],
      },
    ),
  ],
  choice: {
    key: 'contractions',
    label: 'End contractions',
    help: 'How many ends of a sharp crest stop short of the channel’s side: none for a full-width weir, two for a notch in a plate.',
    options: {
      none: thinPlate(0, 'None', 'full width'),
      one: thinPlate(1, 'One', 'one end contraction'),
      two: thinPlate(2, 'Two', 'two end contractions'),
    },
  },
};

const hasSlopingEnds = ({ values }) => values.sideSlope !== undefined;

const broad = {
  ...weir({
    notchOf: levelCrest,
    // The 0.8 is the sum of Cw·h^1.5 over the strips of both ends.
    freeFlow: ({ coefficient, length: crest, head, sideSlope: run = 0 }) =>
      crestFlow(coefficient, crest + 0.8 * run * head, head),
    drowning: broadCrestDrowning,
    formulas: [
      [
        {
          when: 'Upright ends',
          applies: (solved) => !hasSlopingEnds(solved),
          lines: ['Q = Cw·L·H^1.5', 'A = L·H;  P = L + 2·H;  T = L'],
        },
        {
          when: 'Sloping ends',
          applies: hasSlopingEnds,
          lines: ['Q = Cw·(L + 0.8·z·H)·H^1.5', 'A = (L + z·H)·H;  P = L + 2·H·√(1 + z²);  T = L + 2·z·H'],
        },
      ],
      MEANS,
    ],
    references: [hec22('broad crests, Table 10.7, after Brater and King, Handbook of Hydraulics, 1976')],
  }),
  label: 'Broad',
  qualifier: 'Broad crest',
  variables: variablesWith('broadWeir', '2.63 in US units and 1.45 in SI', 0.29),
  details: [
    sideSlope(
      'sideSlope',
      'End slope',
      'z',
      'The horizontal run of both ends for each 1 of rise, as in an earth spillway. Left out, they are upright.',
    ),
    tailwater,
  ],
  standIns: [
    length(
      'breadth',
      'Crest breadth',
      'B',
      'The breadth of the crest along the flow, in place of the coefficient, which then follows the head.',
      {
        ...inPlaceOfCoefficient,
        resolve: broadCrestCoefficient,
        relation: 'Cw is from Brater and King’s table, linear in H and in B, with its edge values held',
        keyWords: 'breadth',
        usual: [0.1, 30],
      },
    ),
  ],
  unknowns: unknownsWith((values) => !values.sideSlope),
  notes: [],
  assumptions: [
    'A level crest broad enough to carry the water: a spillway, wall top or road.',
    SLOW_APPROACH,
  ],
};

export const weirRect = {
  type: 'weirRect',
  name: 'Rectangular weir',
  subtype: 'Rectangular',
  choice: {
    key: 'crest',
    label: 'Crest',
    help: 'Sharp is a thin plate. Broad is a spillway, a wall top or a road, which passes about a fifth less.',
    options: { sharp, broad },
  },
  icon: { wall: 'M4 5v22h24V5M4 19h24', water: 'M4 10v9h24v-9z' },
};
