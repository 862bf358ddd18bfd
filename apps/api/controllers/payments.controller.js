import { parseId } from '../lib/parse.js';
import confirmPayment from '../services/checkout/checkout.confirm.service.js';
import getPayment from '../services/checkout/checkout.get.service.js';

export const handleGet = async (req, res) => {
  const payment = await getPayment(req.ctx, req.viewer, parseId(req.params.id, 'payment'));
  res.json({ success: true, payment });
};

export const handleConfirm = async (req, res) => {
  const payment = await confirmPayment(req.ctx, req.viewer, parseId(req.params.id, 'payment'));
  res.status(payment.pending ? 202 : 200).json({ success: true, payment });
};
