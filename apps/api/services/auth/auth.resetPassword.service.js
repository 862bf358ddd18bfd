import sql from 'sql-template-tag';
import { clearAttempts } from './attempts.js';
import { redeemCode } from './codes.js';
import { guessesKey } from './passwords.js';
import { endAllSignIns } from './signIns.js';

export default function resetPassword(ctx, input) {
  return redeemCode(ctx, 'reset', input, async (tx, passwordHash) => {
    const account = await tx.db.row(sql`
      UPDATE accounts SET password_hash = ${passwordHash} WHERE email = ${input.email}
      RETURNING id, password_hash`);
    if (account) await endAllSignIns(tx, account.id);
    await clearAttempts(tx, guessesKey(input.email));
    return account;
  });
}
