import { acquireLock, acquireSharedLock, tryAcquireSharedLocks } from '../../lib/advisoryLocks.js';

// Advisory locks, because a row lock on users would also block every foreign key check against it.
const getLockName = (userId) => `golfer:${userId}`;

/**
 * The first lock of any transaction that creates a seat, an order or a listing for `userId`. A
 * block, suspension or deletion then commits either before it, and later statements see that, or
 * after it, and finds the new row to undo.
 */
export const lockGolfer = (tx, userId) => acquireSharedLock(tx, getLockName(userId));

/** Like `lockGolfer` for each of `userIds`, without waiting. Returns the ids that it locked. */
export const tryLockGolfers = async (tx, userIds) => {
  const isAcquired = await tryAcquireSharedLocks(tx, userIds.map(getLockName));
  return userIds.filter((_userId, index) => isAcquired[index]);
};

/** For blocking, suspending, deleting and per-golfer limits. Conflicts with `lockGolfer`. */
export const lockGolfersExclusively = (tx, userIds) => {
  for (const userId of [...userIds].sort()) acquireLock(tx, getLockName(userId));
};
