import sql from 'sql-template-tag';

export default function deleteBlock(ctx, viewer, blockedId) {
  return ctx.db.run(sql`DELETE FROM blocks WHERE blocker_id = ${viewer.id} AND blocked_id = ${blockedId}`);
}
