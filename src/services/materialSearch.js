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

// The size in "24 in CMP" names no material, and its "in" would find "inlets".
const SIZE = /^[\d./x-]*("|'|in|inch|inches|ft|mm)?[.,]?$/i;

function wordsOf(query) {
  const described = query.split(/\s+/).filter((part) => !SIZE.test(part));
  return MiniSearch.getDefault('tokenize')(described.join(' ')).filter(Boolean);
}

/** As in "3 x 1", the one size that does tell materials apart. */
const corrugationIn = (text) =>
  text
    .match(/[\d/-]+ ?x ?[\d/]+/i)?.[0]
    .replace(/ /g, '')
    .toLowerCase();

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
function matchesOf(query) {
  const words = wordsOf(query);
  const corrugation = corrugationIn(query);
  const anywhere = wordCounter(words, OPTIONS.fields);
  const inNames = wordCounter(words, NAMES);
  const matched = (material) =>
    anywhere(material) + (corrugation && corrugation === corrugationIn(material.name) ? 1 : 0);
  const most = Math.max(1, ...MATERIALS.map(matched));
  return MATERIALS.filter((material) => matched(material) === most).sort(
    (a, b) => inNames(b) - inNames(a) || MATERIALS.indexOf(a) - MATERIALS.indexOf(b),
  );
}

/** The materials that match the most words of the query, grouped by category, with the best match first. */
export function searchMaterials(query) {
  // A size alone, as at the start of "24 in CMP", rules nothing out.
  const matches = wordsOf(query).length > 0 || corrugationIn(query) ? matchesOf(query) : MATERIALS;
  return [...new Set(matches.map(({ category }) => category))].map((category) => ({
    category,
    materials: matches.filter((material) => material.category === category),
  }));
}
