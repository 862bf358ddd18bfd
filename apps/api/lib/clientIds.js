import sql, { raw } from 'sql-template-tag';
import { acquireLock } from './advisoryLocks.js';
import { ConflictError } from './errors.js';

/** Makes a second request with the same client-made `id` wait for the first. */
export const lockClientId = (tx, id) => acquireLock(tx, `create:${id}`);

/** Whether a row with the id exists. Throws 409 if its owner is not `ownerId`. */
export const isOwnRepeat = (existingOwnerId, ownerId) => {
  if (existingOwnerId && existingOwnerId !== ownerId) throw new ConflictError('wrong_state', 'That id is already in use.');
  return Boolean(existingOwnerId);
};

/** Whether this golfer has already created a row with `id`. Call it first in the transaction. */
export default async function isRepeatedCreate(tx, {
  table, ownerColumn, id, ownerId,
}) {
  if (!id) return false;
  lockClientId(tx, id);
  const existing = await tx.db.row(sql`
    SELECT ${raw(ownerColumn)} AS owner_id FROM ${raw(table)} WHERE id = ${id}`);
  return isOwnRepeat(existing?.ownerId, ownerId);
}
