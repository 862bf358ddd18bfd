import express from 'express';
import helmet from 'helmet';
import adminConsole from './console/console.routes.js';
import { NotFoundError } from './lib/errors.js';
import { onboarded, signedIn } from './middleware/auth.middleware.js';
import errorHandler from './middleware/errorHandler.js';
import perMinute from './middleware/rateLimit.middleware.js';
import requestLog from './middleware/requestLog.middleware.js';
import {
  golferRoutes, publicRoutes, signedInRoutes, unloggedRoutes,
} from './routes/index.js';

// A phone's HTTP cache is on disk and outlives sign-out. Photo files override this header.
const disableCaching = (_req, res, next) => {
  res.setHeader('Cache-Control', 'no-store');
  next();
};

// Whatever the Content-Type: an ignored body would skip a price check or drop an edit with a 200.
const parseJson = express.json({
  limit: '64kb',
  strict: false,
  type: (req) => req.baseUrl !== '/photos' && req.headers['content-length'] !== '0',
});

/** @param ctx the dependencies that every service takes, as `startApi` builds them */
export default function createApp(ctx) {
  const app = express();
  app.request.ctx = ctx;
  app.set('trust proxy', ctx.config.trustedProxies);
  app.set('etag', false);

  const upgradeInsecureRequests = ctx.config.publicUrl.startsWith('https:') ? [] : null;
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests } } }));
  app.use(disableCaching);

  Object.entries(unloggedRoutes).forEach(([path, router]) => app.use(path, router));
  app.use(requestLog);

  const golferLimit = perMinute(600);
  const mountRouters = (routers, ...guards) => Object.entries(routers)
    .forEach(([path, router]) => app.use(path, express.Router().use(guards, parseJson, router)));
  mountRouters(golferRoutes, signedIn, golferLimit, onboarded);
  mountRouters(signedInRoutes, signedIn, golferLimit);
  mountRouters(publicRoutes, perMinute(300));
  app.use('/admin', perMinute(300), adminConsole);

  app.use((_req, _res, next) => next(new NotFoundError()));
  app.use(errorHandler);
  return app;
}
