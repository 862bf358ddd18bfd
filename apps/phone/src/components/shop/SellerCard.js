import { useNavigation } from '@react-navigation/native';
import { countOf } from '@teeward/rules/text';
import {
  Avatar, Button, Card, ListRow, Row, Tag, Text,
} from '../../design-system';
import useOpenChat from '../../hooks/useOpenChat';
import { getSellerName } from './listingText';

const formatSales = (count) => (count === 0 ? 'No completed sales yet' : countOf(count, 'completed sale'));

export default function SellerCard({ listing: { id, seller, actions = [] } }) {
  const navigation = useNavigation();
  const { openChat, isPending } = useOpenChat();
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="overline" color="muted">Sold by</Text>
        {seller.isShop && <Tag icon="shield-checkmark" title="Verified pro shop" />}
      </Row>
      <ListRow
        leading={<Avatar golfer={seller} size={44} />}
        title={getSellerName(seller)}
        subtitle={seller.completedSales !== undefined && formatSales(seller.completedSales)}
        onPress={() => navigation.navigate('Golfer', { id: seller.id })}
      />
      <Button
        requiresNetwork
        variant="secondary"
        icon="chatbubble-outline"
        title="Message seller"
        disabled={!actions.includes('message')}
        busy={isPending}
        onPress={() => openChat(seller.id, { type: 'listing', id })}
      />
    </Card>
  );
}
