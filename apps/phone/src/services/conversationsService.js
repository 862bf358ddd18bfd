import { MESSAGE_PAGE_SIZE, SEND_TIMEOUT } from '@teeward/rules/chat/limits';
import { EVENTS_KEY } from './eventsService';
import RequestError from './RequestError';

const SERVER_ERROR_CODES = ['internal', 'service_unavailable'];

export const CONVERSATIONS_KEY = ['conversations'];
export const CONVERSATION_LIST_KEY = [...CONVERSATIONS_KEY, 'list'];
export const UNREAD_MESSAGES_KEY = [...CONVERSATIONS_KEY, 'unread'];
export const getConversationKey = (id) => [...CONVERSATIONS_KEY, 'detail', id];
export const getThreadKey = (id) => [...CONVERSATIONS_KEY, 'thread', id];
// An event card is under EVENTS_KEY, so that whatever refetches events also refetches it.
export const getCardKey = ({ type, id }) => [...(type === 'event' ? EVENTS_KEY : CONVERSATIONS_KEY), 'card', id];

export const listConversations = (api, cursor) => api.get('/conversations', { cursor });

export const countUnreadMessages = async (api) => (await api.get('/conversations/unread')).count;

export const getConversation = async (api, id) => (await api.get(`/conversations/${id}`)).conversation;

export const openConversation = async (api, userId) => (
  await api.post('/conversations', { userId })
).conversation;

/** Resolves to one page of messages, newest first. */
export const listMessages = (api, id, cursor) => (
  api.get(`/conversations/${id}/messages`, { cursor, limit: MESSAGE_PAGE_SIZE })
);

export const markConversationRead = (api, id, seq) => api.post(`/conversations/${id}/read`, { seq });

export const getCard = async (api, { type, id }) => (await api.get('/conversations/card', { type, id })).card;

/** Resolves to the stored message or throws a RequestError. Idempotent per `message.id`. */
export const sendMessage = async (socket, message) => {
  const acknowledgement = await socket.timeout(SEND_TIMEOUT).emitWithAck('message:send', message)
    .catch(() => { throw new RequestError(); });
  if (acknowledgement.success) return acknowledgement.message;
  // An acknowledgement has no HTTP status, which RequestError needs to decide `retryable`.
  const status = SERVER_ERROR_CODES.includes(acknowledgement.code) ? 500 : 400;
  throw new RequestError({ response: { status, data: acknowledgement } });
};
