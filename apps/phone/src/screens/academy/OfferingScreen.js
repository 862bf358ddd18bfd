import BookableOffering from '../../components/academy/BookableOffering';
import OwnOffering from '../../components/academy/OwnOffering';
import QueryBoundary from '../../components/layout/QueryBoundary';
import Screen from '../../components/layout/Screen';
import SafetyMenu from '../../components/safety/SafetyMenu';
import { useOfferingQuery } from '../../components/academy/useAcademy';

export default function OfferingScreen({ route }) {
  const query = useOfferingQuery(route.params.id);
  return (
    <Screen actions={query.isSuccess && <SafetyMenu golfer={query.data.instructor} />}>
      <QueryBoundary query={query}>
        {(offering) => (offering.actions.includes('edit')
          ? <OwnOffering offering={offering} query={query} />
          : <BookableOffering offering={offering} query={query} />)}
      </QueryBoundary>
    </Screen>
  );
}
