import { useNavigation } from '@react-navigation/native';
import { EVENT_TYPES, GENDER_LIMITS } from '@teeward/rules/events/labels';
import { StyleSheet } from 'react-native';
import {
  Button, Column, MIN_TARGET, Row, spacing, Tag, Text, Touchable,
} from '../../design-system';
import useOpenChat from '../../hooks/useOpenChat';

function HostRow({ event }) {
  const navigation = useNavigation();
  const { openChat, isPending } = useOpenChat();
  return (
    <Row gap="xs" style={styles.hostRow}>
      <Touchable style={styles.host} onPress={() => navigation.navigate('Golfer', { id: event.hostId })}>
        <Text variant="small" color="muted" numberOfLines={1}>{`Hosted by ${event.host.displayName}`}</Text>
      </Touchable>
      <Text variant="small" color="muted" aria-hidden>·</Text>
      <Button
        small
        requiresNetwork
        variant="link"
        title="Message host"
        disabled={isPending}
        onPress={() => openChat(event.hostId, { type: 'event', id: event.id })}
      />
    </Row>
  );
}

export default function EventHeading({ event }) {
  return (
    <Column gap="xs">
      <Row wrap>
        <Tag title={EVENT_TYPES[event.type]} />
        {event.genderLimit ? <Tag title={GENDER_LIMITS[event.genderLimit]} tone="neutral" /> : null}
        {event.visibility === 'private' && <Tag title="Private" icon="lock-closed" tone="neutral" />}
      </Row>
      <Text variant="title" role="heading">{event.title}</Text>
      {event.myState === 'hosting' ? <Text variant="small" color="muted">Hosted by you</Text> : <HostRow event={event} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps 44 pt touch targets without adding height to the layout.
  hostRow: { marginVertical: -spacing.md },
  host: { minHeight: MIN_TARGET, flexShrink: 1, justifyContent: 'center' },
});
