import withdrawGolferFromAcademy from '../academy/academy.withdrawGolfer.service.js';
import withdrawGolferFromEvents from '../events/events.withdrawGolfer.service.js';
import withdrawGolferFromShop from '../shop/shop.withdrawGolfer.service.js';

/** Cancels and fully refunds the user's future events, tickets, lessons and unshipped sales. */
export default async function withdrawWithRefunds(tx, userId) {
  await withdrawGolferFromEvents(tx, userId, 'suspended');
  await withdrawGolferFromAcademy(tx, userId, 'suspended');
  await withdrawGolferFromShop(tx, userId);
}
