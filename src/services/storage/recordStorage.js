import { ARR, parse as parsePartial } from 'partial-json';
import { isRecord } from '../records/schema';
import { attempt, isSameJson, storageError, storedDocument } from './storedDocument';

const NO_RECORDS = { records: [], unreadable: [] };

// An item that this release cannot read stays in the stored list, for one that can.
const list = storedDocument('calculations', {
  empty: NO_RECORDS,
  salvage(json) {
    if (!Array.isArray(json)) return { content: NO_RECORDS, isWhole: false };
    const content = { records: [], unreadable: [] };
    for (const item of json) content[isRecord(item) ? 'records' : 'unreadable'].push(item);
    return { content, isWhole: true };
  },
  toJson: ({ records, unreadable }) => [...records, ...unreadable],
});

// The backups that have given up their records, so that one deleted since is not offered again.
const spentBackups = storedDocument('recovered', {
  empty: [],
  salvage: (json) => ({ content: Array.isArray(json) ? json : [], isWhole: true }),
});

/** Only the list may be unfinished, so a record that was itself cut is left out. */
function wholeRecordsIn(text) {
  const isCutShort = attempt(() => JSON.parse(text)) === undefined;
  const items = isCutShort && attempt(() => parsePartial(text, ARR));
  return Array.isArray(items) ? items.filter(isRecord) : [];
}

const byId = (records) => new Map(records.map((record) => [record.id, record]));

/** The records in a list that was cut short, or in a backup of one, that `records` lacks. */
async function lostRecords(records) {
  const { content: spent } = await spentBackups.read();
  const texts = await list.damagedTexts((key) => !spent.includes(key));
  const kept = byId(records);
  return [...byId(texts.flatMap(wholeRecordsIn)).values()].filter(({ id }) => !kept.has(id));
}

async function describeList({ content: { records, unreadable }, fault }) {
  // The list matters more than the offer, which the next read makes again.
  const lost = await lostRecords(records).catch(() => []);
  return {
    records,
    recoverableCount: lost.length,
    fault: fault ?? (unreadable.length > 0 ? 'unreadable-records' : null),
  };
}

/** { records, recoverableCount, fault }, as every write also gives. */
export const readRecords = async () => describeList(await list.read());

const changeRecords = async (change) =>
  describeList({
    content: await list.update((content) => ({ ...content, records: change(content.records) })),
  });

/** Another tab may have saved over a record since the user was `shown` it, and that work must not go unseen. */
function without(records, id, shown) {
  const stored = records.find((record) => record.id === id);
  if (stored && !isSameJson(stored, shown)) throw storageError('changed');
  return records.filter((record) => record !== stored);
}

export const putRecord = (record, shown) =>
  changeRecords((records) => [record, ...without(records, record.id, shown)]);

export const removeRecord = (shown) => changeRecords((records) => without(records, shown.id, shown));

export async function recoverRecords() {
  const lost = await lostRecords([]);
  await changeRecords((records) => [...byId([...lost, ...records]).values()]);
  const backups = await list.backupKeys();
  await spentBackups.update(() => backups);
  return readRecords();
}
