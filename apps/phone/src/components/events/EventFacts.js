import { formatHandicapLimits } from '@teeward/rules/events/handicapLimits';
import { Card, ListRow, Text } from '../../design-system';
import { getCityName } from '../../utils/places';
import VenueTimeRow from '../places/VenueTimeRow';
import { describeEligibility } from './eventText';

function HandicapRow({ event }) {
  const limits = formatHandicapLimits(event);
  if (!limits) return <ListRow icon="golf-outline" title="All levels welcome" subtitle="No handicap needed" />;
  return (
    <ListRow
      icon="golf-outline"
      tone={event.fit?.withinLimits === false ? 'warning' : 'primary'}
      title={`Handicap ${limits}`}
      subtitle={event.fit && describeEligibility(event.fit)}
    />
  );
}

export default function EventFacts({ event, onOpenMap }) {
  return (
    <Card>
      <VenueTimeRow activity={event} />
      <ListRow
        icon="location-outline"
        title={event.venueName}
        subtitle={(
          <>
            {getCityName(event.cityLabel)}
            &ensp;
            <Text variant="label" color="primary">Map&nbsp;and&nbsp;directions</Text>
          </>
        )}
        chevron={false}
        onPress={onOpenMap}
      />
      <HandicapRow event={event} />
    </Card>
  );
}
