import { useNavigation } from '@react-navigation/native';
import { describeLimits } from '@teeward/rules/events/handicapLimits';
import { GENDER_LIMITS } from '@teeward/rules/events/labels';
import { formatDistanceBand } from '@teeward/rules/golfers/distance';
import { formatPrice } from '@teeward/rules/money/format';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card, Column, Row, Text,
} from '../../design-system';
import { parseWallClock } from '../../utils/dates';
import { joinWithDots } from '../../utils/text';
import { getForeignTimeZoneName } from './eventText';
import PlayerStack from './PlayerStack';
import StatusTag from './StatusTag';

function EventCard({ event }) {
  const navigation = useNavigation();
  const start = parseWallClock(event.startsAt);
  const handicapLimits = describeLimits(event);
  const restrictions = joinWithDots(
    event.visibility === 'private' && 'Private',
    GENDER_LIMITS[event.genderLimit],
    handicapLimits && `Handicap ${handicapLimits}`,
  );
  const location = joinWithDots(
    event.venueName,
    formatDistanceBand(event.distanceBand),
    getForeignTimeZoneName(event),
  );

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
            <Text variant="small" color="muted">{location}</Text>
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
