import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button, Card, Column, Notice, Row, Skeleton, Text,
} from '../../design-system';
import useOpenChat from '../../hooks/useOpenChat';
import { formatDay, formatTime } from '../../utils/dates';
import { getStatusTag } from './orderText';
import ActionBar from '../layout/ActionBar';
import Body from '../layout/Body';
import AddressCard from './AddressCard';
import DisputeCard from './DisputeCard';
import ItemSummary from './ItemSummary';
import ORDER_ACTIONS from './orderActions';
import OrderActionSheet from './OrderActionSheet';
import OrderAmounts from './OrderAmounts';
import OrderTimeline from './OrderTimeline';
import ShippingQueueBar from './ShippingQueueBar';
import TrackingCard from './TrackingCard';

export default function OrderDetail({ order, query }) {
  const navigation = useNavigation();
  const { openChat } = useOpenChat();
  const [actionToConfirm, setActionToConfirm] = useState(null);
  const { next, disputes = [] } = order;
  const otherRole = order.role === 'buyer' ? 'seller' : 'buyer';

  const getButtonProps = (action) => {
    const { title, screen } = ORDER_ACTIONS[action];
    const onPress = () => (
      screen ? navigation.navigate(screen, { orderId: order.id }) : setActionToConfirm(action)
    );
    return { title, onPress, requiresNetwork: true };
  };
  const actions = order.actions.filter((action) => action in ORDER_ACTIONS);
  const primaryAction = actions.find((action) => ORDER_ACTIONS[action].isPrimary);

  return (
    <>
      <Body query={query}>
        <Column gap="xs" aria-live="polite">
          <Text variant="title" role="heading">{getStatusTag(order).title}</Text>
          <Text variant="small" color="muted">{next.text}</Text>
        </Column>
        {next.dueAt ? (
          <Notice icon="time-outline" tone={order.needsAction ? 'warning' : 'primary'}>
            {`${next.dueLabel} ${formatDay(next.dueAt)} at ${formatTime(next.dueAt)}`}
          </Notice>
        ) : null}
        <Card><ItemSummary order={order} /></Card>
        {[...disputes].reverse().map((dispute) => (
          <DisputeCard key={dispute.id} dispute={dispute} viewerRole={order.role} />
        ))}
        {order.trackingNo ? <TrackingCard order={order} /> : null}
        {order.timeline ? <OrderTimeline order={order} /> : <Skeleton rows={1} height={200} />}
        <Row wrap>
          {order.canMessage && (
            <Button requiresNetwork variant="secondary" title={`Message ${otherRole}`} style={styles.action} onPress={() => openChat(order[otherRole].id)} />
          )}
          {actions.filter((action) => action !== primaryAction).map((action) => (
            <Button key={action} variant="secondary" style={styles.action} {...getButtonProps(action)} />
          ))}
        </Row>
        {order.shipName ? <AddressCard title="Ship to" address={order} /> : null}
        <OrderAmounts order={order} />
        {order.item.description ? (
          <Card gap="xs">
            <Text variant="overline" color="muted">As listed</Text>
            <Text variant="small">{order.item.description}</Text>
          </Card>
        ) : null}
      </Body>
      {primaryAction ? <ActionBar action={getButtonProps(primaryAction)} /> : null}
      {order.role === 'seller' && order.status === 'shipped' && <ShippingQueueBar />}
      {actions.includes(actionToConfirm) && (
        <OrderActionSheet
          order={order}
          confirmation={ORDER_ACTIONS[actionToConfirm].confirmation}
          onClose={() => setActionToConfirm(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
