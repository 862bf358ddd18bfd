import { listingSchema } from '@teeward/rules/shop/listingSchemas';
import {
  disputeReplySchema, disputeSchema, orderSchema, shipmentSchema,
} from '@teeward/rules/shop/orderSchemas';
import { DAY, HOUR } from '@teeward/rules/time';
import { parse } from '../../apps/api/lib/parse.js';
import openDispute from '../../apps/api/services/shop/disputes.open.service.js';
import replyToDispute from '../../apps/api/services/shop/disputes.reply.service.js';
import createListing from '../../apps/api/services/shop/listings.create.service.js';
import cancelOrder from '../../apps/api/services/shop/orders.cancel.service.js';
import placeOrder from '../../apps/api/services/shop/orders.place.service.js';
import receiveOrder from '../../apps/api/services/shop/orders.receive.service.js';
import shipOrder from '../../apps/api/services/shop/orders.ship.service.js';
import CATALOG from './shopCatalog.js';

const TO_SHIP_COUNT = 20;
const PRO_SHOP_LISTINGS = ['balls', 'polo', 'glove', 'shopCap', 'gapWedge'];
const STREETS = ['Cholla Way', 'Mesquite Lane', 'Ocotillo Drive', 'Quail Run', 'Palo Verde Court'];

/** Buyer, listing, days since the order was placed, and its steps. */
const ORDERS = [
  ['morgan', 'blades', 24, 'pay ship receive'],
  ['jordan', 'sundayBag', 21, 'pay ship receive'],
  ['elena', 'balls', 18, 'pay ship receive'],
  ['alex', 'glove', 15, 'pay ship receive'],
  ['morgan', 'windshirt', 12, 'pay refund'],
  ['morgan', 'mallet', 10, 'pay ship dispute reply'],
  ['vik', 'rescue', 9, 'pay ship dispute'],
  ['diego', 'gapWedge', 8, 'pay ship dispute'],
  ['morgan', 'slopeLaser', 6, 'cancel'],
  ['morgan', 'laser', 4, 'pay ship'],
  ['priya', 'chipper', 3, 'pay ship'],
  ['alex', 'balls', 3, 'pay ship'],
  ['morgan', 'sevenWood', 1, 'pay'],
  ['tess', 'lobWedge', 1, 'pay'],
  ['morgan', 'ropeCap', 0, ''],
];

/** Each step's delay after the order was placed, and the call that performs it. */
const ORDER_STEPS = {
  pay: [0, (ctx, { world, buyer, order }) => world.pay(buyer, order.payment, ctx)],
  cancel: [0, (ctx, { buyer, order }) => cancelOrder(ctx, buyer, order.id)],
  refund: [19 * HOUR, (ctx, { seller, order }) => cancelOrder(ctx, seller, order.id)],
  ship: [22 * HOUR, (ctx, { seller, order }) => shipOrder(ctx, seller, order.id, parse(
    shipmentSchema,
    { carrier: 'UPS', trackingNo: `1Z999AA10123${order.number}` },
  ))],
  receive: [93 * HOUR, (ctx, { buyer, order }) => receiveOrder(ctx, buyer, order.id)],
  dispute: [7 * DAY, (ctx, { buyer, order }) => openDispute(ctx, buyer, order.id, parse(
    disputeSchema,
    { reason: 'not_received', description: "The tracking hasn't moved in five days, and nothing has come." },
  ))],
  reply: [8 * DAY, (ctx, { seller, order }) => replyToDispute(ctx, seller, order.id, parse(
    disputeReplySchema,
    { reply: "Sorry about this. I dropped it off the day after you paid, and I've asked UPS to trace it." },
  ))],
};

const buildAddress = (world, buyer) => {
  const index = Object.keys(world.golfers).indexOf(buyer.key);
  return {
    shipName: buyer.displayName,
    shipLine1: `${120 + index * 37} ${STREETS[index % STREETS.length]}`,
    shipLine2: index % 4 === 0 ? `Apt ${index + 4}` : null,
    shipCity: 'Scottsdale',
    shipRegion: 'AZ',
    shipPostal: String(85251 + (index % 9)),
    shipCountry: 'US',
  };
};

const seedListing = async (world, entry, ageMs) => {
  const [
    sellerKey, brand, title, picture, details, condition, priceMinor, shippingMinor, quantity,
    description,
  ] = entry;
  const seller = world.golfers[sellerKey];
  const listing = await createListing(world.ago(ageMs), seller, parse(listingSchema, {
    ...details,
    brand,
    title,
    description,
    condition,
    priceMinor,
    shippingMinor,
    quantity,
    photos: await world.gearPhotos(seller, ...picture.split(' ')),
    shipsTo: seller.isShop ? [] : [seller.homeCountry],
  }));
  return { seller, listing };
};

const seedOrder = async (world, { seller, listing }, {
  buyer, ageMs, steps, qty,
}) => {
  const input = parse(orderSchema, { listingId: listing.id, qty, ...buildAddress(world, buyer) });
  const order = await placeOrder(world.ago(ageMs), buyer, input);
  for (const step of steps) {
    const [delayMs, performStep] = ORDER_STEPS[step];
    await performStep(world.ago(ageMs - delayMs), {
      world, buyer, seller, order,
    });
  }
};

/** @param {import('./world.js').World} world */
export default async function seedShop(world) {
  const entries = Object.entries(CATALOG);
  const offers = {};
  for (const [index, [key, entry]] of entries.entries()) {
    const isOrdered = ORDERS.some(([, listingKey]) => listingKey === key);
    const ageDays = entries.length - index + (isOrdered ? 12 : 1);
    offers[key] = await seedListing(world, entry, ageDays * DAY);
  }
  await createListing(world.ctx, world.golfers.morgan, parse(listingSchema, { title: 'Old travel cover', status: 'draft' }));

  for (const [buyerKey, listingKey, ageDays, steps] of ORDERS) {
    await seedOrder(world, offers[listingKey], {
      buyer: world.golfers[buyerKey], ageMs: ageDays * DAY, steps: steps.split(' ').filter(Boolean),
    });
  }

  for (const [index, buyer] of world.golfersIn('scottsdale').slice(0, TO_SHIP_COUNT).entries()) {
    await seedOrder(world, offers[PRO_SHOP_LISTINGS[index % PRO_SHOP_LISTINGS.length]], {
      buyer, ageMs: (TO_SHIP_COUNT - index) * 3 * HOUR, steps: ['pay'], qty: index % 7 === 0 ? 2 : 1,
    });
  }
}
