import { formatHandicap } from '@teeward/rules/golfers/handicap';
import { NO_HANDICAP_COUNTS_AS } from '@teeward/rules/golfers/limits';

/** Returns the 'YYYY-MM-DD' part of a venue time from the API. */
export const getVenueDate = (venueTime) => venueTime.slice(0, 10);

export const describeEligibility = ({ myHandicap, withinLimits }) => {
  if (myHandicap === null) {
    return withinLimits ? 'You qualify with no handicap' : `No handicap yet counts as ${NO_HANDICAP_COUNTS_AS}`;
  }
  return `${withinLimits ? 'You qualify at' : 'Yours is'} ${formatHandicap(myHandicap)}`;
};
