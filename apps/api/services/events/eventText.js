import { formatVenueTime } from '../places/venueTime.js';

export const getShareUrl = (ctx, event) => `${ctx.config.publicUrl}/share/events/${event.id}`;

export const formatLocation = ({ venueName, venueAddress, cityLabel }) => (
  [venueName, venueAddress, cityLabel].filter(Boolean).join(', ')
);

/** "Sat, May 8, 7:40 AM MST at Saguaro Links" */
export const formatTimeAndVenue = (event) => (
  `${formatVenueTime(event.startsAt, event.timeZone)} at ${event.venueName}`
);
