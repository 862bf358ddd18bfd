import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useTheme } from '../context/ThemeContext';

/** Hidden from screen readers: the parent element provides the label. */
export default function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
