import { inTransaction } from '../../lib/transaction.js';
import { endAllSignIns } from '../auth/signIns.js';
import notify from '../notifications/notify.js';
import { suspendListings } from '../shop/suspendedListings.js';
import changeAccountStatus from './accountStatus.js';
import withdrawWithRefunds from './withdrawWithRefunds.js';

export default function suspendAccount(ctx, userId, reason) {
  return inTransaction(ctx, async (tx) => {
    await changeAccountStatus(tx, userId, { from: 'active', to: 'suspended' });
    await withdrawWithRefunds(tx, userId);
    await suspendListings(tx, userId);
    await endAllSignIns(tx, userId);
    await notify(tx, [userId], {
      kind: 'account',
      title: 'Your Teeward account is suspended',
      body: `${reason}\nWrite to ${tx.config.supportEmail} if you think this is a mistake.`,
    });
  });
}
