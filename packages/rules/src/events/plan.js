import { HANDICAP_RANGE_ERROR, isHandicapRangeValid } from '../golfers/handicap.js';
import { countOf } from '../text.js';
import { before, DAY, HOUR } from '../time.js';
import {
  DAY_PART_START_HOURS, MAX_DURATION, MAX_SHORT_NOTICE_ADVANCE, MAX_YEARS_AHEAD,
  REMINDERS_BEFORE_START, SHORT_NOTICE,
} from './limits.js';

export const getHostPartySize = ({ hostPlays, guests }) => Number(hostPlays) + guests.length;

export const TOO_FAR_AHEAD_MESSAGE = `Choose a start within the next ${MAX_YEARS_AHEAD} years.`;

export const isTooFarAhead = (startsAt, now) => startsAt - now > MAX_YEARS_AHEAD * 365.25 * DAY;

/**
 * Returns the cross-field errors of `plan`, as `{ field: message }`. Times are Dates.
 * @param {number} otherSeatCount seats taken or held by golfers other than the host
 */
export const validatePlan = (plan, now, otherSeatCount = 0) => {
  const errors = {};
  if (plan.startsAt <= now) errors.startsAt = 'Choose a start that is still ahead.';
  if (isTooFarAhead(plan.startsAt, now)) errors.startsAt = TOO_FAR_AHEAD_MESSAGE;
  if (plan.endsAt <= plan.startsAt) errors.endsAt = 'The end must come after the start.';
  if (plan.endsAt - plan.startsAt > MAX_DURATION) {
    errors.endsAt = `An event can last ${MAX_DURATION / DAY} days at most.`;
  }
  if (!isHandicapRangeValid(plan)) errors.handicapMax = HANDICAP_RANGE_ERROR;
  const taken = getHostPartySize(plan) + otherSeatCount;
  if (taken > plan.capacity) {
    errors.capacity = `${taken} seats are taken or held, so allow at least ${taken} players.`;
  }
  return errors;
};

export const isShortNotice = (startsAt, now) => startsAt - now < SHORT_NOTICE;

/** Returns the error message if an event with paid seats cannot move to `startsAt`, else null. */
export const validateAdvance = (promisedStart, startsAt, now) => (
  isShortNotice(startsAt, now) && promisedStart - startsAt > MAX_SHORT_NOTICE_ADVANCE
    ? `Players have paid, so with under ${SHORT_NOTICE / HOUR} hours' notice the start can come forward by ${countOf(MAX_SHORT_NOTICE_ADVANCE / HOUR, 'hour')} at most.`
    : null
);

/** The index in DAY_PARTS of the part of the day that contains `hour` (0 to 23). */
export const getDayPartIndex = (hour) => (
  DAY_PART_START_HOURS.findLastIndex((startHour) => startHour <= hour)
);

export const getNextReminderAt = (startsAt, now) => (
  REMINDERS_BEFORE_START.map((lead) => before(startsAt, lead)).find((due) => due > now) ?? null
);
