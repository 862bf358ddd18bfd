import sql from 'sql-template-tag';
import { PASS_LASTS } from '@teeward/rules/match/limits';
import { before } from '@teeward/rules/time';
import isDueBy from '../../lib/isDueBy.js';

/** A row with `told_at` is kept, because it prevents a second Connect notification. */
export default function deleteExpiredPasses(ctx) {
  return ctx.db.run(sql`
    DELETE FROM swipes
    WHERE action = 'pass' AND told_at IS NULL AND ${isDueBy('created_at', before(ctx.clock.now(), PASS_LASTS))}`);
}
