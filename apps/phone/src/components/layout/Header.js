import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  IconButton, MIN_TARGET, Row, spacing, Text,
} from '../../design-system';

export default function Header({ title, actions, isModal = false }) {
  const navigation = useNavigation();
  return (
    <Row gap="none" style={styles.header}>
      <Row style={styles.side}>
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          label={isModal ? 'Close' : 'Back'}
          onPress={() => navigation.goBack()}
        />
      </Row>
      {title ? <Text variant="subheading" role="heading" numberOfLines={1}>{title}</Text> : null}
      <Row gap="none" justify="flex-end" style={styles.side}>{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
  // Equal sides centre the title. A second action needs a title short enough to leave room for it.
  side: { flexGrow: 1, flexBasis: MIN_TARGET },
});
