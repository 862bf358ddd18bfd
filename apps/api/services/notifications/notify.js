import sql, { raw } from 'sql-template-tag';
import { NOTIFICATION_KINDS } from '@teeward/rules/notifications/kinds';
import { inTransaction } from '../../lib/transaction.js';
import { emitToUsers } from '../../realtime/emit.js';
import { actorVisibleTo, notificationView } from './notificationView.js';

const MAIL_FOOTER = 'Open Teeward to see more. You choose which e-mails you get under Profile, Settings, Notifications.';

/**
 * Records a notification in each golfer's inbox, sends it over the socket and, for the kinds that
 * are mailed, queues its e-mail.
 *
 * @param {object} notice
 * @param {string} notice.kind a key of NOTIFICATION_KINDS
 * @param {{ type: string, id: string }} [notice.subject] what a tap opens: an event, order,
 *   listing, booking, offering, conversation or user
 * @param {string} [notice.actorId] the golfer that the text names. The notice is withheld from
 *   whoever may not see them, so one that must arrive names nobody.
 * @param {object | false} [notice.mail] a longer `text` or an `icalEvent`; false sends no mail
 */
export default async function notify(ctx, userIds, {
  kind, title, body, subject = null, actorId = null, mail = {},
}) {
  if (userIds.length === 0) return;
  await inTransaction(ctx, async (tx) => {
    const recorded = await tx.db.rows(sql`
      WITH recorded AS (
        INSERT INTO notifications (user_id, actor_id, kind, title, body, subject_type, subject_id, created_at)
        SELECT u.id, ${actorId}, ${kind}, ${title}, ${body}, ${subject?.type}, ${subject?.id}, ${tx.clock.now()}
        FROM users u
        WHERE u.id = ANY(${userIds}) AND u.status <> 'deleted'
          AND ${actorVisibleTo(raw('u.id'), sql`${actorId}::uuid`)}
        RETURNING *
      )
      SELECT n.*, a.email, n.kind = ANY(u.muted_kinds) AS muted
      FROM recorded n JOIN users u ON u.id = n.user_id JOIN accounts a ON a.id = n.user_id`);

    for (const row of recorded) {
      emitToUsers(tx, [row.userId], 'notification:new', { notification: notificationView(row), muted: row.muted });
    }
    if (!mail || !NOTIFICATION_KINDS[kind].mailed) return;
    await tx.jobs.enqueue(tx, 'mail', recorded.filter((row) => !row.muted).map((row) => ({
      ...mail, to: row.email, subject: title, text: `${mail.text ?? body}\n\n${MAIL_FOOTER}`,
    })));
  });
}
