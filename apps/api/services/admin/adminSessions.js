import { randomBytes } from 'node:crypto';
import sql from 'sql-template-tag';
import { ADMIN_SESSION_LIFETIME } from '@teeward/rules/admin/limits';
import { after } from '@teeward/rules/time';
import { UnauthenticatedError } from '../../lib/errors.js';
import { isRightPassword } from '../auth/passwords.js';
import { hashToken } from '../auth/signIns.js';

/** Checks the password and returns a session token. Like API tokens, it expires in real time. */
export const createAdminSession = async (ctx, { email, password }) => {
  const admin = await ctx.db.row(sql`SELECT id, password_hash FROM admins WHERE email = ${email}`);
  if (!await isRightPassword(ctx, `admin:${email}`, password, admin?.passwordHash)) {
    throw new UnauthenticatedError("That e-mail and password don't match.");
  }

  const token = randomBytes(32).toString('base64url');
  const now = new Date();
  await ctx.db.run(sql`DELETE FROM admin_sessions WHERE expires_at <= ${now}`);
  await ctx.db.run(sql`
    INSERT INTO admin_sessions (token_hash, admin_id, expires_at)
    VALUES (${hashToken(token)}, ${admin.id}, ${after(now, ADMIN_SESSION_LIFETIME)})`);
  return token;
};

export const findSessionAdmin = (ctx, token) => ctx.db.row(sql`
  SELECT a.id, a.email FROM admin_sessions s JOIN admins a ON a.id = s.admin_id
  WHERE s.token_hash = ${hashToken(token)} AND s.expires_at > ${new Date()} AND a.password_hash IS NOT NULL`);

export const deleteAdminSession = (ctx, token) => (
  ctx.db.run(sql`DELETE FROM admin_sessions WHERE token_hash = ${hashToken(token)}`)
);
