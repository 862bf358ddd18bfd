import { inTransaction } from '../../lib/transaction.js';
import notify from '../notifications/notify.js';
import removeListing from '../shop/listings.remove.service.js';

export default function removeListingAsAdmin(ctx, listingId, reason) {
  return inTransaction(ctx, async (tx) => {
    const { sellerId, title } = await removeListing(tx, listingId);
    await notify(tx, [sellerId], { kind: 'account', title: `Teeward removed ${title}`, body: reason });
  });
}
