import sql, { raw } from 'sql-template-tag';
import { MAX_PINS } from '@teeward/rules/events/limits';
import { getSpotsLeft } from '@teeward/rules/events/viewerEvent';
import { buildCanJoinFilter, selectNearbyEvents } from './discoverFilters.js';
import { countHeldSeats, isEventVisible, joinGolfer } from './eventSql.js';

const toPin = (row) => {
  const {
    capacity, goingCount, heldCount, ...pin
  } = row;
  return { spotsLeft: getSpotsLeft(row), ...pin };
};

export default async function listPins(ctx, viewer, query) {
  const now = ctx.clock.now();
  const rows = await ctx.db.rows(sql`
    SELECT e.id, e.title, e.type, e.venue_name, e.lat, e.lng, e.venue_starts_at AS starts_at,
      e.price_minor, e.currency, e.capacity, e.going_count, ${countHeldSeats(now)} AS held_count
    FROM ${selectNearbyEvents(viewer, query, now)} e ${joinGolfer(viewer.id, now)}
    WHERE ${isEventVisible(viewer.id)} AND ${buildCanJoinFilter(query, now)}
    ORDER BY e.starts_at, e.id LIMIT ${raw(String(MAX_PINS + 1))}`);
  return { pins: rows.slice(0, MAX_PINS).map(toPin), hasMore: rows.length > MAX_PINS };
}
