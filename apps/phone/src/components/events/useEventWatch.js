import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useSocket } from '../../context/SocketContext';
import { getEventKey } from '../../services/eventsService';

// The server keeps one subscription per socket and event, so only the last watcher ends it.
const watcherCounts = new Map();

const changeWatcherCount = (eventId, delta) => {
  watcherCounts.set(eventId, (watcherCounts.get(eventId) ?? 0) + delta);
  return watcherCounts.get(eventId);
};

/** Subscribes to `event:updated` for `eventId` while the screen is focused. */
export default function useEventWatch(eventId) {
  const queryClient = useQueryClient();
  const socket = useSocket();
  useFocusEffect(useCallback(() => {
    // Updates emitted before the subscription is acknowledged are not delivered.
    const refetchEvent = () => (
      queryClient.invalidateQueries({ queryKey: getEventKey(eventId) }, { cancelRefetch: false })
    );
    const watchEvent = () => socket.emit('event:watch', { eventId }, refetchEvent);
    changeWatcherCount(eventId, 1);
    if (socket.connected) watchEvent();
    // A subscription does not survive a reconnection.
    socket.on('connect', watchEvent);
    return () => {
      socket.off('connect', watchEvent);
      if (changeWatcherCount(eventId, -1) === 0 && socket.connected) socket.emit('event:unwatch', { eventId });
    };
  }, [eventId, queryClient, socket]));
}
