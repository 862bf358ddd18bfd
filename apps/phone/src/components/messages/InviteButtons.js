import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useToast } from '../../context/ToastContext';
import { Button, Row } from '../../design-system';
import useOpenSubject from '../../navigation/useOpenSubject';
import { getCardKey } from '../../services/conversationsService';
import { joinEvent } from '../../services/eventsService';
import DeclineInviteSheet from '../events/DeclineInviteSheet';
import useEventMutation from '../events/useEventMutation';

const RESULT_MESSAGES = { going: "You're going", requested: 'Request sent to the host' };

/** Accept and Decline for an event `card`. Accepting a paid event opens it, for checkout. */
export default function InviteButtons({ card }) {
  const queryClient = useQueryClient();
  const openSubject = useOpenSubject();
  const showToast = useToast();
  const [isDeclining, setIsDeclining] = useState(false);

  const updateCard = (event) => queryClient.setQueryData(getCardKey(card), { ...card, event });
  const accept = useEventMutation(joinEvent, {
    onSuccess: ({ event }) => {
      updateCard(event);
      // The host can set a price after the card has loaded, in which case the seat is only held.
      if (event.myState in RESULT_MESSAGES) showToast(RESULT_MESSAGES[event.myState]);
      else openSubject(card);
    },
  });
  const acceptInvite = () => (
    card.event.priceMinor > 0 ? openSubject(card) : accept.mutate(card.event)
  );

  return (
    <Row>
      <Button small grow requiresNetwork variant="secondary" title="Decline" onPress={() => setIsDeclining(true)} />
      <Button small grow requiresNetwork title="Accept" busy={accept.isPending} onPress={acceptInvite} />
      {isDeclining && (
        <DeclineInviteSheet
          event={card.event}
          onDeclined={updateCard}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </Row>
  );
}
