import {
  Card, Column, IconTile, Row, Tag, Text,
} from '../../design-system';
import useOpenSubject from '../../navigation/useOpenSubject';
import { formatRecent } from '../../utils/dates';

const KIND_ICONS = {
  match: 'people-outline',
  invite: 'mail-open-outline',
  seat: 'golf-outline',
  plan: 'calendar-outline',
  money: 'wallet-outline',
  chat: 'chatbubble-outline',
  reminder: 'alarm-outline',
  nearby: 'location-outline',
  account: 'person-outline',
};

export default function NotificationRow({ notification }) {
  const openSubject = useOpenSubject();
  return (
    <Card onPress={() => openSubject(notification.subject)}>
      <Row gap="md" align="flex-start">
        <IconTile icon={KIND_ICONS[notification.kind]} />
        <Column grow gap="xs">
          <Text variant="strong">{notification.title}</Text>
          <Text variant="small" color="muted">{notification.body}</Text>
          <Row justify="space-between">
            <Text variant="caption" color="muted">{formatRecent(notification.createdAt)}</Text>
            {!notification.read && <Tag tone="flag" title="New" />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
