import sql from 'sql-template-tag';

// Each lock is identified by its name and held until the transaction ends. It is pipelined: every
// later statement of the transaction runs under it, but other work must first `waitForSent`.

export const acquireLock = (tx, name) => (
  tx.db.send(sql`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`)
);

export const acquireSharedLock = (tx, name) => (
  tx.db.send(sql`SELECT pg_advisory_xact_lock_shared(hashtextextended(${name}, 0))`)
);

/** Does not wait. Returns for each of `names` whether its lock was acquired. */
export const tryAcquireSharedLocks = async (tx, names) => {
  const rows = await tx.db.rows(sql`
    SELECT pg_try_advisory_xact_lock_shared(hashtextextended(name, 0)) AS is_acquired
    FROM unnest(${names}::text[]) name`);
  return rows.map(({ isAcquired }) => isAcquired);
};
