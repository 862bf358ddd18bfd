import sql from 'sql-template-tag';
import { NotFoundError } from '../../lib/errors.js';
import { conversationView, selectConversations } from './conversationView.js';

export default async function getConversation(ctx, viewer, conversationId) {
  const row = await ctx.db.row(sql`
    ${selectConversations(viewer.id)} WHERE m.conversation_id = ${conversationId}`);
  if (!row) throw new NotFoundError('chat');
  return conversationView(row, viewer);
}
