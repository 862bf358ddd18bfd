import { bookingSchema, bookingsQuery } from '@teeward/rules/academy/schemas';
import { expectedRefundSchema } from '@teeward/rules/money/amounts';
import { parse, parseId } from '../lib/parse.js';
import cancelBooking from '../services/academy/bookings.cancel.service.js';
import createBooking from '../services/academy/bookings.create.service.js';
import getBooking from '../services/academy/bookings.get.service.js';
import listBookings from '../services/academy/bookings.list.service.js';

const parseBookingId = (req) => parseId(req.params.id, 'booking');

export const handleList = async (req, res) => {
  const page = await listBookings(req.ctx, req.viewer, parse(bookingsQuery, req.query));
  res.json({ success: true, ...page });
};

export const handleCreate = async (req, res) => {
  const result = await createBooking(req.ctx, req.viewer, parse(bookingSchema, req.body));
  res.status(201).json({ success: true, ...result });
};

export const handleGet = async (req, res) => {
  res.json({ success: true, ...await getBooking(req.ctx, req.viewer, parseBookingId(req)) });
};

export const handleCancel = async (req, res) => {
  const input = parse(expectedRefundSchema, req.body);
  const result = await cancelBooking(req.ctx, req.viewer, parseBookingId(req), input);
  res.json({ success: true, ...result });
};
