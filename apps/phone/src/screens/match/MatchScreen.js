import { useState } from 'react';
import Body from '../../components/layout/Body';
import QueryFallback from '../../components/layout/QueryFallback';
import RefetchErrorBanner from '../../components/layout/RefetchErrorBanner';
import Screen from '../../components/layout/Screen';
import TabHeader from '../../components/layout/TabHeader';
import CandidateStack from '../../components/match/CandidateStack';
import MatchFilterSheet, { getSearchRadius, NO_FILTERS } from '../../components/match/MatchFilterSheet';
import useCandidates from '../../components/match/useCandidates';
import { EmptyState, IconButton } from '../../design-system';
import useCachedState from '../../hooks/useCachedState';
import useMe from '../../hooks/useMe';
import { getCityName } from '../../utils/places';
import { joinWithDots } from '../../utils/text';

function EmptyStack({ query, onOpenFilters }) {
  if (!query.data || query.data.hasMore || query.isError) {
    return <Body><QueryFallback query={query} skeleton={{ rows: 1, height: 480 }} /></Body>;
  }
  return (
    <Body centered query={query}>
      <EmptyState
        icon="people-outline"
        title="That's everyone for now"
        body="No golfers fit your filters nearby. Widen your radius or handicap range."
        action={{ title: 'Change filters', onPress: onOpenFilters }}
      />
    </Body>
  );
}

export default function MatchScreen({ navigation }) {
  const me = useMe();
  const [filters, setFilters] = useCachedState('matchFilters', NO_FILTERS, { persist: 'always' });
  const [isFiltering, setIsFiltering] = useState(false);
  const { query, candidates, submitSwipe } = useCandidates(filters);
  const filterCount = Object.values(filters).filter((value) => value !== null).length;
  const openFilters = () => setIsFiltering(true);

  const header = (
    <TabHeader
      title="Match"
      scope={{
        label: 'Search area',
        title: joinWithDots(getCityName(me.homeLabel), `${getSearchRadius(filters, me)} km`),
        onPress: openFilters,
      }}
      actions={(
        <>
          <IconButton icon="options-outline" label="Filters" count={filterCount} onPress={openFilters} />
          <IconButton icon="people-outline" label="Connections" onPress={() => navigation.navigate('Connections')} />
        </>
      )}
    />
  );

  return (
    <Screen header={header}>
      {candidates.length === 0 ? <EmptyStack query={query} onOpenFilters={openFilters} /> : (
        <>
          <RefetchErrorBanner query={query} />
          <CandidateStack
            key={JSON.stringify(filters)}
            query={query}
            candidates={candidates}
            onSwipe={submitSwipe}
          />
        </>
      )}
      {isFiltering && (
        <MatchFilterSheet
          filters={filters}
          onApply={setFilters}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}
