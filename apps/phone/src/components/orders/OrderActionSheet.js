import { useOrderAction } from './useOrders';
import ConfirmSheet from '../layout/ConfirmSheet';

/** Confirms and sends one action. `confirmation` comes from `orderActions.js`. */
export default function OrderActionSheet({ order, confirmation, onClose }) {
  const { mutate, isPending } = useOrderAction(order.id, confirmation.path, { onSuccess: onClose });
  return (
    <ConfirmSheet
      title={confirmation.title}
      body={confirmation.describeResult(order)}
      action={{
        title: confirmation.buttonTitle,
        variant: confirmation.variant,
        busy: isPending,
        onPress: () => mutate(),
      }}
      onClose={onClose}
    />
  );
}
