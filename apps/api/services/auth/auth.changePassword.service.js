import sql from 'sql-template-tag';
import { inTransaction } from '../../lib/transaction.js';
import { confirmPassword, hashPassword, refuseCommonPassword } from './passwords.js';
import { endAllSignIns } from './signIns.js';

export default async function changePassword(ctx, viewer, { currentPassword, password }) {
  await confirmPassword(ctx, viewer.id, currentPassword, 'currentPassword');
  refuseCommonPassword(password);
  const passwordHash = await hashPassword(ctx, password);
  await inTransaction(ctx, async (tx) => {
    await tx.db.run(sql`
      UPDATE accounts SET password_hash = ${passwordHash} WHERE id = ${viewer.id} AND email IS NOT NULL`);
    await endAllSignIns(tx, viewer.id, { except: viewer.signInId });
  });
}
