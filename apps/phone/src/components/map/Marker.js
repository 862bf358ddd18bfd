import { View } from 'react-native';
import {
  dropShadow, Icon, makeStyles, Text, Touchable,
} from '../../design-system';
import { MARKER_SIZE } from './clusterPins';

// A square of this side, rotated by 45°, has its sharp corner on the marker's anchor.
const HEAD_SIZE = 36;

const describePins = (pins) => (
  pins.length > 1 ? `${pins.length} events: ${pins[0].title} and ${pins.length - 1} more` : pins[0].title
);

export default function Marker({
  x, y, pins, onPress,
}) {
  const styles = useStyles();
  const markerStyle = [styles.marker, { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE }];
  const content = (
    <View style={styles.head}>
      <View style={styles.shape} />
      <View>
        {pins.length > 1
          ? <Text variant="label" color="onPrimary" allowFontScaling={false}>{pins.length}</Text>
          : <Icon name="golf" size={18} color="onPrimary" />}
      </View>
    </View>
  );
  if (!onPress) return <View style={markerStyle}>{content}</View>;
  return (
    <Touchable label={describePins(pins)} style={markerStyle} onPress={() => onPress(pins)}>
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  marker: {
    position: 'absolute', width: MARKER_SIZE, height: MARKER_SIZE, alignItems: 'center',
  },
  head: {
    width: HEAD_SIZE, height: HEAD_SIZE, alignItems: 'center', justifyContent: 'center',
  },
  shape: {
    ...dropShadow,
    position: 'absolute',
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: HEAD_SIZE / 2,
    borderBottomRightRadius: 2,
    backgroundColor: colors.primary,
    transform: [{ rotate: '45deg' }],
  },
}));
