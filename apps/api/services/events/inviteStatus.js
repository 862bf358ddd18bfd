import sql, { raw } from 'sql-template-tag';
import { visibleTo } from '../people/visibility.js';
import { isEligible } from './eventSql.js';

const hasAttendeeState = (state) => raw(`EXISTS (
  SELECT FROM event_attendees WHERE event_id = e.id AND user_id = invitee.id AND state = '${state}')`);

/** Whether the `users` row `invitee` can be invited to the event `e`. */
export const INVITE_STATUS = sql`CASE
  WHEN invitee.id = e.host_id OR ${hasAttendeeState('going')} THEN 'going'
  WHEN EXISTS (SELECT FROM event_invites WHERE event_id = e.id AND to_user_id = invitee.id) THEN 'invited'
  WHEN e.gender_limit <> invitee.gender OR ${hasAttendeeState('removed')}
    OR NOT ${visibleTo(raw('e.host_id'), 'invitee')} THEN 'unavailable'
  WHEN NOT ${isEligible('invitee')} THEN 'outside_limits'
  ELSE 'available' END`;

export const toInviteFields = ({ inviteStatus }) => ({
  inviteStatus, canInvite: ['available', 'outside_limits'].includes(inviteStatus),
});
