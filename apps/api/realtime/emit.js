import { afterCommit } from '../lib/transaction.js';

export const userRoom = (userId) => `user:${userId}`;
export const signInRoom = (signInId) => `sign-in:${signInId}`;

/** Sends after commit, at most once. Whatever a phone misses, it fetches over REST. */
export const emitToRooms = (ctx, rooms, event, payload) => {
  // socket.io reads an empty list of rooms as "everyone".
  if (rooms.length > 0) afterCommit(ctx, () => ctx.io.to(rooms).emit(event, payload));
};

export const emitToUsers = (ctx, userIds, event, payload) => (
  emitToRooms(ctx, userIds.map(userRoom), event, payload)
);

export const closeSockets = (ctx, rooms) => {
  if (rooms.length > 0) afterCommit(ctx, () => ctx.io.in(rooms).disconnectSockets(true));
};
