import sql from 'sql-template-tag';
import { fetchOfferingPage, newestFirst } from './offeringPage.js';

export default function listOwnOfferings(ctx, viewer, query) {
  const source = sql`(
    SELECT * FROM offerings o WHERE o.instructor_id = ${viewer.id} AND ${newestFirst.after(query)}
    ${newestFirst.orderAndLimit(query)})`;
  return fetchOfferingPage(ctx, viewer, { source }, query);
}
