import { changePasswordSchema } from '@teeward/rules/accounts/schemas';
import { payoutAccountSchema, profileChangesSchema, profileSchema } from '@teeward/rules/golfers/schemas';
import { parse } from '../lib/parse.js';
import changePasswordService from '../services/auth/auth.changePassword.service.js';
import getProfile from '../services/people/profile.get.service.js';
import saveProfile from '../services/people/profile.save.service.js';
import setPayoutAccountService from '../services/people/profile.setPayoutAccount.service.js';

export const get = async (req, res) => {
  res.json({ success: true, user: await getProfile(req.ctx, req.viewer.id) });
};

export const save = async (req, res) => {
  const user = await saveProfile(req.ctx, req.viewer.id, parse(profileSchema, req.body));
  res.json({ success: true, user });
};

export const update = async (req, res) => {
  const user = await saveProfile(req.ctx, req.viewer.id, parse(profileChangesSchema, req.body));
  res.json({ success: true, user });
};

export const setPayoutAccount = async (req, res) => {
  const input = parse(payoutAccountSchema, req.body);
  res.json({ success: true, user: await setPayoutAccountService(req.ctx, req.viewer.id, input) });
};

export const changePassword = async (req, res) => {
  await changePasswordService(req.ctx, req.viewer, parse(changePasswordSchema, req.body));
  res.json({ success: true });
};
