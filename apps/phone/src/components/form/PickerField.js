import {
  Icon, makeStyles, radii, spacing, Text, Touchable,
} from '../../design-system';
import Field from './Field';

/** A button styled as a text field; `onPress` opens the picker. */
export default function PickerField({
  label, value, placeholder, icon = 'chevron-down', error, onPress, ...props
}) {
  const styles = useStyles();
  return (
    <Field label={label} error={error} {...props}>
      <Touchable
        label={`${label}: ${value || placeholder}`}
        onPress={onPress}
        style={[styles.box, error && styles.invalid]}
      >
        <Text color={value ? 'text' : 'muted'} style={styles.value}>{value || placeholder}</Text>
        <Icon name={icon} color="muted" />
      </Touchable>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  value: { flex: 1 },
}));
