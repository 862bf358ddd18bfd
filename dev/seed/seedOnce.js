import sql, { raw } from 'sql-template-tag';

const [BEGUN, DONE] = ['begun', 'done'];

export const isSeeded = async (store) => await store.read('seed') === DONE;

// Safe because a seed begins only on a database with no accounts, and no request is served until
// it has finished or been removed.
const clearUnfinishedSeed = async (db) => {
  const { tables } = await db.row(sql`
    SELECT string_agg(format('%I', tablename), ', ') AS tables
    FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`);
  await db.run(sql`TRUNCATE ${raw(tables)}`);
  await db.run(sql`DELETE FROM dev.state WHERE key NOT IN ('secret', 'clock')`);
};

/**
 * Seeds the database if `shouldSeed` is true and it has no accounts. Returns whether it is seeded.
 * A session-level advisory lock serialises dev APIs that start concurrently.
 */
export default async function seedOnce(ctx, {
  db, store, shouldSeed, onProgress,
}) {
  const lockClient = await db.connection.connect();
  try {
    await lockClient.query("SELECT pg_advisory_lock(hashtext('dev'), hashtext('seed'))");
    if (await store.read('seed') === BEGUN) await clearUnfinishedSeed(db);
    if (shouldSeed && !await db.row(sql`SELECT 1 FROM accounts LIMIT 1`)) {
      await store.update('seed', () => BEGUN);
      // Imported lazily, because it runs only once per database.
      const { default: seed } = await import('./seed.js');
      await seed(ctx, onProgress);
      await store.update('seed', () => DONE);
    }
    return await isSeeded(store);
  } finally {
    lockClient.release(true);
  }
}
