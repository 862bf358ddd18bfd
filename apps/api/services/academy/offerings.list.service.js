import sql from 'sql-template-tag';
import { getHomePoint } from '../people/golfers.js';
import withinKm from '../places/nearby.js';
import fetchOfferingPage from './offeringPage.js';
import { isOfferedTo } from './offerings.js';

export default function listOfferings(ctx, viewer, query) {
  const home = getHomePoint(viewer);
  const filter = sql`
    o.active AND ${withinKm('o', home, query.radiusKm ?? viewer.radiusKm)}
    AND o.kind = coalesce(${query.kind}, o.kind)
    AND o.price_minor <= coalesce(${query.maxPriceMinor}, o.price_minor)`;
  return fetchOfferingPage(ctx, viewer, { filter, visibility: isOfferedTo(viewer.id) }, query);
}
