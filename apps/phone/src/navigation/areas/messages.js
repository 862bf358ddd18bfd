import MessagesScreen from '../../screens/messages/MessagesScreen';

export default {
  tab: {
    name: 'Messages', icon: 'chatbubbles', path: 'messages', component: MessagesScreen,
  },
  screens: [],
};
