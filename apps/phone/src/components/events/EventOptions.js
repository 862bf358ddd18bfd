import { Card, ListRow } from '../../design-system';
import useApiMutation from '../../hooks/useApiMutation';
import useExternalApps from '../../hooks/useExternalApps';
import { getCalendarFile } from '../../services/eventsService';
import { formatDayAndTime } from '../../utils/dates';
import { LEAVE_TEXT } from './LeaveSheet';

const describeRefundDeadline = (leaveTerms) => (
  leaveTerms?.refundMinor > 0 ? `Full refund until ${formatDayAndTime(leaveTerms.fullRefundUntil)}` : null
);

/** The secondary actions of Event Detail. `event` is a detail, not a summary. */
export default function EventOptions({ event, onInvite, onLeave }) {
  const { shareFile } = useExternalApps();
  const calendarExport = useApiMutation(getCalendarFile, {
    onSuccess: (text) => shareFile({ name: `${event.title}.ics`, mimeType: 'text/calendar', text }),
  });
  if (!event.actions.addToCalendar.allowed) return null;

  // The action bar has Invite for a player, and Leave for a request or a waitlist entry.
  const hasSeat = event.myState === 'going' || (event.myState === 'held' && !event.payment?.pending);
  return (
    <Card>
      {event.myState === 'hosting' && event.actions.invite.allowed && (
        <ListRow requiresNetwork icon="person-add-outline" title="Invite friends" onPress={onInvite} />
      )}
      <ListRow
        requiresNetwork
        icon="calendar-number-outline"
        title="Add to calendar"
        disabled={calendarExport.isPending}
        onPress={() => calendarExport.mutate(event.id)}
      />
      {hasSeat && event.actions.leave.allowed && (
        <ListRow
          requiresNetwork
          icon="exit-outline"
          tone="danger"
          title={LEAVE_TEXT[event.myState].action}
          subtitle={describeRefundDeadline(event.leaveTerms)}
          onPress={onLeave}
        />
      )}
    </Card>
  );
}
