import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { formatPrice } from '@teeward/rules/money/format';
import { countOf } from '@teeward/rules/text';
import { Notice } from '../../design-system';
import useApiMutation from '../../hooks/useApiMutation';
import useNotificationPrompt from '../../hooks/useNotificationPrompt';
import { ACADEMY_KEY, createBooking, getBookingKey } from '../../services/academyService';
import { formatVenueTime } from '../../utils/venueTime';
import ActionBar from '../layout/ActionBar';
import Body from '../layout/Body';
import OfferingSummary from './OfferingSummary';
import SessionCard from './SessionCard';

const isBookable = (session) => session.actions.includes('book');

const getSeatsTag = ({ seatsLeft }) => (seatsLeft === 0
  ? { title: 'Full', tone: 'neutral' }
  : { title: `${countOf(seatsLeft, 'spot')} left`, tone: seatsLeft === 1 ? 'flag' : 'primary' });

const getActionNote = (offering, session) => {
  if (!offering.sessions) return null;
  if (session) return formatVenueTime(session.startsAt);
  return offering.sessions.some(isBookable) ? 'Choose a time' : 'No open times';
};

export default function BookableOffering({ offering, query }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const promptForNotifications = useNotificationPrompt();
  const [selectedId, setSelectedId] = useState(null);
  // There is no default: a refetch could move it to another time just before Book is pressed.
  const selected = offering.sessions?.filter(isBookable).find(({ id }) => id === selectedId);

  const freeBooking = useApiMutation(createBooking, {
    invalidates: [ACADEMY_KEY],
    onSuccess: ({ booking }) => {
      queryClient.setQueryData(getBookingKey(booking.id), booking);
      navigation.navigate('Bookings', { id: booking.id });
      promptForNotifications();
    },
  });
  const bookSession = () => (offering.priceMinor === 0
    ? freeBooking.mutate({ sessionId: selected.id, expectedTotalMinor: 0 })
    : navigation.navigate('BookingCheckout', {
      lesson: {
        ...offering, ...selected, sessionId: selected.id, totalMinor: offering.priceMinor,
      },
    }));

  const getCardProps = (session) => (session.myBookingId ? {
    tag: { title: 'Booked', icon: 'checkmark' },
    onPress: () => navigation.navigate('Bookings', { id: session.myBookingId }),
  } : {
    tag: getSeatsTag(session),
    isSelected: session === selected,
    disabled: !isBookable(session),
    onPress: () => setSelectedId(session.id),
  });

  return (
    <>
      <Body query={query}>
        <OfferingSummary
          offering={offering}
          emptyText="No times are scheduled. Check back soon."
          renderSession={(session) => (
            <SessionCard key={session.id} session={session} {...getCardProps(session)} />
          )}
        />
        {selected?.refundTerms ? <Notice icon="shield-checkmark">{selected.refundTerms}</Notice> : null}
      </Body>
      <ActionBar
        title={formatPrice(offering.priceMinor, offering.currency)}
        note={getActionNote(offering, selected)}
        action={{
          title: 'Book', requiresNetwork: true, disabled: !selected, busy: freeBooking.isPending, onPress: bookSession,
        }}
      />
    </>
  );
}
