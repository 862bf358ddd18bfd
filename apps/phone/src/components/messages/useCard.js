import { useIsFocused } from '@react-navigation/native';
import useApiQuery from '../../hooks/useApiQuery';
import { getCard, getCardKey } from '../../services/conversationsService';

/**
 * Returns the current state of `card`, refetched whenever the screen regains focus. `available` is
 * undefined until a bare `{ type, id }` has loaded.
 */
export default function useCard(card) {
  const query = useApiQuery(getCardKey(card), (api) => getCard(api, card), {
    enabled: useIsFocused(), staleTime: 0, meta: { persist: 'never' },
  });
  return query.data ?? card;
}
