import { getFetchLimit } from '../../lib/paging.js';
import { fetchNearbyEvents, getSearchOrigin } from './discovery.js';
import { selectSummaries, soonestFirst, toEventSummary } from './eventSummary.js';

export default async function listEvents(ctx, viewer, query) {
  const now = ctx.clock.now();
  const { rows, pagination } = soonestFirst.page(await fetchNearbyEvents(ctx, viewer, query, {
    buildSelect: (source) => selectSummaries(viewer.id, now, { source }),
    rowLimit: getFetchLimit(query.limit),
  }), query);
  const origin = getSearchOrigin(viewer, query);
  return { events: rows.map((row) => toEventSummary(row, origin, now)), pagination };
}
