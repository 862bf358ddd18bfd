import { randomUUID } from 'node:crypto';
import sendMessage from '../../../apps/api/services/chat/messages.send.service.js';
import { findViewer } from '../../../apps/api/services/people/golfers.js';

/** Connects Morgan and Tess. `sendAsTess(fields)` stores a message from Tess. */
export default async function createChat(api) {
  const morgan = await api.createGolfer({ displayName: 'Morgan Reyes' });
  const tess = await api.createGolfer({ displayName: 'Tess Sandoval', payout: true });
  const conversationId = await api.connectGolfers(morgan, tess);
  const sender = await findViewer(api.ctx, tess.id);
  return {
    morgan,
    tess,
    path: `/conversations/${conversationId}`,
    sendAsTess: (fields) => (
      sendMessage(api.ctx, sender, { id: randomUUID(), conversationId, ...fields })
    ),
  };
}
