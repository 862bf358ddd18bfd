import {
  formatDayAndTime, formatTime, hasDeviceOffset, parseWallClock,
} from './dates';
import { getCityName } from './places';

// An `activity` is an event, a lesson session or a booking.

export const formatZoneName = ({ cityLabel }) => `${getCityName(cityLabel)} time`;

/** Returns null when the venue's offset at `startsAt` equals the device's. */
export const getForeignZoneName = (activity) => (
  hasDeviceOffset(activity.startsAt) ? null : formatZoneName(activity)
);

export const formatVenueTime = (venueTime) => formatDayAndTime(parseWallClock(venueTime));

export const formatHours = ({ startsAt, endsAt }) => (
  `${formatTime(parseWallClock(startsAt))} – ${formatTime(parseWallClock(endsAt))}`
);

export const formatTimeAndVenue = ({ startsAt, venueName }) => `${formatVenueTime(startsAt)} at ${venueName}`;
