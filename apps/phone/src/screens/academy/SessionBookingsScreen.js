import SessionRoster from '../../components/academy/SessionRoster';
import QueryBoundary from '../../components/layout/QueryBoundary';
import Screen from '../../components/layout/Screen';
import { EmptyState } from '../../design-system';
import { useOfferingQuery } from '../../components/academy/useAcademy';

export default function SessionBookingsScreen({ route }) {
  const query = useOfferingQuery(route.params.offeringId);
  const renderRoster = (offering) => {
    const session = offering.sessions?.find(({ id }) => id === route.params.id);
    return session
      ? <SessionRoster offering={offering} session={session} />
      : <EmptyState icon="calendar-outline" tone="neutral" title="This time has ended or was cancelled" />;
  };
  return (
    <Screen title="Bookings">
      <QueryBoundary query={query}>{renderRoster}</QueryBoundary>
    </Screen>
  );
}
