import { OFFERING_KINDS } from '@teeward/rules/academy/labels';
import { ChipGroup, spacing } from '../../design-system';
import usePagedQuery from '../../hooks/usePagedQuery';
import { ACADEMY_KEY, listOfferings } from '../../services/academyService';
import OfferingList from './OfferingList';

export default function NearbyOfferings({
  filters, isFiltered, onChangeKind, onOpenFilters,
}) {
  const query = usePagedQuery(
    [...ACADEMY_KEY, 'offerings', filters],
    'offerings',
    (api, cursor) => listOfferings(api, { ...filters, cursor }),
    { meta: { persist: isFiltered ? 'never' : 'always' } },
  );
  return (
    <OfferingList
      query={query}
      ListHeaderComponent={(
        <ChipGroup scroll label="Type" anyTitle="All" options={OFFERING_KINDS} value={filters.kind} onChange={onChangeKind} />
      )}
      ListHeaderComponentStyle={{ paddingBottom: spacing.sm }}
      empty={{
        icon: 'school-outline',
        title: isFiltered ? 'No lessons fit your filters' : 'No lessons nearby yet',
        body: isFiltered ? 'Try another type, a higher price or a longer distance.' : 'Try a longer distance.',
        action: { title: 'Change filters', onPress: onOpenFilters },
      }}
    />
  );
}
