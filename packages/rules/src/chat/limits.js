import { MINUTE, SECOND } from '../time.js';

export const MAX_MESSAGE_LENGTH = 2000;
export const PREVIEW_LENGTH = 140;
export const MESSAGE_PAGE_SIZE = 30;
export const SEND_TIMEOUT = 10 * SECOND;
export const MAIL_UNREAD_AFTER = 10 * MINUTE;
/** The largest number that PostgreSQL's integer holds. */
export const MAX_SEQ = 2 ** 31 - 1;
