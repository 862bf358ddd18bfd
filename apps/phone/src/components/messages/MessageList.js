import dayjs from 'dayjs';
import {
  useCallback, useEffect, useRef, useState,
} from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState, Skeleton, spacing } from '../../design-system';
import useMe from '../../hooks/useMe';
import Body from '../layout/Body';
import QueryFallback from '../layout/QueryFallback';
import RefetchErrorBanner from '../layout/RefetchErrorBanner';
import MessageMenu from './MessageMenu';
import MessageRow from './MessageRow';

// A new message scrolls into view only if the list is already near the newest message.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

const getMessageId = (message) => message.id;

const isInSame = (unit, message, other) => (
  Boolean(other) && dayjs(message.createdAt).isSame(other.createdAt, unit)
);

/** `messages` are newest first. The list is inverted, so its end is the oldest message. */
export default function MessageList({ query, messages }) {
  const myId = useMe().id;
  const listRef = useRef(null);
  const [selectedMessage, setSelectedMessage] = useState(null);

  const justSentId = messages[0]?.senderId === myId ? messages[0].id : null;
  useEffect(() => {
    if (justSentId) listRef.current.scrollToOffset({ offset: 0 });
  }, [justSentId]);

  const renderMessage = useCallback(({ item, index }) => {
    const newerMessage = messages[index - 1];
    return (
      <MessageRow
        message={item}
        isMine={item.senderId === myId}
        showsDay={!isInSame('day', item, messages[index + 1])}
        showsTime={newerMessage?.senderId !== item.senderId || !isInSame('minute', item, newerMessage)}
        onOpenMenu={setSelectedMessage}
      />
    );
  }, [messages, myId]);

  if (messages.length === 0) {
    return (
      <Body centered={Boolean(query.data)}>
        {query.data
          ? <EmptyState icon="chatbubbles-outline" title="No messages yet" body="Say hello to start the chat." />
          : <QueryFallback query={query} skeleton={{ height: 48 }} />}
      </Body>
    );
  }

  // Fetching a page would cancel a catch-up in flight. Removing the footer fires this again.
  const loadOlderMessages = () => {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  };

  return (
    <>
      <RefetchErrorBanner query={query} />
      <FlatList
        ref={listRef}
        inverted
        role="log"
        aria-label="Messages"
        data={messages}
        keyExtractor={getMessageId}
        renderItem={renderMessage}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onEndReached={loadOlderMessages}
        onEndReachedThreshold={0.5}
        ListFooterComponent={query.hasNextPage && query.isFetching
          ? <Skeleton rows={1} height={48} />
          : null}
        contentContainerStyle={styles.content}
      />
      {selectedMessage && (
        <MessageMenu
          message={selectedMessage}
          isMine={selectedMessage.senderId === myId}
          onClose={() => setSelectedMessage(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
