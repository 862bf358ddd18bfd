/** Deadlines are compared with a handed-in clock, never with the database's. */
export const systemClock = { now: () => new Date() };
