import { acquireLock, acquireSharedLock } from '../../lib/advisoryLocks.js';

// Advisory locks, because a row lock on users would also block every foreign key check against it.
const getLockName = (userId) => `golfer:${userId}`;

/**
 * The first lock of any transaction that creates a seat, an order or a listing for `userId`. A
 * block, suspension or deletion then commits either before it, and later statements see that, or
 * after it, and finds the new row to undo.
 */
export const lockGolfer = (tx, userId) => acquireSharedLock(tx, getLockName(userId));

/** For blocking, suspending and deleting. Conflicts with `lockGolfer`. */
export const lockGolfersExclusively = async (tx, userIds) => {
  for (const userId of [...userIds].sort()) await acquireLock(tx, getLockName(userId));
};
