import { View } from 'react-native';
import Column from './Column';
import makeStyles from './makeStyles';
import Text from './Text';
import { MIN_TARGET, radii, spacing } from './tokens';
import Touchable from './Touchable';

/** A switch whose touch target is the whole row. */
export default function Toggle({
  label, hint, value, onChange, ...props
}) {
  const styles = useStyles();
  return (
    <Touchable role="switch" label={label} aria-checked={value} onPress={() => onChange(!value)} style={styles.row} {...props}>
      <Column grow>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="small" color="muted">{hint}</Text> : null}
      </Column>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: MIN_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.md,
  },
  track: {
    width: 50, padding: 3, borderRadius: radii.round, backgroundColor: colors.fieldLine,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 24, height: 24, borderRadius: radii.round, backgroundColor: colors.surface,
  },
}));
