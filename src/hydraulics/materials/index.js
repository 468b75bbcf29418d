// Each material names its source in full. Its `alsoCalled` and `keywords`, the words on plans, are model-labelled.
import MATERIALS from './materials.json';
import { searcherOf } from './search.js';

export const MATERIAL_SOURCES = [
  'Chow, Open-Channel Hydraulics, 1959, as transcribed in the R package iemiscdata',
  'FHWA HEC-22 4th ed.',
  'San Antonio UDC Table 7.2.3',
  'Winchester, Indiana code, Table 4',
];

export const materialOf = (id) => MATERIALS.find((material) => material.id === id);

let search;

function matchesOf(query) {
  if (query.trim() === '') return MATERIALS;
  search ??= searcherOf(MATERIALS);
  return search(query);
}

/** The materials that match every word of the query, grouped by category, with the best match first. */
export function searchMaterials(query) {
  const matches = matchesOf(query);
  return [...new Set(matches.map(({ category }) => category))].map((category) => ({
    category,
    materials: matches.filter((material) => material.category === category),
  }));
}
