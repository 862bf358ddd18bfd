import sql, { raw } from 'sql-template-tag';
import { missingToPublish } from '@teeward/rules/shop/listingSchemas';
import { assignments } from '../../lib/columns.js';
import { ConflictError, ForbiddenError, InvalidError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import { heldCount } from '../holds/holds.js';
import { lockGolfer } from '../people/golferLocks.js';
import { requirePayoutAccount } from '../people/golfers.js';
import { requireAllowedQuantity, saveListingReferences, toContentColumns } from './listingContent.js';
import { isPublished, toHoldSubject } from './listingQueries.js';
import getListing from './listings.get.service.js';
import removeListing from './listings.remove.service.js';
import { lockListing } from './locks.js';
import { abandonUnpaidOrders } from './orderAbandonment.js';

const createStockConflict = (listing, message) => (
  new ConflictError('wrong_state', message, { fields: { quantity: message }, quantity: listing.quantity })
);

/** Whether `quantity` only repeats a value that the seller loaded, possibly before a sale. */
const isQuantityUnchanged = (listing, { quantity, previousQuantity }) => {
  if (quantity === undefined || quantity === listing.quantity) return true;
  if (previousQuantity !== undefined) return quantity === previousQuantity;
  return quantity > listing.quantity && quantity <= listing.highestQuantity;
};

const resolveStock = async (tx, seller, listing, changes) => {
  if (isQuantityUnchanged(listing, changes)) {
    return { quantity: listing.quantity, highestQuantity: listing.highestQuantity };
  }
  const { quantity, previousQuantity = listing.quantity } = changes;
  if (previousQuantity !== listing.quantity) {
    throw createStockConflict(listing, `The stock changed while you were editing, and is now ${listing.quantity}. Check the quantity.`);
  }
  requireAllowedQuantity(seller, quantity);
  const { held } = await tx.db.row(sql`SELECT ${heldCount(toHoldSubject(listing.id), tx.clock.now())} AS held`);
  if (quantity < held) {
    throw createStockConflict(listing, `Buyers are paying for ${held} right now, so the quantity can't be lower.`);
  }
  return { quantity, highestQuantity: quantity };
};

const resolveStatus = (listing) => {
  if (!isPublished(listing)) return 'draft';
  const missingFields = missingToPublish(listing);
  const [message] = Object.values(missingFields);
  if (message) throw new InvalidError(message, missingFields);
  return listing.quantity > 0 ? 'active' : 'sold_out';
};

const saveChanges = async (tx, seller, listing, changes) => {
  if (listing.status === 'removed') throw new ConflictError('wrong_state', 'This listing has been removed.');
  const stock = await resolveStock(tx, seller, listing, changes);
  const edited = { ...listing, ...changes, ...stock };
  const columns = { ...toContentColumns(edited), ...stock, status: resolveStatus(edited) };
  if (isPublished(edited) && !isPublished(listing)) {
    requirePayoutAccount(seller, 'publish a listing');
    columns.position = raw('DEFAULT');
  }

  const saved = await tx.db.row(sql`
    UPDATE listings SET ${assignments(columns)} WHERE id = ${listing.id} RETURNING *`);
  await saveListingReferences(tx, saved);
  if (!isPublished(saved)) await abandonUnpaidOrders(tx, listing.id);
};

export default async function updateListing(ctx, viewer, listingId, changes) {
  await inTransaction(ctx, async (tx) => {
    lockGolfer(tx, viewer.id);
    const listing = await lockListing(tx, listingId);
    if (listing.sellerId !== viewer.id) {
      // Throws 404 when the viewer may not see the listing at all.
      await getListing(tx, viewer, listingId);
      throw new ForbiddenError('Only the seller can change this listing.');
    }
    if (changes.status === 'removed') await removeListing(tx, listingId);
    else await saveChanges(tx, viewer, listing, changes);
  });
  return getListing(ctx, viewer, listingId);
}
