import sql from 'sql-template-tag';
import { MAX_SAVED_ADDRESSES } from '@teeward/rules/shop/limits';
import isRepeatedCreate from '../../lib/clientIds.js';
import { ConflictError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import { buildAddressUpsert, toAddressResponse } from './addressBook.js';
import { lockBuyer } from './locks.js';

export default function createAddress(ctx, viewer, { id, ...address }) {
  return inTransaction(ctx, async (tx) => {
    lockBuyer(tx, viewer.id);
    const isRepeat = await isRepeatedCreate(tx, {
      table: 'addresses', ownerColumn: 'user_id', id, ownerId: viewer.id,
    });
    const row = isRepeat
      ? await tx.db.row(sql`SELECT * FROM addresses WHERE id = ${id}`)
      : await tx.db.row(sql`${buildAddressUpsert(viewer.id, address, id)} RETURNING *`);
    if (!row) {
      throw new ConflictError('wrong_state', `You can save ${MAX_SAVED_ADDRESSES} addresses. Delete one first.`);
    }
    return toAddressResponse(row);
  });
}
