import sql from 'sql-template-tag';
import { buildCanJoinFilter, getSearchOrigin, selectNearbyEvents } from './discoverFilters.js';
import { selectSummaries, soonestFirst, toEventSummary } from './eventSummary.js';

export default async function listEvents(ctx, viewer, query) {
  const now = ctx.clock.now();
  const { rows, pagination } = soonestFirst.page(await ctx.db.rows(sql`
    ${selectSummaries(viewer.id, now, { source: selectNearbyEvents(viewer, query, now) })}
      AND ${buildCanJoinFilter(query, now)}
    ${soonestFirst.orderAndLimit(query)}`), query);
  const origin = getSearchOrigin(viewer, query);
  return { events: rows.map((row) => toEventSummary(row, origin, now)), pagination };
}
