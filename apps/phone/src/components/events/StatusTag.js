import { MY_EVENT_LISTS, ROSTER_STATES } from '@teeward/rules/events/labels';
import { countOf } from '@teeward/rules/text';
import { Tag } from '../../design-system';
import SpotsTag from './SpotsTag';

const TAGS_BY_STATE = {
  hosting: { title: MY_EVENT_LISTS.hosting, icon: 'flag' },
  going: { title: MY_EVENT_LISTS.going, icon: 'checkmark' },
  held: { title: ROSTER_STATES.held, icon: 'timer-outline', tone: 'warning' },
  invited: { title: MY_EVENT_LISTS.invited, icon: 'mail', tone: 'flag' },
  requested: { title: MY_EVENT_LISTS.requested, tone: 'warning' },
  waitlisted: { title: MY_EVENT_LISTS.waitlisted, tone: 'warning' },
};

/** The viewer's state in `event`, or its seat count if they have none. */
export default function StatusTag({ event }) {
  const isOver = event.status === 'cancelled' || event.status === 'completed';
  if (isOver || !TAGS_BY_STATE[event.myState]) return <SpotsTag event={event} />;
  if (event.requestCount > 0) return <Tag title={countOf(event.requestCount, 'request')} tone="flag" />;
  return <Tag {...TAGS_BY_STATE[event.myState]} />;
}
