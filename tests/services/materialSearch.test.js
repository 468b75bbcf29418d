import fc from 'fast-check';
import { MATERIAL_SOURCES, MATERIALS } from '../../src/hydraulics/materials';
import { searchMaterials } from '../../src/services/materialSearch';

const found = (query) => searchMaterials(query).flatMap(({ materials }) => materials);
const namesFor = (query) => found(query).map(({ name }) => name);
const prefixesOf = (text) => [...text].map((_, index) => text.slice(0, index + 1));

test.each(['', '   '])('"%s" lists all 60 in the table’s order', (query) => {
  expect(found(query)).toHaveLength(60);
  expect(found(query)).toEqual(MATERIALS);
});

test('the usual concrete pipe stays first from the first letter typed', () => {
  for (const typed of prefixesOf('concrete pipes'))
    expect(found(typed)[0]).toMatchObject({ name: 'Concrete pipe or culvert', nTypical: 0.013 });
});

test.each([
  ['Concrete pipe or culvert', [' CONCRETE ', 'RCP', 'HERCP', 'reinforced concrete pipe', 'storm drain']],
  ['Concrete box culvert', ['RCB', 'RCBC', 'box culverts']],
  ['Vitrified clay sewer', ['VCP']],
  ['Corrugated metal pipe', ['corrugated steel', 'CMP', 'CSP', 'cmp pipe']],
  ['Steel pipe, welded', ['steel']],
  ['Cast iron, coated', ['DIP', 'ductile iron']],
  ['HDPE, smooth interior', ['ADS', 'N-12', 'ADS/N-12', 'dual wall']],
  ['HDPE, corrugated interior', ['corrugated HDPE', 'single wall']],
  ['Concrete gutter, troweled', ['curb', 'street', 'curb and gutter', 'curb & gutter']],
  ['Concrete channel, trowel finish', ['concrete ditch', 'concrete-lined channel']],
  ['Gunite (shotcrete), good section', ['shotcrete']],
  ['Erosion control blanket', ['ECB']],
  ['Turf reinforcement mat', ['TRM']],
  ['Riprap, dumped', ['rip-rap', 'rip rap', 'riprap', 'rock lined']],
  ['Rock cut, smooth', ['rock']],
  ['Earth channel', ['ditch', 'ditches', '  EARTH   chan ']],
  ['Earth with short grass', ['grassed', 'sod', 'grassed ditch']],
  ['Grass swale', ['swale', 'grassed waterway']],
  ['Stream, clean and straight', ['creek', 'natural channel']],
  ['Earth channel', ['drainage ditch', '4 ft ditch']],
  ['Grass swale', ['tall grass', 'high grass']],
  ['Corrugated metal pipe', ['24 in CMP', '24" CMP', '24-inch CMP', '12 CMP', '600mm CSP', 'existing CMP']],
  ['Concrete pipe or culvert', ['18 in RCP', '18 in. RCP', '19 x 30 HERCP', 'class III RCP']],
  ['Concrete box culvert', ['6 x 2 box culvert', "4' x 8' RCB"]],
  ['PVC', ['6 in PVC', '6 PVC']],
  ['Corrugated metal, 3 x 1 in', ['3 x 1', '3x1 CMP', '48 in CMP 3 x 1 in']],
  ['Structural plate, 6 x 2 in', ['6 x 2 CMP']],
])('%s comes first for %j', (name, queries) => {
  expect(queries.map((query) => namesFor(query)[0])).toEqual(queries.map(() => name));
});

test('a material stays listed while its name is typed', () => {
  for (const { name } of MATERIALS)
    for (const typed of prefixesOf(name)) expect(namesFor(typed)).toContain(name);
});

test('only the materials that match the most words are listed', () => {
  expect(namesFor('pvc')).toEqual(['PVC']);
  expect(namesFor('clay')).toEqual(['Clay drainage tile', 'Vitrified clay sewer']);
  expect(namesFor('clay sewer')).toEqual(['Vitrified clay sewer']);
  expect(namesFor('tall grass')).toEqual(['Grass swale', 'Unmaintained, dense weeds']);
});

test('a word that matches nothing changes nothing', () => {
  for (const { name } of MATERIALS) expect(namesFor(`granite ${name}`)).toEqual(namesFor(name));
});

test('words that no one material has together find the materials of each', () => {
  expect(namesFor('pvc gabion')).toEqual(['PVC', 'Gabion']);
});

test('a query in which nothing matches finds nothing', () => {
  expect(['granite', 'granite slab', '24 in granite', '__proto__'].flatMap(namesFor)).toEqual([]);
});

test('any text lists each category and material at most once', () => {
  const property = fc.property(fc.string({ maxLength: 4 }), (query) => {
    const listed = [...searchMaterials(query).map(({ category }) => category), ...found(query)];
    expect(new Set(listed).size).toBe(listed.length);
  });
  fc.assert(property, { seed: 1 });
});

test('the short credits hold no address, and cover every source that a material cites', () => {
  const cited = MATERIALS.flatMap(({ source }) => source.split(/Range: |Typical: /).filter(Boolean));
  const credits = cited.map((source) => MATERIAL_SOURCES.find((credit) => source.startsWith(credit)));
  expect([...new Set(credits)]).toStrictEqual(MATERIAL_SOURCES);
  expect(MATERIAL_SOURCES.join(' ')).not.toMatch(/https?:/);
});

test.each(['24', '24 in'])('%s, on its way to a material, still lists them all', (query) => {
  expect(searchMaterials(query)).toEqual(searchMaterials(''));
});
