import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Icon, dropShadow, makeStyles, MIN_TARGET, radii, Row, spacing, Text, Touchable,
} from '../../design-system';

// Positioned under the header, clear of the keyboard and action bar. Touches pass through.
export default function Toast({
  message, isError = false, action, onDismiss,
}) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + MIN_TARGET + spacing.lg;
  return (
    <View role={isError ? 'alert' : 'status'} style={[styles.toast, { top }]}>
      <Row grow style={styles.message}>
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color="background" />
        <Text variant="small" color="background">{message}</Text>
      </Row>
      {action && (
        <Touchable style={styles.action} onPress={() => { onDismiss(); action.onPress(); }}>
          <Text variant="label" color="background" style={styles.underlined}>{action.title}</Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  toast: {
    ...dropShadow,
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    borderRadius: radii.md,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  message: { padding: spacing.md, pointerEvents: 'none' },
  action: { minHeight: MIN_TARGET, justifyContent: 'center', paddingHorizontal: spacing.lg },
  underlined: { textDecorationLine: 'underline' },
}));
