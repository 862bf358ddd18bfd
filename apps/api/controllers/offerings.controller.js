import {
  offeringChangesSchema, offeringSchema, offeringsQuery, sessionChangesSchema, sessionSchema,
} from '@teeward/rules/academy/schemas';
import { pageQuery } from '@teeward/rules/fields';
import { parse, parseId } from '../lib/parse.js';
import listSessionBookings from '../services/academy/bookings.listForSession.service.js';
import createOffering from '../services/academy/offerings.create.service.js';
import getOffering from '../services/academy/offerings.get.service.js';
import listOfferings from '../services/academy/offerings.list.service.js';
import listOwnOfferings from '../services/academy/offerings.listOwn.service.js';
import updateOffering from '../services/academy/offerings.update.service.js';
import cancelSession from '../services/academy/sessions.cancel.service.js';
import createSession from '../services/academy/sessions.create.service.js';
import updateSession from '../services/academy/sessions.update.service.js';

const parseOfferingId = (req) => parseId(req.params.id, 'lesson');

const parseSessionIds = (req) => ({
  offeringId: parseOfferingId(req), sessionId: parseId(req.params.sessionId, 'lesson'),
});

export const handleList = async (req, res) => {
  const page = await listOfferings(req.ctx, req.viewer, parse(offeringsQuery, req.query));
  res.json({ success: true, ...page });
};

export const handleListOwn = async (req, res) => {
  const page = await listOwnOfferings(req.ctx, req.viewer, parse(pageQuery, req.query));
  res.json({ success: true, ...page });
};

export const handleCreate = async (req, res) => {
  const offering = await createOffering(req.ctx, req.viewer, parse(offeringSchema, req.body));
  res.status(201).json({ success: true, offering });
};

export const handleGet = async (req, res) => {
  const offering = await getOffering(req.ctx, req.viewer, parseOfferingId(req));
  res.json({ success: true, offering });
};

export const handleUpdate = async (req, res) => {
  const changes = parse(offeringChangesSchema, req.body);
  const offering = await updateOffering(req.ctx, req.viewer, parseOfferingId(req), changes);
  res.json({ success: true, offering });
};

export const handleCreateSession = async (req, res) => {
  const input = parse(sessionSchema, req.body);
  const session = await createSession(req.ctx, req.viewer, parseOfferingId(req), input);
  res.status(201).json({ success: true, session });
};

export const handleUpdateSession = async (req, res) => {
  const changes = parse(sessionChangesSchema, req.body);
  const session = await updateSession(req.ctx, req.viewer, parseSessionIds(req), changes);
  res.json({ success: true, session });
};

export const handleCancelSession = async (req, res) => {
  const session = await cancelSession(req.ctx, req.viewer, parseSessionIds(req));
  res.json({ success: true, session });
};

export const handleListSessionBookings = async (req, res) => {
  const query = parse(pageQuery, req.query);
  const page = await listSessionBookings(req.ctx, req.viewer, parseSessionIds(req), query);
  res.json({ success: true, ...page });
};
