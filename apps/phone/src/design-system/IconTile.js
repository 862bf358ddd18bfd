import { useTheme } from '../context/ThemeContext';
import Column from './Column';
import Icon from './Icon';
import { tones } from './tokens';

export default function IconTile({ icon, tone = 'primary', size = 40 }) {
  const { colors } = useTheme();
  const [background, foreground] = tones[tone];
  const tile = {
    width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[background],
  };
  return (
    <Column align="center" justify="center" style={tile}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </Column>
  );
}
