import sql, { empty } from 'sql-template-tag';
import { getHomePoint } from '../people/golfers.js';
import { selectNearbyRows } from '../places/nearby.js';
import { fetchOfferingPage, newestFirst } from './offeringPage.js';
import { isOfferedTo } from './offerings.js';

export default function listOfferings(ctx, viewer, query) {
  const selectMatches = sql`
    SELECT * FROM offerings o WHERE o.active AND ${newestFirst.after(query)}
      ${query.kind ? sql`AND o.kind = ${query.kind}` : empty}
      ${Number.isInteger(query.maxPriceMinor) ? sql`AND o.price_minor <= ${query.maxPriceMinor}` : empty}`;
  const source = selectNearbyRows(newestFirst, 'o', selectMatches, {
    center: getHomePoint(viewer), radiusKm: query.radiusKm ?? viewer.radiusKm,
  });
  return fetchOfferingPage(ctx, viewer, { source, visibility: isOfferedTo(viewer.id) }, query);
}
