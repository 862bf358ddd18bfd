import { DAY, MINUTE } from '../time.js';

export const LISTING_TITLE_LENGTH = { min: 3, max: 80 };
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_BRAND_LENGTH = 40;
export const MAX_SIZE_LENGTH = 20;
export const MAX_LISTING_PHOTOS = 8;
export const MAX_QUANTITY = 9999;
export const MAX_PRIVATE_QUANTITY = 1;
export const LOFT_DEGREES = { min: 1, max: 70 };
export const OTHER_LISTINGS_SHOWN = 6;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_SEARCH_WORD_LENGTH = 40;
export const MIN_CORRECTED_WORD_LENGTH = 4;

export const MAX_ADDRESS_LINE_LENGTH = 100;
export const MAX_POSTCODE_LENGTH = 16;
export const MAX_SAVED_ADDRESSES = 20;

export const MAX_UNPAID_ORDERS = 5;
export const UNPAID_CANCELLED_AFTER = 30 * MINUTE;
export const SHIP_REMINDER_AFTER = 3 * DAY;
export const BUYER_MAY_CANCEL_AFTER = 5 * DAY;
export const UNSHIPPED_REFUNDED_AFTER = 14 * DAY;
export const DELIVERY_WARNING_AFTER = 12 * DAY;
export const DELIVERED_AFTER = 14 * DAY;

export const CARRIER_NAME_LENGTH = { min: 2, max: 40 };
export const TRACKING_NO_LENGTH = { min: 3, max: 60 };
export const MAX_DISPUTE_PHOTOS = 4;
export const MAX_DISPUTE_TEXT_LENGTH = 2000;
