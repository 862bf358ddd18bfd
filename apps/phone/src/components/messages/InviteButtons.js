import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useToast } from '../../context/ToastContext';
import { Button, Row } from '../../design-system';
import useOpenSubject from '../../navigation/useOpenSubject';
import { getCardKey } from '../../services/conversationsService';
import { declineInvite, joinEvent } from '../../services/eventsService';
import useEventMutation from '../events/useEventMutation';
import ConfirmSheet from '../layout/ConfirmSheet';

const RESULT_MESSAGES = { going: "You're going", requested: 'Request sent to the host' };

/** Accept and Decline for an event `card`. Accepting a paid event opens it, for checkout. */
export default function InviteButtons({ card }) {
  const queryClient = useQueryClient();
  const openSubject = useOpenSubject();
  const showToast = useToast();
  const [isDeclining, setIsDeclining] = useState(false);

  const mutationOptions = {
    onSuccess: ({ event }) => {
      queryClient.setQueryData(getCardKey(card), { ...card, event });
      showToast(RESULT_MESSAGES[event.myState] ?? 'Invitation declined');
    },
  };
  const accept = useEventMutation(joinEvent, mutationOptions);
  const decline = useEventMutation(declineInvite, mutationOptions);
  const acceptInvite = () => (
    card.event.priceMinor > 0 ? openSubject(card) : accept.mutate(card.event)
  );

  return (
    <Row>
      <Button small grow requiresNetwork variant="secondary" title="Decline" onPress={() => setIsDeclining(true)} />
      <Button small grow requiresNetwork title="Accept" busy={accept.isPending} onPress={acceptInvite} />
      <ConfirmSheet
        visible={isDeclining}
        title="Decline this invitation?"
        body={`You can't be invited to ${card.event.title} again.`}
        action={{
          title: 'Decline invitation', variant: 'danger', busy: decline.isPending, onPress: () => decline.mutate(card.event),
        }}
        onClose={() => setIsDeclining(false)}
      />
    </Row>
  );
}
