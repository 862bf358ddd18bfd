import { View } from 'react-native';
import Icon from './Icon';
import makeStyles from './makeStyles';
import Text from './Text';
import { radii, spacing } from './tokens';
import Touchable from './Touchable';

/** `role` is 'radio' for single choice, 'checkbox' for a toggle, or 'button' to open a sheet. */
export default function Chip({
  title, icon, selected = false, role = 'checkbox', ...props
}) {
  const styles = useStyles();
  const textColor = selected ? 'onPrimary' : 'text';
  return (
    <Touchable role={role} label={title} aria-checked={role === 'button' ? undefined : selected} style={styles.target} {...props}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon ? <Icon name={icon} size={16} color={textColor} /> : null}
        <Text variant="small" color={textColor} style={styles.title}>{title}</Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { paddingVertical: spacing.xs },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  title: { fontWeight: '500' },
}));
