import sql from 'sql-template-tag';
import keyset from '../../lib/paging.js';
import { conversationView, selectConversations } from './conversationView.js';

const latestFirst = keyset('DESC', [
  ['m.active_at', 'activeAt', 'timestamptz'], ['m.conversation_id', 'conversationId', 'uuid'],
]);

/** A chat with no message is listed only for a match, so opening one and leaving tells nobody. */
export default async function listConversations(ctx, viewer, query) {
  const { rows, pagination } = latestFirst.page(await ctx.db.rows(sql`
    ${selectConversations(viewer.id)}
    WHERE ${latestFirst.after(query)} AND (c.last_seq > 0
      OR EXISTS (SELECT FROM connections WHERE user_id = ${viewer.id} AND other_id = m.other_id))
    ${latestFirst.orderAndLimit(query)}`), query);
  return { conversations: rows.map((row) => conversationView(row, viewer)), pagination };
}
