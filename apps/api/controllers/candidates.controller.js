import { candidateFiltersSchema } from '@teeward/rules/match/schemas';
import { SINGLE_PAGE } from '../lib/paging.js';
import { parse } from '../lib/parse.js';
import listCandidates from '../services/match/candidates.list.service.js';

export const handleList = async (req, res) => {
  const filters = parse(candidateFiltersSchema, req.query);
  const candidates = await listCandidates(req.ctx, req.viewer, filters);
  res.json({ success: true, candidates, pagination: SINGLE_PAGE });
};
