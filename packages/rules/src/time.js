export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const after = (instant, ms) => new Date(new Date(instant).getTime() + ms);
export const before = (instant, ms) => after(instant, -ms);
export const earliest = (...dates) => new Date(Math.min(...dates));
