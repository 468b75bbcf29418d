import MiniSearch from 'minisearch';
import { stemmer } from 'stemmer';
import { MATERIALS } from '../hydraulics/materials';

const NAMES = ['name', 'alsoCalled'];

const OPTIONS = {
  fields: [...NAMES, 'keywords'],
  // The stem lets "grassed" find grass. The whole word lets "corruga", which is longer than its stem, find corrugated.
  processTerm: (word) => [word.toLowerCase(), stemmer(word)],
  searchOptions: { prefix: (term, position) => position === 0 },
};

const wordsOf = (text) => MiniSearch.getDefault('tokenize')(text).filter(Boolean);

let index;

function wordCounter(words, fields) {
  if (!index) {
    index = new MiniSearch(OPTIONS);
    index.addAll(MATERIALS);
  }
  const matches = words.map((word) => new Set(index.search(word, { fields }).map(({ id }) => id)));
  return ({ id }) => matches.filter((ids) => ids.has(id)).length;
}

/**
 * Those with the most words in their names come first, and then the table's order holds. The library's own score
 * favours rare words, so it would put an unusual material above the usual one.
 */
function matchesOf(words) {
  const anywhere = wordCounter(words, OPTIONS.fields);
  const inNames = wordCounter(words, NAMES);
  return MATERIALS.filter((material) => words.length > 0 && anywhere(material) === words.length).sort(
    (a, b) => inNames(b) - inNames(a) || MATERIALS.indexOf(a) - MATERIALS.indexOf(b),
  );
}

/** The materials that match every word of the query, grouped by category, with the best match first. */
export function searchMaterials(query) {
  const matches = query.trim() === '' ? MATERIALS : matchesOf(wordsOf(query));
  return [...new Set(matches.map(({ category }) => category))].map((category) => ({
    category,
    materials: matches.filter((material) => material.category === category),
  }));
}
