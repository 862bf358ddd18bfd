// Every venue is fictional. A session's `day` is its offset from today at the venue.
const SAGUARO = { venueName: 'Saguaro Links practice range', lat: 33.53, lng: -111.91 };
const MESA_VERDE = { venueName: 'Mesa Verde Golf Club', lat: 33.42, lng: -111.83 };
const PECAN_BEND = { venueName: 'Pecan Bend Golf Course', lat: 30.24, lng: -97.72 };
const DOGWOOD = { venueName: 'Dogwood Run Golf Club', lat: 35.19, lng: -80.81 };
const GORSE_HILL = { venueName: 'Gorse Hill Links', lat: 55.92, lng: -3.2 };

export const OFFERINGS = [
  {
    instructorKey: 'elena',
    kind: 'lesson',
    title: 'Private swing lesson',
    description: 'An hour on the range with video. We find the one change that matters most, and you leave with two drills to practise.',
    priceMinor: 9500,
    ...SAGUARO,
    durationMin: 60,
    seats: 1,
    sessions: [
      { day: -8, time: '09:00', students: ['morgan'] },
      { day: -1, time: '09:00', students: ['vik'] },
      { day: 2, time: '08:00', students: ['tess'] },
      { day: 2, time: '09:30' },
      { day: 4, time: '16:00' },
      { day: 9, time: '08:00' },
    ],
  },
  {
    instructorKey: 'marcus',
    kind: 'clinic',
    title: 'Bunkers without fear',
    description: 'Set-up, splash and distance control from greenside sand. Bring your sand wedge.',
    priceMinor: 4000,
    ...MESA_VERDE,
    durationMin: 90,
    seats: 6,
    sessions: [
      { day: 3, time: '10:00', students: ['morgan', 'diego', 'omar', 'nora'] },
      {
        day: 6, time: '10:00', students: ['priya'], isCancelled: true,
      },
      { day: 10, time: '10:00', students: ['ned'] },
    ],
  },
  {
    instructorKey: 'elena',
    kind: 'clinic',
    title: 'First swings for new golfers',
    description: 'Never held a club? Start here. Clubs and balls are provided, and trainers are fine.',
    priceMinor: 0,
    ...SAGUARO,
    durationMin: 60,
    seats: 8,
    sessions: [{ day: 5, time: '17:30', students: ['priya', 'theo', 'maya'] }, { day: 12, time: '17:30' }],
  },
  {
    instructorKey: 'marcus',
    kind: 'coaching',
    title: 'Break 80 in six weeks',
    description: 'Six weekly lessons, a practice plan and nine holes together. Book the first lesson here and we will set the other dates in chat.',
    priceMinor: 54000,
    ...MESA_VERDE,
    durationMin: 90,
    seats: 2,
    sessions: [{ day: 7, time: '15:00', students: ['dana'] }, { day: 21, time: '15:00' }],
  },
  {
    instructorKey: 'marisol',
    kind: 'lesson',
    title: 'Nine-hole playing lesson',
    description: 'Club choice, targets and trouble shots, on the course. The green fee is included.',
    priceMinor: 14000,
    ...PECAN_BEND,
    durationMin: 150,
    seats: 2,
    sessions: [{ day: 3, time: '14:00', students: ['tariq'] }, { day: 8, time: '14:00' }],
  },
  {
    instructorKey: 'otis',
    kind: 'clinic',
    title: 'No more three-putts',
    description: 'Green reading and pace, with games that you can play on any practice green.',
    priceMinor: 3000,
    ...DOGWOOD,
    durationMin: 60,
    seats: 6,
    sessions: [{ day: 4, time: '11:00', students: ['leah', 'dottie'] }],
  },
  {
    instructorKey: 'callum',
    kind: 'lesson',
    title: 'Playing in the wind',
    description: 'Knock-downs, the bump and run, and putting from well off the green.',
    priceMinor: 7000,
    ...GORSE_HILL,
    durationMin: 60,
    seats: 1,
    sessions: [{ day: 2, time: '10:00', students: ['rowan'] }, { day: 5, time: '13:00' }],
  },
];

export const APPLICATIONS = [
  {
    applicantKey: 'renee',
    role: 'instructor',
    details: 'I played four years of college golf and have coached the juniors at Mesa Verde since 2019. Marcus Bell can vouch for me.',
  },
  {
    applicantKey: 'grant',
    role: 'shop',
    shopName: 'Dogwood Run Pro Shop',
    details: 'I manage the shop at Dogwood Run in Charlotte. We would like to list our demo clubs and end-of-season apparel.',
  },
];
