import pdfMake from 'pdfmake/build/pdfmake';
import { lightTheme as colours } from '../../../styles/themes';
import { drawingSvg } from './drawingSvg';
import { FONT_URLS } from './pdfFonts.web';
import { tableColumns } from './tableColumns';

const FONT = 'IBM Plex Sans';
pdfMake.setFonts({ [FONT]: FONT_URLS });

// US Letter, in points.
const PAGE = { width: 612, height: 792 };
const MARGIN = { side: 44, end: 38 };
const WIDTH = PAGE.width - 2 * MARGIN.side;
const COLUMN = 250;
const MOST_DRAWING_HEIGHT = 130;

const STYLES = {
  title: { fontSize: 16, bold: true },
  heading: { fontSize: 10, bold: true, margin: [0, 6, 0, 1] },
  summary: { fontSize: 10 },
  answer: { fontSize: 22, bold: true, color: colours.roles.result.ink },
  failure: { fontSize: 13, bold: true, color: colours.roles.invalid.ink, margin: [0, 2] },
  soft: { fontSize: 7.5, color: colours.softInk },
};

const RULED_ROWS = {
  hLineWidth: (line) => (line === 0 ? 0 : 0.5),
  hLineColor: () => colours.rule,
  vLineWidth: () => 0,
  paddingLeft: (column) => (column === 0 ? 0 : 8),
  paddingRight: () => 0,
  paddingTop: () => 1,
  paddingBottom: () => 1,
};

const sideBySide = (stacks) => ({
  columns: stacks.map((stack) => ({ stack, width: COLUMN })),
  columnGap: WIDTH - 2 * COLUMN,
});

const masthead = ({ title, facts }) => [
  { text: title, style: 'title' },
  ...facts,
  {
    canvas: [{ type: 'line', x1: 0, y1: 0, x2: WIDTH, y2: 0, lineWidth: 1.5, lineColor: colours.cover }],
    margin: [0, 5],
  },
];

function summary({ answer, drawing }) {
  const { verdict } = answer;
  const words = {
    stack: [
      answer.title,
      { text: answer.value, style: answer.isFailure ? 'failure' : 'answer' },
      answer.second,
      verdict
        ? {
            text: verdict.text,
            bold: true,
            color: colours.roles[verdict.outcome === 'meets' ? 'result' : 'invalid'].ink,
          }
        : '',
    ],
    style: 'summary',
  };
  if (!drawing) return words;
  return sideBySide([
    [{ ...words, marginTop: MOST_DRAWING_HEIGHT / 6 }],
    [
      { svg: drawingSvg(drawing, FONT).source, fit: [COLUMN, MOST_DRAWING_HEIGHT], alignment: 'center' },
      { text: drawing.caption, style: 'soft', alignment: 'center' },
    ],
  ]);
}

const tableRow = ({ title, value, second }) => [
  title,
  { text: value, bold: true, alignment: 'right' },
  { text: second ?? '', style: 'soft', alignment: 'right', marginTop: 1 },
];

const table = ({ heading, rows }) => [
  { text: heading, style: 'heading' },
  {
    table: { widths: ['*', 'auto', 'auto'], body: rows.map(tableRow), dontBreakRows: true },
    layout: RULED_ROWS,
  },
];

function passage({ heading, lines }) {
  // pdfmake gives empty text no height.
  const paragraphs = lines.map((line) => ({ text: line || ' ', preserveLeadingSpaces: true }));
  const opening = {
    stack: [{ text: heading, style: 'heading' }, ...paragraphs.slice(0, 1)],
    unbreakable: true,
  };
  return [opening, ...paragraphs.slice(1)];
}

const pageNumber = (page, pages) => ({
  text: pages > 1 ? `Page ${page} of ${pages}` : '',
  style: 'soft',
  alignment: 'right',
  margin: [MARGIN.side, 3],
});

/** The report as a PDF Blob, with its text as text. */
export const typesetReport = (report) =>
  pdfMake
    .createPdf({
      info: { title: report.title },
      language: 'en',
      pageSize: PAGE,
      pageMargins: [MARGIN.side, MARGIN.end],
      defaultStyle: { font: FONT, fontSize: 8.5, color: colours.ink },
      styles: STYLES,
      content: [
        masthead(report),
        summary(report),
        sideBySide(tableColumns(report.tables).map((tables) => tables.map(table))),
        ...report.passages.map(passage),
      ],
      footer: pageNumber,
    })
    .getBlob();
