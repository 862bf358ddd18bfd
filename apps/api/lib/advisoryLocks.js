import sql from 'sql-template-tag';

// Each lock is identified by `name` and held until the transaction ends.

export const acquireLock = (tx, name) => (
  tx.db.run(sql`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`)
);

export const acquireSharedLock = (tx, name) => (
  tx.db.run(sql`SELECT pg_advisory_xact_lock_shared(hashtextextended(${name}, 0))`)
);
