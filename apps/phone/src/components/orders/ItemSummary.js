import { StyleSheet } from 'react-native';
import {
  Column, Photo, radii, Row, Text,
} from '../../design-system';
import { formatOrderTitle } from './orderText';
import { getSellerName, summarizeListing } from '../shop/listingText';

/** Returns null when the other golfer is hidden from the viewer. */
const describeCounterparty = ({ role, buyer, seller }) => (
  role === 'seller' ? buyer && `Bought by ${buyer.displayName}` : seller && `Sold by ${getSellerName(seller)}`
);

/** The photo, title, details and other party of an order. */
export default function ItemSummary({ order }) {
  const counterparty = describeCounterparty(order);
  return (
    <Row gap="md">
      <Photo url={order.photos[0]} style={styles.photo} />
      <Column grow>
        <Text variant="strong">{formatOrderTitle(order)}</Text>
        <Text variant="small" color="muted">{summarizeListing(order.item)}</Text>
        {counterparty ? <Text variant="small" color="muted">{counterparty}</Text> : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ photo: { width: 64, height: 64, borderRadius: radii.sm } });
