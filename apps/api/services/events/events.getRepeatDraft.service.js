import { DateTime } from 'luxon';
import { eventFields } from '@teeward/rules/events/schemas';
import getEvent from './events.get.service.js';
import { getHostedEvent } from './viewerEvents.js';

/** "Host again": returns a `POST /events` body for the next future week, and whom to invite. */
export default async function getRepeatDraft(ctx, viewer, eventId) {
  const { startsAt, endsAt, timeZone } = await getHostedEvent(ctx, eventId, viewer.id);
  const event = await getEvent(ctx, viewer, eventId);

  // Calendar weeks in the venue's zone keep the local time across a daylight saving change.
  const toVenueTime = (instant) => DateTime.fromJSDate(instant, { zone: timeZone });
  const elapsedWeeks = toVenueTime(ctx.clock.now()).diff(toVenueTime(startsAt), 'weeks').weeks;
  const weeks = Math.max(1, Math.floor(elapsedWeeks) + 1);
  const shiftTime = (instant) => toVenueTime(instant).plus({ weeks })
    .toISO({ includeOffset: false, suppressMilliseconds: true });

  return {
    draft: {
      ...Object.fromEntries(Object.keys(eventFields.shape).map((field) => [field, event[field]])),
      cityLabel: event.cityLabel,
      startsAt: shiftTime(startsAt),
      endsAt: shiftTime(endsAt),
    },
    players: event.players.filter(({ isConnection }) => isConnection),
  };
}
