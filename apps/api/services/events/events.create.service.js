import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { GENDER_LIMITS } from '@teeward/rules/events/labels';
import { getHostPartySize, getNextReminderAt } from '@teeward/rules/events/plan';
import { EVENT_DEFAULTS } from '@teeward/rules/events/schemas';
import isRepeatedCreate from '../../lib/clientIds.js';
import { insertValues } from '../../lib/columns.js';
import { invalidField, UnauthenticatedError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import { lockGolfer } from '../people/golferLocks.js';
import { findViewer } from '../people/golfers.js';
import {
  mergePlan, requireCanCharge, requireValidPlan, toPlanColumns,
} from './eventPlan.js';
import getEvent from './events.get.service.js';
import { setAttendeeState } from './seats.js';

const insertEvent = async (tx, host, id, input) => {
  const now = tx.clock.now();
  const plan = mergePlan(EVENT_DEFAULTS, input);
  requireValidPlan(plan, now);
  if (plan.priceMinor > 0) requireCanCharge(tx, host);
  if (plan.sameGenderOnly && !GENDER_LIMITS[host.gender]) {
    throw invalidField('sameGenderOnly', 'Choose your gender in your profile to limit an event to it.');
  }

  await tx.db.run(sql`INSERT INTO events ${insertValues({
    id,
    hostId: host.id,
    ...await toPlanColumns(plan),
    genderLimit: plan.sameGenderOnly ? host.gender : null,
    goingCount: getHostPartySize(plan),
    currency: tx.config.currency,
    promisedStart: plan.startsAt,
    remindAt: getNextReminderAt(plan.startsAt, now),
    createdAt: now,
  })}`);
  if (plan.hostPlays) await setAttendeeState(tx, { id, userId: host.id }, 'going');
};

export default async function createEvent(ctx, viewer, { id: clientId, ...input }) {
  const id = clientId ?? randomUUID();
  await inTransaction(ctx, async (tx) => {
    const isRepeat = await isRepeatedCreate(tx, {
      table: 'events', ownerColumn: 'host_id', id: clientId, ownerId: viewer.id,
    });
    if (isRepeat) return;
    lockGolfer(tx, viewer.id);
    // Read under the lock: a suspension or deletion may have committed since authentication.
    const host = await findViewer(tx, viewer.id);
    if (host.status !== 'active') throw new UnauthenticatedError();
    await insertEvent(tx, host, id, input);
  });
  return getEvent(ctx, viewer, id);
}
