import EventsListener from '../../components/events/EventsListener';
import { useUnansweredCount } from '../../components/events/useUpcomingEvents';

export default {
  tab: {
    name: 'Events', icon: 'golf', path: 'events', useBadge: useUnansweredCount, load: () => require('../../screens/events/EventsScreen'),
  },
  screens: [
    { name: 'Event', path: 'events/:id', load: () => require('../../screens/events/EventScreen') },
    { name: 'EventCheckout', load: () => require('../../screens/events/EventCheckoutScreen') },
  ],
  Listener: EventsListener,
};
