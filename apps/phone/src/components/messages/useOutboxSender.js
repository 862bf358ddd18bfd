import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAuth } from '../../context/AuthContext';
import { useSocket, useSocketEvent } from '../../context/SocketContext';
import { sendMessage } from '../../services/conversationsService';
import { uploadPhoto } from '../../services/photosService';
import { cacheMessage } from './threadCache';
import useOutbox from './useOutbox';

/** Sends the queued outbox entries one at a time, in order. Mount it once per account. */
export default function useOutboxSender() {
  const { api } = useAuth();
  const socket = useSocket();
  const queryClient = useQueryClient();
  const {
    entries, updateEntries, retryEntries, removeEntry,
  } = useOutbox();

  const uploadEntryPhoto = async ({ id, photo }) => {
    const imageUrl = await uploadPhoto(api, photo);
    updateEntries((entry) => entry.id === id, { imageUrl });
    return imageUrl;
  };

  const { mutate: sendEntry, isPending } = useMutation({
    mutationFn: async (entry) => sendMessage(socket, {
      id: entry.id,
      conversationId: entry.conversationId,
      text: entry.text,
      card: entry.card,
      imageUrl: entry.imageUrl ?? (entry.photo && await uploadEntryPhoto(entry)),
    }),
    onSuccess: (message) => {
      cacheMessage(queryClient, message);
      removeEntry(message.id);
    },
    // A timeout also fails the entries queued behind, so that none is stored ahead of this one.
    onError: ({ message, retryable }, { id }) => updateEntries(
      (entry) => entry.id === id || (retryable && !entry.error),
      { error: { message, retryable } },
    ),
  });

  const nextEntry = entries.find((entry) => !entry.error);
  useEffect(() => {
    if (nextEntry && !isPending) sendEntry(nextEntry);
  }, [isPending, nextEntry, sendEntry]);

  useSocketEvent('connect', () => retryEntries());
}
