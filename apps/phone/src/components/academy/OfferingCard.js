import { useNavigation } from '@react-navigation/native';
import { OFFERING_KINDS } from '@teeward/rules/academy/labels';
import { formatPrice } from '@teeward/rules/money/format';
import {
  Avatar, Card, Column, Row, Tag, Text,
} from '../../design-system';
import { joinWithDots } from '../../utils/text';
import { formatVenueTime } from '../../utils/venueTime';
import VenueAndDistance from '../places/VenueAndDistance';

const getTagProps = ({ active, nextStartsAt }) => {
  if (!active) return { title: 'Hidden', tone: 'warning', icon: 'eye-off-outline' };
  if (!nextStartsAt) return { title: 'No open times', tone: 'neutral' };
  return { title: formatVenueTime(nextStartsAt), icon: 'calendar-outline' };
};

export default function OfferingCard({ offering }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Offering', { id: offering.id })}>
      <Row gap="md" align="flex-start">
        <Avatar golfer={offering.instructor} size={48} />
        <Column grow>
          <Text variant="subheading" numberOfLines={2}>{offering.title}</Text>
          <Text variant="small" color="muted" numberOfLines={2}>
            {joinWithDots(OFFERING_KINDS[offering.kind], offering.instructor.displayName)}
          </Text>
          <VenueAndDistance activity={offering} />
        </Column>
      </Row>
      <Row justify="space-between" wrap>
        <Tag {...getTagProps(offering)} />
        <Text variant="strong">{formatPrice(offering.priceMinor, offering.currency)}</Text>
      </Row>
    </Card>
  );
}
