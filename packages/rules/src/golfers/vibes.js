// A vibe's position is its bit in stored masks: add new ones at the end.
export const VIBES = {
  relaxed: 'Relaxed',
  competitive: 'Competitive',
  'music-on': 'Music on',
  walking: 'Walking',
  cart: 'Cart',
  beverages: 'Beverages',
  'fast-pace': 'Fast pace',
  learning: 'Learning',
};

export const vibeMask = (tags) => Object.keys(VIBES)
  .reduce((mask, key, bit) => (tags.includes(key) ? mask + 2 ** bit : mask), 0);
