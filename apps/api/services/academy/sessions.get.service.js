import sql from 'sql-template-tag';
import { selectSessionColumns, toSessionResponse } from './offeringResponse.js';

/** Returns the session as a response. The caller has checked that `viewer` owns it. */
export default async function getOwnSession(ctx, viewer, sessionId) {
  const now = ctx.clock.now();
  const row = await ctx.db.row(sql`
    SELECT ${selectSessionColumns(viewer.id, now)}, o.instructor_id, o.price_minor, o.time_zone
    FROM sessions s JOIN offerings o ON o.id = s.offering_id WHERE s.id = ${sessionId}`);
  const { instructorId, priceMinor, timeZone } = row;
  return toSessionResponse(row, { instructorId, priceMinor, timeZone }, viewer, now);
}
