import sql from 'sql-template-tag';
import { MAX_DURATION } from '@teeward/rules/events/limits';
import { before } from '@teeward/rules/time';
import mergeRanges from '../../lib/mergeRanges.js';
import keyset from '../../lib/paging.js';
import { MY_STATE } from './eventSql.js';
import { selectSummaries } from './eventSummary.js';

const SORT_COLUMNS = [['own.starts_at', 'startsAt', 'timestamptz'], ['own.event_id', 'id', 'uuid']];
const soonestFirst = keyset('ASC', SORT_COLUMNS);
const latestFirst = keyset('DESC', SORT_COLUMNS);

export const HOST_OR_GOING_STATES = ['hosting', 'going'];

// Ranges of user_events_list_idx, which requires a condition on `starts_at`. The row is `own`.
const IS_CANCELLED = sql`own.is_cancelled AND own.starts_at IS NOT NULL`;
const hasEndedBy = (instant) => sql`NOT own.is_cancelled AND own.ends_at <= ${instant} AND own.starts_at < ${instant}`;
export const isUnfinishedAt = (instant) => sql`
  NOT own.is_cancelled AND own.ends_at > ${instant} AND own.starts_at > ${before(instant, MAX_DURATION)}`;

/**
 * Returns a page of summary rows for the events that meet `filter` and in which the viewer has one
 * of `states`: ended or cancelled ones, latest first, if `isPast`, or else the rest, soonest first.
 */
export const fetchOwnEventPage = async (ctx, viewerId, query, {
  states, isPast, filter, extraColumns,
}) => {
  const now = ctx.clock.now();
  const order = isPast ? latestFirst : soonestFirst;
  const periods = isPast ? [IS_CANCELLED, hasEndedBy(now)] : [isUnfinishedAt(now)];
  const ranges = states.flatMap((state) => periods.map((period) => sql`
    SELECT starts_at, event_id FROM user_events own
    WHERE user_id = ${viewerId} AND state = ${state} AND ${period} AND ${order.after(query)}`));
  // A golfer with a hold can have a second state. OFFSET 0 keeps the joins in index order.
  const source = sql`(SELECT DISTINCT * FROM ${mergeRanges(order, 'own', ranges)} own ${order.orderBy}) own
    CROSS JOIN LATERAL (SELECT * FROM events WHERE id = own.event_id OFFSET 0)`;
  const rows = await ctx.db.rows(sql`
    ${selectSummaries(viewerId, now, { source, extraColumns })}
      AND ${MY_STATE} = ANY(${states}) AND ${filter}
    ${order.orderAndLimit(query)}`);
  return order.page(rows, query);
};
