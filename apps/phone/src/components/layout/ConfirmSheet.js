import {
  Button, Column, Sheet, Text,
} from '../../design-system';

/** Confirms a paid or irreversible `action` (Button props). `body` states the result. */
export default function ConfirmSheet({
  body, children, action, cancelTitle = 'Not now', onClose, ...props
}) {
  return (
    <Sheet onClose={onClose} {...props}>
      {body ? <Text>{body}</Text> : null}
      {children}
      <Column gap="sm">
        <Button requiresNetwork {...action} />
        <Button variant="secondary" title={cancelTitle} onPress={() => onClose()} />
      </Column>
    </Sheet>
  );
}
