import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import isRepeatedCreate from '../../lib/clientIds.js';
import { insertValues } from '../../lib/columns.js';
import { UnauthenticatedError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import { lockGolfer } from '../people/golferLocks.js';
import { findViewer, requirePayoutAccount } from '../people/golfers.js';
import { requireAllowedQuantity, saveListingReferences, toContentColumns } from './listingContent.js';
import getListing from './listings.get.service.js';

const insertListing = async (tx, seller, { quantity = 1, ...input }) => {
  if (seller.status !== 'active') throw new UnauthenticatedError();
  if (input.status === 'active') requirePayoutAccount(seller, 'publish a listing');
  requireAllowedQuantity(seller, quantity);
  const listing = await tx.db.row(sql`INSERT INTO listings ${insertValues({
    ...toContentColumns(input),
    id: input.id,
    sellerId: seller.id,
    status: input.status,
    quantity,
    highestQuantity: quantity,
    currency: tx.config.currency,
    createdAt: tx.clock.now(),
  })} RETURNING *`);
  await saveListingReferences(tx, listing);
};

export default async function createListing(ctx, viewer, input) {
  const id = input.id ?? randomUUID();
  await inTransaction(ctx, async (tx) => {
    lockGolfer(tx, viewer.id);
    const isRepeat = await isRepeatedCreate(tx, {
      table: 'listings', ownerColumn: 'seller_id', id: input.id, ownerId: viewer.id,
    });
    // The seller is read again under the lock, in case the account was deleted meanwhile.
    if (!isRepeat) await insertListing(tx, await findViewer(tx, viewer.id), { ...input, id });
  });
  return getListing(ctx, viewer, id);
}
