import sql from 'sql-template-tag';
import { NotFoundError } from '../../lib/errors.js';
import { getOwnPayment } from '../payments/payments.js';
import { paymentView } from '../payments/paymentView.js';
import { selectOwnBookings, toBookingResponse } from './bookingResponse.js';

/** Returns `{ booking, payment }`. `payment` is null for a free booking. */
export default async function getBooking(ctx, viewer, bookingId) {
  const now = ctx.clock.now();
  const row = await ctx.db.row(sql`${selectOwnBookings(viewer.id, now)} AND b.id = ${bookingId}`);
  if (!row) throw new NotFoundError('booking');
  return {
    booking: toBookingResponse(row, now),
    payment: row.paymentId && paymentView(await getOwnPayment(ctx, viewer.id, row.paymentId)),
  };
}
