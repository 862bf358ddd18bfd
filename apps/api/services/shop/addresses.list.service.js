import sql from 'sql-template-tag';
import { toAddressResponse } from './addressBook.js';

export default async function listAddresses(ctx, viewer) {
  const rows = await ctx.db.rows(sql`SELECT * FROM addresses WHERE user_id = ${viewer.id} ORDER BY position DESC`);
  return rows.map(toAddressResponse);
}
