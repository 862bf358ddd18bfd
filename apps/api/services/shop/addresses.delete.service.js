import sql from 'sql-template-tag';
import { NotFoundError } from '../../lib/errors.js';

export default async function deleteAddress(ctx, viewer, addressId) {
  const rowCount = await ctx.db.run(sql`DELETE FROM addresses WHERE id = ${addressId} AND user_id = ${viewer.id}`);
  if (rowCount === 0) throw new NotFoundError('address');
}
