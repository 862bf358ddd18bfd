import { useNavigation } from '@react-navigation/native';
import {
  Avatar, Button, Card, Column, ListRow, Row,
} from '../../design-system';
import { describeSkill } from '../../utils/golfers';
import SafetyMenu from '../safety/SafetyMenu';

export default function ConnectionRow({ connection: { user, conversationId }, onInvite }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Row gap="none">
        <Column grow>
          <ListRow
            leading={<Avatar golfer={user} size={48} />}
            title={user.displayName}
            subtitle={describeSkill(user)}
            chevron={false}
            onPress={() => navigation.navigate('Golfer', { id: user.id })}
          />
        </Column>
        <SafetyMenu key={user.id} golfer={user} label={`More about ${user.displayName}`} />
      </Row>
      <Row>
        <Button
          small
          grow
          variant="soft"
          title="Message"
          label={`Message ${user.displayName}`}
          onPress={() => navigation.navigate('Chat', { id: conversationId })}
        />
        <Button
          small
          grow
          requiresNetwork
          variant="secondary"
          title="Invite to event"
          label={`Invite to event: ${user.displayName}`}
          onPress={() => onInvite(user)}
        />
      </Row>
    </Card>
  );
}
