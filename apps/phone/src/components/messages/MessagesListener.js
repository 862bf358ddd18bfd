import { useQueryClient } from '@tanstack/react-query';
import { useSocketEvent } from '../../context/SocketContext';
import { CONVERSATIONS_KEY, getCardKey } from '../../services/conversationsService';
import { cacheMessage, refreshConversationList, restartQueries } from './threadCache';
import useOutboxSender from './useOutboxSender';
import useOutboxStorage from './useOutboxStorage';

/** Sends the outbox and applies socket events to the cached conversations, on every screen. */
export default function MessagesListener() {
  const queryClient = useQueryClient();
  useOutboxStorage();
  useOutboxSender();

  // The first connection counts too: a message can arrive between a request and the handshake.
  useSocketEvent('connect', () => restartQueries(queryClient, CONVERSATIONS_KEY));
  useSocketEvent('message:new', ({ message }) => {
    cacheMessage(queryClient, message);
    refreshConversationList(queryClient);
    if (message.card) queryClient.invalidateQueries({ queryKey: getCardKey(message.card) });
  });
  return null;
}
