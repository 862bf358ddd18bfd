import { FIXED_USER } from '../../../../dev/stand-ins/signIn';

export const TESS = {
  id: '5b0e7c0e-6a54-4f0b-9a55-0d5c5f0a7e02',
  displayName: 'Tess Sandoval',
  photoUrl: null,
  gender: 'female',
  handicap: -2.4,
  level: 'expert',
  vibeTags: ['competitive', 'walking'],
  isInstructor: false,
  isShop: false,
  shopName: null,
  score: 87,
  sharedSlots: FIXED_USER.availability,
};

export const CONVERSATION = {
  id: 'chat-1', user: TESS, closed: false, unreadCount: 0, lastMessage: null, activeAt: '2030-05-01T15:00:00.000Z',
};

export const CONNECTION = { id: 'connection-1', user: TESS, conversationId: CONVERSATION.id };

export const createMessage = (seq, overrides) => ({
  id: `message-${seq}`,
  conversationId: CONVERSATION.id,
  seq,
  senderId: TESS.id,
  text: `Text ${seq}`,
  imageUrl: null,
  card: null,
  createdAt: CONVERSATION.activeAt,
  ...overrides,
});
