import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { formatPrice } from '@teeward/rules/money/format';
import {
  Card, Column, Photo, Row, spacing, Text,
} from '../../design-system';
import { joinWithDots } from '../../utils/text';
import { formatListingPrice, summarizeListing } from './listingText';

// Below this window width only some shipping costs fit beside the price, which misaligns the row.
const MIN_WIDTH_FOR_INLINE_SHIPPING = 385;

function ListingTile({ listing, onOpen }) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_INLINE_SHIPPING;
  const { shippingMinor, currency } = listing;
  const shipping = shippingMinor === 0 ? 'Free shipping' : `+ ${formatPrice(shippingMinor, currency)} ship`;
  const summary = joinWithDots(summarizeListing(listing), listing.seller.isShop && 'Pro shop');
  return (
    <Card flush style={styles.card} onPress={() => onOpen(listing.id)}>
      <Photo url={listing.photos[0]} style={styles.photo} />
      <Column style={styles.text}>
        <Row wrap gap="none" align="baseline" justify="space-between">
          <Text variant="subheading" style={styles.price}>{formatListingPrice(listing)}</Text>
          <Text variant="caption" color="muted" style={isNarrow && styles.ownLine}>{shipping}</Text>
        </Row>
        <Text variant="small" numberOfLines={2}>{listing.title}</Text>
        <Text variant="caption" color="muted" numberOfLines={2}>{summary}</Text>
      </Column>
    </Card>
  );
}

export default memo(ListingTile);

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  photo: { width: '100%', aspectRatio: 1.12 },
  text: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
  ownLine: { width: '100%' },
  price: { marginRight: spacing.xs },
});
