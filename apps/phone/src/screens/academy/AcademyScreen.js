import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatPrice } from '@teeward/rules/money/format';
import BookingList from '../../components/academy/BookingList';
import NearbyOfferings from '../../components/academy/NearbyOfferings';
import OfferingFilterSheet from '../../components/academy/OfferingFilterSheet';
import Screen from '../../components/layout/Screen';
import TabHeader from '../../components/layout/TabHeader';
import {
  Column, FloatingButton, SegmentedControl, spacing,
} from '../../design-system';
import useAbout from '../../hooks/useAbout';
import useMe from '../../hooks/useMe';
import { getCityName } from '../../utils/places';
import { joinWithDots } from '../../utils/text';

const VIEWS = { discover: 'Discover', bookings: 'My bookings' };

const formatPriceFilter = (maxPriceMinor, currency) => {
  if (maxPriceMinor === null) return null;
  return maxPriceMinor === 0 ? 'Free' : `Up to ${formatPrice(maxPriceMinor, currency)}`;
};

export default function AcademyScreen({ route }) {
  const navigation = useNavigation();
  const me = useMe();
  const { currency } = useAbout();
  const [overrides, setOverrides] = useState({});
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const view = route.params?.view === 'bookings' ? 'bookings' : 'discover';
  const setView = (nextView) => navigation.setParams({ view: nextView });
  const defaults = { kind: null, maxPriceMinor: null, radiusKm: me.radiusKm };
  const filters = { ...defaults, ...overrides };
  const updateFilters = (changes) => { setOverrides({ ...overrides, ...changes }); setView('discover'); };
  const scope = {
    label: 'Filters',
    title: joinWithDots(getCityName(me.homeLabel), `${filters.radiusKm} km`, formatPriceFilter(filters.maxPriceMinor, currency)),
    onPress: () => setIsSheetOpen(true),
  };

  return (
    <Screen header={<TabHeader title="Academy" scope={scope} />}>
      <Column style={styles.views}>
        <SegmentedControl options={VIEWS} value={view} onChange={setView} />
      </Column>
      {view === 'bookings' ? <BookingList onBrowse={() => setView('discover')} /> : (
        <NearbyOfferings
          filters={filters}
          isFiltered={Object.keys(defaults).some((key) => filters[key] !== defaults[key])}
          onChangeKind={(kind) => updateFilters({ kind })}
          onOpenFilters={scope.onPress}
        />
      )}
      {me.isInstructor && <FloatingButton icon="easel" title="Studio" onPress={() => navigation.navigate('Studio')} />}
      {isSheetOpen && (
        <OfferingFilterSheet
          filters={filters}
          defaults={defaults}
          onApply={updateFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
