import { BOOKING_STATES } from '@teeward/rules/academy/labels';
import { Tag } from '../../design-system';

const TONES = {
  pending_payment: 'warning', confirmed: 'primary', cancelled: 'neutral', refunded: 'neutral',
};

export default function BookingTag({ booking: { state, refundOwed, paymentPending } }) {
  if (refundOwed) return <Tag tone="warning" title="Refund on its way" />;
  if (state === 'pending_payment' && paymentPending) return <Tag tone="warning" title="Payment pending" />;
  return <Tag tone={TONES[state]} title={BOOKING_STATES[state]} />;
}
