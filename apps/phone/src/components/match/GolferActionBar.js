import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import useApiMutation from '../../hooks/useApiMutation';
import useNotificationPrompt from '../../hooks/useNotificationPrompt';
import { CANDIDATES_KEY, createSwipe, GOLFERS_KEY } from '../../services/matchService';
import { getFirstName } from '../../utils/golfers';
import InviteToEventSheet from '../hosting/InviteToEventSheet';
import ActionBar from '../layout/ActionBar';
import useMatchQueue from './useMatchQueue';

/** The actions for the viewer's `relation` to `golfer`. */
export default function GolferActionBar({ golfer }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const promptForNotifications = useNotificationPrompt();
  const { addMatch } = useMatchQueue();
  const [isInviting, setIsInviting] = useState(false);
  const swipe = useApiMutation(createSwipe, {
    invalidates: [GOLFERS_KEY, CANDIDATES_KEY],
    onSuccess: (connection) => {
      promptForNotifications();
      if (connection) addMatch(connection);
      else queryClient.setQueryData([...GOLFERS_KEY, golfer.id], { ...golfer, relation: 'request_sent' });
    },
  });

  const firstName = getFirstName(golfer.displayName);
  const connectButton = {
    title: 'Connect',
    icon: 'golf',
    requiresNetwork: true,
    busy: swipe.isPending,
    onPress: () => swipe.mutate({ toUserId: golfer.id, action: 'connect', fromProfile: true }),
  };
  const messageButton = golfer.conversationId && {
    title: 'Message', onPress: () => navigation.navigate('Chat', { id: golfer.conversationId }),
  };
  const inviteButton = { title: 'Invite to event', requiresNetwork: true, onPress: () => setIsInviting(true) };

  const propsByRelation = {
    self: { note: 'This is how other golfers see you.' },
    none: { action: connectButton, secondary: messageButton },
    request_sent: { title: 'Request sent', note: `Waiting for ${firstName} to connect back`, action: messageButton },
    request_received: {
      note: `${firstName} wants to connect`, action: { ...connectButton, title: 'Connect back' }, secondary: messageButton,
    },
    connected: { action: messageButton, secondary: inviteButton },
  };

  return (
    <>
      <ActionBar {...propsByRelation[golfer.relation]} />
      <InviteToEventSheet
        golfer={golfer}
        visible={isInviting}
        onClose={() => setIsInviting(false)}
      />
    </>
  );
}
