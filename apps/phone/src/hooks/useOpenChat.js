import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { getConversationKey, openConversation } from '../services/conversationsService';
import useApiMutation from './useApiMutation';

/**
 * `openChat(userId, card)` navigates to the conversation with that user, creating it if necessary.
 * The optional `card` (`{ type: 'event' | 'listing', id }`) is attached to the next message.
 */
export default function useOpenChat() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useApiMutation((api, { userId }) => openConversation(api, userId), {
    onSuccess: (conversation, { card }) => {
      queryClient.setQueryData(getConversationKey(conversation.id), conversation);
      navigation.navigate('Chat', { id: conversation.id, card });
    },
  });
  return { openChat: (userId, card) => mutate({ userId, card }), isPending };
}
