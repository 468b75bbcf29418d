import pLimit from 'p-limit';
import { deviceStorage } from './deviceStorage';
import { turnsAcrossTabs } from './turns';

export const KEY_PREFIX = 'hydraulic-calculator/v1/';

// Android stores a value past 2 MB and then cannot read it back.
const MOST_BYTES = 2_000_000;

export const storageError = (code, cause) => Object.assign(new Error(code, { cause }), { code });

/** What a parser gives, or undefined for text that it refuses. */
export function attempt(parse) {
  try {
    return parse();
  } catch {
    return undefined;
  }
}

export const isSameJson = (a, b) => JSON.stringify(a) === JSON.stringify(b);

const bytesIn = (text) => new TextEncoder().encode(text).length;

/**
 * One JSON value in storage that is never lost to a fault.
 * `salvage(json, text)` gives { content, isWhole }: what can be used of a parsed value, and whether that is all of it.
 * `isLocked` makes browser tabs take turns. It is not for a value written as the page closes, when no lock is granted.
 */
export function storedDocument(name, { empty, salvage, toJson = (content) => content, isLocked = false }) {
  const key = KEY_PREFIX + name;
  const backupPrefix = `${key}/backup/`;
  let lastRead = { text: null, content: empty, isWhole: true };

  // One operation at a time, so that each sees what the one before it wrote.
  const { inTurn, announceWrite } = isLocked ? turnsAcrossTabs(key) : { inTurn: pLimit(1) };

  async function fetchStored() {
    const text = await deviceStorage.getItem(key);
    if (text === null) return { text, content: empty, isWhole: true };
    if (text !== lastRead.text)
      lastRead = {
        text,
        ...salvage(
          attempt(() => JSON.parse(text)),
          text,
        ),
      };
    return lastRead;
  }

  /** { content, fault }, where `fault` is null, 'damaged' or 'read-failed'. It writes nothing. */
  const read = () =>
    inTurn(fetchStored).then(
      ({ content, isWhole }) => ({ content, fault: isWhole ? null : 'damaged' }),
      () => ({ content: empty, fault: 'read-failed' }),
    );

  /** Applies one change to the value as it is stored now. It rejects with a `code`, leaving the value as it was. */
  const update = (change) =>
    inTurn(async () => {
      const stored = await fetchStored().catch((error) => Promise.reject(storageError('read-failed', error)));
      const content = change(stored.content);
      const text = JSON.stringify(toJson(content));
      const bytes = bytesIn(text);
      if (bytes > MOST_BYTES && bytes > bytesIn(stored.text ?? '')) throw storageError('too-large');
      try {
        if (!stored.isWhole) await deviceStorage.setItem(backupPrefix + Date.now(), stored.text);
        await deviceStorage.setItem(key, text);
      } catch (error) {
        throw storageError('write-failed', error);
      }
      lastRead = { text, content, isWhole: true };
      // The value is stored, whether or not there was room to announce it.
      await announceWrite?.().catch(() => {});
      return content;
    });

  const backupKeys = async () =>
    (await deviceStorage.getAllKeys()).filter((candidate) => candidate.startsWith(backupPrefix)).sort();

  /** The { key, text } of each backup that `isWanted`, oldest first, and then of the value itself if it is damaged. */
  async function damagedCopies(isWanted) {
    const { text, isWhole } = await inTurn(fetchStored);
    const backups = await Promise.all(
      (await backupKeys())
        .filter(isWanted)
        .map(async (backup) => ({ key: backup, text: await deviceStorage.getItem(backup) })),
    );
    return isWhole ? backups : [...backups, { key, text }];
  }

  return { read, update, backupKeys, damagedCopies };
}
