import useApiQuery from '../../hooks/useApiQuery';
import { countUnreadMessages, UNREAD_COUNT_KEY } from '../../services/conversationsService';

export default function useUnreadCount() {
  return useApiQuery(UNREAD_COUNT_KEY, countUnreadMessages).data ?? 0;
}
