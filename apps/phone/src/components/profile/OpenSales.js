import { ORDER_STATUSES } from '@teeward/rules/shop/labels';
import { Notice } from '../../design-system';
import { joinWithDots } from '../../utils/text';
import MenuSection from './MenuSection';

const toMenuItem = (order) => ({
  key: order.id,
  icon: 'cube-outline',
  title: order.title,
  subtitle: joinWithDots(`Order ${order.number}`, ORDER_STATUSES[order.status]),
  screen: 'Order',
  params: { id: order.id },
});

/** The `message` and `orders` of the `open_orders` error that prevents account deletion. */
export default function OpenSales({ message, orders }) {
  return (
    <>
      <Notice tone="danger">{message}</Notice>
      <MenuSection title="Open sales" items={orders.map(toMenuItem)} />
    </>
  );
}
