import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { runnerImport } from 'vite';
import { HALF_FULL_PIPE, saveAs, userTest } from '../support/browserTest.js';
import { example } from '../support/examples.js';
import { solvedCalculation } from '../support/solving.js';

const { buildReport } = (await runnerImport('./src/services/report/reportModel.js')).module;
const { linkTo } = (await runnerImport('./src/services/records/record.js')).module;
const { reportHtml } = (await runnerImport('./src/services/report/pdf/reportHtml.js')).module;

const NAME = 'Écluse <b>Łódź</b> (1)';
const NOTES = 'Sheet C-4\nChecked against the survey';

function assertOnePage(pdf, phrases) {
  const text = execFileSync('pdftotext', ['-', '-'], { input: pdf, encoding: 'utf8' });
  assert.equal(text.match(/\f/g).length, 1);
  // The reference comes last, and text that fell off the page would not be read back.
  for (const phrase of [...phrases, NAME, ' ed., '])
    assert.ok(text.replace(/\s+/g, ' ').includes(phrase), phrase);
}

const REPORTS = [
  [
    { ...HALF_FULL_PIPE, solveFor: 'diameter', inputs: { flow: 12, slope: 0.005, n: 0.013 } },
    ['1.796 ft', '75.0 %', 'τ'],
  ],
  [
    { ...HALF_FULL_PIPE, solveFor: 'depth', inputs: { flow: 12, diameter: 1.5, slope: 0.005, n: 0.013 } },
    ['Flow exceeds capacity', '161.6 %'],
  ],
  [HALF_FULL_PIPE, ['11.311 cfs', 'k = 1.486', 'θ']],
  [example('gutterComposite', 'spread'), ['8.000 ft', 'Ku = 0.56', 'exaggerated', '√']],
  [example('weirVNotch', 'head'), ['0.800 ft', 'g = 32.174', 'Water Measurement Manual']],
];

for (const [calculation, phrases] of REPORTS) {
  userTest(`${calculation.structureType}: the browser’s PDF is one page`, async (user) => {
    await user.solve(calculation);
    await saveAs(user, NAME, NOTES);
    await user.tap('units-SI');
    await user.tap('open-report');
    const [download] = await Promise.all([user.page.waitForEvent('download'), user.tap('report-share')]);
    assertOnePage(readFileSync(await download.path()), phrases);
  });

  userTest(
    `${calculation.structureType}: the phones’ HTML prints on one page, with room to spare`,
    async ({ page }) => {
      const saved = {
        ...solvedCalculation(calculation),
        unitSystem: 'SI',
        record: linkTo({ ...solvedCalculation(calculation), name: NAME, notes: NOTES }),
      };
      await page.goto('about:blank');
      await page.setContent(reportHtml(buildReport(saved, 3, 0)));
      assertOnePage(await page.pdf({ format: 'Letter', scale: 1.1 }), phrases);
    },
  );
}

userTest('a character that the browser’s PDF cannot print is named before it is made', async (user) => {
  await user.solve(HALF_FULL_PIPE);
  await saveAs(user, '⌀600 水');
  await user.tap('open-report');
  await user.sees(/^The PDF cannot print 水$/);
});
