import { matchesSearch } from '../../utils/text';

const SECTION_TITLES = {
  requested: 'Requests',
  held: 'Seats held',
  going: 'Going',
  waitlisted: 'Waitlist',
  left: 'Left too late for a refund',
};

/** Flattens the roster rows that match `searchText` into 'heading', 'golfer' and 'guest' items. */
export default function buildRosterItems({ golfers, guests }, searchText) {
  const golferItems = golfers.map((entry) => ({
    type: 'golfer', id: entry.user.id, name: entry.user.displayName, state: entry.state, entry,
  }));
  const guestItems = guests.map((name, index) => ({
    type: 'guest', id: `guest-${index}`, name, state: 'going',
  }));
  const matches = [...golferItems, ...guestItems]
    .filter(({ name }) => matchesSearch(name, searchText));

  return Object.entries(SECTION_TITLES).flatMap(([state, title]) => {
    const items = matches.filter((item) => item.state === state);
    return items.length > 0 ? [{ type: 'heading', id: state, title: `${title} (${items.length})` }, ...items] : [];
  });
}
