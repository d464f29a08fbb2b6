/** An in-memory AsyncStorage that records its traffic. Set `failWrite(key)` to inject a fault. */
export function createMemoryStorage(initialEntries = []) {
  const storage = {
    values: new Map(initialEntries),
    readKeys: [],
    writtenBytes: 0,
    failWrite: () => false,

    async getItem(key) {
      storage.readKeys.push(key);
      return storage.values.get(key) ?? null;
    },
    async setItem(key, text) {
      if (storage.failWrite(key)) throw new Error('database or disk is full');
      storage.writtenBytes += Buffer.byteLength(key + text);
      storage.values.set(key, text);
    },

    getAllKeys: async () => [...storage.values.keys()],
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])),
    multiRemove: async (keys) => keys.forEach((key) => storage.values.delete(key)),
  };
  return storage;
}
