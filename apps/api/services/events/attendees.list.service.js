import sql from 'sql-template-tag';
import { isHost } from '@teeward/rules/events/viewerEvent';
import keyset, { fetchPage } from '../../lib/paging.js';
import { publicGolfer } from '../people/golfers.js';
import { visibleTo } from '../people/visibility.js';
import { getVisibleEvent } from './viewerEvents.js';

const oldestFirst = keyset('ASC', [['a.position', 'position', 'bigint']]);

export default async function listAttendees(ctx, viewer, eventId, query) {
  const event = await getVisibleEvent(ctx, eventId, viewer.id);
  const states = isHost(event) ? ['going', 'requested', 'waitlisted'] : ['going'];
  const { rows, pagination } = await fetchPage(ctx, oldestFirst, query, sql`
    SELECT ${publicGolfer('u')} AS "user", a.state, a.joined_at, a.position
    FROM event_attendees a JOIN users u ON u.id = a.user_id
    WHERE a.event_id = ${eventId} AND a.state = ANY(${states}) AND ${visibleTo(viewer.id, 'u')}`);
  return { attendees: rows.map(({ position, ...attendee }) => attendee), pagination };
}
