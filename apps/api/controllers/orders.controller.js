import { pageQuery } from '@teeward/rules/fields';
import {
  disputeReplySchema, disputeSchema, orderAddressSchema, orderSchema, ordersQuery, shipmentSchema,
} from '@teeward/rules/shop/orderSchemas';
import { parse, parseId } from '../lib/parse.js';
import openDispute from '../services/shop/disputes.open.service.js';
import replyToDispute from '../services/shop/disputes.reply.service.js';
import withdrawDispute from '../services/shop/disputes.withdraw.service.js';
import cancelOrder from '../services/shop/orders.cancel.service.js';
import changeOrderAddress from '../services/shop/orders.changeAddress.service.js';
import countOrdersNeedingAction from '../services/shop/orders.count.service.js';
import getOrder from '../services/shop/orders.get.service.js';
import listOrders from '../services/shop/orders.list.service.js';
import listOrdersToShip from '../services/shop/orders.listToShip.service.js';
import placeOrder from '../services/shop/orders.place.service.js';
import receiveOrder from '../services/shop/orders.receive.service.js';
import refundOrder from '../services/shop/orders.refund.service.js';
import shipOrder from '../services/shop/orders.ship.service.js';

export const handleList = async (req, res) => {
  const page = await listOrders(req.ctx, req.viewer, parse(ordersQuery, req.query));
  res.json({ success: true, ...page });
};

export const handleListToShip = async (req, res) => {
  const page = await listOrdersToShip(req.ctx, req.viewer, parse(pageQuery, req.query));
  res.json({ success: true, ...page });
};

export const handleGetCounts = async (req, res) => {
  res.json({ success: true, counts: await countOrdersNeedingAction(req.ctx, req.viewer) });
};

export const handleCreate = async (req, res) => {
  const order = await placeOrder(req.ctx, req.viewer, parse(orderSchema, req.body));
  res.status(201).json({ success: true, order, payment: order.payment });
};

/** Builds the handler for a `service(ctx, viewer, orderId, input)` that returns the order. */
const createOrderHandler = (service, bodySchema) => async (req, res) => {
  const orderId = parseId(req.params.id, 'order');
  const input = bodySchema && parse(bodySchema, req.body);
  res.json({ success: true, order: await service(req.ctx, req.viewer, orderId, input) });
};

export const handleGet = createOrderHandler(getOrder);
export const handleChangeAddress = createOrderHandler(changeOrderAddress, orderAddressSchema);
export const handleShip = createOrderHandler(shipOrder, shipmentSchema);
export const handleReceive = createOrderHandler(receiveOrder);
export const handleCancel = createOrderHandler(cancelOrder);
export const handleRefund = createOrderHandler(refundOrder);
export const handleOpenDispute = createOrderHandler(openDispute, disputeSchema);
export const handleReplyToDispute = createOrderHandler(replyToDispute, disputeReplySchema);
export const handleWithdrawDispute = createOrderHandler(withdrawDispute);
