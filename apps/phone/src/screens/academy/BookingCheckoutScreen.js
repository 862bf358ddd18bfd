import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { OFFERING_KINDS } from '@teeward/rules/academy/labels';
import Checkout from '../../components/checkout/Checkout';
import VenueRow from '../../components/places/VenueRow';
import VenueTimeRow from '../../components/places/VenueTimeRow';
import { Card, Text } from '../../design-system';
import { useBookingQuery } from '../../components/academy/useAcademy';
import useApiMutation from '../../hooks/useApiMutation';
import { ACADEMY_KEY, createBooking, getBookingKey } from '../../services/academyService';
import { formatTimeAndVenue } from '../../utils/venueTime';

/** The `lesson` param has a booking's display fields, and is shown until the booking exists. */
export default function BookingCheckoutScreen({ navigation, route }) {
  const { sessionId, totalMinor } = route.params.lesson;
  const queryClient = useQueryClient();
  const [payment, setPayment] = useState(null);
  const bookingId = payment?.subjectId;
  const { data: booking } = useBookingQuery(bookingId, { enabled: Boolean(bookingId) });

  // The server returns the golfer's open booking, so this also resumes an earlier checkout.
  const { mutate: requestBooking, error: createError } = useApiMutation(createBooking, {
    invalidates: [ACADEMY_KEY],
    onError: () => true,
    onSuccess: (result) => {
      queryClient.setQueryData(getBookingKey(result.booking.id), result.booking);
      if (result.payment) setPayment(result.payment);
      else navigation.popTo('Bookings', { id: result.booking.id });
    },
  });
  useEffect(() => {
    requestBooking({ sessionId, expectedTotalMinor: totalMinor });
  }, [requestBooking, sessionId, totalMinor]);

  const lesson = booking ?? route.params.lesson;
  return (
    <Checkout
      bill={{
        title: lesson.title,
        lines: [{ label: OFFERING_KINDS[lesson.kind], minor: lesson.totalMinor }],
        totalMinor: lesson.totalMinor,
        currency: lesson.currency,
        terms: lesson.refundTerms ?? route.params.lesson.refundTerms,
      }}
      payment={payment}
      heldUntil={lesson.holdExpiresAt}
      createError={createError}
      onRetryCreate={({ body }) => (
        requestBooking({ sessionId, expectedTotalMinor: body.totalMinor ?? totalMinor })
      )}
      onChange={() => queryClient.invalidateQueries({ queryKey: ACADEMY_KEY })}
      confirmation={{
        title: "You're booked",
        body: `${formatTimeAndVenue(lesson)}.`,
        action: { title: 'View booking', onPress: () => navigation.popTo('Bookings', { id: bookingId }) },
      }}
    >
      <Card>
        <Text variant="subheading">{lesson.title}</Text>
        <VenueTimeRow activity={lesson} />
        <VenueRow activity={lesson} />
      </Card>
    </Checkout>
  );
}
