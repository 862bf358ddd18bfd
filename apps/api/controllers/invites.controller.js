import { invitableEventsQuery, invitesSchema } from '@teeward/rules/events/schemas';
import { pageQuery } from '@teeward/rules/fields';
import { parse } from '../lib/parse.js';
import createInvites from '../services/events/invites.create.service.js';
import declineInvite from '../services/events/invites.decline.service.js';
import listInvitableEvents from '../services/events/invites.listInvitableEvents.service.js';
import listInvitees from '../services/events/invites.listInvitees.service.js';
import { parseEventId } from './events.controller.js';

export const handleListInvitableEvents = async (req, res) => {
  const query = parse(invitableEventsQuery, req.query);
  res.json({ success: true, ...await listInvitableEvents(req.ctx, req.viewer, query) });
};

export const handleListInvitees = async (req, res) => {
  const query = parse(pageQuery, req.query);
  res.json({ success: true, ...await listInvitees(req.ctx, req.viewer, parseEventId(req), query) });
};

export const handleCreate = async (req, res) => {
  const input = parse(invitesSchema, req.body);
  const invites = await createInvites(req.ctx, req.viewer, parseEventId(req), input);
  res.status(201).json({ success: true, invites });
};

export const handleDecline = async (req, res) => {
  res.json({ success: true, event: await declineInvite(req.ctx, req.viewer, parseEventId(req)) });
};
