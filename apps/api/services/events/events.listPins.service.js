import sql from 'sql-template-tag';
import { MAX_PINS } from '@teeward/rules/events/limits';
import { getSpotsLeft } from '@teeward/rules/events/viewerEvent';
import { fetchNearbyEvents } from './discovery.js';
import { countHeldSeats, isEventVisible, joinGolfer } from './eventSql.js';

const toPin = (row) => {
  const {
    capacity, goingCount, heldCount, ...pin
  } = row;
  return { spotsLeft: getSpotsLeft(row), ...pin };
};

export default async function listPins(ctx, viewer, query) {
  const now = ctx.clock.now();
  const buildSelect = (source) => sql`
    SELECT e.id, e.title, e.type, e.venue_name, e.lat, e.lng, e.venue_starts_at AS starts_at,
      e.price_minor, e.currency, e.capacity, e.going_count, ${countHeldSeats(now)} AS held_count
    FROM ${source} e ${joinGolfer(viewer.id, now)}
    WHERE ${isEventVisible(viewer.id)}`;
  const rows = await fetchNearbyEvents(ctx, viewer, query, { buildSelect, rowLimit: MAX_PINS + 1 });
  return { pins: rows.slice(0, MAX_PINS).map(toPin), hasMore: rows.length > MAX_PINS };
}
