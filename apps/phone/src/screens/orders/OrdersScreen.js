import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ORDER_ROLES } from '@teeward/rules/shop/labels';
import PagedList from '../../components/layout/PagedList';
import Screen from '../../components/layout/Screen';
import OrderCard from '../../components/orders/OrderCard';
import ShippingQueueBar from '../../components/orders/ShippingQueueBar';
import {
  Column, IconButton, SegmentedControl, spacing,
} from '../../design-system';
import { useOrderCounts, useOrdersQuery } from '../../components/orders/useOrders';

const EMPTY_STATES = {
  buyer: { icon: 'bag-outline', title: 'No purchases yet', body: 'What you buy shows here, from payment to delivery.' },
  seller: { icon: 'pricetag-outline', title: 'No sales yet', body: "List gear you no longer play, and we'll tell you when it sells." },
};

export default function OrdersScreen({ navigation, route }) {
  const counts = useOrderCounts();
  const [defaultRole] = useState(counts.seller > 0 && counts.buyer === 0 ? 'seller' : 'buyer');
  const role = route.params?.role in ORDER_ROLES ? route.params.role : defaultRole;
  const query = useOrdersQuery(role);
  const shopAction = { title: 'Go to the Shop', onPress: () => navigation.popTo('Home', { screen: 'Shop' }) };

  return (
    <Screen
      title="Orders"
      actions={role === 'seller'
        ? <IconButton icon="cash-outline" label="Earnings" onPress={() => navigation.navigate('Earnings')} />
        : <IconButton icon="location-outline" label="Saved addresses" onPress={() => navigation.navigate('Addresses')} />}
    >
      <Column style={styles.roles}>
        <SegmentedControl
          options={ORDER_ROLES}
          value={role}
          counts={counts}
          onChange={(nextRole) => navigation.setParams({ role: nextRole })}
        />
      </Column>
      <PagedList
        key={role}
        query={query}
        skeleton={{ height: 160 }}
        empty={{ ...EMPTY_STATES[role], action: shopAction }}
        renderItem={({ item }) => <OrderCard order={item} onPress={() => navigation.navigate('Order', { id: item.id })} />}
      />
      {role === 'seller' && <ShippingQueueBar />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  roles: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
