import sql from 'sql-template-tag';
import { DURATION_MINUTES } from '@teeward/rules/academy/limits';
import { before, MINUTE } from '@teeward/rules/time';
import keyset, { fetchPage } from '../../lib/paging.js';
import { selectOwnBookings, toBookingResponse } from './bookingResponse.js';

const SORT_COLUMNS = [['b.session_starts_at', 'startsAt', 'timestamptz'], ['b.id', 'id', 'uuid']];
const soonestFirst = keyset('ASC', SORT_COLUMNS);
const latestFirst = keyset('DESC', SORT_COLUMNS);

const getPeriodCondition = (period, now) => {
  const isUpcoming = sql`(b.state IN ('pending_payment', 'confirmed') AND s.ends_at > ${now})`;
  const isAbandoned = sql`(b.state = 'cancelled' AND b.confirmed_at IS NULL)`;
  if (period === 'upcoming') {
    return sql`${isUpcoming} AND b.session_starts_at > ${before(now, DURATION_MINUTES.max * MINUTE)}`;
  }
  return period === 'past' ? sql`NOT ${isUpcoming} AND NOT ${isAbandoned}` : sql`TRUE`;
};

export default async function listBookings(ctx, viewer, query) {
  const now = ctx.clock.now();
  const order = query.period === 'upcoming' ? soonestFirst : latestFirst;
  const { rows, pagination } = await fetchPage(ctx, order, query, sql`
    ${selectOwnBookings(viewer.id, now)} AND ${getPeriodCondition(query.period, now)}`);
  return { bookings: rows.map((row) => toBookingResponse(row, now)), pagination };
}
