import { candidateFiltersSchema } from '@teeward/rules/match/schemas';
import { parse } from '../lib/parse.js';
import listCandidates from '../services/match/candidates.list.service.js';

export const list = async (req, res) => {
  const filters = parse(candidateFiltersSchema, req.query);
  res.json({ success: true, candidates: await listCandidates(req.ctx, req.viewer, filters) });
};
