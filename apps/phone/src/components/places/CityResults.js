import { keepPreviousData } from '@tanstack/react-query';
import { PLACE_QUERY_LENGTH } from '@teeward/rules/places/limits';
import { useDebounce } from 'use-debounce';
import { EmptyState, ListRow, Text } from '../../design-system';
import useApiQuery from '../../hooks/useApiQuery';
import { PLACES_KEY, searchPlaces } from '../../services/placesService';
import { getRegionName } from '../../utils/places';
import QueryFallback from '../layout/QueryFallback';

const DEBOUNCE_MS = 150;

export default function CityResults({ searchText, onSelect }) {
  const [q] = useDebounce(searchText, DEBOUNCE_MS);
  const isSearchable = q.length >= PLACE_QUERY_LENGTH.min;
  const query = useApiQuery([...PLACES_KEY, q], (api) => searchPlaces(api, q), {
    enabled: isSearchable,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    meta: { persist: 'never' },
  });

  if (!isSearchable) return <Text color="muted">Keep typing to see towns.</Text>;
  if (query.isPaused) {
    return <EmptyState icon="cloud-offline-outline" tone="warning" title="You're offline" body="Towns will show as soon as you have a connection." />;
  }
  if (!query.data) return <QueryFallback query={query} skeleton={{ height: 44 }} />;
  if (query.data.length === 0) {
    return <EmptyState icon="search" tone="neutral" title="No town by that name" body="Check the spelling, or try the nearest larger town." />;
  }
  return query.data.map((place) => (
    <ListRow
      key={`${place.label} ${place.lat} ${place.lng}`}
      icon="location-outline"
      label={place.label}
      title={place.name}
      subtitle={getRegionName(place.label)}
      chevron={false}
      onPress={() => onSelect(place)}
    />
  ));
}
