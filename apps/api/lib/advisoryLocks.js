import sql from 'sql-template-tag';

// Each lock is identified by its name and held until the transaction ends. It is pipelined: every
// later statement of the transaction runs under it, but other work must first `waitForSent`.

export const acquireLock = (tx, name) => (
  tx.db.send(sql`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`)
);

export const acquireSharedLock = (tx, name) => (
  tx.db.send(sql`SELECT pg_advisory_xact_lock_shared(hashtextextended(${name}, 0))`)
);
