import sql from 'sql-template-tag';
import { MAX_DURATION } from '@teeward/rules/events/limits';
import { before } from '@teeward/rules/time';
import keyset from '../../lib/paging.js';
import { selectSummaries } from './eventSummary.js';

const SORT_COLUMNS = [['own.starts_at', 'startsAt', 'timestamptz'], ['own.event_id', 'id', 'uuid']];
const soonestFirst = keyset('ASC', SORT_COLUMNS);
const latestFirst = keyset('DESC', SORT_COLUMNS);

/** An index range of `user_events` rows `own` that includes every event ending after `instant`. */
export const mayEndAfter = (instant) => sql`own.starts_at > ${before(instant, MAX_DURATION)}`;

/**
 * Returns a page of summary rows for the viewer's events that meet `filter`: ended or cancelled
 * ones, latest first, if `isPast`, and otherwise the rest, soonest first.
 */
export const fetchOwnEventPage = async (ctx, viewerId, query, { isPast, filter, extraColumns }) => {
  const now = ctx.clock.now();
  const order = isPast ? latestFirst : soonestFirst;
  // OFFSET 0 keeps the joins in index order, so reading stops once the page is full.
  const source = sql`(
    SELECT event_id, starts_at FROM user_events own
    WHERE user_id = ${viewerId} AND ${order.after(query)} AND ${isPast ? sql`TRUE` : mayEndAfter(now)}
    ${order.orderBy} OFFSET 0
  ) own CROSS JOIN LATERAL (SELECT * FROM events WHERE id = own.event_id OFFSET 0)`;
  const rows = await ctx.db.rows(sql`
    ${selectSummaries(viewerId, now, { source, extraColumns })}
      AND (e.ends_at <= ${now} OR e.cancelled_at IS NOT NULL) = ${isPast} AND ${filter}
    ${order.orderAndLimit(query)}`);
  return order.page(rows, query);
};
