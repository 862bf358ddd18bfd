import { Column, Text } from '../../design-system';

/** Wraps a control with its label and its error or hint. */
export default function Field({
  label, hint, error, grow, children,
}) {
  return (
    <Column gap="xs" grow={grow}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? <Text variant="small" color="danger" role="alert">{error}</Text> : null}
      {hint && !error ? <Text variant="small" color="muted">{hint}</Text> : null}
    </Column>
  );
}
