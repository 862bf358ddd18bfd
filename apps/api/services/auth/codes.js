import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import sql from 'sql-template-tag';
import {
  CODE_DIGITS, CODE_LIFETIME, CODE_REQUESTS, MAX_CODE_TRIES,
} from '@teeward/rules/accounts/limits';
import { after, MINUTE } from '@teeward/rules/time';
import { invalidField } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import { countAttempt } from './attempts.js';
import { hashPassword, refuseCommonPassword } from './passwords.js';
import { startSignIn } from './signIns.js';

const AIMS = { sign_up: 'create your Teeward account', reset: 'reset your Teeward password' };

// Keyed, because a plain hash of six digits is reversed in a moment.
const hashCode = (ctx, email, code) => createHmac('sha256', ctx.config.secretKey)
  .update(`code:${email}:${code}`).digest();

const wrongCode = () => invalidField('code', 'That code is wrong or has expired. Check it, or ask for a new one.');

export const countCodeRequest = (ctx, email) => countAttempt(ctx, `code:${email}`, {
  ...CODE_REQUESTS, max: Math.ceil(CODE_REQUESTS.max * ctx.config.rateLimitFactor),
});

export const mailCode = (ctx, email, purpose) => inTransaction(ctx, async (tx) => {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  await tx.db.run(sql`
    INSERT INTO email_codes (email, purpose, code_hash, expires_at)
    VALUES (${email}, ${purpose}, ${hashCode(tx, email, code)}, ${after(tx.clock.now(), CODE_LIFETIME)})
    ON CONFLICT (email, purpose) DO UPDATE
    SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0`);
  await tx.jobs.enqueue(tx, 'mail', [{
    to: email,
    subject: `Your code to ${AIMS[purpose]}`,
    text: `Your code is ${code}\n\nType it in the app within ${CODE_LIFETIME / MINUTE} minutes to ${AIMS[purpose]}. If you didn't ask for it, you can ignore this e-mail.`,
  }]);
});

/**
 * Trades a code and a new password for a sign-in. `saveAccount(tx, passwordHash)` gives the
 * account, in the transaction that uses the code up.
 */
export const redeemCode = async (ctx, purpose, { email, code, password }, saveAccount) => {
  refuseCommonPassword(password);
  const codeHash = hashCode(ctx, email, code);
  const stored = await ctx.db.row(sql`
    UPDATE email_codes SET tries = tries + 1
    WHERE email = ${email} AND purpose = ${purpose}
      AND tries < ${MAX_CODE_TRIES} AND expires_at > ${ctx.clock.now()}
    RETURNING code_hash`);
  if (!stored || !timingSafeEqual(stored.codeHash, codeHash)) throw wrongCode();

  const passwordHash = await hashPassword(ctx, password);
  return inTransaction(ctx, async (tx) => {
    const unused = await tx.db.run(sql`
      DELETE FROM email_codes WHERE email = ${email} AND purpose = ${purpose} AND code_hash = ${codeHash}`);
    const account = unused && await saveAccount(tx, passwordHash);
    if (!account) throw wrongCode();
    return startSignIn(tx, account);
  });
};
