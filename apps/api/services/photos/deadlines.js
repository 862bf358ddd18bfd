import sql, { raw } from 'sql-template-tag';
import { UNUSED_PHOTO_LIFETIME } from '@teeward/rules/photos';
import { before } from '@teeward/rules/time';
import isDueBy from '../../lib/isDueBy.js';
import { inTransaction } from '../../lib/transaction.js';
import { queueFileRemoval } from './photoFiles.js';

const BATCH_SIZE = 1000;

// The trigger that flags a photo cannot read `ctx.clock`, so `idle_since` is set here.
const startIdleTimers = (ctx) => ctx.db.run(sql`
  UPDATE photos SET idle_since = ${ctx.clock.now()}
  WHERE id = ANY(ARRAY(
    SELECT id FROM photos WHERE maybe_unused AND idle_since IS NULL FOR NO KEY UPDATE SKIP LOCKED
  ))`);

const removeUnusedPhotos = (ctx) => inTransaction(ctx, async (tx) => {
  const due = await tx.db.rows(sql`
    SELECT id FROM photos
    WHERE maybe_unused AND ${isDueBy('idle_since', before(tx.clock.now(), UNUSED_PHOTO_LIFETIME))}
    ORDER BY idle_since LIMIT ${raw(String(BATCH_SIZE))} FOR UPDATE SKIP LOCKED`);
  if (due.length === 0) return;

  const ids = due.map(({ id }) => id);
  await queueFileRemoval(tx, await tx.db.rows(sql`
    WITH shown AS (
      UPDATE photos p SET maybe_unused = false
      WHERE id = ANY(${ids}) AND EXISTS (SELECT FROM photo_uses WHERE photo_id = p.id)
      RETURNING id
    )
    DELETE FROM photos WHERE id = ANY(${ids}) AND id NOT IN (SELECT id FROM shown) RETURNING id`));
});

export default [startIdleTimers, removeUnusedPhotos];
