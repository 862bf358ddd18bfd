import { useState } from 'react';
import { countOf } from '@teeward/rules/text';
import Body from '../../components/layout/Body';
import QueryFallback from '../../components/layout/QueryFallback';
import Screen from '../../components/layout/Screen';
import ShipmentForm from '../../components/orders/ShipmentForm';
import {
  EmptyState, Notice, Row, Tag, Text,
} from '../../design-system';
import { useOrderCounts } from '../../components/orders/useOrders';
import useShippingQueue from '../../components/orders/useShippingQueue';
import { formatDate } from '../../utils/dates';
import { joinWithDots } from '../../utils/text';

export default function ShippingQueueScreen({ navigation }) {
  const queue = useShippingQueue();
  const { toShip } = useOrderCounts();
  const [lastShipped, setLastShipped] = useState(null);
  const { order, skippedCount } = queue;

  if (!order) {
    const emptyState = skippedCount > 0
      ? { icon: 'cube-outline', title: `You skipped ${countOf(skippedCount, 'order')}`, action: { title: 'Go through them', onPress: queue.restoreSkipped } }
      : { icon: 'checkmark-done', title: 'Nothing left to ship', action: { title: 'Done', onPress: () => navigation.goBack() } };
    return (
      <Screen title="To ship">
        <Body centered={queue.isFinished}>
          {queue.isFinished
            ? <EmptyState {...emptyState} />
            : <QueryFallback query={queue.query} />}
        </Body>
      </Screen>
    );
  }

  return (
    <Screen title="To ship">
      <ShipmentForm
        key={order.id}
        order={order}
        defaultCarrier={lastShipped?.carrier}
        header={(
          <>
            {lastShipped && <Notice icon="checkmark-circle">{`Order ${lastShipped.number} shipped with ${lastShipped.carrier}.`}</Notice>}
            <Row justify="space-between" aria-live="polite">
              <Text variant="label">{joinWithDots(`Order ${order.number}`, `Paid ${formatDate(order.paidAt)}`)}</Text>
              <Tag tone="flag" title={`${toShip} left`} />
            </Row>
          </>
        )}
        onSkip={queue.skipOrder}
        onSaved={(shippedOrder) => { setLastShipped(shippedOrder); queue.completeOrder(); }}
      />
    </Screen>
  );
}
