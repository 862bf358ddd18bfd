import { acquireLock, acquireSharedLock } from '../../lib/advisoryLocks.js';

// Advisory locks, because a row lock on users would also block every foreign key check against it.
const getLockNames = (userIds) => userIds.map((userId) => `golfer:${userId}`).sort();

/**
 * The first lock of any transaction that creates a seat, an order or a listing for `userIds`. A
 * block, suspension or deletion then commits either before it, and later statements see that, or
 * after it, and finds the new row to undo.
 */
export const lockGolfers = (tx, userIds) => {
  for (const name of getLockNames(userIds)) acquireSharedLock(tx, name);
};

export const lockGolfer = (tx, userId) => lockGolfers(tx, [userId]);

/** For blocking, suspending and deleting. Conflicts with `lockGolfer`. */
export const lockGolfersExclusively = (tx, userIds) => {
  for (const name of getLockNames(userIds)) acquireLock(tx, name);
};
