import { randomUUID } from 'node:crypto';
import sql, { raw } from 'sql-template-tag';
import { NOTIFICATION_KINDS } from '@teeward/rules/notifications/kinds';
import { addToBatch, inTransaction } from '../../lib/transaction.js';
import { emitToUsers } from '../../realtime/emit.js';
import { actorVisibleTo, notificationView } from './notificationView.js';

const MAIL_FOOTER = 'Open Teeward to see more. You choose which e-mails you get under Profile, Settings, Notifications.';

/** Inserts the deliverable notifications, and returns `{ index, email, muted }` for each. */
const insertNotifications = (tx, notifications, createdAt) => tx.db.rows(sql`
  WITH deliverable AS (
    SELECT n.*, ${createdAt}::timestamptz AS created_at, recipient.*
    FROM json_to_recordset(${JSON.stringify(notifications)}) AS n (index integer, id uuid, "userId" uuid,
      "actorId" uuid, kind text, title text, body text, "subjectType" text, "subjectId" uuid)
    CROSS JOIN LATERAL (
      SELECT a.email, n.kind = ANY(u.muted_kinds) AS muted FROM users u JOIN accounts a ON a.id = u.id
      WHERE u.id = n."userId" AND u.status <> 'deleted'
      OFFSET 0 -- Keeps the lookup on the primary key, whatever the estimated record count.
    ) recipient
    WHERE ${actorVisibleTo(raw('n."userId"'), raw('n."actorId"'))}
  ), inserted AS (
    INSERT INTO notifications (id, user_id, actor_id, kind, title, body, subject_type, subject_id, created_at)
    SELECT id, "userId", "actorId", kind, title, body, "subjectType", "subjectId", created_at FROM deliverable
  )
  SELECT index, email, muted FROM deliverable`);

const toNotification = ({ notice, userId }, index) => ({
  index,
  id: randomUUID(),
  userId,
  actorId: notice.actorId,
  kind: notice.kind,
  title: notice.title,
  body: notice.body,
  subjectType: notice.subject?.type ?? null,
  subjectId: notice.subject?.id,
});

const sendNotices = async (tx, notices) => {
  const createdAt = tx.clock.now();
  const deliveries = notices.flatMap(({ notice, userIds }) => (
    [...new Set(userIds)].map((userId) => ({ notice, userId }))
  ));
  const notifications = deliveries.map(toNotification);

  const mails = [];
  for (const { index, email, muted } of await insertNotifications(tx, notifications, createdAt)) {
    const { notice, userId } = deliveries[index];
    const notification = notificationView({ createdAt, readAt: null, ...notifications[index] });
    emitToUsers(tx, [userId], 'notification:new', { notification, muted });
    if (!muted && NOTIFICATION_KINDS[notice.kind].mailed) {
      const { text = notice.body, icalEvent } = notice.mail ?? {};
      mails.push({
        to: email, subject: notice.title, text: `${text}\n\n${MAIL_FOOTER}`, icalEvent,
      });
    }
  }
  await tx.jobs.enqueue(tx, 'mail', mails);
};

/**
 * Records a notification in each golfer's inbox, sends it over the socket and, for the kinds that
 * are mailed, queues its e-mail. A transaction's notifications are written together before COMMIT.
 *
 * @param {object} notice
 * @param {string} notice.kind a key of NOTIFICATION_KINDS
 * @param {{ type: string, id: string }} [notice.subject] what a tap opens: an event, order,
 *   listing, booking, offering, conversation or user
 * @param {string} [notice.actorId] the golfer that the text names. The notice is withheld from
 *   whoever may not see them, so one that must arrive names nobody.
 * @param {object} [notice.mail] a longer `text` or an `icalEvent`
 */
export default async function notify(ctx, userIds, notice) {
  if (userIds.length === 0) return;
  await inTransaction(ctx, (tx) => addToBatch(tx, sendNotices, { notice, userIds }));
}
