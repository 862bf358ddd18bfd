import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DiscoverList from '../../components/events/DiscoverList';
import DiscoverMap from '../../components/events/DiscoverMap';
import DiscoverToolbar from '../../components/events/DiscoverToolbar';
import MyEvents from '../../components/events/MyEvents';
import SearchAreaSheet from '../../components/events/SearchAreaSheet';
import useDiscoverSearch from '../../components/events/useDiscoverSearch';
import { useUnansweredCount } from '../../components/events/useUpcomingEvents';
import Screen from '../../components/layout/Screen';
import TabHeader from '../../components/layout/TabHeader';
import { FloatingButton, SegmentedControl, spacing } from '../../design-system';
import { getCityName } from '../../utils/places';

const SECTIONS = { discover: 'Discover', mine: 'My events' };

function Discover({ search, onChangeArea }) {
  const [isMapShown, setIsMapShown] = useState(false);
  const toolbar = (
    <DiscoverToolbar
      key={search.clearCount}
      criteria={search.criteria}
      onChange={search.changeCriteria}
      isMapShown={isMapShown}
      onToggleMap={() => setIsMapShown(!isMapShown)}
    />
  );
  if (isMapShown) {
    return <DiscoverMap params={search.params} area={search.area} toolbar={toolbar} />;
  }

  const empty = search.hasCriteria ? {
    icon: 'search',
    title: 'No events match',
    body: 'Try other words or fewer filters.',
    action: { title: 'Clear filters', onPress: search.clearCriteria },
  } : {
    icon: 'golf-outline',
    title: 'No events nearby yet',
    body: 'Look further afield, or tap Create to host the first.',
    action: { title: 'Change the area', onPress: onChangeArea },
  };
  return <DiscoverList params={search.params} toolbar={toolbar} empty={empty} />;
}

export default function EventsScreen({ navigation }) {
  const search = useDiscoverSearch();
  const unansweredCount = useUnansweredCount();
  const [section, setSection] = useState('discover');
  const [isAreaSheetOpen, setIsAreaSheetOpen] = useState(false);

  const openAreaSheet = () => {
    setSection('discover');
    setIsAreaSheetOpen(true);
  };
  const scope = {
    label: 'Search area',
    title: `${getCityName(search.area.place.label)} · ${search.area.radiusKm} km`,
    onPress: openAreaSheet,
  };

  return (
    <Screen header={<TabHeader title="Events" scope={scope} />}>
      <View style={styles.sections}>
        <SegmentedControl
          options={SECTIONS}
          counts={{ mine: unansweredCount }}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'discover'
        ? <Discover search={search} onChangeArea={openAreaSheet} />
        : <MyEvents onDiscover={() => setSection('discover')} />}
      <FloatingButton icon="add" title="Create" onPress={() => navigation.navigate('EventEditor', {})} />
      {isAreaSheetOpen && (
        <SearchAreaSheet
          area={search.area}
          isHomeArea={search.isHomeArea}
          onChange={search.setArea}
          onClose={() => setIsAreaSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
