import sql from 'sql-template-tag';
import { EARNINGS_HELD_AFTER_END } from '@teeward/rules/money/limits';
import { before } from '@teeward/rules/time';
import keyset from '../../lib/paging.js';
import fetchFilteredPage from './fetchFilteredPage.js';
import { buildNameSearch } from './search.js';

const paging = keyset('ASC', [['s.earnings_due_at', 'earningsDueAt', 'timestamptz'], ['s.id', 'id', 'uuid']]);

const select = sql`
  SELECT s.*, o.title, o.venue_name, o.time_zone, o.price_minor, o.currency,
    o.instructor_id AS user_id, (SELECT display_name FROM users WHERE id = o.instructor_id) AS user_name
  FROM sessions s JOIN offerings o ON o.id = s.offering_id`;

export const findLesson = (ctx, id) => ctx.db.row(sql`${select} WHERE s.id = ${id}`);

const selectInstructorIds = ({ userId, q }) => sql`
  SELECT id FROM users WHERE ${userId ? sql`id = ${userId}` : sql`is_instructor`}
    AND ${q ? buildNameSearch(q).isIndexedMatch : sql`TRUE`}`;

// Arrays and OFFSET 0 start the lookup from the instructors, instead of scanning in sort order.
const selectInstructorsPage = (query, now) => sql`
  SELECT id FROM (
    SELECT id, earnings_due_at FROM sessions
    WHERE offering_id = ANY(ARRAY(SELECT id FROM offerings WHERE instructor_id = ANY(ARRAY(${selectInstructorIds(query)}))))
      AND cancelled_at IS NULL AND ends_at > ${before(now, EARNINGS_HELD_AFTER_END)} OFFSET 0
  ) s WHERE s.earnings_due_at > ${now} AND ${paging.after(query)} ${paging.orderAndLimit(query)}`;

/** Lists the sessions that can still be refunded. `query.q` matches the instructor's name. */
export const listLessons = (ctx, query) => {
  const now = ctx.clock.now();
  const filter = query.userId || query.q
    ? sql`s.id = ANY(ARRAY(${selectInstructorsPage(query, now)}))`
    : sql`s.earnings_due_at > ${now}`;
  return fetchFilteredPage(ctx, paging, query, { select, filters: [filter] });
};
