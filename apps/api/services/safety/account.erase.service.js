import sql from 'sql-template-tag';
import { inTransaction } from '../../lib/transaction.js';
import eraseGolferFromAcademy from '../academy/academy.eraseGolfer.service.js';
import withdrawGolferFromAcademy from '../academy/academy.withdrawGolfer.service.js';
import { endAllSignIns } from '../auth/signIns.js';
import withdrawGolferFromEvents from '../events/events.withdrawGolfer.service.js';
import { lockGolfersExclusively } from '../people/golferLocks.js';
import erasePhotos from '../photos/photos.erase.service.js';
import eraseGolferFromShop from '../shop/shop.eraseGolfer.service.js';
import eraseProfile from './eraseProfile.js';

/** Deletes an account, with or without a profile. Throws 409 `open_orders` if it has open sales. */
export default function eraseAccount(ctx, userId) {
  return inTransaction(ctx, async (tx) => {
    lockGolfersExclusively(tx, [userId]);
    // First, because a concurrent profile save locks the account row before the user row.
    await tx.db.run(sql`UPDATE accounts SET email = NULL, password_hash = NULL WHERE id = ${userId}`);
    // Before the withdrawals, so that their notifications do not name the user.
    await tx.db.run(sql`UPDATE users SET status = 'deleted' WHERE id = ${userId}`);

    // Blocking and suspension lock in this order too: events, sessions, listings.
    await withdrawGolferFromEvents(tx, userId, 'deleted');
    await withdrawGolferFromAcademy(tx, userId, 'deleted');
    await eraseGolferFromAcademy(tx, userId);
    await eraseGolferFromShop(tx, userId);
    await erasePhotos(tx, userId);
    await eraseProfile(tx, userId);
    await endAllSignIns(tx, userId);
  });
}
