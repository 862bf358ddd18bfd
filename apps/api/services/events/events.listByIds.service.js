import sql from 'sql-template-tag';
import { getHomePoint } from '../people/golfers.js';
import { selectSummaries, toEventSummary } from './eventSummary.js';

/** Returns the summaries of those `eventIds` that the viewer may see. */
export default async function listEventsByIds(ctx, viewer, eventIds) {
  const now = ctx.clock.now();
  const rows = await ctx.db.rows(sql`${selectSummaries(viewer.id, now)} AND e.id = ANY(${eventIds})`);
  return rows.map((row) => toEventSummary(row, getHomePoint(viewer), now));
}
