import { useNavigation } from '@react-navigation/native';
import { formatPrice } from '@teeward/rules/money/format';
import {
  Card, Column, Row, Text,
} from '../../design-system';
import { joinWithDots } from '../../utils/text';
import { formatVenueTime, getForeignZoneName } from '../../utils/venueTime';
import BookingTag from './BookingTag';

export default function BookingCard({ booking }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.push('Bookings', { id: booking.id })}>
      <Column>
        <Text variant="label" color="primary">
          {joinWithDots(formatVenueTime(booking.startsAt), getForeignZoneName(booking))}
        </Text>
        <Text variant="subheading" numberOfLines={2}>{booking.title}</Text>
        <Text variant="small" color="muted" numberOfLines={2}>{joinWithDots(booking.instructor?.displayName, booking.venueName)}</Text>
      </Column>
      <Row justify="space-between" wrap>
        <BookingTag booking={booking} />
        <Text variant="strong">{formatPrice(booking.totalMinor, booking.currency)}</Text>
      </Row>
    </Card>
  );
}
