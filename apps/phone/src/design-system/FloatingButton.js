import { StyleSheet } from 'react-native';
import Button from './Button';
import { dropShadow, radii, spacing } from './tokens';

export default function FloatingButton(props) {
  return <Button style={styles.floating} {...props} />;
}

const styles = StyleSheet.create({
  floating: {
    ...dropShadow, position: 'absolute', right: spacing.lg, bottom: spacing.lg, borderRadius: radii.round, paddingHorizontal: 20,
  },
});
