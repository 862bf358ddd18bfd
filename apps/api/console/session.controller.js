import { signInSchema } from '@teeward/rules/accounts/schemas';
import failureReply from '../lib/failureReply.js';
import { parse } from '../lib/parse.js';
import { createAdminSession, deleteAdminSession } from '../services/admin/adminSessions.js';
import renderPage from './renderPage.js';
import { getCookieOptions, getSessionToken, SESSION_COOKIE } from './session.middleware.js';

const TITLE = 'Sign in';

export const showSignIn = (_req, res) => renderPage(res, 'signIn', { title: TITLE });

export const signIn = async (req, res) => {
  try {
    const token = await createAdminSession(req.ctx, parse(signInSchema, req.body));
    res.cookie(SESSION_COOKIE, token, getCookieOptions(req)).redirect(303, '/admin/reports');
  } catch (error) {
    const { status, body } = failureReply(error, req.ctx.log);
    renderPage(res.status(status), 'signIn', { title: TITLE, errorMessage: body.message, email: req.body.email });
  }
};

export const signOut = async (req, res) => {
  await deleteAdminSession(req.ctx, getSessionToken(req));
  res.clearCookie(SESSION_COOKIE, getCookieOptions(req)).redirect(303, '/admin/sign-in');
};
