import { useQueryClient } from '@tanstack/react-query';
import useCachedState from '../../hooks/useCachedState';
import { CONVERSATION_LIST_KEY } from '../../services/conversationsService';
import { CONNECTIONS_KEY, GOLFERS_KEY } from '../../services/matchService';

/**
 * The new connections that the Matched sheet announces. One connection can arrive both in the
 * swipe response and over the socket, so dismissed entries are kept for deduplication.
 */
export default function useMatchQueue() {
  const queryClient = useQueryClient();
  const [matches, setMatches] = useCachedState('matches', [], { persist: 'never' });

  const addMatch = (connection) => {
    setMatches((previous) => (
      previous.some(({ id }) => id === connection.id) ? previous : [...previous, connection]
    ));
    [CONNECTIONS_KEY, GOLFERS_KEY, CONVERSATION_LIST_KEY]
      .forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
  };

  const dismissMatch = (id) => setMatches((previous) => (
    previous.map((match) => (match.id === id ? { ...match, isDismissed: true } : match))
  ));

  return { currentMatch: matches.find((match) => !match.isDismissed), addMatch, dismissMatch };
}
