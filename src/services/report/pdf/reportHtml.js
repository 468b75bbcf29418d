import { lightTheme as colours } from '../../../styles/themes';
import { drawingSvg } from './drawingSvg';
import { markup } from './markup';
import { tableColumns } from './tableColumns';

const FONT = 'Helvetica, Roboto, Arial, sans-serif';

// Android's printer is set to no margins, and padding would reach only the first page's top and the last one's
// foot. So the report sits in a table whose empty head and foot repeat on every page.
// Sizes leave room for a printer that scales the page up by a tenth.
const STYLE = markup`
@page { margin: 0; }
body { margin: 0 44px; font: 10.5px/1.25 ${FONT}; color: ${colours.ink}; overflow-wrap: anywhere; }
table { width: 100%; border-collapse: collapse; font: inherit; }
td { padding: 0; }
.pages { table-layout: fixed; }
.margin { height: 40px; }
h1 { margin: 0 0 4px; font-size: 18px; }
h2 { margin: 9px 0 3px; font-size: 11.5px; break-after: avoid; }
p { margin: 0; white-space: pre-wrap; }
section p { min-height: 1.25em; }
header { margin-bottom: 6px; padding-bottom: 7px; border-bottom: 2px solid ${colours.cover}; }
.pair { display: flex; }
.pair > * { flex: 1; min-width: 0; margin: 0; }
.pair > * + * { margin-left: 4%; }
.summary { align-items: center; }
.answer { font-size: 24px; font-weight: bold; color: ${colours.roles.result.ink}; }
.failure { margin: 2px 0; font-size: 15px; font-weight: bold; color: ${colours.roles.invalid.ink}; }
.meets { font-weight: bold; color: ${colours.roles.result.ink}; }
.misses, .unchecked { font-weight: bold; color: ${colours.roles.invalid.ink}; }
.soft { color: ${colours.softInk}; }
figure { text-align: center; }
svg { display: block; width: 100%; max-height: 160px; }
.readings tr { break-inside: avoid; }
.readings td { padding: 1.5px 0 1.5px 8px; border-bottom: 1px solid ${colours.rule}; text-align: right; overflow-wrap: normal; }
.readings td:first-child { padding-left: 0; text-align: left; }
b { white-space: nowrap; }`;

const paragraphs = (lines) => lines.map((line) => markup`<p>${line}</p>`);

const answerBlock = ({ title, value, second, isFailure, verdict }) =>
  markup`<div><p>${title}</p><p class="${isFailure ? 'failure' : 'answer'}">${value}</p><p>${second}</p>${verdict && markup`<p class="${verdict.outcome}">${verdict.text}</p>`}</div>`;

const figure = (drawing) =>
  markup`<figure>${drawingSvg(drawing, FONT)}<figcaption class="soft">${drawing.caption}</figcaption></figure>`;

const tableRow = ({ title, value, second }) =>
  markup`<tr><td>${title}</td><td><b>${value}</b></td><td class="soft">${second}</td></tr>`;

const table = ({ heading, rows }) =>
  markup`<section><h2>${heading}</h2><table class="readings">${rows.map(tableRow)}</table></section>`;

const passage = ({ heading, lines }) => markup`<section><h2>${heading}</h2>${paragraphs(lines)}</section>`;

export const reportHtml = ({ title, facts, answer, tables, drawing, passages }) =>
  markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style></head><body>
<table class="pages" role="presentation"><thead><tr><td class="margin"></td></tr></thead><tbody><tr><td>
<header><h1>${title}</h1>${paragraphs(facts)}</header>
<div class="pair summary">${answerBlock(answer)}${drawing && figure(drawing)}</div>
<div class="pair">${tableColumns(tables).map((column) => markup`<div>${column.map(table)}</div>`)}</div>
${passages.map(passage)}
</td></tr></tbody><tfoot><tr><td class="margin"></td></tr></tfoot></table>
</body></html>`.source;
