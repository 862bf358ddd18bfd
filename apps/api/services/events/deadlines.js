import sql from 'sql-template-tag';
import { getNextReminderAt } from '@teeward/rules/events/plan';
import forEachDue from '../../lib/forEachDue.js';
import isDueBy from '../../lib/isDueBy.js';
import { inTransaction } from '../../lib/transaction.js';
import { listEventsWithExpiredHolds } from '../holds/holds.js';
import { releaseEarnings } from '../payments/earnings.js';
import { formatTimeAndVenue } from './eventText.js';
import { listPlayerIds, notifyAboutEvent } from './recipients.js';
import { lockEvent } from './viewerEvents.js';
import { releaseExpiredHolds } from './waitlist.js';

const forEachLockedEvent = (ctx, events, handle) => forEachDue(events, ({ id }) => (
  inTransaction(ctx, async (tx) => handle(tx, await lockEvent(tx, id)))
));

const expireHolds = async (ctx) => (
  forEachLockedEvent(ctx, await listEventsWithExpiredHolds(ctx), releaseExpiredHolds)
);

const sendReminder = async (tx, event) => {
  const now = tx.clock.now();
  // Another node, or an edit, may have moved `remindAt` before the lock was acquired.
  if (event.remindAt === null || event.remindAt > now) return;
  await tx.db.run(sql`
    UPDATE events SET remind_at = ${getNextReminderAt(event.startsAt, now)} WHERE id = ${event.id}`);
  if (event.startsAt <= now) return;
  await notifyAboutEvent(tx, event, [event.hostId, ...await listPlayerIds(tx, event)], {
    kind: 'reminder', title: `Coming up: ${event.title}`, body: `${formatTimeAndVenue(event)}.`,
  });
};

const sendReminders = async (ctx) => {
  const events = await ctx.db.rows(sql`SELECT id FROM events WHERE ${isDueBy('remind_at', ctx.clock.now())}`);
  await forEachLockedEvent(ctx, events, sendReminder);
};

const completeEvents = (ctx) => ctx.db.run(sql`
  UPDATE events SET completed_at = ends_at WHERE id IN (
    SELECT id FROM events WHERE ${isDueBy('ends_at', ctx.clock.now())} AND completed_at IS NULL AND cancelled_at IS NULL
    ORDER BY id FOR NO KEY UPDATE)`);

const releaseTakings = (ctx) => inTransaction(ctx, async (tx) => {
  const events = await tx.db.rows(sql`
    UPDATE events SET earnings_due_at = NULL WHERE id IN (
      SELECT id FROM events WHERE ${isDueBy('earnings_due_at', tx.clock.now())} ORDER BY id FOR NO KEY UPDATE)
    RETURNING id`);
  await releaseEarnings(tx, 'event', events.map(({ id }) => id));
});

export default [expireHolds, sendReminders, completeEvents, releaseTakings];
