import {
  announcementSchema, cancelSchema, eventChangesSchema, eventSchema,
} from '@teeward/rules/events/schemas';
import sendCsv from '../lib/csv.js';
import { parse, parseId } from '../lib/parse.js';
import createAnnouncement from '../services/events/announcements.create.service.js';
import approveRequest from '../services/events/attendees.approve.service.js';
import declineRequest from '../services/events/attendees.decline.service.js';
import removeAttendee from '../services/events/attendees.remove.service.js';
import cancelEvent from '../services/events/events.cancel.service.js';
import createEvent from '../services/events/events.create.service.js';
import findPlayers from '../services/events/events.findPlayers.service.js';
import getEvent from '../services/events/events.get.service.js';
import getRepeatDraft from '../services/events/events.getRepeatDraft.service.js';
import updateEvent from '../services/events/events.update.service.js';
import exportRoster from '../services/events/roster.export.service.js';
import getRoster from '../services/events/roster.get.service.js';
import { parseEventId } from './events.controller.js';

export const handleCreate = async (req, res) => {
  const event = await createEvent(req.ctx, req.viewer, parse(eventSchema, req.body));
  res.status(201).json({ success: true, event });
};

export const handleUpdate = async (req, res) => {
  const changes = parse(eventChangesSchema, req.body);
  const event = await updateEvent(req.ctx, req.viewer, parseEventId(req), changes);
  res.json({ success: true, event });
};

export const handleCancel = async (req, res) => {
  const input = parse(cancelSchema, req.body);
  const event = await cancelEvent(req.ctx, req.viewer, parseEventId(req), input);
  res.json({ success: true, event });
};

const createAttendeeHandler = (service) => async (req, res) => {
  const userId = parseId(req.params.userId, 'golfer');
  res.json({ success: true, event: await service(req.ctx, req.viewer, parseEventId(req), userId) });
};

export const handleApprove = createAttendeeHandler(approveRequest);
export const handleDecline = createAttendeeHandler(declineRequest);
export const handleRemove = createAttendeeHandler(removeAttendee);

export const handleGetRoster = async (req, res) => {
  const eventId = parseEventId(req);
  const roster = await getRoster(req.ctx, req.viewer, eventId);
  res.json({ success: true, roster, event: await getEvent(req.ctx, req.viewer, eventId) });
};

export const handleExportRoster = async (req, res) => {
  sendCsv(res, 'roster.csv', await exportRoster(req.ctx, req.viewer, parseEventId(req)));
};

export const handleAnnounce = async (req, res) => {
  const input = parse(announcementSchema, req.body);
  const event = await createAnnouncement(req.ctx, req.viewer, parseEventId(req), input);
  res.status(201).json({ success: true, event });
};

export const handleFindPlayers = async (req, res) => {
  res.json({ success: true, ...await findPlayers(req.ctx, req.viewer, parseEventId(req)) });
};

export const handleGetRepeatDraft = async (req, res) => {
  res.json({ success: true, ...await getRepeatDraft(req.ctx, req.viewer, parseEventId(req)) });
};
