import sql, { empty, join, raw } from 'sql-template-tag';
import { MAX_AMOUNT_MINOR } from '@teeward/rules/money/limits';

// A price comparison costs far less per row than a text match.
const SEARCHED_ROW_COUNT = raw('600');
const PRICE_CHECKED_ROW_COUNT = raw('8000');

// The listings in the three newest position buckets. The expression matches listings_search_idx.
const IS_RECENT = raw(`ARRAY[l.position / 8192] && (
  SELECT ARRAY[bucket, bucket - 1, bucket - 2]
  FROM (SELECT max(position) / 8192 AS bucket FROM listings WHERE status = 'active') newest)`);

const buildPriceFilter = ({ minPriceMinor = 0, maxPriceMinor = MAX_AMOUNT_MINOR }) => {
  const hasPriceRange = minPriceMinor > 0 || maxPriceMinor < MAX_AMOUNT_MINOR;
  return hasPriceRange ? sql`l.price_minor BETWEEN ${minPriceMinor} AND ${maxPriceMinor}` : null;
};

/**
 * Returns subqueries of the matching listings, from cheapest to complete. Each result is a prefix
 * of the next in sort order, so the first one that fills a page has the correct page. Frequent
 * terms match within the first rows; rare ones need an index and a sort.
 */
export default function buildListingScans(query, paging, searchQuery) {
  const isSortedByPrice = (query.sort ?? 'newest') !== 'newest';
  const priceFilter = buildPriceFilter(query);
  const searchFilter = searchQuery && sql`l.search_terms @@ ${searchQuery}::tsquery`;

  // The sort order's index serves these conditions, but not `filters`.
  const selectListings = sql`
    SELECT * FROM listings l WHERE l.status = 'active' AND ${paging.after(query)}
    ${query.sellerId ? sql`AND l.seller_id = ${query.sellerId}` : empty}
    ${isSortedByPrice && priceFilter ? sql`AND ${priceFilter}` : empty}`;
  const filters = [searchFilter, !isSortedByPrice && priceFilter].filter(Boolean);
  if (filters.length === 0) return [selectListings];

  const rowCount = searchFilter ? SEARCHED_ROW_COUNT : PRICE_CHECKED_ROW_COUNT;
  const firstRowsScan = sql`
    SELECT * FROM (${selectListings} ${paging.orderBy} LIMIT ${rowCount}) l
    WHERE ${join(filters, ' AND ')}`;

  // The inner OFFSET 0 selects the condition's index; the outer one sorts before the seller join.
  const selectIndexed = (condition) => sql`(${selectListings} AND ${condition} OFFSET 0)`;
  const sortMatches = (source) => sql`
    SELECT * FROM ${source} l ${filters.length > 1 ? sql`WHERE ${join(filters, ' AND ')}` : empty}
    ${paging.orderBy} OFFSET 0`;

  if (isSortedByPrice || !searchFilter) {
    return [firstRowsScan, sortMatches(selectIndexed(filters[0]))];
  }
  const recentScan = sortMatches(selectIndexed(sql`${searchFilter} AND ${IS_RECENT}`));
  if (!priceFilter) return [firstRowsScan, recentScan, sortMatches(selectIndexed(searchFilter))];

  // A narrow price range has fewer listings than a frequent term.
  const isWideRange = sql`EXISTS (
    SELECT FROM listings l WHERE l.status = 'active' AND ${priceFilter} OFFSET ${PRICE_CHECKED_ROW_COUNT})`;
  return [firstRowsScan, recentScan, sortMatches(sql`(
    ${selectIndexed(sql`${searchFilter} AND ${isWideRange}`)}
    UNION ALL ${selectIndexed(sql`${priceFilter} AND NOT ${isWideRange}`)})`)];
}
