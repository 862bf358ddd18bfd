import sql, { empty, raw } from 'sql-template-tag';
import { after, before, DAY } from '@teeward/rules/time';
import { hasMoreRows } from '../../lib/paging.js';
import { getHomePoint } from '../people/golfers.js';
import getGridCells from '../places/gridCells.js';
import { isWithinRadius, selectNearbyRows } from '../places/nearby.js';
import buildEventSearch from './eventSearch.js';
import { countHeldSeats, isEligible, MY_STATE } from './eventSql.js';
import { soonestFirst } from './eventSummary.js';

const FIRST_ROW_COUNT = raw('1000');

export const getSearchOrigin = (viewer, { lat, lng }) => (
  lat === undefined ? getHomePoint(viewer) : { lat, lng }
);

const isJoinable = (now) => sql`${isEligible('me')}
  AND coalesce(${MY_STATE}, '') NOT IN ('hosting', 'going', 'removed')
  AND (h.user_id IS NOT NULL OR e.going_count + ${countHeldSeats(now)} < e.capacity)`;

// Each date filter also bounds `starts_at`, with a day's margin for any UTC offset.
const selectFilteredEvents = (viewer, query, now) => sql`
  SELECT id, starts_at, search_text FROM events e
  WHERE e.visibility = 'public' AND e.cancelled_at IS NULL AND e.starts_at > ${now} AND ${soonestFirst.after(query)}
    ${query.from ? sql`AND e.venue_date >= ${query.from} AND e.starts_at > ${before(query.from, DAY)}` : empty}
    ${query.to ? sql`AND e.venue_date <= ${query.to} AND e.starts_at < ${after(query.to, 2 * DAY)}` : empty}
    ${query.type ? sql`AND e.type = ${query.type}` : empty}
    ${query.sameGenderOnly ? sql`AND e.gender_limit = ${viewer.gender}` : empty}
    ${query.canJoin ? sql`AND e.status = 'open'` : empty}
    ${query.free ? sql`AND e.price_minor = 0` : empty}`;

// The left operand is the second column of events_search_idx.
const isInGridCells = ({ center, radiusKm }) => sql`
  ARRAY[CASE WHEN completed_at IS NULL AND cancelled_at IS NULL THEN grid_cell END]
    && ${getGridCells(center, radiusKm).map(({ id }) => id)}`;

/**
 * Returns the rows for the events that match a `discoverQuery`, soonest first. A text search tries
 * the first nearby events, and uses the trigram index only if those do not fill the page.
 *
 * @param {Function} options.buildSelect takes a subquery of events `e`, and returns a SELECT with
 *   `joinGolfer` that ends in a WHERE clause
 * @param {number} options.rowLimit one of a few fixed values, since each is a prepared statement
 */
export const fetchNearbyEvents = async (ctx, viewer, query, { buildSelect, rowLimit }) => {
  const now = ctx.clock.now();
  const fetchRows = (matches) => ctx.db.rows(sql`
    ${buildSelect(sql`(SELECT event.* FROM ${matches} e JOIN events event ON event.id = e.id AND event.starts_at = e.starts_at)`)}
      ${query.canJoin ? sql`AND ${isJoinable(now)}` : empty}
    ${soonestFirst.orderBy} LIMIT ${raw(String(rowLimit))}`);

  const circle = {
    center: getSearchOrigin(viewer, query), radiusKm: query.radiusKm ?? viewer.radiusKm,
  };
  const filteredEvents = selectFilteredEvents(viewer, query, now);
  const nearbyEvents = selectNearbyRows(soonestFirst, 'e', filteredEvents, circle);
  const search = buildEventSearch(query.q);
  if (!search) return fetchRows(nearbyEvents);

  const rows = await fetchRows(sql`(
    SELECT * FROM (SELECT * FROM ${nearbyEvents} e ${soonestFirst.orderBy} LIMIT ${FIRST_ROW_COUNT}) e WHERE ${search.isMatch})`);
  const isComplete = rows.length === rowLimit
    || !await hasMoreRows(ctx, nearbyEvents, FIRST_ROW_COUNT);
  if (isComplete) return rows;
  // The inner OFFSET 0 selects the trigram index; the outer one sorts before the joins.
  return fetchRows(sql`(
    SELECT * FROM (
      ${filteredEvents} AND ${search.isIndexedMatch} AND ${isInGridCells(circle)} AND ${isWithinRadius(circle)} OFFSET 0
    ) e ${soonestFirst.orderBy} OFFSET 0)`);
};
