import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { runnerImport } from 'vite';
import { HALF_FULL_PIPE, saveAs, userTest } from '../support/browserTest.js';
import { example } from '../support/examples.js';
import { solvedCalculation } from '../support/solving.js';

const { buildReport } = (await runnerImport('./src/services/report/reportModel.js')).module;
const { reportHtml } = (await runnerImport('./src/services/report/reportHtml.js')).module;

const NAME = 'Écluse <b>Łódź</b> (1)';
const LONGEST_NOTES = 'WWWWWWWWW\n'.repeat(50);

function assertOnePage(pdf, phrases) {
  const text = execFileSync('pdftotext', ['-', '-'], { input: pdf, encoding: 'utf8' });
  assert.equal(text.match(/\f/g).length, 1);
  // The reference comes last, and text that fell off the page would not be read back.
  for (const phrase of [...phrases, NAME, ' ed., '])
    assert.ok(text.replace(/\s+/g, ' ').includes(phrase), phrase);
}

const REPORTS = [
  [HALF_FULL_PIPE, ['11.311 cfs', 'k = 1.486', 'θ']],
  [example('gutterComposite', 'spread'), ['8.000 ft', 'Ku = 0.56', 'exaggerated', '√']],
  [example('weirVNotch', 'head'), ['0.800 ft', 'g = 32.174', 'Water Measurement Manual']],
];

for (const [calculation, phrases] of REPORTS) {
  userTest(
    `${calculation.structureType}: the browser’s PDF is one page, with the longest notes`,
    async (user) => {
      await user.solve(calculation);
      await saveAs(user, NAME, LONGEST_NOTES);
      await user.tap('units-SI');
      await user.tap('open-report');
      const [download] = await Promise.all([user.page.waitForEvent('download'), user.tap('report-share')]);
      assertOnePage(readFileSync(await download.path()), phrases);
    },
  );

  userTest(
    `${calculation.structureType}: the phones’ HTML prints on one page, with room to spare`,
    async ({ page }) => {
      const saved = {
        ...solvedCalculation(calculation),
        unitSystem: 'SI',
        record: { name: NAME, notes: LONGEST_NOTES },
      };
      await page.goto('about:blank');
      await page.setContent(reportHtml(buildReport(saved, 3, 0)));
      assertOnePage(await page.pdf({ format: 'Letter', scale: 1.1 }), phrases);
    },
  );
}
