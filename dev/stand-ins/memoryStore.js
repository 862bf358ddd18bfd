/** Where a stand-in keeps its state. `update` is atomic, as it must be in any other store. */
export default function createMemoryStore() {
  const entries = new Map();
  return {
    read: async (key) => entries.get(key),
    update: async (key, change) => entries.set(key, change(entries.get(key))).get(key),
    /** Oldest first. */
    list: async (prefix) => [...entries]
      .filter(([key]) => key.startsWith(prefix))
      .map(([, value]) => value),
  };
}
