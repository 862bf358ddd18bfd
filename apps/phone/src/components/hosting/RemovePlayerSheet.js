import { formatMoney } from '@teeward/rules/money/format';
import { useToast } from '../../context/ToastContext';
import useApiMutation from '../../hooks/useApiMutation';
import { EARNINGS_KEY } from '../../services/earningsService';
import { EVENTS_KEY } from '../../services/eventsService';
import { decideOnAttendee } from '../../services/hostingService';
import ConfirmSheet from '../layout/ConfirmSheet';

/** Confirms the removal of the roster `entry`; visible while mounted. */
export default function RemovePlayerSheet({ event, entry, onClose }) {
  const showToast = useToast();
  const { user, state, paidMinor } = entry;
  const removal = useApiMutation(decideOnAttendee, {
    invalidates: [EVENTS_KEY, EARNINGS_KEY],
    onSuccess: () => { onClose(); showToast(`${user.displayName} was removed`); },
  });
  const refundText = state === 'going' && paidMinor > 0 ? `They'll get ${formatMoney(paidMinor, event.currency)} back. ` : '';

  return (
    <ConfirmSheet
      title={`Remove ${user.displayName}?`}
      body={`${refundText}We'll tell them, and they won't be able to rejoin this event.`}
      action={{
        title: 'Remove player',
        variant: 'danger',
        busy: removal.isPending,
        onPress: () => removal.mutate({ eventId: event.id, userId: user.id, decision: 'remove' }),
      }}
      onClose={onClose}
    />
  );
}
