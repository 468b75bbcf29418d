import { createPdf, PDF_TIMEOUT_MS } from '../../src/services/report/createPdf';
import { reportHtml } from '../../src/services/report/reportHtml';
import { buildReport } from '../../src/services/report/reportModel';
import { halfFullPipe } from '../support/calculator';
import { ALL_CALCULATIONS, example } from '../support/examples';
import { byHand } from '../support/handFormulas';
import { relativeError, solvedCalculation } from '../support/solving';

const NOON = new Date(2027, 0, 6, 12).getTime();
const pipe = solvedCalculation(example('circularPipe', 'flow'));
const reportOf = (calculation) => buildReport(calculation, 3, NOON);
const named = (name, notes = '') => reportOf({ ...pipe, record: { name, notes } });
const linesUnder = (report, heading) => report.passages.find((passage) => passage.heading === heading).lines;

beforeEach(resetDevice);

test.each(ALL_CALCULATIONS)('$structureType $solveFor has a whole report', (calculation) => {
  const html = reportHtml(reportOf(solvedCalculation(calculation)));
  expect(html).not.toMatch(/undefined|NaN|Infinity|\[object/);
  expect(html).toMatch(/6 Jan 2027.*US customary[^]*<svg[^]*Inputs[^]*Outputs[^]*Q = [^]*(HEC-22|USBR)/);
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
  const report = reportOf({ ...pipe, unitSystem: 'SI' });
  expect(report.answer.value).toContain('m³/s');
  expect(linesUnder(report, 'Formulas').join('\n')).toMatch(
    /k = 1\.486.*32\.174 ft\/s²\n.*Diameter D = 2\.000 ft/,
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

test('names and notes stay text', () => {
  const html = reportHtml(named('<script>alert(1)</script> Écluse', '</p><img src=x onerror="a()"> & é'));
  expect(html).not.toMatch(/<script|<img/);
  expect(html).toContain('&lt;script&gt;alert(1)&lt;/script&gt; Écluse');
  expect(html).toContain('&amp; é');
});

test.each([
  ['../../Écluse n°2', 'Ecluse-n-2-report'],
  ['水', 'report'],
])('%s is filed as %s', (name, fileName) => expect(named(name).fileName).toBe(fileName));

test('the phone’s PDF is white and goes to the cache', async () => {
  await expect(createPdf(named('A'))).resolves.toBe('/cache/A-report.pdf');
  expect(device.pdfs).toEqual([{ html: expect.any(String), fileName: 'A-report', bgColor: '#FFFFFF' }]);
});

test('a PDF that hangs times out, and only then does the next one start', async () => {
  jest.useFakeTimers();
  device.pdfOutcome = 'hangs';
  const first = createPdf(named('A')).catch((error) => error.message);
  const second = createPdf(named('B'));
  await jest.advanceTimersByTimeAsync(PDF_TIMEOUT_MS - 1);
  expect(device.pdfs).toHaveLength(1);
  device.pdfOutcome = 'works';
  await jest.advanceTimersByTimeAsync(1);
  expect([await first, await second]).toEqual(['The PDF timed out', '/cache/B-report.pdf']);
  jest.useRealTimers();
});
