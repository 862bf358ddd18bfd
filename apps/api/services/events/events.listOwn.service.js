import sql from 'sql-template-tag';
import { fetchPage } from '../../lib/paging.js';
import { getHomePoint } from '../people/golfers.js';
import { IS_HOST_OR_GOING, MY_STATE, selectRelatedEventIds } from './eventSql.js';
import {
  latestFirst, selectSummaries, soonestFirst, toEventSummary,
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
  const order = query.state === 'past' ? latestFirst : soonestFirst;
  const { rows, pagination } = await fetchPage(ctx, order, query, sql`
    ${selectSummaries(viewer.id, now)} AND e.id = ANY(${selectRelatedEventIds(viewer.id)})
      AND ${buildListFilter(query.state, now)}`);
  return { events: rows.map((row) => toEventSummary(row, getHomePoint(viewer), now)), pagination };
}
