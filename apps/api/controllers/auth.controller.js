import {
  codeSchema, emailSchema, refreshSchema, signInSchema,
} from '@teeward/rules/accounts/schemas';
import { parse } from '../lib/parse.js';
import forgotPasswordService from '../services/auth/auth.forgotPassword.service.js';
import refreshService from '../services/auth/auth.refresh.service.js';
import resetPasswordService from '../services/auth/auth.resetPassword.service.js';
import signInService from '../services/auth/auth.signIn.service.js';
import signOutService from '../services/auth/auth.signOut.service.js';
import signUpService from '../services/auth/auth.signUp.service.js';
import verifyService from '../services/auth/auth.verify.service.js';

export const about = (req, res) => {
  const {
    currency, publicUrl, operatorName, supportEmail,
  } = req.ctx.config;
  res.json({
    success: true,
    about: {
      currency, publicUrl, operatorName, supportEmail,
    },
  });
};

export const signUp = async (req, res) => {
  await signUpService(req.ctx, parse(emailSchema, req.body));
  res.status(202).json({ success: true });
};

export const verify = async (req, res) => {
  res.json({ success: true, ...await verifyService(req.ctx, parse(codeSchema, req.body)) });
};

export const forgotPassword = async (req, res) => {
  await forgotPasswordService(req.ctx, parse(emailSchema, req.body));
  res.status(202).json({ success: true });
};

export const resetPassword = async (req, res) => {
  res.json({ success: true, ...await resetPasswordService(req.ctx, parse(codeSchema, req.body)) });
};

export const signIn = async (req, res) => {
  res.json({ success: true, ...await signInService(req.ctx, parse(signInSchema, req.body)) });
};

export const refresh = async (req, res) => {
  res.json({ success: true, ...await refreshService(req.ctx, parse(refreshSchema, req.body)) });
};

export const signOut = async (req, res) => {
  await signOutService(req.ctx, parse(refreshSchema, req.body));
  res.json({ success: true });
};
