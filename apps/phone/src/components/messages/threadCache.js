import {
  CONVERSATION_LIST_KEY, getThreadKey, UNREAD_MESSAGES_KEY,
} from '../../services/conversationsService';

/** Unlike invalidation alone, this also replaces a query's first request if it is in flight. */
export async function restartQueries(queryClient, queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export function refreshConversationList(queryClient) {
  restartQueries(queryClient, CONVERSATION_LIST_KEY);
  restartQueries(queryClient, UNREAD_MESSAGES_KEY);
}

/** Returns false, without inserting, if `message` would leave a gap in the cached `seq` values. */
function insertMessage(queryClient, message) {
  const queryKey = getThreadKey(message.conversationId);
  const thread = queryClient.getQueryData(queryKey);
  if (!thread) return false;

  const [newestPage, ...olderPages] = thread.pages;
  const nextSeq = (newestPage.messages[0]?.seq ?? 0) + 1;
  if (message.seq === nextSeq) {
    const page = { ...newestPage, messages: [message, ...newestPage.messages] };
    queryClient.setQueryData(queryKey, { ...thread, pages: [page, ...olderPages] });
  }
  return message.seq <= nextSeq;
}

/** Adds `message` to its thread, if that is cached. A gap in `seq` refetches the thread instead. */
export async function cacheMessage(queryClient, message) {
  const queryKey = getThreadKey(message.conversationId);
  const query = queryClient.getQueryCache().find({ queryKey });
  if (!query) return;

  if (query.state.fetchStatus === 'fetching') {
    // The response in flight may predate `message` and overwrite it, so it is inserted again after.
    insertMessage(queryClient, message);
    await query.promise.catch(() => {});
  }
  if (!insertMessage(queryClient, message)) await queryClient.invalidateQueries({ queryKey });
}
