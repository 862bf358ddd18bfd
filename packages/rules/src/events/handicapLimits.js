import { countedHandicap, formatHandicap } from '../golfers/handicap.js';
import { NO_HANDICAP_COUNTS_AS } from '../golfers/limits.js';

export const isWithinLimits = ({ handicapMin, handicapMax }, handicap) => {
  const counted = countedHandicap(handicap);
  return counted >= (handicapMin ?? counted) && counted <= (handicapMax ?? counted);
};

/** "20.0 or better", "10.0 or higher" or "+2.0 to 8.0". Null with no limits. */
export const formatHandicapLimits = ({ handicapMin, handicapMax }) => {
  if (handicapMin === null) return handicapMax === null ? null : `${formatHandicap(handicapMax)} or better`;
  if (handicapMax === null) return `${formatHandicap(handicapMin)} or higher`;
  return `${formatHandicap(handicapMin)} to ${formatHandicap(handicapMax)}`;
};

/** @param {'Yours' | 'Theirs'} whose */
export const getLimitsRefusal = (event, handicap, whose = 'Yours') => {
  if (isWithinLimits(event, handicap)) return null;
  const actual = handicap === null
    ? `No handicap yet counts as ${NO_HANDICAP_COUNTS_AS}.`
    : `${whose} is ${formatHandicap(handicap)}.`;
  return { code: 'handicap_limit', message: `This event is for handicaps of ${formatHandicapLimits(event)}. ${actual}` };
};
