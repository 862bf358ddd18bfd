import { addToBatch, afterCommit, isInTransaction } from '../lib/transaction.js';

export const userRoom = (userId) => `user:${userId}`;
export const signInRoom = (signInId) => `sign-in:${signInId}`;

export const BROADCASTS_EVENT = 'broadcasts';

export const emitToLocalSockets = (io, broadcasts) => {
  const occupiedRooms = io.sockets.adapter.rooms;
  for (const { rooms, event, payload } of broadcasts) {
    // socket.io would serialise the payload even with no recipient.
    if (rooms.some((room) => occupiedRooms.has(room))) io.local.to(rooms).emit(event, payload);
  }
};

// One NOTIFY carries all of a transaction's events to the other nodes, in order.
const publishBroadcasts = (ctx, broadcasts) => afterCommit(ctx, () => {
  emitToLocalSockets(ctx.io, broadcasts);
  ctx.io.serverSideEmit(BROADCASTS_EVENT, broadcasts);
});

/** Emits after commit, at most once. Clients fetch missed events over REST. */
export const emitToRooms = (ctx, rooms, event, payload) => {
  // socket.io reads an empty list of rooms as "everyone".
  if (rooms.length === 0) return;
  const broadcast = { rooms, event, payload };
  if (isInTransaction(ctx)) addToBatch(ctx, publishBroadcasts, broadcast);
  else publishBroadcasts(ctx, [broadcast]);
};

export const emitToUsers = (ctx, userIds, event, payload) => (
  emitToRooms(ctx, userIds.map(userRoom), event, payload)
);

export const closeSockets = (ctx, rooms) => {
  if (rooms.length > 0) afterCommit(ctx, () => ctx.io.in(rooms).disconnectSockets(true));
};
