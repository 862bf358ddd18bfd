import { countOf } from '../text.js';
import { before, DAY, HOUR } from '../time.js';
import {
  MAX_DURATION, MAX_SHORT_NOTICE_ADVANCE, REMINDERS_BEFORE_START, SHORT_NOTICE,
} from './limits.js';

export const hostPartySize = ({ hostPlays, guests }) => Number(hostPlays) + guests.length;

/**
 * The rules between an event's fields, as `{ field: message }`. Times are Dates.
 * @param {number} otherSeats seats taken or held by golfers other than the host
 */
export const planProblems = (plan, now, otherSeats = 0) => {
  const problems = {};
  if (plan.startsAt <= now) problems.startsAt = 'Choose a start that is still ahead.';
  if (plan.endsAt <= plan.startsAt) problems.endsAt = 'The end must come after the start.';
  if (plan.endsAt - plan.startsAt > MAX_DURATION) {
    problems.endsAt = `An event can last ${MAX_DURATION / DAY} days at most.`;
  }
  if ((plan.handicapMin ?? -Infinity) > (plan.handicapMax ?? Infinity)) {
    problems.handicapMax = "The highest handicap can't be below the lowest.";
  }
  const taken = hostPartySize(plan) + otherSeats;
  if (taken > plan.capacity) {
    problems.capacity = `${taken} seats are taken or held, so allow at least ${taken} players.`;
  }
  return problems;
};

export const isShortNotice = (startsAt, now) => startsAt - now < SHORT_NOTICE;

/** Why an event with paid seats cannot move to `startsAt`, if it cannot. */
export const advanceProblem = (promisedStart, startsAt, now) => (
  isShortNotice(startsAt, now) && promisedStart - startsAt > MAX_SHORT_NOTICE_ADVANCE
    ? `Players have paid, so with under ${SHORT_NOTICE / HOUR} hours' notice the start can come forward by ${countOf(MAX_SHORT_NOTICE_ADVANCE / HOUR, 'hour')} at most.`
    : null
);

export const nextReminderAt = (startsAt, now) => (
  REMINDERS_BEFORE_START.map((lead) => before(startsAt, lead)).find((due) => due > now) ?? null
);
