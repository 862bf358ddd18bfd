import { applicationsQuery, reportsQuery, searchQuery } from '@teeward/rules/admin/schemas';
import { pageQuery } from '@teeward/rules/fields';
import { listAdminActions } from '../services/admin/actionLog.js';
import { listApplications } from '../services/admin/applicationQueries.js';
import { listOpenDisputes } from '../services/admin/disputeQueries.js';
import { listEvents } from '../services/admin/eventQueries.js';
import { listLessons } from '../services/admin/lessonQueries.js';
import { listListings } from '../services/admin/listingQueries.js';
import { listPayouts } from '../services/admin/payoutQueries.js';
import { listOwedRefunds } from '../services/admin/refundQueries.js';
import { listReports } from '../services/admin/reportQueries.js';
import { listUsers } from '../services/admin/userQueries.js';

/** The paged lists, in navigation order. Each key is both the path and the template name. */
export default {
  reports: { title: 'Reports', querySchema: reportsQuery, fetchPage: listReports },
  applications: { title: 'Applications', querySchema: applicationsQuery, fetchPage: listApplications },
  disputes: { title: 'Disputes', querySchema: pageQuery, fetchPage: listOpenDisputes },
  refunds: { title: 'Refunds owed', querySchema: pageQuery, fetchPage: listOwedRefunds },
  payouts: { title: 'Payouts', querySchema: pageQuery, fetchPage: listPayouts },
  users: { title: 'Users', querySchema: searchQuery, fetchPage: listUsers },
  listings: { title: 'Listings', querySchema: searchQuery, fetchPage: listListings },
  events: { title: 'Events', querySchema: searchQuery, fetchPage: listEvents },
  lessons: { title: 'Lessons', querySchema: searchQuery, fetchPage: listLessons },
  log: { title: 'Action log', querySchema: pageQuery, fetchPage: listAdminActions },
};
