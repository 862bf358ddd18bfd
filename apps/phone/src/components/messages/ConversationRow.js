import { useNavigation } from '@react-navigation/native';
import { DELETED_GOLFER, formatPreview } from '@teeward/rules/chat/labels';
import {
  Avatar, Card, Column, CountBadge, IconTile, Row, spacing, Text,
} from '../../design-system';
import useMe from '../../hooks/useMe';
import { formatRecent } from '../../utils/dates';

const getPreview = (message, myId) => {
  if (!message) return 'You matched. Say hello.';
  return message.senderId === myId ? `You: ${formatPreview(message)}` : formatPreview(message);
};

export default function ConversationRow({ conversation }) {
  const navigation = useNavigation();
  const {
    id, user, lastMessage, unreadCount, activeAt,
  } = conversation;
  const name = user?.displayName ?? DELETED_GOLFER;
  const preview = getPreview(lastMessage, useMe().id);
  const isUnread = unreadCount > 0;
  return (
    <Card style={{ padding: spacing.md }} onPress={() => navigation.navigate('Chat', { id })}>
      <Row gap="md">
        {user ? <Avatar golfer={user} size={48} /> : <IconTile icon="person" tone="neutral" size={48} />}
        <Column grow gap="xs">
          <Row>
            <Column grow><Text variant="strong" numberOfLines={1}>{name}</Text></Column>
            <Text variant="caption" color="muted">{formatRecent(activeAt)}</Text>
          </Row>
          <Row justify="space-between">
            <Text variant={isUnread ? 'label' : 'small'} color={isUnread ? 'text' : 'muted'} numberOfLines={1}>{preview}</Text>
            {isUnread && (
              <Column role="img" aria-label={`${unreadCount} unread`}><CountBadge count={unreadCount} /></Column>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
