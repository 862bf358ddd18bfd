import {
  Button, Column, Row, Text,
} from '../../design-system';
import useOutbox from './useOutbox';

/** The state of an outbox `entry`: sending, or failed with Retry and Delete. */
export default function SendStatus({ entry: { id, error } }) {
  const { retryEntries, removeEntry } = useOutbox();
  if (!error) return <Text variant="caption" color="muted">Sending…</Text>;
  return (
    <Column align="flex-end" style={{ maxWidth: '85%' }}>
      <Text variant="caption" color="danger" role="alert" style={{ textAlign: 'right' }}>{`Not sent. ${error.message}`}</Text>
      <Row gap="lg">
        <Button small variant="dangerLink" title="Delete" label="Delete unsent message" onPress={() => removeEntry(id)} />
        <Button small requiresNetwork variant="link" title="Retry" label="Retry sending" onPress={() => retryEntries(id)} />
      </Row>
    </Column>
  );
}
