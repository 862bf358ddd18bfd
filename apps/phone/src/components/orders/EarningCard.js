import { formatMoney } from '@teeward/rules/money/format';
import { EARNING_PURPOSES, EARNING_STATUSES } from '@teeward/rules/money/labels';
import {
  Card, Column, Row, Tag, Text,
} from '../../design-system';
import useOpenSubject from '../../navigation/useOpenSubject';
import { formatDate } from '../../utils/dates';
import { joinWithDots } from '../../utils/text';

const STATUS_TONES = {
  held: 'warning', available: 'primary', paid_out: 'neutral', void: 'neutral',
};

export default function EarningCard({ entry }) {
  const openSubject = useOpenSubject();
  const formatAmount = (amountMinor) => formatMoney(amountMinor, entry.currency);
  const isRefunded = entry.status === 'void';
  // A booking's screen belongs to the student, so an instructor's entry has nothing to open.
  const onPress = entry.purpose === 'booking'
    ? undefined
    : () => openSubject({ type: entry.purpose, id: entry.subjectId });

  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <Column grow>
          <Text variant="strong">{entry.description}</Text>
          <Text variant="small" color="muted">{joinWithDots(EARNING_PURPOSES[entry.purpose], formatDate(entry.createdAt))}</Text>
          {entry.feeMinor > 0 && !isRefunded && (
            <Text variant="small" color="muted">{`${formatAmount(entry.grossMinor)} less ${formatAmount(entry.feeMinor)} fee`}</Text>
          )}
        </Column>
        <Column gap="xs" align="flex-end">
          <Text variant="strong" style={isRefunded && { textDecorationLine: 'line-through' }}>{formatAmount(entry.netMinor)}</Text>
          <Tag title={EARNING_STATUSES[entry.status]} tone={STATUS_TONES[entry.status]} />
        </Column>
      </Row>
    </Card>
  );
}
