// Release 1.0 saved to async-storage's old store. On iOS one failed read makes that store forget the key until the app
// restarts, and any write to it then makes the loss permanent. So it is only ever read, to bring its values over.
import oldStore, { createAsyncStorage } from '@react-native-async-storage/async-storage';

const APP_PREFIX = 'hydraulic-calculator/';
const WAITING_LIST = 'keys-waiting-in-old-store';

const store = createAsyncStorage('hydraulic-calculator');

async function noteWaiting(keys) {
  await store.setItem(WAITING_LIST, JSON.stringify(keys));
  return keys;
}

/** The keys are noted before any value is read, so that one which the old store forgets is still known. */
async function waitingKeys() {
  const noted = await store.getItem(WAITING_LIST);
  if (noted !== null) return JSON.parse(noted);
  const keys = (await oldStore.getAllKeys()).filter((key) => key.startsWith(APP_PREFIX));
  return keys.length > 0 ? noteWaiting(keys) : keys;
}

async function copyOver(key) {
  if ((await store.getItem(key)) !== null) return;
  if (!(await oldStore.getAllKeys()).includes(key))
    throw new Error(`${key} cannot be read until the app restarts`);
  const text = await oldStore.getItem(key);
  if (text !== null) await store.setItem(key, text);
}

/** Brings over what it can, and gives the error of each key that is still waiting. */
async function bringOver() {
  const errors = new Map();
  const keys = await waitingKeys();
  let waiting = keys;
  for (const key of keys) {
    try {
      await copyOver(key);
      waiting = await noteWaiting(waiting.filter((other) => other !== key));
    } catch (error) {
      errors.set(key, error);
    }
  }
  return errors;
}

let move = null;

/** Calls share one move. One that left anything behind is tried again by the next call. */
function afterMove() {
  move ??= bringOver().then(
    (errors) => {
      if (errors.size > 0) move = null;
      return errors;
    },
    (error) => {
      move = null;
      throw error;
    },
  );
  return move;
}

/** A key that is still waiting can be neither read as empty nor written over. */
async function storeFor(key) {
  const errors = await afterMove();
  if (errors.has(key)) throw errors.get(key);
  return store;
}

/** Text by key, kept on the device. Every call rejects on failure. */
export const deviceStorage = {
  getItem: async (key) => (await storeFor(key)).getItem(key),
  setItem: async (key, text) => (await storeFor(key)).setItem(key, text),
  removeItem: async (key) => (await storeFor(key)).removeItem(key),
  async getAllKeys() {
    const errors = await afterMove();
    const keys = new Set([...(await store.getAllKeys()), ...errors.keys()]);
    return [...keys].filter((key) => key !== WAITING_LIST);
  },
};
