import sql, { empty, join, raw } from 'sql-template-tag';
import { MAX_AMOUNT_MINOR } from '@teeward/rules/money/limits';
import { hasMoreRows } from '../../lib/paging.js';
import { IS_ON_SALE } from './listingQueries.js';

const FIRST_ROW_COUNT = raw('600');
const NEXT_PRICE_COUNT = raw('8000');
// Part of listings_seller_price_idx's predicate, which keeps the newest order off that index.
const HAS_PRICE = sql`l.price_minor IS NOT NULL`;

const joinConditions = (conditions) => join(conditions.filter(Boolean), ' AND ');

const buildPriceFilter = ({ minPriceMinor = 0, maxPriceMinor = MAX_AMOUNT_MINOR }) => {
  const hasPriceRange = minPriceMinor > 0 || maxPriceMinor < MAX_AMOUNT_MINOR;
  return hasPriceRange ? sql`l.price_minor BETWEEN ${minPriceMinor} AND ${maxPriceMinor}` : null;
};

// The left operands below are the bucket columns of listings_search_idx.

const isInNewestBuckets = (listings) => sql`ARRAY[l.position / 8192] && (
  SELECT ARRAY[bucket, bucket - 1, bucket - 2] FROM (SELECT max(position) / 8192 AS bucket FROM (${listings}) l) newest)`;

const isInPriceBuckets = (listings) => sql`ARRAY[to_price_bucket(l.price_minor)] && ARRAY(
  SELECT generate_series(to_price_bucket(min(price_minor)), to_price_bucket(max(price_minor))) FROM (${listings}) l)`;

/**
 * Returns subqueries of the matching listings, from cheapest to complete: the first rows in sort
 * order, then the next buckets of the search index, then all of it. Each result is a prefix of the
 * next, so the first one that fills a page has the correct page. Only rare terms reach the last.
 */
export default async function buildListingScans(ctx, query, paging, searchQuery) {
  const isSortedByPrice = (query.sort ?? 'newest') !== 'newest';
  const priceFilter = buildPriceFilter(query);
  const searchFilter = searchQuery && sql`l.search_terms @@ ${searchQuery}::tsquery`;

  const selectListings = (...conditions) => sql`
    SELECT * FROM listings l WHERE ${joinConditions([IS_ON_SALE, ...conditions])}
    ${query.sellerId ? sql`AND l.seller_id = ${query.sellerId}` : empty}`;
  // The sort order's index serves these conditions, but not `filters`.
  const sortRange = selectListings(
    paging.after(query),
    isSortedByPrice && (priceFilter ?? HAS_PRICE),
  );
  const filters = [searchFilter, !isSortedByPrice && priceFilter].filter(Boolean);
  if (filters.length === 0) return [sortRange];

  const selectFirstRows = (rowCount) => sql`${sortRange} ${paging.orderBy} LIMIT ${rowCount}`;
  const firstRowsScan = sql`SELECT * FROM (${selectFirstRows(FIRST_ROW_COUNT)}) l WHERE ${joinConditions(filters)}`;
  if (query.sellerId && !await hasMoreRows(ctx, sortRange, FIRST_ROW_COUNT)) return [firstRowsScan];

  // The inner OFFSET 0 selects the conditions' index; the outer one sorts before the seller join.
  const sortMatches = (...conditions) => sql`
    SELECT * FROM (${selectListings(...conditions)} OFFSET 0) l
    WHERE ${joinConditions([paging.after(query), priceFilter])} ${paging.orderBy} OFFSET 0`;

  const priceRangeBuckets = priceFilter && isInPriceBuckets(selectListings(priceFilter));
  const nextBucketsScan = isSortedByPrice
    ? sortMatches(searchFilter, isInPriceBuckets(selectFirstRows(NEXT_PRICE_COUNT)))
    : sortMatches(searchFilter, priceRangeBuckets, isInNewestBuckets(sortRange));
  const completeScan = searchFilter
    ? sortMatches(searchFilter, priceRangeBuckets)
    : sortMatches(priceFilter);
  return [firstRowsScan, nextBucketsScan, completeScan];
}
