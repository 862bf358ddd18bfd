import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { messageSchema } from '@teeward/rules/chat/schemas';
import { DAY, HOUR, MINUTE } from '@teeward/rules/time';
import { parse } from '../../apps/api/lib/parse.js';
import markRead from '../../apps/api/services/chat/conversations.markRead.service.js';
import openConversationWith from '../../apps/api/services/chat/conversations.open.service.js';
import sendMessage from '../../apps/api/services/chat/messages.send.service.js';
import createSwipe from '../../apps/api/services/match/swipes.create.service.js';

const CONNECTIONS = {
  morgan: 'alex tess dana imani diego nora hana',
  alex: 'jordan tess ray curtis hana brett renee vik',
  priya: 'nora sofia',
  jordan: 'tess vik',
  cole: 'june carla luis',
  grant: 'simone xavier',
  isla: 'euan niamh',
};

// These have already chosen Connect in their own stack, so a Connect on any of them is a match.
const INCOMING_CONNECTS = {
  morgan: 'jordan sam vik bea wren',
  alex: 'dana wren elena',
  priya: 'maya lucia theo',
};

const REQUESTS = [['omar', 'morgan']];

const MESSAGE_INTERVAL = 3 * MINUTE;

// A line is [sender, text, kind of gear photo?]. A chat is marked read unless `isUnread`.
const CHATS = [
  {
    ageMs: 9 * DAY,
    lines: [
      ['hana', 'Good round today. That up-and-down on 16 was ridiculous.'],
      ['morgan', "I'll be talking about it until Christmas."],
    ],
  },
  {
    ageMs: 53 * HOUR,
    lines: [
      ['morgan', 'Did I leave a 56° wedge in your cart?'],
      ['diego', "It's in my trunk. I'll bring it next time, or hold it hostage for a breakfast burrito.", 'wedge'],
      ['morgan', 'Deal.'],
    ],
  },
  {
    ageMs: 2 * DAY,
    lines: [
      ['priya', "Fair warning, I've only ever been to the range. Is that OK?"],
      ['nora', 'More than OK. We pick up after eight shots and nobody keeps score.'],
      ['priya', 'That sounds like my kind of golf. What should I bring?'],
      ['nora', 'Water, a hat and balls you are not attached to.'],
    ],
  },
  {
    ageMs: 26 * HOUR,
    lines: [
      ['alex', 'Are you around this weekend? Thinking of an early walk at Saguaro Links.'],
      ['morgan', 'I could be. How early is early?'],
      ['alex', "Before eight, so we're in ahead of the heat. White tees, no money on it."],
      ['morgan', "Perfect. I'll check with home tonight."],
      ['alex', 'Coffee is on me if you make it.'],
    ],
  },
  {
    ageMs: 5 * HOUR,
    isUnread: true,
    lines: [
      ['alex', 'How did the new putter behave?'],
      ['jordan', "Thirty-one putts. It's allowed to stay."],
    ],
  },
  {
    ageMs: 50 * MINUTE,
    isUnread: true,
    lines: [
      ['morgan', 'Range after work on Wednesday?'],
      ['tess', 'Yes please. My driver and I are not on speaking terms.'],
      ['tess', "Six o'clock? I'll get the buckets."],
    ],
  },
];

const listPairs = (table) => Object.entries(table)
  .flatMap(([key, others]) => others.split(' ').map((other) => [key, other]));

const seedChat = async (world, {
  ageMs, isUnread, card, lines,
}) => {
  const pair = [...new Set(lines.map(([key]) => world.golfers[key]))];
  const chat = await openConversationWith(world.ago(ageMs), pair[0], { userId: pair[1].id });
  for (const [index, [key, text, gearKind]] of lines.entries()) {
    const [imageUrl] = gearKind ? await world.gearPhotos(world.golfers[key], gearKind) : [];
    const input = parse(messageSchema, {
      id: randomUUID(), conversationId: chat.id, text, imageUrl, card: index === 0 ? card : null,
    });
    await sendMessage(world.ago(ageMs - index * MESSAGE_INTERVAL), world.golfers[key], input);
  }
  if (isUnread) return;
  for (const reader of pair) await markRead(world.ctx, reader, chat.id, { seq: lines.length });
};

/** Runs after the events and shop seeds: invitations are older messages in the same chats. */
export async function seedChats(world) {
  for (const chat of CHATS) await seedChat(world, chat);

  const { id } = await world.ctx.db.row(sql`
    SELECT id FROM listings WHERE seller_id = ${world.golfers.walt.id} AND status = 'active'
    ORDER BY price_minor DESC LIMIT 1`);
  await seedChat(world, {
    ageMs: 3 * HOUR,
    card: { type: 'listing', id },
    lines: [
      ['morgan', 'Hi Walt. If I order this today, when would it ship?'],
      ['walt', 'Anything paid by three goes out the same afternoon.'],
    ],
  });
}

/** @param {import('./world.js').World} world */
export async function seedConnections(world) {
  const swipeConnect = (ageMs, from, to, fromProfile) => (
    createSwipe(world.ago(ageMs), world.golfers[from], {
      toUserId: world.golfers[to].id, action: 'connect', fromProfile,
    })
  );

  for (const [one, other] of listPairs(CONNECTIONS)) {
    const ageMs = world.chance.integer({ min: 60, max: 110 }) * DAY;
    await swipeConnect(ageMs + DAY, other, one);
    await swipeConnect(ageMs, one, other);
  }
  for (const [to, from] of listPairs(INCOMING_CONNECTS)) await swipeConnect(2 * DAY, from, to);
  for (const [from, to] of REQUESTS) await swipeConnect(7 * HOUR, from, to, true);
}
