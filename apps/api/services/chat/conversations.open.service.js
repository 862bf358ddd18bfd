import { ForbiddenError, invalidField } from '../../lib/errors.js';
import openConversation from '../messages/conversations.js';
import { getVisibleGolfer } from '../people/visibility.js';
import getConversation from './conversations.get.service.js';
import hasReasonToMessage from './reasons.js';

export default async function openConversationWith(ctx, viewer, { userId }) {
  if (userId === viewer.id) throw invalidField('userId', "You can't message yourself.");
  const { displayName } = await getVisibleGolfer(ctx, viewer.id, userId);
  if (!await hasReasonToMessage(ctx, viewer, userId)) {
    throw new ForbiddenError(`You can message ${displayName} once you've both chosen Connect.`);
  }
  return getConversation(ctx, viewer, await openConversation(ctx, viewer.id, userId));
}
