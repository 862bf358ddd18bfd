import { formatMoney } from '@teeward/rules/money/format';
import { countOf } from '@teeward/rules/text';
import {
  Column, Divider, Notice, Row, Text,
} from '../../design-system';
import { formatDay, parseWallClock } from '../../utils/dates';
import { joinWithDots } from '../../utils/text';

export default function Takings({ takings }) {
  const {
    paidCount, totalMinor, refundedMinor, pendingRefundCount, currency, availableAt,
  } = takings;
  return (
    <>
      <Divider />
      <Column gap="xs">
        <Row wrap justify="space-between">
          <Text variant="subheading">Takings</Text>
          <Text variant="title">{formatMoney(totalMinor, currency)}</Text>
        </Row>
        <Text variant="small" color="muted">
          {joinWithDots(
            `${paidCount} paid`,
            refundedMinor > 0 && `${formatMoney(refundedMinor, currency)} in refunds`,
            totalMinor > 0 && `Yours from ${formatDay(parseWallClock(availableAt))}`,
          )}
        </Text>
      </Column>
      {pendingRefundCount > 0 && (
        <Notice tone="warning" icon="time-outline">{`${countOf(pendingRefundCount, 'refund')} on the way. There's nothing more for you to do.`}</Notice>
      )}
    </>
  );
}
