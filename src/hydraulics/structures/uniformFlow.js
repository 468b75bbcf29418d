// What pipes and channels have in common.
import { steepSlope } from '../notes.js';
import { SECTION_OUTPUTS } from '../outputs.js';

export const OPEN_FLOW_OUTPUTS = [...SECTION_OUTPUTS, 'froude', 'criticalDepth'];

export const steepBed = steepSlope('slope');

export const manningFormulas = (...geometry) => [
  'Q = (k/n)·A·R^(2/3)·S^(1/2)',
  ...geometry,
  'R = A/P;  V = Q/A;  Fr = V/(g·A/T)^(1/2)',
  'yc is the depth at which Q²·T = g·A³',
];

export const MANNING_CONSTANTS = ['manning', 'gravity'];

export const UNIFORM_FLOW = [
  'Steady, uniform flow by Manning’s formula, with one n over the whole section and at every depth.',
  'No inlet control, tailwater or backwater: a culvert may carry less than this.',
];
