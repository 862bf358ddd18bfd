import { useNavigation } from '@react-navigation/native';
import {
  Avatar, Card, Column, ListRow, Row,
} from '../../design-system';
import useOpenChat from '../../hooks/useOpenChat';
import { describeSkill } from '../../utils/golfers';
import SafetyMenu from '../safety/SafetyMenu';

export default function StudentCard({ booking: { user, canMessage } }) {
  const navigation = useNavigation();
  const chat = useOpenChat();
  const messageItem = {
    icon: 'chatbubble-outline', title: `Message ${user.displayName}`, requiresNetwork: true, onPress: () => chat.openChat(user.id),
  };
  return (
    <Card>
      <Row>
        <Column grow>
          <ListRow
            leading={<Avatar golfer={user} />}
            title={user.displayName}
            subtitle={describeSkill(user)}
            chevron={false}
            onPress={canMessage ? () => navigation.navigate('Golfer', { id: user.id }) : undefined}
          />
        </Column>
        {canMessage && <SafetyMenu golfer={user} label={`More for ${user.displayName}`} items={[messageItem]} />}
      </Row>
    </Card>
  );
}
