-- The rows that a list omits leave its index range, so that a page never has to step over them.

ALTER TABLE bookings ADD COLUMN stage text GENERATED ALWAYS AS (CASE
  WHEN state IN ('pending_payment', 'confirmed') THEN 'open'
  WHEN state = 'cancelled' AND confirmed_at IS NULL THEN 'abandoned'
  ELSE 'closed' END) STORED;
DROP INDEX bookings_list_idx, bookings_instructor_idx;
-- Partial for the same reason as the indexes of user_events.
CREATE INDEX bookings_list_idx ON bookings (user_id, stage, session_starts_at, id) WHERE stage IS NOT NULL;
CREATE INDEX bookings_instructor_idx ON bookings (user_id, session_instructor_id, stage, session_starts_at)
  WHERE session_instructor_id IS NOT NULL;

ALTER TABLE conversation_members ALTER active_at DROP NOT NULL;
UPDATE conversation_members m SET active_at = NULL FROM conversations c
WHERE c.id = m.conversation_id AND c.last_seq = 0
  AND NOT EXISTS (SELECT FROM connections WHERE user_id = m.user_id AND other_id = m.other_id);
COMMENT ON COLUMN conversation_members.active_at IS 'The latest message or match. Null for a chat with neither, which is not listed.';

DROP INDEX orders_purchases_idx, orders_cancelled_idx, orders_to_ship_idx;
CREATE INDEX orders_purchases_idx ON orders (buyer_id, buyer_urgency, number) WHERE NOT was_replaced;
CREATE INDEX orders_cancelled_idx ON orders (buyer_id, listing_id, number) WHERE status = 'cancelled';
CREATE INDEX orders_seller_status_idx ON orders (seller_id, status, paid_at, number);

-- A charge whose purchase was refused earns nothing. These entries were void, and never shown.
DELETE FROM earnings e USING payments p WHERE p.id = e.payment_id AND p.refusal_code IS NOT NULL AND e.status = 'void';

CREATE INDEX swipes_pass_expiry_idx ON swipes (created_at) WHERE action = 'pass' AND told_at IS NULL;

ANALYZE bookings;
