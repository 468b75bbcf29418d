import { isRecord, unknownFieldsOf } from '../records/schema';
import { hidesRecords, idsBeforeDamage, wholeRecordsIn } from './damagedList';
import { askToPersist } from './persistence';
import { isSameJson, storageError, storedDocument } from './storedDocument';

const NO_RECORDS = { records: [], unreadable: [] };

// An item that this release cannot read stays in the stored list, for one that can.
const list = storedDocument('calculations', {
  empty: NO_RECORDS,
  salvage(json, text) {
    if (!Array.isArray(json) || hidesRecords(json, text)) return { content: NO_RECORDS, isWhole: false };
    const content = { records: [], unreadable: [] };
    for (const item of json) content[isRecord(item) ? 'records' : 'unreadable'].push(item);
    return { content, isWhole: true };
  },
  toJson: ({ records, unreadable }) => [...records, ...unreadable],
  isLocked: true,
});

const backupLedger = (name) =>
  storedDocument(name, {
    empty: [],
    salvage: (json) => ({ content: Array.isArray(json) ? json : [], isWhole: true }),
    isLocked: true,
  });

// The backups that have given up their records, so that one deleted since is not offered again.
const spentBackups = backupLedger('recovered-in-full');
// An earlier release took only the records before the damage from these.
const partlySpentBackups = backupLedger('recovered');

async function keysIn(ledger) {
  const { content, fault } = await ledger.read();
  if (fault) throw storageError(fault);
  return content;
}

const byId = (records) => new Map(records.map((record) => [record.id, record]));

/** The whole records in a damaged list, or in a backup of one, that were never recovered and that `records` lacks. */
async function lostRecords(records) {
  const [spent, partlySpent] = await Promise.all([spentBackups, partlySpentBackups].map(keysIn));
  const copies = await list.damagedCopies((key) => !spent.includes(key));
  const found = copies.flatMap(({ key, text }) =>
    wholeRecordsIn(text).filter(({ id }) => !(partlySpent.includes(key) && idsBeforeDamage(text).has(id))),
  );
  const kept = byId(records);
  return [...byId(found).values()].filter(({ id }) => !kept.has(id));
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

/** Saving over a record keeps the fields that a later release gave it. The id stays first, where recovery looks. */
export function putRecord(record, shown) {
  askToPersist();
  return changeRecords((records) => {
    const replaced = records.find(({ id }) => id === record.id);
    const saved = { id: record.id, ...unknownFieldsOf(replaced ?? {}), ...record };
    return [saved, ...without(records, record.id, shown)];
  });
}

export const removeRecord = (shown) => changeRecords((records) => without(records, shown.id, shown));

export async function recoverRecords() {
  const lost = await lostRecords([]);
  await changeRecords((records) => [...byId([...lost, ...records]).values()]);
  const backups = await list.backupKeys();
  await spentBackups.update(() => backups);
  return readRecords();
}
