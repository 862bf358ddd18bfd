import { applicationSchema } from '@teeward/rules/academy/schemas';
import { parse } from '../lib/parse.js';
import createApplication from '../services/academy/applications.create.service.js';
import listOwnApplications from '../services/academy/applications.list.service.js';

export const handleList = async (req, res) => {
  res.json({ success: true, ...await listOwnApplications(req.ctx, req.viewer) });
};

export const handleCreate = async (req, res) => {
  const input = parse(applicationSchema, req.body);
  const application = await createApplication(req.ctx, req.viewer, input);
  res.status(201).json({ success: true, application });
};
