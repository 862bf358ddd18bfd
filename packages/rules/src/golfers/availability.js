export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
export const DAY_PARTS = ['Morning', 'Midday', 'Afternoon', 'Evening'];

export const slotBit = (day, part) => 2 ** (day * DAY_PARTS.length + part);

/** Packs a `boolean[7][4]` grid, Monday first, into one integer. */
export const availabilityMask = (grid) => grid.flat()
  .reduce((mask, free, slot) => (free ? mask + 2 ** slot : mask), 0);

export const availabilityGrid = (mask) => WEEKDAYS.map((_name, day) => (
  DAY_PARTS.map((_label, part) => Math.floor(mask / slotBit(day, part)) % 2 === 1)
));
