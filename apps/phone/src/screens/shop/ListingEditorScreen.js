import { useState } from 'react';
import Body from '../../components/layout/Body';
import QueryBoundary from '../../components/layout/QueryBoundary';
import Screen from '../../components/layout/Screen';
import ListingForm from '../../components/shop/ListingForm';
import { Skeleton } from '../../design-system';
import { useListingQuery } from '../../components/shop/useListings';
import useMe from '../../hooks/useMe';

const toDuplicate = ({
  id, status, quantity, ...content
}) => content;

function PrefilledForm({ id, isDuplicate }) {
  const query = useListingQuery(id);
  // The form reads its values once, so it mounts only after a stale cached listing is refetched.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && !query.isFetching) setIsReady(true);
  if (!isReady) return <Body><Skeleton /></Body>;

  return (
    <QueryBoundary query={query}>
      {(listing) => <ListingForm listing={isDuplicate ? toDuplicate(listing) : listing} />}
    </QueryBoundary>
  );
}

/** Edits the listing `params.id`, copies the listing `params.sourceId`, or starts a new one. */
export default function ListingEditorScreen({ route }) {
  const { id, sourceId } = route.params ?? {};
  const { homeCountry } = useMe();
  return (
    <Screen isModal title={id ? 'Edit listing' : 'New listing'}>
      {id || sourceId
        ? <PrefilledForm id={id ?? sourceId} isDuplicate={!id} />
        : <ListingForm listing={{ shipsTo: homeCountry ? [homeCountry] : [] }} />}
    </Screen>
  );
}
