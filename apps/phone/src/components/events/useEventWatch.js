import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSocket } from '../../context/SocketContext';

/** Subscribes to `event:updated` for `eventId` while the screen is focused. */
export default function useEventWatch(eventId) {
  const socket = useSocket();
  useFocusEffect(useCallback(() => {
    const watchEvent = () => socket.emit('event:watch', { eventId });
    if (socket.connected) watchEvent();
    // A subscription does not survive a reconnection.
    socket.on('connect', watchEvent);
    return () => {
      socket.off('connect', watchEvent);
      if (socket.connected) socket.emit('event:unwatch', { eventId });
    };
  }, [eventId, socket]));
}
