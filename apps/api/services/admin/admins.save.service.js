import sql from 'sql-template-tag';
import { hashPassword } from '../auth/passwords.js';

/** Creates an admin, or replaces an existing admin's password and ends their sessions. */
export default async function saveAdmin(ctx, { email, password }) {
  const passwordHash = await hashPassword(ctx, password);
  await ctx.db.run(sql`
    WITH admin AS (
      INSERT INTO admins (email, password_hash) VALUES (${email}, ${passwordHash})
      ON CONFLICT (email) DO UPDATE SET password_hash = excluded.password_hash
      RETURNING id
    )
    DELETE FROM admin_sessions WHERE admin_id IN (SELECT id FROM admin)`);
}
