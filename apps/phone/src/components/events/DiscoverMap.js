import { useIsFocused, useNavigation } from '@react-navigation/native';
import { MAX_PINS } from '@teeward/rules/events/limits';
import { countOf } from '@teeward/rules/text';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Column, dropShadow, makeStyles, MIN_TARGET, radii, Row, spacing, Text,
} from '../../design-system';
import useApiQuery from '../../hooks/useApiQuery';
import { EVENTS_KEY, listEventPins } from '../../services/eventsService';
import RefetchErrorBanner from '../layout/RefetchErrorBanner';
import TileMap from '../map/TileMap';
import SharedPinSheet from './SharedPinSheet';

const describeResult = ({ data, isFetching }) => {
  if (!data) return isFetching ? 'Finding events…' : "Events haven't loaded";
  if (data.hasMore) return `The next ${MAX_PINS} events`;
  return data.pins.length > 0 ? countOf(data.pins.length, 'event') : 'No events found';
};

export default function DiscoverMap({ params, area, toolbar }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [sharedPins, setSharedPins] = useState(null);
  const query = useApiQuery([...EVENTS_KEY, 'pins', params], (api) => listEventPins(api, params), {
    subscribed: useIsFocused(),
    meta: Object.keys(params).length > 0 ? { persist: 'never' } : undefined,
  });

  const openEvent = ({ id }) => {
    setSharedPins(null);
    navigation.navigate('Event', { id });
  };

  return (
    <>
      <RefetchErrorBanner query={query} />
      <View style={styles.toolbar}>{toolbar}</View>
      <Column grow>
        <TileMap
          key={`${area.place.lat},${area.place.lng},${area.radiusKm}`}
          label="Map of events"
          initialCenter={area.place}
          initialRadiusKm={area.radiusKm}
          pins={query.data?.pins ?? []}
          onPressPins={(pins) => (pins.length === 1 ? openEvent(pins[0]) : setSharedPins(pins))}
          style={styles.map}
        />
        <Row style={styles.resultRow}>
          <View style={styles.result}>
            <Text variant="label" aria-live="polite">{describeResult(query)}</Text>
          </View>
        </Row>
      </Column>
      {sharedPins && (
        <SharedPinSheet
          pins={sharedPins}
          onSelect={openEvent}
          onClose={() => setSharedPins(null)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  map: { flex: 1 },
  resultRow: {
    position: 'absolute', top: spacing.md, left: spacing.md, right: MIN_TARGET + spacing.xl, pointerEvents: 'none',
  },
  result: {
    ...dropShadow,
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
}));
