import sql from 'sql-template-tag';
import { endSignIn, getFirstToken, hashToken } from './signIns.js';

export default async function signOut(ctx, { refreshToken }) {
  const token = await ctx.db.row(sql`
    SELECT sign_in_id FROM refresh_tokens WHERE token_hash = ${hashToken(getFirstToken(refreshToken))}`);
  if (token) await endSignIn(ctx, token.signInId);
}
