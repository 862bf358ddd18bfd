import { Button, Row, Text } from '../../design-system';
import useApiMutation from '../../hooks/useApiMutation';
import { EVENTS_KEY } from '../../services/eventsService';
import { decideOnAttendee } from '../../services/hostingService';

export default function RequestActions({ eventId, entry: { user, actions } }) {
  const decide = useApiMutation(decideOnAttendee, { invalidates: [EVENTS_KEY] });
  const getButtonProps = (decision, title) => ({
    title,
    label: `${title} ${user.displayName}`,
    disabled: decide.isPending || !actions[decision].allowed,
    onPress: () => decide.mutate({ eventId, userId: user.id, decision }),
  });
  return (
    <>
      {!actions.approve.allowed && <Text variant="small" color="warning">{actions.approve.reason}</Text>}
      <Row>
        <Button grow small requiresNetwork variant="secondary" {...getButtonProps('decline', 'Decline')} />
        <Button grow small requiresNetwork {...getButtonProps('approve', 'Approve')} />
      </Row>
    </>
  );
}
