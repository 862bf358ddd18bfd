import EventsScreen from '../../screens/events/EventsScreen';

export default {
  tab: {
    name: 'Events', icon: 'golf', path: 'events', component: EventsScreen,
  },
  screens: [],
};
