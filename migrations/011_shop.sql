CREATE TABLE listings (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  seller_id uuid NOT NULL REFERENCES users ON DELETE RESTRICT,
  price_minor integer,
  shipping_minor integer,
  quantity integer NOT NULL,
  highest_quantity integer NOT NULL,
  sold_quantity integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  status text NOT NULL,
  search_terms tsvector NOT NULL,
  title text NOT NULL,
  brand text,
  category text,
  condition text,
  club_type text,
  hand text,
  flex text,
  loft numeric(4, 2),
  size text,
  currency text NOT NULL,
  photos text[] NOT NULL,
  ships_to text[] NOT NULL,
  description text,
  CONSTRAINT listings_status_check CHECK (status IN ('draft', 'active', 'sold_out', 'removed')),
  CONSTRAINT listings_category_check CHECK (category IN ('clubs', 'apparel', 'accessories')),
  CONSTRAINT listings_condition_check CHECK (condition IN ('new', 'like_new', 'good', 'fair')),
  CONSTRAINT listings_amounts_check CHECK (price_minor > 0 AND shipping_minor >= 0),
  CONSTRAINT listings_quantity_check CHECK (
    CASE status WHEN 'active' THEN quantity > 0 WHEN 'sold_out' THEN quantity = 0 ELSE quantity >= 0 END),
  CONSTRAINT listings_published_check CHECK (status IN ('draft', 'removed') OR (
    num_nulls(category, condition, price_minor, shipping_minor) = 0 AND cardinality(photos) > 0))
);
-- Searches read this column row by row, so a long description leaves the row before it does.
ALTER TABLE listings ALTER search_terms SET STORAGE MAIN;
CREATE INDEX listings_newest_idx ON listings (position) WHERE status = 'active';
CREATE INDEX listings_price_idx ON listings (price_minor, position) WHERE status = 'active';
CREATE INDEX listings_search_idx ON listings USING gin (search_terms, (ARRAY[position / 8192]))
  WITH (gin_pending_list_limit = 64) WHERE status = 'active';
CREATE INDEX listings_seller_idx ON listings (seller_id, position);
CREATE INDEX listings_seller_active_idx ON listings (seller_id, position) WHERE status = 'active';
COMMENT ON COLUMN listings.position IS 'Orders listings by newest. Drawn again when a draft is published.';
COMMENT ON COLUMN listings.highest_quantity IS 'The most in stock since the seller last set the quantity. An edit that sends a figure up to this may predate a sale.';
COMMENT ON COLUMN listings.sold_quantity IS 'Units that orders took from quantity and did not return. The audit compares it with the paid orders.';
COMMENT ON COLUMN listings.search_terms IS 'Folded words, and a term such as hand=left for each filter.';
COMMENT ON COLUMN listings.ships_to IS 'ISO country codes. Empty means anywhere.';

-- A word, and the word with each letter left out in turn. Two words that are one slip apart (a
-- letter missing, added, wrong or swapped with the next) always share one of these.
CREATE FUNCTION near_spellings(word text) RETURNS text[] LANGUAGE plpgsql IMMUTABLE STRICT AS $$
DECLARE
  spellings text[] := ARRAY[word];
BEGIN
  FOR letter IN 1..length(word) LOOP
    spellings := spellings || overlay(word PLACING '' FROM letter FOR 1);
  END LOOP;
  RETURN spellings;
END $$;

CREATE TABLE listing_words (
  word text COLLATE "C" PRIMARY KEY
);
CREATE INDEX listing_words_near_idx ON listing_words USING gin (near_spellings(word)) WITH (fastupdate = off);
COMMENT ON TABLE listing_words IS 'Every word that a published listing has used. Searches are completed and corrected against it.';

CREATE TABLE seller_totals (
  seller_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  completed_sales integer NOT NULL
);

CREATE TABLE addresses (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  fingerprint text NOT NULL,
  ship_name text NOT NULL,
  ship_line1 text NOT NULL,
  ship_line2 text,
  ship_city text NOT NULL,
  ship_region text,
  ship_postal text,
  ship_country text NOT NULL,
  CONSTRAINT addresses_fingerprint_key UNIQUE (user_id, fingerprint)
);
COMMENT ON COLUMN addresses.position IS 'Drawn again at each use.';
COMMENT ON COLUMN addresses.fingerprint IS 'The same for addresses that differ only in case, accents or punctuation.';

CREATE TABLE orders (
  id uuid PRIMARY KEY,
  number bigint GENERATED ALWAYS AS IDENTITY (START WITH 100001),
  listing_id uuid NOT NULL REFERENCES listings ON DELETE RESTRICT,
  buyer_id uuid NOT NULL REFERENCES users ON DELETE RESTRICT,
  seller_id uuid NOT NULL REFERENCES users ON DELETE RESTRICT,
  payment_id uuid NOT NULL REFERENCES payments ON DELETE RESTRICT,
  title text NOT NULL,
  photos text[] NOT NULL,
  item jsonb NOT NULL,
  qty integer NOT NULL,
  item_minor integer NOT NULL,
  shipping_minor integer NOT NULL,
  fee_minor bigint NOT NULL,
  total_minor bigint NOT NULL,
  currency text NOT NULL,
  ship_name text,
  ship_line1 text,
  ship_line2 text,
  ship_city text,
  ship_region text,
  ship_postal text,
  ship_country text,
  carrier text,
  tracking_no text,
  status text NOT NULL,
  buyer_urgency smallint NOT NULL,
  seller_urgency smallint NOT NULL,
  was_declined boolean NOT NULL DEFAULT false,
  was_replaced boolean NOT NULL DEFAULT false,
  disputed_from text,
  awaits_reply boolean NOT NULL DEFAULT false,
  due_at timestamptz,
  remind_at timestamptz,
  paid_at timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CONSTRAINT orders_status_check CHECK (
    status IN ('pending_payment', 'paid', 'shipped', 'delivered', 'disputed', 'refunded', 'cancelled')),
  CONSTRAINT orders_total_check CHECK (qty > 0 AND total_minor = item_minor::bigint * qty + shipping_minor),
  CONSTRAINT orders_paid_check CHECK ((paid_at IS NULL) = (status IN ('pending_payment', 'cancelled'))),
  CONSTRAINT orders_tracking_check CHECK (status <> 'shipped' OR num_nulls(carrier, tracking_no) = 0),
  CONSTRAINT orders_parties_check CHECK (buyer_id <> seller_id)
);
CREATE UNIQUE INDEX orders_unpaid_key ON orders (listing_id, buyer_id) WHERE status = 'pending_payment';
CREATE INDEX orders_unpaid_buyer_idx ON orders (buyer_id) WHERE status = 'pending_payment';
CREATE INDEX orders_cancelled_idx ON orders (buyer_id, listing_id) WHERE status = 'cancelled';
CREATE INDEX orders_purchases_idx ON orders (buyer_id, buyer_urgency, number);
CREATE INDEX orders_sales_idx ON orders (seller_id, seller_urgency, number) WHERE paid_at IS NOT NULL;
CREATE INDEX orders_to_ship_idx ON orders (seller_id, paid_at, number) WHERE status = 'paid';
CREATE INDEX orders_due_idx ON orders (due_at) WHERE due_at IS NOT NULL;
CREATE INDEX orders_remind_idx ON orders (remind_at) WHERE remind_at IS NOT NULL;
COMMENT ON COLUMN orders.item IS 'The listing''s description and details as bought.';
COMMENT ON COLUMN orders.ship_name IS 'The address is erased once the order is finished and the buyer''s account deleted.';
COMMENT ON COLUMN orders.buyer_urgency IS 'Like seller_urgency: 2 needs that side''s action, 1 is under way, 0 is finished.';
COMMENT ON COLUMN orders.was_declined IS 'Only the first failed payment restarts the time to pay.';
COMMENT ON COLUMN orders.was_replaced IS 'Cancelled by a newer order for the same listing, and so not listed.';
COMMENT ON COLUMN orders.disputed_from IS 'The status in which the latest dispute was opened.';
COMMENT ON COLUMN orders.due_at IS 'When the sweep moves the order on. Null while it is disputed, and once it is finished.';

CREATE TABLE order_steps (
  order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  action text NOT NULL,
  status text NOT NULL,
  actor text NOT NULL,
  note text,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (order_id, position),
  CONSTRAINT order_steps_actor_check CHECK (actor IN ('buyer', 'seller', 'admin', 'system'))
);
COMMENT ON TABLE order_steps IS 'An order''s timeline. status is where the step left it.';

CREATE TABLE disputes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
  from_status text NOT NULL,
  reason text NOT NULL,
  description text NOT NULL,
  photos text[] NOT NULL,
  reply text,
  reply_photos text[] NOT NULL DEFAULT '{}',
  replied_at timestamptz,
  outcome text,
  note text,
  paused_due_at timestamptz NOT NULL,
  paused_remind_at timestamptz,
  opened_at timestamptz NOT NULL,
  closed_at timestamptz,
  CONSTRAINT disputes_once_key UNIQUE (order_id, from_status),
  CONSTRAINT disputes_from_status_check CHECK (from_status IN ('paid', 'shipped')),
  CONSTRAINT disputes_reason_check CHECK (reason IN ('not_received', 'not_as_described', 'damaged', 'other')),
  CONSTRAINT disputes_outcome_check CHECK (outcome IN ('withdrawn', 'refunded', 'delivered')),
  CONSTRAINT disputes_closed_check CHECK ((outcome IS NULL) = (closed_at IS NULL))
);
CREATE INDEX disputes_open_idx ON disputes (opened_at, id) WHERE closed_at IS NULL;
COMMENT ON COLUMN disputes.paused_due_at IS 'The order''s due_at when the dispute opened. A withdrawal restores it, later by the time that passed.';
COMMENT ON COLUMN disputes.note IS 'The admin''s reasons, which both sides see.';
