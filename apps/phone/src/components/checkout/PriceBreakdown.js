import { formatMoney } from '@teeward/rules/money/format';
import {
  Card, Divider, Row, Text,
} from '../../design-system';

function Line({ label, children, variant }) {
  return (
    <Row justify="space-between" align="flex-start" gap="lg">
      <Text variant={variant}>{label}</Text>
      <Text variant={variant} style={{ flexShrink: 0 }}>{children}</Text>
    </Row>
  );
}

/** `lines` is an array of `{ label, minor, deducted? }`, listed above the total. */
export default function PriceBreakdown({
  lines, totalLabel = 'Total', totalMinor, currency,
}) {
  return (
    <Card>
      {lines.map(({ label, minor, deducted }) => (
        <Line key={label} label={label}>{`${deducted ? '−' : ''}${formatMoney(minor, currency)}`}</Line>
      ))}
      <Divider />
      <Line label={totalLabel} variant="subheading">{formatMoney(totalMinor, currency)}</Line>
    </Card>
  );
}
