// Sets a paragraph in lines, from the glyph widths of the app's own fonts.
import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { openSync } from 'fontkit';

const sum = (words) => words.reduce((total, { width }) => total + width, 0);
const most = (words, key) => Math.max(...words.map((word) => word[key]));

export const textOf = (node) => node.props.text ?? node.children.map(textOf).join('');

/** All that this file reads of a text's props. */
export const TEXT_PROPS = [
  'text',
  'fontFamily',
  'fontSize',
  'lineHeight',
  'letterSpacing',
  'numberOfLines',
  'textAlign',
];

const FONTS = 'assets/fonts';
const faces = readdirSync(FONTS)
  .filter((file) => file.endsWith('.ttf'))
  .map((file) => ({ name: parse(file).name, font: openSync(join(FONTS, file)), advances: new Map() }));

/** A family is a file's name, and the first file stands in for the system's font. */
function sizeOf(text, { fontFamily, fontSize = 14, lineHeight, letterSpacing = 0 }) {
  const { font, advances } = faces.find(({ name }) => name === fontFamily) ?? faces[0];
  if (!advances.has(text)) advances.set(text, font.layout(text.replace(/[\n\u200b]/g, '')).advanceWidth);
  const unit = fontSize / font.unitsPerEm;
  const [ascent, descent] = [font.ascent * unit, -font.descent * unit];
  const height = lineHeight ?? ascent + descent;
  const width = advances.get(text) * unit + letterSpacing * text.length;
  return { width, height, ascent, descent, baseline: (height + ascent - descent) / 2 };
}

/** Words, spaces and line ends, each with its size and the `tags` of the nested Texts that hold it. */
function wordsOf(node, inherited = {}, tags = []) {
  const style = { ...inherited, ...node.props };
  if (node.children.length > 0)
    return node.children.flatMap((child) => wordsOf(child, style, [...tags, node.family.tag]));
  const pieces = (node.props.text ?? '').match(/\n| +|[^\n -]*-+|[^\n -]+/g) ?? [''];
  return pieces.map((text) => ({ text, tags, isBlank: /^[\n ]/.test(text), ...sizeOf(text, style) }));
}

// A committed node never changes.
const wordsByNode = new WeakMap();

export function paragraphWords(node) {
  if (!wordsByNode.has(node)) wordsByNode.set(node, wordsOf(node));
  return wordsByNode.get(node);
}

/** Gives the paragraph's size and first baseline, and each word `placed` as { word, x, y }. */
export function typeset(words, room, { numberOfLines, textAlign }) {
  // A line may break only after a space or a hyphen.
  const runs = [];
  for (const word of words) {
    if (runs.length === 0 || word.isBlank || /[\n -]$/.test(runs.at(-1).at(-1).text)) runs.push([]);
    runs.at(-1).push(word);
  }
  const rows = [[]];
  let didWrap = false;
  for (const run of runs) {
    const row = rows.at(-1);
    const isEnded = row.at(-1)?.text === '\n';
    const isFull = !isEnded && row.length > 0 && !run[0].isBlank && sum(row) + sum(run) > room + 0.01;
    if (isEnded || isFull) rows.push([]);
    rows.at(-1).push(...run);
    didWrap ||= isFull;
  }

  // On both phones, a paragraph that wraps takes all the room that it was offered.
  const set = { width: didWrap ? room : 0, height: 0, baseline: most(rows[0], 'baseline'), placed: [] };
  for (const row of rows.slice(0, numberOfLines || undefined)) {
    const width = sum(row.slice(0, row.findLastIndex(({ isBlank }) => !isBlank) + 1));
    const indent = { center: (room - width) / 2, right: room - width }[textAlign] ?? 0;
    const baseline = set.height + most(row, 'baseline');
    set.placed.push(
      ...row.map((word, i) => ({ word, x: indent + sum(row.slice(0, i)), y: baseline - word.ascent })),
    );
    set.width = Math.min(room, Math.max(set.width, width));
    // A phone breaks a word that is wider than the line.
    const pieces = numberOfLines === 1 || room <= 0 ? 1 : Math.max(1, Math.ceil((width - 0.01) / room));
    set.height += pieces * most(row, 'height');
  }
  return set;
}
