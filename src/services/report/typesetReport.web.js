import { jsPDF } from 'jspdf';
import { svg2pdf } from 'svg2pdf.js';
import regularUrl from '../../../assets/fonts/IBMPlexSans-Regular.ttf';
import strongUrl from '../../../assets/fonts/IBMPlexSans-SemiBold.ttf';
import { lightTheme as colours } from '../../styles/themes';
import { font } from '../../styles/tokens';
import { drawingSvg } from './drawingSvg';

// US Letter, in points.
const LEFT = 44;
const RIGHT = 568;
const TOP = 40;
const COLUMN = 250;
const BODY_SIZE = 8.5;
const LEADING = 1.35;
const ROW_HEIGHT = 16;

async function embedFont(pdf, name, url) {
  const bytes = new Uint8Array(await (await fetch(url)).arrayBuffer());
  pdf.addFileToVFS(name, Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  pdf.addFont(name, name, 'normal');
}

/** jsPDF silently drops a character that the font lacks, which would change a name unseen. */
function printable(pdf, text) {
  const { metadata } = pdf.getFont();
  const inFont = (character) => (metadata.characterToGlyph(character.codePointAt(0)) ? character : '\ufffd');
  return Array.from(text.normalize('NFC').replace(/\s/g, ' '), inFont).join('');
}

/** Writes wrapped text from `y` down, and gives the y below it. */
function write(
  pdf,
  text,
  y,
  { x = LEFT, width = RIGHT - LEFT, size = BODY_SIZE, isStrong, colour, align } = {},
) {
  pdf.setFont(isStrong ? font.strong : font.regular);
  pdf.setFontSize(size).setTextColor(colour ?? colours.ink);
  const lines = pdf.splitTextToSize(printable(pdf, text), width);
  pdf.text(lines, x, y, { align, baseline: 'top', lineHeightFactor: LEADING });
  return y + lines.length * size * LEADING;
}

const writeLines = (pdf, lines, top) => lines.reduce((y, line) => write(pdf, line, y), top);

const writeHeading = (pdf, heading, y, x) => write(pdf, heading, y + 9, { x, size: 10, isStrong: true }) + 2;

function writeTable(pdf, { heading, rows }, top, x) {
  return rows.reduce(
    (y, { title, value, second }) => {
      const right = x + COLUMN;
      const bottom = Math.max(
        write(pdf, title, y + 4.5, { x, width: 105 }),
        write(pdf, value, y + 4.5, { x: right - 68, width: 78, isStrong: true, align: 'right' }),
        write(pdf, second, y + 4.5, {
          x: right,
          width: 64,
          size: 7.5,
          colour: colours.softInk,
          align: 'right',
        }),
        y + ROW_HEIGHT,
      );
      pdf.setDrawColor(colours.rule).setLineWidth(0.5).line(x, bottom, right, bottom);
      return bottom;
    },
    writeHeading(pdf, heading, top, x),
  );
}

async function writeSummary(pdf, { answer, drawing }, top) {
  const x = RIGHT - COLUMN;
  const height = (COLUMN * drawing.height) / drawing.width;
  const svg = new DOMParser().parseFromString(drawingSvg(drawing, font.regular).source, 'image/svg+xml');
  await svg2pdf(svg.documentElement, pdf, { x, y: top, width: COLUMN, height });

  let y = write(pdf, answer.title, top + height / 3, { size: 10 });
  y = write(pdf, answer.value, y, {
    width: COLUMN,
    size: 22,
    isStrong: true,
    colour: colours.roles.result.ink,
  });
  write(pdf, answer.second, y, { width: COLUMN, size: 10 });
  return write(pdf, drawing.caption, top + height, {
    x: x + COLUMN / 2,
    colour: colours.softInk,
    align: 'center',
  });
}

/** The report as a one-page PDF, with its text as text. */
export async function typesetReport(report) {
  const pdf = new jsPDF({ unit: 'pt', format: 'letter', compress: true, putOnlyUsedFonts: true });
  await Promise.all([embedFont(pdf, font.regular, regularUrl), embedFont(pdf, font.strong, strongUrl)]);
  pdf.setProperties({ title: report.title });

  let y = writeLines(pdf, report.facts, write(pdf, report.title, TOP, { size: 16, isStrong: true })) + 5;
  pdf.setDrawColor(colours.cover).setLineWidth(1.5).line(LEFT, y, RIGHT, y);
  y = await writeSummary(pdf, report, y + 6);

  const [inputs, outputs] = report.tables;
  y = Math.max(writeTable(pdf, inputs, y, LEFT), writeTable(pdf, outputs, y, RIGHT - COLUMN));
  for (const { heading, lines } of report.passages) y = writeLines(pdf, lines, writeHeading(pdf, heading, y));
  return pdf.output('blob');
}
