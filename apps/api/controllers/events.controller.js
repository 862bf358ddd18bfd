import { discoverQuery, joinSchema, ownEventsQuery } from '@teeward/rules/events/schemas';
import { pageQuery } from '@teeward/rules/fields';
import { expectedRefundSchema } from '@teeward/rules/money/amounts';
import { parse, parseId } from '../lib/parse.js';
import listAttendees from '../services/events/attendees.list.service.js';
import getEvent from '../services/events/events.get.service.js';
import getCalendarFile from '../services/events/events.getCalendarFile.service.js';
import joinEvent from '../services/events/events.join.service.js';
import joinWaitlist from '../services/events/events.joinWaitlist.service.js';
import leaveEvent from '../services/events/events.leave.service.js';
import listEvents from '../services/events/events.list.service.js';
import listOwnEvents from '../services/events/events.listOwn.service.js';
import listPins from '../services/events/events.listPins.service.js';

export const parseEventId = (req) => parseId(req.params.id, 'event');

export const handleList = async (req, res) => {
  const query = parse(discoverQuery, req.query);
  res.json({ success: true, ...await listEvents(req.ctx, req.viewer, query) });
};

export const handleListPins = async (req, res) => {
  const query = parse(discoverQuery, req.query);
  res.json({ success: true, ...await listPins(req.ctx, req.viewer, query) });
};

export const handleListOwn = async (req, res) => {
  const query = parse(ownEventsQuery, req.query);
  res.json({ success: true, ...await listOwnEvents(req.ctx, req.viewer, query) });
};

export const handleGet = async (req, res) => {
  res.json({ success: true, event: await getEvent(req.ctx, req.viewer, parseEventId(req)) });
};

export const handleJoin = async (req, res) => {
  const input = parse(joinSchema, req.body);
  res.json({ success: true, ...await joinEvent(req.ctx, req.viewer, parseEventId(req), input) });
};

export const handleJoinWaitlist = async (req, res) => {
  res.json({ success: true, event: await joinWaitlist(req.ctx, req.viewer, parseEventId(req)) });
};

export const handleLeave = async (req, res) => {
  const input = parse(expectedRefundSchema, req.body);
  const event = await leaveEvent(req.ctx, req.viewer, parseEventId(req), input);
  res.json({ success: true, event });
};

export const handleGetCalendarFile = async (req, res) => {
  const { filename, content } = await getCalendarFile(req.ctx, req.viewer, parseEventId(req));
  res.attachment(filename).send(content);
};

export const handleListAttendees = async (req, res) => {
  const query = parse(pageQuery, req.query);
  const page = await listAttendees(req.ctx, req.viewer, parseEventId(req), query);
  res.json({ success: true, ...page });
};
