import { createHash, randomBytes } from 'node:crypto';
import sql from 'sql-template-tag';
import { REFRESH_TOKEN_IDLE_LIFETIME } from '@teeward/rules/accounts/limits';
import { after } from '@teeward/rules/time';
import { ForbiddenError, UnauthenticatedError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import { closeSockets, signInRoom } from '../../realtime/emit.js';
import { lockGolfer } from '../people/golferLocks.js';
import getProfile from '../people/profile.get.service.js';
import { issueAccessToken } from './accessTokens.js';

export const hashToken = (token) => createHash('sha256').update(token).digest();

// Tokens keep real time: the handed-in clock is for the product's deadlines.
export const nextExpiry = () => after(new Date(), REFRESH_TOKEN_IDLE_LIFETIME);

/** A successor starts with its sign-in's first token, which identifies it once its row is gone. */
export const getFirstToken = (refreshToken) => refreshToken.split('.')[0];

export const issueTokens = async (tx, signIn, parentToken = null) => {
  const secret = randomBytes(32).toString('base64url');
  const refreshToken = parentToken ? `${getFirstToken(parentToken)}.${secret}` : secret;
  await tx.db.run(sql`
    INSERT INTO refresh_tokens (token_hash, parent_hash, sign_in_id, is_prunable)
    VALUES (${hashToken(refreshToken)}, ${parentToken && hashToken(parentToken)}, ${signIn.id}, ${parentToken !== null})`);
  return { accessToken: issueAccessToken(tx, signIn), refreshToken };
};

/** `account` is as it was read when its password was checked; a reset since then refuses it. */
export const startSignIn = (ctx, account) => inTransaction(ctx, async (tx) => {
  lockGolfer(tx, account.id);
  const user = await getProfile(tx, account.id);
  if (user?.status === 'suspended') {
    throw new ForbiddenError(`This account is suspended. Write to ${tx.config.supportEmail} for help.`);
  }
  const signIn = await tx.db.row(sql`
    INSERT INTO sign_ins (account_id, expires_at)
    SELECT id, ${nextExpiry()} FROM accounts
    WHERE id = ${account.id} AND password_hash = ${account.passwordHash} FOR SHARE
    RETURNING id, account_id`);
  if (!signIn) throw new UnauthenticatedError();
  return { accountId: account.id, ...await issueTokens(tx, signIn), user };
});

const endWhere = async (ctx, condition) => {
  const ended = await ctx.db.rows(sql`DELETE FROM sign_ins WHERE ${condition} RETURNING id`);
  closeSockets(ctx, ended.map(({ id }) => signInRoom(id)));
};

export const endSignIn = (ctx, signInId) => endWhere(ctx, sql`id = ${signInId}`);

export const endAllSignIns = (ctx, accountId, { except = null } = {}) => (
  endWhere(ctx, sql`account_id = ${accountId} AND id IS DISTINCT FROM ${except}`)
);
