import { pageQuery } from '@teeward/rules/fields';
import { parse } from '../lib/parse.js';
import listConnections from '../services/match/connections.list.service.js';

export const list = async (req, res) => {
  const page = await listConnections(req.ctx, req.viewer, parse(pageQuery, req.query));
  res.json({ success: true, ...page });
};
