import { PREVIEW_LENGTH } from './limits.js';

export const CARD_TYPES = { event: 'Event', listing: 'Listing' };

export const DELETED_GOLFER = 'Deleted golfer';
export const CLOSED_CHAT_MESSAGE = 'This golfer has left Teeward, so the chat is closed.';

/** A message in one short line, for a list row, a banner or a mail. */
export const formatPreview = ({ text, imageUrl, card }) => {
  if (text) {
    const characters = [...text.replace(/\s+/g, ' ')];
    return characters.slice(0, PREVIEW_LENGTH).join('') + (characters.length > PREVIEW_LENGTH ? '…' : '');
  }
  if (card) return card.type === 'event' ? 'Shared an event' : 'Shared a listing';
  return imageUrl ? 'Sent a photo' : 'Photo removed';
};
