/** Golf places that the city list lacks: name, region code, lat, lng, time zone, county code. */
export const MISSING_GOLF_TOWNS = [
  ['Pebble Beach', 'US.CA', 36.5664, -121.9466, 'America/Los_Angeles'],
  ['Sea Island', 'US.GA', 31.1836, -81.3498, 'America/New_York'],
  ['Kapalua', 'US.HI', 20.9989, -156.6587, 'Pacific/Honolulu'],
  ['Lahinch', 'IE.M', 52.9336, -9.3447, 'Europe/Dublin', '03'],
  ['Ballybunion', 'IE.M', 52.5111, -9.671, 'Europe/Dublin', '11'],
  ['Doonbeg', 'IE.M', 52.7314, -9.5247, 'Europe/Dublin', '03'],
  ['Waterville', 'IE.M', 51.8278, -10.1722, 'Europe/Dublin', '11'],
  ['Turnberry', 'GB.SCT', 55.3136, -4.8336, 'Europe/London', 'W4'],
  ['Gleneagles', 'GB.SCT', 56.2833, -3.75, 'Europe/London', 'W1'],
  ['Kingsbarns', 'GB.SCT', 56.2989, -2.6603, 'Europe/London', 'V1'],
  ['Machrihanish', 'GB.SCT', 55.4228, -5.7336, 'Europe/London', 'T8'],
  ['Sotogrande', 'ES.51', 36.2864, -5.2964, 'Europe/Madrid'],
  ['Quinta do Lago', 'PT.09', 37.0447, -8.0203, 'Europe/Lisbon'],
];

/** The one that a golfer means, though a namesake is larger. */
export const FAMOUS_GOLF_TOWNS = new Map([['Saint Andrews', 'GB.SCT'], ['Bandon', 'US.OR']]);
