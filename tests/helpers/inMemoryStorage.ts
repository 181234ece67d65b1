/** Android's limits: one row must fit a cursor window, and the database has a configured size. */
const MAX_VALUE_BYTE_COUNT = 2_000_000;
const MAX_TOTAL_BYTE_COUNT = 128 * 1_024 * 1_024;

const measurePair = ([key, value]) => Buffer.byteLength(key) + Buffer.byteLength(value);

/** A KeyValueStorage over `records` that enforces Android's limits and lists keys in no useful order. */
export function createInMemoryStorage(records, maxTotalByteCount = MAX_TOTAL_BYTE_COUNT) {
  return {
    getAllKeys: async () => [...records.keys()].sort().reverse(),

    multiGet: async (keys) =>
      keys.map((key) => {
        const value = records.get(key) ?? null;
        if (Buffer.byteLength(value ?? '') > MAX_VALUE_BYTE_COUNT) {
          throw new Error(`The value of key ${key} does not fit a cursor window`);
        }
        return [key, value];
      }),

    async multiSet(pairs) {
      const nextRecords = new Map([...records, ...pairs]);
      const byteCount = [...nextRecords].reduce((sum, pair) => sum + measurePair(pair), 0);
      if (byteCount > maxTotalByteCount) throw new Error('database or disk is full');
      for (const [key, value] of pairs) records.set(key, value);
    },

    async multiRemove(keys) {
      for (const key of keys) records.delete(key);
    },
  };
}
