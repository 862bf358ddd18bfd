import { DAY, HOUR, MINUTE } from '../time.js';

export const CODE_DIGITS = 6;
export const CODE_LIFETIME = 10 * MINUTE;
export const MAX_CODE_TRIES = 5;
export const CODE_REQUESTS = { max: 5, per: HOUR };
export const PASSWORD_GUESSES = { max: 10, per: 15 * MINUTE };

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_BYTES = 72;
/** Applies to a password, code or token as received, before it is normalised or hashed. */
export const MAX_CREDENTIAL_LENGTH = 1000;

export const ACCESS_TOKEN_LIFETIME = 15 * MINUTE;
export const REFRESH_TOKEN_IDLE_LIFETIME = 30 * DAY;
