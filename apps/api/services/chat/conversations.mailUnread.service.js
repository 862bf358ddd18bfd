import sql from 'sql-template-tag';
import { formatPreview } from '@teeward/rules/chat/labels';
import { MAIL_UNREAD_AFTER } from '@teeward/rules/chat/limits';
import { before } from '@teeward/rules/time';
import forEachDue from '../../lib/forEachDue.js';
import isDueBy from '../../lib/isDueBy.js';
import { inTransaction } from '../../lib/transaction.js';
import notify from '../notifications/notify.js';
import { conversationView, selectConversations } from './conversationView.js';

const isDue = (ctx) => sql`${isDueBy('unread_since', before(ctx.clock.now(), MAIL_UNREAD_AFTER))} AND NOT unread_mailed`;

const notifyUnreadMember = async (tx, { conversationId, userId }) => {
  // IS TRUE keeps the lookup on the primary key, instead of the index of all due members.
  const claimed = await tx.db.run(sql`
    UPDATE conversation_members SET unread_mailed = true
    WHERE conversation_id = ${conversationId} AND user_id = ${userId} AND (${isDue(tx)}) IS TRUE`);
  const row = claimed && await tx.db.row(sql`
    ${selectConversations(userId)} WHERE m.conversation_id = ${conversationId}`);
  if (!row || row.closed) return;

  const { user, unreadCount, lastMessage } = conversationView(row, { id: userId });
  await notify(tx, [userId], {
    kind: 'chat',
    title: `${user.displayName} sent you ${unreadCount === 1 ? 'a message' : `${unreadCount} messages`}`,
    body: formatPreview(lastMessage),
    subject: { type: 'conversation', id: conversationId },
    actorId: user.id,
  });
};

/** Tells a golfer of a chat they have left unread, and not again until they have read it. */
export default async function mailUnreadChats(ctx) {
  const due = await ctx.db.rows(sql`
    SELECT conversation_id, user_id FROM conversation_members WHERE ${isDue(ctx)}`);
  await forEachDue(due, (member) => inTransaction(ctx, (tx) => notifyUnreadMember(tx, member)));
}
