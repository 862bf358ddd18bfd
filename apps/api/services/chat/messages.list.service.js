import sql from 'sql-template-tag';
import keyset, { fetchPage } from '../../lib/paging.js';
import { withCardsFilled } from './cards.js';
import { getMembership } from './membership.js';
import messageView from './messageView.js';

const bySeq = [['seq', 'seq', 'bigint']];
const newestFirst = keyset('DESC', bySeq);
const oldestFirst = keyset('ASC', bySeq);

/** Returns a page, newest first. With `query.after`, returns later messages, oldest first. */
export default async function listMessages(ctx, viewer, conversationId, query) {
  const membership = await getMembership(ctx, viewer, conversationId);
  const order = query.after === undefined ? newestFirst : oldestFirst;
  const { rows, pagination } = await fetchPage(ctx, order, query, sql`
    SELECT * FROM messages
    WHERE conversation_id = ${conversationId} AND seq > ${query.after ?? 0}`);
  const messages = rows.map((row) => messageView(row, viewer, membership));
  return { messages: await withCardsFilled(ctx, viewer, messages), pagination };
}
