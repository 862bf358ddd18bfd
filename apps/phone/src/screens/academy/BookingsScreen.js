import BookingDetail from '../../components/academy/BookingDetail';
import BookingList from '../../components/academy/BookingList';
import QueryBoundary from '../../components/layout/QueryBoundary';
import Screen from '../../components/layout/Screen';
import SafetyMenu from '../../components/safety/SafetyMenu';
import { useBookingQuery } from '../../components/academy/useAcademy';

function SingleBooking({ id }) {
  const query = useBookingQuery(id);
  const isInstructorVisible = query.data?.actions.includes('message');
  return (
    <Screen title="Booking" actions={isInstructorVisible && <SafetyMenu golfer={query.data.instructor} />}>
      <QueryBoundary query={query}>
        {(booking) => <BookingDetail booking={booking} query={query} />}
      </QueryBoundary>
    </Screen>
  );
}

/** Shows the booking with the optional `id` param, or otherwise the list. */
export default function BookingsScreen({ navigation, route }) {
  if (route.params?.id) return <SingleBooking id={route.params.id} />;
  return (
    <Screen title="My bookings">
      <BookingList onBrowse={() => navigation.popTo('Home', { screen: 'Academy', params: { view: 'discover' } })} />
    </Screen>
  );
}
