import sql from 'sql-template-tag';
import { getHomePoint } from '../people/golfers.js';
import { IS_HOST_OR_GOING } from './eventSql.js';
import { toEventSummary } from './eventSummary.js';
import { fetchOwnEventPage, HOST_OR_GOING_STATES } from './ownEvents.js';

const STATES_BY_LIST = {
  hosting: ['hosting'],
  going: ['going', 'held'],
  invited: ['invited'],
  requested: ['requested'],
  waitlisted: ['waitlisted'],
};

const getListStates = (list) => {
  if (list === 'past') return HOST_OR_GOING_STATES;
  return STATES_BY_LIST[list] ?? Object.values(STATES_BY_LIST).flat();
};

export default async function listOwnEvents(ctx, viewer, query) {
  const now = ctx.clock.now();
  const { rows, pagination } = await fetchOwnEventPage(ctx, viewer.id, query, {
    states: getListStates(query.state),
    isPast: query.state === 'past',
    filter: sql`(e.starts_at > ${now} OR ${IS_HOST_OR_GOING})`,
  });
  return { events: rows.map((row) => toEventSummary(row, getHomePoint(viewer), now)), pagination };
}
