import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { build, runnerImport } from 'vite';
import { app, userTest } from '../support/browserTest.js';

const { reportHtml } = (await runnerImport('./src/services/report/pdf/reportHtml.js')).module;

// The browser's renderer alone, so that it can be given any model.
const { output: renderer } = await build({
  configFile: false,
  logLevel: 'error',
  base: './',
  build: {
    write: false,
    assetsDir: 'renderer',
    rolldownOptions: { input: 'src/services/report/pdf/renderPdf.web.js', preserveEntrySignatures: 'strict' },
  },
});

const WITH_RENDERER = {
  serviceWorkers: 'block',
  async prepare(page) {
    for (const { fileName, code, source } of renderer) {
      const response = code ? { body: code, contentType: 'text/javascript' } : { body: Buffer.from(source) };
      await page.route(app.url + fileName, (route) => route.fulfill(response));
    }
  },
};

const WATER = [{ part: 'water', path: 'M118 84A52 52 0 0 0 222 84Z' }];
const numbered = (count, make) => Array.from({ length: count }, (_, index) => make(index + 1));
const rows = (name, count) =>
  numbered(count, (number) => ({ title: `${name} ${number}.`, value: '1.796 ft', second: '21.5 in' }));
const REFERENCE = 'FHWA, Urban Drainage Design Manual, HEC-22.';

const reportWith = ({ notes = ['Checked on site.'], ...changes } = {}) => ({
  title: 'Écluse <b>Łódź</b> & Co',
  fileName: 'report',
  facts: ['Circular pipe, solved for Diameter D', '7 Jan 2027  ·  US customary units'],
  answer: { title: 'Diameter D', value: '2.345 ft', second: '28.1 in  ·  Subcritical' },
  tables: [
    { heading: 'Inputs', rows: rows('Given', 7) },
    { heading: 'Sizes', rows: numbered(4, (number) => ({ title: `Size ${number}.`, value: '75.0 %' })) },
    { heading: 'Outputs', rows: rows('Found', 17) },
  ],
  drawing: {
    width: 340,
    height: 176,
    behind: [],
    waterAt: () => WATER,
    inFront: [{ part: 'wall', path: 'M118 84A52 52 0 0 0 222 84A52 52 0 0 0 118 84Z' }],
    labels: [{ text: 'θ < 180°', x: 230, y: 88, anchor: 'start' }],
    caption: 'Drawn to scale',
  },
  passages: [
    { heading: 'Notes', lines: notes },
    { heading: 'Formulas', lines: numbered(8, (number) => `(${number}) τ = γ·R·S; V = √(2·g·H); ft², m³/s`) },
    { heading: 'Assumptions', lines: ['The flow is steady and uniform along a straight reach. '.repeat(7)] },
    { heading: 'Reference', lines: [REFERENCE] },
  ],
  ...changes,
});

const callRenderer = (page, name, { drawing, ...report }) =>
  page.evaluate(
    async ({ url, name, report, drawing, water }) => {
      const model = { ...report, drawing: drawing && { ...drawing, waterAt: () => water } };
      const result = await (await import(url))[name](model);
      return result instanceof File ? new Uint8Array(await result.arrayBuffer()) : result;
    },
    // A function cannot be sent to the page.
    {
      url: app.url + renderer[0].fileName,
      name,
      report,
      drawing: drawing && { ...drawing, waterAt: null },
      water: WATER,
    },
  );

const typeset = (page, report) => callRenderer(page, 'renderPdf', report);

async function printHtml(page, report) {
  await page.goto('about:blank');
  await page.setContent(reportHtml(report));
  return page.pdf({ format: 'Letter', scale: 1.1 });
}

const WORD = /<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)</g;

/** A PDF's text, and each word's page and box in points. */
function readPdf(pdf) {
  const extract = (mode) => execFileSync('pdftotext', [mode, '-', '-'], { input: pdf, encoding: 'utf8' });
  const pages = extract('-bbox').split('<page ').slice(1);
  for (const page of pages) assert.match(page, /^width="612\.0+" height="792\.0+"/);
  const words = pages.flatMap((source, page) =>
    Array.from(source.matchAll(WORD), (match) => {
      const [left, top, right, bottom] = match.slice(1, 5).map(Number);
      return { text: match[5], page, left, top, right, bottom };
    }),
  );
  const word = (text) => words.find((found) => found.text === text) ?? assert.fail(`No "${text}"`);
  return { pageCount: pages.length, text: extract('-layout').replace(/\s+/g, ' '), words, word };
}

// A third of an inch, which any office printer reaches.
const LEAST_MARGIN = 24;

function assertWithinMargins({ words }) {
  const strays = words.filter(
    ({ left, top, right, bottom }) => Math.min(left, top, 612 - right, 792 - bottom) < LEAST_MARGIN,
  );
  assert.deepEqual(strays, []);
}

function assertSays({ text }, phrases) {
  for (const phrase of phrases) assert.ok(text.includes(phrase), `"${phrase}" is not in: ${text}`);
}

for (const [kind, print] of Object.entries({ 'the browser’s PDF': typeset, 'the phones’ HTML': printHtml })) {
  const layoutTest = (name, body) =>
    userTest(
      `${kind}: ${name}`,
      ({ page }) =>
        body(async (changes) => {
          const pdf = readPdf(await print(page, reportWith(changes)));
          assertWithinMargins(pdf);
          assertSays(pdf, [REFERENCE]);
          assert.doesNotMatch(pdf.text, /undefined|null|\ufffd/);
          return pdf;
        }),
      WITH_RENDERER,
    );

  layoutTest('a full report is one page, with the last table on the right', async (layOut) => {
    const pdf = await layOut();
    assert.equal(pdf.pageCount, 1);
    assertSays(pdf, ['Écluse <b>Łódź</b> & Co', '2.345 ft', 'θ < 180°', 'Given 7.', 'Size 4.', 'Found 17.']);
    assertSays(pdf, ['(8) τ = γ·R·S; V = √(2·g·H); ft², m³/s']);
    const [inputs, sizes, outputs] = ['Inputs', 'Sizes', 'Outputs'].map(pdf.word);
    assert.equal(sizes.left, inputs.left);
    assert.ok(sizes.top > inputs.top);
    assert.equal(outputs.top, inputs.top);
    assert.ok(inputs.right < 306 && outputs.left > 306);
  });

  layoutTest('a tall drawing takes no more of the page', async (layOut) => {
    const pdf = await layOut({ drawing: { ...reportWith().drawing, height: 400 } });
    assert.equal(pdf.pageCount, 1);
  });

  layoutTest('long notes keep their lines, and run on to further pages', async (layOut) => {
    for (const count of [50, 125]) {
      const notes = numbered(count, (number) => `N${number}`);
      const pdf = await layOut({ notes });
      const lines = notes.map(pdf.word);
      assert.equal(new Set(lines.map(({ page, top }) => `${page} ${top}`)).size, count);
      assert.deepEqual(
        lines,
        lines.toSorted((a, b) => a.page - b.page || a.top - b.top),
      );
      assert.equal(lines[0].page, 0);
      assert.ok(lines.at(-1).page > 0);
    }
  });

  layoutTest('a heading stays with its first line', async (layOut) => {
    for (let count = 12; count <= 32; count++) {
      const { word } = await layOut({ notes: numbered(count, String) });
      assert.equal(word('Formulas').page, word('(1)').page, `${count} lines of notes`);
    }
  });

  layoutTest('notes keep their blank lines and indents', async (layOut) => {
    const pdf = await layOut({ notes: ['one', 'two', '', 'four', '    five'] });
    const [one, two, four, five] = ['one', 'two', 'four', 'five'].map(pdf.word);
    assert.equal(Math.round((four.top - two.top) / (two.top - one.top)), 2);
    assert.ok(five.left > four.left + 4);
  });

  layoutTest('a name and a note with no spaces wrap, and lose nothing', async (layOut) => {
    const { text } = await layOut({ title: 'X'.repeat(60), notes: ['Z'.repeat(500)] });
    assert.equal(text.match(/X/g).length, 60);
    assert.equal(text.match(/Z/g).length, 500);
  });

  layoutTest('a wordy row stays in its column', async (layOut) => {
    const row = {
      title: 'Flow when running just full (default) Qfull',
      value: '123,456,789.123456 ft above invert',
      second: '107.1 % of full flow, 91.3 % full, 5.212 ft/s',
    };
    const { words, word } = await layOut({ tables: [{ heading: 'Inputs', rows: [row] }] });
    const inTable = words.filter(({ top }) => top > word('Inputs').top && top < word('Notes').top);
    assert.ok(inTable.length > 15);
    assert.deepEqual(
      inTable.filter(({ right }) => right > 306),
      [],
    );
  });

  layoutTest('a failure prints its sentences, smaller than a number, with no drawing', async (layOut) => {
    const value = 'Flow exceeds capacity for this section';
    const second =
      'The most that this pipe carries is 24.335 cfs, at 93.8 % full. Try a larger diameter or a steeper slope. A 30 in pipe works.';
    const pdf = await layOut({
      answer: { title: 'Normal depth y', value, second, isFailure: true },
      tables: [{ heading: 'Inputs', rows: rows('Given', 4) }],
      drawing: null,
    });
    assertSays(pdf, [value, second]);
    assert.ok(pdf.word('Inputs').right < 306);
    const heightOf = ({ top, bottom }) => bottom - top;
    assert.ok(heightOf(pdf.word('exceeds')) < heightOf((await layOut()).word('2.345')));
  });
}

userTest(
  'characters that the font lacks are listed once each, and leave a mark in the PDF',
  async ({ page }) => {
    const report = reportWith({ title: 'Weir 水路', notes: ['a水b 👷🏽‍♀️ c'] });
    assert.deepEqual(await callRenderer(page, 'unprintableIn', report), ['水', '路', '👷🏽‍♀️']);
    assertSays(readPdf(await typeset(page, report)), ['Weir \ufffd\ufffd', 'a\ufffdb \ufffd c']);
  },
  WITH_RENDERER,
);

userTest(
  'a diameter sign, a loose accent, a tab and an invisible mark all print',
  async ({ page }) => {
    const report = reportWith({ notes: ['⌀600 ∅450 cafe\u0301\tВолга \u200e✓\ufe0f'] });
    assert.deepEqual(await callRenderer(page, 'unprintableIn', report), []);
    assertSays(readPdf(await typeset(page, report)), ['Ø600 Ø450 café Волга ✓']);
  },
  WITH_RENDERER,
);
