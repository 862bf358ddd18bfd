import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import Checkout from '../../components/checkout/Checkout';
import VenueRow from '../../components/places/VenueRow';
import VenueTimeRow from '../../components/places/VenueTimeRow';
import { Card, Text } from '../../design-system';
import useEventQuery from '../../components/events/useEventQuery';
import { EVENTS_KEY } from '../../services/eventsService';
import { formatTimeAndVenue } from '../../utils/venueTime';

/** Opened from Event Detail, which has cached the event together with its open `payment`. */
export default function EventCheckoutScreen({ navigation, route }) {
  const queryClient = useQueryClient();
  const event = useEventQuery(route.params.id).data;
  // Fixed at mount, because `event.payment` becomes null if the payment is closed.
  const [payment] = useState(event.payment);
  const bill = {
    title: event.title,
    lines: [{ label: 'One seat', minor: payment.amountMinor }],
    totalMinor: payment.amountMinor,
    currency: payment.currency,
    terms: event.refundTerms,
  };

  return (
    <Checkout
      bill={bill}
      payment={payment}
      heldUntil={event.hold?.expiresAt}
      onChange={() => queryClient.invalidateQueries({ queryKey: EVENTS_KEY })}
      confirmation={{
        title: "You're in",
        body: `${formatTimeAndVenue(event)}.`,
        action: { title: 'View event', onPress: () => navigation.goBack() },
      }}
    >
      <Card>
        <Text variant="subheading">{event.title}</Text>
        <VenueTimeRow activity={event} />
        <VenueRow activity={event} />
      </Card>
    </Checkout>
  );
}
