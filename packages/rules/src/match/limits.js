import { DAY } from '../time.js';

export const SCORE_WEIGHTS = { handicap: 40, vibes: 35, availability: 25 };
/** Handicaps this far apart, or further, earn nothing. */
export const HANDICAP_SPAN = 20;
export const MAX_CANDIDATES = 50;
export const PASS_LASTS = 30 * DAY;
/** Connect from a profile mails a stranger, so it is rationed. */
export const CONNECT_REQUESTS_PER_DAY = 50;
/** The phone asks for more candidates once this few are left. */
export const LOW_STACK = 5;
