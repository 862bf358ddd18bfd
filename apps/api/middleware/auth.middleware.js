import { readAccessToken } from '../services/auth/accessTokens.js';
import { loadViewer, requireProfile } from '../services/auth/viewer.js';

export const signedIn = async (req, _res, next) => {
  const token = /^Bearer (.+)$/i.exec(req.headers.authorization)?.[1];
  req.viewer = await loadViewer(req.ctx, readAccessToken(req.ctx, token));
  next();
};

export const onboarded = (req, _res, next) => {
  requireProfile(req.viewer);
  next();
};
