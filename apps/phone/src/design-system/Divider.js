import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

export default function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.line }} />;
}
