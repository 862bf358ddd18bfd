import { ROSTER_STATES } from '@teeward/rules/events/labels';
import { formatOptionalHandicap } from '@teeward/rules/golfers/handicap';
import { LEVELS } from '@teeward/rules/golfers/labels';
import { decimalAmount } from '@teeward/rules/money/format';
import getRoster from './roster.get.service.js';

/** Returns the roster as `{ fields, data }` for `sendCsv`. */
export default async function exportRoster(ctx, viewer, eventId) {
  const { golfers, guests, takings: { currency } } = await getRoster(ctx, viewer, eventId);
  const golferRows = golfers.map(({ user, state, paidMinor }) => [
    user.displayName,
    ROSTER_STATES[state],
    formatOptionalHandicap(user.handicap),
    LEVELS[user.level],
    decimalAmount(paidMinor, currency),
  ]);
  const guestRows = guests.map((name) => [name, 'Guest', '', '', decimalAmount(0, currency)]);
  return {
    fields: ['Name', 'Status', 'Handicap', 'Level', `Paid (${currency})`],
    data: [...golferRows, ...guestRows],
  };
}
