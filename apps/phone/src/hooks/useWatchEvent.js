import { useEffect } from 'react';
import { useSocket, useSocketEvent } from '../context/SocketContext';

// The server keeps one subscription per socket and event, so only the last watcher ends it.
const watcherCounts = new Map();

const addWatchers = (eventId, change) => {
  watcherCounts.set(eventId, (watcherCounts.get(eventId) ?? 0) + change);
  return watcherCounts.get(eventId);
};

/** Subscribes the socket to `event:updated` for `eventId` while the component is mounted. */
export default function useWatchEvent(eventId) {
  const socket = useSocket();
  useSocketEvent('connect', () => socket.emit('event:watch', { eventId }));
  useEffect(() => {
    if (addWatchers(eventId, 1) === 1 && socket.connected) socket.emit('event:watch', { eventId });
    return () => {
      if (addWatchers(eventId, -1) === 0 && socket.connected) socket.emit('event:unwatch', { eventId });
    };
  }, [eventId, socket]);
}
