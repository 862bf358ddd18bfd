import sql, { raw } from 'sql-template-tag';
import {
  beforeEach, describe, expect, it,
} from 'vitest';
import { acquireLock } from '../../lib/advisoryLocks.js';
import createLogger from '../../lib/logger.js';
import { inTransaction } from '../../lib/transaction.js';
import { waitForLockWaiters } from '../support/races.js';
import { createSale } from '../support/shop.js';
import useTestApi from '../support/testApi.js';

const api = useTestApi({ log: createLogger('silent') });

const DIVISION_BY_ZERO = '22012';

describe('a statement sent without waiting', () => {
  const INSERT_NUMBER = sql`INSERT INTO numbers VALUES (1)`;
  const countNumbers = (ctx) => ctx.db.run(sql`SELECT FROM numbers`);

  beforeEach(async () => {
    await api.db.run(sql`CREATE TABLE numbers (value integer)`);
    return () => api.db.run(sql`DROP TABLE numbers`);
  });

  it('should run before the next statement', async () => {
    const rowCount = await inTransaction(api.ctx, (tx) => {
      tx.db.send(INSERT_NUMBER);
      return countNumbers(tx);
    });

    expect(rowCount).toBe(1);
  });

  it('should throw its own error from the next statement', async () => {
    const transaction = inTransaction(api.ctx, (tx) => {
      tx.db.send(sql`SELECT 1 / 0`);
      return countNumbers(tx);
    });

    await expect(transaction).rejects.toMatchObject({ code: DIVISION_BY_ZERO });
  });

  it('should fail the transaction when it is the last statement', async () => {
    const transaction = inTransaction(api.ctx, (tx) => tx.db.send(sql`SELECT 1 / 0`));

    await expect(transaction).rejects.toMatchObject({ code: DIVISION_BY_ZERO });
  });

  it('should roll back the transaction when a parameter cannot be serialised', async () => {
    const transaction = inTransaction(api.ctx, (tx) => {
      tx.db.send(INSERT_NUMBER);
      tx.db.send(sql`SELECT ${{ value: 1n }}::json`);
    });

    await expect(transaction).rejects.toThrow('BigInt');
    expect(await countNumbers(api.ctx)).toBe(0);
  });

  it('should have its transaction retried after a deadlock', async () => {
    const insertUnderLocks = (tx, lockNames) => {
      lockNames.forEach((name) => acquireLock(tx, name));
      return tx.db.run(INSERT_NUMBER);
    };
    let opposingTransaction;

    await inTransaction(api.ctx, async (tx) => {
      await insertUnderLocks(tx, ['first']);
      if (!opposingTransaction) {
        opposingTransaction = inTransaction(api.ctx, (other) => insertUnderLocks(other, ['second', 'first']));
        await waitForLockWaiters(api, 1);
      }
      await insertUnderLocks(tx, ['second']);
    });
    await opposingTransaction;

    expect(await countNumbers(api.ctx)).toBe(3);
  });
});

describe('wideRows', () => {
  it.each(['listings', 'orders', 'payments'])('should return the same as rows for %s', async (table) => {
    await createSale(api, 'shipped', { clubType: 'driver', loft: 10.5 });
    const select = sql`SELECT * FROM ${raw(table)} ORDER BY id LIMIT 1`;

    expect(await api.db.wideRows(select)).toEqual([await api.db.row(select)]);
  });

  it('should return a Date for every timestamp column of those tables', async () => {
    const { columns } = await api.db.row(sql`
      SELECT string_agg(DISTINCT 'now() AS ' || column_name, ', ') AS columns FROM information_schema.columns
      WHERE table_name IN ('listings', 'orders', 'payments') AND udt_name = 'timestamptz'`);

    const [row] = await api.db.wideRows(sql`SELECT ${raw(columns)}`);

    expect(Object.keys(row).filter((key) => !(row[key] instanceof Date))).toEqual([]);
  });
});
