import sql, { raw } from 'sql-template-tag';
import { acquireLock } from './advisoryLocks.js';
import { ConflictError } from './errors.js';

/**
 * Whether this golfer has already created a row under a client-made id. Call it first in the
 * creating transaction: a second request with the same id waits here for the first.
 */
export default async function isRepeatedCreate(tx, {
  table, ownerColumn, id, ownerId,
}) {
  if (!id) return false;
  acquireLock(tx, `create:${id}`);
  const existing = await tx.db.row(sql`
    SELECT ${raw(ownerColumn)} AS owner_id FROM ${raw(table)} WHERE id = ${id}`);
  if (existing && existing.ownerId !== ownerId) throw new ConflictError('wrong_state', 'That id is already in use.');
  return Boolean(existing);
}
