import { linkTo } from '../../src/services/records/record';
import { createPdf, PDF_TIMEOUT_MS } from '../../src/services/report/pdf/createPdf';
import { reportHtml } from '../../src/services/report/pdf/reportHtml';
import { buildReport } from '../../src/services/report/reportModel';
import { halfFullPipe, openCalculator } from '../support/calculator';
import { ALL_CALCULATIONS, example } from '../support/examples';
import { byHand } from '../support/handFormulas';
import { relativeError, solvedCalculation } from '../support/solving';

const NOON = new Date(2027, 0, 6, 12).getTime();
const pipe = solvedCalculation(example('circularPipe', 'flow'));
const reportOf = (calculation) => buildReport(calculation, 3, NOON);
const named = (name, notes = '') => reportOf({ ...pipe, record: linkTo({ ...pipe, name, notes }) });
const linesUnder = (report, heading) => report.passages.find((passage) => passage.heading === heading).lines;

beforeEach(resetDevice);

test.each(ALL_CALCULATIONS)('$structureType $solveFor has a whole report', (calculation) => {
  const html = reportHtml(reportOf(solvedCalculation(calculation)));
  expect(html).not.toMatch(/undefined|NaN|Infinity|\[object/);
  expect(html).toMatch(/6 Jan 2027.*US customary[^]*<svg[^]*Inputs[^]*Outputs[^]*Q = [^]*, (19|20)\d\d: /);
});

test('a reviewer can redo the result from the printed inputs', () => {
  const inputs = { depth: 7 / 12, diameter: 10 / 12, slope: 1 / 300, n: 0.013 };
  const report = reportOf(solvedCalculation({ structureType: 'circularPipe', solveFor: 'flow', inputs }));
  const [depth, diameter, slope, n] = report.tables[0].rows.map(({ value }) => parseFloat(value));
  const { flow } = byHand('circularPipe', 'US', { depth, diameter, slope, n });
  expect(report.answer.value).toBe(`${flow.toFixed(3)} cfs`);
  expect(relativeError(flow, byHand('circularPipe', 'US', inputs).flow)).toBeLessThan(1e-5);
});

test('after a toggle it prints the constants and the numbers that Calc used', () => {
  const report = reportOf(halfFullPipe().units('SI').calculation());
  expect(report.answer.value).toContain('m³/s');
  expect(linesUnder(report, 'Formulas').join('\n')).toMatch(
    /k = 1\.486.*32\.174 ft\/s².*62\.4 lb\/ft³\n.*Diameter D = 2\.000 ft/,
  );
});

test('a saved name is marked only over numbers that differ from the saved ones', async () => {
  const saved = halfFullPipe();
  await saved.save('A');
  const isMarked = () => reportOf(saved.press('calc').calculation()).facts.join().includes('changed');
  saved.solveFor('depth').solveFor('flow').at('depth').press('12 unit');
  expect(isMarked()).toBe(false);
  saved.at('depth').press('.5');
  expect(isMarked()).toBe(true);
});

test('Calc’s dropping an unused entry does not mark a saved name', async () => {
  const sized = openCalculator('circularPipe', 'diameter').press('12 next .5 unit .013');
  await sized.fill({ depth: '80 as-depthRatio calc' }).act('sizeChosen', { diameter: 0.6096 }).save('A');
  expect(reportOf(sized.press('calc').calculation()).facts.join()).not.toContain('changed');
});

test('names and notes stay text', () => {
  const html = reportHtml(named('<script>alert(1)</script> Écluse', '</p><img src=x onerror="a()"> & é'));
  expect(html).not.toMatch(/<script|<img/);
  expect(html).toContain('&lt;script&gt;alert(1)&lt;/script&gt; Écluse');
  expect(html).toContain('&amp; é');
});

test('notes keep their lines', () => {
  const notes = ['1', '2', '', '3', '4', '5', '6'];
  expect(linesUnder(named('A', notes.join('\n')), 'Notes')).toEqual(notes);
});

const tablesOf = (calculator) =>
  Object.fromEntries(
    reportOf(calculator.calculation()).tables.map(({ heading, rows }) => [
      heading,
      rows.map(({ title, value, second }) => [title, value, second].filter(Boolean).join(' | ')),
    ]),
  );

test('a failure is reported with its inputs, its limit and the pipe’s capacity', () => {
  const small = openCalculator('circularPipe', 'depth').press('12 next 18 unit .5 unit .013 calc');
  // (1.486/0.013) × 1.767 × 0.375^(2/3) × √0.005 = 7.428 cfs full, and 1.0757 times that at its peak.
  expect(reportOf(small.calculation()).answer).toMatchObject({
    value: 'Flow exceeds capacity for this section',
    second: expect.stringContaining('7.990 cfs'),
  });
  expect(tablesOf(small)).toEqual({
    Inputs: [
      'Flow Q | 12.000 cfs',
      'Diameter D | 1.500 ft | 18 in',
      'Slope S | 0.005 ft/ft | 0.5 %',
      'Manning’s n | 0.013',
    ],
    Capacity: ['Share of full flow | 161.6 %', 'Full-flow capacity Qf | 7.428 cfs'],
  });
});

test('a sized pipe is reported with its standard size', () => {
  const sized = openCalculator('circularPipe', 'diameter').press('12 next .5 unit .013 calc');
  expect(tablesOf(sized)['Standard size, at this flow']).toEqual([
    'Size | 24 in',
    'Share of full flow | 75.0 %',
    'Percent full | 64.6 %',
    'Velocity V | 5.588 ft/s',
  ]);
});

test('a report prints the limits, each check, and no size but the one that was checked', () => {
  const sewer = openCalculator('circularPipe', 'diameter')
    .press('1.2 mgd .4 unit .013')
    .fill({ maxDepthRatio: 50, minFullVelocity: '4 calc' });
  expect(tablesOf(sewer)).toMatchObject({
    Limits: ['Greatest percent full | 50 %', 'Least velocity full | 4.000 ft/s'],
    'Checks of the standard size': [
      'Share of full flow, at most 100 % | 45.4 % | Meets',
      'Percent full, at most 50 % | 47.3 % | Meets',
      'Velocity flowing full, at least 4 ft/s | 3.33 ft/s | MISSES',
    ],
    'Outputs at D = 1.206 ft': expect.anything(),
  });
  const sizesNamed = () =>
    new Set(reportHtml(reportOf(sewer.calculation())).match(/\b\d+ in\b(?<!\.\d+ in)/g));
  expect(sizesNamed()).toEqual(new Set(['15 in']));
  sewer.act('sizeChosen', { diameter: 0.4572 });
  expect(sizesNamed()).toEqual(new Set(['18 in']));
  sewer.act('sizeChosen', { diameter: 0.2032 });
  expect(sizesNamed()).toEqual(new Set(['8 in']));
});

test('a composite gutter’s report prints Qs', () => {
  const request = example('gutterComposite', 'flow');
  const { value } = reportOf(solvedCalculation(request))
    .tables.at(-1)
    .rows.find(({ title }) => title.endsWith('Qs'));
  // (0.56/0.016) × 0.02^(5/3) × √0.01 × 6^(8/3).
  expect(value).toBe('0.613 cfs');
});

test.each([
  [
    'orificeCircular',
    { opening: 'horizontal' },
    { diameter: 1.74, head: 0.33 },
    'Q = Cw·P·H^1.5',
    'riser top',
  ],
  [
    'orificeCircular',
    { opening: 'horizontal' },
    { diameter: 1.74, head: 2 },
    'Q = Cd·A·√(2·g·H)',
    'riser top',
  ],
  ['orificeCircular', {}, { diameter: 2, depth: 1 }, 'Q = Cd·A·√(2·g·Hc)', 'in a wall'],
  ['weirRect', { contractions: 'two' }, { length: 3, head: 0.5 }, 'Q = Cw·(L − 0.1·N·H)·H^1.5', 'two end'],
  ['weirRect', { contractions: 'two' }, { length: 1, head: 3 }, 'Q = Cw·(L/2)·H^1.5', 'two end'],
])('%s %j at %j prints only %s', (structureType, choices, inputs, formula, title) => {
  const report = reportOf(solvedCalculation({ structureType, choices, solveFor: 'flow', inputs }));
  const forFlow = linesUnder(report, 'Formulas').filter((line) => line.startsWith('Q = '));
  expect([forFlow, report.facts[0]]).toEqual([
    [expect.stringContaining(formula)],
    expect.stringContaining(title),
  ]);
});

test('the phone’s PDF is white and goes to the cache', async () => {
  await expect(createPdf(named('A'))).resolves.toBe('/cache/A-report.pdf');
  expect(device.pdfs).toMatchObject([{ fileName: 'A-report', bgColor: '#FFFFFF' }]);
});

test('a PDF that hangs times out, and only then does the next one start', async () => {
  device.pdfOutcome = 'hangs';
  const first = createPdf(named('A')).catch((error) => error.message);
  const second = createPdf(named('B'));
  await jest.advanceTimersByTimeAsync(PDF_TIMEOUT_MS - 1);
  expect(device.pdfs).toHaveLength(1);
  device.pdfOutcome = 'works';
  await jest.advanceTimersByTimeAsync(1);
  expect([await first, await second]).toEqual(['The PDF timed out', '/cache/B-report.pdf']);
});
