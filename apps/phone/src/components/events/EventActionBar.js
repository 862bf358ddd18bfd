import { useNavigation } from '@react-navigation/native';
import { formatPrice } from '@teeward/rules/money/format';
import { useState } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { joinEvent } from '../../services/eventsService';
import { joinWithDots } from '../../utils/text';
import ActionBar from '../layout/ActionBar';
import getActionBarState from './getActionBarState';
import JoinRefusalSheet, { REFUSAL_TITLES } from './JoinRefusalSheet';
import { LEAVE_TEXT } from './LeaveSheet';
import useEventMutation from './useEventMutation';

export default function EventActionBar({
  event, onInvite, onLeave, onDecline,
}) {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const [refusal, setRefusal] = useState(null);

  const openCheckout = () => navigation.navigate('EventCheckout', { id: event.id });
  const join = useEventMutation(joinEvent, {
    onSuccess: ({ payment }) => (payment ? openCheckout() : haptics.playSuccess()),
    onError: (error) => {
      if (!(error.code in REFUSAL_TITLES)) return false;
      setRefusal(error);
      return true;
    },
  });

  const joinProps = {
    requiresNetwork: true, busy: join.isPending, onPress: () => join.mutate(event),
  };
  const buttons = {
    join: { title: 'Join', ...joinProps },
    request: { title: 'Request to join', ...joinProps },
    pay: { title: `Join for ${formatPrice(event.priceMinor, event.currency)}`, ...joinProps },
    decline: { title: 'Decline', requiresNetwork: true, onPress: onDecline },
    viewPayment: { title: 'View payment', onPress: openCheckout },
    invite: { title: 'Invite friends', requiresNetwork: true, onPress: onInvite },
    leave: {
      title: LEAVE_TEXT[event.myState]?.action, variant: 'secondary', requiresNetwork: true, onPress: onLeave,
    },
    manage: { title: 'Manage', onPress: () => navigation.navigate('ManageEvent', { id: event.id }) },
    discover: { title: 'Find another', variant: 'secondary', onPress: () => navigation.popTo('Home', { screen: 'Events' }) },
  };

  const {
    title, note, action, secondary,
  } = getActionBarState(event);
  // Two buttons leave no width for a title, so it moves into the note above them.
  const textProps = secondary ? { note: joinWithDots(title, note) } : { title, note };
  return (
    <>
      <ActionBar {...textProps} action={buttons[action]} secondary={buttons[secondary]} />
      {refusal && (
        <JoinRefusalSheet event={event} refusal={refusal} onClose={() => setRefusal(null)} />
      )}
    </>
  );
}
