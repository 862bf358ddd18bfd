import { watchSchema } from '@teeward/rules/events/schemas';
import { parse } from '../lib/parse.js';
import { getEventRoom } from '../services/events/seats.js';
import { getVisibleEvent } from '../services/events/viewerEvents.js';

export default {
  'event:watch': async (ctx, viewer, input, socket) => {
    const { eventId } = parse(watchSchema, input);
    await getVisibleEvent(ctx, eventId, viewer.id);
    await socket.join(getEventRoom(eventId));
  },
  'event:unwatch': async (_ctx, _viewer, input, socket) => {
    await socket.leave(getEventRoom(parse(watchSchema, input).eventId));
  },
};
