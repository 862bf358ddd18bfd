import { View } from 'react-native';
import {
  Card, makeStyles, radii, Row, Text,
} from '../../design-system';
import SpotsTag from '../events/SpotsTag';

export default function AttendanceCard({ event, children }) {
  const styles = useStyles();
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="subheading">{`${event.goingCount} of ${event.capacity} going`}</Text>
        <SpotsTag event={event} />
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
