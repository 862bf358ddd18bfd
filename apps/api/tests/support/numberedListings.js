import sql from 'sql-template-tag';
import { createListing } from './shop.js';

/**
 * Inserts one listing per price, oldest first. Listing n is titled n, and has the word "every<k>"
 * for each k of 10, 250 and 5000 that divides n.
 */
export default async function insertNumberedListings(api, prices) {
  const template = await createListing(await api.golfer({ payout: true }), { priceMinor: 99_999 });
  await api.db.run(sql`
    INSERT INTO listings (id, seller_id, price_minor, shipping_minor, quantity, highest_quantity, created_at, status,
      title, category, condition, currency, photos, ships_to, search_terms)
    SELECT gen_random_uuid(), seller_id, price, 0, 1, 1, created_at, status, n, category, condition, currency, photos, ships_to,
      array_to_tsvector(ARRAY(SELECT 'every' || k FROM unnest(ARRAY[10, 250, 5000]) k WHERE n % k = 0))
    FROM listings, unnest(${prices}::integer[]) WITH ORDINALITY AS generated (price, n)
    WHERE id = ${template.id} ORDER BY n`);
}
