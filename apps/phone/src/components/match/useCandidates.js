import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { SWIPE_ACTIONS } from '@teeward/rules/match/labels';
import { LOW_STACK } from '@teeward/rules/match/limits';
import { useAuth } from '../../context/AuthContext';
import { useToast } from '../../context/ToastContext';
import useApiQuery from '../../hooks/useApiQuery';
import useNotificationPrompt from '../../hooks/useNotificationPrompt';
import { CANDIDATES_KEY, createSwipe, listCandidates } from '../../services/matchService';
import useMatchQueue from './useMatchQueue';

const needsRefill = ({ state: { data } }) => data?.hasMore && data.candidates.length <= LOW_STACK;

const removeCachedCandidate = (queryClient, candidateId) => {
  queryClient.setQueriesData({ queryKey: CANDIDATES_KEY }, (data) => (
    data && { ...data, candidates: data.candidates.filter(({ id }) => id !== candidateId) }
  ));
  queryClient.invalidateQueries(
    { queryKey: CANDIDATES_KEY, predicate: needsRefill },
    { cancelRefetch: false },
  );
};

/**
 * The candidates for `filters`. `submitSwipe` hides a candidate before its request is sent; if the
 * request fails, the candidate is restored and a toast offers Retry.
 */
export default function useCandidates(filters) {
  const { api } = useAuth();
  const queryClient = useQueryClient();
  const promptForNotifications = useNotificationPrompt();
  const showToast = useToast();
  const { addMatch } = useMatchQueue();
  // Ids stay here after the request succeeds, because a refetch in flight can still return them.
  const [swipedIds, setSwipedIds] = useState([]);
  const query = useApiQuery([...CANDIDATES_KEY, filters], () => listCandidates(api, filters), {
    // Sharing compares by index, so it would copy every candidate after the one that is removed.
    structuralSharing: false,
  });

  const submitSwipe = async (candidate, action) => {
    setSwipedIds((ids) => [...ids, candidate.id]);
    try {
      const connection = await createSwipe(api, { toUserId: candidate.id, action });
      removeCachedCandidate(queryClient, candidate.id);
      if (connection) addMatch(connection);
      if (action === 'connect') promptForNotifications();
    } catch (error) {
      if (error.code === 'not_found') {
        removeCachedCandidate(queryClient, candidate.id);
        return;
      }
      setSwipedIds((ids) => ids.filter((id) => id !== candidate.id));
      showToast(`Your ${SWIPE_ACTIONS[action]} on ${candidate.displayName} wasn't saved. ${error.message}`, {
        isError: true, action: { title: 'Retry', onPress: () => submitSwipe(candidate, action) },
      });
    }
  };

  const candidates = query.data?.candidates.filter(({ id }) => !swipedIds.includes(id)) ?? [];
  return { query, candidates, submitSwipe };
}
