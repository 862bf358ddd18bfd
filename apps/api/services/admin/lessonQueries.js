import sql from 'sql-template-tag';
import keyset from '../../lib/paging.js';
import fetchFilteredPage from './fetchFilteredPage.js';
import selectMatchingIds from './selectMatchingIds.js';

const paging = keyset('ASC', [['s.earnings_due_at', 'earningsDueAt', 'timestamptz'], ['s.id', 'id', 'uuid']]);

const select = sql`
  SELECT s.*, o.title, o.venue_name, o.time_zone, o.price_minor, o.currency,
    o.instructor_id AS user_id, (SELECT display_name FROM users WHERE id = o.instructor_id) AS user_name
  FROM sessions s JOIN offerings o ON o.id = s.offering_id`;

export const findLesson = (ctx, id) => ctx.db.row(sql`${select} WHERE s.id = ${id}`);

/** Lists the sessions that can still be refunded. `query.q` matches the instructor's name. */
export const listLessons = (ctx, query) => fetchFilteredPage(ctx, paging, query, {
  select,
  filters: [
    sql`s.earnings_due_at > ${ctx.clock.now()}`,
    query.userId && sql`o.instructor_id = ${query.userId}`,
    query.q && sql`o.instructor_id = ANY(${selectMatchingIds('users', query.q)})`,
  ],
});
