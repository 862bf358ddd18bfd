import { REFUND_WINDOW_AFTER_CHANGE } from '@teeward/rules/money/limits';
import sql from 'sql-template-tag';
import {
  getHostPartySize, getNextReminderAt, isShortNotice, validateAdvance,
} from '@teeward/rules/events/plan';
import { getEditRefusal } from '@teeward/rules/events/refusals';
import { foldText } from '@teeward/rules/text';
import { after, earliest } from '@teeward/rules/time';
import { assignments } from '../../lib/columns.js';
import { ConflictError, invalidField } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import { closePayments } from '../payments/payments.js';
import { formatVenueTime } from '../places/venueTime.js';
import {
  mergePlan, requireCanCharge, requireValidPlan, toPlanColumns,
} from './eventPlan.js';
import getEvent from './events.get.service.js';
import { formatLocation } from './eventText.js';
import { notifyOfPlanChange } from './recipients.js';
import { deleteAttendee, publishSeats, setAttendeeState } from './seats.js';
import { getTicketActivity } from './tickets.js';
import { lockForAction } from './viewerEvents.js';
import { offerFreeSeats } from './waitlist.js';
import { removeUninvitedWatchers } from './watchers.js';

const createFieldConflict = (field, message) => (
  new ConflictError('wrong_state', message, { fields: { [field]: message } })
);

const hasNewStart = (event, plan) => event.startsAt.getTime() !== plan.startsAt.getTime();

const hasNewTime = (event, plan) => (
  hasNewStart(event, plan) || event.endsAt.getTime() !== plan.endsAt.getTime()
);

const hasNewVenue = (event, plan) => event.lat !== plan.lat || event.lng !== plan.lng
  || foldText(formatLocation(event)) !== foldText(formatLocation(plan));

const mayAdmitMoreGolfers = (event, plan) => (
  plan.capacity - getHostPartySize(plan) > event.capacity - getHostPartySize(event)
  || plan.handicapMin !== event.handicapMin || plan.handicapMax !== event.handicapMax
);

const applyNewPrice = async (tx, host, plan, { hasPaid, isPaying }) => {
  if (hasPaid || isPaying) {
    throw createFieldConflict('priceMinor', "The price can't change once someone has paid or is paying.");
  }
  if (plan.priceMinor > 0) requireCanCharge(tx, host);
  await closePayments(tx, { purpose: 'event', subjectId: plan.id });
  await tx.db.run(sql`UPDATE events SET price_changed_at = ${tx.clock.now()} WHERE id = ${plan.id}`);
};

const applyNewStart = async (tx, { id, startsAt, promisedStart }, { hasPaid }) => {
  const now = tx.clock.now();
  const error = hasPaid && validateAdvance(promisedStart, startsAt, now);
  if (error) throw createFieldConflict('startsAt', error);

  const keepsPromisedStart = hasPaid && isShortNotice(startsAt, now) && startsAt < promisedStart;
  await tx.db.run(sql`
    UPDATE events SET promised_start = ${keepsPromisedStart ? promisedStart : startsAt},
      remind_at = ${getNextReminderAt(startsAt, now)}
    WHERE id = ${id}`);
  await tx.db.run(sql`
    UPDATE holds SET expires_at = ${startsAt}
    WHERE subject_id = ${id} AND subject_type = 'event' AND expires_at > ${startsAt}`);
};

const announceChange = async (tx, event, changedParts) => {
  const freeLeaveUntil = after(tx.clock.now(), REFUND_WINDOW_AFTER_CHANGE);
  await tx.db.run(sql`
    UPDATE event_attendees SET free_leave_until = ${freeLeaveUntil}
    WHERE event_id = ${event.id} AND state = 'going'`);

  const formatTime = (instant) => formatVenueTime(instant, event.timeZone);
  const deadline = formatTime(earliest(freeLeaveUntil, event.startsAt));
  await notifyOfPlanChange(tx, event, {
    title: `New ${changedParts.join(' and ')} for ${event.title}`,
    body: `It now runs from ${formatTime(event.startsAt)} to ${formatTime(event.endsAt)} at ${formatLocation(event)}.`,
    playerNote: event.priceMinor > 0 && `If that doesn't suit you, leave by ${deadline} for a full refund.`,
  });
};

const updateUnderLock = async (tx, host, event, { sameGenderOnly, ...changes }) => {
  if (sameGenderOnly !== undefined && sameGenderOnly !== Boolean(event.genderLimit)) {
    throw invalidField('sameGenderOnly', "Who an event is for can't change once it's created.");
  }
  const plan = mergePlan(event, changes);
  const playerCount = event.goingCount - getHostPartySize(event);
  requireValidPlan(plan, tx.clock.now(), playerCount + event.heldCount);

  const ticketActivity = await getTicketActivity(tx, event.id);
  if (plan.priceMinor !== event.priceMinor) await applyNewPrice(tx, host, plan, ticketActivity);
  if (hasNewStart(event, plan)) await applyNewStart(tx, plan, ticketActivity);

  const goingCount = playerCount + getHostPartySize(plan);
  const columns = { goingCount, ...await toPlanColumns(plan) };
  await tx.db.run(sql`UPDATE events SET ${assignments(columns)} WHERE id = ${event.id}`);
  if (plan.hostPlays && !event.hostPlays) await setAttendeeState(tx, event, 'going');
  if (!plan.hostPlays && event.hostPlays) await deleteAttendee(tx, event.id, host.id);
  if (mayAdmitMoreGolfers(event, plan) || hasNewStart(event, plan)) {
    await offerFreeSeats(tx, event.id);
  }
  if (event.visibility === 'public' && plan.visibility === 'private') {
    await removeUninvitedWatchers(tx, event.id);
  }
  const updated = await publishSeats(tx, event.id);

  const changedParts = [hasNewTime(event, plan) && 'time', hasNewVenue(event, plan) && 'venue'].filter(Boolean);
  if (changedParts.length > 0) await announceChange(tx, updated, changedParts);
};

export default async function updateEvent(ctx, viewer, eventId, changes) {
  await inTransaction(ctx, async (tx) => {
    const event = await lockForAction(tx, eventId, viewer.id, getEditRefusal);
    await updateUnderLock(tx, viewer, event, changes);
  });
  return getEvent(ctx, viewer, eventId);
}
