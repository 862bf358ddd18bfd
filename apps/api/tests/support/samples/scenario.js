import { randomUUID } from 'node:crypto';
import sendMessage from '../../../services/chat/messages.send.service.js';
import { findViewer } from '../../../services/people/golfers.js';
import setFlags from '../../../services/people/profile.setFlags.service.js';
import { plainPicture, postPhoto } from '../pictures.js';
import { newEmail, SCOTTSDALE } from '../profiles.js';
import { createAcademyData, createEventData, createShopData } from './scenarioData.js';

let scenarioCount = 0;

/** Has every role, so that a rejection is never due to a missing one. */
export const createVerifiedGolfer = (api, overrides) => api.golfer({
  payout: true, isInstructor: true, isShop: true, ...overrides,
});

const requestCode = async (api, path, email) => {
  await api.anonymous.post(path, { email }).expect(202);
  const [mail] = await api.mailsTo(email);
  return { email, code: /\d{6}/.exec(mail.text)[0] };
};

const createChatData = async (api, scenario) => {
  const {
    partner, friend, marker, events, listings, conversations,
  } = scenario;
  const postMessage = async (sender, conversationId, content) => {
    const viewer = await findViewer(api.ctx, sender.id);
    await sendMessage(api.ctx, viewer, { id: randomUUID(), conversationId, ...content });
  };
  await postMessage(partner, conversations.partner, { text: 'On the first tee', imageUrl: await partner.photo() });
  await postMessage(friend, conversations.friend, { card: { type: 'event', id: events.open } });
  await postMessage(friend, conversations.friend, { card: { type: 'listing', id: listings.offered } });
  await partner.post(`/events/${events.joined}/announcements`, { text: `${marker} says hello` }).expect(201);
};

/**
 * Creates the data that `buildSampleRequests` refers to. `caller` sends the requests, and has every
 * kind of dealing with `partner`. `candidate` has asked to connect, and `friend` knows all three.
 * `marker` is a unique word in the names and the advertised content of `partner` and `candidate`.
 */
export default async function createScenario(api) {
  scenarioCount += 1;
  const marker = `Zephyr${scenarioCount}x`;
  // Two degrees apart, so that the scenarios in one database are outside each other's radius.
  const venue = { lat: SCOTTSDALE.lat, lng: -112 + 2 * scenarioCount };
  const createLocalGolfer = (displayName, overrides) => createVerifiedGolfer(api, {
    displayName, shopName: `${displayName} Golf`, homeLat: 33.57, homeLng: venue.lng + 0.07, ...overrides,
  });
  const [caller, partner, candidate, friend, resetAccount] = await Promise.all([
    createLocalGolfer('Casey', { homeLat: 33.46, homeLng: venue.lng - 0.03, homeLabel: 'Tempe' }),
    createLocalGolfer(`Pat ${marker}`),
    createLocalGolfer(`Cam ${marker}`),
    createLocalGolfer('Fran'),
    api.account(),
  ]);
  const conversations = {
    partner: await api.connect(caller, partner), friend: await api.connect(caller, friend),
  };
  await Promise.all([api.connect(friend, partner), api.connect(friend, candidate)]);
  await candidate.post('/swipes', { toUserId: caller.id, action: 'connect', fromProfile: true }).expect(200);

  const photoBytes = await plainPicture(8, 8).jpeg().toBuffer();
  const base = {
    caller, partner, candidate, friend, marker, venue, conversations, photoBytes,
  };
  const [events, shop, academy] = await Promise.all([
    createEventData(api, base), createShopData(base), createAcademyData(api, base),
  ]);
  const scenario = {
    ...base, events, ...shop, ...academy,
  };
  await createChatData(api, scenario);
  // The stock is in place, and only a golfer who is not a shop can apply to be one.
  await setFlags(api.ctx, caller.id, { isShop: false });
  return {
    ...scenario,
    photoUrl: (await postPhoto(api, caller, photoBytes).expect(201)).body.photo.url,
    notificationId: (await caller.get('/notifications')).body.notifications[0].id,
    signUp: await requestCode(api, '/auth/sign-up', newEmail()),
    reset: await requestCode(api, '/auth/forgot-password', resetAccount.email),
  };
}
