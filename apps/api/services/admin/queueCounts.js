import sql from 'sql-template-tag';

const MAX_COUNT = 100;

const countRows = (source) => sql`(SELECT count(*) FROM (SELECT FROM ${source} LIMIT ${MAX_COUNT}) capped)`;

/** Returns the size of each admin work queue, capped at MAX_COUNT. */
export default function getQueueCounts(ctx) {
  return ctx.db.row(sql`
    SELECT ${countRows(sql`reports WHERE state = 'open'`)} AS reports,
      ${countRows(sql`applications WHERE state = 'pending'`)} AS applications,
      ${countRows(sql`disputes WHERE closed_at IS NULL`)} AS disputes,
      ${countRows(sql`payments WHERE refund_owed_at IS NOT NULL AND status = 'succeeded'`)} AS refunds`);
}
