import sql from 'sql-template-tag';
import { UnauthenticatedError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import {
  endSignIn, getFirstToken, hashToken, issueTokens, nextExpiry,
} from './signIns.js';

/**
 * A token can be presented again until a successor has been, since the reply may have been lost.
 * After that it can only be a copy, and the sign-in ends.
 */
export default async function refresh(ctx, { refreshToken }) {
  const hash = hashToken(refreshToken);
  const firstHash = hashToken(getFirstToken(refreshToken));
  const tokens = await inTransaction(ctx, async (tx) => {
    const signIn = await tx.db.row(sql`
      SELECT s.id, s.account_id, s.expires_at, t.token_hash = ${hash}
        AND (s.last_used_hash IS NULL OR s.last_used_hash IN (t.token_hash, t.parent_hash)) AS is_current
      FROM refresh_tokens t JOIN sign_ins s ON s.id = t.sign_in_id
      WHERE t.token_hash IN (${hash}, ${firstHash}) ORDER BY t.token_hash = ${hash} DESC LIMIT 1 FOR NO KEY UPDATE OF s`);
    if (!signIn) return null;
    if (!signIn.isCurrent || signIn.expiresAt <= new Date()) {
      await endSignIn(tx, signIn.id);
      return null;
    }
    await tx.db.run(sql`
      UPDATE sign_ins SET last_used_hash = ${hash}, expires_at = ${nextExpiry()} WHERE id = ${signIn.id}`);
    await tx.db.run(sql`
      DELETE FROM refresh_tokens WHERE sign_in_id = ${signIn.id} AND is_prunable AND ${hash} NOT IN (token_hash, parent_hash)`);
    return issueTokens(tx, signIn, refreshToken);
  });
  if (!tokens) throw new UnauthenticatedError();
  return tokens;
}
