import { useSocketEvent } from '../../context/SocketContext';
import { useRefreshOrder } from './useOrders';

export default function OrdersListener() {
  const refreshOrder = useRefreshOrder();
  useSocketEvent('order:updated', ({ order }) => refreshOrder(order.id));
  useSocketEvent('payment:updated', ({ payment }) => {
    if (payment.purpose === 'order') refreshOrder(payment.subjectId);
  });
  return null;
}
