import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  IconButton, MIN_TARGET, Row, spacing, Text,
} from '../../design-system';

export default function Header({ title, actions, isModal = false }) {
  const navigation = useNavigation();
  const sideStyle = { flexGrow: 1, flexBasis: actions ? 2 * MIN_TARGET : MIN_TARGET };
  return (
    <Row gap="none" style={styles.header}>
      <Row style={sideStyle}>
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          label={isModal ? 'Close' : 'Back'}
          onPress={() => navigation.goBack()}
        />
      </Row>
      {title ? <Text variant="subheading" role="heading" numberOfLines={1}>{title}</Text> : null}
      <Row gap="none" justify="flex-end" style={sideStyle}>{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
});
