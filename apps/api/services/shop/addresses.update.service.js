import sql from 'sql-template-tag';
import { assignments } from '../../lib/columns.js';
import { NotFoundError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import { mergeAddress, toAddressColumns, toAddressResponse } from './addressBook.js';
import { lockBuyer } from './locks.js';

export default function updateAddress(ctx, viewer, addressId, changes) {
  return inTransaction(ctx, async (tx) => {
    lockBuyer(tx, viewer.id);
    const row = await tx.db.row(sql`
      SELECT * FROM addresses WHERE id = ${addressId} AND user_id = ${viewer.id} FOR UPDATE`);
    if (!row) throw new NotFoundError('address');

    const columns = toAddressColumns(mergeAddress(row, changes));
    // The edit may have made this address a duplicate of another.
    await tx.db.run(sql`
      DELETE FROM addresses
      WHERE user_id = ${viewer.id} AND fingerprint = ${columns.fingerprint} AND id <> ${addressId}`);
    return toAddressResponse(await tx.db.row(sql`
      UPDATE addresses SET ${assignments(columns)} WHERE id = ${addressId} RETURNING *`));
  });
}
