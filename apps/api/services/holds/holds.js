import sql from 'sql-template-tag';
import isDueBy from '../../lib/isDueBy.js';

// A subject is `{ type: 'event' | 'session' | 'listing', id }`. Lock its row before changing its
// holds. A lapsed hold stops counting at once, whether or not its row is still there.

const of = (subject) => sql`subject_id = ${subject.id} AND subject_type = ${subject.type}`;

/** SQL for how many are held now. `subject.id` may be a `raw` column. */
export const heldCount = (subject, now, { exceptUserId = null } = {}) => sql`(
  SELECT coalesce(sum(qty), 0) FROM holds
  WHERE ${of(subject)} AND expires_at > ${now} AND holds.user_id IS DISTINCT FROM ${exceptUserId})`;

/** Selects the expiry of the golfer's live hold. `subject.id` and `userId` may be `raw` columns. */
export const selectLiveHold = (subject, userId, now) => sql`
  SELECT expires_at FROM holds WHERE ${of(subject)} AND user_id = ${userId} AND expires_at > ${now}`;

export const findLiveHold = (ctx, subject, userId) => (
  ctx.db.row(selectLiveHold(subject, userId, ctx.clock.now()))
);

/** Replaces the golfer's hold on the subject, if they have one. */
export const buildHoldUpsert = (subject, {
  userId, expiresAt, qty = 1, reason = 'payment',
}) => sql`
  INSERT INTO holds (subject_type, subject_id, user_id, qty, reason, expires_at)
  VALUES (${subject.type}, ${subject.id}, ${userId}, ${qty}, ${reason}, ${expiresAt})
  ON CONFLICT (subject_id, subject_type, user_id) DO UPDATE
  SET qty = excluded.qty, reason = excluded.reason, expires_at = excluded.expires_at`;

export const placeHold = (tx, subject, hold) => tx.db.run(buildHoldUpsert(subject, hold));

/** Deletes one golfer's hold, or everyone's. */
export const buildHoldDelete = (subject, userId = null) => sql`
  DELETE FROM holds WHERE ${of(subject)} AND user_id = coalesce(${userId}, user_id)`;

export const releaseHolds = (tx, subject, userId) => tx.db.run(buildHoldDelete(subject, userId));

// The CASE expression matches holds_event_expiry_idx.
export const listEventsWithExpiredHolds = (ctx) => ctx.db.rows(sql`
  SELECT DISTINCT subject_id AS id FROM holds
  WHERE ${isDueBy("CASE subject_type WHEN 'event' THEN expires_at END", ctx.clock.now())}`);

export const releaseLapsedHolds = (tx, subject) => tx.db.rows(sql`
  DELETE FROM holds WHERE ${of(subject)} AND expires_at <= ${tx.clock.now()}
  RETURNING user_id, reason, expires_at`);
