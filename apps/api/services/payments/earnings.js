import sql from 'sql-template-tag';
import { ConflictError } from '../../lib/errors.js';

export const holdEarnings = (tx, payment) => tx.db.send(sql`
  INSERT INTO earnings (payment_id, user_id, gross_minor, fee_minor, currency, created_at)
  VALUES (${payment.id}, ${payment.payeeId}, ${payment.amountMinor}, ${payment.feeMinor},
    ${payment.currency}, ${tx.clock.now()})`);

/** Makes what is held for these events, bookings or orders available to pay out. */
export const releaseEarnings = (tx, purpose, subjectIds) => tx.db.run(sql`
  UPDATE earnings e SET status = 'available', available_at = ${tx.clock.now()}
  FROM payments p
  WHERE p.subject_id = ANY(${subjectIds}) AND p.purpose = ${purpose}
    AND e.payment_id = p.id AND e.status = 'held'`);

export const voidEarnings = async (tx, paymentIds) => {
  const voided = await tx.db.run(sql`
    UPDATE earnings SET status = 'void' WHERE payment_id = ANY(${paymentIds}) AND status = 'held'`);
  if (voided < paymentIds.length) {
    throw new ConflictError('wrong_state', "That money has been released, so it can't be refunded.");
  }
};
