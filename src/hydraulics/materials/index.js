// Each material names its source in full. Its `alsoCalled` and `keywords`, the words on plans, are model-labelled.
export { default as MATERIALS } from './materials.json';

export const MATERIAL_SOURCES = [
  'Chow, Open-Channel Hydraulics, 1959, as transcribed in the R package iemiscdata',
  'FHWA HEC-22 4th ed.',
  'San Antonio UDC Table 7.2.3',
  'Winchester, Indiana code, Table 4',
];
