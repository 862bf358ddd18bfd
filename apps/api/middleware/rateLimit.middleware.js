import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { MINUTE } from '@teeward/rules/time';
import { RateLimitedError } from '../lib/errors.js';

/** Counted per node, and by golfer once signed in, because a clubhouse shares one address. */
export default function perMinute(limit) {
  return rateLimit({
    windowMs: MINUTE,
    limit: (req) => Math.ceil(limit * req.ctx.config.rateLimitFactor),
    keyGenerator: (req) => req.viewer?.id ?? ipKeyGenerator(req.ip),
    standardHeaders: false,
    legacyHeaders: false,
    handler: (req, res, next) => {
      res.set('Retry-After', String(Math.ceil((req.rateLimit.resetTime - Date.now()) / 1000)));
      next(new RateLimitedError());
    },
  });
}
