import { formatMoney } from '@teeward/rules/money/format';
import { Notice } from '../../design-system';

const describeRefund = ({ payment, refundIfSeatTaken }) => {
  if (refundIfSeatTaken) return "You'll be refunded if someone else pays for your seat.";
  if (!payment) return null;
  const amount = formatMoney(payment.amountMinor, payment.currency);
  if (payment.status === 'refunded') return `Refunded: ${amount}`;
  return payment.refundOwed ? `Refund on its way: ${amount}` : null;
};

export default function EventNotices({ event }) {
  const refundText = describeRefund(event);
  return (
    <>
      {event.status === 'cancelled' && (
        <Notice tone="danger">{`This event was cancelled. ${event.cancelReason ?? ''}`.trim()}</Notice>
      )}
      {event.actions?.declineInvite.allowed && (
        <Notice icon="mail">{event.invite.from ? `${event.invite.from.displayName} invited you.` : "You're invited."}</Notice>
      )}
      {refundText ? <Notice tone="warning" icon="return-down-back">{refundText}</Notice> : null}
    </>
  );
}
