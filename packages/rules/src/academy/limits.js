import { MINUTE } from '../time.js';

export const TITLE_LENGTH = { min: 3, max: 80 };
export const DESCRIPTION_LENGTH = { max: 2000 };
export const DURATION_MINUTES = { min: 10, max: 720 };
export const SEATS = { min: 1, max: 100 };
export const MAX_UPCOMING_SESSIONS = 100;

export const UNPAID_BOOKING_TIMEOUT = 30 * MINUTE;

export const SHOP_NAME_LENGTH = { min: 2, max: 60 };
export const APPLICATION_DETAILS_LENGTH = { min: 10, max: 2000 };
