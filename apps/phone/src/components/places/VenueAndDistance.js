import { formatDistanceBand } from '@teeward/rules/golfers/distance';
import { Row, Text } from '../../design-system';

/** One line of a card. A long venue name is truncated, so that the distance stays whole. */
export default function VenueAndDistance({ activity: { venueName, distanceBand } }) {
  return (
    <Row gap="xs">
      <Text variant="small" color="muted" numberOfLines={1}>{venueName}</Text>
      <Text variant="small" color="muted" style={{ flexShrink: 0 }}>{`· ${formatDistanceBand(distanceBand)}`}</Text>
    </Row>
  );
}
