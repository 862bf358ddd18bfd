import sql from 'sql-template-tag';
import { DURATION_MINUTES } from '@teeward/rules/academy/limits';
import { before, MINUTE } from '@teeward/rules/time';
import mergeRanges from '../../lib/mergeRanges.js';
import keyset from '../../lib/paging.js';
import { selectOwnBookings, toBookingResponse } from './bookingResponse.js';

const SORT_COLUMNS = [['b.session_starts_at', 'startsAt', 'timestamptz'], ['b.id', 'id', 'uuid']];
const soonestFirst = keyset('ASC', SORT_COLUMNS);
const latestFirst = keyset('DESC', SORT_COLUMNS);

/** Returns the index ranges that hold the period's bookings, and the exact condition on them. */
const getPeriodScope = (period, now) => {
  const isUpcoming = sql`(b.stage = 'open' AND s.ends_at > ${now})`;
  if (period === 'upcoming') {
    const earliestStart = before(now, DURATION_MINUTES.max * MINUTE);
    return { ranges: [sql`stage = 'open' AND session_starts_at > ${earliestStart}`], condition: isUpcoming };
  }
  if (period === 'past') {
    return { ranges: [sql`stage = 'open' AND session_starts_at < ${now}`, sql`stage = 'closed'`], condition: sql`NOT ${isUpcoming}` };
  }
  return { ranges: [sql`stage = 'open'`, sql`stage = 'closed'`, sql`stage = 'abandoned'`], condition: sql`TRUE` };
};

export default async function listBookings(ctx, viewer, query) {
  const now = ctx.clock.now();
  const order = query.period === 'upcoming' ? soonestFirst : latestFirst;
  const { ranges, condition } = getPeriodScope(query.period, now);
  const source = mergeRanges(order, 'b', ranges.map((range) => sql`
    SELECT * FROM bookings b WHERE user_id = ${viewer.id} AND ${range} AND ${order.after(query)}`));
  const { rows, pagination } = order.page(await ctx.db.rows(sql`
    ${selectOwnBookings(viewer.id, now, source)} AND ${condition} ${order.orderAndLimit(query)}`), query);
  return { bookings: rows.map((row) => toBookingResponse(row, now)), pagination };
}
