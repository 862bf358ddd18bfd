import { after, DAY } from '@teeward/rules/time';
import { SCOTTSDALE } from './profiles.js';

/** Request helpers for event tests, bound to the result of `useTestApi`. */
export default function createEventHelpers(api) {
  const getTimeIn = (ms) => after(api.clock.now(), ms).toISOString();

  const buildInput = ({ startsIn = 3 * DAY, ...overrides } = {}) => ({
    title: 'Saturday foursome', venueName: 'Saguaro Links', ...SCOTTSDALE, startsAt: getTimeIn(startsIn), ...overrides,
  });

  /** Returns the event's detail, with its `path` and with `host` as a test client. */
  const createEvent = async ({ host, ...overrides } = {}) => {
    const client = host ?? await api.golfer({ payout: true });
    const { event } = (await client.post('/events', buildInput(overrides)).expect(201)).body;
    return { ...event, host: client, path: `/events/${event.id}` };
  };

  const getEvent = async (event, golfer = event.host) => (
    (await golfer.get(event.path).expect(200)).body.event
  );

  const startJoin = async (event, golfer) => (await golfer.post(`${event.path}/join`).expect(200)).body;

  const confirmPayment = (golfer, payment) => golfer.post(`/payments/${payment.id}/confirm`);

  /** Seats `golfer`, or a new one. Returns the golfer with their `payment`, if there is one. */
  const addPlayer = async (event, golfer) => {
    const player = golfer ?? await api.golfer();
    const { payment } = await startJoin(event, player);
    if (payment) await confirmPayment(player, payment).expect(200);
    return { ...player, payment };
  };

  const addToWaitlist = async (event, profile) => {
    const golfer = await api.golfer(profile);
    await golfer.post(`${event.path}/waitlist`).expect(200);
    return golfer;
  };

  /** Returns a new connection of `inviter` who has an invite, with their `conversationId`. */
  const addInvitee = async (event, inviter = event.host, profile = {}) => {
    const golfer = await api.golfer(profile);
    const conversationId = await api.connect(inviter, golfer);
    await inviter.post(`${event.path}/invites`, { toUserIds: [golfer.id] }).expect(201);
    return { ...golfer, conversationId };
  };

  /** Sends owed refunds, then returns the status of `player.payment`. */
  const getPaymentStatus = async (player) => {
    await api.advance();
    return (await player.get(`/payments/${player.payment.id}`)).body.payment.status;
  };

  const getNotificationTitles = async (golfer) => (
    (await golfer.get('/notifications')).body.notifications.map(({ title }) => title)
  );

  return {
    getTimeIn,
    buildInput,
    createEvent,
    getEvent,
    startJoin,
    confirmPayment,
    addPlayer,
    addToWaitlist,
    addInvitee,
    getPaymentStatus,
    getNotificationTitles,
  };
}
