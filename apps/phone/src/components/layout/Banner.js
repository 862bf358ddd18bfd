import {
  Button, Column, Icon, makeStyles, Row, spacing, Text,
} from '../../design-system';

/** A warning under the header that the displayed data may be stale. */
export default function Banner({
  icon, title, retryLabel, onRetry,
}) {
  const styles = useStyles();
  return (
    <Row role="status" style={styles.banner}>
      <Icon name={icon} color="warning" />
      <Column grow style={styles.text}>
        <Text variant="label" color="warning">{title}</Text>
        <Text variant="caption" color="warning">Showing what was saved</Text>
      </Column>
      <Button small variant="link" title="Retry" label={retryLabel} onPress={onRetry} />
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    paddingHorizontal: spacing.lg, marginBottom: spacing.sm, backgroundColor: colors.warningSoft,
  },
  text: { paddingVertical: spacing.xs },
}));
