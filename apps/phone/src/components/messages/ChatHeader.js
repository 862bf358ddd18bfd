import { useNavigation } from '@react-navigation/native';
import { DELETED_GOLFER } from '@teeward/rules/chat/labels';
import {
  Avatar, Column, IconButton, makeStyles, MIN_TARGET, Row, spacing, Text, Touchable,
} from '../../design-system';
import { describeSkill } from '../../utils/golfers';
import Header from '../layout/Header';
import SafetyMenu from '../safety/SafetyMenu';

/** `golfer` is null if the other user deleted their account. */
export default function ChatHeader({ golfer }) {
  const styles = useStyles();
  const navigation = useNavigation();
  if (!golfer) return <Header title={DELETED_GOLFER} />;

  return (
    <Row gap="none" style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <Touchable accessibilityHint="Opens their profile" style={styles.golfer} onPress={() => navigation.navigate('Golfer', { id: golfer.id })}>
        <Avatar golfer={golfer} />
        <Column grow>
          <Text variant="subheading" numberOfLines={1}>{golfer.displayName}</Text>
          <Text variant="caption" color="muted" numberOfLines={1}>{golfer.shopName ?? describeSkill(golfer)}</Text>
        </Column>
      </Touchable>
      <SafetyMenu golfer={golfer} />
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  header: { padding: spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.line },
  golfer: {
    flex: 1, minHeight: MIN_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.sm,
  },
}));
