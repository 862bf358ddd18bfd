import { find, setCache } from 'geo-tz/all';
import { DateTime } from 'luxon';
import { invalidField } from '../../lib/errors.js';
import memoize from '../../lib/memoize.js';

const WALL_CLOCK = "yyyy-MM-dd'T'HH:mm";
const HAS_OFFSET = /(Z|[+-]\d\d:\d\d)$/;

// The default cache would keep every boundary polygon that it has ever read.
setCache({ store: { get: () => undefined, set: () => {} } });

export const findTimeZone = ({ lat, lng }) => find(lat, lng)[0];

/** Reads an ISO time. One with no offset is what the venue's clocks show. */
export const readVenueTime = (iso, timeZone, field) => {
  const time = DateTime.fromISO(iso, { zone: timeZone });
  if (!HAS_OFFSET.test(iso) && !iso.startsWith(time.toFormat(WALL_CLOCK))) {
    throw invalidField(field, "The clocks go forward then, so that time doesn't exist at the venue.");
  }
  return time.toJSDate();
};

/** "2027-05-08T07:40:00-07:00": phones read the venue's clock off it with no time-zone data. */
export const venueIso = (instant, timeZone) => (
  DateTime.fromJSDate(instant, { zone: timeZone }).toISO({ suppressMilliseconds: true })
);

// Constructing a formatter is slow and allocates native memory, so there is one per time zone.
const getVenueFormatter = memoize((timeZone) => new Intl.DateTimeFormat('en-US', {
  timeZone, weekday: 'short', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit', timeZoneName: 'short',
}));

/** "Sat, May 8, 7:40 AM MST", for notifications and mail. */
export const formatVenueTime = (instant, timeZone) => (
  getVenueFormatter(timeZone).format(instant).replace(/\s/g, ' ')
);
