import { formatHandicapLimits } from '@teeward/rules/events/handicapLimits';
import { formatMoney, formatPrice } from '@teeward/rules/money/format';
import { countOf } from '@teeward/rules/text';
import dayjs from 'dayjs';
import { formatDayAndTime, formatTime } from '../../utils/dates';
import { joinWithDots } from '../../utils/text';
import { describeEligibility } from './eventText';

const FINAL_STATUS_TITLES = { cancelled: 'Cancelled', completed: 'Event over' };

const getHostState = (event) => ({
  title: FINAL_STATUS_TITLES[event.status] ?? "You're hosting",
  note: event.requestCount > 0 ? `${countOf(event.requestCount, 'request')} waiting` : null,
  action: 'manage',
});

const getPlayerState = ({ payment, actions }) => ({
  title: "You're going",
  note: payment?.status === 'succeeded' && !payment.refundOwed
    ? `Paid ${formatMoney(payment.amountMinor, payment.currency)}`
    : actions?.invite.reason,
  action: actions?.invite.allowed ? 'invite' : null,
});

const getHoldState = ({ hold: { expiresAt }, priceMinor }) => ({
  title: 'Seat held',
  note: `Until ${dayjs().isSame(expiresAt, 'day') ? formatTime(expiresAt) : formatDayAndTime(expiresAt)}`,
  action: priceMinor > 0 ? 'pay' : 'join',
});

const describeJoinTerms = (event) => {
  if (event.myState === 'declined') return 'The host declined your request';
  if (event.needsApproval) return 'The host approves requests';
  return event.priceMinor === 0 ? 'Leave any time' : 'Per player';
};

const getJoinState = (event) => {
  const { code, reason } = event.actions?.join ?? {};
  if (code === 'unavailable' || code === 'forbidden') return { title: 'Joining is closed', note: reason };

  // Join stays available when full or outside the limits: pressing it explains the refusal.
  const buttons = {
    action: event.needsApproval ? 'request' : 'join',
    secondary: event.actions?.declineInvite.allowed ? 'decline' : null,
  };
  if (code === 'handicap_limit') {
    const note = joinWithDots(formatHandicapLimits(event), describeEligibility(event.fit));
    return { title: 'Handicap limit', note, ...buttons };
  }
  if (event.spotsLeft === 0) {
    const note = event.waitlistCount > 0 ? `${event.waitlistCount} on the waitlist` : 'No seats left';
    return { title: 'Full', note, ...buttons };
  }
  const price = formatPrice(event.priceMinor, event.currency);
  return { title: price, note: describeJoinTerms(event), ...buttons };
};

const getWaitlistState = (event) => {
  const title = 'On the waitlist';
  if (!event.actions) return { title };
  // Close to the start, a freed seat is not held: anyone on the waitlist can join directly.
  if (event.actions.join.allowed || !event.actions.leave.allowed) return getJoinState(event);
  return { title, note: `Number ${event.waitlistPosition} in line`, action: 'leave' };
};

const getRequestState = (event) => {
  const title = 'Request sent';
  if (!event.actions) return { title };
  if (!event.needsApproval || !event.actions.leave.allowed) return getJoinState(event);
  return { title, note: 'Waiting for approval', action: 'leave' };
};

/**
 * Returns `{ title, note, action, secondary }` for an event's summary or detail. `action` and
 * `secondary` name buttons of EventActionBar.
 */
export default function getActionBarState(event) {
  if (event.myState === 'hosting') return getHostState(event);
  if (event.status in FINAL_STATUS_TITLES) return { title: FINAL_STATUS_TITLES[event.status], action: 'discover' };
  if (event.myState === 'going') return getPlayerState(event);
  if (event.payment?.pending) return { title: 'Payment pending', note: "We'll tell you either way", action: 'viewPayment' };
  if (event.myState === 'held') return getHoldState(event);
  if (event.myState === 'waitlisted') return getWaitlistState(event);
  if (event.myState === 'requested') return getRequestState(event);
  return getJoinState(event);
}
