import fc from 'fast-check';

const RECORDS = 'hydraulic-calculator/v1/calculations';
const SETTINGS = 'hydraulic-calculator/v1/settings';
const BACKUP = `${RECORDS}/backup/1799000000000`;
const OLD = { [RECORDS]: '[{"name":"2 m³/s"}]', [SETTINGS]: '{"decimals":4}', [BACKUP]: '[{"na' };
const KEYS = Object.keys(OLD);

function launch() {
  let storage;
  device.oldForgotten.clear();
  jest.isolateModules(() => {
    storage = require('../../src/services/storage/deviceStorage').deviceStorage;
  });
  return storage;
}

async function contentOf(storage) {
  const keys = await storage.getAllKeys();
  return Object.fromEntries(await Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])));
}

function installOldRelease() {
  resetDevice();
  device.oldStorage = new Map(Object.entries(OLD));
}

const mend = () =>
  Object.assign(device, {
    failsToRead: false,
    failsToWrite: () => false,
    oldFailsToList: false,
    oldFailsToRead: () => false,
  });

beforeEach(installOldRelease);

describe('on a new phone', () => {
  beforeEach(() => device.oldStorage.clear());

  test('reading writes nothing, and values go to the current store', async () => {
    const storage = launch();
    expect([await storage.getItem(RECORDS), device.storage.size]).toEqual([null, 0]);
    await storage.setItem(RECORDS, '[]');
    expect([[...device.storage], device.oldStorage.size]).toEqual([[[RECORDS, '[]']], 0]);
    await storage.removeItem(RECORDS);
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('every call rejects on failure, and a failed read loses nothing', async () => {
    const storage = launch();
    await storage.setItem(RECORDS, '[]');
    Object.assign(device, { failsToRead: true, failsToWrite: () => true });
    await expect(storage.getItem(RECORDS)).rejects.toThrow('read failed');
    await expect(storage.getAllKeys()).rejects.toThrow('read failed');
    await expect(storage.setItem(RECORDS, 'new')).rejects.toThrow('disk full');
    await expect(storage.removeItem(RECORDS)).rejects.toThrow('disk full');
    mend();
    expect(await storage.getItem(RECORDS)).toBe('[]');
  });
});

describe('with values in the old store', () => {
  test('the app’s own come over, backups too, and the old store is not needed again', async () => {
    device.oldStorage.set('another-library', 'x');
    expect(await contentOf(launch())).toEqual(OLD);
    Object.assign(device, { oldFailsToList: true, oldFailsToRead: () => true });
    expect(await contentOf(launch())).toEqual(OLD);
  });

  test('a failed read never looks empty, holds up no other key, and is made good by a restart', async () => {
    device.oldFailsToRead = (key) => key === RECORDS;
    const storage = launch();
    await expect(storage.getItem(RECORDS)).rejects.toThrow();
    await expect(storage.getItem(RECORDS)).rejects.toThrow();
    await expect(storage.setItem(RECORDS, '[]')).rejects.toThrow();
    expect(await storage.getAllKeys()).toContain(RECORDS);
    await storage.setItem(SETTINGS, 'new');
    mend();
    expect(await contentOf(launch())).toEqual({ ...OLD, [SETTINGS]: 'new' });
  });

  test.each([
    ['the old store cannot list its keys', { oldFailsToList: true }],
    ['the current store cannot be read', { failsToRead: true }],
    ['the disk is full', { failsToWrite: () => true }],
    ['the disk fills part-way', { failsToWrite: (key) => key === RECORDS }],
  ])('when %s, the read fails and the next one resumes', async (_, fault) => {
    Object.assign(device, fault);
    const storage = launch();
    await expect(storage.getItem(RECORDS)).rejects.toThrow();
    mend();
    expect(await contentOf(storage)).toEqual(OLD);
  });

  test('a newer value stays, and a removed key stays removed', async () => {
    device.storage.set(RECORDS, 'newer');
    const storage = launch();
    await Promise.all([storage.setItem(SETTINGS, 'during the move'), storage.removeItem(BACKUP)]);
    expect(await contentOf(launch())).toEqual({ [RECORDS]: 'newer', [SETTINGS]: 'during the move' });
  });

  test('a key that is listed but has no value can be saved to', async () => {
    device.oldStorage.set(RECORDS, null);
    await launch().setItem(RECORDS, '[]');
    expect(await contentOf(launch())).toEqual({ ...OLD, [RECORDS]: '[]' });
  });

  test('through any faults and restarts, a key holds what was last written to it', async () => {
    const step = fc.record({
      call: fc.constantFrom('getItem', 'setItem', 'removeItem'),
      key: fc.constantFrom(...KEYS),
      text: fc.string(),
      restarts: fc.boolean(),
      unreadable: fc.subarray(KEYS),
      writesThatWork: fc.nat(8),
    });
    const property = fc.asyncProperty(fc.array(step), async (steps) => {
      installOldRelease();
      const expected = { ...OLD };
      let storage = launch();
      for (const { call, key, text, restarts, unreadable, writesThatWork } of steps) {
        if (restarts) storage = launch();
        let writes = 0;
        device.failsToWrite = () => ++writes > writesThatWork;
        device.oldFailsToRead = (other) => unreadable.includes(other);
        const [{ status, value }] = await Promise.allSettled([storage[call](key, text)]);
        if (status === 'rejected') continue;
        if (call === 'getItem') expect(value).toBe(expected[key] ?? null);
        if (call === 'setItem') expected[key] = text;
        if (call === 'removeItem') delete expected[key];
      }
      mend();
      expect(await contentOf(launch())).toEqual(expected);
    });
    await fc.assert(property, { seed: 1, numRuns: 150 });
  });
});
