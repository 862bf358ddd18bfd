import { parseId } from '../lib/parse.js';
import confirmPayment from '../services/checkout/checkout.confirm.service.js';
import { getOwnPayment } from '../services/payments/payments.js';
import { paymentView } from '../services/payments/paymentView.js';

export const get = async (req, res) => {
  const row = await getOwnPayment(req.ctx, req.viewer.id, parseId(req.params.id, 'payment'));
  res.json({ success: true, payment: paymentView(row) });
};

export const confirm = async (req, res) => {
  const payment = await confirmPayment(req.ctx, req.viewer, parseId(req.params.id, 'payment'));
  res.status(payment.pending ? 202 : 200).json({ success: true, payment });
};
