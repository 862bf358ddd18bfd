import sql, { empty, raw } from 'sql-template-tag';
import { PLAYERS_PER_ROW } from '@teeward/rules/events/limits';
import { getSpotsLeft, getStatus } from '@teeward/rules/events/viewerEvent';
import { distanceBand, distanceKm } from '@teeward/rules/golfers/distance';
import keyset from '../../lib/paging.js';
import { visibleTo } from '../people/visibility.js';
import { venueIso } from '../places/venueTime.js';
import {
  countHeldSeats, isEventVisible, joinGolfer, MY_STATE,
} from './eventSql.js';

export const soonestFirst = keyset('ASC', [['e.starts_at', 'startsAt', 'timestamptz'], ['e.id', 'id', 'uuid']]);

export const SUMMARY_COLUMNS = raw(`
  e.id, e.title, e.type, e.visibility, e.status, e.venue_name, e.venue_address, e.city_label,
  e.lat, e.lng, e.starts_at, e.ends_at, e.venue_starts_at, e.venue_ends_at, e.time_zone,
  e.capacity, e.going_count, e.revision, e.handicap_min, e.handicap_max,
  e.gender_limit, e.price_minor, e.currency`);

export const REQUEST_COUNT = raw(`CASE WHEN e.host_id = me.id THEN (
  SELECT count(*) FROM event_attendees WHERE event_id = e.id AND state = 'requested') ELSE 0 END`);

const selectAvatar = (alias) => raw(`json_build_object(
  'id', ${alias}.id, 'displayName', ${alias}.display_name, 'photoUrl', ${alias}.photo_url,
  'handicap', ${alias}.handicap, 'level', ${alias}.level)`);

/** Selects the summaries that `viewerId` may see. Ends in a WHERE clause to extend with AND. */
export const selectSummaries = (viewerId, now, { source = raw('events'), extraColumns = empty } = {}) => sql`
  SELECT ${SUMMARY_COLUMNS}, ${selectAvatar('host')} AS host,
    ${MY_STATE} AS my_state, h.reason AS hold_reason, h.expires_at AS hold_expires_at,
    ${countHeldSeats(now)} AS held_count, ${REQUEST_COUNT} AS request_count,
    to_json(ARRAY(
      SELECT ${selectAvatar('u')} FROM event_attendees player JOIN users u ON u.id = player.user_id
      WHERE player.event_id = e.id AND player.state = 'going' AND ${visibleTo(viewerId, 'u')}
      ORDER BY player.position LIMIT ${raw(String(PLAYERS_PER_ROW))}
    )) AS players ${extraColumns}
  FROM ${source} e ${joinGolfer(viewerId, now)}
  WHERE ${isEventVisible(viewerId)}`;

/** @param {{ lat: number, lng: number }} origin the point that `distanceBand` is measured from */
export const toEventSummary = (row, origin, now) => ({
  id: row.id,
  title: row.title,
  type: row.type,
  visibility: row.visibility,
  status: getStatus(row, now),
  venueName: row.venueName,
  venueAddress: row.venueAddress,
  cityLabel: row.cityLabel,
  lat: row.lat,
  lng: row.lng,
  distanceBand: distanceBand(distanceKm(origin, row)),
  startsAt: row.venueStartsAt,
  endsAt: row.venueEndsAt,
  timeZone: row.timeZone,
  capacity: row.capacity,
  goingCount: row.goingCount,
  spotsLeft: getSpotsLeft(row),
  revision: row.revision,
  handicapMin: row.handicapMin,
  handicapMax: row.handicapMax,
  genderLimit: row.genderLimit,
  priceMinor: row.priceMinor,
  currency: row.currency,
  hostId: row.host.id,
  host: row.host,
  players: row.players,
  myState: row.myState,
  hold: row.holdReason && {
    reason: row.holdReason, expiresAt: venueIso(row.holdExpiresAt, row.timeZone),
  },
  requestCount: row.requestCount,
});
