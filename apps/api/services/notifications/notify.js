import { randomUUID } from 'node:crypto';
import sql, { raw } from 'sql-template-tag';
import { NOTIFICATION_KINDS } from '@teeward/rules/notifications/kinds';
import { addToBatch, inTransaction } from '../../lib/transaction.js';
import { emitToUsers } from '../../realtime/emit.js';
import { actorVisibleTo, notificationView } from './notificationView.js';

const MAIL_FOOTER = 'Open Teeward to see more. You choose which e-mails you get under Profile, Settings, Notifications.';

const insertNotifications = (tx, notices) => {
  const records = notices.flatMap((notice, noticeIndex) => (
    [...new Set(notice.userIds)].map((userId) => ({
      notice_index: noticeIndex,
      id: randomUUID(),
      user_id: userId,
      actor_id: notice.actorId,
      kind: notice.kind,
      title: notice.title,
      body: notice.body,
      subject_type: notice.subject?.type,
      subject_id: notice.subject?.id,
    }))
  ));
  // OFFSET 0 keeps the recipient lookup on the primary key, whatever the estimated record count.
  return tx.db.rows(sql`
    WITH deliverable AS (
      SELECT n.*, ${tx.clock.now()}::timestamptz AS created_at, recipient.*
      FROM json_to_recordset(${JSON.stringify(records)}) AS n (notice_index integer, id uuid, user_id uuid,
        actor_id uuid, kind text, title text, body text, subject_type text, subject_id uuid)
      CROSS JOIN LATERAL (
        SELECT a.email, n.kind = ANY(u.muted_kinds) AS muted FROM users u JOIN accounts a ON a.id = u.id
        WHERE u.id = n.user_id AND u.status <> 'deleted' OFFSET 0
      ) recipient
      WHERE ${actorVisibleTo(raw('n.user_id'), raw('n.actor_id'))}
    ), inserted AS (
      INSERT INTO notifications (id, user_id, actor_id, kind, title, body, subject_type, subject_id, created_at)
      SELECT id, user_id, actor_id, kind, title, body, subject_type, subject_id, created_at FROM deliverable
    )
    SELECT *, NULL AS read_at FROM deliverable`);
};

const sendNotices = async (tx, notices) => {
  const mails = [];
  for (const row of await insertNotifications(tx, notices)) {
    emitToUsers(tx, [row.userId], 'notification:new', { notification: notificationView(row), muted: row.muted });
    const { mail = {} } = notices[row.noticeIndex];
    if (mail && !row.muted && NOTIFICATION_KINDS[row.kind].mailed) {
      mails.push({
        ...mail, to: row.email, subject: row.title, text: `${mail.text ?? row.body}\n\n${MAIL_FOOTER}`,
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
 * @param {object | false} [notice.mail] a longer `text` or an `icalEvent`; false sends no mail
 */
export default async function notify(ctx, userIds, notice) {
  if (userIds.length === 0) return;
  await inTransaction(ctx, (tx) => addToBatch(tx, sendNotices, { ...notice, userIds }));
}
