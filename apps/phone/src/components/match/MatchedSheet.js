import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevice } from '../../context/DeviceContext';
import {
  Avatar, Button, Column, IconTile, Row, Sheet, Text,
} from '../../design-system';
import useMe from '../../hooks/useMe';
import { describeSkill, getFirstName } from '../../utils/golfers';

export default function MatchedSheet({ connection: { user, conversationId }, onClose }) {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const me = useMe();
  useEffect(() => { haptics.playSuccess(); }, [haptics]);

  const openChat = () => {
    onClose();
    navigation.navigate('Chat', { id: conversationId });
  };

  return (
    <Sheet title="Matched" onClose={onClose}>
      <Row gap="md" justify="center">
        <Avatar golfer={me} size={88} />
        <IconTile icon="golf" tone="flag" />
        <Avatar golfer={user} size={88} />
      </Row>
      <Column gap="xs">
        <Text variant="subheading" center>{`You and ${user.displayName} both chose Connect`}</Text>
        <Text variant="small" color="muted" center>{describeSkill(user)}</Text>
      </Column>
      <Column gap="sm">
        <Button icon="chatbubble-outline" title={`Message ${getFirstName(user.displayName)}`} onPress={openChat} />
        <Button variant="secondary" title="Later" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
