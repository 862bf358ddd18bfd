import { dictionary } from '@zxcvbn-ts/language-common';
import bcrypt from 'bcrypt';
import sql from 'sql-template-tag';
import { MIN_PASSWORD_LENGTH, PASSWORD_GUESSES } from '@teeward/rules/accounts/limits';
import { fitsBcrypt } from '@teeward/rules/accounts/schemas';
import { invalidField } from '../../lib/errors.js';
import { clearAttempts, countAttempt } from './attempts.js';

const COMMON = new Set(dictionary['passwords-common'].filter((word) => word.length >= MIN_PASSWORD_LENGTH));

export const guessesKey = (email) => `password:${email}`;

export const refuseCommonPassword = (password) => {
  if (COMMON.has(password.toLowerCase()) || /^(.)\1+$/.test(password)) {
    throw invalidField('password', 'That password is too common. Pick one that is harder to guess.');
  }
};

export const hashPassword = (ctx, password) => bcrypt.hash(password, ctx.config.passwordCost);

/** One limited guess. With no `hash` it takes just as long, so timing reveals no account. */
export const isRightPassword = async (ctx, key, password, hash) => {
  await countAttempt(ctx, key, PASSWORD_GUESSES);
  if (!hash) {
    await hashPassword(ctx, password);
    return false;
  }
  const right = await bcrypt.compare(password, hash) && fitsBcrypt(password);
  if (right) await clearAttempts(ctx, key);
  return right;
};

/** For a signed-in golfer about to do something grave. Call it outside any transaction. */
export const confirmPassword = async (ctx, accountId, password, field = 'password') => {
  const account = await ctx.db.row(sql`SELECT email, password_hash FROM accounts WHERE id = ${accountId}`);
  if (!await isRightPassword(ctx, guessesKey(account.email), password, account.passwordHash)) {
    throw invalidField(field, "That isn't your password.");
  }
};
