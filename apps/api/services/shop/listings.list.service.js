import sql, { empty, raw } from 'sql-template-tag';
import { MAX_AMOUNT_MINOR } from '@teeward/rules/money/limits';
import keyset from '../../lib/paging.js';
import { joinVisibleSeller, LISTING_SUMMARY, toListingSummary } from './listingQueries.js';
import { buildSearchQuery } from './searchTerms.js';

const SCANNED_ROW_COUNT = raw('1500');

const POSITION = ['l.position', 'position', 'bigint'];
const PRICE = ['l.price_minor', 'priceMinor', 'bigint'];
const SORTS = {
  newest: keyset('DESC', [POSITION]),
  price_asc: keyset('ASC', [PRICE, POSITION]),
  price_desc: keyset('DESC', [PRICE, POSITION]),
};

const buildConditions = (query, paging) => {
  const { sellerId, minPriceMinor = 0, maxPriceMinor = MAX_AMOUNT_MINOR } = query;
  const hasPriceRange = minPriceMinor > 0 || maxPriceMinor < MAX_AMOUNT_MINOR;
  return sql`l.status = 'active' AND ${paging.after(query)}
    ${sellerId ? sql`AND l.seller_id = ${sellerId}` : empty}
    ${hasPriceRange ? sql`AND l.price_minor BETWEEN ${minPriceMinor} AND ${maxPriceMinor}` : empty}`;
};

export default async function listListings(ctx, viewer, query) {
  const paging = SORTS[query.sort ?? 'newest'];
  const conditions = buildConditions(query, paging);
  const searchQuery = await buildSearchQuery(ctx, query);
  const matchesSearch = sql`l.search_terms @@ ${searchQuery}::tsquery`;

  const fetchRows = (source) => ctx.db.rows(sql`
    SELECT l.position, l.price_minor, ${LISTING_SUMMARY} AS summary, seller
    FROM (${source}) l ${joinVisibleSeller(viewer.id)} ${paging.orderAndLimit(query)}`);

  // Frequent terms fill a page from the first rows in sort order. Rare ones need the GIN index,
  // which the inner OFFSET 0 makes the planner use; the outer one sorts before sellers are joined.
  const searchRows = async () => {
    const scanned = await fetchRows(sql`
      SELECT * FROM (
        SELECT * FROM listings l WHERE ${conditions} ${paging.orderBy} LIMIT ${SCANNED_ROW_COUNT}
      ) l WHERE ${matchesSearch}`);
    if (scanned.length > query.limit) return scanned;
    return fetchRows(sql`
      SELECT * FROM (SELECT * FROM listings l WHERE ${conditions} AND ${matchesSearch} OFFSET 0) l
      ${paging.orderBy} OFFSET 0`);
  };

  const fetched = searchQuery
    ? await searchRows()
    : await fetchRows(sql`SELECT * FROM listings l WHERE ${conditions}`);
  const { rows, pagination } = paging.page(fetched, query);
  return { listings: rows.map(toListingSummary), pagination };
}
