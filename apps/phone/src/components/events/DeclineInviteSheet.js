import { useToast } from '../../context/ToastContext';
import { declineInvite } from '../../services/eventsService';
import ConfirmSheet from '../layout/ConfirmSheet';
import useEventMutation from './useEventMutation';

/** The optional `onDeclined` receives the updated event. */
export default function DeclineInviteSheet({ event, onDeclined, onClose }) {
  const showToast = useToast();
  const decline = useEventMutation(declineInvite, {
    onSuccess: (response) => {
      onDeclined?.(response.event);
      onClose();
      showToast('Invitation declined');
    },
  });
  return (
    <ConfirmSheet
      title="Decline this invitation?"
      body={`You can't be invited to ${event.title} again.`}
      action={{
        title: 'Decline invitation', variant: 'danger', busy: decline.isPending, onPress: () => decline.mutate(event),
      }}
      onClose={onClose}
    />
  );
}
