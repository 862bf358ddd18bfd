import { listOf } from '@teeward/rules/text';
import { ConflictError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import { lockGolfersExclusively } from '../people/golferLocks.js';
import eraseAccount from '../safety/account.erase.service.js';
import withdrawWithRefunds from '../safety/withdrawWithRefunds.js';
import listOpenSales from '../shop/orders.listOpenSales.service.js';
import { findUser } from './userQueries.js';

/** Deletes a user's account. Unlike deletion by the user, it refunds their tickets in full. */
export default function removeUser(ctx, userId, reason) {
  return inTransaction(ctx, async (tx) => {
    lockGolfersExclusively(tx, [userId]);
    const { email, status } = await findUser(tx, userId);
    if (status === 'deleted') throw new ConflictError('wrong_state', 'This account is already deleted.');

    await withdrawWithRefunds(tx, userId);
    const orderNumbers = (await listOpenSales(tx, userId)).map(({ number }) => number);
    if (orderNumbers.length > 0) {
      throw new ConflictError('open_orders', `This golfer has shipped orders that aren't finished: ${listOf(orderNumbers)}. Suspend the account until they are.`);
    }

    await eraseAccount(tx, userId);
    await tx.jobs.enqueue(tx, 'mail', [{ to: email, subject: 'Your Teeward account was removed', text: reason }]);
  });
}
