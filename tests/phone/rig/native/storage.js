// Stands in for async-storage's native module, as its NativeAsyncStorage.ts declares it.

const APP_DATABASE = 'hydraulic-calculator';

/** `stored` is the app's database and `oldStored` the store of release 1.0, each as text by key. */
export function storageModule({ stored, oldStored, conditions }) {
  const databases = { [APP_DATABASE]: stored };
  const database = (name) => (databases[name] ??= {});

  async function write(values, entries) {
    if (conditions.isDiskFull) throw new Error('database or disk is full');
    for (const { key, value } of entries) values[key] = value;
    return entries;
  }
  const remove = async (values, keys) => keys.forEach((key) => delete values[key]);

  return {
    getValues: async (name, keys) => keys.map((key) => ({ key, value: database(name)[key] ?? null })),
    setValues: (name, entries) => write(database(name), entries),
    removeValues: (name, keys) => remove(database(name), keys),
    getKeys: async (name) => Object.keys(database(name)),
    legacy_multiGet: async (keys) => keys.map((key) => [key, oldStored[key] ?? null]),
    legacy_multiSet: (pairs) =>
      write(
        oldStored,
        pairs.map(([key, value]) => ({ key, value })),
      ),
    legacy_multiRemove: (keys) => remove(oldStored, keys),
    legacy_getAllKeys: async () => Object.keys(oldStored),
  };
}
