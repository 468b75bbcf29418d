import MiniSearch from 'minisearch';
import { stemmer } from 'stemmer';

const NAMES = ['name', 'alsoCalled'];

const OPTIONS = {
  fields: [...NAMES, 'keywords'],
  // The stem lets "grassed" find grass. The whole word lets "corruga", which is longer than its stem, find corrugated.
  processTerm: (word) => [word.toLowerCase(), stemmer(word)],
  searchOptions: { prefix: (term, position) => position === 0 },
};

const wordsOf = (text) => MiniSearch.getDefault('tokenize')(text).filter(Boolean);

/**
 * A search of `materials`, with those first that have the most words in their names, and then in the table's order.
 * The library's own score favours rare words, so it would put an unusual material above the usual one.
 */
export function searcherOf(materials) {
  const index = new MiniSearch(OPTIONS);
  index.addAll(materials);

  function wordCounter(words, fields) {
    const matches = words.map((word) => new Set(index.search(word, { fields }).map(({ id }) => id)));
    return ({ id }) => matches.filter((ids) => ids.has(id)).length;
  }

  return (query) => {
    const words = wordsOf(query);
    if (words.length === 0) return [];
    const anywhere = wordCounter(words, OPTIONS.fields);
    const inNames = wordCounter(words, NAMES);
    return materials
      .filter((material) => anywhere(material) === words.length)
      .sort((a, b) => inNames(b) - inNames(a) || materials.indexOf(a) - materials.indexOf(b));
  };
}
