/** An in-memory AsyncStorage. `storedValues` maps keys to values, which are stored as JSON. */
export function createFakeStorage(storedValues = {}) {
  const texts = new Map(
    Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const rejectedReadKeys = new Set();
  const rejectedWriteKeys = new Set();

  return {
    texts,
    async getItem(key) {
      if (rejectedReadKeys.delete(key)) throw new Error(`Simulated read failure of key "${key}"`);
      return texts.get(key) ?? null;
    },
    async setItem(key, text) {
      if (rejectedWriteKeys.delete(key)) throw new Error(`Simulated write failure of key "${key}"`);
      texts.set(key, text);
    },
    async removeItem(key) {
      texts.delete(key);
    },

    getStoredValue: (key) => JSON.parse(texts.get(key) ?? 'null'),
    rejectNextRead: (key) => rejectedReadKeys.add(key),
    rejectNextWrite: (key) => rejectedWriteKeys.add(key),
    /** Truncates the text of `key`, and returns what is left. */
    corruptText(key) {
      texts.set(key, texts.get(key).slice(0, -2));
      return texts.get(key);
    },
  };
}
