import { id as idSchema } from '@teeward/rules/fields';
import { NotFoundError } from '../lib/errors.js';
import { parse, parseId } from '../lib/parse.js';
import { findAdminAction } from '../services/admin/actionLog.js';
import { findDispute, getOrderWithTimeline } from '../services/admin/disputeQueries.js';
import { findUser } from '../services/admin/userQueries.js';
import renderPage from './renderPage.js';

const buildPageUrl = (name, query) => {
  const entries = Object.entries(query).filter(([, value]) => value);
  return `/admin/${name}?${new URLSearchParams(entries)}`;
};

/** After an action, `?done=` holds the id of its log entry. */
const findCompletedAction = (req) => {
  const { data: actionId } = idSchema.safeParse(req.query.done);
  return actionId ? findAdminAction(req.ctx, actionId) : null;
};

export const createListHandler = (name, { title, querySchema, fetchPage }) => async (req, res) => {
  const query = parse(querySchema, req.query);
  const { pagination: { nextCursor }, ...page } = await fetchPage(req.ctx, query);
  renderPage(res, name, {
    ...page,
    title,
    query,
    now: req.ctx.clock.now(),
    completedAction: await findCompletedAction(req),
    firstPageUrl: query.cursor && buildPageUrl(name, { ...query, cursor: null }),
    nextPageUrl: nextCursor && buildPageUrl(name, { ...query, cursor: nextCursor }),
  });
};

export const showUser = async (req, res) => {
  const user = await findUser(req.ctx, parseId(req.params.id, 'golfer'));
  if (!user) throw new NotFoundError('golfer');
  renderPage(res, 'user', { title: user.displayName, user });
};

export const showDispute = async (req, res) => {
  const dispute = await findDispute(req.ctx, parseId(req.params.id, 'dispute'));
  if (!dispute) throw new NotFoundError('dispute');
  const order = await getOrderWithTimeline(req.ctx, dispute.orderId);
  renderPage(res, 'dispute', { title: `Dispute on order ${order.number}`, dispute, order });
};
