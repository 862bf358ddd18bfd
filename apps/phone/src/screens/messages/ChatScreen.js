import { useQueryClient } from '@tanstack/react-query';
import { CLOSED_CHAT_MESSAGE } from '@teeward/rules/chat/labels';
import ActionBar from '../../components/layout/ActionBar';
import Body from '../../components/layout/Body';
import QueryFallback from '../../components/layout/QueryFallback';
import Screen from '../../components/layout/Screen';
import ChatHeader from '../../components/messages/ChatHeader';
import Composer from '../../components/messages/Composer';
import MessageList from '../../components/messages/MessageList';
import useThread from '../../components/messages/useThread';
import useApiQuery from '../../hooks/useApiQuery';
import { findCachedRow } from '../../hooks/usePagedQuery';
import {
  CONVERSATION_LIST_KEY, getConversation, getConversationKey,
} from '../../services/conversationsService';

export default function ChatScreen({ navigation, route: { params: { id, card } } }) {
  const queryClient = useQueryClient();
  const query = useApiQuery(getConversationKey(id), (api) => getConversation(api, id), {
    initialData: () => findCachedRow(queryClient, CONVERSATION_LIST_KEY, 'conversations', id),
    staleTime: 0,
  });
  const thread = useThread(id);
  const conversation = query.error?.code === 'not_found' ? undefined : query.data;

  if (!conversation) {
    return (
      <Screen title="Chat">
        <Body><QueryFallback query={query} skeleton={{ height: 48 }} /></Body>
      </Screen>
    );
  }
  // Navigating from one chat to another reuses this screen; the key resets the draft and scroll.
  return (
    <Screen key={id} header={<ChatHeader golfer={conversation.user} />}>
      <MessageList query={thread.query} messages={thread.messages} />
      {conversation.closed ? <ActionBar note={CLOSED_CHAT_MESSAGE} /> : (
        <Composer
          conversationId={id}
          card={card}
          onRemoveCard={() => navigation.setParams({ card: undefined })}
        />
      )}
    </Screen>
  );
}
