import ical from 'ical-generator';
import { formatLocation, getShareUrl } from './eventText.js';

/**
 * Returns an iCalendar file in the shape of nodemailer's `icalEvent`. A constant UID and a rising
 * SEQUENCE make calendars update the entry instead of adding another.
 */
export default function buildCalendarFile(ctx, event, { isCancelled = event.status === 'cancelled' } = {}) {
  const method = isCancelled ? 'CANCEL' : 'PUBLISH';
  const calendar = ical({ method, prodId: { company: 'Teeward', product: 'Events' } });
  calendar.createEvent({
    id: `${event.id}@teeward`,
    sequence: event.revision,
    stamp: ctx.clock.now(),
    start: event.startsAt,
    end: event.endsAt,
    status: isCancelled ? 'CANCELLED' : 'CONFIRMED',
    summary: event.title,
    description: event.description,
    location: formatLocation(event),
    url: getShareUrl(ctx, event),
    organizer: { name: ctx.config.operatorName, email: ctx.config.supportEmail },
  });
  return { method, filename: 'teeward-event.ics', content: calendar.toString() };
}
