import sql from 'sql-template-tag';
import { isHost } from '@teeward/rules/events/viewerEvent';
import mergeRanges from '../../lib/mergeRanges.js';
import keyset from '../../lib/paging.js';
import { publicGolfer } from '../people/golfers.js';
import { visibleTo } from '../people/visibility.js';
import { getVisibleEvent } from './viewerEvents.js';

const oldestFirst = keyset('ASC', [['a.position', 'position', 'bigint']]);

export default async function listAttendees(ctx, viewer, eventId, query) {
  const event = await getVisibleEvent(ctx, eventId, viewer.id);
  const states = isHost(event) ? ['going', 'requested', 'waitlisted'] : ['going'];
  const attendees = mergeRanges(oldestFirst, 'a', states.map((state) => sql`
    SELECT * FROM event_attendees a WHERE event_id = ${eventId} AND state = ${state} AND ${oldestFirst.after(query)}`));
  const { rows, pagination } = oldestFirst.page(await ctx.db.rows(sql`
    SELECT ${publicGolfer('u')} AS "user", a.state, a.joined_at, a.position
    FROM ${attendees} a JOIN users u ON u.id = a.user_id
    WHERE ${visibleTo(viewer.id, 'u')} ${oldestFirst.orderAndLimit(query)}`), query);
  return { attendees: rows.map(({ position, ...attendee }) => attendee), pagination };
}
