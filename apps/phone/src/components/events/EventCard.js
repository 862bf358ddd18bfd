import { useNavigation } from '@react-navigation/native';
import { formatHandicapLimits } from '@teeward/rules/events/handicapLimits';
import { GENDER_LIMITS } from '@teeward/rules/events/labels';
import { formatPrice } from '@teeward/rules/money/format';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card, Column, Row, Text,
} from '../../design-system';
import { parseWallClock } from '../../utils/dates';
import { joinWithDots } from '../../utils/text';
import { getForeignZoneName } from '../../utils/venueTime';
import VenueAndDistance from '../places/VenueAndDistance';
import PlayerStack from './PlayerStack';
import StatusTag from './StatusTag';

function EventCard({ event }) {
  const navigation = useNavigation();
  const start = parseWallClock(event.startsAt);
  const handicapLimits = formatHandicapLimits(event);
  const restrictions = joinWithDots(
    event.visibility === 'private' && 'Private',
    GENDER_LIMITS[event.genderLimit],
    handicapLimits && `Handicap ${handicapLimits}`,
  );
  const zoneName = getForeignZoneName(event);

  return (
    <Card onPress={() => navigation.navigate('Event', { id: event.id })}>
      <Row align="flex-start">
        <Column style={styles.time}>
          <Text variant="heading">{start.format('h:mm')}</Text>
          <Text variant="caption" color="muted">{start.format('A')}</Text>
        </Column>
        <Column grow gap="sm">
          <Column>
            <Text variant="subheading" numberOfLines={2}>{event.title}</Text>
            <VenueAndDistance activity={event} />
            {zoneName ? <Text variant="small" color="muted">{zoneName}</Text> : null}
            {restrictions ? <Text variant="small" color="primary">{restrictions}</Text> : null}
          </Column>
          <Row wrap>
            <PlayerStack event={event} />
            <Row justify="space-between" style={styles.statusAndPrice}>
              <StatusTag event={event} />
              <Text variant="strong">{formatPrice(event.priceMinor, event.currency)}</Text>
            </Row>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 56 },
  statusAndPrice: { flexGrow: 1, flexShrink: 1 },
});

export default memo(EventCard);
