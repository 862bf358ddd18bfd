import { View } from 'react-native';
import CountBadge from './CountBadge';
import makeStyles from './makeStyles';
import Row from './Row';
import Text from './Text';
import { radii, spacing } from './tokens';
import Touchable from './Touchable';

export default function SegmentedControl({
  options, value, onChange, counts = {},
}) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {Object.entries(options).map(([key, title]) => (
        <Touchable key={key} role="tab" aria-selected={key === value} onPress={() => onChange(key)} style={styles.target}>
          <Row justify="center" style={[styles.segment, key === value && styles.selected]}>
            <Text variant="label" center>{title}</Text>
            <CountBadge count={counts[key]} />
          </Row>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.md, backgroundColor: colors.segmentTrack },
  target: { flex: 1, padding: spacing.xs },
  segment: { minHeight: 36, flexGrow: 1, borderRadius: radii.sm },
  selected: { backgroundColor: colors.segmentSelected },
}));
