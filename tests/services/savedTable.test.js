import { savedCsv, shareSaved } from '../../src/services/tables/savedTable';
import moreV1 from '../fixtures/stored-v1-more.json';
import storedV1 from '../fixtures/stored-v1.json';
import storedV2 from '../fixtures/stored-v2.json';
import storedV3 from '../fixtures/stored-v3.json';
import { halfFullPipe, openCalculator } from '../support/calculator';

beforeEach(resetDevice);

const saved = async (calculator, name, more) => (await calculator.save(name, more)).record;

/** Each row's filled cells by heading, read by RFC 4180. */
function rowsOf(csv) {
  const lines = [[]];
  for (const [, quoted, bare, end] of csv
    .slice(1, -1)
    .concat('\n')
    .matchAll(/(?:"((?:[^"]|"")*)"|([^,\n]*))(,|\n)/g)) {
    lines.at(-1).push(bare ?? quoted.replaceAll('""', '"'));
    if (end === '\n') lines.push([]);
  }
  const [headings, ...rows] = lines.slice(0, -1);
  expect(new Set([headings, ...rows].map((row) => row.length)).size).toBe(1);
  return rows.map((row) =>
    Object.fromEntries(row.map((cell, column) => [headings[column], cell]).filter(([, cell]) => cell)),
  );
}

const numbersOf = (row) =>
  Object.fromEntries(
    Object.entries(row).map(([heading, cell]) => [heading, isNaN(cell) ? cell : Number(cell)]),
  );

test('a sized pipe has its inputs in base units, and its standard size’s own depth and velocity', async () => {
  const sewer = openCalculator('circularPipe', 'diameter')
    .press('1.2 mgd .4 unit .013')
    .fill({ maxDepthRatio: '50 calc' });
  const record = {
    ...(await saved(sewer, 'MH 1', { notes: 'North, "A"\nSheet 2' })),
    updatedAt: new Date(2027, 0, 6, 9, 5).getTime(),
  };
  expect(rowsOf(savedCsv([record], 'US')).map(numbersOf)).toEqual([
    {
      Name: 'MH 1',
      Notes: 'North, "A"\nSheet 2',
      Saved: '2027-01-06 09:05',
      Structure: 'Circular pipe',
      Unknown: 'Diameter D',
      'Flow Q (cfs)': expect.closeTo(1.8567, 4),
      'Sized for percent full (%)': 50,
      'Slope S (ft/ft)': 0.004,
      'Manning’s n': 0.013,
      'Diameter D (ft)': expect.closeTo(1.206, 3),
      'Greatest percent full (%)': 50,
      'Standard size (in)': 15,
      'Standard size: percent full (%)': expect.closeTo(47.3, 1),
      'Standard size: share of full flow (%)': expect.closeTo(45.4, 1),
      'Standard size: velocity (ft/s)': expect.closeTo(3.25, 2),
      Verdict: 'Meets: 15 in: 47.3 % full (at most 50)',
    },
  ]);
});

test('records of either system share the columns of the one in use', async () => {
  const records = [
    await saved(halfFullPipe(), 'US'),
    await saved(openCalculator('weirCipolletti').units('SI').press('2 next 1 calc'), 'SI'),
  ];
  expect(rowsOf(savedCsv(records, 'SI')).map((row) => Number(row['Flow Q (m³/s)']))).toEqual([
    expect.closeTo(0.3203, 4),
    3.718,
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
  'a name or note of %s stays text, and a negative head a number',
  async (name) => {
    const orifice = openCalculator('orificeCircular').press('10 unit -.022 calc');
    expect(rowsOf(savedCsv([await saved(orifice, name, { notes: name })], 'US'))[0]).toMatchObject({
      Name: `'${name}`,
      Notes: `'${name}`,
      'Head to centre H (ft)': '-0.022',
    });
  },
);

test('every stored sample has a row, and the file says that it is UTF-8', async () => {
  const records = [storedV1, moreV1, storedV2, storedV3].flatMap(
    (stored) => stored['hydraulic-calculator/v1/calculations'],
  );
  await shareSaved(records, 'US');
  const [{ name, text }] = device.sharedFiles;
  const rows = rowsOf(text);
  expect([name, text[0], rows.map(({ Name }) => Name)]).toEqual([
    'Saved-calculations.csv',
    '\ufeff',
    records.map((record) => record.name),
  ]);
  expect(rows.slice(1, 3).map(({ Verdict }) => Verdict)).toEqual([
    'Flow exceeds capacity for this section',
    'Not calculated',
  ]);
  expect(text).not.toMatch(/undefined|NaN|\de-/);
});
