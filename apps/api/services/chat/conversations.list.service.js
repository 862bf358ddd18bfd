import sql from 'sql-template-tag';
import keyset, { fetchPage } from '../../lib/paging.js';
import { conversationView, selectConversations } from './conversationView.js';

const latestFirst = keyset('DESC', [
  ['m.active_at', 'activeAt', 'timestamptz'], ['m.conversation_id', 'conversationId', 'uuid'],
]);

/** A chat with no message is listed only for a match, so opening one and leaving tells nobody. */
export default async function listConversations(ctx, viewer, query) {
  const { rows, pagination } = await fetchPage(ctx, latestFirst, query, sql`
    ${selectConversations(viewer.id)} WHERE m.active_at IS NOT NULL`);
  return { conversations: rows.map((row) => conversationView(row, viewer)), pagination };
}
