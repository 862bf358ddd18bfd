import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/**
 * Parses the local date and time in `isoString`, ignoring its offset and the device time zone.
 * The API sends venue times with the venue offset, so parse those with this before formatting.
 */
export const parseWallClock = (isoString) => dayjs.utc(isoString.slice(0, 19));

/** Returns whether the offset in `isoString` equals the device offset at that instant. */
export const hasDeviceOffset = (isoString) => dayjs(isoString).format('YYYY-MM-DDTHH:mm') === isoString.slice(0, 16);

// The formatters take an instant (shown in the device time zone) or a `parseWallClock` result.
export const formatTime = (dateTime) => dayjs(dateTime).format('h:mm A');
export const formatDate = (dateTime) => (
  dayjs(dateTime).format(dayjs(dateTime).year() === dayjs().year() ? 'MMM D' : 'MMM D, YYYY')
);
export const formatDay = (dateTime) => `${dayjs(dateTime).format('ddd')}, ${formatDate(dateTime)}`;
export const formatLongDay = (dateTime) => `${dayjs(dateTime).format('dddd')}, ${formatDate(dateTime)}`;
export const formatDayAndTime = (dateTime) => `${formatDay(dateTime)} · ${formatTime(dateTime)}`;

/** Returns "2:14 PM" for today, "Yesterday", or a date such as "May 8". */
export const formatRecent = (instant) => {
  if (dayjs().isSame(instant, 'day')) return formatTime(instant);
  return dayjs().subtract(1, 'day').isSame(instant, 'day') ? 'Yesterday' : formatDate(instant);
};
