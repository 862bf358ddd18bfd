import {
  describe, expect, it, vi,
} from 'vitest';
import createBatchQueue from '../../lib/batchQueue.js';

const doubleEach = async (numbers) => numbers.map((number) => number * 2);

const addAll = (queue, items, processBatch) => (
  Promise.allSettled(items.map((item) => queue.add('key', item, processBatch)))
);

const getOutcomes = (results) => results.map(({ value, reason }) => value ?? reason.message);

describe('createBatchQueue', () => {
  it('should give each caller the result for its item', async () => {
    const results = await addAll(createBatchQueue(), [1, 2, 3], doubleEach);

    expect(getOutcomes(results)).toEqual([2, 4, 6]);
  });

  it('should run the first item alone and later ones in batches of at most 50', async () => {
    const processBatch = vi.fn(doubleEach);

    await addAll(createBatchQueue(), Array(60).fill(1), processBatch);

    expect(processBatch.mock.calls.map(([items]) => items.length)).toEqual([1, 50, 9]);
  });

  it('should not make one key wait for another', async () => {
    const queue = createBatchQueue();
    queue.add('blocked', 1, () => new Promise(() => {}));

    expect(await queue.add('idle', 2, doubleEach)).toBe(4);
  });

  it('should reject only the item whose result is an error', async () => {
    const refuseTwo = async (numbers) => numbers.map((number) => (number === 2 ? new Error('refused') : number));

    const results = await addAll(createBatchQueue(), [1, 2, 3], refuseTwo);

    expect(getOutcomes(results)).toEqual([1, 'refused', 3]);
  });

  it('should run the next batch after one throws', async () => {
    const processBatch = vi.fn(doubleEach).mockRejectedValueOnce(new Error('connection lost'));

    const results = await addAll(createBatchQueue(), [1, 2, 3], processBatch);

    expect(getOutcomes(results)).toEqual(['connection lost', 4, 6]);
  });

  it('should accept a key again after it has drained', async () => {
    const queue = createBatchQueue();
    await addAll(queue, [1, 2], doubleEach);

    expect(await queue.add('key', 3, doubleEach)).toBe(6);
  });
});
