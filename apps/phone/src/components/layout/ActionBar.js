import {
  Button, Column, makeStyles, Row, spacing, Text,
} from '../../design-system';
import useOnline from '../../hooks/useOnline';
import useBottomInset from './useBottomInset';

/**
 * The bottom bar with the primary action. `action` and `secondary` hold Button props; `title` and
 * `note` show the current status, or the reason that the action is unavailable.
 */
export default function ActionBar({
  title, note, action, secondary,
}) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  const reason = !useOnline() && action?.requiresNetwork ? 'Reconnect to do this' : note;
  const reasonText = reason ? <Text variant="caption" color="muted" center={!title}>{reason}</Text> : null;
  return (
    <Column gap="sm" style={[styles.bar, { paddingBottom }]}>
      {title ? null : reasonText}
      <Row gap="md">
        {title ? (
          <Column grow>
            <Text variant="subheading">{title}</Text>
            {reasonText}
          </Column>
        ) : null}
        {secondary && <Button grow variant="secondary" {...secondary} />}
        {action && <Button grow {...action} />}
      </Row>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
