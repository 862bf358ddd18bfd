const MAX_BATCH_SIZE = 50;

const runBatch = async (entries) => {
  try {
    const results = await entries[0].processBatch(entries.map(({ item }) => item));
    entries.forEach(({ resolve, reject }, index) => {
      if (results[index] instanceof Error) reject(results[index]);
      else resolve(results[index]);
    });
  } catch (error) {
    entries.forEach(({ reject }) => reject(error));
  }
};

/**
 * Runs one batch at a time for each key. An item with an idle key starts at once, and the items
 * that arrive meanwhile form the next batch, in arrival order.
 */
export default function createBatchQueue() {
  const entriesByKey = new Map();

  const drainKey = async (key, entries) => {
    entriesByKey.set(key, entries);
    while (entries.length > 0) await runBatch(entries.splice(0, MAX_BATCH_SIZE));
    entriesByKey.delete(key);
  };

  return {
    /**
     * Resolves to the result for `item`. `processBatch(items)` returns a result or an Error for
     * each item, and must behave the same for every caller with this `key`.
     */
    add: (key, item, processBatch) => new Promise((resolve, reject) => {
      const entry = {
        item, processBatch, resolve, reject,
      };
      if (entriesByKey.has(key)) entriesByKey.get(key).push(entry);
      else drainKey(key, [entry]);
    }),
  };
}
