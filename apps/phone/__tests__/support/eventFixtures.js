const HOST = {
  id: 'host-1', displayName: 'Alex Park', photoUrl: null, handicap: -1.2, level: 'expert',
};

const ACTION_NAMES = [
  'join', 'waitlist', 'leave', 'invite', 'declineInvite', 'messageHost', 'addToCalendar', 'manage', 'edit', 'cancel', 'announce', 'findPlayers',
];

export const buildEventSummary = (overrides) => ({
  id: 'event-1',
  title: 'Need a fourth',
  type: 'casual',
  visibility: 'public',
  status: 'open',
  venueName: 'Saguaro Links',
  venueAddress: '1 Cholla Rd',
  cityLabel: 'Scottsdale, Arizona, United States',
  lat: 33.58,
  lng: -111.88,
  distanceBand: '5-15',
  startsAt: '2038-05-08T07:40:00-07:00',
  endsAt: '2038-05-08T12:00:00-07:00',
  timeZone: 'America/Phoenix',
  capacity: 4,
  goingCount: 1,
  spotsLeft: 3,
  revision: 3,
  handicapMin: null,
  handicapMax: null,
  genderLimit: null,
  priceMinor: 0,
  currency: 'USD',
  hostId: HOST.id,
  host: HOST,
  players: [HOST],
  myState: null,
  hold: null,
  requestCount: 0,
  ...overrides,
});

/** Actions not in `allowedActions` are refused; `joinRefusal` is Join's `{ code, reason }`. */
export const buildEventDetail = ({ allowedActions = ['join'], joinRefusal, ...overrides } = {}) => {
  const actions = Object.fromEntries(
    ACTION_NAMES.map((name) => [name, { allowed: allowedActions.includes(name) }]),
  );
  if (joinRefusal) actions.join = { allowed: false, ...joinRefusal };
  return buildEventSummary({
    description: null,
    guests: [],
    cancelReason: null,
    shareUrl: 'https://teeward.example/share/events/event-1',
    fit: {
      myHandicap: 16.8,
      withinLimits: true,
      handicapSpread: null,
      sharedVibes: [],
      connectionsGoing: 0,
    },
    needsApproval: false,
    invite: null,
    waitlistCount: 0,
    waitlistPosition: null,
    payment: null,
    refundIfSeatTaken: false,
    refundTerms: null,
    leaveTerms: null,
    announcements: [],
    actions,
    ...overrides,
  });
};
