import { lightTheme as colours } from '../../styles/themes';
import { drawingSvg } from './drawingSvg';
import { markup } from './markup';

const FONT = 'Helvetica, Roboto, Arial, sans-serif';

// Android's printer adds no margins, so the body carries them. Sizes leave room for a printer that
// scales the page up by a tenth.
const STYLE = markup`
@page { margin: 0; }
body { margin: 0; padding: 30px 44px 0; font: 10.5px/1.35 ${FONT}; color: ${colours.ink}; overflow-wrap: anywhere; }
h1 { margin: 0 0 4px; font-size: 18px; }
h2 { margin: 9px 0 3px; font-size: 11.5px; }
p { margin: 0; white-space: pre-wrap; }
header { padding-bottom: 7px; border-bottom: 2px solid ${colours.cover}; }
.pair { display: flex; justify-content: space-between; }
.pair > * { width: 48%; margin: 0; }
.summary { align-items: center; margin-top: 6px; }
.answer { font-size: 24px; font-weight: bold; color: ${colours.roles.result.ink}; }
.soft { color: ${colours.softInk}; }
figure { text-align: center; }
table { width: 100%; border-collapse: collapse; font: inherit; }
td { padding: 2px 0 2px 8px; border-bottom: 1px solid ${colours.rule}; text-align: right; overflow-wrap: normal; }
td:first-child { padding-left: 0; text-align: left; }
b { white-space: nowrap; }`;

const paragraphs = (lines) => lines.map((line) => markup`<p>${line}</p>`);

const tableRow = ({ title, value, second }) =>
  markup`<tr><td>${title}</td><td><b>${value}</b></td><td class="soft">${second}</td></tr>`;

export const reportHtml = ({ title, facts, answer, tables, drawing, passages }) =>
  markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style></head><body>
<header><h1>${title}</h1>${paragraphs(facts)}</header>
<div class="pair summary">
<div><p>${answer.title}</p><p class="answer">${answer.value}</p><p>${answer.second}</p></div>
<figure>${drawingSvg(drawing, FONT)}<figcaption class="soft">${drawing.caption}</figcaption></figure>
</div>
<div class="pair">
${tables.map(({ heading, rows }) => markup`<section><h2>${heading}</h2><table>${rows.map(tableRow)}</table></section>`)}
</div>
${passages.map(({ heading, lines }) => markup`<section><h2>${heading}</h2>${paragraphs(lines)}</section>`)}
</body></html>`.source;
