import sql from 'sql-template-tag';
import fetchOfferingPage from './offeringPage.js';

export default function listOwnOfferings(ctx, viewer, query) {
  return fetchOfferingPage(ctx, viewer, { filter: sql`o.instructor_id = ${viewer.id}` }, query);
}
