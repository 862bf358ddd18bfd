import sql from 'sql-template-tag';

// Advisory locks, because a row lock on users would also stop every foreign key check against it.
const keyOf = (userId) => sql`hashtextextended(${`golfer:${userId}`}, 0)`;

/**
 * The first lock of any transaction that gives a golfer something (a seat, an order, a listing).
 * A block, suspension or deletion then comes wholly before it, where later statements see it, or
 * wholly after it, and finds what there is to undo.
 */
export const lockGolfer = (tx, userId) => (
  tx.db.run(sql`SELECT pg_advisory_xact_lock_shared(${keyOf(userId)})`)
);

/** For blocking, suspending and deleting: waits out and holds off `lockGolfer`. */
export const lockGolfersExclusively = async (tx, userIds) => {
  for (const userId of [...userIds].sort()) {
    await tx.db.run(sql`SELECT pg_advisory_xact_lock(${keyOf(userId)})`);
  }
};
