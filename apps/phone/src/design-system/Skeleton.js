import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle, useSharedValue, withRepeat, withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../context/ThemeContext';
import useOnline from '../hooks/useOnline';
import Column from './Column';
import Notice from './Notice';
import Row from './Row';
import { radii, spacing } from './tokens';

const createRange = (length) => Array.from({ length }, (_, index) => index);

function AnimatedBlocks({ rows = 4, columns = 1, height = 96 }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const blockStyle = { height, borderRadius: radii.md, backgroundColor: colors.line };

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[{ gap: spacing.md }, animatedStyle]}>
      {createRange(rows).map((row) => (
        <Row key={row} gap="md">
          {createRange(columns).map((column) => <Column key={column} grow style={blockStyle} />)}
        </Row>
      ))}
    </Animated.View>
  );
}

/** A loading placeholder of `rows` × `columns` blocks. Offline, a notice replaces them. */
export default function Skeleton(props) {
  return useOnline()
    ? <AnimatedBlocks {...props} />
    : <Notice tone="neutral" icon="cloud-offline-outline">This will load as soon as you have a connection.</Notice>;
}
