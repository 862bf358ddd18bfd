import buildCalendarFile from './calendar.js';
import { getVisibleEvent } from './viewerEvents.js';

export default async function getCalendarFile(ctx, viewer, eventId) {
  return buildCalendarFile(ctx, await getVisibleEvent(ctx, eventId, viewer.id));
}
