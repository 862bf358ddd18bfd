import sql from 'sql-template-tag';
import { getHomePoint } from '../people/golfers.js';
import { IS_HOST_OR_GOING, MY_STATE, selectRelatedEventIds } from './eventSql.js';
import {
  LATEST_FIRST, selectSummaries, SOONEST_FIRST, toEventSummary,
} from './eventSummary.js';

const STATES_BY_LIST = {
  hosting: ['hosting'],
  going: ['going', 'held'],
  invited: ['invited'],
  requested: ['requested'],
  waitlisted: ['waitlisted'],
};

const buildListFilter = (list, now) => {
  const isPast = sql`(e.ends_at <= ${now} OR e.cancelled_at IS NOT NULL)`;
  if (list === 'past') return sql`${isPast} AND ${IS_HOST_OR_GOING}`;
  const states = STATES_BY_LIST[list] ?? Object.values(STATES_BY_LIST).flat();
  return sql`NOT ${isPast} AND ${MY_STATE} = ANY(${states})
    AND (e.starts_at > ${now} OR ${IS_HOST_OR_GOING})`;
};

export default async function listOwnEvents(ctx, viewer, query) {
  const now = ctx.clock.now();
  const order = query.state === 'past' ? LATEST_FIRST : SOONEST_FIRST;
  const { rows, pagination } = order.page(await ctx.db.rows(sql`
    ${selectSummaries(viewer.id, now)} AND e.id = ANY(${selectRelatedEventIds(viewer.id)})
      AND ${buildListFilter(query.state, now)} AND ${order.after(query)}
    ${order.orderAndLimit(query)}`), query);
  return { events: rows.map((row) => toEventSummary(row, getHomePoint(viewer), now)), pagination };
}
