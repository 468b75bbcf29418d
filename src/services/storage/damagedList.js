// What can be told from the text of a list of records, where parsing it fails or misleads.
import { lruMemoize } from '@reduxjs/toolkit';
import { ARR, parse as parsePartial } from 'partial-json';
import { isRecord } from '../records/schema';
import { attempt } from './storedDocument';

// Every release has written a record's id first. Typed text cannot pass for this, since its quotes are escaped.
const RECORD_START = '"id":';
const STRING_OR_BRACE = /"[^"\\]*(?:\\.[^"\\]*)*"|[{}]/g;

const countKeys = (text) => text.split('":').length;

/** Damage that joins two records can leave valid JSON, in which the second's keys silently replace the first's. */
function repeatsKeys(json, text) {
  const rewritten = JSON.stringify(json);
  return rewritten.length < text.length && countKeys(rewritten) < countKeys(text);
}

function leadingObjectText(text) {
  let depth = 0;
  for (const { 0: token, index } of text.matchAll(STRING_OR_BRACE)) {
    if (token === '{') depth++;
    if (token === '}' && --depth === 0) return text.slice(0, index + 1);
  }
  return '';
}

function leadingRecord(text) {
  const ownText = leadingObjectText(text);
  const json = attempt(() => JSON.parse(ownText));
  return isRecord(json) && !repeatsKeys(json, ownText) ? [json] : [];
}

// Every read and write of the list asks again, for as long as an offer stands.
const remembered = (read) => lruMemoize(read, { maxSize: 4 });

/** Each record is read from its own start, so damage to one hides no other. */
export const wholeRecordsIn = remembered((text) =>
  text
    .split(RECORD_START)
    .slice(1)
    .flatMap((rest) => leadingRecord(`{${RECORD_START}${rest}`)),
);

/** Whether a list that parses as `items` has lost a record to its neighbour, by merging with it or nesting in it. */
export function hidesRecords(items, text) {
  if (repeatsKeys(items, text)) return true;
  if (text.split(RECORD_START).length - 1 === items.filter((item) => item?.id).length) return false;
  const listed = new Set(items.map((item) => item?.id));
  return wholeRecordsIn(text).some(({ id }) => !listed.has(id));
}

/** The ids that the earlier recovery offered. Only its own parser can tell, since that reads past some damage. */
export const idsBeforeDamage = remembered((text) => {
  const isCutShort = attempt(() => JSON.parse(text)) === undefined;
  const items = isCutShort && attempt(() => parsePartial(text, ARR));
  return new Set(Array.isArray(items) ? items.filter(isRecord).map(({ id }) => id) : []);
});
