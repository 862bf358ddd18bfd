import { REPORT_TARGETS } from '@teeward/rules/safety/labels';
import cancelSessionAsAdmin from '../../services/academy/sessions.cancelAsAdmin.service.js';
import { findEvent } from '../../services/admin/eventQueries.js';
import { findLesson } from '../../services/admin/lessonQueries.js';
import { findListing } from '../../services/admin/listingQueries.js';
import removeListingAsAdmin from '../../services/admin/listings.remove.service.js';
import { findReport } from '../../services/admin/reportQueries.js';
import resolveReport from '../../services/admin/reports.resolve.service.js';
import cancelEventAsAdmin from '../../services/events/events.cancelAsAdmin.service.js';
import removeEventAsAdmin from '../../services/events/events.removeAsAdmin.service.js';

/** @type {import('./index.js').AdminAction[]} */
export default [
  {
    resource: 'reports',
    name: 'resolve',
    findTarget: findReport,
    note: { label: 'Note for the log (optional)', isRequired: false },
    getText: (report) => ({
      title: 'Resolve this report?',
      consequence: 'It moves to Resolved. Nothing happens to the golfer or their content.',
      button: 'Resolve',
      summary: `Resolved the report on this ${REPORT_TARGETS[report.targetType]}`,
    }),
    execute: (tx, report) => resolveReport(tx, report.id),
  },
  {
    resource: 'listings',
    name: 'remove',
    findTarget: findListing,
    note: { label: 'Reason, shown to the seller', isRequired: true },
    isDestructive: true,
    getText: (listing) => ({
      title: `Remove “${listing.title}”?`,
      consequence: "It leaves the shop and its unpaid orders are cancelled. Paid orders carry on. This can't be undone.",
      button: 'Remove listing',
      summary: `Removed the listing “${listing.title}”`,
    }),
    execute: (tx, listing, note) => removeListingAsAdmin(tx, listing.id, note),
  },
  {
    resource: 'events',
    name: 'cancel',
    findTarget: findEvent,
    note: { label: 'Reason, shown to the host and players', isRequired: true },
    isDestructive: true,
    getText: (event) => ({
      title: `Cancel “${event.title}”?`,
      consequence: "Everyone is told and every ticket is refunded. This can't be undone.",
      button: 'Cancel and refund',
      summary: `Cancelled the event “${event.title}”`,
    }),
    execute: (tx, event, note) => cancelEventAsAdmin(tx, event.id, { reason: note }),
  },
  {
    resource: 'events',
    name: 'remove',
    findTarget: findEvent,
    note: { label: 'Reason, shown to the host', isRequired: true },
    isDestructive: true,
    getText: (event) => ({
      title: `Remove “${event.title}”?`,
      consequence: "It is hidden from everyone. Unless its money has been released, it is also cancelled and refunded. This can't be undone.",
      button: 'Remove event',
      summary: `Removed the event “${event.title}”`,
    }),
    execute: (tx, event, note) => removeEventAsAdmin(tx, event.id, { reason: note }),
  },
  {
    resource: 'lessons',
    name: 'cancel',
    findTarget: findLesson,
    isDestructive: true,
    getText: (lesson) => ({
      title: `Cancel this time of “${lesson.title}”?`,
      consequence: "The instructor and students are told, and every booking is refunded. This can't be undone.",
      button: 'Cancel and refund',
      summary: `Cancelled a lesson of “${lesson.title}”`,
    }),
    execute: (tx, lesson) => cancelSessionAsAdmin(tx, lesson.id),
  },
];
