import { countOf } from '@teeward/rules/text';
import { useToast } from '../../context/ToastContext';
import useApiMutation from '../../hooks/useApiMutation';
import { EVENTS_KEY } from '../../services/eventsService';
import { sendInvites } from '../../services/hostingService';

export default function useSendInvites(onSent) {
  const showToast = useToast();
  return useApiMutation(sendInvites, {
    invalidates: [EVENTS_KEY],
    onSuccess: (invites) => {
      onSent();
      showToast(`${countOf(invites.length, 'invite')} sent`);
    },
  });
}
