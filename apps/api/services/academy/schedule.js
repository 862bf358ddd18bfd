import sql from 'sql-template-tag';
import { MAX_UPCOMING_SESSIONS } from '@teeward/rules/academy/limits';
import { isTooFarAhead, TOO_FAR_AHEAD_MESSAGE } from '@teeward/rules/events/plan';
import { EARNINGS_HELD_AFTER_END } from '@teeward/rules/money/limits';
import { after, MINUTE } from '@teeward/rules/time';
import { invalidField } from '../../lib/errors.js';

export const toTimeColumns = (startsAt, durationMin) => {
  const endsAt = after(startsAt, durationMin * MINUTE);
  return { startsAt, endsAt, earningsDueAt: after(endsAt, EARNINGS_HELD_AFTER_END) };
};

/** Throws unless `session` fits its offering's schedule. Requires the offering's row lock. */
export const requireFreeSlot = async (tx, session) => {
  const now = tx.clock.now();
  if (session.startsAt <= now) throw invalidField('startsAt', "Choose a time that hasn't passed.");
  if (isTooFarAhead(session.startsAt, now)) throw invalidField('startsAt', TOO_FAR_AHEAD_MESSAGE);

  const { sessionCount, hasOverlap } = await tx.db.row(sql`
    SELECT count(*) AS session_count,
      bool_or(starts_at < ${session.endsAt} AND ends_at > ${session.startsAt}) AS has_overlap
    FROM sessions
    WHERE offering_id = ${session.offeringId} AND cancelled_at IS NULL AND ends_at > ${now} AND id <> ${session.id}`);
  if (hasOverlap) throw invalidField('startsAt', 'That overlaps another time of this offering.');
  if (sessionCount >= MAX_UPCOMING_SESSIONS) {
    throw invalidField('startsAt', `An offering can have ${MAX_UPCOMING_SESSIONS} upcoming times at most.`);
  }
};
