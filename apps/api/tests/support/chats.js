import { randomUUID } from 'node:crypto';

/** One golfer's end of a chat. `send` takes text or a message's fields, and gives the reply. */
export const chatEnd = async (golfer, conversationId) => {
  const socket = await golfer.socket();
  const path = `/conversations/${conversationId}`;
  return {
    ...golfer,
    conversationId,
    live: socket,
    send: (content) => socket.emitWithAck('message:send', {
      id: randomUUID(), conversationId, ...(typeof content === 'string' ? { text: content } : content),
    }),
    page: async (query) => (await golfer.get(`${path}/messages`, query).expect(200)).body,
    read: (seq) => golfer.post(`${path}/read`, { seq }),
    chats: async () => (await golfer.get('/conversations')).body.conversations,
    unread: async () => (await golfer.get('/conversations/unread')).body.count,
  };
};

/** Both ends of a chat between two new, connected golfers. */
export const createChat = async (api, overrides) => {
  const golfers = await api.golfers(2, overrides);
  const conversationId = await api.connect(...golfers);
  return Promise.all(golfers.map((golfer) => chatEnd(golfer, conversationId)));
};
