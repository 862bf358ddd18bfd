const LESSON = {
  kind: 'lesson',
  title: 'Short game tune-up',
  currency: 'USD',
  venueName: 'Saguaro Links',
  venueAddress: null,
  cityLabel: 'Scottsdale, Arizona, United States',
  instructor: { id: 'instructor-1', displayName: 'Elena Castillo', isInstructor: true },
};

const TIMES = {
  startsAt: '2030-06-01T09:00:00-07:00',
  endsAt: '2030-06-01T10:00:00-07:00',
  durationMin: 60,
  refundTerms: 'Cancel more than 24 hours before the start for a full refund.',
};

export const buildSession = (overrides) => ({
  ...TIMES, id: 'session-1', offeringId: 'offering-1', seats: 4, seatsTaken: 1, seatsLeft: 3, actions: ['book'], ...overrides,
});

export const buildOffering = (overrides) => ({
  ...LESSON,
  id: 'offering-1',
  priceMinor: 9500,
  lat: 33.51,
  lng: -111.9,
  distanceBand: '5-15',
  active: true,
  nextStartsAt: TIMES.startsAt,
  actions: [],
  ...overrides,
});

export const buildBooking = (overrides) => ({
  ...LESSON,
  ...TIMES,
  id: 'booking-1',
  sessionId: 'session-1',
  state: 'confirmed',
  totalMinor: 9500,
  charged: true,
  cancelTerms: { refundMinor: 9500, message: "You'll get $95.00 back." },
  actions: ['cancel', 'message'],
  ...overrides,
});
