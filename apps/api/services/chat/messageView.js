/** A `messages` row for its reader. `closed` says that the other golfer deleted their account. */
export default function messageView(row, viewer, { closed }) {
  const anonymous = closed && row.senderId !== viewer.id;
  return {
    id: row.id,
    conversationId: row.conversationId,
    seq: row.seq,
    senderId: anonymous ? null : row.senderId,
    text: row.text,
    imageUrl: anonymous ? null : row.imageUrl,
    card: row.cardType && { type: row.cardType, id: row.cardId },
    createdAt: row.createdAt,
  };
}
