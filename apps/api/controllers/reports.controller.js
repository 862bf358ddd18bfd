import { reportSchema } from '@teeward/rules/safety/schemas';
import { parse } from '../lib/parse.js';
import createReport from '../services/safety/reports.create.service.js';

export const handleCreate = async (req, res) => {
  const report = await createReport(req.ctx, req.viewer, parse(reportSchema, req.body));
  res.status(201).json({ success: true, report });
};
