import { View } from 'react-native';
import { spacing } from './tokens';

export default function Column({
  gap = 'none', align, justify, grow = false, style, ...props
}) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, grow && { flex: 1 }, style]} {...props} />;
}
