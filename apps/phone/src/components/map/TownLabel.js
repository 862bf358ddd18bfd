import { View } from 'react-native';
import { makeStyles, radii, Text } from '../../design-system';
import { DOT_SIZE } from './layoutLabels';

export default function TownLabel({
  name, fontSize, isCity, left, top, width, height,
}) {
  const styles = useStyles();
  return (
    <View style={[styles.label, { left, top, width }]}>
      <View style={styles.dot} />
      <Text
        variant={isCity ? 'tag' : 'caption'}
        color={isCity ? 'text' : 'muted'}
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize, lineHeight: height - DOT_SIZE }}
      >
        {name}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  label: { position: 'absolute', alignItems: 'center' },
  dot: {
    width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.round, backgroundColor: colors.muted,
  },
}));
