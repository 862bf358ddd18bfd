import { formatMoney } from '@teeward/rules/money/format';
import { EARNINGS_HELD_AFTER_END } from '@teeward/rules/money/limits';
import { DAY } from '@teeward/rules/time';
import {
  Card, Column, Divider, Row, Text,
} from '../../design-system';

export default function BalanceCard({ balance }) {
  const renderAmount = (label, amountMinor, variant) => (
    <Column accessible role="group" aria-label={`${label}: ${formatMoney(amountMinor, balance.currency)}`}>
      <Text variant="overline" color="muted">{label}</Text>
      <Text variant={variant}>{formatMoney(amountMinor, balance.currency)}</Text>
    </Column>
  );
  return (
    <Card>
      {renderAmount('Available', balance.availableMinor, 'display')}
      <Row wrap gap="xxl">
        {renderAmount('Held', balance.heldMinor, 'heading')}
        {renderAmount('Paid out', balance.paidOutMinor, 'heading')}
      </Row>
      <Divider />
      <Text variant="small" color="muted">
        {`A sale is held until it's delivered, and a ticket or lesson until ${EARNINGS_HELD_AFTER_END / DAY} days after it ends. What's available goes out in your next payout.`}
      </Text>
    </Card>
  );
}
