import { swipeSchema } from '@teeward/rules/match/schemas';
import { parse } from '../lib/parse.js';
import createSwipe from '../services/match/swipes.create.service.js';

export const create = async (req, res) => {
  const swipe = parse(swipeSchema, req.body);
  res.json({ success: true, connection: await createSwipe(req.ctx, req.viewer, swipe) });
};
