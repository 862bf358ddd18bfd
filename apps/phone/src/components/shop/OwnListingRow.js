import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Card, Column, IconTile, Photo, radii, Row, spacing, Text, Touchable,
} from '../../design-system';
import { joinWithDots } from '../../utils/text';
import ListingStatusTag from './ListingStatusTag';
import { formatListingPrice } from './listingText';
import SellerMenu from './SellerMenu';

const PHOTO_SIZE = 72;

export default function OwnListingRow({ listing }) {
  const navigation = useNavigation();
  const { id, status, photos: [coverUrl] } = listing;
  const showsStock = listing.seller.isShop && status === 'active';
  return (
    <Card flush style={styles.card}>
      <Touchable style={styles.link} onPress={() => navigation.navigate(status === 'draft' ? 'ListingEditor' : 'Listing', { id })}>
        {coverUrl
          ? <Photo url={coverUrl} style={styles.photo} />
          : <IconTile icon="image-outline" tone="neutral" size={PHOTO_SIZE} />}
        <Column grow gap="xs" align="flex-start">
          <Text variant="strong" numberOfLines={2}>{listing.title}</Text>
          <Row wrap>
            <ListingStatusTag status={status} />
            <Text variant="small" color="muted">
              {joinWithDots(formatListingPrice(listing), showsStock && `${listing.quantity} in stock`)}
            </Text>
          </Row>
        </Column>
      </Touchable>
      {/* The key prevents a recycled row from pointing an open sheet at another listing. */}
      <SellerMenu key={id} listing={listing} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  link: {
    flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md, paddingRight: 0,
  },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.sm },
});
