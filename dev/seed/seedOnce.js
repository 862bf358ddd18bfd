import sql, { raw } from 'sql-template-tag';

const [BEGUN, DONE] = ['begun', 'done'];

export const isSeeded = async (store) => await store.read('seed') === DONE;

// Safe because a seed begins only on a database with no accounts, and no request is served until
// it is done or cleared away.
const clearUnfinishedSeed = async (db) => {
  const { tables } = await db.row(sql`
    SELECT string_agg(format('%I', tablename), ', ') AS tables
    FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`);
  await db.run(sql`TRUNCATE ${raw(tables)}`);
  await db.run(sql`DELETE FROM dev.state WHERE key NOT IN ('secret', 'clock')`);
};

// Loaded only when it is needed, which is once in a database's life.
const plantCommunity = async (...args) => (await import('./seed.js')).default(...args);

/**
 * Seeds a database that has no accounts, if that is `wanted`, and says whether it now holds the
 * seed. Dev APIs that start together take turns on a lock that dies with its holder.
 */
export default async function seedOnce(ctx, {
  db, store, wanted, onProgress, plant = plantCommunity,
}) {
  const turn = await db.connection.connect();
  try {
    await turn.query("SELECT pg_advisory_lock(hashtext('dev'), hashtext('seed'))");
    if (await store.read('seed') === BEGUN) await clearUnfinishedSeed(db);
    if (wanted && !await db.row(sql`SELECT 1 FROM accounts LIMIT 1`)) {
      await store.update('seed', () => BEGUN);
      await plant(ctx, onProgress);
      await store.update('seed', () => DONE);
    }
    return await isSeeded(store);
  } finally {
    turn.release(true);
  }
}
