import { Button, Sheet, Text } from '../../design-system';
import { joinWaitlist } from '../../services/eventsService';
import useEventMutation from './useEventMutation';

export const REFUSAL_TITLES = {
  full: 'No seat for now',
  handicap_limit: 'Outside the limit',
  price_changed: 'New price',
};

/** Explains `refusal`, the RequestError of a join, and offers the waitlist where it is allowed. */
export default function JoinRefusalSheet({ event, refusal, onClose }) {
  const waitlist = useEventMutation(joinWaitlist, { onSuccess: onClose, onError: onClose });
  const canJoinWaitlist = refusal.code === 'full' && event.actions?.waitlist.allowed;
  return (
    <Sheet title={REFUSAL_TITLES[refusal.code]} onClose={onClose}>
      <Text>{refusal.message}</Text>
      {canJoinWaitlist ? (
        <>
          <Text color="muted">Join the waitlist and we&apos;ll tell you when a seat opens up. Waiting costs nothing.</Text>
          <Button requiresNetwork title="Join the waitlist" busy={waitlist.isPending} onPress={() => waitlist.mutate(event)} />
        </>
      ) : <Button variant="secondary" title="OK" onPress={onClose} />}
    </Sheet>
  );
}
