import { View } from 'react-native';
import makeStyles from './makeStyles';
import { radii, spacing } from './tokens';
import Touchable from './Touchable';

/** `flush` removes the padding, for edge-to-edge content. */
export default function Card({
  flush = false, gap = flush ? 'none' : 'md', onPress, style, ...props
}) {
  const styles = useStyles();
  const cardStyle = [styles.card, flush && styles.flush, { gap: spacing[gap] }, style];
  return onPress
    ? <Touchable onPress={onPress} style={cardStyle} {...props} />
    : <View style={cardStyle} {...props} />;
}

const useStyles = makeStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  flush: { padding: 0, overflow: 'hidden' },
}));
