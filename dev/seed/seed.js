import { USUAL_BEHAVIOUR } from '../stand-ins/gateway.js';
import seedAcademy from './academy.js';
import seedAdmin from './admin.js';
import seedEvents from './events.js';
import ageNotifications from './notifications.js';
import seedShop from './shop.js';
import { seedChats, seedConnections } from './social.js';
import createWorld from './world.js';

const AREAS = {
  connections: seedConnections,
  events: seedEvents,
  'the shop': seedShop,
  chats: seedChats,
  'the academy': seedAcademy,
  'the admin console': seedAdmin,
};

export default async function seed(ctx, onProgress) {
  await ctx.gateway.behave(USUAL_BEHAVIOUR);
  onProgress('Seeding golfers');
  const world = await createWorld(ctx);
  for (const [name, seedArea] of Object.entries(AREAS)) {
    onProgress(`Seeding ${name}`);
    await seedArea(world);
  }
  // Processes past deadlines with the seed's context, which sends no mail.
  await world.sweep();
  await ageNotifications(world);
}
