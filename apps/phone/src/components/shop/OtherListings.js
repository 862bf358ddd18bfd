import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Button, Column, Row, spacing, Text,
} from '../../design-system';
import ListingTile from './ListingTile';

export default function OtherListings({ listing: { sellerId, otherListings = [] } }) {
  const navigation = useNavigation();
  if (otherListings.length === 0) return null;

  const openListing = (id) => navigation.push('Listing', { id });
  return (
    <Column>
      <Row justify="space-between">
        <Text variant="subheading" role="heading">More from this seller</Text>
        <Button small variant="link" title="See all" onPress={() => navigation.navigate('SellerListings', { id: sellerId })} />
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.tiles}
      >
        {otherListings.map((listing) => (
          <View key={listing.id} style={styles.tile}>
            <ListingTile listing={listing} onOpen={openListing} />
          </View>
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  tiles: { gap: spacing.md, paddingHorizontal: spacing.lg },
  tile: { width: 160 },
});
