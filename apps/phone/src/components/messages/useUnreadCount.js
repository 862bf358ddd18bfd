import useApiQuery from '../../hooks/useApiQuery';
import { countUnreadMessages, UNREAD_MESSAGES_KEY } from '../../services/conversationsService';

export default function useUnreadCount() {
  return useApiQuery(UNREAD_MESSAGES_KEY, countUnreadMessages).data ?? 0;
}
