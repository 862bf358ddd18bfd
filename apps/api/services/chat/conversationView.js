import sql from 'sql-template-tag';
import { publicGolfer } from '../people/golfers.js';
import { readableChats } from './membership.js';
import messageView from './messageView.js';

// Sending marks a chat read, so everything past read_seq came from the other golfer.
export const selectConversations = (viewerId) => sql`
  SELECT m.conversation_id, coalesce(m.active_at, c.created_at) AS active_at, c.last_seq - m.read_seq AS unread_count,
    other.status = 'deleted' AS closed, ${publicGolfer('other')} AS golfer,
    last.id, last.seq, last.sender_id, last.text, last.image_url, last.card_type, last.card_id, last.created_at
  FROM ${readableChats(viewerId)}
  JOIN conversations c ON c.id = m.conversation_id
  LEFT JOIN messages last ON last.conversation_id = c.id AND last.seq = c.last_seq`;

export const conversationView = (row, viewer) => ({
  id: row.conversationId,
  user: row.closed ? null : row.golfer,
  closed: row.closed,
  unreadCount: row.unreadCount,
  lastMessage: row.id && messageView(row, viewer, row),
  activeAt: row.activeAt,
});
