import { DAY, HOUR } from '../time.js';

export const TITLE_LENGTH = { min: 3, max: 80 };
export const DESCRIPTION_LENGTH = { max: 2000 };
export const GUEST_NAME_LENGTH = { max: 40 };
export const CANCEL_REASON_LENGTH = { max: 300 };
export const ANNOUNCEMENT_LENGTH = { max: 1000 };
export const SEARCH_LENGTH = { max: 100 };
export const CAPACITY = { min: 2, max: 200 };
export const USUAL_DURATION = 4.5 * HOUR;
export const MAX_DURATION = 14 * DAY;
export const MAX_YEARS_AHEAD = 10;

export const APPROVAL_HOLD = 24 * HOUR;
export const WAITLIST_HOLD = 12 * HOUR;
/** This close to the start, a freed seat goes to whoever joins first. */
export const WAITLIST_OPEN_CALL = 24 * HOUR;
export const SHORT_NOTICE = 24 * HOUR;
export const MAX_SHORT_NOTICE_ADVANCE = HOUR;
/** Earliest first. */
export const REMINDERS_BEFORE_START = [24 * HOUR, 2 * HOUR];

export const NEARBY_ALERTS_PER_EVENT = 20;
export const NEARBY_ALERTS_PER_DAY = 3;
/** The hour at which morning, midday, afternoon and evening begin. */
export const DAY_PART_START_HOURS = [0, 11, 14, 17];

export const PLAYERS_PER_ROW = 3;
export const MAX_PINS = 300;
export const ANNOUNCEMENTS_SHOWN = 10;
