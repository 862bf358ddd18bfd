import { StyleSheet } from 'react-native';
import {
  Column, Photo, radii, Row, Text,
} from '../../design-system';
import { describeCounterparty, describeItem } from '../../utils/orders';

/** The photo, title, details and other party of an order. */
export default function ItemSummary({ order }) {
  const counterparty = describeCounterparty(order);
  return (
    <Row gap="md">
      <Photo url={order.photos[0]} style={styles.photo} />
      <Column grow>
        <Text variant="strong">{order.qty > 1 ? `${order.qty} × ${order.title}` : order.title}</Text>
        <Text variant="small" color="muted">{describeItem(order.item)}</Text>
        {counterparty ? <Text variant="small" color="muted">{counterparty}</Text> : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ photo: { width: 64, height: 64, borderRadius: radii.sm } });
