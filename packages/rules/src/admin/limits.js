import { HOUR } from '../time.js';

export const ADMIN_SESSION_LIFETIME = 12 * HOUR;
export const ADMIN_NOTE_LENGTH = { max: 500 };
export const ADMIN_SEARCH_LENGTH = { max: 254 };
