import { parseId } from '../lib/parse.js';
import getUser from '../services/match/users.get.service.js';

export const get = async (req, res) => {
  const userId = parseId(req.params.id, 'golfer');
  res.json({ success: true, user: await getUser(req.ctx, req.viewer, userId) });
};
