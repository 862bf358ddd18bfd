import { Card, Column, Text } from '../../design-system';
import { formatDayAndTime } from '../../utils/dates';

export default function Announcements({ announcements = [] }) {
  if (announcements.length === 0) return null;
  return (
    <Card>
      <Text variant="subheading" role="heading">From the host</Text>
      {announcements.map(({ id, text, createdAt }) => (
        <Column key={id}>
          <Text selectable>{text}</Text>
          <Text variant="caption" color="muted">{formatDayAndTime(createdAt)}</Text>
        </Column>
      ))}
    </Card>
  );
}
