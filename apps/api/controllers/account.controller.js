import { deleteAccountSchema } from '@teeward/rules/accounts/schemas';
import { parse } from '../lib/parse.js';
import deleteOwnAccount from '../services/safety/account.delete.service.js';

export const handleDelete = async (req, res) => {
  await deleteOwnAccount(req.ctx, req.viewer, parse(deleteAccountSchema, req.body));
  res.json({ success: true });
};
