import sql from 'sql-template-tag';
import { NotFoundError } from '../../lib/errors.js';

export default async function disableAdmin(ctx, { email }) {
  const rowCount = await ctx.db.run(sql`UPDATE admins SET password_hash = NULL WHERE email = ${email}`);
  if (rowCount === 0) throw new NotFoundError('admin');
}
