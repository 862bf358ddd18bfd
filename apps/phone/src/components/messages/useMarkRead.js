import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useAuth } from '../../context/AuthContext';
import useOnline from '../../hooks/useOnline';
import { markConversationRead } from '../../services/conversationsService';
import { refreshConversationList } from './threadCache';

const isAppActive = () => focusManager.isFocused();

/** Marks messages up to `seq` as read while the screen is focused and the app is active. */
export default function useMarkRead(conversationId, seq) {
  const { api } = useAuth();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isActive = useSyncExternalStore(focusManager.subscribe, isAppActive);
  const online = useOnline();

  useEffect(() => {
    if (!seq || !isFocused || !isActive || !online) return;
    // After a failure the messages stay unread until the effect next runs.
    markConversationRead(api, conversationId, seq)
      .then(() => refreshConversationList(queryClient), () => {});
  }, [api, conversationId, isActive, isFocused, online, queryClient, seq]);
}
