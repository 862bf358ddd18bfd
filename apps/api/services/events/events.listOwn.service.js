import sql from 'sql-template-tag';
import { getHomePoint } from '../people/golfers.js';
import { IS_HOST_OR_GOING, MY_STATE } from './eventSql.js';
import { toEventSummary } from './eventSummary.js';
import { fetchOwnEventPage } from './ownEvents.js';

const STATES_BY_LIST = {
  hosting: ['hosting'],
  going: ['going', 'held'],
  invited: ['invited'],
  requested: ['requested'],
  waitlisted: ['waitlisted'],
};

const buildListFilter = (list, now) => {
  if (list === 'past') return IS_HOST_OR_GOING;
  const states = STATES_BY_LIST[list] ?? Object.values(STATES_BY_LIST).flat();
  return sql`${MY_STATE} = ANY(${states}) AND (e.starts_at > ${now} OR ${IS_HOST_OR_GOING})`;
};

export default async function listOwnEvents(ctx, viewer, query) {
  const now = ctx.clock.now();
  const { rows, pagination } = await fetchOwnEventPage(ctx, viewer.id, query, {
    isPast: query.state === 'past', filter: buildListFilter(query.state, now),
  });
  return { events: rows.map((row) => toEventSummary(row, getHomePoint(viewer), now)), pagination };
}
