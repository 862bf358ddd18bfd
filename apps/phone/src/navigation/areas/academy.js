import AcademyListener from '../../components/academy/AcademyListener';

export default {
  tab: {
    name: 'Academy', icon: 'school', path: 'academy', load: () => require('../../screens/academy/AcademyScreen'),
  },
  screens: [
    { name: 'Offering', path: 'offerings/:id', load: () => require('../../screens/academy/OfferingScreen') },
    { name: 'BookingCheckout', load: () => require('../../screens/academy/BookingCheckoutScreen') },
    { name: 'Bookings', path: 'bookings/:id?', load: () => require('../../screens/academy/BookingsScreen') },
    { name: 'Studio', path: 'studio', load: () => require('../../screens/academy/StudioScreen') },
    { name: 'OfferingEditor', isEditor: true, load: () => require('../../screens/academy/OfferingEditorScreen') },
    { name: 'SessionEditor', isEditor: true, load: () => require('../../screens/academy/SessionEditorScreen') },
    { name: 'SessionBookings', load: () => require('../../screens/academy/SessionBookingsScreen') },
    { name: 'Apply', path: 'apply/:role', load: () => require('../../screens/academy/ApplyScreen') },
  ],
  Listener: AcademyListener,
};
