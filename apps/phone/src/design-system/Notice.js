import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import { radii, spacing, tones } from './tokens';

export default function Notice({
  children, tone = 'primary', icon = tone === 'danger' ? 'alert-circle' : 'information-circle',
}) {
  const { colors } = useTheme();
  const [background, foreground] = tones[tone];
  return (
    <Row align="flex-start" role={tone === 'danger' ? 'alert' : undefined} style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={foreground} />
      <Text variant="small" color={foreground} style={styles.text}>{children}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.sm },
  text: { flex: 1, fontWeight: '500' },
});
