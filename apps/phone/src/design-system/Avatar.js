import { getInitials, selectByHash } from '../utils/golfers';
import Column from './Column';
import Photo from './Photo';
import Text from './Text';
import { avatarColors } from './tokens';

/** @param {{ golfer: { displayName: string, photoUrl?: string } }} props */
export default function Avatar({ golfer, size = 40, style }) {
  const circleStyle = { width: size, height: size, borderRadius: size / 2 };
  if (golfer.photoUrl) return <Photo url={golfer.photoUrl} style={[circleStyle, style]} />;

  const backgroundStyle = { backgroundColor: selectByHash(golfer.displayName, avatarColors) };
  const initialsStyle = { fontSize: size * 0.38, lineHeight: size * 0.5 };
  return (
    <Column align="center" justify="center" aria-hidden style={[circleStyle, backgroundStyle, style]}>
      <Text variant="strong" color="onPhoto" allowFontScaling={false} style={initialsStyle}>
        {getInitials(golfer.displayName)}
      </Text>
    </Column>
  );
}
