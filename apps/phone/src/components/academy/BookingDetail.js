import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatMoney } from '@teeward/rules/money/format';
import {
  Button, Card, Column, ListRow, Notice, Row, Text,
} from '../../design-system';
import useApiMutation from '../../hooks/useApiMutation';
import useOpenChat from '../../hooks/useOpenChat';
import { ACADEMY_KEY, cancelBooking } from '../../services/academyService';
import HoldNotice from '../checkout/HoldNotice';
import ActionBar from '../layout/ActionBar';
import Body from '../layout/Body';
import ConfirmSheet from '../layout/ConfirmSheet';
import VenueRow from '../places/VenueRow';
import VenueTimeRow from '../places/VenueTimeRow';
import BookingTag from './BookingTag';
import InstructorRow from './InstructorRow';

const describePayment = (booking) => {
  if (booking.refundOwed) return 'On its way back to you';
  if (booking.state === 'refunded') return 'Sent back to you';
  if (booking.paymentPending) return "We're waiting to hear whether it went through";
  if (!booking.charged) return "You haven't been charged";
  return booking.state === 'cancelled' ? 'Paid, and cancelled too late for a refund' : 'Paid';
};

export default function BookingDetail({ booking, query }) {
  const navigation = useNavigation();
  const chat = useOpenChat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cancellation = useApiMutation(cancelBooking, {
    invalidates: [ACADEMY_KEY], onSuccess: () => setIsSheetOpen(false),
  });

  const { actions, instructor, cancelTerms } = booking;
  const total = formatMoney(booking.totalMinor, booking.currency);
  const payAction = actions.includes('pay') && {
    title: booking.paymentPending ? 'Check payment' : 'Finish paying',
    onPress: () => navigation.navigate('BookingCheckout', { lesson: booking }),
  };
  const messageAction = actions.includes('message') && {
    title: 'Message instructor', busy: chat.isPending, onPress: () => chat.openChat(instructor.id),
  };
  const primaryAction = payAction || messageAction;
  // The refund deadline may have passed since the booking was fetched.
  const openCancelSheet = () => { query.refetch(); setIsSheetOpen(true); };

  return (
    <>
      <Body query={query}>
        <Column gap="xs">
          <Row><BookingTag booking={booking} /></Row>
          <Text variant="title" role="heading">{booking.title}</Text>
          {booking.cancelReason ? <Text color="muted">{booking.cancelReason}</Text> : null}
        </Column>
        {payAction && !booking.paymentPending && <HoldNotice until={booking.holdExpiresAt} />}
        <Card>
          <VenueTimeRow activity={booking} />
          <VenueRow activity={booking} />
          {instructor && <InstructorRow instructor={instructor} hasProfile={actions.includes('message')} />}
          {booking.totalMinor > 0 && <ListRow icon="card-outline" title={total} subtitle={describePayment(booking)} />}
        </Card>
        {booking.refundTerms ? <Notice icon="shield-checkmark">{booking.refundTerms}</Notice> : null}
        {cancelTerms && <Button variant="dangerLink" title="Cancel booking" requiresNetwork onPress={openCancelSheet} />}
      </Body>
      {primaryAction && <ActionBar action={{ requiresNetwork: true, ...primaryAction }} />}
      <ConfirmSheet
        visible={isSheetOpen && cancelTerms !== null}
        title="Cancel this booking?"
        body={cancelTerms?.message}
        cancelTitle="Keep booking"
        action={{
          title: 'Cancel booking', variant: 'danger', busy: cancellation.isPending || query.isFetching, onPress: () => cancellation.mutate(booking),
        }}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
