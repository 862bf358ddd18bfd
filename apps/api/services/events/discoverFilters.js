import sql, { empty, join } from 'sql-template-tag';
import { foldText } from '@teeward/rules/text';
import { after, before, DAY } from '@teeward/rules/time';
import { getHomePoint } from '../people/golfers.js';
import getGridCells from '../places/gridCells.js';
import withinKm from '../places/nearby.js';
import { countHeldSeats, isEligible, MY_STATE } from './eventSql.js';
import { soonestFirst } from './eventSummary.js';

export const getSearchOrigin = (viewer, { lat, lng }) => (
  lat === undefined ? getHomePoint(viewer) : { lat, lng }
);

// foldText leaves only letters, digits and spaces, so a word contains no LIKE wildcard.
const toLikePatterns = (search) => foldText(search).split(' ').map((word) => `%${word}%`);

const isJoinable = (now) => sql`${isEligible('me')}
  AND coalesce(${MY_STATE}, '') NOT IN ('hosting', 'going', 'removed')
  AND (h.user_id IS NOT NULL OR e.going_count + ${countHeldSeats(now)} < e.capacity)`;

// Each date filter also bounds `starts_at`, with a day's margin for any UTC offset.
const selectCellEvents = (cell, query, now) => sql`(
  SELECT id, starts_at, lat, lng, price_minor, venue_date, type, gender_limit, search_text FROM events e
  WHERE e.grid_cell = ${cell} AND e.visibility = 'public' AND e.cancelled_at IS NULL
    AND e.starts_at > ${now} AND ${soonestFirst.after(query)}
    ${query.from ? sql`AND e.venue_date >= ${query.from} AND e.starts_at > ${before(query.from, DAY)}` : empty}
    ${query.to ? sql`AND e.venue_date <= ${query.to} AND e.starts_at < ${after(query.to, 2 * DAY)}` : empty}
  ${soonestFirst.orderBy})`;

/**
 * A subquery of the events that match a `discoverQuery`, soonest first. It merges one index-only
 * scan per grid cell, and OFFSET 0 keeps that plan, so reading stops once a page is full.
 */
export const selectNearbyEvents = (viewer, query, now) => {
  const origin = getSearchOrigin(viewer, query);
  const radiusKm = query.radiusKm ?? viewer.radiusKm;
  const cellScans = getGridCells(origin, radiusKm)
    .map((cell) => selectCellEvents(cell, query, now));
  return sql`(
    SELECT event.* FROM (
      SELECT * FROM (${join(cellScans, ' UNION ALL ')}) e ${soonestFirst.orderBy} OFFSET 0
    ) e JOIN events event ON event.id = e.id AND event.starts_at = e.starts_at
    WHERE ${withinKm('e', origin, radiusKm)}
      ${query.type ? sql`AND e.type = ${query.type}` : empty}
      ${query.q ? sql`AND e.search_text LIKE ALL (${toLikePatterns(query.q)})` : empty}
      ${query.sameGenderOnly ? sql`AND e.gender_limit = ${viewer.gender}` : empty}
      ${query.free ? sql`AND e.price_minor = 0` : empty})`;
};

export const buildCanJoinFilter = (query, now) => (query.canJoin ? isJoinable(now) : sql`TRUE`);
