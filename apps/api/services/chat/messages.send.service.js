import { CLOSED_CHAT_MESSAGE } from '@teeward/rules/chat/labels';
import sql from 'sql-template-tag';
import isRepeatedCreate from '../../lib/clientIds.js';
import { ConflictError, NotFoundError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import postMessage from '../messages/messages.post.service.js';
import { lockGolfer } from '../people/golferLocks.js';
import attachPhotos from '../photos/photos.attach.service.js';
import { fillCard, withCardsFilled } from './cards.js';
import { getMembership } from './membership.js';
import messageView from './messageView.js';

const storeMessage = async (tx, viewer, input) => {
  const { id, imageUrl, card } = input;
  lockGolfer(tx, viewer.id);
  const isRepeat = await isRepeatedCreate(tx, {
    table: 'messages', ownerColumn: 'sender_id', id, ownerId: viewer.id,
  });
  const membership = await getMembership(tx, viewer, input.conversationId);
  if (isRepeat) {
    return messageView(await tx.db.row(sql`SELECT * FROM messages WHERE id = ${id}`), viewer, membership);
  }

  if (membership.closed) throw new ConflictError('wrong_state', CLOSED_CHAT_MESSAGE);
  if (card && !(await fillCard(tx, viewer, card)).available) throw new NotFoundError(card.type);
  if (imageUrl) {
    await attachPhotos(tx, { type: 'message', id }, { ownerId: viewer.id, urls: [imageUrl], field: 'imageUrl' });
  }
  return postMessage(tx, { ...input, senderId: viewer.id });
};

export default async function sendMessage(ctx, viewer, input) {
  const stored = await inTransaction(ctx, (tx) => storeMessage(tx, viewer, input));
  const [message] = await withCardsFilled(ctx, viewer, [stored]);
  return message;
}
