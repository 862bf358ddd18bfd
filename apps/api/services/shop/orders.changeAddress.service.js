import { inTransaction } from '../../lib/transaction.js';
import { buildAddressUpsert, mergeAddress, requireShippingCountry } from './addressBook.js';
import { lockBuyer } from './locks.js';
import { applyTransition, requireTransition } from './orderTransitions.js';
import runOrderAction from './runOrderAction.js';

export default function changeOrderAddress(ctx, viewer, orderId, changes) {
  const updateAddress = async (tx, { order, listing, actor }) => {
    const step = { action: 'changeAddress', actor };
    requireTransition(tx, order, step);
    const address = mergeAddress(order, changes);
    requireShippingCountry(listing, address);
    await applyTransition(tx, order, { ...step, columns: address });
    if (changes.saveAddress) await tx.db.run(buildAddressUpsert(viewer.id, address));
  };

  return inTransaction(ctx, async (tx) => {
    lockBuyer(tx, viewer.id);
    return runOrderAction(tx, viewer, orderId, updateAddress);
  });
}
