import { inTransaction } from '../../lib/transaction.js';
import withdrawFromAcademy from '../academy/academy.withdrawGolfer.service.js';
import { endAllSignIns } from '../auth/signIns.js';
import withdrawGolferFromEvents from '../events/events.withdrawGolfer.service.js';
import notify from '../notifications/notify.js';
import withdrawGolferFromShop from '../shop/shop.withdrawGolfer.service.js';
import changeAccountStatus from './accountStatus.js';

export default function suspendAccount(ctx, userId, reason) {
  return inTransaction(ctx, async (tx) => {
    await changeAccountStatus(tx, userId, { from: 'active', to: 'suspended' });
    await withdrawGolferFromEvents(tx, userId, 'suspended');
    await withdrawFromAcademy(tx, userId, 'suspended');
    await withdrawGolferFromShop(tx, userId);
    await endAllSignIns(tx, userId);
    await notify(tx, [userId], {
      kind: 'account',
      title: 'Your Teeward account is suspended',
      body: `${reason}\nWrite to ${tx.config.supportEmail} if you think this is a mistake.`,
    });
  });
}
