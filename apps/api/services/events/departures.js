import { getLeaveTerms } from '@teeward/rules/events/refunds';
import { formatMoney } from '@teeward/rules/money/format';
import { releaseHolds } from '../holds/holds.js';
import { closePayments } from '../payments/payments.js';
import oweRefunds from '../payments/payments.oweRefunds.service.js';
import buildCalendarFile from './calendar.js';
import { toEventSubject } from './eventSql.js';
import { notifyAboutEvent } from './recipients.js';
import { publishSeats, setAttendeeState } from './seats.js';
import { recordLateLeave } from './tickets.js';
import { offerFreeSeats } from './waitlist.js';

// Each function takes the locked ViewerEvent of the departing golfer.

/** Returns the `mail` option for the golfer's notification, which clears their calendar entry. */
const endParticipation = async (tx, event, state) => {
  await releaseHolds(tx, toEventSubject(event), event.userId);
  await closePayments(tx, { purpose: 'event', subjectId: event.id, payerId: event.userId });
  await setAttendeeState(tx, event, state);
  if (['going', 'held'].includes(event.myState)) await offerFreeSeats(tx, event.id);
  const updated = await publishSeats(tx, event.id);
  if (event.myState !== 'going') return {};
  return { icalEvent: buildCalendarFile(tx, updated, { isCancelled: true }) };
};

/** Ends the golfer's participation by their own choice, with the refund of `getLeaveTerms`. */
export const withdrawParticipant = async (tx, event, now) => {
  const terms = getLeaveTerms(event, now);
  const mail = await endParticipation(tx, event, 'left');
  if (event.myState !== 'going') return;

  if (terms?.refundMinor > 0) await oweRefunds(tx, [event.paymentId], 'You left the event.');
  else if (terms) await recordLateLeave(tx, event);

  await notifyAboutEvent(tx, event, [event.userId], {
    title: `You left ${event.title}`, body: terms?.message ?? 'Your seat is free for someone else.', mail,
  });
  await notifyAboutEvent(tx, event, [event.hostId], {
    title: `${event.myName} left ${event.title}`,
    body: `${event.goingCount - 1} of ${event.capacity} are going.`,
    actorId: event.userId,
  });
};

/**
 * Ends the golfer's participation by someone else's decision, always with a full refund.
 * @param {'removed' | 'left'} options.state 'removed' bars rejoining
 * @param {string} options.reason a sentence for the golfer that names nobody
 */
export const removeParticipant = async (tx, event, { state, reason }) => {
  const mail = await endParticipation(tx, event, state);
  const hasTicket = event.myState === 'going' && event.paymentId !== null;
  if (hasTicket) await oweRefunds(tx, [event.paymentId], reason);
  await notifyAboutEvent(tx, event, [event.userId], {
    title: `You're no longer in ${event.title}`,
    body: hasTicket ? `${reason} You'll get ${formatMoney(event.priceMinor, event.currency)} back.` : reason,
    mail,
  });
};

export const REMOVED_BY_HOST = { state: 'removed', reason: 'The host removed you from the event.' };
