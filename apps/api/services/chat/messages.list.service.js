import sql from 'sql-template-tag';
import keyset from '../../lib/paging.js';
import { withCardsFilled } from './cards.js';
import { getMembership } from './membership.js';
import messageView from './messageView.js';

const bySeq = [['seq', 'seq', 'bigint']];
const newestFirst = keyset('DESC', bySeq);
const oldestFirst = keyset('ASC', bySeq);

/** Pages back through history or, given `after`, forward through what a phone has missed. */
export default async function listMessages(ctx, viewer, conversationId, query) {
  const membership = await getMembership(ctx, viewer, conversationId);
  const order = query.after === undefined ? newestFirst : oldestFirst;
  const { rows, pagination } = order.page(await ctx.db.rows(sql`
    SELECT * FROM messages
    WHERE conversation_id = ${conversationId} AND seq > ${query.after ?? 0} AND ${order.after(query)}
    ${order.orderAndLimit(query)}`), query);
  const messages = rows.map((row) => messageView(row, viewer, membership));
  return { messages: await withCardsFilled(ctx, viewer, messages), pagination };
}
