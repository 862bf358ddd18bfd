import listEventsByIds from '../events/events.listByIds.service.js';
import listListingsByIds from '../shop/listings.listByIds.service.js';

/** Each returns those of `ids` that the viewer may see. */
const LOADERS = { event: listEventsByIds, listing: listListingsByIds };

/** Fills `{ type, id }` cards as they stand now, with only what this reader may see. */
const fillCards = async (ctx, viewer, cards) => {
  const subjects = new Map();
  for (const [type, load] of Object.entries(LOADERS)) {
    const ids = [...new Set(cards.filter((card) => card.type === type).map(({ id }) => id))];
    const loaded = ids.length > 0 ? await load(ctx, viewer, ids) : [];
    loaded.forEach((subject) => subjects.set(`${type}:${subject.id}`, subject));
  }
  return cards.map(({ type, id }) => {
    const subject = subjects.get(`${type}:${id}`);
    return {
      type, id, available: Boolean(subject), [type]: subject,
    };
  });
};

export const fillCard = async (ctx, viewer, card) => (await fillCards(ctx, viewer, [card]))[0];

export const withCardsFilled = async (ctx, viewer, messages) => {
  const cards = await fillCards(ctx, viewer, messages.flatMap(({ card }) => card ?? []));
  return messages.map((message) => (message.card ? { ...message, card: cards.shift() } : message));
};
