import { useToast } from '../../context/ToastContext';
import { declineInvite } from '../../services/eventsService';
import ConfirmSheet from '../layout/ConfirmSheet';
import useEventMutation from './useEventMutation';

export default function DeclineInviteSheet({ event, onClose }) {
  const showToast = useToast();
  const decline = useEventMutation(declineInvite, {
    onSuccess: () => {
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
