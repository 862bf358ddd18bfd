import { Pressable, StyleSheet } from 'react-native';
import useOnline from '../hooks/useOnline';

/** The base of every pressable control. `requiresNetwork` disables it while offline. */
export default function Touchable({
  role = 'button', label, requiresNetwork = false, disabled = false, style, ...props
}) {
  const online = useOnline();
  const isDisabled = disabled || (requiresNetwork && !online);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
