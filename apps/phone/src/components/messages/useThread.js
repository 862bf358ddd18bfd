import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import useMe from '../../hooks/useMe';
import usePagedQuery, { trimPages } from '../../hooks/usePagedQuery';
import { getThreadKey, listMessages } from '../../services/conversationsService';
import useMarkRead from './useMarkRead';
import useOutbox from './useOutbox';

/** Returns `messages`, newest first: outbox entries, which have no `seq`, then stored messages. */
export default function useThread(conversationId) {
  const queryClient = useQueryClient();
  const myId = useMe().id;
  const { entries } = useOutbox();
  const query = usePagedQuery(getThreadKey(conversationId), 'messages', (api, cursor) => (
    listMessages(api, conversationId, cursor)
  ), { staleTime: 0 });
  useEffect(() => () => {
    trimPages(queryClient, getThreadKey(conversationId));
  }, [conversationId, queryClient]);
  useMarkRead(conversationId, query.data?.find(({ senderId }) => senderId !== myId)?.seq);

  const messages = useMemo(() => {
    const storedMessages = query.data ?? [];
    // An entry whose acknowledgement is late or lost can already be in the thread.
    const unsentMessages = entries.filter((entry) => (
      entry.conversationId === conversationId && !storedMessages.some(({ id }) => id === entry.id)
    ));
    return [...unsentMessages.reverse(), ...storedMessages];
  }, [conversationId, entries, query.data]);

  return { query, messages };
}
