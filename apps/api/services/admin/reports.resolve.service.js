import sql from 'sql-template-tag';
import { ConflictError } from '../../lib/errors.js';

export default async function resolveReport(ctx, reportId) {
  const rowCount = await ctx.db.run(sql`
    UPDATE reports SET state = 'resolved' WHERE id = ${reportId} AND state = 'open'`);
  if (rowCount === 0) throw new ConflictError('wrong_state', 'This report is already resolved.');
}
