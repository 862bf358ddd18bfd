import { z } from 'zod';
import {
  choice, id, optional, pageQuery, photoUrl, queryNumber, text, wholeNumber,
} from '../fields.js';
import { CARD_TYPES } from './labels.js';
import { MAX_MESSAGE_LENGTH, MAX_SEQ } from './limits.js';

const CARD_HINT = 'A card shows an event or a listing.';

const seq = wholeNumber("A message's number", { min: 0, max: MAX_SEQ });

export const cardSchema = z.object(
  { type: choice(CARD_TYPES, CARD_HINT), id },
  { error: CARD_HINT },
);

export const messageSchema = z.object({
  id,
  conversationId: id,
  text: optional(text('A message', { max: MAX_MESSAGE_LENGTH, multiline: true })),
  imageUrl: optional(photoUrl),
  card: optional(cardSchema),
}).refine((message) => message.text || message.imageUrl || message.card, {
  path: ['text'], error: 'Write a message or add a photo.',
});

export const openConversationSchema = z.object({ userId: id });

export const messagesQuery = pageQuery.extend({ after: queryNumber(seq) });

export const readUpToSchema = z.object({ seq });
