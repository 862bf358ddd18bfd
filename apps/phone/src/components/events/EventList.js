import { StyleSheet } from 'react-native';
import { Column, spacing, Text } from '../../design-system';
import { formatLongDay, parseWallClock } from '../../utils/dates';
import PagedList from '../layout/PagedList';
import EventCard from './EventCard';
import { getVenueDate } from './eventText';

/** A PagedList of event summaries, with a heading above the first event of each venue date. */
export default function EventList({ query, ...props }) {
  const renderEvent = ({ item: event, index }) => {
    const previousEvent = query.data[index - 1];
    const isFirstOfDate = !previousEvent
      || getVenueDate(previousEvent.startsAt) !== getVenueDate(event.startsAt);
    return (
      <Column gap="sm">
        {isFirstOfDate && (
          <Text variant="overline" color="muted" role="heading" style={styles.date}>
            {formatLongDay(parseWallClock(event.startsAt))}
          </Text>
        )}
        <EventCard event={event} />
      </Column>
    );
  };
  return <PagedList query={query} renderItem={renderEvent} skeleton={{ height: 112 }} {...props} />;
}

const styles = StyleSheet.create({
  date: { paddingTop: spacing.sm },
});
