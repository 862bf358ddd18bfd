import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { DELIVERED_AFTER } from '@teeward/rules/shop/limits';
import { DAY } from '@teeward/rules/time';
import {
  Card, Divider, Row, Stepper, Text,
} from '../../design-system';
import useOrderCheckout from './useOrderCheckout';
import { formatOrderTitle, getChargeLines } from './orderText';
import Checkout from '../checkout/Checkout';
import DiscardGuard from '../form/DiscardGuard';
import { useAddressForm } from './AddressFields';
import CheckoutAddress from './CheckoutAddress';
import ItemSummary from './ItemSummary';

const TERMS = `The seller is paid when you confirm delivery, or ${DELIVERED_AFTER / DAY} days after shipping. If it never ships, you get a full refund.`;

const getCancellationError = (order) => {
  if (order?.status !== 'cancelled') return null;
  const lastStep = order.timeline?.at(-1);
  if (lastStep?.action === 'abandon') return { code: 'unavailable', message: lastStep.note };
  return { code: 'cancelled', message: 'This order was cancelled before it was paid.' };
};

/** Checkout for a marketplace order. `listing` is optional when `orderId` is given. */
export default function OrderCheckout({ listing, orderId, savedAddresses }) {
  const navigation = useNavigation();
  const form = useAddressForm({ shipsTo: listing?.shipsTo });
  const checkout = useOrderCheckout({
    listing, initialOrderId: orderId, savedAddresses, addressForm: form,
  });
  const {
    order, qty, amounts, isSaving, isFormOpen,
  } = checkout;
  const isSavedRef = useRef(false);
  const summary = order ?? { ...listing, item: listing, qty };
  const maxQty = Math.max(qty, listing?.available ?? listing?.quantity ?? 1);

  const formBarProps = {
    action: {
      title: 'Use address', requiresNetwork: true, busy: isSaving, onPress: form.handleSubmit(checkout.submitAddress),
    },
    secondary: order && { title: 'Cancel', onPress: () => checkout.setIsFormOpen(false) },
  };
  const savingBarProps = isSaving ? { action: { title: 'Holding it for you', busy: true } } : undefined;

  const openOrder = () => {
    const { routes } = navigation.getState();
    if (routes.at(-2)?.name === 'Order') navigation.popTo('Order', { id: order.id });
    else navigation.replace('Order', { id: order.id });
  };

  return (
    <Checkout
      bill={{
        title: formatOrderTitle(summary),
        lines: getChargeLines({ ...amounts, qty }),
        totalMinor: amounts.totalMinor,
        currency: summary.currency,
        terms: TERMS,
      }}
      payment={order?.payment ?? null}
      heldUntil={order?.holdExpiresAt}
      payBy={order?.next.dueAt}
      actionBarProps={isFormOpen ? formBarProps : savingBarProps}
      createError={checkout.placementError ?? (isSaving ? null : getCancellationError(order))}
      onRetryCreate={checkout.retryPlacement}
      onChange={checkout.refreshOrder}
      confirmation={{
        title: "It's yours",
        body: `Order ${order?.number} is paid. We'll tell you as soon as it ships.`,
        action: { title: 'View order', onPress: openOrder },
      }}
    >
      <Card>
        <ItemSummary order={summary} />
        {listing && maxQty > 1 && (
          <>
            <Divider />
            <Row justify="space-between">
              <Text>Quantity</Text>
              <Stepper requiresNetwork label="Quantity" value={qty} min={1} max={maxQty} disabled={isSaving} onChange={checkout.changeQty} />
            </Row>
          </>
        )}
      </Card>
      <CheckoutAddress checkout={checkout} form={form} shipsTo={listing?.shipsTo} />
      <DiscardGuard isDirty={form.formState.isDirty && isFormOpen} isSavedRef={isSavedRef} />
    </Checkout>
  );
}
