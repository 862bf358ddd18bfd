import { Text as NativeText } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { typography } from './tokens';

const shrinkStyle = { flexShrink: 1, minWidth: 0 };
const centerStyle = { textAlign: 'center' };

/** `variant` names a typography token and `color` a palette token. */
export default function Text({
  variant = 'body', color = 'text', center = false, style, ...props
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        typography[variant], shrinkStyle, { color: colors[color] }, center && centerStyle, style,
      ]}
      {...props}
    />
  );
}
