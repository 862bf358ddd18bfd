import { announcementSchema, eventSchema } from '@teeward/rules/events/schemas';
import {
  after, before, DAY, earliest, HOUR,
} from '@teeward/rules/time';
import { parse } from '../../apps/api/lib/parse.js';
import createAnnouncement from '../../apps/api/services/events/announcements.create.service.js';
import cancelEvent from '../../apps/api/services/events/events.cancel.service.js';
import createEvent from '../../apps/api/services/events/events.create.service.js';
import joinEvent from '../../apps/api/services/events/events.join.service.js';
import joinWaitlist from '../../apps/api/services/events/events.joinWaitlist.service.js';
import leaveEvent from '../../apps/api/services/events/events.leave.service.js';
import createInvites from '../../apps/api/services/events/invites.create.service.js';
import { setSwitches } from '../../apps/api/services/notifications/switches.js';
import EVENT_CATALOG from './eventCatalog.js';

const NEARBY_ALERT_SUBSCRIBERS = 'morgan priya dana ray imani curtis wren diego andre gil';

const findGolfers = (world, keys) => keys?.split(' ').map((key) => world.golfers[key]) ?? [];

const findCrowd = (world, size = 0) => (
  Object.keys(world.cities).flatMap(world.golfersIn).slice(0, size)
);

const inviteGolfers = async (ctx, inviter, eventId, invitees) => {
  if (invitees.length === 0) return;
  await createInvites(ctx, inviter, eventId, { toUserIds: invitees.map(({ id }) => id) });
};

const seedParticipants = async (world, ctx, eventId, cast) => {
  const players = [...findGolfers(world, cast.going), ...findCrowd(world, cast.crowdSize)];
  const requesters = findGolfers(world, cast.requested);

  await inviteGolfers(ctx, world.golfers[cast.host], eventId, findGolfers(world, cast.invited));
  for (const player of players) {
    const { payment } = await joinEvent(ctx, player, eventId);
    if (payment) await world.pay(player, payment, ctx);
  }
  await inviteGolfers(ctx, players[0], eventId, requesters);
  for (const golfer of requesters) await joinEvent(ctx, golfer, eventId);
  for (const golfer of findGolfers(world, cast.waitlisted)) {
    await joinWaitlist(ctx, golfer, eventId);
  }
  for (const golfer of findGolfers(world, cast.left)) {
    await leaveEvent(world.ago(2 * HOUR), golfer, eventId);
  }
};

const seedEvent = async (world, {
  when: [weekday, time, weeks = 0], hours, cast, announcement, cancelReason, ...fields
}) => {
  const host = world.golfers[cast.host];
  const days = world.daysUntil(host.city, weekday) + 7 * weeks;
  const startsAt = world.localTime(host.city, days, time);
  const endsAt = hours && after(startsAt, hours * HOUR).toISOString();
  const ctx = world.at(before(earliest(new Date(startsAt), world.ctx.clock.now()), 3 * DAY));

  const { id } = await createEvent(ctx, host, parse(eventSchema, { ...fields, startsAt, endsAt }));
  await seedParticipants(world, ctx, id, cast);
  if (announcement) {
    const input = parse(announcementSchema, { text: announcement });
    await createAnnouncement(world.ago(5 * HOUR), host, id, input);
  }
  if (cancelReason) await cancelEvent(world.ago(DAY), host, id, { reason: cancelReason });
};

/** @param {import('./world.js').World} world */
export default async function seedEvents(world) {
  for (const golfer of findGolfers(world, NEARBY_ALERT_SUBSCRIBERS)) {
    await setSwitches(world.ctx, golfer, { nearby: true });
  }
  for (const event of EVENT_CATALOG) await seedEvent(world, event);
}
