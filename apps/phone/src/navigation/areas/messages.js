import MessagesListener from '../../components/messages/MessagesListener';
import useUnreadCount from '../../components/messages/useUnreadCount';

export default {
  tab: {
    name: 'Messages', icon: 'chatbubbles', path: 'messages', useBadge: useUnreadCount, load: () => require('../../screens/messages/MessagesScreen'),
  },
  screens: [{ name: 'Chat', path: 'conversations/:id', load: () => require('../../screens/messages/ChatScreen') }],
  Listener: MessagesListener,
};
