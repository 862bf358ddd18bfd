import { View } from 'react-native';
import { countOf } from '@teeward/rules/text';
import {
  Card, makeStyles, radii, Row, Tag, Text,
} from '../../design-system';

const getStatusTag = ({ status, spotsLeft }) => {
  if (status === 'cancelled') return { title: 'Cancelled', tone: 'danger' };
  if (status === 'completed') return { title: 'Ended', tone: 'neutral' };
  if (spotsLeft === 0) return { title: 'Full', tone: 'primary' };
  return { title: `${countOf(spotsLeft, 'spot')} left`, tone: 'flag' };
};

export default function SeatsCard({ event, children }) {
  const styles = useStyles();
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="subheading">{`${event.goingCount} of ${event.capacity} going`}</Text>
        <Tag {...getStatusTag(event)} />
      </Row>
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * event.goingCount) / event.capacity}%` }]} />
      </View>
      {children}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { borderRadius: radii.round, backgroundColor: colors.line },
  fill: { height: 8, borderRadius: radii.round, backgroundColor: colors.primary },
}));
