import EventsListener from '../../components/events/EventsListener';
import { useUnansweredCount } from '../../components/events/useUpcomingEvents';
import EventCheckoutScreen from '../../screens/events/EventCheckoutScreen';
import EventScreen from '../../screens/events/EventScreen';
import EventsScreen from '../../screens/events/EventsScreen';

export default {
  tab: {
    name: 'Events', icon: 'golf', path: 'events', component: EventsScreen, useBadge: useUnansweredCount,
  },
  screens: [
    { name: 'Event', path: 'events/:id', component: EventScreen },
    { name: 'EventCheckout', component: EventCheckoutScreen },
  ],
  Listener: EventsListener,
};
