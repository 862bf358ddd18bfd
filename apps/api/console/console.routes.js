import { fileURLToPath } from 'node:url';
import cookieParser from 'cookie-parser';
import express from 'express';
import { NotFoundError } from '../lib/errors.js';
import failureReply from '../lib/failureReply.js';
import { createActionHandler, createConfirmationHandler } from './actions.controller.js';
import ACTIONS from './actions/index.js';
import LIST_PAGES from './listPages.js';
import { createListHandler, showDispute, showUser } from './pages.controller.js';
import * as payouts from './payouts.controller.js';
import renderPage from './renderPage.js';
import * as session from './session.controller.js';
import { dropJsonCookies, protectFromCsrf, requireAdmin } from './session.middleware.js';

const renderError = (error, req, res, _next) => {
  const { status, body } = failureReply(error, req.ctx.log);
  renderPage(res.status(status), 'error', { title: "That didn't work", errorMessage: body.message });
};

const router = express.Router();

router.use('/assets', express.static(fileURLToPath(new URL('assets', import.meta.url))));
router.use(cookieParser(), dropJsonCookies, express.urlencoded({ limit: '16kb' }), protectFromCsrf);

router.get('/sign-in', session.showSignIn);
router.post('/sign-in', session.signIn);

router.use(requireAdmin);
router.post('/sign-out', session.signOut);
router.get('/', (_req, res) => res.redirect('/admin/reports'));
for (const [name, page] of Object.entries(LIST_PAGES)) {
  router.get(`/${name}`, createListHandler(name, page));
}
router.get('/users/:id', showUser);
router.get('/disputes/:id', showDispute);
router.post('/payouts', payouts.createBatch);
router.get('/payouts/:id/csv', payouts.downloadBatch);
for (const action of ACTIONS) {
  router.route(`/${action.resource}/:id/${action.name}`)
    .get(createConfirmationHandler(action))
    .post(createActionHandler(action));
}

router.use((_req, _res, next) => next(new NotFoundError()));
router.use(renderError);

export default router;
