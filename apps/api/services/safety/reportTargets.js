import sql from 'sql-template-tag';
import { NotFoundError } from '../../lib/errors.js';
import { readableChats } from '../chat/membership.js';
import { getVisibleEvent } from '../events/viewerEvents.js';
import { getVisibleGolfer } from '../people/visibility.js';
import getListing from '../shop/listings.get.service.js';

const joinLines = (...lines) => lines.filter(Boolean).join('\n');

const loadUserTarget = async (ctx, viewer, userId) => {
  const user = await getVisibleGolfer(ctx, viewer.id, userId);
  return {
    userId, title: user.displayName, text: user.shopName, photos: [user.photoUrl].filter(Boolean),
  };
};

const loadListingTarget = async (ctx, viewer, listingId) => {
  const listing = await getListing(ctx, viewer, listingId);
  return {
    userId: listing.sellerId,
    title: listing.title,
    text: joinLines(listing.brand, listing.description),
    photos: listing.photos,
  };
};

const loadEventTarget = async (ctx, viewer, eventId) => {
  const event = await getVisibleEvent(ctx, eventId, viewer.id);
  return {
    userId: event.hostId,
    title: event.title,
    text: joinLines(event.venueName, event.description),
    photos: [],
  };
};

const loadMessageTarget = async (ctx, viewer, messageId) => {
  const message = await ctx.db.row(sql`
    SELECT message.sender_id, message.text, message.image_url
    FROM ${readableChats(viewer.id)}
    JOIN messages message ON message.conversation_id = m.conversation_id
    WHERE message.id = ${messageId}`);
  if (!message) throw new NotFoundError('message');
  return {
    userId: message.senderId,
    title: null,
    text: message.text,
    photos: [message.imageUrl].filter(Boolean),
  };
};

const LOADERS = {
  user: loadUserTarget,
  listing: loadListingTarget,
  event: loadEventTarget,
  message: loadMessageTarget,
};

/** Returns `{ userId, title, text, photos }`, or throws 404 if `viewer` may not see the target. */
export default function loadReportTarget(ctx, viewer, { targetType, targetId }) {
  return LOADERS[targetType](ctx, viewer, targetId);
}
