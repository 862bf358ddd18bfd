import { useEffect, useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { addressOf, shipsToCountry } from '@teeward/rules/shop/addresses';
import { orderAmounts } from '@teeward/rules/shop/amounts';
import useStableCallback from '../../hooks/useStableCallback';
import { changeOrderAddress, placeOrder } from '../../services/ordersService';
import { useOrderQuery, useOrderMutation, useRefreshOrder } from './useOrders';

/**
 * The state of a marketplace checkout. Resumes `initialOrderId`, or else places an order for
 * `listing` as soon as there is an address. `savedAddresses` is ordered by most recent use.
 */
export default function useOrderCheckout({
  listing, initialOrderId, savedAddresses, addressForm,
}) {
  const usableAddresses = savedAddresses
    .filter(({ shipCountry }) => !listing || shipsToCountry(listing, shipCountry));
  const [orderId, setOrderId] = useState(initialOrderId);
  const [initialQty, setInitialQty] = useState(1);
  const [isFormOpen, setIsFormOpen] = useState(!orderId && usableAddresses.length === 0);
  const order = useOrderQuery(orderId).data;
  const refreshOrder = useRefreshOrder();
  const lastInput = useRef(null);

  const qty = order?.qty ?? initialQty;
  const prices = order
    ? { priceMinor: order.itemMinor, shippingMinor: order.shippingMinor }
    : listing;

  const showOrder = ({ id }) => {
    setOrderId(id);
    setIsFormOpen(false);
    addressForm.reset();
  };
  // Other errors leave the order or the typed address usable, so they appear in place.
  const isBlockingError = (error) => error.code === 'price_changed'
    || (!order && error.code !== 'invalid' && !(isFormOpen && error.retryable));

  const placement = useOrderMutation(placeOrder, {
    form: addressForm,
    onSuccess: showOrder,
    onError: (error) => {
      if (error.code === 'invalid') setIsFormOpen(true);
      return isBlockingError(error);
    },
  });
  const addressChange = useOrderMutation(
    (api, address) => changeOrderAddress(api, orderId, address),
    { form: isFormOpen ? addressForm : undefined, onSuccess: showOrder },
  );

  const sendPlacement = (input) => {
    lastInput.current = input;
    placement.mutate(input);
  };
  const submitOrder = (address, orderQty) => sendPlacement({
    ...addressOf(address),
    id: uuid(),
    listingId: listing.id,
    qty: orderQty,
    expectedTotalMinor: orderAmounts(prices, orderQty).totalMinor,
  });

  const submitInitialOrder = useStableCallback(() => {
    if (!orderId && !isFormOpen) submitOrder(usableAddresses[0], qty);
  });
  useEffect(submitInitialOrder, [submitInitialOrder]);

  return {
    order,
    qty,
    amounts: orderAmounts(prices, qty),
    usableAddresses,
    isFormOpen,
    setIsFormOpen,
    isSaving: placement.isPending || addressChange.isPending,
    placementError: placement.error && isBlockingError(placement.error) ? placement.error : null,
    submitAddress: (address) => (
      order ? addressChange.mutate(addressOf(address)) : submitOrder(address, qty)
    ),
    // The server replaces the unpaid order with the new one.
    changeQty: (nextQty) => (order ? submitOrder(order, nextQty) : setInitialQty(nextQty)),
    retryPlacement: ({ body }) => sendPlacement({
      ...lastInput.current,
      expectedTotalMinor: body.totalMinor ?? lastInput.current.expectedTotalMinor,
    }),
    refreshOrder: () => refreshOrder(orderId),
  };
}
