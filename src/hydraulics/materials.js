import MATERIALS from './materials.json';

export const MATERIAL_SOURCES = [...new Set(MATERIALS.map(({ source }) => source))];

const CATEGORIES = [...new Set(MATERIALS.map(({ category }) => category))];

// What plans call a material, and the words of its name here.
const ABBREVIATIONS = new Map(
  Object.entries({
    rcp: 'concrete pipe',
    rcb: 'concrete box',
    vcp: 'vitrified clay',
    cmp: 'corrugated metal',
    csp: 'corrugated metal',
    trm: 'turf reinforcement mat',
    ecb: 'erosion control blanket',
  }),
);

/** The materials that hold every word of the query in their name or category, grouped by category. */
export function searchMaterials(query) {
  const words = query
    .toLowerCase()
    .split(/\s+/)
    .map((word) => ABBREVIATIONS.get(word) ?? word);
  const matches = MATERIALS.filter(({ name, category }) => {
    const text = `${name} ${category}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
  return CATEGORIES.map((category) => ({
    category,
    materials: matches.filter((material) => material.category === category),
  })).filter(({ materials }) => materials.length > 0);
}
