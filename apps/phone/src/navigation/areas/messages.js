import MessagesListener from '../../components/messages/MessagesListener';
import useUnreadCount from '../../components/messages/useUnreadCount';
import ChatScreen from '../../screens/messages/ChatScreen';
import MessagesScreen from '../../screens/messages/MessagesScreen';

export default {
  tab: {
    name: 'Messages', icon: 'chatbubbles', path: 'messages', component: MessagesScreen, useBadge: useUnreadCount,
  },
  screens: [{ name: 'Chat', path: 'conversations/:id', component: ChatScreen }],
  Listener: MessagesListener,
};
