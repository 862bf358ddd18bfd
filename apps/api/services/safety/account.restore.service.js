import { inTransaction } from '../../lib/transaction.js';
import notify from '../notifications/notify.js';
import { restoreListings } from '../shop/suspendedListings.js';
import changeAccountStatus from './accountStatus.js';

export default function restoreAccount(ctx, userId) {
  return inTransaction(ctx, async (tx) => {
    await changeAccountStatus(tx, userId, { from: 'suspended', to: 'active' });
    await restoreListings(tx, userId);
    await notify(tx, [userId], {
      kind: 'account', title: 'Your Teeward account is restored', body: 'You can sign in again.',
    });
  });
}
