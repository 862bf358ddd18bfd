import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

export default function Stepper({
  label, value, min, max, onChange, disabled = false, requiresNetwork,
}) {
  return (
    <Row role="group" aria-label={label}>
      <IconButton boxed icon="remove" label={`Lower ${label.toLowerCase()}`} requiresNetwork={requiresNetwork} disabled={disabled || value <= min} onPress={() => onChange(value - 1)} />
      <Text variant="subheading" center aria-live="polite" style={{ minWidth: 32 }}>{value}</Text>
      <IconButton boxed icon="add" label={`Raise ${label.toLowerCase()}`} requiresNetwork={requiresNetwork} disabled={disabled || value >= max} onPress={() => onChange(value + 1)} />
    </Row>
  );
}
