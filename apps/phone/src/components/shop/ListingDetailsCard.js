import { StyleSheet } from 'react-native';
import {
  CATEGORIES, CLUB_TYPES, CONDITIONS, FLEXES, HANDS,
} from '@teeward/rules/shop/labels';
import {
  Card, Column, Divider, Row, Text,
} from '../../design-system';

const listDetails = (listing) => Object.entries({
  Condition: CONDITIONS[listing.condition],
  Brand: listing.brand,
  Type: CLUB_TYPES[listing.clubType] ?? CATEGORIES[listing.category],
  Hand: HANDS[listing.hand],
  Flex: FLEXES[listing.flex],
  Loft: listing.loft && `${listing.loft}°`,
  Size: listing.size,
}).filter(([, value]) => value);

export default function ListingDetailsCard({ listing }) {
  const details = listDetails(listing);
  if (details.length === 0 && !listing.description) return null;
  return (
    <Card>
      <Row wrap gap="md" align="flex-start">
        {details.map(([label, value]) => (
          <Column key={label} accessible style={styles.cell}>
            <Text variant="caption" color="muted">{label}</Text>
            <Text variant="label">{value}</Text>
          </Column>
        ))}
      </Row>
      {listing.description ? (
        <>
          <Divider />
          <Text selectable>{listing.description}</Text>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { minWidth: 94, maxWidth: '100%' },
});
