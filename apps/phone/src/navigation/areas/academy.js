import AcademyListener from '../../components/academy/AcademyListener';
import AcademyScreen from '../../screens/academy/AcademyScreen';
import ApplyScreen from '../../screens/academy/ApplyScreen';
import BookingCheckoutScreen from '../../screens/academy/BookingCheckoutScreen';
import BookingsScreen from '../../screens/academy/BookingsScreen';
import OfferingEditorScreen from '../../screens/academy/OfferingEditorScreen';
import OfferingScreen from '../../screens/academy/OfferingScreen';
import SessionBookingsScreen from '../../screens/academy/SessionBookingsScreen';
import SessionEditorScreen from '../../screens/academy/SessionEditorScreen';
import StudioScreen from '../../screens/academy/StudioScreen';

export default {
  tab: {
    name: 'Academy', icon: 'school', path: 'academy', component: AcademyScreen,
  },
  screens: [
    { name: 'Offering', component: OfferingScreen, path: 'offerings/:id' },
    { name: 'BookingCheckout', component: BookingCheckoutScreen },
    { name: 'Bookings', component: BookingsScreen, path: 'bookings/:id?' },
    { name: 'Studio', component: StudioScreen, path: 'studio' },
    { name: 'OfferingEditor', component: OfferingEditorScreen, isEditor: true },
    { name: 'SessionEditor', component: SessionEditorScreen, isEditor: true },
    { name: 'SessionBookings', component: SessionBookingsScreen },
    { name: 'Apply', component: ApplyScreen, path: 'apply/:role' },
  ],
  Listener: AcademyListener,
};
