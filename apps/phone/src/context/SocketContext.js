import { useQueryClient } from '@tanstack/react-query';
import {
  createContext, useContext, useEffect, useState,
} from 'react';
import useStableCallback from '../hooks/useStableCallback';
import useOnline from '../hooks/useOnline';
import connectWithRetry from '../services/connectWithRetry';
import { useAuth } from './AuthContext';
import { useServer } from './ServerContext';

const SocketContext = createContext(null);

export const useSocket = () => useContext(SocketContext);

export const useSocketEvent = (event, handler) => {
  const socket = useSocket();
  const listener = useStableCallback(handler);
  useEffect(() => {
    socket.on(event, listener);
    return () => { socket.off(event, listener); };
  }, [event, listener, socket]);
};

export function SocketProvider({ children }) {
  const server = useServer();
  const { session } = useAuth();
  const queryClient = useQueryClient();
  const online = useOnline();

  const [{ socket, refreshToken }] = useState(() => {
    let handshakeToken;
    return {
      refreshToken: () => session.refreshTokens(handshakeToken),
      socket: server.createSocket(() => {
        handshakeToken = session.getCredentials()?.accessToken;
        return handshakeToken;
      }),
    };
  });

  useEffect(() => {
    // Events emitted while the socket is not connected are lost. A reconnection refetches every
    // active query, and the first connection those requested during its handshake.
    const mountedAt = Date.now();
    let wasDisconnected = false;
    const markDisconnected = () => { wasDisconnected = true; };
    const refetchQueries = () => queryClient.invalidateQueries({
      predicate: ({ state }) => wasDisconnected || state.dataUpdatedAt > mountedAt || state.fetchStatus === 'fetching',
    });
    socket.on('disconnect', markDisconnected).on('connect_error', markDisconnected).on('connect', refetchQueries);
    return () => { socket.off('disconnect', markDisconnected).off('connect_error', markDisconnected).off('connect', refetchQueries); };
  }, [queryClient, socket]);

  useEffect(() => (
    online ? connectWithRetry(socket, refreshToken) : undefined
  ), [online, refreshToken, socket]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}
