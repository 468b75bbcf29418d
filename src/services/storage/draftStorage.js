// A draft is { calculation, typingKey }: work in progress, and the field whose number a restart interrupted.
// Each has a key of its own and is written in one step, so that a page that is closing still has time for it.
import { calculationFromStored, contextOf, storedResultOf, storedSetupOf } from '../records/calculation';
import { isDraft } from '../records/schema';
import { deviceStorage } from './deviceStorage';
import { attempt, KEY_PREFIX, storedDocument } from './storedDocument';

const PREFIX = `${KEY_PREFIX}draft/`;
const BACKUP = '/backup/';

// Format version 2 kept every draft in one value.
const together = storedDocument('drafts', {
  empty: {},
  salvage(json) {
    const stored = Object.entries(json ?? {});
    const readable = stored.filter(([, draft]) => isDraft(draft));
    return {
      content: Object.fromEntries(readable),
      isWhole: Boolean(json) && readable.length === stored.length,
    };
  },
});

async function moveApart(drafts, keys) {
  for (const [slot, draft] of Object.entries(drafts))
    if (!keys.includes(PREFIX + slot)) await deviceStorage.setItem(PREFIX + slot, JSON.stringify(draft));
  await together.update(() => ({}));
}

async function moveToBackup(key, text) {
  await deviceStorage.setItem(key + BACKUP + Date.now(), text);
  await deviceStorage.removeItem(key);
}

/** { drafts, fault }: the drafts by slot, and 'damaged' if one could not be read. It rejects if storage does. */
export async function readDrafts() {
  const keys = (await deviceStorage.getAllKeys()).filter(
    (key) => key.startsWith(PREFIX) && !key.includes(BACKUP),
  );
  const earlier = await together.read();
  if (earlier.fault === 'read-failed') throw new Error(earlier.fault);
  const stored = { ...earlier.content };
  let { fault } = earlier;
  // What cannot be moved now is read from the same place next time.
  if (fault || Object.keys(stored).length > 0) await moveApart(stored, keys).catch(() => {});

  for (const key of keys) {
    const text = await deviceStorage.getItem(key);
    const draft = attempt(() => JSON.parse(text));
    if (isDraft(draft)) stored[key.slice(PREFIX.length)] = draft;
    else if (text !== null) {
      fault = 'damaged';
      await moveToBackup(key, text);
    }
  }

  const drafts = Object.entries(stored).map(([slot, draft]) => [
    slot,
    { calculation: calculationFromStored(draft), typingKey: draft.typingKey ?? null },
  ]);
  return { drafts: Object.fromEntries(drafts), fault };
}

/** Given no draft, removes the slot's. */
export function writeDraft(slot, draft) {
  if (!draft) return deviceStorage.removeItem(PREFIX + slot);
  const { calculation, typingKey } = draft;
  const result = calculation.result && storedResultOf(calculation);
  const stored = { ...storedSetupOf(calculation), ...contextOf(calculation), ...result, typingKey };
  return deviceStorage.setItem(PREFIX + slot, JSON.stringify(stored));
}
