import { pageQuery } from '@teeward/rules/fields';
import { markReadSchema, switchesSchema } from '@teeward/rules/notifications/schemas';
import { parse } from '../lib/parse.js';
import countUnread from '../services/notifications/notifications.countUnread.service.js';
import listNotifications from '../services/notifications/notifications.list.service.js';
import markRead from '../services/notifications/notifications.markRead.service.js';
import { getSwitches, setSwitches } from '../services/notifications/switches.js';

export const list = async (req, res) => {
  const page = await listNotifications(req.ctx, req.viewer, parse(pageQuery, req.query));
  res.json({ success: true, ...page });
};

export const unread = async (req, res) => {
  res.json({ success: true, count: await countUnread(req.ctx, req.viewer) });
};

export const read = async (req, res) => {
  await markRead(req.ctx, req.viewer, parse(markReadSchema, req.body));
  res.json({ success: true });
};

export const switches = async (req, res) => {
  res.json({ success: true, switches: await getSwitches(req.ctx, req.viewer) });
};

export const updateSwitches = async (req, res) => {
  const changes = parse(switchesSchema, req.body);
  res.json({ success: true, switches: await setSwitches(req.ctx, req.viewer, changes) });
};
