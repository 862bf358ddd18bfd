import {
  Button, Icon, makeStyles, Row, spacing, Text,
} from '../../design-system';

/** A warning under the header that the displayed data may be stale. */
export default function Banner({
  icon, title, retryLabel, onRetry,
}) {
  const styles = useStyles();
  return (
    <Row role="status" style={styles.banner}>
      <Icon name={icon} color="warning" />
      <Text variant="small" color="warning" style={styles.text}>
        <Text variant="label" color="warning">{title}</Text>
        {' · Showing what was saved'}
      </Text>
      <Button small variant="link" title="Retry" label={retryLabel} onPress={onRetry} />
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    paddingHorizontal: spacing.lg, marginBottom: spacing.sm, backgroundColor: colors.warningSoft,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
}));
