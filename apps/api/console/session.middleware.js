import { doubleCsrf } from 'csrf-csrf';
import { ForbiddenError } from '../lib/errors.js';
import { findSessionAdmin } from '../services/admin/adminSessions.js';
import getQueueCounts from '../services/admin/queueCounts.js';

export const SESSION_COOKIE = 'teeward_admin';

export const getCookieOptions = ({ ctx }) => ({
  httpOnly: true, sameSite: 'lax', path: '/admin', secure: ctx.config.publicUrl.startsWith('https:'),
});

/** cookie-parser turns a value with a "j:" prefix into an object, but readers need a string. */
export const dropJsonCookies = (req, _res, next) => {
  req.cookies = Object.fromEntries(Object.entries(req.cookies).filter(([, value]) => typeof value === 'string'));
  next();
};

export const getSessionToken = ({ cookies }) => cookies[SESSION_COOKIE] ?? '';

const { generateCsrfToken, validateRequest } = doubleCsrf({
  cookieName: 'teeward_csrf',
  getSecret: (req) => req.ctx.config.secretKey,
  getSessionIdentifier: getSessionToken,
  getCsrfTokenFromRequest: (req) => req.body?.csrfToken,
});

export const protectFromCsrf = (req, res, next) => {
  if (req.method === 'POST' && !validateRequest(req)) {
    throw new ForbiddenError('That page has expired. Go back, reload it and try again.');
  }
  res.locals.csrfToken = generateCsrfToken(req, res, { cookieOptions: getCookieOptions(req) });
  next();
};

export const requireAdmin = async (req, res, next) => {
  req.admin = await findSessionAdmin(req.ctx, getSessionToken(req));
  if (!req.admin) return res.redirect(303, '/admin/sign-in');

  res.locals.admin = req.admin;
  res.locals.currentSection = req.path.split('/').at(1);
  res.locals.queueCounts = await getQueueCounts(req.ctx);
  return next();
};
