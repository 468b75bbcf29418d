import MATERIALS from './materials.json';

export const MATERIAL_SOURCES = [...new Set(MATERIALS.map(({ source }) => source))];

const CATEGORIES = [...new Set(MATERIALS.map(({ category }) => category))];

/** The materials that hold every word of the query in their name or category, grouped by category. */
export function searchMaterials(query) {
  const words = query.toLowerCase().split(/\s+/);
  const matches = MATERIALS.filter(({ name, category }) => {
    const text = `${name} ${category}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
  return CATEGORIES.map((category) => ({
    category,
    materials: matches.filter((material) => material.category === category),
  })).filter(({ materials }) => materials.length > 0);
}
