import sql, { empty } from 'sql-template-tag';
import { foldText } from '@teeward/rules/text';
import { after, before, DAY } from '@teeward/rules/time';
import withinKm from '../places/nearby.js';
import { countHeldSeats, isEligible, MY_STATE } from './eventSql.js';
import { getHomePoint, SOONEST_FIRST } from './eventSummary.js';

export const getSearchOrigin = (viewer, { lat, lng }) => (
  lat === undefined ? getHomePoint(viewer) : { lat, lng }
);

// foldText leaves only letters, digits and spaces, so a word contains no LIKE wildcard.
const toLikePatterns = (search) => foldText(search).split(' ').map((word) => `%${word}%`);

const isJoinable = (now) => sql`${isEligible('me')}
  AND coalesce(${MY_STATE}, '') NOT IN ('hosting', 'going', 'removed')
  AND (h.user_id IS NOT NULL OR e.going_count + ${countHeldSeats(now)} < e.capacity)`;

/**
 * A subquery of the events that match a `discoverQuery`. It is sorted before the caller's joins,
 * so that those stop once a page is full. Each date filter also bounds `starts_at`, with a day's
 * margin for any UTC offset, so that it narrows the index scan.
 */
export const selectNearbyEvents = (viewer, query, now) => sql`(
  SELECT * FROM events e
  WHERE e.visibility = 'public' AND e.cancelled_at IS NULL AND e.starts_at > ${now}
  AND ${withinKm('e', getSearchOrigin(viewer, query), query.radiusKm ?? viewer.radiusKm)}
  ${query.type ? sql`AND e.type = ${query.type}` : empty}
  ${query.q ? sql`AND e.search_text LIKE ALL (${toLikePatterns(query.q)})` : empty}
  ${query.from ? sql`AND e.venue_date >= ${query.from} AND e.starts_at > ${before(query.from, DAY)}` : empty}
  ${query.to ? sql`AND e.venue_date <= ${query.to} AND e.starts_at < ${after(query.to, 2 * DAY)}` : empty}
  ${query.free ? sql`AND e.price_minor = 0` : empty}
  AND ${SOONEST_FIRST.after(query)}
  ${SOONEST_FIRST.orderBy} OFFSET 0)`;

export const buildCanJoinFilter = (query, now) => (query.canJoin ? isJoinable(now) : sql`TRUE`);
