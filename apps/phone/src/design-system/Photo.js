import { Image } from 'react-native';
import { thumbnailUrlOf } from '@teeward/rules/photos';
import { useServer } from '../context/ServerContext';
import { useTheme } from '../context/ThemeContext';

/** An uploaded photo: the thumbnail unless `full`. Without `label`, screen readers skip it. */
export default function Photo({
  url, label, full = false, style, ...props
}) {
  const server = useServer();
  const { colors } = useTheme();
  return (
    <Image
      source={{ uri: server.url + (full ? url : thumbnailUrlOf(url)) }}
      accessible={Boolean(label)}
      aria-label={label}
      accessibilityIgnoresInvertColors
      style={[{ backgroundColor: colors.line }, style]}
      {...props}
    />
  );
}
