import { isRecord } from './record';
import { storedDocument } from './storedDocument';

const list = storedDocument('calculations', [], (json) => {
  if (!Array.isArray(json)) return { content: [], isWhole: false };
  const content = json.filter(isRecord);
  return { content, isWhole: content.length === json.length };
});

const without = (records, id) => records.filter((record) => record.id !== id);

export const readRecords = list.read;

export const putRecord = (record) => list.update((records) => [record, ...without(records, record.id)]);

export const removeRecord = (id) => list.update((records) => without(records, id));
