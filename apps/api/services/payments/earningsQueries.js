import sql from 'sql-template-tag';

/** Selects one golfer's entries in their response shape. The `earnings` row is `e`. */
export const selectEarnings = (userId) => sql`
  SELECT e.id, e.payment_id, p.purpose, p.subject_id, p.description, e.gross_minor, e.fee_minor,
    e.net_minor, e.currency, e.status, e.created_at, e.available_at, e.paid_out_at
  FROM earnings e JOIN payments p ON p.id = e.payment_id
  WHERE e.user_id = ${userId}`;
