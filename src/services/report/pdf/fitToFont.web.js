import * as fontkit from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';
import { FONT_URLS } from './pdfFonts.web';

fontkit.registerFormat(TTFFont);

const REPLACEMENT = '\ufffd';

async function loadFont(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Could not load the font ${url}: status ${response.status}`);
  return fontkit.create(new Uint8Array(await response.arrayBuffer()));
}

/** The same text to a reader, in the characters that the font is likeliest to have. */
const respell = (text) =>
  text
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/\s/g, ' ')
    .replace(/[⌀∅]/g, 'Ø')
    .normalize('NFC');

function mapStrings(value, change) {
  if (typeof value === 'string') return change(value);
  if (Array.isArray(value)) return value.map((item) => mapStrings(item, change));
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, mapStrings(item, change)]));
}

/** Gives the report with � for each character that the PDF's font lacks, and a list of those characters. */
export async function fitToFont(report) {
  const fonts = await Promise.all(Object.values(FONT_URLS).map(loadFont));
  const hasGlyph = (part) => fonts.every((font) => font.hasGlyphForCodePoint(part.codePointAt(0)));
  // What a reader takes for one character, such as a flag, may be several code points.
  const characters = new Intl.Segmenter();
  const unprintable = new Set();

  function fitCharacter({ segment }) {
    const spelling = respell(segment);
    if ([...spelling].every(hasGlyph)) return spelling;
    unprintable.add(segment);
    return REPLACEMENT;
  }

  const printable = mapStrings(report, (text) => Array.from(characters.segment(text), fitCharacter).join(''));
  return { printable, unprintable: [...unprintable] };
}
