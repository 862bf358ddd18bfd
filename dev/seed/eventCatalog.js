const [TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY] = [2, 3, 4, 5, 6, 7];

const createVenue = (venueName, lat, lng, venueAddress = null) => ({
  venueName, venueAddress, lat, lng,
});

// Every venue is fictional.
const SAGUARO = createVenue('Saguaro Links', 33.58, -111.88, '7400 E Cholla Ridge Rd');
const QUAIL = createVenue('Quail Wash Par 3', 33.47, -111.91);
const IRONWOOD = createVenue('Ironwood Mesa Golf Club', 33.61, -111.73, '1 Ironwood Mesa Dr');
const COPPER = createVenue('Copper Butte Municipal', 33.42, -111.95);
const RANGE = createVenue('Roadrunner Range and Taproom', 33.5, -112.03);

/**
 * The seeded events. `when` is `[weekday, venue time, weeks]`: week 0 is the next such day and
 * negative weeks are past. The cast fields are space-separated golfer keys, applied in the order
 * invited, going, requested, waitlisted, left. The other fields are the `POST /events` body.
 */
export default [
  {
    title: 'Need a fourth, walking',
    ...SAGUARO,
    when: [SATURDAY, '07:40'],
    handicapMax: 20,
    description: 'One of our regulars dropped out. We walk, play ready golf and finish in about four hours. Pay your green fee at the shop.',
    cast: { host: 'alex', going: 'jordan tess vik', left: 'vik' },
  },
  {
    title: 'Desert Classic charity scramble',
    type: 'tournament',
    ...IRONWOOD,
    when: [SATURDAY, '08:00', 1],
    hours: 7,
    capacity: 72,
    priceMinor: 9500,
    guests: ['Pat Keller', 'Lou Ferris', 'Gwen Adler', 'Rob Tanaka', 'Cy Monroe', 'Val Ruiz', 'Ida Brandt', 'Max Oyelaran'],
    description: 'Four-person scramble with a shotgun start. Entry covers the round, a cart, range balls and lunch. Come alone and we will find you a team.',
    announcement: 'Check-in opens at 7:00 by the putting green. Teams and starting holes will be on your cart.',
    cast: { host: 'alex', going: 'morgan', crowdSize: 52 },
  },
  {
    title: "Women's nine, beginners welcome",
    ...QUAIL,
    when: [SUNDAY, '09:00'],
    hours: 2,
    capacity: 8,
    sameGenderOnly: true,
    description: 'No handicap needed and nobody keeps score unless they want to. Pick up whenever you like. Coffee afterwards.',
    cast: { host: 'nora', going: 'sofia maya bea lucia' },
  },
  {
    title: 'Sunday loop with music on',
    ...COPPER,
    when: [SUNDAY, '13:20'],
    guests: ['Chris'],
    cast: { host: 'morgan', invited: 'imani diego', going: 'imani' },
  },
  {
    title: 'Twilight nine and tacos',
    type: 'social',
    ...QUAIL,
    when: [THURSDAY, '16:30'],
    hours: 3,
    capacity: 12,
    priceMinor: 2500,
    description: 'Nine holes, then tacos on the patio. The price covers both.',
    cast: { host: 'tess', invited: 'morgan', going: 'sam diego casey priya theo omar' },
  },
  {
    title: 'Scratch skins from the tips',
    type: 'competitive',
    ...IRONWOOD,
    when: [FRIDAY, '07:10'],
    capacity: 8,
    handicapMin: -4,
    handicapMax: 8,
    priceMinor: 4000,
    cast: { host: 'hana', going: 'brett renee marcus elena alex' },
  },
  {
    title: 'Dawn patrol, done by ten',
    ...COPPER,
    when: [WEDNESDAY, '06:30', 1],
    hours: 3.5,
    cast: { host: 'dana', going: 'curtis wren hana', waitlisted: 'vik morgan' },
  },
  {
    title: 'Birthday round',
    type: 'outing',
    visibility: 'private',
    ...SAGUARO,
    when: [SUNDAY, '10:10', 2],
    capacity: 8,
    description: 'Two groups, then lunch. Friends of friends are welcome: just ask.',
    cast: {
      host: 'alex', invited: 'tess jordan ray curtis', going: 'tess ray', requested: 'morgan',
    },
  },
  {
    title: 'Demo day and putting contest',
    type: 'social',
    ...SAGUARO,
    when: [TUESDAY, '15:00'],
    hours: 3,
    capacity: 40,
    hostPlays: false,
    description: "Hit this year's drivers and irons on the range. The best putter wins a dozen balls.",
    cast: { host: 'walt', going: 'gil joyce andre ned kim ray bea' },
  },
  {
    title: 'Range night for new golfers',
    type: 'social',
    ...RANGE,
    when: [WEDNESDAY, '18:30'],
    hours: 2,
    capacity: 16,
    handicapMin: 25,
    cast: { host: 'sofia', invited: 'priya', going: 'theo maya ned' },
  },
  {
    title: 'High desert day trip',
    type: 'outing',
    ...IRONWOOD,
    when: [FRIDAY, '09:00', 1],
    capacity: 16,
    priceMinor: 12000,
    cancelReason: 'The course is overseeding that week.',
    cast: { host: 'ray', going: 'morgan andre diego' },
  },
  {
    title: 'Saturday regulars',
    ...SAGUARO,
    when: [SATURDAY, '07:40', -2],
    cast: { host: 'alex', going: 'morgan jordan tess' },
  },
  {
    title: 'Nine and wine',
    type: 'social',
    ...QUAIL,
    when: [FRIDAY, '15:30', -2],
    hours: 3,
    capacity: 8,
    priceMinor: 3000,
    cast: { host: 'morgan', going: 'tess dana nora hana priya' },
  },
  {
    title: 'Barbecue scramble',
    type: 'outing',
    ...createVenue('Pecan Bend Golf Course', 30.24, -97.68),
    when: [SUNDAY, '08:30'],
    capacity: 24,
    priceMinor: 6500,
    cast: { host: 'cole', going: 'june carla luis tariq' },
  },
  {
    title: 'Match play, all square on 18',
    type: 'competitive',
    ...createVenue('Longleaf Creek', 35.15, -80.86),
    when: [SATURDAY, '09:20'],
    handicapMax: 15,
    cast: { host: 'grant', going: 'xavier' },
  },
  {
    title: 'Links in any weather',
    ...createVenue('Gorse Hill Links', 55.95, -3.04),
    when: [SATURDAY, '10:00'],
    cast: { host: 'isla', going: 'euan tomasz' },
  },
];
