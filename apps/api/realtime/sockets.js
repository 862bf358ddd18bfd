import { MemoryStore } from 'express-rate-limit';
import { MINUTE } from '@teeward/rules/time';
import { RateLimitedError } from '../lib/errors.js';
import failureReply from '../lib/failureReply.js';
import { readAccessToken } from '../services/auth/accessTokens.js';
import { loadViewer, requireProfile } from '../services/auth/viewer.js';
import chatHandlers from './chat.handlers.js';
import { signInRoom, userRoom } from './emit.js';
import eventHandlers from './events.handlers.js';

const EVENTS_PER_MINUTE = 300;

/** Each takes `(ctx, viewer, input, socket)` and gives what to acknowledge with. */
export const socketHandlers = { ...chatHandlers, ...eventHandlers };

export const acceptSockets = (ctx) => {
  const counts = new MemoryStore();
  counts.init({ windowMs: MINUTE });

  const answer = async (socket, handle, input) => {
    try {
      const { totalHits } = await counts.increment(socket.data.userId);
      if (totalHits > EVENTS_PER_MINUTE * ctx.config.rateLimitFactor) throw new RateLimitedError();
      const viewer = requireProfile(await loadViewer(ctx, socket.data.signInId));
      return { success: true, ...await handle(ctx, viewer, input, socket) };
    } catch (error) {
      return failureReply(error, ctx.log).body;
    }
  };

  ctx.io.use(async (socket, next) => {
    try {
      const signInId = readAccessToken(ctx, socket.handshake.auth.token);
      const viewer = await loadViewer(ctx, signInId);
      Object.assign(socket.data, { signInId, userId: viewer.id });
      next();
    } catch (error) {
      const { body } = failureReply(error, ctx.log);
      next(Object.assign(new Error(body.message), { data: body }));
    }
  });

  ctx.io.on('connection', (socket) => {
    socket.join([userRoom(socket.data.userId), signInRoom(socket.data.signInId)]);
    // A sign-out between the check above and joining the rooms would have missed this socket.
    loadViewer(ctx, socket.data.signInId).catch(() => socket.disconnect(true));

    // One at a time, so that messages sent in a burst are stored in the order they were sent.
    let turn = Promise.resolve();
    Object.entries(socketHandlers).forEach(([event, handle]) => {
      socket.on(event, (...args) => {
        const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
        turn = turn.then(() => answer(socket, handle, args[0])).then(acknowledge);
      });
    });
  });
};
