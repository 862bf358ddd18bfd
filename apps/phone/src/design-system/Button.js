import { ActivityIndicator } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import Icon from './Icon';
import makeStyles from './makeStyles';
import Text from './Text';
import { MIN_TARGET, radii, spacing } from './tokens';
import Touchable from './Touchable';

const TEXT_COLORS = {
  primary: 'onPrimary', secondary: 'text', soft: 'primary', danger: 'onPrimary', link: 'primary', dangerLink: 'danger',
};

/** `grow` gives the button an equal share of its row. */
export default function Button({
  title, icon, variant = 'primary', small = false, grow = false, busy = false, disabled = false, style, ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const textColor = TEXT_COLORS[variant];
  return (
    <Touchable
      label={title}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, small && styles.small, styles[variant], grow && styles.grow, style]}
      {...props}
    >
      {busy && <ActivityIndicator color={colors[textColor]} aria-hidden />}
      {icon && !busy ? <Icon name={icon} color={textColor} size={small ? 18 : 20} /> : null}
      <Text variant={small ? 'label' : 'strong'} color={textColor} center>{title}</Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: 50,
    minWidth: MIN_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  small: { minHeight: MIN_TARGET, paddingHorizontal: spacing.md, gap: spacing.xs },
  grow: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.line },
  soft: { backgroundColor: colors.primarySoft },
  danger: { backgroundColor: colors.danger },
  link: { paddingHorizontal: 0 },
  dangerLink: { paddingHorizontal: 0 },
}));
