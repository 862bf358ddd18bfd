import { after, DAY } from '@teeward/rules/time';
import { createOffering, payBooking, startBooking } from '../academy.js';
import createEventHelpers from '../events.js';
import {
  ADDRESS, createListing, ORDER_REQUESTS, placeOrder, STEPS_TO_STATUS,
} from '../shop.js';

// Each function returns the ids of what it created.

export const createEventData = async (api, {
  caller, partner, candidate, friend, marker, venue,
}) => {
  const { createEvent } = createEventHelpers(api);
  const hostEvent = async (host, input) => (await createEvent({ host, ...venue, ...input })).id;
  const joinEvent = (golfer, eventId) => golfer.post(`/events/${eventId}/join`).expect(200);
  const inviteGolfer = (golfer, eventId, invitee) => (
    golfer.post(`/events/${eventId}/invites`, { toUserIds: [invitee.id] }).expect(201)
  );
  const events = {
    open: await hostEvent(partner, { title: `${marker} open` }),
    full: await hostEvent(partner, { title: `${marker} pair`, capacity: 2, guests: ['Lee'] }),
    joined: await hostEvent(partner),
    invitedTo: await hostEvent(partner, { visibility: 'private' }),
    hosted: await hostEvent(caller),
    hostedEmpty: await hostEvent(caller),
    hostedPrivate: await hostEvent(caller, { visibility: 'private' }),
    hostedByFriend: await hostEvent(friend),
  };
  await joinEvent(caller, events.joined);
  await inviteGolfer(partner, events.invitedTo, caller);
  await joinEvent(partner, events.hosted);
  await joinEvent(partner, events.hostedByFriend);
  await inviteGolfer(partner, events.hostedByFriend, caller);
  await inviteGolfer(caller, events.hostedPrivate, friend);
  await joinEvent(friend, events.hostedPrivate);
  for (const requester of [partner, candidate]) {
    await inviteGolfer(friend, events.hostedPrivate, requester);
    await joinEvent(requester, events.hostedPrivate);
  }
  await caller.patch('/notifications/switches', { nearby: true }).expect(200);
  const alertedEventId = await hostEvent(partner, { title: `${marker} fourth`, startsAt: '2030-05-11T08:00' });
  await partner.post(`/events/${alertedEventId}/find-players`).expect(200);
  return events;
};

export const createShopData = async ({ caller, partner, marker }) => {
  const [offered, bought, own, ownUnsold] = await Promise.all([
    createListing(partner, { title: `${marker} putter`, quantity: 20 }),
    createListing(partner, { quantity: 20 }),
    createListing(caller, { quantity: 20 }),
    createListing(caller),
  ]);
  const createOrder = async (parties, listing, shipName, status) => {
    const order = await placeOrder(parties.buyer, listing, { shipName });
    for (const [role, action] of STEPS_TO_STATUS[status]) {
      await ORDER_REQUESTS[action](parties[role], order).expect(200);
    }
    return order;
  };
  const createPurchase = (status) => createOrder({ buyer: caller, seller: partner }, bought, 'Casey', status);
  const createSale = (status) => createOrder({ buyer: partner, seller: caller }, own, `Pat ${marker}`, status);
  const purchases = {
    toReceive: (await createPurchase('shipped')).id,
    toDispute: (await createPurchase('paid')).id,
    disputed: (await createPurchase('disputed')).id,
  };
  const disputedSale = await createSale('paid');
  await ORDER_REQUESTS.dispute(partner, disputedSale).expect(200);
  const unpaidOrder = await createPurchase('pending_payment');
  return {
    listings: { offered: offered.id, own: own.id, ownUnsold: ownUnsold.id },
    purchases: { ...purchases, unpaid: unpaidOrder.id },
    sales: {
      toShip: (await createSale('paid')).id,
      disputed: disputedSale.id,
      delivered: (await createSale('delivered')).id,
    },
    paymentId: unpaidOrder.paymentId,
    addressId: (await caller.post('/addresses', ADDRESS).expect(201)).body.address.id,
  };
};

export const createAcademyData = async (api, {
  caller, partner, marker, venue,
}) => {
  const createLesson = async (instructor, input) => {
    const offering = await createOffering(instructor, { ...venue, ...input });
    const { body: { session } } = await instructor.post(`/offerings/${offering.id}/sessions`, {
      startsAt: after(api.clock.now(), 3 * DAY), durationMin: 60, seats: 4,
    }).expect(201);
    return { offeringId: offering.id, sessionId: session.id };
  };
  const bookLesson = async (student, { sessionId }) => {
    const booking = await startBooking(student, { session: { id: sessionId } });
    await payBooking(student, booking).expect(200);
    return booking.id;
  };
  const lessons = {
    offered: await createLesson(partner, { title: `${marker} clinic` }), own: await createLesson(caller),
  };
  await bookLesson(partner, lessons.own);
  return { lessons, bookingId: await bookLesson(caller, await createLesson(partner)) };
};
