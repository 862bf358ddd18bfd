import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { TextInput } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import makeStyles from './makeStyles';
import Row from './Row';
import { IsInSheetContext } from './Sheet';
import {
  MIN_TARGET, radii, spacing, typography,
} from './tokens';

/** An unlabelled text input. Forms use TextField, which adds the label and the error. */
export default function Input({
  label, leading, trailing, invalid = false, multiline, onBlur, style, inputStyle, ...props
}) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  // A sheet avoids the keyboard only for BottomSheetTextInput.
  const InputComponent = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <Row style={[styles.frame, style, focused && styles.focused, invalid && styles.invalid]}>
      {leading}
      <InputComponent
        aria-label={label}
        multiline={multiline}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        onFocus={() => setFocused(true)}
        onBlur={() => { setFocused(false); onBlur?.(); }}
        style={[styles.input, multiline && styles.multiline, inputStyle]}
        {...props}
      />
      {trailing ? <Row style={styles.trailing}>{trailing}</Row> : null}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  trailing: { marginRight: -spacing.md },
}));
