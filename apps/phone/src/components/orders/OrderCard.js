import { formatMoney } from '@teeward/rules/money/format';
import {
  Card, Row, Tag, Text,
} from '../../design-system';
import { formatDate } from '../../utils/dates';
import { getStatusTag } from './orderText';
import { joinWithDots } from '../../utils/text';
import ItemSummary from './ItemSummary';

export default function OrderCard({ order, onPress }) {
  return (
    <Card onPress={onPress}>
      <Row justify="space-between">
        <Tag {...getStatusTag(order)} />
        <Text variant="strong">{formatMoney(order.totalMinor, order.currency)}</Text>
      </Row>
      <ItemSummary order={order} />
      <Text variant="caption" color="muted">
        {joinWithDots(`Order ${order.number}`, formatDate(order.paidAt ?? order.createdAt))}
      </Text>
    </Card>
  );
}
