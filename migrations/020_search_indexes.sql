ALTER TABLE listings ADD COLUMN is_seller_suspended boolean NOT NULL DEFAULT false;
UPDATE listings SET is_seller_suspended = true
WHERE status = 'active' AND seller_id IN (SELECT id FROM users WHERE status = 'suspended');
COMMENT ON COLUMN listings.is_seller_suspended IS 'Takes the listing out of the shop''s indexes. Visibility still follows users.status.';

-- Each bucket spans about 6 % of its lowest price.
CREATE FUNCTION to_price_bucket(price_minor integer) RETURNS integer LANGUAGE sql IMMUTABLE
  RETURN floor(ln(price_minor) * 16);

DROP INDEX listings_newest_idx, listings_price_idx, listings_search_idx, listings_seller_idx;
CREATE INDEX listings_newest_idx ON listings (position) WHERE status = 'active' AND NOT is_seller_suspended;
CREATE INDEX listings_price_idx ON listings (price_minor, position) WHERE status = 'active' AND NOT is_seller_suspended;
CREATE INDEX listings_seller_price_idx ON listings (seller_id, price_minor, position)
  WHERE status = 'active' AND NOT is_seller_suspended AND price_minor IS NOT NULL;
CREATE INDEX listings_search_idx ON listings
  USING gin (search_terms, (ARRAY[position / 8192]), (ARRAY[to_price_bucket(price_minor)]))
  WITH (gin_pending_list_limit = 64) WHERE status = 'active' AND NOT is_seller_suspended;
CREATE INDEX listings_suspended_idx ON listings (seller_id) WHERE is_seller_suspended;

-- The filtered columns are keys, which a scan compares inside the index at a fraction of a row's cost.
DROP INDEX events_discover_idx;
CREATE INDEX events_discover_idx ON events (grid_cell, starts_at, id, lat, lng, price_minor, venue_date, type, gender_limit, status)
  INCLUDE (search_text) WHERE visibility = 'public' AND cancelled_at IS NULL;

ALTER TABLE offerings ADD COLUMN grid_cell integer GENERATED ALWAYS AS (to_grid_cell(lat, lng)) STORED;
DROP INDEX offerings_discover_idx, offerings_location_idx;
CREATE INDEX offerings_discover_idx ON offerings (grid_cell, created_at, id, lat, lng, price_minor, kind) WHERE active;

DROP INDEX sessions_offering_idx;
CREATE INDEX sessions_offering_idx ON sessions (offering_id, ends_at) INCLUDE (earnings_due_at, id) WHERE cancelled_at IS NULL;

DROP INDEX users_nearby_alerts_idx;
CREATE INDEX users_nearby_alerts_idx ON users (home_band, home_lng)
  INCLUDE (home_x, home_y, home_z, radius_cosine, id, vibe_mask, availability_mask, handicap_tenths, handicap, gender, status)
  WHERE 'nearby' <> ALL (muted_kinds);

ANALYZE listings, offerings;
